import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAccount, useDeleteAccount } from '../../api/account';
import { Button } from '../../components/common/Button';
import { Card } from '../../components/common/Card';
import { IconTile } from '../../components/common/IconTile';
import { Notice } from '../../components/common/Notice';
import { Row } from '../../components/common/Row';
import { Text } from '../../components/common/Text';
import { ConfirmSheet } from '../../components/layout/ConfirmSheet';
import { Header } from '../../components/layout/Header';
import { Screen } from '../../components/layout/Screen';
import { showToast } from '../../components/layout/Toast';

const DELETED_DATA = [
  { name: 'places', icon: 'map-outline' },
  { name: 'sources', icon: 'videocam-outline' },
  { name: 'trips', icon: 'airplane-outline' },
  { name: 'purchases', icon: 'book-outline' },
] as const;

export function AccountDeletionScreen(): ReactElement {
  const { t } = useTranslation(undefined, { keyPrefix: 'settings.deleteAccount' });
  const { data: account } = useAccount();
  const deletion = useDeleteAccount(() => showToast({ message: t('deleted') }));
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <Screen
      header={<Header title={t('label')} />}
      footer={
        <Button
          variant="danger"
          icon="trash-outline"
          label={t('continue')}
          isLoading={deletion.isPending}
          onPress={() => setIsConfirming(true)}
        />
      }
    >
      <Text role="heading" variant="section">
        {t('heading')}
      </Text>
      <Text color="textMuted">{t('intro')}</Text>
      <Card>
        {DELETED_DATA.map(({ name, icon }) => (
          <Row
            key={name}
            leading={<IconTile icon={icon} tone="danger" />}
            title={t(`data.${name}.title`)}
            subtitle={t(`data.${name}.subtitle`)}
          />
        ))}
      </Card>
      {account?.hasActivePlan && <Notice tone="warning" message={t('activePlan')} />}
      {isConfirming && (
        <ConfirmSheet
          title={t('confirmTitle')}
          message={t('confirmMessage')}
          confirmLabel={t('confirm')}
          isLoading={deletion.isPending}
          error={deletion.error}
          onConfirm={deletion.mutate}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </Screen>
  );
}
