import {
  createNavigatorFactory,
  type NavigatorScreenParams,
  type StaticScreenProps,
} from '@react-navigation/native';
import type { FunctionComponent } from 'react';
import { AddSourceSheetHost } from '../screens/addSource/AddSourceSheet';
import { InboxScreen } from '../screens/inbox/InboxScreen';
import { ListsScreen } from '../screens/lists/ListsScreen';
import { MapScreen } from '../screens/map/MapScreen';
import { TripsScreen } from '../screens/trips/TripsScreen';
import { BackgroundTasks } from './BackgroundTasks';
import { TabNavigator } from './TabNavigator';
import type { TabParamList } from './tabParams';

const Tabs = createNavigatorFactory(TabNavigator)();

type Props = StaticScreenProps<NavigatorScreenParams<TabParamList> | undefined>;

/** The bottom of the signed-in stack. It stays mounted for the whole session. */
export const TabsScreen: FunctionComponent<Props> = () => (
  <>
    <Tabs.Navigator>
      <Tabs.Screen name="Map" component={MapScreen} />
      <Tabs.Screen name="Lists" component={ListsScreen} />
      <Tabs.Screen name="Inbox" component={InboxScreen} />
      <Tabs.Screen name="Trips" component={TripsScreen} />
    </Tabs.Navigator>
    <AddSourceSheetHost />
    <BackgroundTasks />
  </>
);
