import { Client } from '@modelcontextprotocol/sdk/client/index.js';
import { StreamableHTTPClientTransport } from '@modelcontextprotocol/sdk/client/streamableHttp.js';
import { onTestFinished } from 'vitest';
import { app } from '../support/testApp.js';
import { connectAssistant } from './oauthFlow.js';

const serverUrl = await app.listen({ host: '127.0.0.1', port: 0 });

export async function connectClient(user) {
  const { accessToken } = await connectAssistant(user);
  const requestInit = { headers: { authorization: `Bearer ${accessToken}` } };
  const client = new Client({ name: 'test', version: '1.0.0' });
  await client.connect(
    new StreamableHTTPClientTransport(new URL('/mcp', serverUrl), { requestInit }),
  );
  onTestFinished(() => client.close());
  return client;
}

/** Returns the tool's output, or `{ error }` with the text that the assistant reads. */
export async function callTool(client, name, input = {}) {
  const { isError, content, structuredContent } = await client.callTool({ name, arguments: input });
  return isError ? { error: content[0].text } : structuredContent;
}
