import { randomUUID } from 'node:crypto';
import { sendRequest } from '../support/testApp.js';

export async function createList(user, { placeIds = [], ...overrides } = {}) {
  const newList = { id: randomUUID(), name: 'Date night', kind: 'date_night', ...overrides };
  const response = await sendRequest(user, 'POST', '/lists', newList);
  return placeIds.length > 0 ? addPlaces(user, newList, placeIds) : response.json();
}

export async function addPlaces(user, list, placeIds) {
  return (await sendRequest(user, 'POST', `/lists/${list.id}/places`, { placeIds })).json();
}

export async function getLists(user) {
  return (await sendRequest(user, 'GET', '/lists')).json().lists;
}
