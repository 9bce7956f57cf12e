import type { SupportCreditRequest, SupportThread } from '@noonplate/contracts';
import type { AppContext } from '../../context';
import { runTransaction, type Transaction } from '../../database/transaction';
import { requireFound } from '../../errors';
import { formatMoney } from '../../utils/format';
import { recordAdminAction } from '../adminLog/adminLogRepository';
import { creditOrders } from '../billing/creditOrders';
import { claimIdempotencyKey } from '../idempotency/idempotencyRepository';
import { getOrderCode } from '../orders/orderCodes';
import { lockCustomerOrderBy } from '../orders/orderRepository';
import { findOrderView } from '../orders/orderViewRepository';
import { lockActiveUser } from '../users/userRepository';
import {
  type AgentRequest,
  appendAgentMessage,
  runAgentAction,
} from './agentActions';
import { insertThread, type ThreadView } from './supportRepository';

async function applyCredit(
  transaction: Transaction,
  adminId: string,
  thread: Pick<ThreadView, 'id' | 'userId'>,
  { orderId, amountCents }: SupportCreditRequest,
  now: Date,
): Promise<void> {
  const { userId } = thread;
  const order = requireFound(
    await lockCustomerOrderBy(transaction, userId, 'id', orderId),
    `order ${orderId}`,
  );
  await creditOrders(transaction, [{ order, amountCents }], now);
  const amount = formatMoney(amountCents);
  await appendAgentMessage(
    transaction,
    thread,
    { text: `We added ${amount} to your wallet.`, orderId },
    now,
  );
  await recordAdminAction(
    transaction,
    {
      adminId,
      customerId: userId,
      action: 'order_credited',
      summary: `Credited ${amount} for order ${getOrderCode(orderId)}`,
    },
    now,
  );
}

/** Leaves the thread's status unchanged: a credit does not answer the customer's question. */
export function creditOrderInThread(
  context: AppContext,
  request: AgentRequest,
  credit: SupportCreditRequest,
): Promise<SupportThread> {
  return runAgentAction(
    context,
    request,
    ['support_credit', credit.orderId, credit.amountCents],
    (transaction, thread, now) =>
      applyCredit(transaction, request.admin.id, thread, credit, now),
  );
}

/** Announces the credit in a new, closed thread, which a customer message reopens. */
export async function creditOrder(
  { database, clock }: AppContext,
  { admin, requestKey }: Omit<AgentRequest, 'threadId'>,
  credit: SupportCreditRequest,
): Promise<void> {
  const { orderId, amountCents } = credit;
  const { userId } = requireFound(
    await findOrderView(database, orderId),
    `order ${orderId}`,
  );
  await runTransaction(database, async transaction => {
    await lockActiveUser(transaction, userId);
    const now = clock.now();
    const isFirstRequest = await claimIdempotencyKey(
      transaction,
      { userId: admin.id, requestKey },
      ['order_credit', orderId, amountCents],
      now,
    );
    if (!isFirstRequest) return;
    const id = await insertThread(transaction, {
      userId,
      orderId,
      topic: 'payment',
      status: 'closed',
      statusChangedAt: now,
    });
    await applyCredit(transaction, admin.id, { id, userId }, credit, now);
  });
}
