import {
  CUTOFF_LOCAL_TIME,
  formatReminder,
  REMINDER_LEAD_TIME_MS,
} from '@noonplate/contracts';
import { addMinutes, subHours } from 'date-fns';
import type { AppContext } from '../../context';
import { runTransaction } from '../../database/transaction';
import { getRequired } from '../../utils/collections';
import {
  formatLocalTime,
  formatMoney,
  formatWeekday,
} from '../../utils/format';
import { enqueueNotifications, type NewNotification } from './enqueue';
import {
  claimDueScan,
  deleteReminders,
  getDishNames,
  insertReminders,
  insertScan,
  listNextCutoffs,
  listUnremindedOrders,
  type ReminderOrder,
  updateScan,
} from './reminderRepository';

const BATCH_SIZE = 1000;
/** A later pass finds the orders that were planned or restored behind the cursor. */
const RESCAN_INTERVAL_MINUTES = 10;
/** Exceeds any zone difference, so an order that moves to a later cutoff is not reminded again. */
const RETENTION_HOURS = 12;

function buildReminder(
  order: ReminderOrder,
  dishName: string,
  cutoffAt: Date,
): NewNotification {
  return {
    userId: order.userId,
    orderId: order.id,
    kind: 'meal_reminder',
    ...formatReminder({
      weekday: formatWeekday(order.date),
      dishName,
      quantity: order.quantity,
      subtotal: formatMoney(order.quantity * order.unitPriceCents),
      cutoffTime: formatLocalTime(CUTOFF_LOCAL_TIME),
    }),
    expiresAt: cutoffAt,
  };
}

/**
 * Reminds one batch of the planned orders whose cutoff is within the lead time, and returns its size.
 * Each cutoff has one scan row, which holds the cursor and whose lock excludes other workers.
 */
export async function enqueueDueReminders(
  { database, clock }: AppContext,
  batchSize = BATCH_SIZE,
): Promise<number> {
  const startTime = clock.now();
  const dueCutoffs = (await listNextCutoffs(database, startTime)).filter(
    cutoffAt =>
      cutoffAt.getTime() - startTime.getTime() <= REMINDER_LEAD_TIME_MS,
  );
  if (dueCutoffs.length === 0) return 0;
  for (const cutoffAt of dueCutoffs)
    await insertScan(database, cutoffAt, startTime);

  return runTransaction(database, async transaction => {
    const now = clock.now();
    const scan = await claimDueScan(transaction, now);
    if (!scan) return 0;
    const { cutoffAt } = scan;
    const orders = await listUnremindedOrders(transaction, scan, batchSize);
    const dishNames = await getDishNames(
      transaction,
      new Set(orders.map(order => order.dishId)),
    );
    await insertReminders(transaction, orders, cutoffAt);
    await enqueueNotifications(
      transaction,
      orders.map(order =>
        buildReminder(order, getRequired(dishNames, order.dishId), cutoffAt),
      ),
      now,
    );
    // An incomplete batch ends the pass.
    const lastOrderId = orders[batchSize - 1]?.id;
    await updateScan(transaction, {
      cutoffAt,
      lastOrderId: lastOrderId ?? '0',
      dueAt:
        lastOrderId === undefined
          ? addMinutes(now, RESCAN_INTERVAL_MINUTES)
          : scan.dueAt,
    });
    return orders.length;
  });
}

export function deleteExpiredReminders({
  database,
  clock,
}: AppContext): Promise<number> {
  return deleteReminders(
    database,
    subHours(clock.now(), RETENTION_HOURS),
    BATCH_SIZE,
  );
}
