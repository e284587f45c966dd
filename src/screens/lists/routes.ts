import { ListDetailScreen } from './ListDetailScreen';

export const listsRoutes = {
  ListDetail: ListDetailScreen,
};
