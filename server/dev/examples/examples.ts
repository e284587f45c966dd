// A valid request for every route. The access tests, the limit tests and the route benchmark run
// all of them, and test/access/coverage.test.ts fails until a new route or field has an example.
import assert from 'node:assert';
import { createSampleLink } from '../samples/posts.js';
import { listAssistantExamples } from './assistantExamples.js';
import { EXAMPLE_CODE, EXAMPLE_PASSWORD, type ExampleAccount } from './exampleAccount.js';
import { EXAMPLE_COORDINATES, EXAMPLE_IMAGE, getShareSlug } from './exampleRecords.js';
import { getExampleName, type ExampleRequest } from './exampleRequest.js';
import { listTripExamples } from './tripExamples.js';

const VENUE = { externalRef: 'sample:kumo-ramen' };
const PIN = { name: 'Night Cart', ...EXAMPLE_COORDINATES };
const NEW_VENUE_PLACE = { ...VENUE, note: 'Go early' };
const NEW_PIN_PLACE = { ...PIN, address: '1 Oak St', cuisine: 'tacos', note: 'Cash only' };

function listAccountExamples({ email }: ExampleAccount): ExampleRequest[] {
  const [code, password, timeZone] = [EXAMPLE_CODE, EXAMPLE_PASSWORD, 'UTC'];
  return [
    { route: 'GET /health' },
    { route: 'GET /ready' },
    { route: 'POST /auth/code/request', body: { email, language: 'en' } },
    { route: 'POST /auth/code/verify', body: { email, code, timeZone } },
    { route: 'POST /auth/login', body: { email, password, timeZone } },
    { route: 'POST /auth/logout' },
    { route: 'GET /account' },
    { route: 'PATCH /account', body: { timeZone } },
    { route: 'DELETE /account' },
    { route: 'POST /account/password/code', body: { language: 'en' } },
    { route: 'PUT /account/password', body: { code, password } },
    { route: 'GET /billing/plans' },
    { route: 'GET /billing/entitlements' },
    { route: 'POST /billing/receipts', body: { receipt: `fake:yearly:${crypto.randomUUID()}` } },
  ];
}

function listSourceExamples({ ids, newIds }: ExampleAccount): ExampleRequest[] {
  const params = { id: ids.failedSource };
  const id = newIds.savedSource;
  return [
    { route: 'POST /files', query: { id: newIds.pdf }, file: new Blob([EXAMPLE_IMAGE]) },
    { route: 'GET /files/{key}', params: { key: ids.pdf } },
    { route: 'POST /sources', variant: 'link', body: { id, url: createSampleLink('captionOnly') } },
    { route: 'POST /sources', variant: 'screenshot', body: { id, imageKey: ids.image } },
    { route: 'GET /sources' },
    { route: 'GET /sources', variant: 'cursor', query: { cursor: '1000000000' } },
    { route: 'GET /sources/{id}', params },
    { route: 'DELETE /sources/{id}', params },
    { route: 'POST /sources/{id}/retry', params },
    { route: 'POST /sources/{id}/discard', params },
    {
      route: 'POST /sources/{id}/confirm',
      variant: 'venue',
      params,
      body: { places: [{ id: newIds.place, ...NEW_VENUE_PLACE }] },
    },
    {
      route: 'POST /sources/{id}/confirm',
      variant: 'pin',
      params,
      body: { places: [{ id: newIds.place, ...NEW_PIN_PLACE }] },
    },
  ];
}

function listPlaceExamples({ ids, newIds }: ExampleAccount): ExampleRequest[] {
  const params = { id: ids.place };
  return [
    { route: 'GET /places/search', variant: 'area', query: { q: 'kumo', area: 'Portland' } },
    { route: 'GET /places/search', variant: 'near', query: { q: 'kumo', lat: '45', lon: '-122' } },
    { route: 'POST /places/maps-link', body: { text: 'geo:45.52,-122.68' } },
    { route: 'GET /places/attributions' },
    { route: 'GET /places', query: { cursor: '00000000-0000-0000-0000-000000000000' } },
    { route: 'POST /places', variant: 'venue', body: { id: newIds.place, ...NEW_VENUE_PLACE } },
    { route: 'POST /places', variant: 'pin', body: { id: newIds.place, ...NEW_PIN_PLACE } },
    { route: 'GET /places/{id}', params },
    {
      route: 'PATCH /places/{id}',
      params,
      body: {
        name: 'Night Cart',
        address: '1 Oak St',
        coordinates: EXAMPLE_COORDINATES,
        visitState: 'visited',
        note: 'Cash only',
      },
    },
    { route: 'DELETE /places/{id}', params },
    { route: 'PUT /places/{id}/venue', variant: 'venue', params, body: VENUE },
    { route: 'PUT /places/{id}/venue', variant: 'pin', params, body: PIN },
  ];
}

function listListExamples({ ids, newIds }: ExampleAccount): ExampleRequest[] {
  const params = { id: ids.list };
  const entryParams = { id: ids.list, placeId: ids.listedPlace };
  const fields = { name: 'Saturday', kind: 'weekend' };
  return [
    { route: 'GET /lists' },
    { route: 'POST /lists', body: { id: newIds.list, ...fields } },
    { route: 'PATCH /lists/{id}', params, body: fields },
    { route: 'DELETE /lists/{id}', params },
    { route: 'POST /lists/{id}/places', params, body: { placeIds: [ids.place] } },
    { route: 'PATCH /lists/{id}/places/{placeId}', params: entryParams, body: { index: 1 } },
    { route: 'DELETE /lists/{id}/places/{placeId}', params: entryParams },
    { route: 'PUT /lists/{id}/share', params },
    { route: 'DELETE /lists/{id}/share', params },
    { route: 'GET /l/{*}', params: { '*': getShareSlug(ids) } },
    { route: 'GET /assets/link-preview.png' },
  ];
}

function listGuideExamples({ ids, newIds }: ExampleAccount): ExampleRequest[] {
  const params = { id: ids.guide };
  const guidePlaceIds = [ids.guidePlace];
  return [
    { route: 'GET /guides' },
    { route: 'GET /guides/{id}/places', params },
    { route: 'POST /guides/{id}/copy', params, body: { guidePlaceIds, listId: ids.list } },
    {
      route: 'POST /guides/{id}/copy',
      variant: 'new list',
      params,
      body: { guidePlaceIds, listId: newIds.list, newListName: 'Late kitchens' },
    },
  ];
}

/** Each request succeeds on a new `account`, given the sample index. */
export function listExamples(account: ExampleAccount): ExampleRequest[] {
  return [
    ...listAccountExamples(account),
    ...listSourceExamples(account),
    ...listPlaceExamples(account),
    ...listListExamples(account),
    ...listGuideExamples(account),
    ...listTripExamples(account),
    ...listAssistantExamples(account),
  ].map(example => ({ token: account.token, ...example }));
}

export function getExample(account: ExampleAccount, name: string): ExampleRequest {
  const example = listExamples(account).find(example => getExampleName(example) === name);
  assert(example, `No example with name=${name}`);
  return example;
}
