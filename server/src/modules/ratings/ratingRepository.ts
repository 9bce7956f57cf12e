import type { Selectable } from 'kysely';
import type { Ratings } from '../../database/tables';
import type { Transaction } from '../../database/transaction';

type RatingRecord = Selectable<Ratings>;

export function findRating(
  transaction: Transaction,
  orderId: string,
): Promise<RatingRecord | undefined> {
  return transaction
    .selectFrom('ratings')
    .selectAll()
    .where('orderId', '=', orderId)
    .executeTakeFirst();
}

export async function insertRating(
  transaction: Transaction,
  rating: RatingRecord,
): Promise<void> {
  await transaction
    .insertInto('ratings')
    .values({ ...rating, tags: JSON.stringify(rating.tags) })
    .execute();
}

export async function updateRating(
  transaction: Transaction,
  { orderId, stars, tags, comment }: RatingRecord,
): Promise<void> {
  await transaction
    .updateTable('ratings')
    .set({ stars, tags: JSON.stringify(tags), comment })
    .where('orderId', '=', orderId)
    .execute();
}

export async function addToRatingTotals(
  transaction: Transaction,
  dishId: string,
  ratingCount: number,
  starSum: number,
): Promise<void> {
  await transaction
    .insertInto('dishRatingTotals')
    .values({ dishId, ratingCount, starSum })
    .onDuplicateKeyUpdate(builder => ({
      ratingCount: builder('ratingCount', '+', ratingCount),
      starSum: builder('starSum', '+', starSum),
    }))
    .execute();
}
