import {
  TabRouter,
  useNavigationBuilder,
  type ParamListBase,
  type TabActionHelpers,
  type TabNavigationState,
  type TabRouterOptions,
} from '@react-navigation/native';
import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { InsideTabsContext } from '../components/layout/InsideTabsContext';
import { TabBar } from './TabBar';
import type { TabName } from './tabParams';

/** Mounts a tab on its first visit and keeps it mounted, so that each keeps its state. */
export function TabNavigator({ children }: { children: ReactNode }): ReactElement {
  const { state, descriptors, navigation, NavigationContent } = useNavigationBuilder<
    TabNavigationState<ParamListBase>,
    TabRouterOptions,
    TabActionHelpers<ParamListBase>,
    object,
    Record<string, never>
  >(TabRouter, { children });
  const activeTab = state.routeNames[state.index] as TabName;
  const [visitedTabs, setVisitedTabs] = useState<string[]>([activeTab]);
  if (!visitedTabs.includes(activeTab)) setVisitedTabs([...visitedTabs, activeTab]);

  return (
    <NavigationContent>
      <InsideTabsContext value>
        <View style={styles.scenes}>
          {state.routes
            .filter(route => visitedTabs.includes(route.name))
            .map(route => (
              <View
                key={route.key}
                aria-hidden={route.name !== activeTab}
                collapsable={false}
                style={[
                  StyleSheet.absoluteFill,
                  route.name === activeTab ? styles.active : styles.inactive,
                ]}
              >
                {descriptors[route.key]?.render()}
              </View>
            ))}
        </View>
      </InsideTabsContext>
      <TabBar activeTab={activeTab} onSelectTab={tab => navigation.navigate(tab)} />
    </NavigationContent>
  );
}

const styles = StyleSheet.create({
  scenes: { flex: 1 },
  active: { zIndex: 1 },
  // `display: 'none'` would destroy the native views, and with them scroll and map positions.
  inactive: { opacity: 0, pointerEvents: 'none' },
});
