import { type AliasedRawBuilder, sql } from 'kysely';
import type { DB } from './tables';

/** Returns `table` with a FORCE INDEX hint, for `selectFrom`. */
export function forceIndex<Table extends keyof DB>(
  table: Table,
  indexName: string,
): AliasedRawBuilder<DB[Table], Table> {
  // The hint must follow the alias, so it is part of the alias expression.
  return sql<DB[Table]>`${sql.id(table)}`.as<Table>(
    sql`${sql.id(table)} FORCE INDEX (${sql.id(indexName)})`,
  );
}
