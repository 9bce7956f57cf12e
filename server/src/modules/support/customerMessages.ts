import type {
  SupportMessageRequest,
  SupportThread,
  SupportThreadRequest,
} from '@noonplate/contracts';
import type { AppContext } from '../../context';
import type { Database } from '../../database/connection';
import { runTransaction } from '../../database/transaction';
import { getTracking } from '../deliveries/getTracking';
import { claimIdempotencyKey } from '../idempotency/idempotencyRepository';
import { getCustomerOrder, getToday } from '../orders/orderReads';
import type { Actor } from '../users/types';
import { lockActiveUser } from '../users/userRepository';
import { appendCustomerMessage } from './appendCustomerMessage';
import { describeOrder } from './automaticReply';
import {
  clearUnreadReply,
  getThreadIdByRequestKey,
  getThreadView,
  insertThread,
} from './supportRepository';
import { getThread } from './threadReads';

/** Describes today's order when `orderId` is null. */
async function loadOrderDescription(
  context: AppContext,
  customer: Actor,
  orderId: string | null,
): Promise<string | null> {
  const order = orderId
    ? await getCustomerOrder(context, customer.id, orderId)
    : (await getToday(context, customer)).order;
  return (
    order &&
    describeOrder(order, await getTracking(context, customer.id, order.id))
  );
}

export async function createThread(
  context: AppContext,
  customer: Actor,
  request: SupportThreadRequest,
  requestKey: string | undefined,
): Promise<SupportThread> {
  const { text, orderId = null, topic = 'other' } = request;
  const userId = customer.id;
  const orderDescription = await loadOrderDescription(
    context,
    customer,
    orderId,
  );
  const threadId = await runTransaction(context.database, async transaction => {
    await lockActiveUser(transaction, userId);
    const now = context.clock.now();
    const isFirstRequest = await claimIdempotencyKey(
      transaction,
      { userId, requestKey },
      ['support_thread', text, orderId, topic],
      now,
    );
    if (!isFirstRequest)
      return getThreadIdByRequestKey(transaction, userId, requestKey ?? null);
    const id = await insertThread(transaction, {
      userId,
      topic,
      requestKey: requestKey ?? null,
      status: 'waiting',
      statusChangedAt: now,
    });
    const thread = await getThreadView(transaction, customer, id);
    await appendCustomerMessage(
      transaction,
      thread,
      request,
      orderDescription,
      now,
    );
    return id;
  });
  return getThread(context.database, customer, threadId);
}

/** Reopens a closed thread. */
export async function sendCustomerMessage(
  context: AppContext,
  customer: Actor,
  threadId: string,
  request: SupportMessageRequest,
  requestKey: string | undefined,
): Promise<SupportThread> {
  const { database, clock } = context;
  const { orderId } = await getThreadView(database, customer, threadId);
  const orderDescription = await loadOrderDescription(
    context,
    customer,
    request.orderId ?? orderId,
  );
  await runTransaction(database, async transaction => {
    await lockActiveUser(transaction, customer.id);
    const now = clock.now();
    const isFirstRequest = await claimIdempotencyKey(
      transaction,
      { userId: customer.id, requestKey },
      ['support_message', threadId, request.text, request.orderId],
      now,
    );
    if (!isFirstRequest) return;
    const thread = await getThreadView(transaction, customer, threadId);
    await appendCustomerMessage(
      transaction,
      thread,
      request,
      orderDescription,
      now,
    );
  });
  return getThread(database, customer, threadId);
}

export async function markThreadRead(
  database: Database,
  customer: Actor,
  threadId: string,
  lastMessageId: string,
): Promise<SupportThread> {
  const thread = await getThreadView(database, customer, threadId);
  await clearUnreadReply(database, thread.id, lastMessageId);
  return getThread(database, customer, threadId);
}
