import type { Metro } from '@noonplate/contracts';
import type { Database } from '../../../database/connection';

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
