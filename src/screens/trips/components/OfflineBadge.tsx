import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge } from '../../../components/common/Badge';
import type { OfflineStatus } from '../../../offline/documents/useOfflineStatus';

const APPEARANCE_BY_STATUS = {
  ready: { tone: 'success', icon: 'cloud-done' },
  downloading: { tone: 'neutral', icon: 'cloud-download-outline' },
  incomplete: { tone: 'warning', icon: 'cloud-offline-outline' },
} as const;

export function OfflineBadge({ status }: { status: OfflineStatus }): ReactElement | null {
  const { t } = useTranslation();
  if (status === 'verifying') return null;
  return <Badge label={t(`trips.offline.${status}`)} {...APPEARANCE_BY_STATUS[status]} />;
}
