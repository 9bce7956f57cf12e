import type { Transaction } from '../../database/transaction';
import { getRequired } from '../../utils/collections';
import { formatDate } from '../../utils/format';
import {
  enqueueMessages,
  enqueueNotifications,
  type NewMessage,
} from '../notifications/enqueue';
import { getOrderCode } from '../orders/orderCodes';
import { getSubtotalCents, type OrderRecord } from '../orders/orderRepository';
import { buildPaidNotification } from './billingNotifications';
import { getDishNamesByRevisionId } from './receiptRepository';

function buildReceipt(order: OrderRecord, dishName: string): NewMessage {
  const code = getOrderCode(order.id);
  const amountCents = getSubtotalCents(order);
  const paymentParts = [
    { label: 'Paid with coins', amountCents: order.coinsUsed },
    { label: 'Paid from wallet', amountCents: order.walletCents },
    { label: 'Paid by card', amountCents: order.cardCents },
  ];
  return {
    channel: 'mail',
    kind: 'receipt',
    userId: order.userId,
    orderId: order.id,
    title: `Your receipt for order ${code}`,
    text: `Thanks! Order ${code} for ${formatDate(order.date)}, ${order.date.slice(0, 4)} is paid. The total includes delivery and tax.`,
    lineItems: [
      { label: `${order.quantity} × ${dishName}`, amountCents },
      { label: 'Total', amountCents, isTotal: true },
      ...paymentParts.filter(part => part.amountCents > 0),
    ],
  };
}

/** Queues the notification and the mailed receipt of each order, which has its final split and dish revision. */
export async function enqueueReceipts(
  transaction: Transaction,
  paidOrders: OrderRecord[],
  now: Date,
): Promise<void> {
  if (paidOrders.length === 0) return;
  const dishNames = await getDishNamesByRevisionId(
    transaction,
    new Set(paidOrders.flatMap(order => order.dishRevisionId ?? [])),
  );
  await enqueueNotifications(
    transaction,
    paidOrders.map(buildPaidNotification),
    now,
  );
  await enqueueMessages(
    transaction,
    paidOrders.map(order =>
      buildReceipt(order, getRequired(dishNames, order.dishRevisionId)),
    ),
    now,
  );
}
