import type {
  Attention,
  Overview,
  UndeliverableMessage,
  UnknownPayment,
} from '@noonplate/contracts';
import { subMinutes } from 'date-fns';
import { type Expression, type SelectQueryBuilder, sql } from 'kysely';
import type { Database } from '../../../database/connection';
import type { DB } from '../../../database/tables';

// A younger pending attempt is usually still in its first gateway call.
const UNKNOWN_PAYMENT_AGE_MINUTES = 2;

export async function countRows(
  database: Database,
  query: Expression<unknown>,
): Promise<number> {
  const { rowCount } = await database
    .selectFrom(sql`${query}`.as('matches'))
    .select(sql<number>`COUNT(*)`.as('rowCount'))
    .executeTakeFirstOrThrow();
  return rowCount;
}

export function countThreadsByUrgency(
  database: Database,
): Promise<Pick<Attention, 'urgentThreadCount' | 'nonUrgentThreadCount'>> {
  return database
    .selectFrom('supportThreads')
    .modifyFront(sql`STRAIGHT_JOIN`)
    .innerJoin('users', 'users.id', 'supportThreads.userId')
    .select([
      sql<number>`COALESCE(SUM(is_urgent), 0)`.as('urgentThreadCount'),
      sql<number>`COALESCE(SUM(NOT is_urgent), 0)`.as('nonUrgentThreadCount'),
    ])
    .where('supportThreads.status', '=', 'waiting')
    .where('users.deletedAt', 'is', null)
    .executeTakeFirstOrThrow();
}

export function selectUnknownPayments(
  database: Database,
  now: Date,
): SelectQueryBuilder<DB, 'paymentAttempts' | 'users', UnknownPayment> {
  return database
    .selectFrom('paymentAttempts')
    .innerJoin('users', 'users.id', 'paymentAttempts.userId')
    .select([
      'paymentAttempts.id',
      'orderId',
      'name as customerName',
      'amountCents',
      'idempotencyKey',
      sql<boolean>`payment_attempts.status = 'abandoned'`.as('isAbandoned'),
    ])
    .where('paymentAttempts.status', 'in', ['pending', 'abandoned'])
    .where(
      'paymentAttempts.createdAt',
      '<=',
      subMinutes(now, UNKNOWN_PAYMENT_AGE_MINUTES),
    );
}

export function selectUndeliverableMessages(
  database: Database,
  now: Date,
): SelectQueryBuilder<DB, 'outboxMessages', UndeliverableMessage> {
  return (
    database
      .selectFrom('outboxMessages')
      .select([
        'id',
        'channel',
        'title',
        sql<
          string | null
        >`COALESCE(recipient, (SELECT name FROM users WHERE users.id = user_id))`.as(
          'recipient',
        ),
        sql<number>`TIMESTAMPDIFF(DAY, created_at, ${now})`.as('ageDays'),
      ])
      // Naming every queue lets MySQL use the channel_due index.
      .where('isBulk', 'in', [false, true])
      .where('channel', 'in', ['push', 'mail', 'sms'])
      .where('dueAt', 'is', null)
  );
}

export async function listMissingMenuDates(
  database: Database,
  metroId: string,
  dates: string[],
): Promise<string[]> {
  const menus = await database
    .selectFrom('menuDays')
    .select('date')
    .distinct()
    .where('metroId', '=', metroId)
    .where('date', 'in', dates)
    .where('isOffered', '=', true)
    .execute();
  return dates.filter(date => !menus.some(menu => menu.date === date));
}

export function listChefContacts(
  database: Database,
  metroId: string,
): Promise<Overview['chefs']> {
  return database
    .selectFrom('users')
    .select(['name', 'email'])
    .where('metroId', '=', metroId)
    .where('role', '=', 'chef')
    .where('users.deactivatedAt', 'is', null)
    .orderBy('name')
    .execute();
}
