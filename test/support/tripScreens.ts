import { onlineManager } from '@tanstack/react-query';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { pressButton, pressControl } from './pressControl';
import { renderApp } from './renderApp';

afterEach(() => onlineManager.setOnline(true));

export async function fillFields(valuesByLabel) {
  for (const [label, value] of Object.entries(valuesByLabel)) {
    fireEvent.changeText(await screen.findByLabelText(label), value);
  }
}

export function setConnectivity(api, isOnline) {
  api.isReachable = isOnline;
  act(() => onlineManager.setOnline(isOnline));
}

export async function waitForRequestBody(api, route) {
  await waitFor(() => expect(api.findRequests(route)).not.toEqual([]));
  return api.findRequests(route).at(-1).body;
}

export async function openTripsTab(trips, options = {}) {
  const app = await renderApp({
    ...options,
    routes: { 'GET /trips': { trips }, ...options.routes },
  });
  await pressControl('tab', 'Trips');
  return app;
}

export async function openTrip(trip, options = {}) {
  const app = await openTripsTab([trip], options);
  await pressButton(new RegExp(trip.title));
  return app;
}

export async function openBookings(trip, options = {}) {
  const app = await openTrip(trip, options);
  await pressControl('tab', 'Bookings');
  return app;
}
