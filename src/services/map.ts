import type { Ref } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

export interface Coordinates {
  lat: number;
  lon: number;
}

/** A center and the span around it, in degrees. */
export interface Region extends Coordinates {
  latDelta: number;
  lonDelta: number;
}

export type MarkerAppearance =
  | { kind: 'want' | 'visited'; isSelected?: boolean }
  | { kind: 'number'; number: number }
  | { kind: 'cluster'; count: number };

export interface MapMarker extends Coordinates {
  id: string;
  appearance: MarkerAppearance;
  accessibilityLabel: string;
}

export interface MapHandle {
  moveToRegion(region: Region): void;
}

export interface MapViewProps {
  ref?: Ref<MapHandle>;
  initialRegion: Region;
  markers: MapMarker[];
  /** Drawn as a dashed line. */
  route?: Coordinates[];
  /** False for a snippet, which ignores gestures. */
  isInteractive: boolean;
  showsUserLocation?: boolean;
  /** The height that a sheet covers; the map's center and legal label stay above it. */
  bottomInset?: number;
  /** Called when the map has stopped moving. */
  onRegionChange?(region: Region): void;
  onMarkerPress?(markerId: string): void;
  onPress?(coordinates: Coordinates): void;
  style?: StyleProp<ViewStyle>;
}
