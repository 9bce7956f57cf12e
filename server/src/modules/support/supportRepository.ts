import type { Page, PageQuery, SupportInboxQuery } from '@noonplate/contracts';
import {
  type Insertable,
  type Selectable,
  type SelectQueryBuilder,
  sql,
  type Updateable,
} from 'kysely';
import { insertRow } from '../../database/batchWrites';
import type { Database } from '../../database/connection';
import { toIdList } from '../../database/idList';
import { readOffsetPage } from '../../database/pagination';
import { buildUserSearchCondition } from '../../database/search';
import type {
  DB,
  PaymentAttempts,
  SupportMessages,
  SupportThreads,
} from '../../database/tables';
import type { Transaction } from '../../database/transaction';
import { requireFound } from '../../errors';
import type { Actor } from '../users/types';

export type MessageRecord = Selectable<SupportMessages>;
export interface ThreadView extends Selectable<SupportThreads> {
  customerName: string;
}

function selectThreads(
  database: Database,
  isSearch = false,
): SelectQueryBuilder<DB, 'supportThreads' | 'users', ThreadView> {
  return (
    database
      .selectFrom('supportThreads')
      // Starting at support_threads lets its indexes supply the sort order. A search starts at the smaller table.
      .$if(!isSearch, query => query.modifyFront(sql`STRAIGHT_JOIN`))
      .innerJoin('users', 'users.id', 'supportThreads.userId')
      .selectAll('supportThreads')
      .select('users.name as customerName')
      .where('users.deletedAt', 'is', null)
  );
}

/** An admin can read every thread, a customer only their own. */
export async function getThreadView(
  database: Database,
  reader: Actor,
  threadId: string,
): Promise<ThreadView> {
  const thread = await selectThreads(database)
    .where('supportThreads.id', '=', threadId)
    .$if(reader.role !== 'admin', query =>
      query.where('userId', '=', reader.id),
    )
    .executeTakeFirst();
  return requireFound(thread, `thread ${threadId}`);
}

export async function getThreadIdByRequestKey(
  database: Database,
  userId: string,
  requestKey: string | null,
): Promise<string> {
  const { id } = await database
    .selectFrom('supportThreads')
    .select('id')
    .where('userId', '=', userId)
    .where('requestKey', '=', requestKey)
    .orderBy('id', 'desc')
    .executeTakeFirstOrThrow();
  return id;
}

export function readCustomerThreadPage(
  database: Database,
  userId: string,
  page: PageQuery,
): Promise<Page<ThreadView>> {
  return readOffsetPage(
    selectThreads(database)
      .where('userId', '=', userId)
      .orderBy('lastMessageId', 'desc'),
    page,
  );
}

/** Waiting threads are sorted by urgency, then longest wait; the others and search results by latest message. */
export function readInboxPage(
  database: Database,
  { status = 'waiting', search = '', ...page }: SupportInboxQuery,
): Promise<Page<ThreadView>> {
  const isSearch = search.trim() !== '';
  const query = isSearch
    ? selectThreads(database, isSearch).where(buildUserSearchCondition(search))
    : selectThreads(database).where('supportThreads.status', '=', status);
  return readOffsetPage(
    status === 'waiting' && !isSearch
      ? query
          .orderBy('isUrgent', 'desc')
          .orderBy('statusChangedAt')
          .orderBy('supportThreads.id')
      : query.orderBy('lastMessageId', 'desc'),
    page,
  );
}

export async function countWaitingThreads(
  database: Database,
  userId: string,
  isUrgent: boolean,
): Promise<number> {
  const { rowCount } = await database
    .selectFrom('supportThreads')
    .select(({ fn }) => fn.countAll().as('rowCount'))
    .where(builder => builder.and({ userId, isUrgent, status: 'waiting' }))
    .executeTakeFirstOrThrow();
  return Number(rowCount);
}

export function insertThread(
  transaction: Transaction,
  thread: Insertable<SupportThreads>,
): Promise<string> {
  return insertRow(transaction, 'supportThreads', thread);
}

/** The caller holds the customer's `users` row, which is the lock of their threads. */
export async function updateThread(
  transaction: Transaction,
  threadId: string,
  values: Updateable<SupportThreads>,
): Promise<void> {
  await transaction
    .updateTable('supportThreads')
    .set(values)
    .where('id', '=', threadId)
    .execute();
}

/** Has no effect when a message later than `lastMessageId` exists. */
export async function clearUnreadReply(
  database: Database,
  threadId: string,
  lastMessageId: string,
): Promise<void> {
  await database
    .updateTable('supportThreads')
    .set({ hasUnreadReply: false })
    .where('id', '=', threadId)
    .where('lastMessageId', '=', lastMessageId)
    .execute();
}

export function insertMessage(
  transaction: Transaction,
  message: Insertable<SupportMessages>,
): Promise<string> {
  return insertRow(transaction, 'supportMessages', message);
}

export function listThreadMessages(
  database: Database,
  threadId: string,
  afterId = '0',
): Promise<MessageRecord[]> {
  return database
    .selectFrom('supportMessages')
    .selectAll()
    .where('threadId', '=', threadId)
    .where('id', '>', afterId)
    .orderBy('id')
    .execute();
}

export function listLastMessages(
  database: Database,
  threads: ThreadView[],
): Promise<MessageRecord[]> {
  const messageIds = threads.flatMap(thread => thread.lastMessageId ?? []);
  return database
    .selectFrom('supportMessages')
    .selectAll()
    .where('id', 'in', toIdList(messageIds))
    .execute();
}

export function listLatestPaymentAttempts(
  database: Database,
  userId: string,
  limit: number,
): Promise<Selectable<PaymentAttempts>[]> {
  return database
    .selectFrom('paymentAttempts')
    .selectAll()
    .where('userId', '=', userId)
    .orderBy('id', 'desc')
    .limit(limit)
    .execute();
}

/** The foreign key cascades to the messages. */
export async function deleteSupportThreads(
  transaction: Transaction,
  userId: string,
): Promise<void> {
  await transaction
    .deleteFrom('supportThreads')
    .where('userId', '=', userId)
    .execute();
}
