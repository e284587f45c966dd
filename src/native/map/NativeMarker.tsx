import { memo, type ReactElement } from 'react';
import { Marker } from 'react-native-maps';
import type { Coordinates } from '../../services/map';
import { convertToLatLng } from './conversions';
import { markerImagesByName } from './markers';

const CENTER_ANCHOR = { x: 0.5, y: 0.5 };

interface NativeMarkerProps extends Coordinates {
  identifier: string;
  imageName: string;
  zIndex: number;
  accessibilityLabel: string;
}

/** An image marker, because a marker made of views is clipped or invisible on Android. */
export const NativeMarker = memo(
  ({ lat, lon, imageName, ...markerProps }: NativeMarkerProps): ReactElement => (
    <Marker
      coordinate={convertToLatLng({ lat, lon })}
      image={markerImagesByName[imageName]}
      anchor={CENTER_ANCHOR}
      tracksViewChanges={false}
      // Otherwise a press bubbles to the map's `onPress`.
      stopPropagation
      {...markerProps}
    />
  ),
);
