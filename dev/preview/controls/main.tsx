import './controls.css';
import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { createRoot } from 'react-dom/client';
import { PreviewPage } from './PreviewPage';

const SERVER_RETRY_DELAY_MS = 2000;

// The preview starts before the server has seeded its database.
const queryClient = new QueryClient({
  defaultOptions: {
    queries: { retry: true, retryDelay: SERVER_RETRY_DELAY_MS, networkMode: 'always' },
  },
});

createRoot(document.getElementById('root') as HTMLElement).render(
  <QueryClientProvider client={queryClient}>
    <PreviewPage />
  </QueryClientProvider>,
);
