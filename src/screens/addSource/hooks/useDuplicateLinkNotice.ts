import { t } from 'i18next';
import { useEffect } from 'react';
import { useSession } from '../../../auth/SessionContext';
import { showToast } from '../../../components/layout/Toast';
import { useAppNavigation } from '../../../navigation/useAppNavigation';

/** Tells the user when the server answered a new link with a source that they already have. */
export function useDuplicateLinkNotice(): void {
  const { writeQueue } = useSession();
  const navigation = useAppNavigation();
  useEffect(
    () =>
      writeQueue.store.subscribe(({ entries, serverIdsByNewId }) => {
        for (const { write } of entries) {
          const sourceId = write.type === 'addLink' && serverIdsByNewId[write.newId];
          if (!sourceId) continue;
          showToast({
            message: t('addSource.duplicate'),
            action: {
              label: t('addSource.view'),
              onPress: () => navigation.push('Review', { sourceId }),
            },
          });
        }
      }),
    [navigation, writeQueue],
  );
}
