/** The part of a query result that plain, paged and derived queries share. */
export interface CachedQuery<Data> {
  data: Data | undefined;
  /** Epoch milliseconds on the device's clock. */
  dataUpdatedAt: number;
  error: Error | null;
  isFetching: boolean;
  refetch: () => Promise<unknown>;
}
