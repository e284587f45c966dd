import { t } from 'i18next';
import { useEffect } from 'react';
import type { Trip, TripDocument } from '../../api/schema';
import { useTrips } from '../../api/trips/tripQueries';
import { showToast } from '../../components/layout/Toast';
import { useToday } from '../../dates/useToday';
import { useServices } from '../../services/ServicesContext';
import { removeOrphanedFiles } from './documentFiles';
import { useDocumentStates } from './useDocumentStates';

function listDocuments(trips: Trip[] = []): TripDocument[] {
  return trips.flatMap(trip => trip.documents);
}

/** Keeps every trip that has not ended on the device, and removes the files of deleted documents. */
export function useDocumentDownloads(): void {
  const { fileStorage } = useServices();
  const { data: trips } = useTrips();
  const today = useToday();

  useDocumentStates(listDocuments(trips?.filter(trip => trip.endDate >= today)), {
    shouldDownload: true,
  });
  // Without an observer, a past trip's download would be aborted when its viewer unmounts.
  useDocumentStates(listDocuments(trips?.filter(trip => trip.endDate < today)));

  useEffect(() => {
    if (!trips) return;
    removeOrphanedFiles(fileStorage, listDocuments(trips)).catch(() =>
      showToast({ message: t('sync.storageFailed'), isError: true }),
    );
  }, [fileStorage, trips]);
}
