import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type DimensionValue } from 'react-native';
import { useStyles, useTheme, type Theme } from '../../styles/theme';

interface BlockProps {
  height: number;
  width?: DimensionValue;
}

export function SkeletonBlock({ height, width = '100%' }: BlockProps): ReactElement {
  const { colors, radii } = useTheme();
  return (
    <View
      style={{ width, height, borderRadius: radii.control, backgroundColor: colors.surfaceMuted }}
    />
  );
}

/** The loading state of a list of rows with thumbnails. */
export function SkeletonRows({ rowCount = 5 }: { rowCount?: number }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  return (
    <View accessible role="progressbar" aria-label={t('common.loading')}>
      {Array.from({ length: rowCount }, (_, index) => (
        <View key={index} style={styles.row}>
          <SkeletonBlock width={60} height={60} />
          <View style={styles.lines}>
            <SkeletonBlock width={index % 2 === 0 ? '70%' : '55%'} height={14} />
            <SkeletonBlock width="40%" height={11} />
          </View>
        </View>
      ))}
    </View>
  );
}

const createStyles = ({ spacing }: Theme) =>
  StyleSheet.create({
    row: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: spacing.md,
      paddingVertical: spacing.sm,
    },
    lines: { flex: 1, gap: spacing.sm },
  });
