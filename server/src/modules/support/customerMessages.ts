import {
  SUPPORT_LIMITS,
  type SupportMessageRequest,
  type SupportThread,
  type SupportThreadRequest,
} from '@noonplate/contracts';
import type { AppContext } from '../../context';
import type { Database } from '../../database/connection';
import { runTransaction, type Transaction } from '../../database/transaction';
import { ApiError } from '../../errors';
import { normalizeOptionalText } from '../../utils/text';
import { getTracking } from '../deliveries/getTracking';
import { claimIdempotencyKey } from '../idempotency/idempotencyRepository';
import { notifyAdmins } from '../notifications/notifyAdmins';
import { getCustomerOrder, getToday } from '../orders/orderReads';
import type { Actor } from '../users/types';
import { lockActiveUser } from '../users/userRepository';
import {
  composeAutomaticReply,
  describeOrder,
  mentionsAllergicReaction,
} from './automaticReply';
import {
  clearUnreadReply,
  countWaitingThreads,
  getThreadIdByRequestKey,
  getThreadView,
  insertMessage,
  insertThread,
  listThreadMessages,
  type MessageRecord,
  type ThreadView,
  updateThread,
} from './supportRepository';
import { getThread } from './threadReads';

/** Holds no personal data, because an admin's notifications outlast the customer's account. */
const URGENT_NOTIFICATION = {
  kind: 'support_urgent',
  orderId: null,
  title: 'Urgent: possible allergic reaction',
  text: 'A customer is waiting for an answer. Their message is at the top of Support.',
} as const;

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

function assertMessageLimits(
  { status, statusChangedAt }: ThreadView,
  messages: MessageRecord[],
): void {
  const { threadMessageCount, unansweredMessageCount } = SUPPORT_LIMITS;
  if (messages.length >= threadMessageCount)
    throw new ApiError(
      'thread_full',
      `the thread has reached ${threadMessageCount} messages`,
    );
  const unansweredMessages = messages.filter(
    ({ fromRole, createdAt }) =>
      fromRole === 'customer' && createdAt >= statusChangedAt,
  );
  if (
    status === 'waiting' &&
    unansweredMessages.length >= unansweredMessageCount
  )
    throw new ApiError(
      'too_many_unanswered_messages',
      `a thread can have at most ${unansweredMessageCount} unanswered messages`,
    );
}

async function appendCustomerMessage(
  transaction: Transaction,
  thread: ThreadView,
  { text, orderId }: SupportMessageRequest,
  orderDescription: string | null,
  now: Date,
): Promise<void> {
  const earlierMessages = await listThreadMessages(transaction, thread.id);
  assertMessageLimits(thread, earlierMessages);
  const reportsReaction =
    mentionsAllergicReaction(text) ||
    (thread.topic === 'allergic_reaction' && !thread.isUrgent);
  const isUrgent = thread.isUrgent || reportsReaction;
  const message = { threadId: thread.id, createdAt: now };
  await updateThread(transaction, thread.id, {
    isUrgent,
    status: 'waiting',
    statusChangedAt: thread.status === 'waiting' ? thread.statusChangedAt : now,
    orderId: orderId ?? thread.orderId,
    lastMessageId: await insertMessage(transaction, {
      ...message,
      fromRole: 'customer',
      text: normalizeOptionalText(text) ?? '',
      orderId: orderId ?? null,
    }),
  });
  const { waitingThreadCount } = SUPPORT_LIMITS;
  const startsWaiting =
    thread.status !== 'waiting' || earlierMessages.length === 0;
  if (
    startsWaiting &&
    (await countWaitingThreads(transaction, thread.userId, isUrgent)) >
      waitingThreadCount
  )
    throw new ApiError(
      'too_many_waiting_threads',
      `a customer can have at most ${waitingThreadCount} waiting threads`,
    );
  if (isUrgent && (startsWaiting || !thread.isUrgent))
    await notifyAdmins(transaction, URGENT_NOTIFICATION, now);
  const reply = composeAutomaticReply(
    orderDescription,
    reportsReaction,
    earlierMessages,
    now,
  );
  if (reply !== null)
    await insertMessage(transaction, {
      ...message,
      fromRole: 'agent',
      isAutomatic: true,
      text: reply,
    });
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
