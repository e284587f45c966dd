import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Badge } from '../../../components/common/Badge';
import { Card } from '../../../components/common/Card';
import { IconButton } from '../../../components/common/IconButton';
import { Row } from '../../../components/common/Row';
import { formatChoiceLocation } from '../../venueSearch/venueChoice';
import type { ReviewItem, ReviewOption } from '../reviewItems';
import { ConfidenceBadge } from './ConfidenceBadge';

interface Props {
  item: ReviewItem;
  number: number;
  onSelect(option: ReviewOption | null): void;
  onOpenOptions(): void;
}

/** One of several Mentions: a checkbox, and a button that opens its other options. */
export function MentionRow({ item, number, onSelect, onOpenOptions }: Props): ReactElement | null {
  const { t } = useTranslation();
  const { options, selectedOption, isConfident } = item;
  const option = selectedOption ?? options[0];
  if (!option) return null;

  const isUnresolved = !selectedOption && !isConfident;
  const isAmbiguous = isUnresolved && options.length > 1;
  return (
    <Card style={styles.card}>
      <Row
        title={`${number} · ${option.name}`}
        subtitle={
          isAmbiguous
            ? t('review.locationsMatch', { count: options.length })
            : formatChoiceLocation(option)
        }
        selection={{ role: 'checkbox', isSelected: selectedOption !== null }}
        onPress={isAmbiguous ? onOpenOptions : () => onSelect(selectedOption ? null : option)}
        trailing={
          isUnresolved ? (
            <Badge tone="warning" label={t(isAmbiguous ? 'review.pickOne' : 'review.checkIt')} />
          ) : (
            <ConfidenceBadge item={item} option={option} />
          )
        }
        actions={
          <IconButton
            variant="plain"
            icon="chevron-forward"
            color="textMuted"
            accessibilityLabel={t('review.change', { name: option.name })}
            onPress={onOpenOptions}
          />
        }
      />
    </Card>
  );
}

const styles = StyleSheet.create({ card: { paddingRight: 0 } });
