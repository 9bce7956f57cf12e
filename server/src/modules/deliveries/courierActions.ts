import type { CourierFailReason, CourierOrder } from '@noonplate/contracts';
import type { AppContext } from '../../context';
import { runTransaction, type Transaction } from '../../database/transaction';
import { ApiError, requireFound } from '../../errors';
import { failOrders } from '../billing/failOrders';
import { lockOrders, type OrderRecord } from '../orders/orderRepository';
import { assertTransition } from '../orders/orderStates';
import { removePhoto, storePhoto } from '../photos/photoFiles';
import { getCourierOrder } from './courierRun';
import { findDelivery, updateDeliveries } from './deliveryRepository';
import { markDelivered, markOutForDelivery } from './deliveryTransitions';

interface AssignedOrder {
  transaction: Transaction;
  order: OrderRecord;
  proofPhotoKey: string | null;
  now: Date;
}

/** Runs `operation` under the order's lock, if the order is assigned to this courier. */
function withAssignedOrder<T>(
  context: AppContext,
  courierId: string,
  orderId: string,
  operation: (assignedOrder: AssignedOrder) => Promise<T>,
): Promise<T> {
  return runTransaction(context.database, async transaction => {
    const order = requireFound(
      (await lockOrders(transaction, [orderId]))[0],
      `order ${orderId}`,
    );
    const { proofPhotoKey } = requireFound(
      await findDelivery(transaction, courierId, orderId),
      `order ${orderId}`,
    );
    return operation({
      transaction,
      order,
      proofPhotoKey,
      now: context.clock.now(),
    });
  });
}

export async function startDelivery(
  context: AppContext,
  courierId: string,
  orderId: string,
): Promise<CourierOrder> {
  await withAssignedOrder(
    context,
    courierId,
    orderId,
    async ({ transaction, order, now }) => {
      if (order.state !== 'out_for_delivery')
        await markOutForDelivery(transaction, [order], courierId, now);
    },
  );
  return getCourierOrder(context, courierId, orderId);
}

/** Replaces an earlier photo of the same order. */
export async function saveProofPhoto(
  context: AppContext,
  courierId: string,
  orderId: string,
  content: Buffer,
): Promise<CourierOrder> {
  requireFound(
    await findDelivery(context.database, courierId, orderId),
    `order ${orderId}`,
  );
  const photoKey = await storePhoto(context.photoStore, 'proofs', content);
  let unusedKey: string | null = photoKey;
  try {
    unusedKey = await withAssignedOrder(
      context,
      courierId,
      orderId,
      async ({ transaction, order, proofPhotoKey }) => {
        if (order.state !== 'out_for_delivery')
          throw new ApiError(
            'invalid_state',
            `state must be out_for_delivery, found ${order.state}`,
          );
        await updateDeliveries(transaction, [
          [orderId, { proofPhotoKey: photoKey }],
        ]);
        return proofPhotoKey;
      },
    );
  } catch (error) {
    // After any other error the commit may have succeeded, so the file stays.
    if (!(error instanceof ApiError)) unusedKey = null;
    throw error;
  } finally {
    if (unusedKey !== null)
      await removePhoto(context.photoStore, 'proofs', unusedKey);
  }
  return getCourierOrder(context, courierId, orderId);
}

export async function completeDelivery(
  context: AppContext,
  courierId: string,
  orderId: string,
): Promise<CourierOrder> {
  await withAssignedOrder(
    context,
    courierId,
    orderId,
    async ({ transaction, order, proofPhotoKey, now }) => {
      if (order.state === 'delivered') return;
      assertTransition(order.state, 'delivered');
      if (proofPhotoKey === null)
        throw new ApiError(
          'photo_required',
          `order ${orderId} has no proof photo`,
        );
      await markDelivered(transaction, [order], courierId, now);
    },
  );
  return getCourierOrder(context, courierId, orderId);
}

export async function failDelivery(
  context: AppContext,
  courierId: string,
  orderId: string,
  reason: CourierFailReason,
): Promise<CourierOrder> {
  await withAssignedOrder(
    context,
    courierId,
    orderId,
    async ({ transaction, order, now }) => {
      if (order.failReason !== reason)
        await failOrders(transaction, [{ order, reason }], courierId, now);
    },
  );
  return getCourierOrder(context, courierId, orderId);
}
