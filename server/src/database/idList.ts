import { type RawBuilder, sql } from 'kysely';

/** The right operand of `in`. An empty list, which is a syntax error in SQL, matches nothing. */
export function toIdList(ids: Iterable<string>): RawBuilder<string> {
  const numericIds = Array.from(ids, Number);
  return sql`(${numericIds.length > 0 ? numericIds : null})`;
}
