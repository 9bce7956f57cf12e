import type { DeliveryProblem } from '@noonplate/contracts';
import { addMinutes } from 'date-fns';
import type { Transaction } from '../../database/transaction';
import {
  enqueueNotifications,
  type NewNotification,
} from '../notifications/enqueue';
import { notifyAdmins } from '../notifications/notifyAdmins';
import { getOrderCode } from '../orders/orderCodes';
import { getUser } from '../users/userRepository';
import type { AssignedOrderView } from './deliveryRepository';
import { insertProblemReport } from './problemReportRepository';

// A push that says the courier is at the door misleads when it is older than this.
const ARRIVAL_NOTICE_MINUTES = 5;

/** `adminText` follows the courier's name. It names no customer, because an admin's notifications outlast the account. */
const PROBLEM_TEXTS: Record<
  DeliveryProblem,
  { adminText: string; customerText?: string }
> = {
  access_denied: {
    adminText: "can't get into the building",
    customerText: "They can't get in. Please meet them at the entrance.",
  },
  customer_unavailable: {
    adminText: "can't reach the customer",
    customerText: "They're at your address and can't reach you.",
  },
  address_not_found: {
    adminText: "can't find the address",
    customerText: "They can't find your door. Please look out for them.",
  },
  meal_missing: { adminText: "doesn't have the meal" },
  damaged: { adminText: 'says the meal is damaged' },
  running_late: { adminText: 'is running late' },
  cannot_continue: {
    adminText: "can't finish the run. Reassign their open orders",
  },
};

export function notifyCustomerOfArrival(
  transaction: Transaction,
  order: AssignedOrderView,
  content: Pick<NewNotification, 'title' | 'text'>,
  capturedAt: Date,
): Promise<void> {
  return enqueueNotifications(
    transaction,
    [
      {
        ...content,
        userId: order.userId,
        orderId: order.id,
        kind: 'courier_arrived',
        expiresAt: addMinutes(capturedAt, ARRIVAL_NOTICE_MINUTES),
      },
    ],
    capturedAt,
  );
}

/** Stores the report. Notifies the admins, and the customer of a started order if they can solve the problem. */
export async function recordProblemReport(
  transaction: Transaction,
  order: AssignedOrderView,
  problem: DeliveryProblem,
  capturedAt: Date,
): Promise<void> {
  const { adminText, customerText } = PROBLEM_TEXTS[problem];
  const courier = await getUser(transaction, order.courierId);
  await insertProblemReport(transaction, {
    orderId: order.id,
    courierId: courier.id,
    problem,
    reportedAt: capturedAt,
  });
  await notifyAdmins(
    transaction,
    {
      kind: 'delivery_problem',
      orderId: order.id,
      title: `Problem with order ${getOrderCode(order.id)}`,
      text: `${courier.name} ${adminText}.`,
    },
    capturedAt,
  );
  if (customerText && order.state === 'out_for_delivery')
    await notifyCustomerOfArrival(
      transaction,
      order,
      { title: 'Your courier needs your help', text: customerText },
      capturedAt,
    );
}

/** For a failed order that its courier delivered while offline. */
export async function notifyOfFailedOrderHandover(
  transaction: Transaction,
  order: AssignedOrderView,
  now: Date,
): Promise<void> {
  const code = getOrderCode(order.id);
  await notifyAdmins(
    transaction,
    order.failReason === 'allergen_conflict'
      ? {
          kind: 'allergen_alert',
          orderId: order.id,
          title: `Recalled order ${code} was handed over`,
          text: 'The courier delivered it before the recall reached them. Contact the customer now.',
        }
      : {
          kind: 'delivery_problem',
          orderId: order.id,
          title: `Failed order ${code} was handed over`,
          text: 'The courier marked it delivered after it had failed. The refund stands.',
        },
    now,
  );
}
