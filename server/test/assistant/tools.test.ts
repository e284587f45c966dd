import { randomUUID } from 'node:crypto';
import { beforeAll, describe, expect, it } from 'vitest';
import { createPlace } from '../places/placeRequests.js';
import { importSampleIndex } from '../support/sampleIndex.js';
import { createUser, sendRequest } from '../support/testApp.js';
import { db } from '../support/testDatabase.js';
import { callTool, connectClient } from './mcpClient.js';
import { connectAssistant } from './oauthFlow.js';

beforeAll(() => importSampleIndex(db));

it('offers five tools', async () => {
  const client = await connectClient(await createUser());

  const { tools } = await client.listTools();

  expect(tools.map(tool => tool.name)).toEqual([
    'list_saved_places',
    'search_venues',
    'list_trips',
    'get_trip',
    'save_trip',
  ]);
});

it('refuses a JSON-RPC batch', async () => {
  const { accessToken } = await connectAssistant(await createUser());
  const batch = [{ jsonrpc: '2.0', id: 1, method: 'tools/list' }];

  const response = await sendRequest({ token: accessToken }, 'POST', '/mcp', batch);

  expect(response.json().code).toBe('validation_failed');
});

it('sends security headers with a response of the MCP transport', async () => {
  const { accessToken } = await connectAssistant(await createUser());
  const message = { jsonrpc: '2.0', id: 1, method: 'tools/list' };

  const response = await sendRequest({ token: accessToken }, 'POST', '/mcp', message);

  expect(response.json().jsonrpc).toBe('2.0');
  expect(response.headers['x-content-type-options']).toBe('nosniff');
});

describe('list_saved_places', () => {
  it("returns the user's own places in a city", async () => {
    const user = await createUser();
    await createPlace(user, { externalRef: 'sample:luigis' });
    const place = await createPlace(user, { externalRef: 'sample:kissa-aoi' });
    await createPlace(await createUser(), { externalRef: 'sample:sushi-hayate' });

    const { places } = await callTool(await connectClient(user), 'list_saved_places', {
      city: 'tokyo, japan',
    });

    expect(places).toMatchObject([{ placeId: place.id, name: 'Kissa Aoi' }]);
  });

  it('returns the places of a list', async () => {
    const user = await createUser();
    const listId = randomUUID();
    const place = await createPlace(user, { externalRef: 'sample:luigis' });
    await createPlace(user, { externalRef: 'sample:kissa-aoi' });
    await sendRequest(user, 'POST', '/lists', {
      id: listId,
      name: 'Date night',
      kind: 'date_night',
    });
    await sendRequest(user, 'POST', `/lists/${listId}/places`, { placeIds: [place.id] });

    const { places } = await callTool(await connectClient(user), 'list_saved_places', {
      list: 'date Night',
    });

    expect(places).toMatchObject([{ name: "Luigi's" }]);
  });

  it('omits sources', async () => {
    const user = await createUser();
    await createPlace(user, { externalRef: 'sample:luigis' });

    const { places } = await callTool(await connectClient(user), 'list_saved_places');

    expect(places[0]).not.toHaveProperty('sources');
  });
});

describe('search_venues', () => {
  it('finds a venue by name in an area', async () => {
    const client = await connectClient(await createUser());

    const { venues } = await callTool(client, 'search_venues', {
      query: 'kissa aoi',
      area: 'Tokyo',
    });

    expect(venues[0].externalRef).toBe('sample:kissa-aoi');
  });
});
