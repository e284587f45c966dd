import type { ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { fitRegion } from '../../geo/regions';
import type { Coordinates, MapMarker } from '../../services/map';
import { useServices } from '../../services/ServicesContext';
import { useStyles, type Theme } from '../../styles/theme';

interface Props {
  markers: MapMarker[];
  route?: Coordinates[];
  style?: StyleProp<ViewStyle>;
}

/** A map that fits `markers` and ignores gestures. The rows beside it serve screen readers. */
export function MapSnippet({ markers, route, style }: Props): ReactElement {
  const { MapView } = useServices();
  const styles = useStyles(createStyles);
  const region = fitRegion(markers);
  return (
    <View aria-hidden style={[styles.frame, style]}>
      <MapView
        key={JSON.stringify(region)}
        initialRegion={region}
        markers={markers}
        route={route}
        isInteractive={false}
        style={StyleSheet.absoluteFill}
      />
    </View>
  );
}

const createStyles = ({ colors, radii }: Theme) =>
  StyleSheet.create({
    frame: {
      height: 170,
      borderRadius: radii.card,
      overflow: 'hidden',
      pointerEvents: 'none',
      backgroundColor: colors.surfaceMuted,
    },
  });
