import { omit } from 'es-toolkit';
import { describe, expect, it } from 'vitest';
import { getExample } from '../../dev/examples/examples.js';
import {
  createAccount,
  examples,
  getFieldValues,
  replaceFieldValues,
  sendExample,
} from '../support/examples.js';
import { readStoredData } from './storedData.js';

/** Every other route must require a token. */
const PUBLIC_ROUTES = [
  'GET /health',
  'GET /ready',
  'POST /auth/code/request',
  'POST /auth/code/verify',
  'POST /auth/login',
  'GET /l/{*}',
  'GET /assets/link-preview.png',
  'GET /.well-known/oauth-protected-resource',
  'GET /.well-known/oauth-protected-resource/mcp',
  'GET /.well-known/oauth-authorization-server',
  'POST /oauth/register',
  'GET /oauth/authorize',
  'POST /oauth/authorize',
  'POST /oauth/token',
  'POST /oauth/revoke',
];

/**
 * Never 400, which would mean that the request failed before the ownership check. 403 is a locked
 * guide. 200 is an MCP tool's error, or an id that has meaning only within the caller's own trip.
 */
const FOREIGN_ID_STATUS_CODES = [200, 403, 404];

const protectedExamples = examples.filter(({ route }) => !PUBLIC_ROUTES.includes(route));
const owner = await createAccount();

/** The owner's request, in which the id of each new record is also an id that the owner has. */
function getOwnerRequest(name) {
  return getExample({ ...owner, newIds: owner.ids }, name);
}

/** The owner's values that `response` holds although `request` did not. */
function listDisclosedValues(request, response) {
  return [
    owner.userId,
    owner.email,
    owner.privateText,
    ...Object.values(omit(owner.ids, ['guide'])),
  ].filter(value => response.body.includes(value) && !JSON.stringify(request).includes(value));
}

async function sendAndExpectIsolation(request) {
  const dataBefore = await readStoredData(owner);

  const response = await sendExample(request);

  expect(listDisclosedValues(request, response)).toEqual([]);
  expect(await readStoredData(owner)).toEqual(dataBefore);
  return response;
}

describe.each(protectedExamples)('$name', ({ name, idPaths }) => {
  it('answers 401 without a token', async () => {
    const response = await sendExample({ ...getExample(owner, name), token: undefined });

    expect(response.statusCode).toBe(401);
  });

  it("answers 401 when the app's and the assistant's tokens are swapped", async () => {
    const swappedTokens = {
      token: owner.assistantTokens.access,
      assistantTokens: { access: owner.token },
    };

    const response = await sendExample(getExample({ ...owner, ...swappedTokens }, name));

    expect(response.statusCode).toBe(401);
  });

  it("isolates the owner from another user's own request", async () => {
    const request = getExample(await createAccount(), name);

    const response = await sendAndExpectIsolation(request);

    expect(response.statusCode).toBeLessThan(300);
  });

  it.each(idPaths)(
    "isolates the owner when another user sends the owner's id as %s",
    async path => {
      const ownerId = getFieldValues(getOwnerRequest(name))[path];
      const request = replaceFieldValues(getExample(await createAccount(), name), {
        [path]: ownerId,
      });

      const response = await sendAndExpectIsolation(request);

      expect(response.statusCode).toBeOneOf(FOREIGN_ID_STATUS_CODES);
    },
  );
});

it.each(protectedExamples.filter(({ idPaths }) => idPaths.length > 1))(
  "isolates the owner when another user sends $name with only the owner's ids",
  async ({ name }) => {
    const { token } = getExample(await createAccount(), name);

    const response = await sendAndExpectIsolation({ ...getOwnerRequest(name), token });

    expect(response.statusCode).toBeOneOf(FOREIGN_ID_STATUS_CODES);
  },
);

it.each(['GET /places/{id}', 'GET /files/{key}', 'DELETE /trips/{id}/stops/{itemId}'])(
  "fails the isolation check when %s has the owner's token",
  async name => {
    const request = getExample(owner, name);

    await expect(sendAndExpectIsolation(request)).rejects.toThrow('to deeply equal');
  },
);
