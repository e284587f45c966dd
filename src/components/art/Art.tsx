import { useId, type ReactElement, type ReactNode } from 'react';
import { Image, StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';
import { gradients } from '../../styles/tokens';
import { ART_CATALOG, type ArtName } from './artCatalog';

interface Props {
  name: ArtName;
  /** Sets the size and the corner radius. */
  style?: StyleProp<ViewStyle>;
  /** Drawn over the art. */
  children?: ReactNode;
}

/** A decorative illustration on its soft gradient. */
export function Art({ name, style, children }: Props): ReactElement {
  const gradientId = useId();
  const { image, gradient } = ART_CATALOG[name];
  const [startColor, endColor] = gradients[gradient];
  return (
    <View aria-hidden style={[styles.frame, style]}>
      <Svg width="100%" height="100%" style={StyleSheet.absoluteFill}>
        <Defs>
          <LinearGradient id={gradientId} x1="0.3" y1="0" x2="0.7" y2="1">
            <Stop offset="0" stopColor={startColor} />
            <Stop offset="1" stopColor={endColor} />
          </LinearGradient>
        </Defs>
        <Rect width="100%" height="100%" fill={`url(#${gradientId})`} />
      </Svg>
      <Image source={image} resizeMode="contain" style={styles.image} />
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { alignItems: 'center', justifyContent: 'center', overflow: 'hidden' },
  image: { position: 'absolute', width: '66%', height: '66%' },
});
