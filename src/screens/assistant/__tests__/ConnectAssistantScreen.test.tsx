import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { createErrorResponse } from '../../../../test/support/fakeApi';
import { renderApp } from '../../../../test/support/renderApp';

const MCP_URL = 'https://api.example.com/mcp';
const CONNECTION = {
  id: 'connection-1',
  clientName: 'Trip Bot',
  redirectHost: 'assistant.example',
  createdAt: '2026-01-01T00:00:00.000Z',
  lastUsedAt: null,
};
const RESPONSE = { mcpUrl: MCP_URL, connections: [CONNECTION] };

async function openConnectScreen(response = RESPONSE) {
  const app = await renderApp({ routes: { 'GET /assistant/connections': response } });
  fireEvent.press(screen.getByRole('tab', { name: 'Trips' }));
  fireEvent.press(await screen.findByRole('button', { name: /Connect an assistant/ }));
  return app;
}

it('copies the address', async () => {
  const { services } = await openConnectScreen();

  fireEvent.press(await screen.findByRole('button', { name: 'Copy the address' }));

  await screen.findByText('Address copied');
  expect(services.clipboard.writeText).toHaveBeenCalledWith(MCP_URL);
});

it('shows the steps of the selected assistant', async () => {
  await openConnectScreen();

  fireEvent.press(await screen.findByRole('tab', { name: 'ChatGPT' }));

  expect(screen.getByText(/turn on Developer mode/)).toBeOnTheScreen();
});

it('removes a connection after the user confirms', async () => {
  const { api } = await openConnectScreen();
  fireEvent.press(await screen.findByLabelText('Disconnect Trip Bot'));

  fireEvent.press(await screen.findByLabelText('Disconnect'));

  await waitFor(() => expect(screen.queryAllByText('assistant.example').length).toBe(0));
  expect(api.findRequests('DELETE /assistant/connections/connection-1')).toHaveLength(1);
});

it('keeps a connection listed when the server is unreachable', async () => {
  const { api } = await openConnectScreen();
  fireEvent.press(await screen.findByLabelText('Disconnect Trip Bot'));
  api.isReachable = false;

  fireEvent.press(await screen.findByLabelText('Disconnect'));

  expect(await screen.findByText(/You’re offline. Connect/)).toBeOnTheScreen();
  expect(screen.getByText('assistant.example', { includeHiddenElements: true })).toBeOnTheScreen();
});

it('loads the address on Retry', async () => {
  const { api } = await openConnectScreen(createErrorResponse(500, 'internal_error'));
  const retryButton = await screen.findByRole('button', { name: 'Retry' });
  api.routes['GET /assistant/connections'] = RESPONSE;

  fireEvent.press(retryButton);

  expect(await screen.findByText(MCP_URL)).toBeOnTheScreen();
});
