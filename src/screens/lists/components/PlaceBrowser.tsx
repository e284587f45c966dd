import { FlashList } from '@shopify/flash-list';
import { useMemo, useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { Place } from '../../../api/schema';
import { ChipGroup } from '../../../components/common/ChipGroup';
import { EmptyState } from '../../../components/common/EmptyState';
import { filterPlaces, type PlaceFilter } from '../../../places/filterPlaces';
import { spacing } from '../../../styles/tokens';
import { VisitStateChips } from '../../place/components/VisitStateChips';
import { SearchField } from '../../venueSearch/components/SearchField';
import { ListMap } from './ListMap';

interface Props {
  places: Place[];
  searchLabel: string;
  renderRow(place: Place): ReactElement;
  /** Shown when `places` is empty. */
  emptyState: ReactElement;
  /** Scrolls with the rows, above the filters. */
  header?: ReactNode;
  isMapView?: boolean;
  onLeaveMapView?(): void;
}

/** Places as rows or on a map, under one search field and one visit-state filter. */
export function PlaceBrowser({
  places,
  searchLabel,
  renderRow,
  emptyState,
  header,
  isMapView,
  onLeaveMapView,
}: Props): ReactElement {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const [filter, setFilter] = useState<PlaceFilter>({});
  const matchingPlaces = useMemo(() => filterPlaces(places, filter), [filter, places]);

  const filterControls = places.length > 0 && (
    <View style={styles.filters}>
      <SearchField
        label={searchLabel}
        icon="search"
        autoCapitalize="none"
        value={filter.query ?? ''}
        onChangeText={query => setFilter({ ...filter, query })}
      />
      <ChipGroup>
        <VisitStateChips
          value={filter.visitState}
          onChange={visitState => setFilter({ ...filter, visitState })}
        />
      </ChipGroup>
    </View>
  );
  const noMatchesState = (
    <EmptyState
      art="magnifier"
      title={t('map.noMatches.title')}
      message={t('map.noMatches.message')}
      action={{ label: t('map.noMatches.action'), onPress: () => setFilter({}) }}
    />
  );

  if (isMapView) {
    return (
      <>
        <View style={styles.margins}>{filterControls}</View>
        <ListMap places={matchingPlaces} onShowAsList={() => onLeaveMapView?.()} />
      </>
    );
  }
  return (
    <FlashList
      data={matchingPlaces}
      keyExtractor={place => place.id}
      renderItem={({ item: place }) => renderRow(place)}
      ListHeaderComponent={
        <View style={styles.header}>
          {header}
          {filterControls}
        </View>
      }
      ListEmptyComponent={places.length === 0 ? emptyState : noMatchesState}
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={{ ...styles.margins, paddingBottom: insets.bottom + spacing.lg }}
    />
  );
}

const styles = StyleSheet.create({
  margins: { paddingHorizontal: spacing.lg },
  header: { gap: spacing.sm },
  filters: { paddingVertical: spacing.xs, gap: spacing.xs },
});
