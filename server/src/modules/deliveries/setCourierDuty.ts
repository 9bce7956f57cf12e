import type { CourierRun } from '@noonplate/contracts';
import type { AppContext } from '../../context';
import { runTransaction, type Transaction } from '../../database/transaction';
import { ApiError } from '../../errors';
import { toLocalDate } from '../../utils/time';
import { lockOrders } from '../orders/orderRepository';
import { IN_KITCHEN_STATES } from '../orders/orderStates';
import type { Actor } from '../users/types';
import { getUser } from '../users/userRepository';
import { updateCourier } from './courierRepository';
import { getCourierRun } from './courierRun';
import { deleteDeliveries, selectRunStops } from './deliveryRepository';

type Courier = Pick<Actor, 'id' | 'metroId' | 'timezone'>;

/** Going off duty returns the unstarted orders to dispatch. */
async function applyDuty(
  transaction: Transaction,
  courier: Courier,
  isOnDuty: boolean,
  now: Date,
): Promise<void> {
  await updateCourier(transaction, courier.id, { isOnDuty });
  if (isOnDuty) return;
  const stops = await selectRunStops(transaction, {
    courierId: courier.id,
    date: toLocalDate(now, courier.timezone),
  });
  const orders = await lockOrders(
    transaction,
    stops.map(stop => stop.id),
  );
  await deleteDeliveries(
    transaction,
    courier.id,
    orders.filter(order => IN_KITCHEN_STATES.includes(order.state)),
  );
}

/** For an admin's change. A courier who cannot sign in is never put on duty, since dispatch would assign them orders. */
export async function setCourierDuty(
  transaction: Transaction,
  courier: Courier,
  isOnDuty: boolean,
  now: Date,
): Promise<void> {
  if (isOnDuty && !(await getUser(transaction, courier.id)).passwordHash)
    throw new ApiError(
      'invitation_not_accepted',
      `courier ${courier.id} has not accepted the invitation`,
    );
  await applyDuty(transaction, courier, isOnDuty, now);
}

export async function changeOwnDuty(
  context: AppContext,
  courier: Courier,
  isOnDuty: boolean,
): Promise<CourierRun> {
  await runTransaction(context.database, transaction =>
    applyDuty(transaction, courier, isOnDuty, context.clock.now()),
  );
  return getCourierRun(context, courier);
}
