import { useEffect, type ReactElement } from 'react';
import { StatusBar, StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { SessionProvider } from './auth/SessionProvider';
import { SheetHost } from './components/layout/SheetHost';
import { ToastHost } from './components/layout/Toast';
import { useLanguageSync } from './i18n/language';
import { RootNavigator } from './navigation/RootNavigator';
import { monitorConnectivity } from './offline/connectivity';
import type { AppServices } from './services/appServices';
import { ServicesContext } from './services/ServicesContext';
import { useStyles, useTheme, type Theme } from './styles/theme';

export function App({ services }: { services: AppServices }): ReactElement {
  const { scheme } = useTheme();
  const styles = useStyles(createStyles);
  useEffect(() => monitorConnectivity(services.apiBaseUrl), [services.apiBaseUrl]);
  return (
    <ServicesContext value={services}>
      <GestureHandlerRootView style={styles.root}>
        <SafeAreaProvider>
          <StatusBar barStyle={scheme === 'dark' ? 'light-content' : 'dark-content'} />
          <LocalizedApp />
        </SafeAreaProvider>
      </GestureHandlerRootView>
    </ServicesContext>
  );
}

function LocalizedApp(): ReactElement | null {
  const isLanguageLoaded = useLanguageSync();
  if (!isLanguageLoaded) return null;
  return (
    <>
      <SessionProvider>
        <SheetHost>
          <RootNavigator />
        </SheetHost>
      </SessionProvider>
      <ToastHost />
    </>
  );
}

const createStyles = ({ colors }: Theme) =>
  StyleSheet.create({ root: { flex: 1, backgroundColor: colors.background } });
