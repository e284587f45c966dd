import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useLists } from '../../../api/lists/listQueries';
import { Card } from '../../../components/common/Card';
import { IconTile } from '../../../components/common/IconTile';
import { Row } from '../../../components/common/Row';
import { Sheet } from '../../../components/layout/Sheet';

interface Props {
  listId: string | undefined;
  onChange(listId: string | undefined): void;
}

/** Chooses the list whose places go into the prompt. Hidden when no list has a place. */
export function PromptListRow({ listId, onChange }: Props): ReactElement | null {
  const { t } = useTranslation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const lists = useLists().data?.filter(list => list.placeIds.length > 0) ?? [];
  if (lists.length === 0) return null;

  function selectList(selectedListId: string | undefined): void {
    setIsSheetOpen(false);
    onChange(selectedListId);
  }

  return (
    <Card>
      <Row
        title={t('tripImport.prompt.placesTitle')}
        subtitle={lists.find(list => list.id === listId)?.name ?? t('tripImport.prompt.noList')}
        leading={<IconTile icon={listId ? 'bookmark' : 'bookmark-outline'} />}
        hasChevron
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <Sheet title={t('tripImport.prompt.placesTitle')} onClose={() => setIsSheetOpen(false)}>
          <Card role="radiogroup">
            <Row
              title={t('tripImport.prompt.noList')}
              selection={{ role: 'radio', isSelected: !listId }}
              onPress={() => selectList(undefined)}
            />
            {lists.map(list => (
              <Row
                key={list.id}
                title={list.name}
                subtitle={t('tripImport.prompt.placeCount', { count: list.placeIds.length })}
                selection={{ role: 'radio', isSelected: list.id === listId }}
                onPress={() => selectList(list.id)}
              />
            ))}
          </Card>
        </Sheet>
      )}
    </Card>
  );
}
