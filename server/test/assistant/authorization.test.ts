import { describe, expect, it, vi } from 'vitest';
import { app, createUser, dependencies } from '../support/testApp.js';
import {
  buildAuthorizationUrl,
  giveConsent,
  postForm,
  postRegistration,
  registerClient,
  requestEmailCode,
} from './oauthFlow.js';

describe('registration', () => {
  it.each([
    'http://assistant.example/callback',
    'javascript:alert(1)',
    'https://claude.example@assistant.example/callback',
    'https://assistant.example/callback#fragment',
    'not a URL',
  ])('refuses the redirect URI %s', async redirectUri => {
    const response = await postRegistration({ redirect_uris: [redirectUri] });

    expect(response.json().error).toBe('invalid_redirect_uri');
  });

  it('registers a client that asks for a secret as a public client', async () => {
    const response = await postRegistration({ token_endpoint_auth_method: 'client_secret_post' });

    expect(response.json().token_endpoint_auth_method).toBe('none');
  });

  it('refuses the 61st registration from one IPv6 subnet', async () => {
    const requestOptions = { remoteAddress: '2001:db8:ffff::1' };
    await Promise.all(Array.from({ length: 60 }, () => postRegistration({}, requestOptions)));

    const response = await postRegistration({}, { remoteAddress: '2001:db8:ffff::2' });

    expect(response.statusCode).toBe(429);
  });
});

describe('the consent page', () => {
  it('names the client, its redirect host and what it may do', async () => {
    const { body } = await app.inject(buildAuthorizationUrl(await registerClient()));

    expect(body).toContain('Connect Trip Bot to Bitepin');
    expect(body).toContain('<strong>assistant.example</strong>');
    expect(body).toContain('Create and change trips');
  });

  it("escapes the client's name", async () => {
    const clientId = await registerClient({ client_name: '<b>Trip Bot</b>' });

    const { body } = await app.inject(buildAuthorizationUrl(clientId));

    expect(body).not.toContain('<b>');
  });

  it("follows the browser's language", async () => {
    const url = buildAuthorizationUrl(await registerClient());

    const { body } = await app.inject({ url, headers: { 'accept-language': 'es-MX,en;q=0.5' } });

    expect(body).toContain('Conecta Trip Bot con Bitepin');
  });

  it.each([
    ['an unregistered redirect URI', { redirect_uri: 'https://other.example/callback' }],
    ['an unknown client', { client_id: 'https://assistant.example/client.json' }],
    ['a missing PKCE challenge', { code_challenge: '' }],
    ['the plain PKCE method', { code_challenge_method: 'plain' }],
    ['another resource', { resource: 'https://other.example/mcp' }],
  ])('refuses %s without redirecting', async (_, overrides) => {
    const response = await app.inject(buildAuthorizationUrl(await registerClient(), overrides));

    expect(response.statusCode).toBe(400);
    expect(response.body).toContain(Object.keys(overrides)[0]);
  });

  it('refuses an unregistered redirect URI even with a valid emailed code', async () => {
    const { email } = await createUser();
    const clientId = await registerClient();
    const code = await requestEmailCode(buildAuthorizationUrl(clientId), email);
    const url = buildAuthorizationUrl(clientId, { redirect_uri: 'https://other.example/callback' });

    const response = await postForm(url, { action: 'allow', email, code });

    expect(response.statusCode).toBe(400);
  });

  it('redirects with a code, the state and the issuer', async () => {
    const { email } = await createUser();

    const redirectUrl = await giveConsent(
      buildAuthorizationUrl(await registerClient()),
      ` ${email.toUpperCase()} `,
    );

    expect(Object.fromEntries(redirectUrl.searchParams)).toEqual({
      code: expect.any(String),
      state: 'state-1',
      iss: 'http://localhost:3000',
    });
  });

  it('accepts any port of a registered loopback URI', async () => {
    const clientId = await registerClient({ redirect_uris: ['http://127.0.0.1/callback'] });
    const url = buildAuthorizationUrl(clientId, {
      redirect_uri: 'http://127.0.0.1:50123/callback',
    });

    const redirectUrl = await giveConsent(url, (await createUser()).email);

    expect(redirectUrl.port).toBe('50123');
  });

  it('redirects with access_denied on Cancel', async () => {
    const response = await postForm(buildAuthorizationUrl(await registerClient()), {
      action: 'deny',
    });

    expect(new URL(response.headers.location).searchParams.get('error')).toBe('access_denied');
  });

  it('shows an error for a wrong emailed code', async () => {
    const { email } = await createUser();
    const url = buildAuthorizationUrl(await registerClient());
    const code = await requestEmailCode(url, email);

    const response = await postForm(url, {
      action: 'allow',
      email,
      code: code === '000000' ? '111111' : '000000',
    });

    expect(response.body).toContain('Check the email and try again.');
  });

  it('keeps an invalid email address in its field', async () => {
    const url = buildAuthorizationUrl(await registerClient());

    const response = await postForm(url, { action: 'send_code', email: 'ana@example' });

    expect(response.body).toContain('value="ana@example"');
  });

  it('shows an error when sending the email fails', async () => {
    const url = buildAuthorizationUrl(await registerClient());
    vi.spyOn(dependencies.mailer, 'sendEmail').mockRejectedValueOnce(new Error('ECONNREFUSED'));

    const response = await postForm(url, { action: 'send_code', email: 'ana@example.com' });

    expect(response.body).toContain('send the email. Try again in a moment.');
  });
});
