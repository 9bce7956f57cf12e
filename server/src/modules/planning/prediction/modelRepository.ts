import { sql } from 'kysely';
import { insertRows } from '../../../database/batchWrites';
import type { Database } from '../../../database/connection';
import { toIdList } from '../../../database/idList';
import type { Transaction } from '../../../database/transaction';
import { getRequired } from '../../../utils/collections';
import type { ModelRating, RatingModel } from './ratingModel';

/** Gives each metro without a model row one that is due at `dueAt`. */
export async function insertMissingModels(
  database: Database,
  dueAt: Date,
): Promise<void> {
  const metros = await database
    .selectFrom('metros')
    .leftJoin('ratingModels', 'ratingModels.metroId', 'metros.id')
    .select('metros.id')
    .where('ratingModels.metroId', 'is', null)
    .execute();
  if (metros.length > 0)
    await database
      .insertInto('ratingModels')
      .ignore()
      .values(metros.map(metro => ({ metroId: metro.id, dueAt })))
      .execute();
}

export function claimDueModel(
  transaction: Transaction,
  now: Date,
): Promise<{ metroId: string } | undefined> {
  return transaction
    .selectFrom('ratingModels')
    .select('metroId')
    .where('dueAt', '<=', now)
    .limit(1)
    .forUpdate()
    .skipLocked()
    .executeTakeFirst();
}

/** Yields each customer's ratings of the metro's dishes, reading `pageSize` rows at a time. */
export async function* streamRatingsByRater(
  database: Database,
  metroId: string,
  pageSize: number,
): AsyncGenerator<ModelRating[]> {
  let cursor = { userId: '0', orderId: '0' };
  let ratings: ModelRating[] = [];
  for (;;) {
    const { userId, orderId } = cursor;
    const page = await database
      .selectFrom('ratings')
      // Reading `ratings` first follows its user_id index, so no page needs a sort.
      .modifyFront(sql`STRAIGHT_JOIN`)
      .innerJoin('dishes', 'dishes.id', 'ratings.dishId')
      .select(['userId', 'orderId', 'dishId', 'stars'])
      .where('dishes.metroId', '=', metroId)
      .where(builder =>
        builder('userId', '>', userId).or(
          builder('userId', '=', userId).and('orderId', '>', orderId),
        ),
      )
      .orderBy('userId')
      .orderBy('orderId')
      .limit(pageSize)
      .execute();
    for (const rating of page) {
      if (rating.userId !== cursor.userId && ratings.length > 0) {
        yield ratings;
        ratings = [];
      }
      ratings.push(rating);
      cursor = rating;
    }
    if (page.length < pageSize) break;
  }
  if (ratings.length > 0) yield ratings;
}

export async function saveRatingModel(
  transaction: Transaction,
  metroId: string,
  { meansByMetroId, parametersByDishId }: RatingModel,
  dueAt: Date,
): Promise<void> {
  await transaction
    .updateTable('ratingModels')
    .set({ meanStars: getRequired(meansByMetroId, metroId), dueAt })
    .where('metroId', '=', metroId)
    .execute();
  await transaction
    .deleteFrom('dishFactors')
    .where('metroId', '=', metroId)
    .execute();
  await insertRows(
    transaction,
    'dishFactors',
    Array.from(parametersByDishId, ([dishId, { raterBiasSum, factors }]) => ({
      dishId,
      metroId,
      raterBiasSum,
      factors: JSON.stringify(factors),
    })),
  );
}

/** One statement reads all factors, so they never come from two training runs. */
export async function loadRatingModel(
  database: Database,
  dishIds: Iterable<string>,
): Promise<RatingModel> {
  const rows = await database
    .selectFrom('dishes')
    .innerJoin('ratingModels', 'ratingModels.metroId', 'dishes.metroId')
    .leftJoin('dishFactors', 'dishFactors.dishId', 'dishes.id')
    .select(['id', 'dishes.metroId', 'meanStars', 'raterBiasSum', 'factors'])
    .where('dishes.id', 'in', toIdList(dishIds))
    .execute();
  const model: RatingModel = {
    meansByMetroId: new Map(),
    parametersByDishId: new Map(),
  };
  for (const { id, metroId, meanStars, raterBiasSum, factors } of rows) {
    if (meanStars !== null) model.meansByMetroId.set(metroId, meanStars);
    if (raterBiasSum !== null && factors !== null)
      model.parametersByDishId.set(id, { raterBiasSum, factors });
  }
  return model;
}
