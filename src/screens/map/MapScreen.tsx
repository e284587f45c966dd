import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useLists } from '../../api/lists/listQueries';
import { usePlaces } from '../../api/places/placeQueries';
import type { List, Place } from '../../api/schema';
import { IconButton } from '../../components/common/IconButton';
import { SyncBanner } from '../../components/layout/SyncBanner';
import { filterByRegion, selectNearestToFirst, sortByDistance } from '../../places/placeGeometry';
import { useStyles, useTheme, type Theme } from '../../styles/theme';
import { ClusteredMap } from './components/ClusteredMap';
import { EmptyMapPanel } from './components/EmptyMapPanel';
import { FilterChips } from './components/FilterChips';
import { MapSearchBar } from './components/MapSearchBar';
import { PlaceListSheet, type SortOrder } from './components/PlaceListSheet';
import { PlaceSheet } from './components/PlaceSheet';
import { SheetHint } from './components/SheetHint';
import { applyMapFilter, useMapFilter, type MapFilter } from './hooks/useMapFilter';
import { useMapViewport } from './hooks/useMapViewport';
import { usePlaceFocus } from './hooks/usePlaceFocus';
import { useUserLocation } from './hooks/useUserLocation';

/** The collapsed sheet shows two rows, or as much as fits this part of a short window. */
const MAX_COLLAPSED_HEIGHT = 216;
const MAX_COLLAPSED_FRACTION = 0.26;
/** Roughly the part of the visible map that the status bar, the search bar and the chips cover. */
const CONTROLS_FRACTION = 0.24;

/** About 3 km across. */
const WALKING_SPAN = { latDelta: 0.027, lonDelta: 0.027 };

const NO_PLACES: Place[] = [];
const NO_LISTS: List[] = [];

export function MapScreen(): ReactElement {
  const { t } = useTranslation();
  const { spacing } = useTheme();
  const styles = useStyles(createStyles);
  const insets = useSafeAreaInsets();
  const collapsedHeight = Math.min(
    MAX_COLLAPSED_HEIGHT,
    Math.round(useWindowDimensions().height * MAX_COLLAPSED_FRACTION),
  );
  const [controlsHeight, setControlsHeight] = useState(0);

  const placesQuery = usePlaces();
  const places = placesQuery.data ?? NO_PLACES;
  const lists = useLists().data ?? NO_LISTS;
  const { filter, setFilter, matchingPlaces } = useMapFilter(places, lists);
  const viewport = useMapViewport(() => selectNearestToFirst(places), CONTROLS_FRACTION);
  const userLocation = useUserLocation();
  const [selectedPlaceId, setSelectedPlaceId] = useState<string | null>(null);
  const [isSheetExpanded, setIsSheetExpanded] = useState(false);
  const [sortOrder, setSortOrder] = useState<SortOrder>('newest');

  const selectedPlace = places.find(({ id }) => id === selectedPlaceId);
  const isSearching = Boolean(filter.query?.trim());
  const listedPlaces = useMemo(
    () => (isSearching ? matchingPlaces : filterByRegion(matchingPlaces, viewport.region)),
    [isSearching, matchingPlaces, viewport.region],
  );

  function showPlaces(shownPlaces: Place[]): void {
    if (shownPlaces.length === 0) return;
    setIsSheetExpanded(false);
    viewport.showPoints(shownPlaces);
  }

  function showNearestMatches(): void {
    // `matchingPlaces` is deferred, so it can lag behind a query that is submitted quickly.
    showPlaces(sortByDistance(applyMapFilter(places, lists, filter), viewport.region));
  }

  function changeFilter(newFilter: MapFilter): void {
    setFilter(newFilter);
    setSelectedPlaceId(null);
    const hasNewCity = newFilter.city && newFilter.city !== filter.city;
    const hasNewList = newFilter.listId && newFilter.listId !== filter.listId;
    if (hasNewCity || hasNewList) showPlaces(applyMapFilter(places, lists, newFilter));
    if (newFilter.query !== filter.query) setIsSheetExpanded(Boolean(newFilter.query));
  }

  async function locateUser(): Promise<void> {
    const position = await userLocation.requestPosition();
    if (!position) return viewport.showPoints(places.slice(0, 1));
    setSortOrder('nearest');
    viewport.showRegion({ ...position, ...WALKING_SPAN });
  }

  usePlaceFocus(places, focusedPlaces => {
    changeFilter({});
    showPlaces(selectNearestToFirst(focusedPlaces));
  });

  const emptyReason = matchingPlaces.length === 0 ? 'noMatches' : 'noneInView';
  const countTitle = t(isSearching ? 'map.results' : 'map.placesHere', {
    count: listedPlaces.length,
  });

  return (
    <View style={styles.screen}>
      <ClusteredMap
        places={matchingPlaces}
        viewport={viewport}
        selectedPlace={selectedPlace}
        bottomInset={collapsedHeight}
        showsUserLocation={userLocation.position !== null}
        onSelectPlace={setSelectedPlaceId}
        onShowAsList={() => setIsSheetExpanded(true)}
      />
      <View
        style={[styles.controls, { paddingTop: insets.top + spacing.sm }]}
        onLayout={event => setControlsHeight(event.nativeEvent.layout.height)}
      >
        <MapSearchBar
          query={filter.query ?? ''}
          onChangeQuery={query => changeFilter({ ...filter, query })}
          onSubmit={showNearestMatches}
        />
        {places.length > 0 && (
          <FilterChips places={places} lists={lists} filter={filter} onChange={changeFilter} />
        )}
        <View>
          <SyncBanner />
        </View>
      </View>
      {!selectedPlace && (
        <IconButton
          variant="floating"
          icon={userLocation.position ? 'navigate' : 'navigate-outline'}
          accessibilityLabel={t('map.locate')}
          isDisabled={userLocation.isLocating}
          onPress={locateUser}
          style={[
            styles.locateButton,
            places.length > 0
              ? { bottom: collapsedHeight + spacing.lg }
              : { top: controlsHeight + spacing.sm },
          ]}
        />
      )}
      {places.length === 0 && <EmptyMapPanel placesQuery={placesQuery} />}
      {selectedPlace && (
        <PlaceSheet place={selectedPlace} onClose={() => setSelectedPlaceId(null)} />
      )}
      {places.length > 0 && !selectedPlace && (
        <PlaceListSheet
          title={listedPlaces.length > 0 ? countTitle : t(`map.${emptyReason}.title`)}
          places={listedPlaces}
          userPosition={userLocation.position}
          mapCenter={viewport.region}
          collapsedHeight={collapsedHeight}
          topInset={controlsHeight}
          isExpanded={isSheetExpanded}
          onExpandedChange={setIsSheetExpanded}
          sortOrder={sortOrder}
          onSortOrderChange={setSortOrder}
          emptyState={
            <SheetHint
              reason={emptyReason}
              onPress={emptyReason === 'noMatches' ? () => changeFilter({}) : showNearestMatches}
            />
          }
        />
      )}
    </View>
  );
}

const createStyles = ({ colors, spacing }: Theme) =>
  StyleSheet.create({
    screen: { flex: 1, overflow: 'hidden', backgroundColor: colors.surfaceMuted },
    controls: { gap: 6, pointerEvents: 'box-none' },
    locateButton: { position: 'absolute', right: spacing.lg },
  });
