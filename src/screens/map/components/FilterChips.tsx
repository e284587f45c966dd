import { countBy, identity } from 'es-toolkit';
import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import type { List, Place } from '../../../api/schema';
import { spacing } from '../../../styles/tokens';
import { VisitStateChips } from '../../place/components/VisitStateChips';
import type { MapFilter } from '../hooks/useMapFilter';
import { SelectChip } from './SelectChip';

interface Props {
  places: Place[];
  lists: List[];
  filter: MapFilter;
  onChange(filter: MapFilter): void;
}

/** Each city with its number of places, the largest number first. */
function countPlacesByCity(places: Place[]): [string, number][] {
  const cities = places.flatMap(place => place.city ?? []);
  return Object.entries(countBy(cities, identity)).sort(([, a], [, b]) => b - a);
}

export function FilterChips({ places, lists, filter, onChange }: Props): ReactElement {
  const { t } = useTranslation();
  const cityCounts = useMemo(() => countPlacesByCity(places), [places]);
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.chips}
    >
      <VisitStateChips
        value={filter.visitState}
        onChange={visitState => onChange({ ...filter, visitState })}
      />
      <SelectChip
        title={t('map.city')}
        options={[
          { label: t('map.allCities'), placeCount: places.length },
          ...cityCounts.map(([city, placeCount]) => ({ value: city, label: city, placeCount })),
        ]}
        value={filter.city}
        onChange={city => onChange({ ...filter, city })}
      />
      {lists.length > 0 && (
        <SelectChip
          title={t('map.list')}
          options={[
            { label: t('lists.allPlaces'), placeCount: places.length },
            ...lists.map(({ id, name, placeIds }) => ({
              value: id,
              label: name,
              placeCount: placeIds.length,
            })),
          ]}
          value={filter.listId}
          onChange={listId => onChange({ ...filter, listId })}
        />
      )}
    </ScrollView>
  );
}

const styles = StyleSheet.create({ chips: { paddingHorizontal: spacing.lg, gap: spacing.sm } });
