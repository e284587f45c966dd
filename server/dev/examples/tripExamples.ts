import type { ExampleAccount } from './exampleAccount.js';
import { EXAMPLE_COORDINATES, EXAMPLE_DATE } from './exampleRecords.js';
import type { ExampleRequest } from './exampleRequest.js';

const LOCATION = { address: '1 Oak St', ...EXAMPLE_COORDINATES };
const TRIP = {
  title: 'Food weekend',
  destination: 'Portland',
  startDate: EXAMPLE_DATE,
  endDate: '2030-05-03',
};
const FLIGHT_ENDPOINTS = {
  depart: { airportCode: 'SFO', date: EXAMPLE_DATE, time: '08:00' },
  arrive: { airportCode: 'PDX', date: EXAMPLE_DATE, time: '10:00' },
};

export const EXAMPLE_STOP = { name: 'Kumo Ramen', time: '12:30', note: 'Go early' };
export const EXAMPLE_FLIGHT = {
  carrier: 'Alaska',
  flightNo: 'AS 12',
  note: 'Seat 4A',
  ...FLIGHT_ENDPOINTS,
};
export const EXAMPLE_HOTEL = {
  hotelName: 'Alder House',
  checkIn: { date: TRIP.startDate, time: '15:00' },
  checkOut: { date: TRIP.endDate, time: '11:00' },
  note: 'Late arrival',
  ...LOCATION,
};

export function listTripExamples({ ids, newIds }: ExampleAccount): ExampleRequest[] {
  const params = { id: ids.trip };
  const getItemParams = (itemId: string) => ({ id: ids.trip, itemId });
  const dayOrders = [{ date: EXAMPLE_DATE, stopIds: [ids.stop] }];
  const location = {
    ...LOCATION,
    isApproximate: false,
    externalRef: 'sample:kumo-ramen',
    placeId: ids.place,
  };
  const stop = { ...EXAMPLE_STOP, ...location };
  const draft = {
    destination: TRIP.destination,
    days: [{ dayOffset: 0, stops: [stop] }],
    flights: [EXAMPLE_FLIGHT],
    hotels: [EXAMPLE_HOTEL],
  };
  return [
    { route: 'GET /trips' },
    { route: 'POST /trips', body: { id: newIds.trip, ...TRIP } },
    { route: 'GET /trips/{id}', params },
    { route: 'PATCH /trips/{id}', params, body: { ...TRIP, dayOrders } },
    { route: 'DELETE /trips/{id}', params },
    {
      route: 'POST /trips/{id}/stops',
      params,
      body: { date: EXAMPLE_DATE, stops: [{ id: newIds.stop, ...stop }] },
    },
    { route: 'PUT /trips/{id}/stop-order', params, body: { dayOrders } },
    {
      route: 'PATCH /trips/{id}/stops/{itemId}',
      params: getItemParams(ids.stop),
      body: { ...EXAMPLE_STOP, location },
    },
    { route: 'DELETE /trips/{id}/stops/{itemId}', params: getItemParams(ids.stop) },
    {
      route: 'POST /trips/{id}/stops/{itemId}/place',
      params: getItemParams(ids.stop),
      body: { newPlaceId: newIds.place },
    },
    { route: 'POST /flight-schedule', body: FLIGHT_ENDPOINTS },
    {
      route: 'PUT /trips/{id}/flights/{itemId}',
      params: getItemParams(ids.flight),
      body: EXAMPLE_FLIGHT,
    },
    { route: 'DELETE /trips/{id}/flights/{itemId}', params: getItemParams(ids.flight) },
    {
      route: 'PUT /trips/{id}/hotels/{itemId}',
      params: getItemParams(ids.hotel),
      body: EXAMPLE_HOTEL,
    },
    { route: 'DELETE /trips/{id}/hotels/{itemId}', params: getItemParams(ids.hotel) },
    {
      route: 'POST /trips/{id}/documents',
      params,
      body: { id: newIds.document, fileKey: ids.image, name: 'Ticket' },
    },
    {
      route: 'PATCH /trips/{id}/documents/{itemId}',
      params: getItemParams(ids.document),
      body: { name: 'Ticket' },
    },
    { route: 'DELETE /trips/{id}/documents/{itemId}', params: getItemParams(ids.document) },
    { route: 'GET /itineraries/prompt', query: { language: 'en', listId: ids.list } },
    { route: 'POST /itineraries/preview', body: { text: 'Portland\nDay 1\n- 12:30 Kumo Ramen' } },
    {
      route: 'POST /itineraries/import',
      body: { id: newIds.trip, title: TRIP.title, startDate: TRIP.startDate, draft },
    },
  ];
}
