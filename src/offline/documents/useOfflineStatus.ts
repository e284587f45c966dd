import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { UNPERSISTED_QUERY_OPTIONS } from '../../api/queryClient';
import type { Trip } from '../../api/schema';
import { useServerTrips } from '../../api/trips/tripQueries';
import { tripsCache } from '../../api/trips/tripsCache';
import { useSession } from '../../auth/SessionContext';
import { readStoredQueryData } from '../queryPersistence';
import { useDocumentStates } from './useDocumentStates';

export type OfflineStatus = 'verifying' | 'ready' | 'downloading' | 'incomplete';

/** Reads the trips back from the device's storage, where a write can fail on a full disk. */
function useStoredTripsVerification() {
  const { storage, writeQueue } = useSession();
  const { data: trips, dataUpdatedAt } = useServerTrips();
  return useQuery({
    ...UNPERSISTED_QUERY_OPTIONS,
    queryKey: ['storedTripsVerification', dataUpdatedAt],
    async queryFn() {
      const storedTrips = await readStoredQueryData(storage, tripsCache.queryKey);
      const areWritesStored = await writeQueue.waitUntilSaved();
      return areWritesStored && JSON.stringify(storedTrips) === JSON.stringify(trips);
    },
    placeholderData: keepPreviousData,
  });
}

/** `ready` only when the trip's data and every document are verified on this device. */
export function useOfflineStatus(trip: Trip): OfflineStatus {
  const dataVerification = useStoredTripsVerification();
  const states = useDocumentStates(trip.documents);
  if (states.some(({ status }) => status === 'downloading')) return 'downloading';
  if (dataVerification.isPending || states.some(({ status }) => status === 'verifying'))
    return 'verifying';
  return dataVerification.data && states.every(({ localPath }) => localPath)
    ? 'ready'
    : 'incomplete';
}
