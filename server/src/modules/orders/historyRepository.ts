import type { Database } from '../../database/connection';
import { type OrderView, selectOrderViews } from './orderViewRepository';

/** Reads cancelled orders and those past their cutoff, backward along the `user_date` index. */
export function listHistoryViews(
  database: Database,
  userId: string,
  now: Date,
  beforeDate: string | undefined,
  limit: number,
): Promise<OrderView[]> {
  const query = selectOrderViews(database)
    .where('orders.userId', '=', userId)
    .where('orders.state', '!=', 'skipped')
    .where(builder =>
      builder.or([
        builder('orders.state', '=', 'cancelled'),
        builder('orders.cutoffAt', '<=', now),
      ]),
    )
    .orderBy('orders.date', 'desc')
    .limit(limit);
  return (
    beforeDate ? query.where('orders.date', '<', beforeDate) : query
  ).execute();
}
