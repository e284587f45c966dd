import { createStaticNavigation, DefaultTheme } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useMemo, type ReactElement } from 'react';
import { useIsSignedIn } from '../auth/SessionContext';
import { assistantRoutes } from '../screens/assistant/routes';
import { guidesRoutes } from '../screens/guides/routes';
import { listsRoutes } from '../screens/lists/routes';
import { paywallRoutes } from '../screens/paywall/routes';
import { placeRoutes } from '../screens/place/routes';
import { reviewRoutes } from '../screens/review/routes';
import { settingsRoutes } from '../screens/settings/routes';
import { signInRoutes } from '../screens/signIn/routes';
import { tripImportRoutes } from '../screens/tripImport/routes';
import { tripsRoutes } from '../screens/trips/routes';
import { useTheme } from '../styles/theme';
import { TabsScreen } from './TabsScreen';

const useIsSignedOut = (): boolean => !useIsSignedIn();

// No screen uses a native modal presentation, which would cover sheets and toasts on iOS.
const RootStack = createNativeStackNavigator({
  screenOptions: { headerShown: false },
  groups: {
    SignedIn: {
      if: useIsSignedIn,
      screens: {
        Tabs: TabsScreen,
        ...reviewRoutes,
        ...placeRoutes,
        ...listsRoutes,
        ...guidesRoutes,
        ...tripsRoutes,
        ...tripImportRoutes,
        ...assistantRoutes,
        ...paywallRoutes,
        ...settingsRoutes,
      },
    },
    SignedOut: { if: useIsSignedOut, screens: signInRoutes },
  },
});

type RootStackType = typeof RootStack;

declare module '@react-navigation/core' {
  interface RootNavigator extends RootStackType {}
}

const Navigation = createStaticNavigation(RootStack);

export function RootNavigator(): ReactElement {
  const { colors, scheme } = useTheme();
  const navigationTheme = useMemo(
    () => ({
      ...DefaultTheme,
      dark: scheme === 'dark',
      colors: { ...DefaultTheme.colors, background: colors.background },
    }),
    [colors, scheme],
  );
  return <Navigation theme={navigationTheme} documentTitle={{ enabled: false }} />;
}
