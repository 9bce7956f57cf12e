import type { SupportThread } from '@noonplate/contracts';
import { truncate } from 'es-toolkit/compat';
import type { AppContext } from '../../context';
import { runTransaction, type Transaction } from '../../database/transaction';
import { ApiError } from '../../errors';
import { normalizeLine, normalizeOptionalText } from '../../utils/text';
import { recordAdminAction } from '../adminLog/adminLogRepository';
import { claimIdempotencyKey } from '../idempotency/idempotencyRepository';
import { enqueueNotifications } from '../notifications/enqueue';
import type { Actor } from '../users/types';
import { lockActiveUser } from '../users/userRepository';
import {
  getThreadView,
  insertMessage,
  type ThreadView,
  updateThread,
} from './supportRepository';
import { getThread } from './threadReads';

export interface AgentRequest {
  admin: Actor;
  threadId: string;
  requestKey?: string | undefined;
}

const NOTIFICATION_TEXT_LENGTH = 160;

/** Runs `action` under the customer's lock, once per `requestKey`. */
export async function runAgentAction(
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

export async function appendAgentMessage(
  transaction: Transaction,
  thread: Pick<ThreadView, 'id' | 'userId'>,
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
