import { ApiError } from '../http/errors.js';

export const TRIP_LIMITS = {
  tripsPerUser: 200,
  daysPerTrip: 90,
  stopsPerDay: 50,
  stopsPerTrip: 500,
  flightsPerTrip: 30,
  hotelsPerTrip: 30,
  documentsPerTrip: 50,
  titleLength: 100,
  nameLength: 200,
  addressLength: 300,
  noteLength: 1000,
} as const;

export function requireWithinLimit(limitName: keyof typeof TRIP_LIMITS, count: number): void {
  const limit = TRIP_LIMITS[limitName];
  if (count <= limit) return;
  throw new ApiError('limit_exceeded', `count=${count} exceeds ${limitName}=${limit}`, {
    reason: limitName,
  });
}
