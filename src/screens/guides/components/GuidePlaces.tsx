import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useMemo, useRef, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { GuidePlace } from '../../../api/schema';
import { fitRegion } from '../../../geo/regions';
import type { MapHandle, MapMarker } from '../../../services/map';
import { useServices } from '../../../services/ServicesContext';
import { useStyles, type Theme } from '../../../styles/theme';
import { GuidePlaceCard } from './GuidePlaceCard';

interface Props {
  places: GuidePlace[];
  /** Shown above the first place. */
  intro: ReactElement;
  isPlaceSaved(place: GuidePlace): boolean;
  onSave(place: GuidePlace): void;
}

function buildMarker({ id, name, lat, lon }: GuidePlace, index: number): MapMarker {
  const number = index + 1;
  return {
    id,
    lat,
    lon,
    appearance: { kind: 'number', number },
    accessibilityLabel: `${number}, ${name}`,
  };
}

/** A map above a list. Selecting a place in one of them shows it in the other. */
export function GuidePlaces({ places, intro, isPlaceSaved, onSave }: Props): ReactElement {
  const { MapView } = useServices();
  const styles = useStyles(createStyles);
  const mapRef = useRef<MapHandle>(null);
  const listRef = useRef<FlashListRef<GuidePlace>>(null);
  const [selectedId, setSelectedId] = useState<string>();
  const markers = useMemo(() => places.map(buildMarker), [places]);

  function scrollToPlace(placeId: string): void {
    setSelectedId(placeId);
    void listRef.current?.scrollToIndex({
      index: places.findIndex(({ id }) => id === placeId),
      animated: true,
    });
  }

  function togglePlaceZoom(place: GuidePlace): void {
    const wasSelected = place.id === selectedId;
    setSelectedId(wasSelected ? undefined : place.id);
    mapRef.current?.moveToRegion(fitRegion(wasSelected ? places : [place]));
  }

  return (
    <>
      <View style={styles.map}>
        <MapView
          ref={mapRef}
          initialRegion={fitRegion(places)}
          markers={markers}
          isInteractive
          onMarkerPress={scrollToPlace}
          style={StyleSheet.absoluteFill}
        />
      </View>
      <FlashList
        ref={listRef}
        data={places}
        keyExtractor={place => place.id}
        ListHeaderComponent={intro}
        contentContainerStyle={styles.list}
        renderItem={({ item, index }) => (
          <GuidePlaceCard
            place={item}
            number={index + 1}
            isSelected={item.id === selectedId}
            isSaved={isPlaceSaved(item)}
            onSelect={() => togglePlaceZoom(item)}
            onSave={() => onSave(item)}
          />
        )}
      />
    </>
  );
}

const createStyles = ({ colors, radii, spacing }: Theme) =>
  StyleSheet.create({
    map: {
      height: '36%',
      marginHorizontal: spacing.lg,
      marginBottom: spacing.sm,
      borderRadius: radii.card,
      overflow: 'hidden',
      backgroundColor: colors.surfaceMuted,
    },
    list: { paddingHorizontal: spacing.lg, paddingVertical: spacing.sm },
  });
