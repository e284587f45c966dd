import type { TripFlight } from '../../../api/schema';
import { useQueuedWrites } from '../../../api/writeHooks';

interface RefusedFlight {
  entryId: string;
  flight: TripFlight;
}

/** A flight's times cannot be checked offline, so a refused flight stays available for editing. */
export function useRefusedFlights(tripId: string): RefusedFlight[] {
  return useQueuedWrites().flatMap(({ id, state, write }) =>
    state === 'refused' && write.type === 'saveFlight' && write.tripId === tripId
      ? [{ entryId: id, flight: write.flight }]
      : [],
  );
}
