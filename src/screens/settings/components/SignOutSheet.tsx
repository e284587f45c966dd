import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useSignOut } from '../../../api/auth';
import { useQueuedWrites } from '../../../api/writeHooks';
import { ConfirmSheet } from '../../../components/layout/ConfirmSheet';

export function SignOutSheet({ onClose }: { onClose(): void }): ReactElement {
  const { t } = useTranslation();
  const signOut = useSignOut();
  const count = useQueuedWrites().length;
  return (
    <ConfirmSheet
      title={t('settings.signOut.title')}
      message={count > 0 ? t('settings.signOut.unsent', { count }) : t('settings.signOut.message')}
      confirmLabel={t(count > 0 ? 'settings.signOut.confirmUnsent' : 'settings.signOut.label')}
      isLoading={signOut.isPending}
      error={signOut.error}
      onConfirm={signOut.mutate}
      onClose={onClose}
    />
  );
}
