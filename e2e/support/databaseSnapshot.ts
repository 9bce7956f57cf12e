import { randomBytes } from 'node:crypto';
import { createConnection, escapeId, type RowDataPacket } from 'mysql2/promise';

export function createTemporaryDatabaseUrl() {
  const url = new URL(
    process.env.DATABASE_URL ?? 'mysql://root@127.0.0.1:3306',
  );
  url.pathname = `noonplate_e2e_${randomBytes(6).toString('hex')}`;
  return url.href;
}

/** Copies every table into a temporary table, which lasts until `close`. */
export async function createDatabaseSnapshot(databaseUrl: string) {
  const connection = await createConnection({
    uri: databaseUrl,
    multipleStatements: true,
  });
  await connection.query(
    'SET foreign_key_checks = 0, group_concat_max_len = 65536',
  );

  // INSERT rejects values for generated columns.
  const [tables] = await connection.query<RowDataPacket[]>(`
    SELECT table_name AS name, GROUP_CONCAT(column_name) AS columnNames
    FROM information_schema.columns
    WHERE table_schema = DATABASE() AND COALESCE(generation_expression, '') = ''
    GROUP BY table_name`);

  const restoreStatements: string[] = [];
  for (const { name, columnNames } of tables) {
    const table = escapeId(name);
    const copy = escapeId(`snapshot_${name}`);
    const columns = escapeId(columnNames.split(','));
    await connection.query(
      `CREATE TEMPORARY TABLE ${copy} AS SELECT ${columns} FROM ${table}`,
    );
    restoreStatements.push(
      `DELETE FROM ${table}`,
      `INSERT INTO ${table} (${columns}) SELECT ${columns} FROM ${copy}`,
    );
  }

  return {
    restore: async () => {
      await connection.query(
        ['BEGIN', ...restoreStatements, 'COMMIT'].join(';'),
      );
    },
    close: () => connection.end(),
  };
}
