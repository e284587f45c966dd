import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../../components/common/Card';
import { IconTile } from '../../../components/common/IconTile';
import { SkeletonBlock } from '../../../components/common/Skeleton';
import { Text } from '../../../components/common/Text';
import { useStyles, type Theme } from '../../../styles/theme';

const ROW_WIDTHS = [
  { name: '58%', tip: '78%' },
  { name: '42%', tip: '62%' },
  { name: '66%', tip: '86%' },
] as const;

/** Drawn in place of a locked guide's places, which the app does not have. */
export function HiddenPlaces({ placeCount }: { placeCount: number }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const remainingCount = placeCount - ROW_WIDTHS.length;
  return (
    <Card
      accessible
      role="img"
      aria-label={t('guides.hiddenPlaces', { count: placeCount })}
      style={styles.card}
    >
      {ROW_WIDTHS.slice(0, placeCount).map(widths => (
        <View key={widths.name} style={styles.row}>
          <IconTile icon="lock-closed" tone="neutral" />
          <View style={styles.lines}>
            <View style={[styles.nameLine, { width: widths.name }]} />
            <SkeletonBlock height={10} width={widths.tip} />
          </View>
        </View>
      ))}
      {remainingCount > 0 && (
        <Text variant="secondary" color="textMuted" isCentered>
          {t('guides.andMore', { count: remainingCount })}
        </Text>
      )}
    </Card>
  );
}

const createStyles = ({ colors, radii, spacing }: Theme) =>
  StyleSheet.create({
    card: { gap: spacing.md, paddingVertical: 14 },
    row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
    lines: { flex: 1, gap: spacing.sm },
    nameLine: { height: 12, borderRadius: radii.pill, backgroundColor: colors.border },
  });
