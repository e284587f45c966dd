import { PlaceDetailScreen } from './PlaceDetailScreen';
import { AddPlaceScreen } from './AddPlaceScreen';

export const placeRoutes = {
  PlaceDetail: PlaceDetailScreen,
  AddPlace: AddPlaceScreen,
};
