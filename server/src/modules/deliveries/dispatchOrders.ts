import { subMinutes } from 'date-fns';
import { isEqual, shuffle } from 'es-toolkit';
import pluralize from 'pluralize';
import type { AppContext } from '../../context';
import type { Database } from '../../database/connection';
import { runTransaction, type Transaction } from '../../database/transaction';
import { indexBy } from '../../utils/collections';
import { getMetro } from '../metros/metroRepository';
import {
  enqueueNotifications,
  type NewNotification,
} from '../notifications/enqueue';
import { lockOrders } from '../orders/orderRepository';
import { computeChargeRetryTime } from '../payments/chargeTiming';
import { updateDeliveries } from './deliveryRepository';
import { listDispatchableDays } from './dispatchableDays';
import {
  type DispatchOrder,
  findPendingAttempt,
  hasOrderAwaitingLock,
  insertDeliveries,
  listAssignedOrders,
  listDispatchOrders,
  listOnDutyCouriers,
  listPaidOrders,
  lockMetroCouriers,
  type MetroDate,
} from './dispatchRepository';
import { planDispatch, type RunPlan } from './planDispatch';
import { runInTimeSlices } from './routing/runInTimeSlices';
import { getDeliveryWindow } from './travelModel';

// A leased attempt older than this counts as a retry, which dispatch does not wait for.
const FIRST_CHARGE_TIMEOUT_MINUTES = 2;

async function isCutoffInProgress(
  database: Database,
  day: MetroDate,
  now: Date,
): Promise<boolean> {
  if (await hasOrderAwaitingLock(database, day, now)) return true;
  const attempt = await findPendingAttempt(
    database,
    day,
    subMinutes(now, FIRST_CHARGE_TIMEOUT_MINUTES),
  );
  if (!attempt?.dueAt) return false;
  const isUnsent = isEqual(attempt.dueAt, attempt.createdAt);
  // Only a lease moves `dueAt` beyond the retry time.
  const isLeased = attempt.dueAt > computeChargeRetryTime(attempt, now);
  return isUnsent || isLeased;
}

/** Locks the rows that `plans` depend on, and returns whether they still match `inputOrders`. */
async function validatePlans(
  transaction: Transaction,
  day: MetroDate,
  plans: RunPlan[],
  inputOrders: DispatchOrder[],
): Promise<boolean> {
  const plannedOrders = plans.flatMap(plan =>
    plan.assignments.map(({ order }) => order),
  );
  const orderIds = plannedOrders.map(order => order.id);
  const courierIds = plans.map(plan => plan.courier.userId);
  await lockMetroCouriers(transaction, day.metroId);
  await lockOrders(transaction, orderIds);
  const couriersById = indexBy(
    await listOnDutyCouriers(transaction, day.metroId),
    courier => courier.userId,
  );
  const currentOrdersById = indexBy(
    await listDispatchOrders(transaction, orderIds),
    order => order.id,
  );
  const runOrders = await listAssignedOrders(transaction, courierIds, day);
  const listRunEntries = (orders: DispatchOrder[]): unknown[] =>
    orders
      .filter(({ courierId }) => courierId && courierIds.includes(courierId))
      .map(order => [
        order.id,
        order.courierId,
        order.tripNumber,
        order.stopNumber,
      ]);
  return (
    plans.every(({ courier }) =>
      isEqual(courier, couriersById.get(courier.userId)),
    ) &&
    isEqual(listRunEntries(inputOrders), listRunEntries(runOrders)) &&
    plannedOrders.every(({ id, courierId }) => {
      const current = currentOrdersById.get(id);
      return (
        current?.courierId === courierId &&
        current.departedAt === null &&
        (courierId !== null || current.state !== 'failed')
      );
    })
  );
}

function buildRunNotification({
  courier,
  assignments,
}: RunPlan): NewNotification {
  const addedCount = assignments.filter(
    ({ order }) => order.courierId === null,
  ).length;
  const text = `You have ${pluralize('new order', addedCount, true)} to pick up at the kitchen.`;
  // Duty lasts overnight, so a run's first plan can reach a courier on a day off.
  const isFirstPlan =
    addedCount === assignments.length && assignments[0]?.stopNumber === 1;
  return {
    userId: courier.userId,
    kind: 'run_updated',
    orderId: null,
    title: isFirstPlan ? 'Your run is ready' : 'Your run was updated',
    text: isFirstPlan ? `${text} Not working today? Go off duty.` : text,
  };
}

/** Returns the number of orders added to the runs. */
export async function storeAssignments(
  transaction: Transaction,
  plans: RunPlan[],
): Promise<number> {
  const additions = plans.flatMap(({ courier, assignments }) =>
    assignments
      .filter(({ order }) => order.courierId === null)
      .map(({ order, ...values }) => ({
        ...values,
        orderId: order.id,
        date: order.date,
        courierId: courier.userId,
        windowEndAt: getDeliveryWindow(order).end,
      })),
  );
  await insertDeliveries(transaction, additions);
  await updateDeliveries(
    transaction,
    plans
      .flatMap(plan => plan.assignments)
      .filter(({ order }) => order.courierId !== null)
      .map(({ order, ...values }) => [order.id, values]),
  );
  return additions.length;
}

async function storePlans(
  transaction: Transaction,
  plans: RunPlan[],
  now: Date,
): Promise<number> {
  const addedCount = await storeAssignments(transaction, plans);
  await enqueueNotifications(transaction, plans.map(buildRunNotification), now);
  return addedCount;
}

async function dispatchDay(
  { database, clock }: AppContext,
  day: MetroDate,
): Promise<number> {
  const now = clock.now();
  if (await isCutoffInProgress(database, day, now)) return 0;
  const couriers = await listOnDutyCouriers(database, day.metroId);
  if (couriers.length === 0) return 0;
  const metro = await getMetro(database, day.metroId);
  const kitchen = { lat: metro.kitchenLat, lng: metro.kitchenLng };
  const orders = await listPaidOrders(database, day);
  const plans = await runInTimeSlices(
    planDispatch({ kitchen, couriers, orders, now }),
  );
  if (plans.length === 0) return 0;
  // Stale plans are discarded, and the next poll plans the day again.
  return runTransaction(database, async transaction =>
    (await validatePlans(transaction, day, plans, orders))
      ? storePlans(transaction, plans, clock.now())
      : 0,
  );
}

/** Assigns one sector of each metro's paid, unassigned orders to its on-duty couriers. Returns the number assigned. */
export async function dispatchOrders(context: AppContext): Promise<number> {
  let assignedCount = 0;
  // In random order, so that concurrent workers mostly solve different metros.
  for (const day of shuffle(await listDispatchableDays(context)))
    assignedCount += await dispatchDay(context, day);
  return assignedCount;
}
