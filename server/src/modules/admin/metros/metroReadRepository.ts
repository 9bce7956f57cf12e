import type { Metro, MetroDetail } from '@noonplate/contracts';
import { type SelectQueryBuilder, sql } from 'kysely';
import type { Database } from '../../../database/connection';
import type { DB } from '../../../database/tables';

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

function selectAddresses(
  database: Database,
  metroId: string,
): SelectQueryBuilder<DB, 'addresses' | 'addressRevisions', object> {
  return database
    .selectFrom('addresses')
    .innerJoin(
      'addressRevisions',
      'addressRevisions.id',
      'addresses.revisionId',
    )
    .where('metroId', '=', metroId)
    .where('deletedAt', 'is', null);
}

export async function countCustomers(
  database: Database,
  metroId: string,
  zips: string[],
): Promise<number> {
  if (zips.length === 0) return 0;
  const { customerCount } = await selectAddresses(database, metroId)
    .select(({ fn }) =>
      fn.count('addresses.userId').distinct().as('customerCount'),
    )
    .where(sql`JSON_UNQUOTE(JSON_EXTRACT(content, '$.zip'))`, 'in', zips)
    .executeTakeFirstOrThrow();
  return Number(customerCount);
}

export function getWindowBounds(
  database: Database,
  metroId: string,
): Promise<Pick<MetroDetail, 'earliestWindowStart' | 'latestWindowEnd'>> {
  return selectAddresses(database, metroId)
    .select([
      sql<
        string | null
      >`MIN(JSON_UNQUOTE(JSON_EXTRACT(content, '$.windowStart')))`.as(
        'earliestWindowStart',
      ),
      sql<
        string | null
      >`MAX(JSON_UNQUOTE(JSON_EXTRACT(content, '$.windowEnd')))`.as(
        'latestWindowEnd',
      ),
    ])
    .executeTakeFirstOrThrow();
}
