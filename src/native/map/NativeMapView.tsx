import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import MapView, { Polyline } from 'react-native-maps';
import type { MapMarker, MapViewProps } from '../../services/map';
import { getMarkerImageName, getMarkerZIndex } from '../../services/markerImages';
import { useTheme } from '../../styles/theme';
import {
  convertToCoordinates,
  convertToLatLng,
  convertToNativeRegion,
  convertToRegion,
} from './conversions';
import { createGoogleMapStyle } from './googleMapStyle';
import { NativeMarker } from './NativeMarker';
import { useMapCamera } from './useMapCamera';

const ROUTE_WIDTH_POINTS = 3;
const ROUTE_DASH_PATTERN = [2, 8];
/** Google Maps throws when the padding leaves no room for a region. */
const MAX_PADDING_FRACTION = 0.7;

export function NativeMapView({
  ref,
  initialRegion,
  markers,
  route = [],
  isInteractive,
  showsUserLocation = false,
  bottomInset = 0,
  onRegionChange,
  onMarkerPress,
  onPress,
  style,
}: MapViewProps): ReactElement {
  const theme = useTheme();
  const [height, setHeight] = useState(0);
  const [isMapReady, setIsMapReady] = useState(false);
  const mapRef = useMapCamera(ref, isMapReady && height > 0);
  const bottomPadding = height ? Math.min(bottomInset, height * MAX_PADDING_FRACTION) : bottomInset;

  function renderMarker({ id, lat, lon, appearance, accessibilityLabel }: MapMarker): ReactElement {
    const imageName = getMarkerImageName(appearance, theme.scheme);
    return (
      <NativeMarker
        // Android updates a marker's image only when its key changes.
        key={`${id}:${imageName}`}
        identifier={id}
        lat={lat}
        lon={lon}
        imageName={imageName}
        zIndex={getMarkerZIndex(appearance)}
        accessibilityLabel={accessibilityLabel}
      />
    );
  }

  return (
    <View
      testID="map"
      style={style}
      pointerEvents={isInteractive ? 'auto' : 'none'}
      aria-hidden={!isInteractive}
      onLayout={event => setHeight(event.nativeEvent.layout.height)}
    >
      <MapView
        ref={mapRef}
        style={StyleSheet.absoluteFill}
        initialRegion={convertToNativeRegion(initialRegion)}
        customMapStyle={createGoogleMapStyle(theme)}
        mapPadding={{ top: 0, right: 0, bottom: bottomPadding, left: 0 }}
        scrollEnabled={isInteractive}
        zoomEnabled={isInteractive}
        rotateEnabled={false}
        pitchEnabled={false}
        toolbarEnabled={false}
        moveOnMarkerPress={false}
        showsPointsOfInterests={false}
        showsMyLocationButton={false}
        showsUserLocation={showsUserLocation}
        onMapReady={() => setIsMapReady(true)}
        onRegionChangeComplete={region => onRegionChange?.(convertToRegion(region))}
        onMarkerPress={event => onMarkerPress?.(event.nativeEvent.id)}
        onPress={event => onPress?.(convertToCoordinates(event.nativeEvent.coordinate))}
      >
        {route.length > 1 && (
          <Polyline
            coordinates={route.map(convertToLatLng)}
            strokeColor={theme.colors.accentText}
            strokeWidth={ROUTE_WIDTH_POINTS}
            lineDashPattern={ROUTE_DASH_PATTERN}
            lineCap="round"
          />
        )}
        {markers.map(renderMarker)}
      </MapView>
    </View>
  );
}
