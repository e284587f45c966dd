import { hashToken } from '../../src/auth/tokens.js';
import {
  EXAMPLE_CODE,
  EXAMPLE_CODE_VERIFIER,
  EXAMPLE_REDIRECT_URI,
  type ExampleAccount,
} from './exampleAccount.js';
import { EXAMPLE_COORDINATES, EXAMPLE_DATE } from './exampleRecords.js';
import type { ExampleRequest } from './exampleRequest.js';
import { EXAMPLE_FLIGHT, EXAMPLE_HOTEL, EXAMPLE_STOP } from './tripExamples.js';

function listOAuthExamples({ ids, email, assistantTokens }: ExampleAccount): ExampleRequest[] {
  const client = { client_id: ids.client, redirect_uri: EXAMPLE_REDIRECT_URI };
  const query = {
    ...client,
    response_type: 'code',
    code_challenge: hashToken(EXAMPLE_CODE_VERIFIER),
    code_challenge_method: 'S256',
    state: 'state-1',
  };
  return [
    { route: 'GET /.well-known/oauth-protected-resource' },
    { route: 'GET /.well-known/oauth-protected-resource/mcp' },
    { route: 'GET /.well-known/oauth-authorization-server' },
    {
      route: 'POST /oauth/register',
      body: { client_name: 'Trip Bot', redirect_uris: [EXAMPLE_REDIRECT_URI] },
    },
    { route: 'GET /oauth/authorize', query },
    { route: 'POST /oauth/authorize', query, form: { action: 'allow', email, code: EXAMPLE_CODE } },
    {
      route: 'POST /oauth/token',
      variant: 'code',
      form: {
        ...client,
        grant_type: 'authorization_code',
        code: assistantTokens.code,
        code_verifier: EXAMPLE_CODE_VERIFIER,
      },
    },
    {
      route: 'POST /oauth/token',
      variant: 'refresh',
      form: { ...client, grant_type: 'refresh_token', refresh_token: assistantTokens.refresh },
    },
    { route: 'POST /oauth/revoke', form: { token: assistantTokens.refresh } },
  ];
}

function listToolExamples({ ids, assistantTokens }: ExampleAccount): ExampleRequest[] {
  const stops = [
    { ...EXAMPLE_STOP, placeId: ids.place },
    { ...EXAMPLE_STOP, ...EXAMPLE_COORDINATES, address: '418 SE Alder St' },
  ];
  const argumentsByToolName = {
    list_saved_places: { city: 'Portland', offset: 0 },
    search_venues: { query: 'kumo', area: 'Portland' },
    list_trips: {},
    get_trip: { tripId: ids.trip },
    save_trip: {
      tripId: ids.trip,
      title: 'Food weekend',
      destination: 'Portland',
      days: [{ date: EXAMPLE_DATE, city: 'Portland', stops }],
      flights: [EXAMPLE_FLIGHT],
      hotels: [EXAMPLE_HOTEL],
    },
  };
  return Object.entries(argumentsByToolName).map(([name, toolArguments]) => ({
    route: 'POST /mcp',
    variant: name,
    token: assistantTokens.access,
    body: {
      jsonrpc: '2.0',
      id: 1,
      method: 'tools/call',
      params: { name, arguments: toolArguments },
    },
  }));
}

export function listAssistantExamples(account: ExampleAccount): ExampleRequest[] {
  return [
    { route: 'GET /assistant/connections' },
    { route: 'DELETE /assistant/connections/{id}', params: { id: account.ids.connection } },
    ...listOAuthExamples(account),
    ...listToolExamples(account),
  ];
}
