import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { List, Place } from '../../../api/schema';
import { useEnqueueWrite } from '../../../api/writeHooks';
import { ActionSheet, type SheetAction } from '../../../components/layout/ActionSheet';
import { useUndoableWrite } from '../../../hooks/useUndoableWrite';

interface Props {
  list: List;
  place: Place;
  onClose(): void;
}

export function ListEntrySheet({ list, place, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  const enqueueWrite = useEnqueueWrite();
  const enqueueUndoableWrite = useUndoableWrite();
  const entry = { listId: list.id, listName: list.name, placeId: place.id };

  const moves = [
    { label: t('lists.detail.moveToTop'), icon: 'arrow-up', index: 0 },
    { label: t('lists.detail.moveToEnd'), icon: 'arrow-down', index: list.placeIds.length - 1 },
  ] as const;
  const moveActions = moves
    .filter(({ index }) => list.placeIds[index] !== place.id)
    .map(({ index, ...action }) => ({
      ...action,
      onPress: () => enqueueWrite({ type: 'movePlaceInList', ...entry, index }),
    }));
  const removeAction: SheetAction = {
    label: t('lists.detail.remove'),
    icon: 'remove-circle-outline',
    isDestructive: true,
    onPress: () =>
      enqueueUndoableWrite(
        { type: 'removePlaceFromList', ...entry },
        t('lists.detail.removed', { name: place.name }),
      ),
  };

  return (
    <ActionSheet title={place.name} actions={[...moveActions, removeAction]} onClose={onClose} />
  );
}
