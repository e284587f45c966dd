import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useDebounce } from 'use-debounce';
import { getErrorMessage } from '../../api/errors';
import { useVenueSearch } from '../../api/venues';
import { Button } from '../../components/common/Button';
import { EmptyState } from '../../components/common/EmptyState';
import { LoadingState } from '../../components/common/LoadingState';
import { Notice } from '../../components/common/Notice';
import { Header } from '../../components/layout/Header';
import { Screen } from '../../components/layout/Screen';
import { WORLD_REGION } from '../../geo/regions';
import { useBackHandler } from '../../hooks/useBackHandler';
import type { Coordinates } from '../../services/map';
import { SearchField } from './components/SearchField';
import { VenueResults } from './components/VenueResults';
import { PinPicker } from './PinPicker';
import type { VenueChoice } from './venueChoice';

const DEBOUNCE_DELAY_MS = 150;
const DISTRICT_SPAN = { latDelta: 0.02, lonDelta: 0.02 };
const UNINDEXED_FIELDS = {
  externalRef: null,
  address: null,
  neighborhood: null,
  city: null,
  cuisine: null,
};

interface Props {
  title?: string;
  initialQuery?: string;
  initialArea?: string;
  /** Ranks the results, and centers the pin's map, while no area is entered. */
  near?: Coordinates;
  /** True while the caller is saving the choice. */
  isBusy?: boolean;
  /** The caller's failure to save the choice. */
  error?: unknown;
  onSelect(choice: VenueChoice): void;
}

/** A whole screen that finds a venue by name, or lets the user pin one that the index lacks. */
export function VenueSearch({
  title,
  initialQuery = '',
  initialArea = '',
  near,
  isBusy = false,
  error,
  onSelect,
}: Props): ReactElement {
  const { t } = useTranslation();
  const [queryInput, setQueryInput] = useState(initialQuery);
  const [areaInput, setAreaInput] = useState(initialArea);
  const [isPinning, setIsPinning] = useState(false);
  const [query] = useDebounce(queryInput.trim(), DEBOUNCE_DELAY_MS);
  const [areaText] = useDebounce(areaInput.trim(), DEBOUNCE_DELAY_MS);
  const search = useVenueSearch({ q: query, area: areaText, lat: near?.lat, lon: near?.lon });
  useBackHandler(() => setIsPinning(false), isPinning);

  if (isPinning) {
    const center = search.data?.area ?? near;
    return (
      <PinPicker
        title={t('venueSearch.pinYourself')}
        initialName={queryInput.trim()}
        initialRegion={
          center ? { lat: center.lat, lon: center.lon, ...DISTRICT_SPAN } : WORLD_REGION
        }
        isBusy={isBusy}
        error={error}
        onBack={() => setIsPinning(false)}
        onConfirm={pin => onSelect({ ...UNINDEXED_FIELDS, ...pin })}
      />
    );
  }

  function renderResults(): ReactElement {
    if (!query) return <EmptyState art="magnifier" message={t('venueSearch.prompt')} />;
    if (!search.data || isBusy) return <LoadingState query={search} />;
    return (
      <VenueResults
        query={query}
        areaText={areaText}
        result={search.data}
        onSelect={onSelect}
        onPinManually={() => setIsPinning(true)}
      />
    );
  }

  // The empty result has the same action as its own button.
  const isResultEmpty = query !== '' && search.data?.results.length === 0;
  return (
    <Screen
      header={<Header title={title ?? t('venueSearch.title')} />}
      footer={
        !isResultEmpty && (
          <Button
            variant="text"
            icon="location-outline"
            label={t(query && search.data ? 'venueSearch.notInList' : 'venueSearch.pinYourself')}
            onPress={() => setIsPinning(true)}
          />
        )
      }
    >
      <SearchField
        label={t('venueSearch.name')}
        icon="search"
        autoFocus={!initialQuery}
        value={queryInput}
        onChangeText={setQueryInput}
      />
      <SearchField
        label={t('venueSearch.area')}
        icon="location-outline"
        value={areaInput}
        onChangeText={setAreaInput}
      />
      {error ? <Notice tone="danger" message={getErrorMessage(error)} /> : null}
      {renderResults()}
    </Screen>
  );
}
