import { PLANNED_STATES } from '@noonplate/contracts';
import { differenceInMinutes } from 'date-fns';
import type { AppContext } from '../../context';
import { runTransaction, type Transaction } from '../../database/transaction';
import { getRequired, indexBy } from '../../utils/collections';
import { toInstant } from '../../utils/time';
import { listDishesBy } from '../catalog/dishRepository';
import { isDishEligible } from '../catalog/findDishConflicts';
import { listPreferences } from '../customers/preferenceRepository';
import { enqueueNotifications } from '../notifications/enqueue';
import {
  claimOrdersPastCutoff,
  getSubtotalCents,
  listOrderAddresses,
  type OrderPatch,
  type OrderRecord,
} from '../orders/orderRepository';
import {
  applyOrderChanges,
  buildSkipPatch,
  type OrderChange,
} from '../orders/orderWrites';
import {
  insertPendingAttempts,
  type NewPaymentAttempt,
} from '../payments/attemptRepository';
import { listDefaultCards } from '../payments/cardRepository';
import { debitOrders } from '../wallet/orderDebits';
import {
  buildCutoffSkipNotification,
  type CutoffSkipReason,
} from './billingNotifications';
import { listRemovedMenuEntries } from './cutoffRepository';
import { enqueueReceipts } from './enqueueReceipts';
import { failOrders, type OrderFailure } from './failOrders';

const BATCH_SIZE = 500;
const MIN_LEAD_TIME_MINUTES = 60;

interface ValidatedOrders {
  accepted: {
    order: OrderRecord;
    addressRevisionId: string;
    dishRevisionId: string;
  }[];
  rejected: { order: OrderRecord; skipReason: CutoffSkipReason }[];
}

async function validateOrders(
  transaction: Transaction,
  orders: OrderRecord[],
  now: Date,
): Promise<ValidatedOrders> {
  const userIds = orders.map(order => order.userId);
  const preferencesByUserId = indexBy(
    await listPreferences(transaction, userIds),
    preferences => preferences.userId,
  );
  const addressesByOrderId = indexBy(
    await listOrderAddresses(
      transaction,
      orders.map(order => order.id),
    ),
    address => address.orderId,
  );
  const dishesById = indexBy(
    await listDishesBy(
      transaction,
      'id',
      new Set(orders.flatMap(order => order.dishId ?? [])),
    ),
    dish => dish.id,
  );
  // The revalidation that a menu edit queues leaves an order unchanged once its cutoff has passed.
  const removedEntries = await listRemovedMenuEntries(transaction, orders);

  const result: ValidatedOrders = { accepted: [], rejected: [] };
  for (const order of orders) {
    const {
      revisionId,
      isServed,
      content: address,
    } = getRequired(addressesByOrderId, order.id);
    const dish = getRequired(dishesById, order.dishId);
    if (!isServed) {
      result.rejected.push({ order, skipReason: 'metro_inactive' });
    } else if (
      differenceInMinutes(
        toInstant(order.date, address.windowEnd, address.timezone),
        now,
      ) < MIN_LEAD_TIME_MINUTES
    ) {
      result.rejected.push({ order, skipReason: 'service_outage' });
    } else if (
      !isDishEligible(
        dish.content,
        getRequired(preferencesByUserId, order.userId),
      )
    ) {
      result.rejected.push({ order, skipReason: 'no_safe_meal' });
    } else if (
      removedEntries.some(
        ({ date, dishId }) => dishId === dish.id && date === order.date,
      )
    ) {
      result.rejected.push({ order, skipReason: 'sold_out' });
    } else {
      result.accepted.push({
        order,
        addressRevisionId: revisionId,
        dishRevisionId: dish.revisionId,
      });
    }
  }
  return result;
}

async function lockAndDebitOrders(
  transaction: Transaction,
  accepted: ValidatedOrders['accepted'],
  hasPaymentGateway: boolean,
  now: Date,
): Promise<void> {
  const amounts = accepted.map(({ order }) => ({
    orderId: order.id,
    userId: order.userId,
    subtotalCents: getSubtotalCents(order),
  }));
  const splitsByOrderId = await debitOrders(transaction, amounts, now);
  const cardsByUserId = indexBy(
    await listDefaultCards(
      transaction,
      amounts.map(amount => amount.userId),
    ),
    card => card.userId,
  );

  const changes: OrderChange[] = [];
  const paidOrders: OrderRecord[] = [];
  const attempts: NewPaymentAttempt[] = [];
  const failures: OrderFailure[] = [];
  for (const { order, addressRevisionId, dishRevisionId } of accepted) {
    const split = getRequired(splitsByOrderId, order.id);
    const card = cardsByUserId.get(order.userId);
    const patch: OrderPatch = {
      state: 'locked',
      paymentStatus: split.cardCents === 0 ? 'paid' : 'pending',
      addressRevisionId,
      dishRevisionId,
      ...split,
    };
    changes.push({ order, patch });
    const lockedOrder = { ...order, ...patch };
    if (split.cardCents === 0) paidOrders.push(lockedOrder);
    else if (!hasPaymentGateway)
      failures.push({ order: lockedOrder, reason: 'payments_unavailable' });
    else if (card)
      attempts.push({
        userId: order.userId,
        orderId: order.id,
        providerToken: card.providerToken,
        amountCents: split.cardCents,
      });
    else failures.push({ order: lockedOrder, reason: 'no_card' });
  }
  await applyOrderChanges(transaction, changes, null, now);
  await insertPendingAttempts(transaction, attempts, now);
  await enqueueReceipts(transaction, paidOrders, now);
  await failOrders(transaction, failures, null, now);
}

/**
 * The cutoff job: locks one batch of due orders, debits coins and cash, and stores the card attempts,
 * which `settlePendingPayments` sends. Returns the batch size.
 */
export function lockDueOrders({
  database,
  clock,
  paymentGateway,
}: AppContext): Promise<number> {
  return runTransaction(database, async transaction => {
    const now = clock.now();
    const orders = await claimOrdersPastCutoff(
      transaction,
      PLANNED_STATES,
      now,
      BATCH_SIZE,
    );
    if (orders.length === 0) return 0;
    const { accepted, rejected } = await validateOrders(
      transaction,
      orders,
      now,
    );
    await lockAndDebitOrders(
      transaction,
      accepted,
      paymentGateway !== null,
      now,
    );
    await enqueueNotifications(
      transaction,
      rejected.map(({ order, skipReason }) =>
        buildCutoffSkipNotification(order, skipReason),
      ),
      now,
    );
    await applyOrderChanges(
      transaction,
      rejected.map(({ order, skipReason }) => ({
        order,
        patch: buildSkipPatch(skipReason),
      })),
      null,
      now,
    );
    return orders.length;
  });
}
