import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { usePlaces } from '../../../api/places/placeQueries';
import { Card } from '../../../components/common/Card';
import { Section } from '../../../components/common/Section';
import { useAppNavigation } from '../../../navigation/useAppNavigation';
import { PlaceRow } from '../../place/components/PlaceRow';

export function SavedPlaces({ placeIds }: { placeIds: string[] }): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const places = usePlaces().data?.filter(({ id }) => placeIds.includes(id));
  if (!places?.length) return null;
  return (
    <Section title={t('review.savedPlaces')}>
      <Card>
        {places.map(place => (
          <PlaceRow
            key={place.id}
            place={place}
            onPress={() => navigation.navigate('PlaceDetail', { placeId: place.id })}
          />
        ))}
      </Card>
    </Section>
  );
}
