import { randomUUID } from 'node:crypto';
import { beforeEach, describe, expect, it } from 'vitest';
import { updateUser } from '../../src/account/users.js';
import { importSampleIndex } from '../support/sampleIndex.js';
import { createUser, runPendingJobs, sendRequest } from '../support/testApp.js';
import { db } from '../support/testDatabase.js';
import { analyzeSample, getSource, listStoredFiles, submitSample } from './sourceRequests.js';

const KUMO_RAMEN = { externalRef: 'sample:kumo-ramen' };
const FOOD_CART = { name: 'Corner Cart', lat: 45.51, lon: -122.66 };

let user;

await importSampleIndex(db);

beforeEach(async () => {
  user = await createUser();
});

function confirmSource(sourceId, ...places) {
  const body = { places: places.map(place => ({ id: randomUUID(), ...place })) };
  return sendRequest(user, 'POST', `/sources/${sourceId}/confirm`, body);
}

function sendAction(sourceId, actionName) {
  return sendRequest(user, 'POST', `/sources/${sourceId}/${actionName}`);
}

async function listPlaces() {
  return (await sendRequest(user, 'GET', '/places')).json().places;
}

async function createSavedSource() {
  const { id } = await analyzeSample(user);
  return (await confirmSource(id, KUMO_RAMEN)).json().source;
}

describe('confirm', () => {
  it('is required before a place exists', async () => {
    await analyzeSample(user);

    expect(await listPlaces()).toEqual([]);
  });

  it('saves the candidate and links it with the source', async () => {
    const { id, url } = await analyzeSample(user);

    const { source, places } = (await confirmSource(id, KUMO_RAMEN)).json();

    expect(places).toMatchObject([{ name: 'Kumo Ramen', sources: [{ id, url }] }]);
    expect(source).toMatchObject({ status: 'saved', placeIds: [places[0].id] });
  });

  it('merges into the existing place and keeps its note', async () => {
    const [placeId] = (await createSavedSource()).placeIds;
    await sendRequest(user, 'PATCH', `/places/${placeId}`, { note: 'Spicy miso' });

    await createSavedSource();

    expect(await listPlaces()).toMatchObject([
      { id: placeId, note: 'Spicy miso', sources: [{}, {}] },
    ]);
  });

  it.each([KUMO_RAMEN, FOOD_CART])('creates one place when it is doubled: %j', async place => {
    const { id } = await analyzeSample(user);

    const responses = await Promise.all([confirmSource(id, place), confirmSource(id, place)]);

    expect(responses.map(response => response.statusCode)).toEqual([200, 200]);
    expect(await listPlaces()).toMatchObject([{ sources: [{ id }] }]);
  });

  it('adds another place to a saved source', async () => {
    const { id } = await createSavedSource();

    const { source } = (await confirmSource(id, FOOD_CART)).json();

    expect(source.placeIds).toHaveLength(2);
  });

  it('saves a failed source and clears its error', async () => {
    const { id } = await analyzeSample(user, 'removed');

    const { source } = (await confirmSource(id, KUMO_RAMEN)).json();

    expect(source).toMatchObject({ status: 'saved', errorCode: null, canRetry: false });
  });

  it('saves a source from no_place', async () => {
    const { id } = await analyzeSample(user);
    await sendAction(id, 'discard');

    const { source } = (await confirmSource(id, FOOD_CART)).json();

    expect(source.status).toBe('saved');
  });

  it('answers 409 while the source is queued', async () => {
    const response = await confirmSource(await submitSample(user), KUMO_RAMEN);

    expect(response.statusCode).toBe(409);
  });

  it('saves nothing when one of the places is unknown', async () => {
    const source = await analyzeSample(user);

    await confirmSource(source.id, KUMO_RAMEN, { externalRef: 'sample:unknown' });

    expect([await getSource(user, source.id), await listPlaces()]).toEqual([source, []]);
  });

  it.each([
    ["the source's candidate", 200, KUMO_RAMEN],
    ['a place added by hand', 402, FOOD_CART],
  ])('answers, without a plan, for %s with %i', async (_description, expectedStatus, place) => {
    const { id } = await analyzeSample(user);
    await updateUser(db, user.id, { planTier: 'none' });

    const response = await confirmSource(id, place);

    expect(response.statusCode).toBe(expectedStatus);
  });
});

describe('discard', () => {
  it('ends in no_place, also when it is repeated', async () => {
    const { id } = await analyzeSample(user);
    await sendAction(id, 'discard');

    const response = await sendAction(id, 'discard');

    expect(response.json().status).toBe('no_place');
  });

  it('answers 409 for a saved source', async () => {
    const response = await sendAction((await createSavedSource()).id, 'discard');

    expect(response.statusCode).toBe(409);
  });
});

describe('retry', () => {
  it('queues a failed source again', async () => {
    const { id } = await analyzeSample(user, 'removed');

    const response = await sendAction(id, 'retry');

    expect(response.json()).toMatchObject({ status: 'queued', errorCode: null });
  });

  it('is refused the third time', async () => {
    const { id } = await analyzeSample(user, 'removed');
    const errorCodes = [];

    for (let retryCount = 0; retryCount < 3; retryCount++) {
      errorCodes.push((await sendAction(id, 'retry')).json().code);
      await runPendingJobs();
    }

    expect(errorCodes).toEqual([undefined, undefined, 'retry_limit_reached']);
  });

  it('uses one retry when it is doubled', async () => {
    const { id } = await analyzeSample(user, 'removed');

    await Promise.all([sendAction(id, 'retry'), sendAction(id, 'retry')]);
    await runPendingJobs();

    expect(await getSource(user, id)).toMatchObject({ status: 'failed', canRetry: true });
  });

  it('is refused for a source that has not failed', async () => {
    const response = await sendAction((await analyzeSample(user)).id, 'retry');

    expect(response.json().code).toBe('conflict');
  });
});

describe('delete', () => {
  it("keeps the source's places", async () => {
    const { id } = await createSavedSource();

    await sendRequest(user, 'DELETE', `/sources/${id}`);

    expect(await listPlaces()).toMatchObject([{ name: 'Kumo Ramen', sources: [] }]);
  });

  it('removes the thumbnail from the file store', async () => {
    const { id } = await analyzeSample(user);
    expect(await listStoredFiles(user)).toHaveLength(1);

    await sendRequest(user, 'DELETE', `/sources/${id}`);
    await runPendingJobs();

    expect(await listStoredFiles(user)).toEqual([]);
  });
});

it('changes the ETag of GET /sources when a linked place is deleted', async () => {
  const [placeId] = (await createSavedSource()).placeIds;
  const { etag } = (await sendRequest(user, 'GET', '/sources')).headers;

  await sendRequest(user, 'DELETE', `/places/${placeId}`);

  expect((await sendRequest(user, 'GET', '/sources')).headers.etag).not.toBe(etag);
});

it.each([
  ['GET', '', undefined],
  ['DELETE', '', undefined],
  ['POST', '/retry', undefined],
  ['POST', '/discard', undefined],
  ['POST', '/confirm', { places: [{ id: randomUUID(), ...KUMO_RAMEN }] }],
])("answers %s /sources/:id%s with 404 for another user's source", async (method, suffix, body) => {
  const source = await analyzeSample(user, 'removed');

  const response = await sendRequest(
    await createUser(),
    method,
    `/sources/${source.id}${suffix}`,
    body,
  );

  expect([response.statusCode, await getSource(user, source.id)]).toEqual([404, source]);
});
