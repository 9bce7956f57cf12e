import type {
  Page,
  PageQuery,
  SupportInbox,
  SupportInboxQuery,
  SupportMessage,
  SupportThread,
  SupportThreadSummary,
} from '@noonplate/contracts';
import type { AppContext } from '../../context';
import type { Database } from '../../database/connection';
import { mapPage } from '../../database/pagination';
import { requireFound } from '../../errors';
import { toLocalDate, toLocalTime } from '../../utils/time';
import { getOrderCode } from '../orders/orderCodes';
import type { Actor } from '../users/types';
import {
  getThreadView,
  listLastMessages,
  listThreadMessages,
  type MessageRecord,
  readCustomerThreadPage,
  readInboxPage,
  type ThreadView,
} from './supportRepository';

function toMessage(
  { timezone }: Actor,
  { userId }: ThreadView,
  message: MessageRecord,
): SupportMessage {
  return {
    ...message,
    userId,
    orderCode: message.orderId && getOrderCode(message.orderId),
    createdAt: message.createdAt.toISOString(),
    date: toLocalDate(message.createdAt, timezone),
    localTime: toLocalTime(message.createdAt, timezone),
  };
}

function toSummary(
  reader: Actor,
  thread: ThreadView,
  lastMessages: MessageRecord[],
): SupportThreadSummary {
  const lastMessage = requireFound(
    lastMessages.find(message => message.threadId === thread.id),
    `thread ${thread.id}`,
  );
  return {
    ...thread,
    statusChangedAt: thread.statusChangedAt.toISOString(),
    orderCode: thread.orderId && getOrderCode(thread.orderId),
    lastMessage: toMessage(reader, thread, lastMessage),
  };
}

async function loadSummaries(
  database: Database,
  reader: Actor,
  page: Page<ThreadView>,
): Promise<Page<SupportThreadSummary>> {
  const lastMessages = await listLastMessages(database, page.items);
  return mapPage(page, thread => toSummary(reader, thread, lastMessages));
}

export async function listCustomerThreads(
  database: Database,
  customer: Actor,
  query: PageQuery,
): Promise<Page<SupportThreadSummary>> {
  return loadSummaries(
    database,
    customer,
    await readCustomerThreadPage(database, customer.id, query),
  );
}

export async function listInboxThreads(
  { database, clock }: AppContext,
  admin: Actor,
  query: SupportInboxQuery,
): Promise<SupportInbox> {
  const page = await readInboxPage(database, query);
  return {
    ...(await loadSummaries(database, admin, page)),
    serverTime: clock.now().toISOString(),
  };
}

export async function getThread(
  database: Database,
  reader: Actor,
  threadId: string,
  afterId?: string,
): Promise<SupportThread> {
  const thread = await getThreadView(database, reader, threadId);
  const [lastMessages, messages] = await Promise.all([
    listLastMessages(database, [thread]),
    listThreadMessages(database, threadId, afterId),
  ]);
  return {
    ...toSummary(reader, thread, lastMessages),
    messages: messages.map(message => toMessage(reader, thread, message)),
  };
}
