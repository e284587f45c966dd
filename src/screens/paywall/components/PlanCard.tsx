import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import type { Plan } from '../../../api/schema';
import { formatPrice } from '../../../billing/prices';
import { Badge, type BadgeProps } from '../../../components/common/Badge';
import { Card } from '../../../components/common/Card';
import { Icon } from '../../../components/common/Icon';
import { Text } from '../../../components/common/Text';
import { Touchable } from '../../../components/common/Touchable';
import { useFormatters } from '../../../i18n/formatters';
import { useStyles, type Theme } from '../../../styles/theme';

export const PLAN_CARD_HEIGHT = 70;
/** Below this width, multiplied by the font scale, the price wraps under the description. */
const MIN_DESCRIPTION_WIDTH = 100;

interface Props {
  plan: Plan;
  badge?: BadgeProps;
  isSelected: boolean;
  onSelect(): void;
}

export function PlanCard({ plan, badge, isSelected, onSelect }: Props): ReactElement {
  const { t } = useTranslation();
  const { locale } = useFormatters();
  const { fontScale } = useWindowDimensions();
  const styles = useStyles(createStyles);
  const name = t(`paywall.plans.${plan.id}.name`);
  const quota = t('paywall.quota', { limit: plan.monthlyVideoLimit });
  const price = formatPrice(plan.price, locale);
  const period = t(`paywall.plans.${plan.id}.period`);
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      accessibilityLabel={[name, `${price} ${period}`, quota, badge?.label]
        .filter(Boolean)
        .join(', ')}
      onPress={onSelect}
    >
      <Card isSelected={isSelected} style={styles.card}>
        <Icon
          name={isSelected ? 'checkmark-circle' : 'ellipse-outline'}
          color={isSelected ? 'accent' : 'textMuted'}
          size={26}
        />
        <View style={styles.columns}>
          <View style={[styles.description, { flexBasis: MIN_DESCRIPTION_WIDTH * fontScale }]}>
            <View style={styles.name}>
              <Text variant="rowTitle">{name}</Text>
              {badge && <Badge {...badge} />}
            </View>
            <Text variant="secondary" color="textMuted">
              {quota}
            </Text>
          </View>
          <View style={styles.price}>
            <Text variant="rowTitle">{price}</Text>
            <Text variant="secondary" color="textMuted">
              {period}
            </Text>
          </View>
        </View>
      </Card>
    </Touchable>
  );
}

const createStyles = ({ spacing }: Theme) =>
  StyleSheet.create({
    card: {
      minHeight: PLAN_CARD_HEIGHT,
      paddingVertical: spacing.md,
      flexDirection: 'row',
      alignItems: 'center',
      gap: spacing.md,
    },
    columns: {
      flex: 1,
      flexDirection: 'row',
      flexWrap: 'wrap',
      alignItems: 'center',
      gap: spacing.xs,
    },
    description: { flexGrow: 1, flexShrink: 1, gap: 1 },
    name: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: spacing.sm },
    price: { marginLeft: 'auto', alignItems: 'flex-end', gap: 1 },
  });
