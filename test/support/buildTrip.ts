import { listDates } from '../../src/dates/calendarDates';

/** The name doubles as the id. */
export function buildStop(name, overrides = {}) {
  const location = { address: null, lat: null, lon: null, isApproximate: false };
  return {
    id: name,
    name,
    ...location,
    externalRef: null,
    placeId: null,
    time: null,
    note: '',
    ...overrides,
  };
}

/** `stopsByDay` holds the stops of the first days, in order. */
export function buildTrip({ stopsByDay = [], ...overrides } = {}) {
  const trip = {
    id: 'trip-1',
    title: 'Tokyo in spring',
    destination: 'Tokyo',
    startDate: '2099-04-03',
    endDate: '2099-04-05',
    importedFrom: 'manual',
    flights: [],
    hotels: [],
    documents: [],
    ...overrides,
  };
  return {
    ...trip,
    days: listDates(trip).map((date, index) => ({ date, stops: stopsByDay[index] ?? [] })),
  };
}

export function buildDocument(overrides = {}) {
  return {
    id: 'document-1',
    fileKey: 'file-1',
    name: 'Boarding pass.pdf',
    mime: 'application/pdf',
    sizeBytes: 2048,
    ...overrides,
  };
}
