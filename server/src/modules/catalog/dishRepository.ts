import { insertRow } from '../../database/batchWrites';
import type { DishContent } from '../../database/columnTypes';
import type { Database } from '../../database/connection';
import { toIdList } from '../../database/idList';

export interface DishRecord {
  id: string;
  metroId: string;
  chefId: string;
  revisionId: string;
  isActive: boolean;
  version: number;
  content: DishContent;
  ratingCount: number;
  starSum: number;
}

export function listDishesBy(
  database: Database,
  column: 'id' | 'metroId',
  values: Iterable<string>,
): Promise<DishRecord[]> {
  return database
    .selectFrom('dishes')
    .innerJoin('dishRevisions', 'dishRevisions.id', 'dishes.revisionId')
    .leftJoin('dishRatingTotals', 'dishRatingTotals.dishId', 'dishes.id')
    .selectAll('dishes')
    .select(builder => [
      'content',
      builder.fn.coalesce('ratingCount', builder.lit(0)).as('ratingCount'),
      builder.fn.coalesce('starSum', builder.lit(0)).as('starSum'),
    ])
    .where(`dishes.${column}`, 'in', toIdList(values))
    .execute();
}

export async function insertDish(
  database: Database,
  owner: Pick<DishRecord, 'metroId' | 'chefId'>,
  content: DishContent,
): Promise<string> {
  const revisionId = await insertRow(database, 'dishRevisions', {
    content: JSON.stringify(content),
  });
  return insertRow(database, 'dishes', { ...owner, revisionId });
}
