import { type Insertable, type Selectable, sql } from 'kysely';
import { insertRow } from '../../database/batchWrites';
import type { Database } from '../../database/connection';
import { toIdList } from '../../database/idList';
import type { PaymentMethods } from '../../database/tables';

export type CardRecord = Selectable<PaymentMethods>;

export function listCards(
  database: Database,
  userId: string,
): Promise<CardRecord[]> {
  return database
    .selectFrom('paymentMethods')
    .selectAll()
    .where('userId', '=', userId)
    .where('removedAt', 'is', null)
    .orderBy('id')
    .execute();
}

export function listDefaultCards(
  database: Database,
  userIds: string[],
): Promise<CardRecord[]> {
  return database
    .selectFrom('paymentMethods')
    .selectAll()
    .where('userId', 'in', toIdList(userIds))
    .where('isDefault', '=', true)
    .execute();
}

export function insertCard(
  database: Database,
  card: Insertable<PaymentMethods>,
): Promise<string> {
  return insertRow(database, 'paymentMethods', card);
}

/** Includes removed cards. */
export function listCardHistory(
  database: Database,
  userId: string,
): Promise<CardRecord[]> {
  return database
    .selectFrom('paymentMethods')
    .selectAll()
    .where('userId', '=', userId)
    .execute();
}

export async function markCardDefault(
  database: Database,
  { id, userId }: CardRecord,
): Promise<void> {
  await database
    .updateTable('paymentMethods')
    .set({ isDefault: sql`id = ${id}` })
    .where('userId', '=', userId)
    .execute();
}

export async function markCardRemoved(
  database: Database,
  cardId: string,
  removedAt: Date,
): Promise<void> {
  await database
    .updateTable('paymentMethods')
    .set({ removedAt, isDefault: false })
    .where('id', '=', cardId)
    .execute();
}

export async function eraseCards(
  database: Database,
  userId: string,
): Promise<void> {
  await database
    .deleteFrom('paymentMethods')
    .where('userId', '=', userId)
    .execute();
  await database
    .updateTable('paymentAttempts')
    .set({ providerToken: '', requestKey: null })
    .where('userId', '=', userId)
    .execute();
}
