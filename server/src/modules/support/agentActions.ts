import type { SupportCreditRequest, SupportThread } from '@noonplate/contracts';
import { truncate } from 'es-toolkit/compat';
import type { AppContext } from '../../context';
import { runTransaction, type Transaction } from '../../database/transaction';
import { ApiError, requireFound } from '../../errors';
import { formatMoney } from '../../utils/format';
import { normalizeLine, normalizeOptionalText } from '../../utils/text';
import { recordAdminAction } from '../adminLog/adminLogRepository';
import { claimIdempotencyKey } from '../idempotency/idempotencyRepository';
import { enqueueNotifications } from '../notifications/enqueue';
import {
  getSubtotalCents,
  lockCustomerOrderBy,
  updateOrderRows,
} from '../orders/orderRepository';
import { getOrderCode } from '../orders/toOrder';
import type { Actor } from '../users/types';
import { lockActiveUser } from '../users/userRepository';
import { creditCash } from '../wallet/credits';
import {
  getThreadView,
  insertMessage,
  type ThreadView,
  updateThread,
} from './supportRepository';
import { getThread } from './threadReads';

interface AgentRequest {
  admin: Actor;
  threadId: string;
  requestKey?: string | undefined;
}

const NOTIFICATION_TEXT_LENGTH = 160;

/** Runs `action` under the customer's lock, once per `requestKey`. */
async function runAgentAction(
  { database, clock }: AppContext,
  { admin, threadId, requestKey }: AgentRequest,
  parameters: unknown[],
  action: (
    transaction: Transaction,
    thread: ThreadView,
    now: Date,
  ) => Promise<void>,
): Promise<SupportThread> {
  const { userId } = await getThreadView(database, admin, threadId);
  await runTransaction(database, async transaction => {
    await lockActiveUser(transaction, userId);
    const now = clock.now();
    const isFirstRequest = await claimIdempotencyKey(
      transaction,
      { userId: admin.id, requestKey },
      [threadId, ...parameters],
      now,
    );
    if (isFirstRequest)
      await action(
        transaction,
        await getThreadView(transaction, admin, threadId),
        now,
      );
  });
  return getThread(database, admin, threadId);
}

async function appendAgentMessage(
  transaction: Transaction,
  thread: ThreadView,
  message: { text: string; orderId: string | null },
  now: Date,
): Promise<void> {
  await updateThread(transaction, thread.id, {
    hasUnreadReply: true,
    lastMessageId: await insertMessage(transaction, {
      ...message,
      threadId: thread.id,
      fromRole: 'agent',
      createdAt: now,
    }),
  });
  await enqueueNotifications(
    transaction,
    [
      {
        userId: thread.userId,
        kind: 'support_reply',
        orderId: null,
        title: 'Support replied',
        text: truncate(normalizeLine(message.text), {
          length: NOTIFICATION_TEXT_LENGTH,
          omission: '…',
        }),
      },
    ],
    now,
  );
}

export function replyToThread(
  context: AppContext,
  request: AgentRequest,
  text: string,
): Promise<SupportThread> {
  return runAgentAction(
    context,
    request,
    ['support_reply', text],
    async (transaction, thread, now) => {
      await appendAgentMessage(
        transaction,
        thread,
        { text: normalizeOptionalText(text) ?? '', orderId: null },
        now,
      );
      await updateThread(transaction, thread.id, {
        status: 'answered',
        statusChangedAt: now,
      });
      await recordAdminAction(
        transaction,
        {
          adminId: request.admin.id,
          customerId: thread.userId,
          action: 'thread_answered',
          summary: 'Answered a support conversation',
        },
        now,
      );
    },
  );
}

export function closeThread(
  context: AppContext,
  request: AgentRequest,
  lastMessageId: string,
): Promise<SupportThread> {
  return runAgentAction(
    context,
    request,
    ['support_close'],
    async (transaction, thread, now) => {
      if (thread.status === 'closed') return;
      if (thread.lastMessageId !== lastMessageId)
        throw new ApiError(
          'thread_changed',
          `lastMessageId ${lastMessageId} is not the thread's last message`,
        );
      await updateThread(transaction, thread.id, {
        status: 'closed',
        statusChangedAt: now,
        isUrgent: false,
      });
      await recordAdminAction(
        transaction,
        {
          adminId: request.admin.id,
          customerId: thread.userId,
          action: 'thread_closed',
          summary: 'Closed a support conversation',
        },
        now,
      );
    },
  );
}

/** Leaves the thread's status unchanged: a credit does not answer the customer's question. */
export function creditOrder(
  context: AppContext,
  request: AgentRequest,
  { orderId, amountCents }: SupportCreditRequest,
): Promise<SupportThread> {
  return runAgentAction(
    context,
    request,
    ['support_credit', orderId, amountCents],
    async (transaction, thread, now) => {
      const { userId } = thread;
      const order = requireFound(
        await lockCustomerOrderBy(transaction, userId, 'id', orderId),
        `order ${orderId}`,
      );
      if (order.state !== 'delivered')
        throw new ApiError(
          'invalid_state',
          `order state must be delivered, found ${order.state}`,
        );
      const remainingCents = getSubtotalCents(order) - order.refundedCents;
      if (amountCents > remainingCents)
        throw new ApiError(
          'credit_exceeds_subtotal',
          `amountCents must be at most ${remainingCents}, received ${amountCents}`,
        );
      await updateOrderRows(transaction, [
        [orderId, { refundedCents: order.refundedCents + amountCents }],
      ]);
      await creditCash(
        transaction,
        [{ userId, type: 'refund', amountCents, orderId }],
        now,
      );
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
          adminId: request.admin.id,
          customerId: userId,
          action: 'order_credited',
          summary: `Credited ${amount} for order ${getOrderCode(orderId)}`,
        },
        now,
      );
    },
  );
}
