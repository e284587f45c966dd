import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/common/Button';
import { MapSnippet } from '../../../components/common/MapSnippet';
import { Sheet } from '../../../components/layout/Sheet';
import { listNumberedMarkers, type ReviewItem, type ReviewOption } from '../reviewItems';
import { MentionRow } from './MentionRow';
import { OptionList } from './OptionList';

interface Props {
  items: ReviewItem[];
  onSelect(itemIndex: number, option: ReviewOption | null): void;
  onSearch(itemIndex: number): void;
}

/** Several Mentions: their map, a row for each, and the branch picker. */
export function MentionList({ items, onSelect, onSearch }: Props): ReactElement {
  const { t } = useTranslation();
  const [openIndex, setOpenIndex] = useState(-1);
  const closePicker = (): void => setOpenIndex(-1);
  const openItem = items[openIndex];
  const markers = listNumberedMarkers(items.map(item => item.selectedOption));
  return (
    <>
      {markers.length > 0 && <MapSnippet markers={markers} />}
      {items.map((item, index) => (
        <MentionRow
          key={index}
          item={item}
          number={index + 1}
          onSelect={option => onSelect(index, option)}
          onOpenOptions={() => setOpenIndex(index)}
        />
      ))}
      {openItem && (
        <Sheet title={t('review.titleAmbiguous')} onClose={closePicker}>
          <OptionList
            item={openItem}
            onSelect={option => {
              onSelect(openIndex, option);
              closePicker();
            }}
          />
          <Button
            variant="secondary"
            icon="search"
            label={t('review.searchInstead')}
            onPress={() => {
              closePicker();
              onSearch(openIndex);
            }}
          />
        </Sheet>
      )}
    </>
  );
}
