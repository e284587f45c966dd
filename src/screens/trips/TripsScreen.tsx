import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Trip } from '../../api/schema';
import { useTrips } from '../../api/trips/tripQueries';
import { Card } from '../../components/common/Card';
import { EmptyState } from '../../components/common/EmptyState';
import { IconButton } from '../../components/common/IconButton';
import { IconTile } from '../../components/common/IconTile';
import { LoadingState } from '../../components/common/LoadingState';
import { Row } from '../../components/common/Row';
import { Section } from '../../components/common/Section';
import { SkeletonBlock, SkeletonRows } from '../../components/common/Skeleton';
import { ActionSheet, type SheetAction } from '../../components/layout/ActionSheet';
import { TabHeader } from '../../components/layout/Header';
import { Screen } from '../../components/layout/Screen';
import { useToday } from '../../dates/useToday';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { useRequirePlan } from '../paywall/hooks/useRequirePlan';
import { TripCard } from './components/TripCard';
import { addItemWithinLimit } from './formRules';

const PERIODS = ['current', 'upcoming', 'past'] as const;

/** In each period, the trip nearest to `today` is first. */
function groupTripsByPeriod(
  trips: Trip[],
  today: string,
): Record<(typeof PERIODS)[number], Trip[]> {
  const sortedTrips = [...trips].sort((first, second) =>
    first.startDate.localeCompare(second.startDate),
  );
  return {
    current: sortedTrips.filter(trip => trip.startDate <= today && trip.endDate >= today),
    upcoming: sortedTrips.filter(trip => trip.startDate > today),
    past: sortedTrips.filter(trip => trip.endDate < today).reverse(),
  };
}

export function TripsScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const requirePlan = useRequirePlan();
  const today = useToday();
  const query = useTrips();
  const { data: trips, refetch } = query;
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const tripsByPeriod = groupTripsByPeriod(trips ?? [], today);

  // An assistant can save a trip while the app stays in the foreground.
  useFocusEffect(
    useCallback(() => {
      void refetch();
    }, [refetch]),
  );

  const openEditor = () => requirePlan(() => navigation.navigate('TripEditor'));
  const createAction: SheetAction = {
    label: t('trips.list.newTrip'),
    description: t('trips.list.newTripHint'),
    icon: 'calendar-outline',
    onPress: () => addItemWithinLimit('tripsPerUser', trips?.length ?? 0, openEditor),
  };
  const assistantActions: SheetAction[] = [
    {
      label: t('trips.list.importTrip'),
      description: t('trips.list.importTripHint'),
      icon: 'sparkles-outline',
      onPress: () => requirePlan(() => navigation.navigate('TripImport')),
    },
    {
      label: t('trips.list.connect'),
      description: t('trips.list.connectHint'),
      icon: 'link-outline',
      onPress: () => navigation.navigate('ConnectAssistant'),
    },
  ];

  return (
    <Screen
      header={
        <TabHeader
          title={t('common.tabs.Trips')}
          action={
            trips && (
              <IconButton
                icon="add"
                accessibilityLabel={t('trips.list.add')}
                onPress={() => setIsSheetOpen(true)}
              />
            )
          }
        />
      }
      onRefresh={refetch}
    >
      {!trips && <LoadingState query={query} skeleton={<TripsSkeleton />} />}
      {trips?.length === 0 && (
        <EmptyState
          art="luggage"
          title={t('trips.list.emptyTitle')}
          message={t('trips.list.emptyMessage')}
          action={{ label: createAction.label, onPress: createAction.onPress }}
        />
      )}
      {PERIODS.filter(period => tripsByPeriod[period].length > 0).map(period => (
        <Section key={period} title={t(`trips.list.${period}`)}>
          {tripsByPeriod[period].map(trip => (
            <TripCard key={trip.id} trip={trip} today={today} />
          ))}
        </Section>
      ))}
      {trips && (
        <Section title={t('trips.list.assistantSection')}>
          <Card>
            {assistantActions.map(({ label, description, icon, onPress }) => (
              <Row
                key={label}
                title={label}
                subtitle={description}
                leading={<IconTile icon={icon} />}
                hasChevron
                onPress={onPress}
              />
            ))}
          </Card>
        </Section>
      )}
      {isSheetOpen && (
        <ActionSheet
          title={t('trips.list.add')}
          actions={[createAction, ...assistantActions]}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </Screen>
  );
}

function TripsSkeleton(): ReactElement {
  return (
    <>
      <SkeletonBlock height={168} />
      <SkeletonBlock height={22} width="60%" />
      <SkeletonBlock height={14} width="40%" />
      <SkeletonRows rowCount={2} />
    </>
  );
}
