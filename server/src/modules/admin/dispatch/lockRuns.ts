import type { Transaction } from '../../../database/transaction';
import {
  listAssignedOrders,
  lockMetroCouriers,
  type MetroDate,
} from '../../deliveries/dispatchRepository';
import { lockOrders } from '../../orders/orderRepository';

/** Locks the metro's dispatch, `orderIds` and the couriers' runs, so that none of their trips starts before the commit. */
export async function lockRuns(
  transaction: Transaction,
  day: MetroDate,
  courierIds: string[],
  orderIds: string[] = [],
): Promise<void> {
  await lockMetroCouriers(transaction, day.metroId);
  const runOrders = await listAssignedOrders(transaction, courierIds, day);
  await lockOrders(transaction, [
    ...orderIds,
    ...runOrders.map(({ id }) => id),
  ]);
}
