import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import {
  UnauthorizedError,
  type OAuthClientProvider,
} from '@modelcontextprotocol/sdk/client/auth.js';
import { Client } from '@modelcontextprotocol/sdk/client/index.js';
import { StreamableHTTPClientTransport } from '@modelcontextprotocol/sdk/client/streamableHttp.js';
import type {
  OAuthClientInformationMixed,
  OAuthTokens,
} from '@modelcontextprotocol/sdk/shared/auth.js';
import { expect, type Page } from '@playwright/test';
import { test as baseTest, getLastEmail } from './fixtures';
import type { TestUser } from './users';

interface Assistant {
  /** The browser tab in which the assistant opens the consent page. */
  consentPage: Page;
  /** Runs discovery and registration, and opens the consent page. */
  requestAccess(user: TestUser): Promise<void>;
  /** Also gives consent as `user`, and returns the authorized client. */
  connect(user: TestUser): Promise<Client>;
}

const CLIENT_INFO = { name: 'Trip Bot', version: '1.0.0' };

function createAuthProvider(redirectUrl: string, consentPage: Page): OAuthClientProvider {
  const stored: {
    client?: OAuthClientInformationMixed;
    tokens?: OAuthTokens;
    codeVerifier: string;
  } = { codeVerifier: '' };
  return {
    redirectUrl,
    clientMetadata: { client_name: CLIENT_INFO.name, redirect_uris: [redirectUrl] },
    clientInformation: () => stored.client,
    tokens: () => stored.tokens,
    codeVerifier: () => stored.codeVerifier,
    saveClientInformation(client) {
      stored.client = client;
    },
    saveTokens(tokens) {
      stored.tokens = tokens;
    },
    saveCodeVerifier(codeVerifier) {
      stored.codeVerifier = codeVerifier;
    },
    invalidateCredentials() {
      stored.tokens = undefined;
    },
    async redirectToAuthorization(url) {
      await consentPage.goto(url.href);
    },
  };
}

function createAssistant(redirectUrl: string, consentPage: Page): Assistant {
  const authProvider = createAuthProvider(redirectUrl, consentPage);

  /** Uses the address that the app shows to `user`. */
  async function createTransport({ api }: TestUser): Promise<StreamableHTTPClientTransport> {
    const { mcpUrl } = (await api.get('/assistant/connections')).data;
    return new StreamableHTTPClientTransport(new URL(mcpUrl), { authProvider });
  }

  async function requestAccess(user: TestUser): Promise<void> {
    const transport = await createTransport(user);
    await expect(new Client(CLIENT_INFO).connect(transport)).rejects.toThrow(UnauthorizedError);
  }

  async function connect(user: TestUser): Promise<Client> {
    const { email } = user;
    await requestAccess(user);
    await consentPage.getByLabel('The email you use in Bitepin').fill(email);
    await consentPage.getByRole('button', { name: 'Email me a code' }).click();
    await consentPage.getByLabel('Code').fill(String((await getLastEmail(email)).code));
    await consentPage.getByRole('button', { name: 'Allow Trip Bot' }).click();
    await consentPage.waitForURL(url => url.href.startsWith(redirectUrl));

    const transport = await createTransport(user);
    await transport.finishAuth(String(new URL(consentPage.url()).searchParams.get('code')));
    const client = new Client(CLIENT_INFO);
    await client.connect(transport);
    return client;
  }

  return { consentPage, requestAccess, connect };
}

/** Adds the MCP SDK's own client, with its redirect URI on loopback. */
export const test = baseTest.extend<{ assistant: Assistant }>({
  async assistant({ context }, provide) {
    const callbackServer = createServer((_, response) => response.end('Connected'));
    await once(callbackServer.listen(0, '127.0.0.1'), 'listening');
    const { port } = callbackServer.address() as AddressInfo;

    await provide(createAssistant(`http://127.0.0.1:${port}/callback`, await context.newPage()));

    callbackServer.close();
    callbackServer.closeAllConnections();
  },
});
