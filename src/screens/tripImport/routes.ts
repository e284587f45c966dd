import { TripImportScreen } from './TripImportScreen';

export const tripImportRoutes = {
  TripImport: TripImportScreen,
};
