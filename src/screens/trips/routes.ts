import { AddStopsScreen } from './AddStopsScreen';
import { DayMapScreen } from './DayMapScreen';
import { FlightEditorScreen } from './FlightEditorScreen';
import { HotelEditorScreen } from './HotelEditorScreen';
import { StopEditorScreen } from './StopEditorScreen';
import { StopLocationScreen } from './StopLocationScreen';
import { TripDetailScreen } from './TripDetailScreen';
import { TripDocumentScreen } from './TripDocumentScreen';
import { TripEditorScreen } from './TripEditorScreen';

export const tripsRoutes = {
  TripDetail: TripDetailScreen,
  TripEditor: TripEditorScreen,
  DayMap: DayMapScreen,
  AddStops: AddStopsScreen,
  StopEditor: StopEditorScreen,
  StopLocation: StopLocationScreen,
  FlightEditor: FlightEditorScreen,
  HotelEditor: HotelEditorScreen,
  TripDocument: TripDocumentScreen,
};
