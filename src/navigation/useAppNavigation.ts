import { useNavigation } from '@react-navigation/native';
import type { NativeStackNavigationProp } from '@react-navigation/native-stack';

// RootNavigator.tsx fills the global list; importing it here would be a cycle through the screens.
type RootParamList = {
  [RouteName in keyof ReactNavigation.RootParamList]: ReactNavigation.RootParamList[RouteName];
};

/** The root stack's navigation, typed with every feature's routes. */
export function useAppNavigation(): NativeStackNavigationProp<RootParamList> {
  return useNavigation();
}
