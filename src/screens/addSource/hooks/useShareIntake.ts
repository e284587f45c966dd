import { t } from 'i18next';
import { useEffect, useEffectEvent } from 'react';
import type { NewSourceWrite } from '../../../api/sources/sourceWrites';
import { useSession } from '../../../auth/SessionContext';
import { showToast } from '../../../components/layout/Toast';
import { useAppNavigation } from '../../../navigation/useAppNavigation';
import type { IncomingShare } from '../../../services/files';
import { useServices } from '../../../services/ServicesContext';
import { closeAddSource, useAddSourceStore } from '../addSourceStore';
import { classifySharedText } from '../classifySharedText';
import { useShowAddedSource } from './useShowAddedSource';

function showShareError(): void {
  showToast({ message: t('addSource.shareUnreadable'), isError: true });
}

/** Moves each share from the system share sheet into the write queue, or to the screen for it. */
export function useShareIntake(): void {
  const { shareReceiver } = useServices();
  const { writeQueue } = useSession();
  const navigation = useAppNavigation();
  const showAddedSource = useShowAddedSource();

  const openShare = useEffectEvent((share: IncomingShare): void => {
    const fields = { newId: share.id, createdAt: new Date().toISOString() };
    const addSource = (write: NewSourceWrite): void => {
      writeQueue.enqueueWrite(write);
      showAddedSource();
    };

    if (share.kind === 'unreadable') return showShareError();
    if (share.kind === 'image')
      return addSource({ type: 'addScreenshot', file: share.file, ...fields });
    switch (classifySharedText(share.text)) {
      case 'videoLink':
        return addSource({ type: 'addLink', text: share.text, ...fields });
      case 'itinerary':
        closeAddSource();
        return navigation.push('TripImport', { text: share.text });
      case 'unsupported':
        return useAddSourceStore.setState({
          isOpen: true,
          linkText: share.text,
          isLinkRejected: true,
        });
    }
  });

  useEffect(() => {
    let isSignedIn = true;
    const openedIds = new Set<string>();

    async function takePendingShares(): Promise<void> {
      for (const share of await shareReceiver.listPendingShares()) {
        if (!isSignedIn || openedIds.has(share.id)) continue;
        openedIds.add(share.id);
        openShare(share);
        // The receiver keeps the share until the queue has stored it.
        if (await writeQueue.waitUntilSaved()) await shareReceiver.acknowledgeShare(share.id);
      }
    }

    const checkForShares = (): void => {
      takePendingShares().catch(showShareError);
    };
    checkForShares();
    const unsubscribe = shareReceiver.subscribe(checkForShares);
    return () => {
      isSignedIn = false;
      unsubscribe();
    };
  }, [shareReceiver, writeQueue]);
}
