import { randomUUID } from 'node:crypto';
import { beforeAll, describe, expect, it } from 'vitest';
import { createPlace } from '../places/placeRequests.js';
import { importSampleIndex } from '../support/sampleIndex.js';
import { createUser, sendRequest } from '../support/testApp.js';
import { db } from '../support/testDatabase.js';
import { readAnswer } from './outline.js';

async function previewText(user, text) {
  return (await sendRequest(user, 'POST', '/itineraries/preview', { text })).json();
}

async function previewStop(user, destination, stop) {
  const itinerary = { destination, days: [{ stops: [stop] }] };
  return (await previewText(user, JSON.stringify(itinerary))).draft.days[0].stops[0];
}

async function buildImport(user, answerName, startDate) {
  const { title, draft } = await previewText(user, readAnswer(answerName));
  return { id: randomUUID(), title, startDate, draft };
}

async function createListWithPlace(user, externalRef) {
  const listId = randomUUID();
  const place = await createPlace(user, { externalRef });
  await sendRequest(user, 'POST', '/lists', { id: listId, name: 'Weekend', kind: 'weekend' });
  await sendRequest(user, 'POST', `/lists/${listId}/places`, { placeIds: [place.id] });
  return listId;
}

beforeAll(() => importSampleIndex(db));

describe('GET /itineraries/prompt', () => {
  it('lists the places of the chosen list only', async () => {
    const user = await createUser();
    const listId = await createListWithPlace(user, 'sample:kumo-ramen');
    await createPlace(user, { externalRef: 'sample:luigis' });

    const response = await sendRequest(user, 'GET', `/itineraries/prompt?listId=${listId}`);

    expect(response.json().prompt.match(/^- .*/gm)).toEqual([
      '- Kumo Ramen · 418 SE Alder St · Portland',
    ]);
  });

  it("refuses another user's list", async () => {
    const listId = await createListWithPlace(await createUser(), 'sample:kumo-ramen');

    const response = await sendRequest(
      await createUser(),
      'GET',
      `/itineraries/prompt?listId=${listId}`,
    );

    expect(response.statusCode).toBe(404);
  });
});

describe('POST /itineraries/preview', () => {
  it("prefers the index to the assistant's coordinates", async () => {
    const stop = await previewStop(await createUser(), 'Portland', {
      name: 'luigis',
      lat: 45.4,
      lon: -122.5,
    });

    expect(stop).toMatchObject({ externalRef: 'sample:luigis', isApproximate: false });
  });

  it("marks the assistant's coordinates as approximate", async () => {
    const stop = await previewStop(await createUser(), 'Portland', {
      name: 'Rose Garden',
      lat: 45.5,
      lon: -122.7,
    });

    expect(stop).toMatchObject({ lat: 45.5, lon: -122.7, isApproximate: true });
  });

  it('discards coordinates that are far from the destination', async () => {
    const stop = await previewStop(await createUser(), 'Portland', {
      name: 'Rose Garden',
      lat: 45.5,
      lon: 122.7,
    });

    expect(stop).toMatchObject({ name: 'Rose Garden', lat: null });
  });

  it('keeps a stop as text when the venue with its name is outside the destination', async () => {
    const stop = await previewStop(await createUser(), 'Tokyo, Japan', { name: "Luigi's" });

    expect(stop).toMatchObject({ name: "Luigi's", lat: null, externalRef: null });
  });

  it('chooses the branch in the destination over one in a suburb', async () => {
    const stop = await previewStop(await createUser(), 'Beaverton', { name: 'Kumo Ramen' });

    expect(stop.externalRef).toBe('sample:kumo-ramen-beaverton');
  });

  it('chooses the branch that the user saved', async () => {
    const user = await createUser();
    const place = await createPlace(user, { externalRef: 'sample:casa-sol-hawthorne' });

    const stop = await previewStop(user, 'Portland', { name: 'Casa Sol' });

    expect(stop).toMatchObject({ placeId: place.id, lat: place.lat });
  });

  it('takes the area of a Markdown itinerary from its title', async () => {
    const { draft } = await previewText(
      await createUser(),
      '# Eating in Tokyo\n## Day 1\n- Kissa Aoi',
    );

    expect(draft).toMatchObject({
      destination: 'Tokyo',
      days: [{ stops: [{ externalRef: 'sample:kissa-aoi' }] }],
    });
  });

  it('infers an unnamed area from stops that are in one city', async () => {
    const { draft } = await previewText(await createUser(), 'Day 1\n- Kissa Aoi\n- Sushi Hayate');

    expect(draft.days[0].stops.map(stop => stop.externalRef)).toEqual([
      'sample:kissa-aoi',
      'sample:sushi-hayate',
    ]);
  });

  it('names the cause of an unreadable answer', async () => {
    const error = await previewText(await createUser(), '{"days": [{"stops": [');

    expect(error).toMatchObject({ code: 'unreadable_itinerary', reason: 'truncated_json' });
  });
});

describe('POST /itineraries/import', () => {
  it('saves the days, flights and hotels as a trip from an assistant', async () => {
    const user = await createUser();
    const tripImport = await buildImport(user, 'fenced-json', '2027-04-16');

    const response = await sendRequest(user, 'POST', '/itineraries/import', tripImport);

    expect(response.json()).toMatchObject({
      title: 'Portland weekend',
      importedFrom: 'assistant',
      days: [{ stops: { length: 3 } }, { stops: [] }, { stops: [{ name: 'Tacos El Faro' }] }],
      flights: [{ flightNo: 'PA 69', durationMinutes: 105 }],
      hotels: [{ hotelName: 'Hotel Alder' }],
    });
  });

  it('dates the days from the chosen start date', async () => {
    const user = await createUser();
    const tripImport = await buildImport(user, 'parts-of-day', '2028-02-28');

    const response = await sendRequest(user, 'POST', '/itineraries/import', tripImport);

    expect(response.json().days.map(day => day.date)).toEqual([
      '2028-02-28',
      '2028-02-29',
      '2028-03-01',
    ]);
  });

  it('creates no place', async () => {
    const user = await createUser();

    await sendRequest(
      user,
      'POST',
      '/itineraries/import',
      await buildImport(user, 'fenced-json', '2027-04-16'),
    );

    expect((await sendRequest(user, 'GET', '/places')).json().places).toEqual([]);
  });

  it('creates one trip when the request is repeated', async () => {
    const user = await createUser();
    const tripImport = await buildImport(user, 'table', '2027-05-14');

    await sendRequest(user, 'POST', '/itineraries/import', tripImport);
    await sendRequest(user, 'POST', '/itineraries/import', tripImport);

    expect((await sendRequest(user, 'GET', '/trips')).json().trips).toHaveLength(1);
  });

  it('requires a plan', async () => {
    const user = await createUser({ planTier: 'none' });
    const tripImport = await buildImport(user, 'table', '2027-05-14');

    const response = await sendRequest(user, 'POST', '/itineraries/import', tripImport);

    expect(response.statusCode).toBe(402);
  });
});
