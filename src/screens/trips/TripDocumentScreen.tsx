import type { StaticScreenProps } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { TripDocument } from '../../api/schema';
import { EmptyState } from '../../components/common/EmptyState';
import { Header } from '../../components/layout/Header';
import { Screen } from '../../components/layout/Screen';
import { useIsOnline } from '../../offline/connectivity';
import { useDocumentStates, type DocumentState } from '../../offline/documents/useDocumentStates';
import { DocumentFileView } from './components/DocumentFileView';
import { ItemMenu } from './components/ItemMenu';
import { RenameDocumentSheet } from './components/RenameDocumentSheet';
import { TripLoader } from './components/TripLoader';

export function TripDocumentScreen({
  route,
}: StaticScreenProps<{ tripId: string; documentId: string }>): ReactElement {
  const { tripId, documentId } = route.params;
  return (
    <TripLoader tripId={tripId}>
      {({ documents }) => {
        const document = documents.find(({ id }) => id === documentId);
        return document && <DocumentViewer tripId={tripId} document={document} />;
      }}
    </TripLoader>
  );
}

function DocumentViewer({
  tripId,
  document,
}: {
  tripId: string;
  document: TripDocument;
}): ReactElement {
  const { t } = useTranslation();
  const [state] = useDocumentStates([document], { shouldDownload: true });
  const [isRenaming, setIsRenaming] = useState(false);
  const { id: itemId, name } = document;

  const menu = (
    <ItemMenu
      name={name}
      actions={[
        {
          label: t('trips.document.rename'),
          icon: 'create-outline',
          onPress: () => setIsRenaming(true),
        },
      ]}
      deletion={{
        label: t('trips.document.delete'),
        warning: t('trips.document.deleteMessage'),
        successMessage: t('trips.document.deleted'),
        write: { type: 'deleteTripItem', tripId, collection: 'documents', itemId, name },
      }}
    />
  );

  return (
    <>
      <Screen isScrollable={!state?.localPath} header={<Header title={name} action={menu} />}>
        {state && <DocumentContent {...state} />}
      </Screen>
      {/* Outside `Screen`, which remounts its children when `isScrollable` changes. */}
      {isRenaming && (
        <RenameDocumentSheet
          tripId={tripId}
          document={document}
          onClose={() => setIsRenaming(false)}
        />
      )}
    </>
  );
}

function DocumentContent({
  document,
  status,
  localPath,
  retryDownload,
}: DocumentState): ReactElement | null {
  const { t } = useTranslation();
  const isOnline = useIsOnline();

  if (localPath)
    return <DocumentFileView key={localPath} document={document} localPath={localPath} />;
  if (status === 'verifying') return null;
  if (!isOnline) {
    return (
      <EmptyState
        art="cloud"
        title={t('trips.document.status.missing')}
        message={t('trips.document.offlineMessage')}
      />
    );
  }
  if (status === 'download_failed') {
    return (
      <EmptyState
        art="cloud"
        title={t('trips.document.status.download_failed')}
        message={t('trips.document.downloadFailedMessage')}
        action={{ label: t('common.retry'), onPress: retryDownload }}
      />
    );
  }
  return (
    <EmptyState
      art="ticket"
      title={t('trips.document.status.downloading')}
      message={t('trips.document.downloadingMessage')}
    />
  );
}
