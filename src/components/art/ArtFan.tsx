import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStyles, type Theme } from '../../styles/theme';
import { Art } from './Art';
import { PinGlyph } from './PinGlyph';

/** Three fanned cards above a pin: the illustration of Sign in and the Paywall. */
export function ArtFan({ height }: { height: number }): ReactElement {
  const styles = useStyles(createStyles);
  return (
    <View aria-hidden style={[styles.fan, { height }]}>
      <Art name="taco" style={[styles.sideCard, styles.leftCard]} />
      <Art name="sushi" style={[styles.sideCard, styles.rightCard]} />
      <View style={styles.centerOutline}>
        <Art name="ramen" style={styles.centerCard} />
      </View>
      <PinGlyph />
    </View>
  );
}

const createStyles = ({ colors, radii, spacing }: Theme) =>
  StyleSheet.create({
    fan: {
      aspectRatio: 1.45,
      maxWidth: '100%',
      alignSelf: 'center',
      alignItems: 'center',
      justifyContent: 'flex-end',
    },
    sideCard: {
      position: 'absolute',
      top: '9%',
      width: '36%',
      height: '78%',
      borderRadius: radii.card,
    },
    leftCard: { left: '4%', transform: [{ rotate: '-10deg' }] },
    rightCard: { right: '4%', transform: [{ rotate: '10deg' }] },
    centerOutline: {
      position: 'absolute',
      top: 0,
      bottom: spacing.lg,
      width: '42%',
      padding: spacing.xs,
      borderRadius: radii.card + spacing.xs,
      backgroundColor: colors.background,
    },
    centerCard: { flex: 1, borderRadius: radii.card },
  });
