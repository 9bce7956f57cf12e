import { OVERDUE_LOCAL_TIME } from '@noonplate/contracts';
import { subHours } from 'date-fns';
import type { AppContext } from '../../context';
import { runTransaction } from '../../database/transaction';
import { getNextOccurrence, shiftDate, toLocalDate } from '../../utils/time';
import { failOrders } from '../billing/failOrders';
import { listMetroTimezones } from '../metros/metroRepository';
import { lockOrders } from '../orders/orderRepository';
import { FULFILLMENT_STATES } from '../orders/orderStates';
import { listOverdueOrderIds } from './deliveryRepository';

// Less than the shortest time from a cutoff to the next OVERDUE_LOCAL_TIME, across zones and daylight saving.
const MIN_OVERDUE_HOURS = 18;
const BATCH_SIZE = 500;

/** Returns the earliest date whose orders are not overdue. */
function getFirstNonOverdueDate(now: Date, timezone: string): string {
  const nextDeadline = getNextOccurrence(now, OVERDUE_LOCAL_TIME, timezone);
  return shiftDate(toLocalDate(nextDeadline, timezone), -1);
}

/** Fails and refunds one batch of the orders still undelivered on the next morning. Returns the batch size. */
export async function failOverdueOrders({
  database,
  clock,
}: AppContext): Promise<number> {
  const now = clock.now();
  const metros = await listMetroTimezones(database);
  if (metros.length === 0) return 0;
  const orderIds = await listOverdueOrderIds(
    database,
    metros.map(({ id, timezone }) => ({
      metroId: id,
      date: getFirstNonOverdueDate(now, timezone),
    })),
    subHours(now, MIN_OVERDUE_HOURS),
    BATCH_SIZE,
  );
  if (orderIds.length === 0) return 0;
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
  return orderIds.length;
}
