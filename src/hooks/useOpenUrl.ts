import { useTranslation } from 'react-i18next';
import { showToast } from '../components/layout/Toast';
import { useServices } from '../services/ServicesContext';

/** Opens a URL in another app, and tells the user when no app can. */
export function useOpenUrl(): (url: string) => Promise<void> {
  const { t } = useTranslation();
  const { externalApps } = useServices();
  return url =>
    externalApps
      .openUrl(url)
      .catch(() => showToast({ message: t('common.openFailed'), isError: true }));
}
