import type { AllergenDismissal } from '@noonplate/contracts';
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
  allergenDismissals: AllergenDismissal[];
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

export type DishState = Pick<
  DishRecord,
  'content' | 'allergenDismissals' | 'isActive'
>;

export function insertDishRevision(
  database: Database,
  content: DishContent,
): Promise<string> {
  return insertRow(database, 'dishRevisions', {
    content: JSON.stringify(content),
  });
}

export async function insertDish(
  database: Database,
  {
    allergenDismissals = [],
    ...dish
  }: Pick<DishRecord, 'metroId' | 'chefId'> &
    Partial<Omit<DishState, 'content'>>,
  content: DishContent,
): Promise<string> {
  const revisionId = await insertDishRevision(database, content);
  return insertRow(database, 'dishes', {
    ...dish,
    revisionId,
    allergenDismissals: JSON.stringify(allergenDismissals),
  });
}

/** Returns the new revision's id. */
export async function reviseDish(
  database: Database,
  dish: DishRecord,
  { content, allergenDismissals, isActive }: DishState,
): Promise<string> {
  const revisionId = await insertDishRevision(database, content);
  await database
    .updateTable('dishes')
    .set({
      revisionId,
      isActive,
      allergenDismissals: JSON.stringify(allergenDismissals),
      version: dish.version + 1,
    })
    .where('id', '=', dish.id)
    .execute();
  return revisionId;
}
