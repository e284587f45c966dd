import { buildDocument, buildStop, buildTrip } from '../../../../test/support/buildTrip';
import { arrangeDays, rescheduleStops } from '../tripDays';
import { tripsCache } from '../tripsCache';

const trip = buildTrip({
  stopsByDay: [[buildStop('A')], [buildStop('B')], [buildStop('C')]],
  documents: [buildDocument()],
});
const tripId = trip.id;

describe('rescheduleStops of April 3 to 5', () => {
  it.each([
    ['keeps dates when the trip starts earlier', '04-02', '04-05', ['', 'A', 'B', 'C'], 0],
    ['moves the days when the length is unchanged', '04-04', '04-06', ['A', 'B', 'C'], 0],
    ['moves the days to a range with no date in common', '05-01', '05-04', ['A', 'B', 'C', ''], 0],
    ['appends a removed last day to the new last day', '04-03', '04-04', ['A', 'BC'], 1],
    ['prepends a removed first day to the new first day', '04-04', '04-05', ['AB', 'C'], 1],
    ['keeps every stop when the trip is moved and shortened', '06-01', '06-01', ['ABC'], 2],
  ])('%s', (_, start, end, expectedNamesByDay, expectedDisplacedCount) => {
    const range = { startDate: `2099-${start}`, endDate: `2099-${end}` };

    const { dayOrders, displacedStopCount } = rescheduleStops(trip, range);

    const days = arrangeDays(trip.days, range, dayOrders);
    expect(days.map(day => day.stops.map(stop => stop.name).join(''))).toEqual(expectedNamesByDay);
    expect(displacedStopCount).toBe(expectedDisplacedCount);
  });
});

describe('tripsCache.applyWrite', () => {
  const fields = {
    title: 'Moved',
    destination: null,
    startDate: '2099-04-04',
    endDate: '2099-04-06',
  };

  it.each([
    { type: 'createTrip', newId: 'trip-2', fields },
    { type: 'updateTrip', tripId, fields, dayOrders: rescheduleStops(trip, fields).dayOrders },
    { type: 'deleteTrip', tripId },
    { type: 'addStops', tripId, date: '2099-04-03', stops: [buildStop('D')] },
    { type: 'updateStop', tripId, stopId: 'A', changes: { time: '19:00' } },
    { type: 'orderStops', tripId, dayOrders: [{ date: '2099-04-03', stopIds: ['C', 'A'] }] },
    { type: 'saveFlight', tripId, flight: { id: 'flight-1' } },
    { type: 'saveHotel', tripId, hotel: { id: 'hotel-1' } },
    { type: 'attachDocument', tripId, newId: 'document-2', name: 'Ticket', file: {} },
    { type: 'renameDocument', tripId, documentId: 'document-1', name: 'Ticket' },
    { type: 'deleteTripItem', tripId, collection: 'stops', itemId: 'B' },
  ])('applies $type idempotently', write => {
    const trips = tripsCache.applyWrite([trip], write);

    expect(trips).not.toEqual([trip]);
    expect(tripsCache.applyWrite(trips, write)).toEqual(trips);
  });

  it('returns the same reference for a write of another resource', () => {
    const trips = [trip];

    expect(tripsCache.applyWrite(trips, { type: 'deleteList', listId: 'list-1' })).toBe(trips);
  });
});
