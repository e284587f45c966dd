import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '../../components/common/Card';
import { IconTile } from '../../components/common/IconTile';
import { Notice } from '../../components/common/Notice';
import { Row } from '../../components/common/Row';
import { Sheet } from '../../components/layout/Sheet';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { closeAddSource, resetAddSource, useAddSourceStore } from './addSourceStore';
import { LinkForm } from './components/LinkForm';
import { MAX_SCREENSHOT_COUNT, useAddScreenshots } from './hooks/useAddScreenshots';

/** Shows the Add sheet while the store says so, and clears its draft at sign-out. */
export function AddSourceSheetHost(): ReactElement | null {
  useEffect(() => resetAddSource, []);
  return useAddSourceStore(state => state.isOpen) ? <AddSourceSheet /> : null;
}

function AddSourceSheet(): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { addScreenshots, errorMessage } = useAddScreenshots();

  function openSearch(): void {
    closeAddSource();
    navigation.navigate('AddPlace');
  }

  return (
    <Sheet title={t('addSource.title')} onClose={closeAddSource}>
      <LinkForm />
      <Card>
        <Row
          title={t('addSource.screenshots')}
          subtitle={t('addSource.screenshotsHint', { maxCount: MAX_SCREENSHOT_COUNT })}
          leading={<IconTile icon="images-outline" />}
          hasChevron
          onPress={addScreenshots}
        />
        <Row
          title={t('addSource.search')}
          subtitle={t('addSource.searchHint')}
          leading={<IconTile icon="search" />}
          hasChevron
          onPress={openSearch}
        />
      </Card>
      {errorMessage ? (
        <Notice tone="danger" message={errorMessage} />
      ) : (
        <Notice icon="share-outline" title={t('addSource.tipTitle')} message={t('addSource.tip')} />
      )}
    </Sheet>
  );
}
