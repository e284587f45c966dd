import type { FetchQueryOptions } from '@tanstack/react-query';
import type { AxiosInstance } from 'axios';
import { UNPERSISTED_QUERY_OPTIONS } from '../queryClient';
import type { FlightFieldsInput, FlightSchedule } from '../schema';

export type FlightEndpoints = Pick<FlightFieldsInput, 'depart' | 'arrive'>;

/** The server holds the airports' time zones, so it computes the duration too. */
export function createFlightScheduleQuery(
  client: AxiosInstance,
  endpoints: FlightEndpoints,
): FetchQueryOptions<FlightSchedule> {
  return {
    ...UNPERSISTED_QUERY_OPTIONS,
    queryKey: ['flightSchedule', endpoints],
    queryFn: async () => (await client.post<FlightSchedule>('/flight-schedule', endpoints)).data,
  };
}
