import { hash } from 'node:crypto';
import type {
  CourierActionRequest,
  CourierOrder,
  DeliverRequest,
  DeliveryProblem,
  FailDeliveryRequest,
  ProblemReportRequest,
} from '@noonplate/contracts';
import type { AppContext } from '../../context';
import { ApiError } from '../../errors';
import { failOrders } from '../billing/failOrders';
import { assertTransition, FULFILLMENT_STATES } from '../orders/orderStates';
import { listOrderViews, type OrderView } from '../orders/orderViewRepository';
import { removePhoto, storePhoto } from '../photos/photoFiles';
import { findUserBy } from '../users/userRepository';
import { getAssignedOrderView } from './courierRun';
import {
  notifyCustomerOfArrival,
  notifyOfFailedOrderHandover,
  recordProblemReport,
} from './deliveryAlerts';
import { updateDeliveries } from './deliveryRepository';
import { markDelivered, markOutForDelivery } from './deliveryTransitions';
import { recordDropOffPoint } from './recordDropOffPoint';
import {
  type CourierAction,
  resolveCaptureTime,
  runCourierAction,
} from './runCourierAction';

/** These concern the whole run, whichever order they are reported on. */
const RUN_PROBLEMS: DeliveryProblem[] = ['running_late', 'cannot_continue'];

function createStateError(order: Pick<OrderView, 'state'>): ApiError {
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
      await notifyCustomerOfArrival(
        transaction,
        order,
        { title: 'Your courier is here', text: 'Your meal is at the door.' },
        arrivedAt,
      );
    },
  );
}

/** Leaves the order unchanged. For an order that has ended, only `RUN_PROBLEMS` are reported. */
export function reportProblem(
  context: AppContext,
  action: CourierAction,
  { at, problem }: ProblemReportRequest,
): Promise<CourierOrder> {
  return runCourierAction(
    context,
    action,
    ['report', problem, at],
    async (transaction, order, now) => {
      if (
        !RUN_PROBLEMS.includes(problem) &&
        !FULFILLMENT_STATES.includes(order.state)
      )
        return;
      await recordProblemReport(
        transaction,
        order,
        problem,
        await resolveCaptureTime(transaction, order, at, now),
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
  await getAssignedOrderView(database, action);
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

/** Refuses a failed order, after it has committed an alert to the admins. */
export async function completeDelivery(
  context: AppContext,
  action: CourierAction,
  { at, position }: DeliverRequest,
): Promise<CourierOrder> {
  const courierOrder = await runCourierAction(
    context,
    action,
    ['deliver', at],
    async (transaction, order, now) => {
      if (order.state === 'delivered') return;
      if (order.state === 'failed')
        return notifyOfFailedOrderHandover(transaction, order, now);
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
      if (position) await recordDropOffPoint(transaction, order, position);
    },
  );
  if (courierOrder.state === 'failed') throw createStateError(courierOrder);
  return courierOrder;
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
