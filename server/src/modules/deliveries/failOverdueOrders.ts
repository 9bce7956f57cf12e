import { subHours } from 'date-fns';
import { chunk } from 'es-toolkit';
import type { AppContext } from '../../context';
import { runTransaction } from '../../database/transaction';
import { shiftDate, toInstant } from '../../utils/time';
import { failOrders } from '../billing/failOrders';
import { lockOrders } from '../orders/orderRepository';
import { FULFILLMENT_STATES } from '../orders/orderStates';
import { listUnfinishedOrders } from './deliveryRepository';

const OVERDUE_LOCAL_TIME = '06:00';
// Less than the shortest time from a cutoff to the next OVERDUE_LOCAL_TIME, across zones and daylight saving.
const MIN_OVERDUE_HOURS = 18;
const BATCH_SIZE = 500;

/** Fails and refunds the orders still undelivered on the next morning. Returns their number. */
export async function failOverdueOrders({
  database,
  clock,
}: AppContext): Promise<number> {
  const now = clock.now();
  const candidates = await listUnfinishedOrders(
    database,
    subHours(now, MIN_OVERDUE_HOURS),
  );
  const overdueIds = candidates
    .filter(
      ({ date, timezone }) =>
        now >= toInstant(shiftDate(date, 1), OVERDUE_LOCAL_TIME, timezone),
    )
    .map(order => order.id);
  for (const orderIds of chunk(overdueIds, BATCH_SIZE)) {
    await runTransaction(database, async transaction => {
      const orders = (await lockOrders(transaction, orderIds)).filter(order =>
        FULFILLMENT_STATES.includes(order.state),
      );
      await failOrders(
        transaction,
        orders.map(order => ({ order, reason: 'not_delivered' })),
        null,
        now,
      );
    });
  }
  return overdueIds.length;
}
