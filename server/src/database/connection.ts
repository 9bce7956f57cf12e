import { CompiledQuery, Kysely, MysqlDialect, sql } from 'kysely';
import { type ConnectionOptions, createPool } from 'mysql2';
import { RowMappingPlugin } from './rowMapping';
import type { DB } from './tables';

export type Database = Kysely<DB>;

const DEFAULT_POOL_SIZE = 16;
const LOOPBACK_HOSTS = ['127.0.0.1', 'localhost', '[::1]'];

export function getConnectionOptions(databaseUrl: string): ConnectionOptions {
  return {
    uri: databaseUrl,
    charset: 'utf8mb4_unicode_ci',
    timezone: 'Z',
    dateStrings: ['DATE'],
    decimalNumbers: true,
    // Without TLS, a password login needs the server's RSA key, which is safe to request only over loopback.
    ...(LOOPBACK_HOSTS.includes(new URL(databaseUrl).hostname) && {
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
      },
    }),
    plugins: [new RowMappingPlugin()],
  });
}

export async function pingDatabase(database: Database): Promise<void> {
  await sql`SELECT 1`.execute(database);
}
