import { AddPlacesToListScreen } from './AddPlacesToListScreen';
import { AllPlacesScreen } from './AllPlacesScreen';
import { ListDetailScreen } from './ListDetailScreen';
import { ReorderListScreen } from './ReorderListScreen';

export const listsRoutes = {
  AllPlaces: AllPlacesScreen,
  ListDetail: ListDetailScreen,
  AddPlacesToList: AddPlacesToListScreen,
  ReorderList: ReorderListScreen,
};
