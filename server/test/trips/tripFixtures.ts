import { randomUUID } from 'node:crypto';
import { saveFile } from '../../src/files/files.js';
import { dependencies, sendRequest } from '../support/testApp.js';

export const PDF_CONTENT = Buffer.from('%PDF-1.7 ticket');

export function buildTrip(overrides = {}) {
  return {
    id: randomUUID(),
    title: 'Tokyo in spring',
    startDate: '2031-04-03',
    endDate: '2031-04-05',
    ...overrides,
  };
}

export function buildStop(name, overrides = {}) {
  return {
    id: randomUUID(),
    name,
    address: null,
    lat: null,
    lon: null,
    isApproximate: false,
    externalRef: null,
    placeId: null,
    time: null,
    note: '',
    ...overrides,
  };
}

/** Each end is written as `NRT 2031-04-05 19:53`. */
export function buildFlight(departure, arrival) {
  const parseEndpoint = text => {
    const [airportCode, date, time = null] = text.split(' ');
    return { airportCode, date, time };
  };
  return {
    carrier: 'Pacific Air',
    flightNo: 'PA 70',
    depart: parseEndpoint(departure),
    arrive: parseEndpoint(arrival),
    note: '',
  };
}

export function buildHotel(overrides = {}) {
  return {
    hotelName: 'Hotel Kawabe',
    address: '2-14 Kuramae, Taito',
    lat: null,
    lon: null,
    checkIn: { date: '2031-04-04', time: '15:00' },
    checkOut: { date: '2031-04-05', time: '11:00' },
    note: '',
    ...overrides,
  };
}

export async function createTrip(user, overrides = {}) {
  return (await sendRequest(user, 'POST', '/trips', buildTrip(overrides))).json();
}

export async function fetchTrip(user, trip) {
  return (await sendRequest(user, 'GET', `/trips/${trip.id}`)).json();
}

export function addStops(user, trip, date, stops) {
  return sendRequest(user, 'POST', `/trips/${trip.id}/stops`, { date, stops });
}

export function putFlight(user, trip, flight, flightId = randomUUID()) {
  return sendRequest(user, 'PUT', `/trips/${trip.id}/flights/${flightId}`, flight);
}

export function putHotel(user, trip, hotel, hotelId = randomUUID()) {
  return sendRequest(user, 'PUT', `/trips/${trip.id}/hotels/${hotelId}`, hotel);
}

/** Stores a PDF, and returns the request body that attaches it. */
export async function storeDocumentFile(user) {
  const file = await saveFile(dependencies.db, dependencies.fileStore, {
    userId: user.id,
    key: randomUUID(),
    mime: 'application/pdf',
    content: PDF_CONTENT,
  });
  return { id: randomUUID(), fileKey: file.key, name: 'Boarding pass.pdf' };
}

export function attachDocument(user, trip, document) {
  return sendRequest(user, 'POST', `/trips/${trip.id}/documents`, document);
}

export function getStopNamesByDay(trip) {
  return trip.days.map(day => day.stops.map(stop => stop.name));
}
