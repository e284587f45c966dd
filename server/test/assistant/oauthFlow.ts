// The steps that an assistant and its user take, as requests injected into the test app.
import { hash } from 'node:crypto';
import { findCode } from '../../dev/smtpSink.js';
import { app, sentEmails } from '../support/testApp.js';

const REDIRECT_URI = 'https://assistant.example/callback';
const CODE_VERIFIER = 'v'.repeat(43);

let requestCount = 0;

/** Gives each request its own client address, so that per-address limits do not couple the tests. */
function injectRequest(options) {
  requestCount += 1;
  return app.inject({ remoteAddress: `2001:db8:${requestCount}::1`, ...options });
}

export function postForm(url, fields) {
  const headers = { 'content-type': 'application/x-www-form-urlencoded' };
  return injectRequest({
    method: 'POST',
    url,
    headers,
    payload: String(new URLSearchParams(fields)),
  });
}

export function postRegistration(metadata = {}, requestOptions = {}) {
  const payload = { client_name: 'Trip Bot', redirect_uris: [REDIRECT_URI], ...metadata };
  return injectRequest({ method: 'POST', url: '/oauth/register', payload, ...requestOptions });
}

export async function registerClient(metadata) {
  return (await postRegistration(metadata)).json().client_id;
}

export function buildAuthorizationUrl(clientId, overrides = {}) {
  const query = new URLSearchParams({
    response_type: 'code',
    client_id: clientId,
    redirect_uri: REDIRECT_URI,
    code_challenge: hash('sha256', CODE_VERIFIER, 'base64url'),
    code_challenge_method: 'S256',
    state: 'state-1',
    ...overrides,
  });
  return `/oauth/authorize?${query}`;
}

export async function requestEmailCode(authorizationUrl, email) {
  await postForm(authorizationUrl, { action: 'send_code', email });
  return findCode(sentEmails.at(-1).subject);
}

/** Returns the URL that the browser is redirected to. */
export async function giveConsent(authorizationUrl, email) {
  const code = await requestEmailCode(authorizationUrl, email);
  const response = await postForm(authorizationUrl, { action: 'allow', email, code });
  return new URL(response.headers.location);
}

export async function authorizeClient(user) {
  const clientId = await registerClient();
  const redirectUrl = await giveConsent(buildAuthorizationUrl(clientId), user.email);
  return { clientId, code: redirectUrl.searchParams.get('code') };
}

export function exchangeCode({ clientId, code }, overrides = {}) {
  return postForm('/oauth/token', {
    grant_type: 'authorization_code',
    client_id: clientId,
    code,
    code_verifier: CODE_VERIFIER,
    redirect_uri: REDIRECT_URI,
    ...overrides,
  });
}

export async function connectAssistant(user) {
  const authorization = await authorizeClient(user);
  const tokens = (await exchangeCode(authorization)).json();
  return { ...authorization, accessToken: tokens.access_token, refreshToken: tokens.refresh_token };
}

export function refreshTokens({ clientId, refreshToken }) {
  return postForm('/oauth/token', {
    grant_type: 'refresh_token',
    client_id: clientId,
    refresh_token: refreshToken,
  });
}

export async function getMcpStatus(accessToken, server = app) {
  const response = await server.inject({
    method: 'POST',
    url: '/mcp',
    headers: {
      authorization: `Bearer ${accessToken}`,
      accept: 'application/json, text/event-stream',
    },
    payload: { jsonrpc: '2.0', id: 1, method: 'tools/list' },
  });
  return response.statusCode;
}
