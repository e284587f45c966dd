import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useSetListSharing } from '../../../api/lists/listQueries';
import type { List } from '../../../api/schema';
import { Card } from '../../../components/common/Card';
import { Chip } from '../../../components/common/Chip';
import { ChipGroup } from '../../../components/common/ChipGroup';
import { Row } from '../../../components/common/Row';
import { Toggle } from '../../../components/common/Toggle';
import { showErrorToast, showToast } from '../../../components/layout/Toast';
import { useServices } from '../../../services/ServicesContext';
import { spacing } from '../../../styles/tokens';

export function SharingCard({
  list: { id, name, isShared, shareUrl },
}: {
  list: List;
}): ReactElement {
  const { t } = useTranslation();
  const { externalApps, clipboard } = useServices();
  const sharing = useSetListSharing(id);

  function sendLink(url: string): void {
    externalApps.shareLink({ title: name, url }).catch(showErrorToast);
  }

  function copyLink(url: string): void {
    clipboard
      .writeText(url)
      .then(() => showToast({ message: t('lists.sharing.copied') }), showErrorToast);
  }

  function handleSharingChanged(savedList: List): void {
    if (savedList.shareUrl) sendLink(savedList.shareUrl);
    else showToast({ message: t('lists.sharing.revoked') });
  }

  return (
    <Card style={isShared && styles.sharedCard}>
      <Row
        title={t('lists.sharing.title')}
        subtitle={t(isShared ? 'lists.sharing.on' : 'lists.sharing.off')}
        trailing={
          <Toggle
            accessibilityLabel={t('lists.sharing.title')}
            isOn={isShared}
            isDisabled={sharing.isPending}
            onChange={isOn =>
              sharing.mutate(isOn, { onSuccess: handleSharingChanged, onError: showErrorToast })
            }
          />
        }
      />
      {shareUrl ? (
        <ChipGroup>
          <Chip
            icon="share-outline"
            label={t('lists.sharing.send')}
            onPress={() => sendLink(shareUrl)}
          />
          <Chip icon="link" label={t('lists.sharing.copy')} onPress={() => copyLink(shareUrl)} />
        </ChipGroup>
      ) : null}
    </Card>
  );
}

const styles = StyleSheet.create({ sharedCard: { paddingBottom: spacing.sm } });
