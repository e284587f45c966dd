import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Guide } from '../../../api/schema';
import { formatPrice } from '../../../billing/prices';
import { Badge, type BadgeProps } from '../../../components/common/Badge';
import { Text } from '../../../components/common/Text';
import { Touchable } from '../../../components/common/Touchable';
import { useFormatters } from '../../../i18n/formatters';
import { useAppNavigation } from '../../../navigation/useAppNavigation';
import { useStyles, type Theme } from '../../../styles/theme';
import { GuideCover } from './GuideCover';

export function GuideCard({ guide }: { guide: Guide }): ReactElement {
  const { t } = useTranslation();
  const { locale } = useFormatters();
  const styles = useStyles(createStyles);
  const navigation = useAppNavigation();
  const byline = t('guides.byline', { creator: guide.creator, count: guide.placeCount });
  const badge: BadgeProps = guide.isUnlocked
    ? { tone: 'success', icon: 'checkmark-circle', label: t('guides.unlocked') }
    : { tone: 'accent', icon: 'lock-closed', label: formatPrice(guide.price, locale) };
  return (
    <Touchable
      accessibilityLabel={`${guide.title}, ${byline}, ${badge.label}`}
      onPress={() => navigation.navigate('Guide', { guideId: guide.id })}
      style={styles.card}
    >
      <GuideCover guide={guide} style={styles.cover} />
      <View style={styles.badge}>
        <Badge {...badge} />
      </View>
      <Text variant="rowTitle">{guide.title}</Text>
      <Text variant="secondary" color="textMuted">
        {byline}
      </Text>
    </Touchable>
  );
}

const createStyles = ({ spacing }: Theme) =>
  StyleSheet.create({
    card: { gap: 1, marginHorizontal: spacing.lg, marginBottom: spacing.lg },
    cover: { height: 168, marginBottom: spacing.sm },
    badge: { position: 'absolute', top: spacing.md, left: spacing.md },
  });
