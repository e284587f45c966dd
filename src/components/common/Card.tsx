import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { useStyles, type Theme } from '../../styles/theme';

interface Props extends ViewProps {
  isSelected?: boolean;
}

/** An outlined container, padded to hold one `Row` or several. */
export function Card({ isSelected = false, style, ...viewProps }: Props): ReactElement {
  const styles = useStyles(createStyles);
  return <View {...viewProps} style={[styles.card, isSelected && styles.selected, style]} />;
}

const createStyles = ({ colors, radii, spacing }: Theme) =>
  StyleSheet.create({
    card: {
      paddingHorizontal: 14,
      paddingVertical: spacing.xs,
      borderRadius: radii.card,
      borderWidth: 1,
      borderColor: colors.border,
      backgroundColor: colors.surface,
    },
    // An inset shadow thickens the border without moving the content.
    selected: { borderColor: colors.accent, boxShadow: `inset 0 0 0 1px ${colors.accent}` },
  });
