import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useUpdatePlace } from '../../../api/places/placeQueries';
import type { Place } from '../../../api/schema';
import { SegmentedControl } from '../../../components/common/SegmentedControl';

export function VisitStateToggle({ place }: { place: Place }): ReactElement {
  const { t } = useTranslation();
  const updatePlace = useUpdatePlace(place);
  return (
    <SegmentedControl
      segments={[
        {
          value: 'want',
          label: t('place.visitStates.want'),
          icon: 'bookmark',
          selectedIconColor: 'accent',
        },
        {
          value: 'visited',
          label: t('place.visitStates.visited'),
          icon: 'checkmark-done',
          selectedIconColor: 'success',
        },
      ]}
      value={place.visitState}
      onChange={visitState => {
        if (visitState !== place.visitState) updatePlace({ visitState });
      }}
    />
  );
}
