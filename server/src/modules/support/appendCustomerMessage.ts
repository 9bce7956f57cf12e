import {
  SUPPORT_LIMITS,
  type SupportMessageRequest,
} from '@noonplate/contracts';
import type { Transaction } from '../../database/transaction';
import { ApiError } from '../../errors';
import { normalizeOptionalText } from '../../utils/text';
import { notifyAdmins } from '../notifications/notifyAdmins';
import {
  composeAutomaticReply,
  mentionsAllergicReaction,
} from './automaticReply';
import {
  countWaitingThreads,
  insertMessage,
  listThreadMessages,
  type MessageRecord,
  type ThreadView,
  updateThread,
} from './supportRepository';

/** Holds no personal data, because an admin's notifications outlast the customer's account. */
const URGENT_NOTIFICATION = {
  kind: 'support_urgent',
  orderId: null,
  title: 'Urgent: possible allergic reaction',
  text: 'A customer is waiting for an answer. Their message is at the top of Support.',
} as const;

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

export async function appendCustomerMessage(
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
