import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useStyles, type Theme } from '../../styles/theme';
import type { ColorName } from '../../styles/tokens';
import { Icon, type IconName } from './Icon';
import { TabList } from './TabList';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface Props<Value> {
  segments: { value: Value; label: string; icon?: IconName; selectedIconColor?: ColorName }[];
  value: Value;
  onChange(value: Value): void;
}

export function SegmentedControl<Value extends string>({
  segments,
  value,
  onChange,
}: Props<Value>): ReactElement {
  const styles = useStyles(createStyles);
  return (
    <TabList style={styles.track}>
      {segments.map(segment => {
        const isSelected = segment.value === value;
        return (
          <Touchable
            key={segment.value}
            role="tab"
            aria-selected={isSelected}
            accessibilityLabel={segment.label}
            onPress={() => onChange(segment.value)}
            style={[styles.segment, isSelected && styles.selected]}
          >
            {segment.icon && (
              <Icon
                name={segment.icon}
                size={16}
                color={isSelected ? segment.selectedIconColor : 'textMuted'}
              />
            )}
            <Text
              variant="chip"
              color={isSelected ? 'text' : 'textMuted'}
              isCentered
              style={styles.label}
            >
              {segment.label}
            </Text>
          </Touchable>
        );
      })}
    </TabList>
  );
}

const createStyles = ({ colors, radii, shadows, sizes, spacing }: Theme) =>
  StyleSheet.create({
    track: {
      flexDirection: 'row',
      padding: 3,
      borderRadius: radii.pill,
      backgroundColor: colors.surfaceMuted,
    },
    segment: {
      flex: 1,
      minHeight: sizes.touchTarget,
      paddingHorizontal: spacing.sm,
      borderRadius: radii.pill,
      flexDirection: 'row',
      alignItems: 'center',
      justifyContent: 'center',
      gap: 6,
    },
    selected: { backgroundColor: colors.surfaceRaised, boxShadow: shadows.raised },
    label: { flexShrink: 1, fontWeight: '700' },
  });
