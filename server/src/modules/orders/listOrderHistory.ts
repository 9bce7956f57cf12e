import {
  type HistoryQuery,
  LIMITS,
  type Order,
  type Page,
} from '@noonplate/contracts';
import type { AppContext } from '../../context';
import { mapPage, toPage } from '../../database/pagination';
import { listHistoryViews } from './historyRepository';
import { toCustomerOrder } from './toOrder';

export async function listOrderHistory(
  context: AppContext,
  userId: string,
  { cursor, limit = LIMITS.pageSize.default }: HistoryQuery,
): Promise<Page<Order>> {
  const views = await listHistoryViews(
    context.database,
    userId,
    context.clock.now(),
    cursor,
    limit + 1,
  );
  return mapPage(
    toPage(views, limit, view => view.date),
    view => toCustomerOrder(context, view),
  );
}
