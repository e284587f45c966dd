import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Venue } from '../../../api/schema';
import type { VenueSearchResult } from '../../../api/venues';
import { Art } from '../../../components/art/Art';
import { selectFoodArt } from '../../../components/art/selectFoodArt';
import { EmptyState } from '../../../components/common/EmptyState';
import { Notice } from '../../../components/common/Notice';
import { Row } from '../../../components/common/Row';
import { radii } from '../../../styles/tokens';
import { formatVenueAddress } from '../venueChoice';
import { CoverageNotice } from './CoverageNotice';

interface Props {
  query: string;
  areaText: string;
  result: VenueSearchResult;
  onSelect(venue: Venue): void;
  onPinManually(): void;
}

export function VenueResults({
  query,
  areaText,
  result: { results, area },
  onSelect,
  onPinManually,
}: Props): ReactElement {
  const { t } = useTranslation();
  const isAreaUnknown = areaText !== '' && !area;
  if (results.length === 0) {
    return (
      <>
        <CoverageNotice area={area} />
        <EmptyState
          art="map"
          title={t('venueSearch.noResultsTitle')}
          message={t('venueSearch.noResults', { query })}
          action={{ label: t('venueSearch.pinYourself'), onPress: onPinManually }}
        />
      </>
    );
  }
  return (
    <>
      <CoverageNotice area={area} />
      {isAreaUnknown && <Notice message={t('venueSearch.unknownArea', { area: areaText })} />}
      <View>
        {results.map(venue => (
          <Row
            key={venue.externalRef}
            title={venue.name}
            subtitle={formatVenueAddress(venue)}
            leading={
              <Art
                name={selectFoodArt(venue.cuisine, venue.name, venue.category)}
                style={styles.art}
              />
            }
            hasChevron
            onPress={() => onSelect(venue)}
          />
        ))}
      </View>
    </>
  );
}

const styles = StyleSheet.create({ art: { width: 48, height: 48, borderRadius: radii.control } });
