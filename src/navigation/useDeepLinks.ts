import { useEffect } from 'react';
import { Linking } from 'react-native';
import type { TabName } from './tabParams';
import { useAppNavigation } from './useAppNavigation';

const TAB_NAMES: TabName[] = ['Map', 'Lists', 'Inbox', 'Trips'];

/** Opens the tab that a link such as `bitepin://inbox` names, on a cold or a warm start. */
export function useDeepLinks(): void {
  const navigation = useAppNavigation();
  useEffect(() => {
    const openLink = (url: string | null | undefined): void => {
      const tab = TAB_NAMES.find(name =>
        url?.toLowerCase().startsWith(`bitepin://${name.toLowerCase()}`),
      );
      if (tab) navigation.popTo('Tabs', { screen: tab });
    };
    void Linking.getInitialURL().then(openLink);
    const subscription = Linking.addEventListener('url', ({ url }) => openLink(url));
    return () => subscription.remove();
  }, [navigation]);
}
