import type { ReactElement } from 'react';
import { Platform, View, type ViewProps } from 'react-native';

/** The container of tabs. UIKit has no trait for a tab, only one for the bar around it. */
export function TabList(props: ViewProps): ReactElement {
  return <View accessibilityRole={Platform.OS === 'ios' ? 'tabbar' : 'tablist'} {...props} />;
}
