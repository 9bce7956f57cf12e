import {
  type Rating,
  RATING_EDIT_DAYS,
  type RatingPatch,
} from '@noonplate/contracts';
import { addMilliseconds, milliseconds } from 'date-fns';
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
  updateRating,
} from './ratingRepository';

export async function editRating(
  context: AppContext,
  userId: string,
  orderId: string,
  { stars, tags, comment }: RatingPatch,
): Promise<Rating> {
  const rating = await runTransaction(context.database, async transaction => {
    requireFound(
      await lockCustomerOrderBy(transaction, userId, 'id', orderId),
      `order ${orderId}`,
    );
    const previous = requireFound(
      await findRating(transaction, orderId),
      `rating of order ${orderId}`,
    );
    const deadline = addMilliseconds(
      previous.createdAt,
      milliseconds({ days: RATING_EDIT_DAYS }),
    );
    if (context.clock.now() >= deadline)
      throw new ApiError(
        'rating_edit_expired',
        `rating of order ${orderId} was editable until ${deadline.toISOString()}`,
      );
    const record = {
      ...previous,
      stars: stars ?? previous.stars,
      tags: uniq(tags ?? previous.tags),
      comment:
        comment === undefined
          ? previous.comment
          : normalizeOptionalText(comment),
    };
    await updateRating(transaction, record);
    await addToRatingTotals(
      transaction,
      record.dishId,
      0,
      record.stars - previous.stars,
    );
    return record;
  });
  await replanAfterTasteChange(context, userId);
  return { ...rating, createdAt: rating.createdAt.toISOString() };
}
