import { TripDetailScreen } from './TripDetailScreen';

export const tripsRoutes = {
  TripDetail: TripDetailScreen,
};
