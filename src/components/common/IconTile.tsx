import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStyles, useTheme, type Theme } from '../../styles/theme';
import { toneColors, type Tone } from '../../styles/tokens';
import { Icon, type IconName } from './Icon';

interface Props {
  icon: IconName;
  tone?: Tone;
}

/** The tinted square that leads a `Row`. */
export function IconTile({ icon, tone = 'accent' }: Props): ReactElement {
  const { colors } = useTheme();
  const styles = useStyles(createStyles);
  const { foreground, background } = toneColors[tone];
  return (
    <View style={[styles.tile, { backgroundColor: colors[background] }]}>
      <Icon name={icon} color={foreground} />
    </View>
  );
}

const createStyles = ({ sizes }: Theme) =>
  StyleSheet.create({
    tile: {
      width: sizes.touchTarget,
      height: sizes.touchTarget,
      borderRadius: 14,
      alignItems: 'center',
      justifyContent: 'center',
    },
  });
