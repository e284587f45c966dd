import type { ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { radii } from '../../styles/tokens';
import { Thumbnail, type ThumbnailContent } from './Thumbnail';

interface Props {
  /** The first three are shown: one large tile, and the others stacked beside it. */
  tiles: ThumbnailContent[];
  style?: StyleProp<ViewStyle>;
}

export function CoverMosaic({ tiles, style }: Props): ReactElement {
  const [mainTile = { art: 'map' }, ...sideTiles] = tiles.slice(0, 3);
  return (
    <View style={[styles.mosaic, style]}>
      <View style={styles.mainColumn}>
        <Thumbnail {...mainTile} style={styles.tile} />
      </View>
      {sideTiles.length > 0 && (
        <View style={styles.sideColumn}>
          {sideTiles.map((tile, index) => (
            <Thumbnail key={index} {...tile} style={styles.tile} />
          ))}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  mosaic: {
    height: 130,
    flexDirection: 'row',
    gap: 2,
    borderRadius: radii.card,
    overflow: 'hidden',
  },
  mainColumn: { flex: 5 },
  sideColumn: { flex: 3, gap: 2 },
  tile: { flex: 1, width: '100%', height: 'auto', borderRadius: 0 },
});
