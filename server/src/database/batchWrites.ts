import { chunk } from 'es-toolkit';
import {
  type Insertable,
  type InsertObject,
  type RawBuilder,
  sql,
  type Updateable,
} from 'kysely';
import { raw } from 'mysql2';
import type { Database } from './connection';
import { toIdList } from './idList';
import type { DB } from './tables';

type ColumnName<Table extends keyof DB> = keyof DB[Table] & string;

const COLUMN_DEFAULT = raw('DEFAULT');
const INSERT_CHUNK_SIZE = 2000;
// FIELD is evaluated linearly for each row, so an update costs the square of this size.
const UPDATE_CHUNK_SIZE = 250;

/** Inserts one row and returns its generated id. */
export async function insertRow<Table extends keyof DB>(
  database: Database,
  table: Table,
  row: InsertObject<DB, Table>,
): Promise<string> {
  const { insertId } = await database
    .insertInto(table)
    .values(row)
    .executeTakeFirstOrThrow();
  return String(insertId);
}

/** Passes the rows as one parameter, since building a syntax tree for them costs as much as the insert. */
export async function insertRows<Table extends keyof DB>(
  database: Database,
  table: Table,
  rows: Insertable<DB[Table]>[],
): Promise<void> {
  for (const rowChunk of chunk<Record<string, unknown>>(
    rows,
    INSERT_CHUNK_SIZE,
  )) {
    const columnSet = new Set<string>();
    for (const row of rowChunk) for (const column in row) columnSet.add(column);
    const columns = [...columnSet];
    const values = rowChunk.map(row =>
      columns.map(column =>
        row[column] === undefined ? COLUMN_DEFAULT : row[column],
      ),
    );
    await sql`INSERT INTO ${sql.table(table)} (${sql.join(columns.map(column => sql.ref(column)))}) VALUES ${values}`.execute(
      database,
    );
  }
}

function buildValueByKey(
  keyColumn: string,
  values: [string, unknown][],
  defaultValue: RawBuilder<unknown>,
): RawBuilder<unknown> {
  // Each list is one parameter, which keeps the statement's syntax tree small.
  const keys = values.map(([key]) => Number(key));
  return sql`ELT(1 + FIELD(${sql.ref(keyColumn)}, ${keys}), ${defaultValue}, ${values.map(([, value]) => value)})`;
}

/** Sets different values on many rows, in one statement per chunk. An undefined value leaves its column unchanged. */
export async function updateRows<Table extends keyof DB>(
  database: Database,
  table: Table,
  keyColumn: ColumnName<Table>,
  updates: [key: string, values: Updateable<DB[Table]>][],
): Promise<void> {
  for (const updateChunk of chunk(updates, UPDATE_CHUNK_SIZE)) {
    const valuesByColumn: Record<string, [string, unknown][]> = {};
    for (const [key, values] of updateChunk) {
      for (const [column, value] of Object.entries(values)) {
        if (value !== undefined)
          (valuesByColumn[column] ??= []).push([key, value]);
      }
    }
    const assignments = Object.entries(valuesByColumn).map(
      ([column, values]) => {
        const firstValue = values[0]?.[1];
        const isUniform =
          values.length === updateChunk.length &&
          values.every(([, value]) => value === firstValue);
        return sql`${sql.ref(column)} = ${isUniform ? firstValue : buildValueByKey(keyColumn, values, sql.ref(column))}`;
      },
    );
    if (assignments.length === 0) continue;
    const keys = toIdList(updateChunk.map(([key]) => key));
    await sql`UPDATE ${sql.table(table)} SET ${sql.join(assignments)} WHERE ${sql.ref(keyColumn)} IN ${keys}`.execute(
      database,
    );
  }
}

/** Adds a signed amount to `column` of each row. Amounts of one key are summed. */
export async function incrementRows<Table extends keyof DB>(
  database: Database,
  table: Table,
  keyColumn: ColumnName<Table>,
  column: ColumnName<Table>,
  increments: [key: string, amount: number][],
): Promise<void> {
  const totals = new Map<string, number>();
  for (const [key, amount] of increments)
    totals.set(key, (totals.get(key) ?? 0) + amount);
  for (const totalChunk of chunk([...totals], UPDATE_CHUNK_SIZE)) {
    const amount = buildValueByKey(keyColumn, totalChunk, sql`0`);
    const keys = toIdList(totalChunk.map(([key]) => key));
    await sql`UPDATE ${sql.table(table)} SET ${sql.ref(column)} = ${sql.ref(column)} + ${amount} WHERE ${sql.ref(keyColumn)} IN ${keys}`.execute(
      database,
    );
  }
}
