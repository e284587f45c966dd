import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge } from '../../../components/common/Badge';
import type { ReviewItem, ReviewOption } from '../reviewItems';

interface Props {
  item: ReviewItem;
  option: ReviewOption;
  /** "96% match" instead of "96%", for a confident option. */
  isVerbose?: boolean;
}

export function ConfidenceBadge({ item, option, isVerbose = false }: Props): ReactElement {
  const { t } = useTranslation();
  if (option.confidence === undefined) return <Badge tone="accent" label={t('review.yourPick')} />;

  const isConfident = item.isConfident && option === item.options[0];
  const percent = Math.round(option.confidence * 100);
  return (
    <Badge
      tone={isConfident ? 'success' : 'neutral'}
      label={t(isConfident && isVerbose ? 'review.match' : 'review.percent', { percent })}
    />
  );
}
