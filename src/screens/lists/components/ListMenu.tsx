import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { List } from '../../../api/schema';
import { useEnqueueWrite } from '../../../api/writeHooks';
import { IconButton } from '../../../components/common/IconButton';
import { ActionSheet, type SheetAction } from '../../../components/layout/ActionSheet';
import { ConfirmSheet } from '../../../components/layout/ConfirmSheet';
import { showToast } from '../../../components/layout/Toast';
import { useAppNavigation } from '../../../navigation/useAppNavigation';
import { useIsOnline } from '../../../offline/connectivity';
import { ListFormSheet } from './ListFormSheet';

/** The button that edits, reorders or deletes `list`, with its sheets. */
export function ListMenu({ list }: { list: List }): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const enqueueWrite = useEnqueueWrite();
  const isOnline = useIsOnline();
  const [openSheet, setOpenSheet] = useState<'menu' | 'form' | 'deletion' | null>(null);
  const closeSheet = (): void => setOpenSheet(null);
  const listReference = { listId: list.id, listName: list.name };

  const reorderAction: SheetAction = {
    label: t('lists.detail.reorder'),
    icon: 'swap-vertical',
    onPress: () => navigation.navigate('ReorderList', { listId: list.id }),
  };
  const actions: SheetAction[] = [
    { label: t('lists.editList'), icon: 'create-outline', onPress: () => setOpenSheet('form') },
    ...(list.placeIds.length > 1 ? [reorderAction] : []),
    {
      label: t('lists.delete.action'),
      icon: 'trash-outline',
      isDestructive: true,
      onPress: () => setOpenSheet('deletion'),
    },
  ];

  const sharedMessageKey = isOnline
    ? 'lists.delete.sharedMessage'
    : 'lists.delete.sharedOfflineMessage';

  function deleteList(): void {
    navigation.goBack();
    enqueueWrite({ type: 'deleteList', ...listReference });
    showToast({ message: t('lists.delete.done') });
  }

  return (
    <>
      <IconButton
        icon="ellipsis-horizontal"
        accessibilityLabel={t('common.moreActions')}
        onPress={() => setOpenSheet('menu')}
      />
      {openSheet === 'menu' && (
        <ActionSheet title={list.name} actions={actions} onClose={closeSheet} />
      )}
      {openSheet === 'form' && (
        <ListFormSheet
          list={list}
          onSubmit={changes => enqueueWrite({ type: 'updateList', ...listReference, changes })}
          onClose={closeSheet}
        />
      )}
      {openSheet === 'deletion' && (
        <ConfirmSheet
          title={t('lists.delete.title', { name: list.name })}
          message={t(list.isShared ? sharedMessageKey : 'lists.delete.message')}
          confirmLabel={t('lists.delete.action')}
          onConfirm={deleteList}
          onClose={closeSheet}
        />
      )}
    </>
  );
}
