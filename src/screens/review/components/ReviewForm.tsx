import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Source } from '../../../api/schema';
import { isWaitingForUser } from '../../../api/sources/sourceStatus';
import { Button } from '../../../components/common/Button';
import { ButtonPair } from '../../../components/common/ButtonPair';
import { Notice } from '../../../components/common/Notice';
import { Screen } from '../../../components/layout/Screen';
import { useAppNavigation } from '../../../navigation/useAppNavigation';
import { CoverageNotice } from '../../venueSearch/components/CoverageNotice';
import { useRemoveSource } from '../hooks/useRemoveSource';
import { useSaveReview } from '../hooks/useSaveReview';
import { listSelectedOptions, type ReviewItem, type ReviewOption } from '../reviewItems';
import { MentionList } from './MentionList';
import { OptionList } from './OptionList';
import { ReviewHeader } from './ReviewHeader';
import { SourceSummary } from './SourceSummary';

interface Props {
  source: Source;
  items: ReviewItem[];
  onSelect(itemIndex: number, option: ReviewOption | null): void;
  onSaveStart(): void;
}

/** Review when there is something to confirm. */
export function ReviewForm({ source, items, onSelect, onSaveStart }: Props): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const removeSource = useRemoveSource(source.id);
  const { saveChoices, isSaving, errorMessage } = useSaveReview(source.id);
  const selectedOptions = listSelectedOptions(items);
  const onlyItem = items.length === 1 ? items[0] : undefined;

  function openSearch(query?: string | null, itemIndex?: number): void {
    navigation.navigate('ManualSearch', {
      sourceId: source.id,
      query: query ?? '',
      area: source.area?.name ?? '',
      itemIndex,
    });
  }

  function getTitle(): string {
    if (!onlyItem) return t(`review.titleSeveral.${source.kind}`, { count: items.length });
    return t(
      onlyItem.isConfident || onlyItem.options.length === 1
        ? 'review.titleConfident'
        : 'review.titleAmbiguous',
    );
  }

  const addAnother = { label: t('review.addAnother'), onPress: () => openSearch() };
  const searchInstead = {
    label: t('review.searchInstead'),
    onPress: () => openSearch(source.suggestedName, 0),
  };
  const discard = { label: t('common.discard'), onPress: () => removeSource('discardSource') };
  const hasCountLabel = !onlyItem && selectedOptions.length > 0;

  return (
    <Screen
      header={<ReviewHeader source={source} title={getTitle()} />}
      footer={
        <>
          {errorMessage ? <Notice tone="danger" message={errorMessage} /> : null}
          <Button
            label={
              hasCountLabel
                ? t('review.saveCount', { count: selectedOptions.length })
                : t('review.save')
            }
            isDisabled={selectedOptions.length === 0}
            isLoading={isSaving}
            onPress={() => {
              onSaveStart();
              saveChoices(selectedOptions);
            }}
          />
          <ButtonPair
            secondary={{ icon: 'search', ...(onlyItem ? searchInstead : addAnother) }}
            danger={isWaitingForUser(source) ? discard : undefined}
          />
        </>
      }
    >
      <SourceSummary source={source} isCompact={!onlyItem} />
      <CoverageNotice area={source.area} />
      {onlyItem ? (
        <>
          {!onlyItem.isConfident && onlyItem.options.length === 1 && (
            <Notice tone="warning" icon="help-circle" message={t('review.unsure')} />
          )}
          <OptionList item={onlyItem} onSelect={option => onSelect(0, option)} />
          <Button variant="text" icon="add" {...addAnother} />
        </>
      ) : (
        <MentionList
          items={items}
          onSelect={onSelect}
          onSearch={itemIndex => openSearch(items[itemIndex]?.options[0]?.name, itemIndex)}
        />
      )}
    </Screen>
  );
}
