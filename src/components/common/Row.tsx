import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { useStyles, type Theme } from '../../styles/theme';
import type { ColorName } from '../../styles/tokens';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface Props {
  title: string;
  titleColor?: ColorName;
  subtitle?: string | null;
  leading?: ReactNode;
  /** Content under the subtitle, such as a badge. */
  children?: ReactNode;
  /** Content at the end of the row, inside its touch target. */
  trailing?: ReactNode;
  /** Controls of their own, beside the row's touch target. */
  actions?: ReactNode;
  hasChevron?: boolean;
  /** Makes the row a radio button or a checkbox, with its mark. */
  selection?: { role: 'radio' | 'checkbox'; isSelected: boolean };
  onPress?(): void;
  /** Defaults to the title and the subtitle. */
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
}

export function Row({
  title,
  titleColor,
  subtitle,
  leading,
  children,
  trailing,
  actions,
  hasChevron = false,
  selection,
  onPress,
  accessibilityLabel = subtitle ? `${title}, ${subtitle}` : title,
  style,
}: Props): ReactElement {
  const styles = useStyles(createStyles);
  const content = (
    <>
      {selection && (
        <Icon
          name={selection.isSelected ? 'checkmark-circle' : 'ellipse-outline'}
          color={selection.isSelected ? 'accent' : 'textMuted'}
          size={26}
        />
      )}
      {leading}
      <View style={styles.text}>
        <Text variant="rowTitle" color={titleColor} numberOfLines={2}>
          {title}
        </Text>
        {subtitle ? (
          <Text variant="secondary" color="textMuted" numberOfLines={2}>
            {subtitle}
          </Text>
        ) : null}
        {children ? <View style={styles.detail}>{children}</View> : null}
      </View>
      {trailing}
      {hasChevron && <Icon name="chevron-forward" size={18} color="textMuted" />}
    </>
  );
  return (
    <View style={[styles.row, style]}>
      {onPress ? (
        <Touchable
          role={selection?.role ?? 'button'}
          aria-checked={selection?.isSelected}
          accessibilityLabel={accessibilityLabel}
          onPress={() => onPress()}
          style={styles.content}
        >
          {content}
        </Touchable>
      ) : (
        <View style={styles.content}>{content}</View>
      )}
      {actions}
    </View>
  );
}

const createStyles = ({ sizes, spacing }: Theme) =>
  StyleSheet.create({
    row: { flexDirection: 'row', alignItems: 'center' },
    content: {
      flex: 1,
      minHeight: sizes.control,
      paddingVertical: spacing.sm,
      flexDirection: 'row',
      alignItems: 'center',
      gap: spacing.md,
    },
    text: { flex: 1, gap: 1 },
    detail: { marginTop: spacing.xs },
  });
