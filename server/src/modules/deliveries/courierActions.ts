import { hash } from 'node:crypto';
import type {
  CourierActionRequest,
  CourierOrder,
  DeliverRequest,
  FailDeliveryRequest,
} from '@noonplate/contracts';
import { addMinutes, clamp } from 'date-fns';
import type { AppContext } from '../../context';
import { runTransaction, type Transaction } from '../../database/transaction';
import { ApiError } from '../../errors';
import { failOrders } from '../billing/failOrders';
import { claimIdempotencyKey } from '../idempotency/idempotencyRepository';
import { enqueueNotifications } from '../notifications/enqueue';
import { listOrderEvents, lockOrders } from '../orders/orderRepository';
import { assertTransition } from '../orders/orderStates';
import { listOrderViews, type OrderView } from '../orders/orderViewRepository';
import { removePhoto, storePhoto } from '../photos/photoFiles';
import { findUserBy } from '../users/userRepository';
import { getAssignedOrderView, getCourierOrder } from './courierRun';
import { updateDeliveries } from './deliveryRepository';
import { markDelivered, markOutForDelivery } from './deliveryTransitions';
import { learnDropOff } from './learnDropOff';

export interface CourierAction {
  courierId: string;
  orderId: string;
  requestKey: string | undefined;
}

// A push that says the courier is at the door misleads when it is older than this.
const ARRIVAL_NOTICE_MINUTES = 5;

type Operation = (
  transaction: Transaction,
  order: OrderView,
  now: Date,
) => Promise<void>;

/** Runs `operation` under the order's lock, if the order is assigned to this courier and the request is no repeat. */
async function runCourierAction(
  context: AppContext,
  { courierId, orderId, requestKey }: CourierAction,
  parameters: unknown[],
  operation: Operation,
): Promise<CourierOrder> {
  await runTransaction(context.database, async transaction => {
    await lockOrders(transaction, [orderId]);
    const order = await getAssignedOrderView(transaction, courierId, orderId);
    const now = context.clock.now();
    if (
      await claimIdempotencyKey(
        transaction,
        { userId: courierId, requestKey },
        [orderId, ...parameters],
        now,
      )
    )
      await operation(transaction, order, now);
  });
  return getCourierOrder(context, courierId, orderId);
}

/** A queued action reports when it happened. That time lies between the order's previous event and now. */
async function resolveCaptureTime(
  transaction: Transaction,
  order: OrderView,
  at: string | undefined,
  now: Date,
): Promise<Date> {
  if (at === undefined) return now;
  const previousEvent = (await listOrderEvents(transaction, order.id)).at(-1);
  return clamp(at, {
    start: previousEvent?.occurredAt ?? order.cutoffAt,
    end: now,
  });
}

function createStateError(order: OrderView): ApiError {
  return new ApiError(
    'invalid_state',
    `state must be out_for_delivery, found ${order.state}`,
  );
}

export function startDelivery(
  context: AppContext,
  action: CourierAction,
  { at }: CourierActionRequest,
): Promise<CourierOrder> {
  return runCourierAction(
    context,
    action,
    ['start', at],
    async (transaction, order, now) => {
      if (order.state === 'out_for_delivery') return;
      await markOutForDelivery(
        transaction,
        [order],
        action.courierId,
        await resolveCaptureTime(transaction, order, at, now),
      );
    },
  );
}

export function announceArrival(
  context: AppContext,
  action: CourierAction,
  { at }: CourierActionRequest,
): Promise<CourierOrder> {
  return runCourierAction(
    context,
    action,
    ['arrive', at],
    async (transaction, order, now) => {
      if (order.hasArrived) return;
      if (order.state !== 'out_for_delivery') throw createStateError(order);
      const arrivedAt = await resolveCaptureTime(transaction, order, at, now);
      await updateDeliveries(transaction, [[order.id, { hasArrived: true }]]);
      await enqueueNotifications(
        transaction,
        [
          {
            userId: order.userId,
            orderId: order.id,
            kind: 'courier_arrived',
            title: 'Your courier is here',
            text: 'Your meal is at the door.',
            expiresAt: addMinutes(arrivedAt, ARRIVAL_NOTICE_MINUTES),
          },
        ],
        arrivedAt,
      );
    },
  );
}

/** Replaces an earlier photo. Proof for a failed order is stored for the admin, and changes nothing else. */
export async function saveProofPhoto(
  context: AppContext,
  action: CourierAction,
  content: Buffer,
): Promise<CourierOrder> {
  const { database, photoStore } = context;
  await getAssignedOrderView(database, action.courierId, action.orderId);
  const photoKey = await storePhoto(photoStore, 'proofs', content);
  const candidateKeys = new Set([photoKey]);
  try {
    return await runCourierAction(
      context,
      action,
      ['photo', hash('sha256', content)],
      async (transaction, order) => {
        if (order.state !== 'out_for_delivery' && order.state !== 'failed')
          throw createStateError(order);
        // A deleted customer's photos may already be erased.
        if (
          order.state === 'failed' &&
          !(await findUserBy(transaction, 'id', order.userId))
        )
          throw createStateError(order);
        if (order.proofPhotoKey) candidateKeys.add(order.proofPhotoKey);
        await updateDeliveries(transaction, [
          [order.id, { proofPhotoKey: photoKey }],
        ]);
      },
    );
  } finally {
    // Whatever the outcome, only the photo that the row names is kept.
    const [stored] = await listOrderViews(database, [action.orderId]);
    for (const key of candidateKeys)
      if (key !== stored?.proofPhotoKey)
        await removePhoto(photoStore, 'proofs', key);
  }
}

export function completeDelivery(
  context: AppContext,
  action: CourierAction,
  { at, position }: DeliverRequest,
): Promise<CourierOrder> {
  return runCourierAction(
    context,
    action,
    ['deliver', at],
    async (transaction, order, now) => {
      if (order.state === 'delivered') return;
      assertTransition(order.state, 'delivered');
      if (order.proofPhotoKey === null)
        throw new ApiError(
          'photo_required',
          `order ${order.id} has no proof photo`,
        );
      await markDelivered(
        transaction,
        [order],
        action.courierId,
        await resolveCaptureTime(transaction, order, at, now),
      );
      if (position) await learnDropOff(transaction, order, position);
    },
  );
}

export function failDelivery(
  context: AppContext,
  action: CourierAction,
  { at, reason }: FailDeliveryRequest,
): Promise<CourierOrder> {
  return runCourierAction(
    context,
    action,
    ['fail', reason, at],
    async (transaction, order, now) => {
      if (order.failReason === reason) return;
      await failOrders(
        transaction,
        [{ order, reason }],
        action.courierId,
        await resolveCaptureTime(transaction, order, at, now),
      );
    },
  );
}
