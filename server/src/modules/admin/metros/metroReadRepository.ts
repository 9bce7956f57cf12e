import type { Metro, MetroDetail } from '@noonplate/contracts';
import { sql } from 'kysely';
import type { Database } from '../../../database/connection';
import { forceIndex } from '../../../database/forceIndex';

export type AddressTotals = Pick<
  MetroDetail,
  'customerCount' | 'earliestWindowStart' | 'latestWindowEnd'
>;

export async function listMetros(database: Database): Promise<Metro[]> {
  const rows = await database
    .selectFrom('metros')
    .leftJoin('serviceZips', join =>
      join
        .onRef('serviceZips.metroId', '=', 'metros.id')
        .on('serviceZips.isActive', '=', true),
    )
    .selectAll('metros')
    .select(({ fn }) => fn.count('serviceZips.zip').as('zipCount'))
    .groupBy('metros.id')
    .orderBy('metros.id')
    .execute();
  return rows.map(row => ({ ...row, zipCount: Number(row.zipCount) }));
}

/** Returns the window bounds of all the metro's addresses, and the number of its customers in `zips`. */
export function getAddressTotals(
  database: Database,
  metroId: string,
  zips: string[] = [],
): Promise<AddressTotals> {
  // The optimizer prefers `metro_id`, which does not cover the query.
  const table = forceIndex('addresses', 'metro_revision');
  return database
    .selectFrom(table)
    .modifyFront(sql`STRAIGHT_JOIN`)
    .innerJoin(
      'addressRevisions',
      'addressRevisions.id',
      'addresses.revisionId',
    )
    .select([
      sql<number>`COUNT(DISTINCT IF(JSON_VALUE(content, '$.zip') IN (${zips.length > 0 ? zips : null}), addresses.user_id, NULL))`.as(
        'customerCount',
      ),
      sql<string | null>`MIN(JSON_VALUE(content, '$.windowStart'))`.as(
        'earliestWindowStart',
      ),
      sql<string | null>`MAX(JSON_VALUE(content, '$.windowEnd'))`.as(
        'latestWindowEnd',
      ),
    ])
    .where('metroId', '=', metroId)
    .where('deletedAt', 'is', null)
    .executeTakeFirstOrThrow();
}
