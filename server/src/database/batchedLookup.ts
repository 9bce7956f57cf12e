import DataLoader from 'dataloader';
import { indexBy } from '../utils/collections';
import type { Database } from './connection';

const MAX_BATCH_SIZE = 100;

/**
 * Merges the lookups that concurrent requests make in one turn of the event loop into one query.
 * Nothing is cached, and the query starts after every call in its batch, so no result is stale.
 */
export function defineBatchedLookup<Row>(
  listRows: (database: Database, keys: readonly string[]) => Promise<Row[]>,
  getKey: (row: Row) => string,
): (database: Database, key: string) => Promise<Row | undefined> {
  const loadersByDatabase = new WeakMap<
    Database,
    DataLoader<string, Row | undefined>
  >();

  function createLoader(
    database: Database,
  ): DataLoader<string, Row | undefined> {
    const loader = new DataLoader<string, Row | undefined>(
      async keys => {
        const rowsByKey = indexBy(await listRows(database, keys), getKey);
        return keys.map(key => rowsByKey.get(key));
      },
      {
        cache: false,
        maxBatchSize: MAX_BATCH_SIZE,
        batchScheduleFn: dispatch => setImmediate(dispatch),
      },
    );
    loadersByDatabase.set(database, loader);
    return loader;
  }

  return (database, key) =>
    (loadersByDatabase.get(database) ?? createLoader(database)).load(key);
}
