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

interface Assistant {
  /** The browser tab in which the assistant opens the consent page. */
  consentPage: Page;
  /** Runs discovery and registration, and opens the consent page. */
  requestAccess(): Promise<void>;
  /** Also gives consent as `email`, and returns the authorized client. */
  connect(email: string): Promise<Client>;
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
  const createTransport = () =>
    new StreamableHTTPClientTransport(new URL('/mcp', process.env.E2E_SERVER_URL), {
      authProvider,
    });

  async function requestAccess(): Promise<void> {
    await expect(new Client(CLIENT_INFO).connect(createTransport())).rejects.toThrow(
      UnauthorizedError,
    );
  }

  async function connect(email: string): Promise<Client> {
    await requestAccess();
    await consentPage.getByLabel('The email you use in Bitepin').fill(email);
    await consentPage.getByRole('button', { name: 'Email me a code' }).click();
    await consentPage.getByLabel('Code').fill(String((await getLastEmail(email)).code));
    await consentPage.getByRole('button', { name: 'Allow Trip Bot' }).click();
    await consentPage.waitForURL(url => url.href.startsWith(redirectUrl));

    const transport = createTransport();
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
