import { attempt, isPlainObject } from 'es-toolkit';
import { CompiledQuery, Kysely, MysqlDialect, sql } from 'kysely';
import { type ConnectionOptions, createPool } from 'mysql2';
import pTimeout from 'p-timeout';
import { RowMappingPlugin } from './rowMapping';
import type { DB } from './tables';

export type Database = Kysely<DB>;

export const DEFAULT_POOL_SIZE = 16;
const PING_TIMEOUT_MS = 5000;
const LOOPBACK_HOSTS = ['127.0.0.1', 'localhost', '[::1]'];
// Too many connections, server shutdown, and a killed session in MariaDB and in MySQL.
const CONNECTION_ERROR_NUMBERS = [1040, 1053, 1927, 3169];

/** Reads the JSON object in the URL's `ssl` parameter. By default, mysql2 does not verify the certificate's host name. */
function getTlsOptions(url: URL): ConnectionOptions['ssl'] {
  const [, options] = attempt((): unknown =>
    JSON.parse(url.searchParams.get('ssl') ?? 'null'),
  );
  return isPlainObject(options)
    ? { verifyIdentity: true, ...options }
    : undefined;
}

/** True when the connection uses loopback or TLS. */
export function isSecureDatabaseUrl(databaseUrl: string): boolean {
  const url = URL.parse(databaseUrl);
  if (!url) return false;
  return url.searchParams.has('ssl')
    ? getTlsOptions(url) !== undefined
    : LOOPBACK_HOSTS.includes(url.hostname);
}

/** mysql2 marks an error that ends or prevents a connection as `fatal`. */
export function isConnectionError(
  error: Error & { fatal?: boolean; errno?: number },
): boolean {
  return (
    error.fatal === true || CONNECTION_ERROR_NUMBERS.includes(error.errno ?? 0)
  );
}

export function getConnectionOptions(databaseUrl: string): ConnectionOptions {
  const url = new URL(databaseUrl);
  return {
    uri: databaseUrl,
    ssl: getTlsOptions(url),
    charset: 'utf8mb4_unicode_ci',
    timezone: 'Z',
    dateStrings: ['DATE'],
    decimalNumbers: true,
    // Without TLS, a password login needs the server's RSA key, which is safe to request only over loopback.
    ...(LOOPBACK_HOSTS.includes(url.hostname) && {
      allowPublicKeyRetrieval: true,
    }),
  };
}

export function connectDatabase(
  databaseUrl: string,
  poolSize = DEFAULT_POOL_SIZE,
): Database {
  const pool = createPool({
    ...getConnectionOptions(databaseUrl),
    connectionLimit: poolSize,
  });
  return new Kysely<DB>({
    dialect: new MysqlDialect({
      pool,
      // READ COMMITTED takes no gap locks, which would deadlock concurrent inserts.
      async onCreateConnection(connection): Promise<void> {
        await connection.executeQuery(
          CompiledQuery.raw(
            'SET SESSION TRANSACTION ISOLATION LEVEL READ COMMITTED',
          ),
        );
        // Above this many values, an IN list is planned from statistics, and stale ones turn a batch into a table scan.
        await connection.executeQuery(
          CompiledQuery.raw('SET SESSION eq_range_index_dive_limit = 1000'),
        );
      },
    }),
    plugins: [new RowMappingPlugin()],
  });
}

export async function pingDatabase(database: Database): Promise<void> {
  await pTimeout(sql`SELECT 1`.execute(database), {
    milliseconds: PING_TIMEOUT_MS,
  });
}
