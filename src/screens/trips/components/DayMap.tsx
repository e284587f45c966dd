import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import type { TripDay } from '../../../api/schema';
import { MapSnippet } from '../../../components/common/MapSnippet';
import { Touchable } from '../../../components/common/Touchable';
import { useAppNavigation } from '../../../navigation/useAppNavigation';
import { useIsOnline } from '../../../offline/connectivity';
import { createStopMarker, listLocatedStops } from '../stops';
import { OfflineDayMap } from './OfflineDayMap';

const WINDOW_HEIGHT_FRACTION = 0.225;
const MIN_HEIGHT = 160;

export function DayMap({ tripId, day }: { tripId: string; day: TripDay }): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const isOnline = useIsOnline();
  const mapSize = {
    height: Math.round(useWindowDimensions().height * WINDOW_HEIGHT_FRACTION),
    minHeight: MIN_HEIGHT,
  };
  const stops = listLocatedStops(day.stops);
  if (stops.length === 0) return null;

  return (
    <Touchable
      accessibilityLabel={t('trips.day.openMap')}
      onPress={() => navigation.navigate('DayMap', { tripId, date: day.date })}
    >
      {isOnline ? (
        <MapSnippet markers={stops.map(createStopMarker)} route={stops} style={mapSize} />
      ) : (
        <OfflineDayMap stops={stops} style={mapSize} />
      )}
    </Touchable>
  );
}
