import type { Rating, RatingRequest } from '@noonplate/contracts';
import { uniq } from 'es-toolkit';
import type { AppContext } from '../../context';
import { runTransaction } from '../../database/transaction';
import { ApiError, requireFound } from '../../errors';
import { normalizeOptionalText } from '../../utils/text';
import { lockCustomerOrderBy } from '../orders/orderRepository';
import { replanAfterTasteChange } from '../planning/replanAfterTasteChange';
import {
  addToRatingTotals,
  findRating,
  insertRating,
} from './ratingRepository';

export async function rateOrder(
  context: AppContext,
  userId: string,
  { orderId, stars, tags = [], comment }: RatingRequest,
): Promise<Rating> {
  const rating = await runTransaction(context.database, async transaction => {
    const { state, dishId } = requireFound(
      await lockCustomerOrderBy(transaction, userId, 'id', orderId),
      `order ${orderId}`,
    );
    if (state !== 'delivered' || dishId === null)
      throw new ApiError(
        'invalid_state',
        `state must be delivered, found ${state}`,
      );
    if (await findRating(transaction, orderId))
      throw new ApiError(
        'already_rated',
        `order ${orderId} already has a rating`,
      );
    const record = {
      orderId,
      userId,
      dishId,
      stars,
      tags: uniq(tags),
      comment: normalizeOptionalText(comment),
      createdAt: context.clock.now(),
    };
    await insertRating(transaction, record);
    await addToRatingTotals(transaction, dishId, 1, stars);
    return record;
  });
  await replanAfterTasteChange(context, userId);
  return { ...rating, createdAt: rating.createdAt.toISOString() };
}
