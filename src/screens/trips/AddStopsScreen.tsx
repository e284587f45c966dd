import type { StaticScreenProps } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { v4 as createUuid } from 'uuid';
import { getErrorMessage } from '../../api/errors';
import type { Trip } from '../../api/schema';
import { listStops, listStopsOn } from '../../api/trips/tripDays';
import { Button } from '../../components/common/Button';
import { EmptyState } from '../../components/common/EmptyState';
import { Notice } from '../../components/common/Notice';
import { Section } from '../../components/common/Section';
import { SkeletonRows } from '../../components/common/Skeleton';
import { DiscardChangesGuard } from '../../components/layout/DiscardChangesGuard';
import { Header } from '../../components/layout/Header';
import { Screen } from '../../components/layout/Screen';
import { useCalendarFormatters } from '../../dates/useCalendarFormatters';
import { SearchField } from '../venueSearch/components/SearchField';
import { ListChips } from './components/ListChips';
import { StopOptionRow } from './components/StopOptionRow';
import { TripLoader } from './components/TripLoader';
import { findLimitError } from './formRules';
import { useEditor } from './hooks/useEditor';
import { useStopOptions } from './hooks/useStopOptions';
import { createTextOption, type StopOption } from './stopOptions';

export function AddStopsScreen({
  route,
}: StaticScreenProps<{ tripId: string; date: string }>): ReactElement {
  const { tripId, date } = route.params;
  return <TripLoader tripId={tripId}>{trip => <StopPicker trip={trip} date={date} />}</TripLoader>;
}

function StopPicker({ trip, date }: { trip: Trip; date: string }): ReactElement {
  const { t } = useTranslation();
  const { formatCalendarDate } = useCalendarFormatters();
  const editor = useEditor();
  const [searchText, setSearchText] = useState('');
  const [selection, setSelection] = useState<StopOption[]>([]);
  const query = searchText.trim();
  const { placeOptions, venueOptions, isSearching, searchError } = useStopOptions(
    trip,
    date,
    query,
  );
  const limitError =
    findLimitError('stopsPerDay', listStopsOn(trip, date).length + selection.length) ??
    findLimitError('stopsPerTrip', listStops(trip).length + selection.length);

  const isSelected = (option: StopOption) => selection.some(({ key }) => key === option.key);
  const omitFromSelection = (options: StopOption[]) =>
    selection.filter(({ key }) => !options.some(option => option.key === key));

  function toggleOptions(options: StopOption[]): void {
    const otherOptions = omitFromSelection(options);
    setSelection(options.every(isSelected) ? otherOptions : [...otherOptions, ...options]);
  }

  function addStops(): void {
    const stops = selection.map(({ name, location }) => ({
      id: createUuid(),
      name,
      ...location,
      time: null,
      note: '',
    }));
    editor.saveAndClose([{ type: 'addStops', tripId: trip.id, date, stops }]);
  }

  /** Clears the search, so that further typing starts a new stop and this one stays visible. */
  function selectTextOption(): void {
    const option = createTextOption(query);
    setSelection([...omitFromSelection([option]), option]);
    setSearchText('');
  }

  function renderSection(title: string, options: StopOption[]): ReactElement | null {
    if (options.length === 0) return null;
    return (
      <Section title={title}>
        <View>
          {options.map(option => (
            <StopOptionRow
              key={option.key}
              option={option}
              isSelected={isSelected(option)}
              onPress={() => toggleOptions([option])}
            />
          ))}
        </View>
      </Section>
    );
  }

  return (
    <Screen
      header={
        <Header
          title={t('trips.search.title', { date: formatCalendarDate(date, 'weekdayMonthDay') })}
        />
      }
      footer={
        <>
          {limitError ? <Notice tone="danger" message={limitError} /> : null}
          <Button
            label={
              selection.length > 0
                ? t('trips.search.add', { count: selection.length })
                : t('trips.day.addStops')
            }
            isDisabled={selection.length === 0 || limitError !== undefined}
            onPress={addStops}
          />
        </>
      }
    >
      <SearchField
        label={t('trips.search.label')}
        icon="search"
        autoCapitalize="sentences"
        value={searchText}
        onChangeText={setSearchText}
      />
      {query ? (
        <>
          <StopOptionRow
            option={createTextOption(query)}
            title={t('trips.search.addText', { text: query })}
            isSelected={false}
            onPress={selectTextOption}
          />
          {renderSection(t('trips.search.savedPlaces'), placeOptions)}
          {renderSection(t('trips.search.results'), venueOptions)}
          {isSearching && <SkeletonRows rowCount={3} />}
          {searchError && (
            <Notice
              tone="warning"
              title={t('trips.search.failed')}
              message={getErrorMessage(searchError)}
            />
          )}
        </>
      ) : (
        <>
          <ListChips isSelected={isSelected} onToggle={toggleOptions} />
          {renderSection(t('trips.search.selected'), omitFromSelection(placeOptions))}
          {renderSection(t('trips.search.savedPlaces'), placeOptions)}
          {placeOptions.length === 0 && selection.length === 0 && (
            <EmptyState art="magnifier" message={t('trips.search.empty')} />
          )}
        </>
      )}
      <DiscardChangesGuard hasChanges={selection.length > 0} isSaved={editor.isSaved} />
    </Screen>
  );
}
