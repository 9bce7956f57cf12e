import { LIMITS, type Page, type PageQuery } from '@noonplate/contracts';
import { type SelectQueryBuilder, sql, type StringReference } from 'kysely';

/** Reads one page in descending order of `idColumn`, which the rows must select as `id`. */
export async function readPage<
  Schema,
  Table extends keyof Schema,
  Row extends { id: string },
>(
  query: SelectQueryBuilder<Schema, Table, Row>,
  idColumn: StringReference<Schema, Table>,
  { cursor, limit = LIMITS.pageSize.default }: PageQuery,
): Promise<Page<Row>> {
  const remainder =
    cursor === undefined
      ? query
      : query.where(sql.ref(idColumn), '<', Number(cursor));
  const rows = (await remainder
    .orderBy(sql.ref(idColumn), 'desc')
    .limit(limit + 1)
    .execute()) as Row[];
  return toPage(rows, limit, row => row.id);
}

/** `rows` must be read with `limit + 1`: the extra row shows that another page exists. */
export function toPage<Row>(
  rows: Row[],
  limit: number,
  getCursor: (row: Row) => string,
): Page<Row> {
  const items = rows.slice(0, limit);
  const lastItem = items.at(-1);
  return {
    items,
    nextCursor: lastItem && rows.length > limit ? getCursor(lastItem) : null,
  };
}

/** For a list whose sort key changes while it is read, so that only a row offset can serve as the cursor. */
export async function readOffsetPage<Schema, Table extends keyof Schema, Row>(
  query: SelectQueryBuilder<Schema, Table, Row>,
  { cursor = '0', limit = LIMITS.pageSize.default }: PageQuery,
): Promise<Page<Row>> {
  const rows = (await query
    .limit(limit + 1)
    .offset(Number(cursor))
    .execute()) as Row[];
  return toPage(rows, limit, () => String(Number(cursor) + limit));
}

export function mapPage<Input, Output>(
  page: Page<Input>,
  mapItem: (item: Input) => Output,
): Page<Output> {
  return { items: page.items.map(mapItem), nextCursor: page.nextCursor };
}

/** Wraps a list whose length is bounded by a limit. */
export function toSinglePage<T>(items: T[]): Page<T> {
  return { items, nextCursor: null };
}
