import { getDistance } from 'geolib';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { TripStop } from '../../../api/schema';
import { Badge } from '../../../components/common/Badge';
import { Card } from '../../../components/common/Card';
import { Row } from '../../../components/common/Row';
import { useCalendarFormatters } from '../../../dates/useCalendarFormatters';
import { useFormatters } from '../../../i18n/formatters';
import { useAppNavigation } from '../../../navigation/useAppNavigation';
import { joinDetails } from '../../../places/describePlace';
import { describeLocationProblem, hasExactLocation } from '../stops';
import { StopActions } from './StopActions';
import { StopNumber } from './StopNumber';

interface Props {
  tripId: string;
  stop: TripStop;
  number: number;
  previousStop?: TripStop;
  /** Replaces the save and directions buttons. */
  actions?: ReactNode;
}

export function StopCard({ tripId, stop, number, previousStop, actions }: Props): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { formatDistance } = useFormatters();
  const { formatTime } = useCalendarFormatters();
  const locationProblem = describeLocationProblem(stop);

  function describeStop(): string | null {
    if (stop.note) return stop.note;
    if (!previousStop || !hasExactLocation(previousStop) || !hasExactLocation(stop))
      return stop.address;
    return t('trips.stop.fromLastStop', {
      distance: formatDistance(getDistance(previousStop, stop)),
    });
  }
  const subtitle = joinDetails(stop.time && formatTime(stop.time), describeStop());

  return (
    <Card style={styles.card}>
      <Row
        title={stop.name}
        subtitle={subtitle}
        accessibilityLabel={joinDetails(`${number}. ${stop.name}`, subtitle, locationProblem)}
        leading={<StopNumber number={number} />}
        actions={actions ?? <StopActions tripId={tripId} stop={stop} />}
        onPress={() => navigation.navigate('StopEditor', { tripId, stopId: stop.id })}
      >
        {locationProblem && (
          <Badge label={locationProblem} tone={stop.isApproximate ? 'warning' : 'neutral'} />
        )}
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({ card: { paddingHorizontal: 12 } });
