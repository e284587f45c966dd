import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, useWindowDimensions } from 'react-native';
import type { Place } from '../../../api/schema';
import { fitRegion } from '../../../geo/regions';
import { clusterPlaces, type PlaceCluster } from '../../../places/clusterPlaces';
import { buildPlaceMarker } from '../../../places/describePlace';
import { scaleRegion } from '../../../places/placeGeometry';
import type { MapMarker, MapViewProps } from '../../../services/map';
import { useServices } from '../../../services/ServicesContext';
import type { MapViewport } from '../hooks/useMapViewport';

/** About 100 m across. Places that still overlap here share a building. */
const MIN_LON_DELTA = 0.0015;
const MIN_ZOOM_FACTOR = 3;
/** A pin further south of the center than this part of the map's height is under the place sheet. */
const MAX_SELECTED_PIN_OFFSET = 0.1;

interface Props extends Pick<MapViewProps, 'bottomInset' | 'showsUserLocation'> {
  places: Place[];
  viewport: MapViewport;
  selectedPlace?: Place;
  onSelectPlace(placeId: string | null): void;
  /** Called for a cluster that no zoom separates. */
  onShowAsList(): void;
}

export function ClusteredMap({
  places,
  viewport,
  selectedPlace,
  onSelectPlace,
  onShowAsList,
  ...mapProps
}: Props): ReactElement {
  const { t } = useTranslation();
  const { MapView } = useServices();
  const { width } = useWindowDimensions();
  const { region, mapRef } = viewport;
  const groups = useMemo(
    () =>
      clusterPlaces(
        places.filter(({ id }) => id !== selectedPlace?.id),
        region,
        width,
      ),
    [places, region, selectedPlace?.id, width],
  );

  function buildMarker(group: Place | PlaceCluster): MapMarker {
    if (!('count' in group)) return buildPlaceMarker(group);
    const { lat, lon, count } = group;
    const accessibilityLabel = t('map.cluster', { count });
    return {
      id: `${lat},${lon}`,
      lat,
      lon,
      appearance: { kind: 'cluster', count },
      accessibilityLabel,
    };
  }
  const markers = groups.map(buildMarker);

  function openCluster(cluster: PlaceCluster): void {
    onSelectPlace(null);
    if (region.lonDelta <= MIN_LON_DELTA) return onShowAsList();
    const clusterRegion = fitRegion(cluster.listPlaces());
    const zoomFactor = Math.min(
      region.latDelta / clusterRegion.latDelta,
      region.lonDelta / clusterRegion.lonDelta,
    );
    viewport.showRegion(scaleRegion(clusterRegion, Math.min(1, zoomFactor / MIN_ZOOM_FACTOR)));
  }

  function openPlace({ id, lat, lon }: Place): void {
    onSelectPlace(id);
    if (region.lat - lat > region.latDelta * MAX_SELECTED_PIN_OFFSET) {
      mapRef.current?.moveToRegion({ ...region, lat, lon });
    }
  }

  function handlePress(markerId?: string): void {
    Keyboard.dismiss();
    const group = groups[markers.findIndex(({ id }) => id === markerId)];
    if (group && 'count' in group) openCluster(group);
    else if (group) openPlace(group);
    else if (!markerId) onSelectPlace(null);
  }

  return (
    <MapView
      {...mapProps}
      ref={mapRef}
      isInteractive
      initialRegion={viewport.initialRegion}
      markers={selectedPlace ? [...markers, buildPlaceMarker(selectedPlace, true)] : markers}
      onRegionChange={viewport.setRegion}
      onMarkerPress={handlePress}
      onPress={() => handlePress()}
      style={StyleSheet.absoluteFill}
    />
  );
}
