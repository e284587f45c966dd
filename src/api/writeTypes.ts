import type { QueryKey } from '@tanstack/react-query';
import type { ListWrite } from './lists/listWrites';
import type { PlaceWrite } from './places/placeWrites';
import type { SourceWrite } from './sources/sourceWrites';
import type { TripWrite } from './trips/tripWrites';

/** Writes are stored on the device, so a released `type` and its fields must stay readable. */
export type Write = SourceWrite | PlaceWrite | ListWrite | TripWrite;

/** A cached query that writes change. */
export interface WritableCache<Data> {
  queryKey: QueryKey;
  /**
   * Returns `data` as it is after `write`, or the same reference for an unrelated write. It must
   * be idempotent, because `data` may already hold the write's effect.
   */
  applyWrite(data: Data, write: Write): Data;
}
