import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { useLists } from '../../../api/lists/listQueries';
import { usePlaces } from '../../../api/places/placeQueries';
import { Chip } from '../../../components/common/Chip';
import { Section } from '../../../components/common/Section';
import { selectPlaces } from '../../../places/filterPlaces';
import { spacing } from '../../../styles/tokens';
import { createPlaceOption, type StopOption } from '../stopOptions';

interface Props {
  isSelected(option: StopOption): boolean;
  onToggle(options: StopOption[]): void;
}

/** One chip for each of the user's lists, which selects all of its places. */
export function ListChips({ isSelected, onToggle }: Props): ReactElement | null {
  const { t } = useTranslation();
  const { data: lists } = useLists();
  const { data: places } = usePlaces();
  const choices = useMemo(
    () =>
      (lists ?? [])
        .map(list => ({
          list,
          options: selectPlaces(places ?? [], list.placeIds).map(createPlaceOption),
        }))
        .filter(({ options }) => options.length > 0),
    [lists, places],
  );
  if (choices.length === 0) return null;

  return (
    <Section title={t('trips.search.lists')}>
      <ScrollView
        horizontal
        keyboardShouldPersistTaps="handled"
        showsHorizontalScrollIndicator={false}
        style={styles.scrollView}
        contentContainerStyle={styles.chips}
      >
        {choices.map(({ list, options }) => (
          <Chip
            key={list.id}
            label={`${list.name} · ${options.length}`}
            accessibilityLabel={`${list.name}, ${t('trips.search.placeCount', { count: options.length })}`}
            isSelected={options.every(isSelected)}
            onPress={() => onToggle(options)}
          />
        ))}
      </ScrollView>
    </Section>
  );
}

const styles = StyleSheet.create({
  scrollView: { marginHorizontal: -spacing.lg },
  chips: { gap: spacing.sm, paddingHorizontal: spacing.lg },
});
