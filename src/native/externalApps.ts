import { Linking, Platform, Share } from 'react-native';
import type { ExternalApps } from '../services/appServices';

export function createExternalApps(): ExternalApps {
  const platform = Platform.OS === 'ios' ? 'ios' : 'android';
  return {
    platform,
    canOpenUrl: url => Linking.canOpenURL(url),
    openUrl: url => Linking.openURL(url),
    openSystemSettings: () => Linking.openSettings(),
    async shareLink({ title, url }) {
      // Android ignores the `url` field.
      const content = platform === 'ios' ? { url } : { title, message: url };
      await Share.share(content, { subject: title });
    },
  };
}
