import { useMemo } from 'react';
import { useApiClient } from '../auth/SessionContext';
import { useServices } from '../services/ServicesContext';
import type { Billing } from './billing';

export function useBilling(): Billing {
  const client = useApiClient();
  const { createBilling } = useServices();
  return useMemo(() => createBilling(client), [client, createBilling]);
}
