import { AddPlaceScreen } from './AddPlaceScreen';
import { EditPlaceScreen } from './EditPlaceScreen';
import { MatchVenueScreen } from './MatchVenueScreen';
import { MovePinScreen } from './MovePinScreen';
import { PlaceDetailScreen } from './PlaceDetailScreen';

export const placeRoutes = {
  PlaceDetail: PlaceDetailScreen,
  AddPlace: AddPlaceScreen,
  EditPlace: EditPlaceScreen,
  MovePin: MovePinScreen,
  MatchVenue: MatchVenueScreen,
};
