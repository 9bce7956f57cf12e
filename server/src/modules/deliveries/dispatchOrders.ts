import { partition } from 'es-toolkit';
import type { AppContext } from '../../context';
import { runTransaction, type Transaction } from '../../database/transaction';
import { getRequired, indexBy } from '../../utils/collections';
import { assignStops } from './assignStops';
import { lockOnDutyCourierIds } from './courierRepository';
import {
  insertDeliveries,
  listDispatchableDays,
  listPaidOrders,
  type MetroDate,
  updateDeliveries,
} from './deliveryRepository';

async function dispatchDay(
  transaction: Transaction,
  day: MetroDate,
): Promise<number> {
  const courierIds = await lockOnDutyCourierIds(transaction, day.metroId);
  const orders = (await listPaidOrders(transaction, day)).filter(
    order => order.courierId !== null || order.state !== 'failed',
  );
  const ordersById = indexBy(orders, order => order.id);
  const changedAssignments = assignStops(orders, courierIds).filter(
    ({ orderId, stopNumber }) =>
      getRequired(ordersById, orderId).stopNumber !== stopNumber,
  );
  const [additions, moves] = partition(
    changedAssignments,
    ({ orderId }) => getRequired(ordersById, orderId).courierId === null,
  );
  await insertDeliveries(
    transaction,
    additions.map(assignment => ({
      ...assignment,
      date: day.date,
      tripNumber: 1,
      plannedAt: getRequired(ordersById, assignment.orderId).cutoffAt,
    })),
  );
  await updateDeliveries(
    transaction,
    moves.map(({ orderId, stopNumber }) => [orderId, { stopNumber }]),
  );
  return additions.length;
}

/** Assigns the paid, unassigned orders to their metros' on-duty couriers. Returns the number assigned. */
export async function dispatchOrders({
  database,
}: AppContext): Promise<number> {
  let assignedCount = 0;
  for (const day of await listDispatchableDays(database)) {
    assignedCount += await runTransaction(database, transaction =>
      dispatchDay(transaction, day),
    );
  }
  return assignedCount;
}
