import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Place } from '../../../api/schema';
import { radii, spacing } from '../../../styles/tokens';
import { ClusteredMap } from '../../map/components/ClusteredMap';
import { PlaceSheet } from '../../map/components/PlaceSheet';
import { useMapViewport } from '../../map/hooks/useMapViewport';

interface Props {
  places: Place[];
  onShowAsList(): void;
}

export function ListMap({ places, onShowAsList }: Props): ReactElement {
  const viewport = useMapViewport(() => places);
  const [selectedPlaceId, setSelectedPlaceId] = useState<string | null>(null);
  const selectedPlace = places.find(({ id }) => id === selectedPlaceId);
  return (
    <View style={styles.frame}>
      <ClusteredMap
        places={places}
        viewport={viewport}
        selectedPlace={selectedPlace}
        onSelectPlace={setSelectedPlaceId}
        onShowAsList={onShowAsList}
      />
      {selectedPlace && (
        <PlaceSheet place={selectedPlace} onClose={() => setSelectedPlaceId(null)} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    flex: 1,
    marginTop: spacing.xs,
    overflow: 'hidden',
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
  },
});
