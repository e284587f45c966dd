/** The server's limits. The app checks them first, because a write may wait offline for days. */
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
  flightNoLength: 20,
  addressLength: 300,
  noteLength: 1000,
} as const;
