import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useCreateList, useLists, type NamedList } from '../../../api/lists/listQueries';
import { Button } from '../../../components/common/Button';
import { Card } from '../../../components/common/Card';
import { IconTile } from '../../../components/common/IconTile';
import { LoadingState } from '../../../components/common/LoadingState';
import { Row } from '../../../components/common/Row';
import { Sheet } from '../../../components/layout/Sheet';
import { LIST_KINDS } from '../listKinds';
import { ListFormSheet } from './ListFormSheet';

interface Props {
  title: string;
  /** When set, each list is a checkbox; otherwise it is a button. */
  selectedListIds?: string[];
  /** Also called with a list that the user has just created, whose write may still be queued. */
  onSelect(list: NamedList): void;
  onClose(): void;
  /** Shown under the lists. */
  children?: ReactNode;
}

export function ListPickerSheet({
  title,
  selectedListIds,
  onSelect,
  onClose,
  children,
}: Props): ReactElement {
  const { t } = useTranslation();
  const listsQuery = useLists();
  const createList = useCreateList();
  const [isCreating, setIsCreating] = useState(false);
  const lists = listsQuery.data;

  if (isCreating) {
    return (
      <ListFormSheet
        onSubmit={fields => onSelect(createList(fields))}
        onClose={() => setIsCreating(false)}
      />
    );
  }
  return (
    <Sheet title={title} onClose={onClose}>
      {!lists && <LoadingState query={listsQuery} />}
      {lists && lists.length > 0 && (
        <Card>
          {lists.map(list => (
            <Row
              key={list.id}
              title={list.name}
              subtitle={t('lists.placeCount', { count: list.placeIds.length })}
              leading={<IconTile icon={LIST_KINDS[list.kind].icon} />}
              selection={
                selectedListIds && {
                  role: 'checkbox',
                  isSelected: selectedListIds.includes(list.id),
                }
              }
              onPress={() => onSelect(list)}
            />
          ))}
        </Card>
      )}
      <Button
        variant="secondary"
        icon="add"
        label={t('lists.newList')}
        onPress={() => setIsCreating(true)}
      />
      {children}
    </Sheet>
  );
}
