/** The part of a query result that screens read. `data` stays set when a refetch fails. */
export interface Loadable<Data> {
  data: Data | undefined;
  error: Error | null;
  refetch(): Promise<unknown>;
}
