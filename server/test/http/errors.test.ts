import { expect, it } from 'vitest';
import { app } from '../support/testApp.js';

app.get('/unmarked', async () => 'private');
app.get('/failing', { config: { isPublic: true } }, async () => {
  throw new Error('connection string with a password');
});

it('answers 404 with an error code for an unknown path', async () => {
  const response = await app.inject('/unknown');

  expect([response.statusCode, response.json().code]).toEqual([404, 'not_found']);
});

it('requires a token on a route that is not marked public', async () => {
  const response = await app.inject('/unmarked');

  expect([response.statusCode, response.json().code]).toEqual([401, 'unauthorized']);
});

it('hides the message of an unexpected error', async () => {
  const response = await app.inject('/failing');

  expect(response.json()).toEqual({ code: 'internal_error', message: 'Unexpected server error' });
});
