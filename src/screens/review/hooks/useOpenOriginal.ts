import type { Source } from '../../../api/schema';
import { useOpenUrl } from '../../../hooks/useOpenUrl';
import { useAppNavigation } from '../../../navigation/useAppNavigation';

/** Opens a source's video in its own app, or its screenshot full screen. */
export function useOpenOriginal(): (source: Pick<Source, 'url' | 'imageKeys'>) => void {
  const navigation = useAppNavigation();
  const openUrl = useOpenUrl();
  return ({ url, imageKeys: [fileKey] }) => {
    if (fileKey) navigation.navigate('Screenshot', { fileKey });
    else if (url) void openUrl(url);
  };
}
