import type { Insertable, Selectable, Updateable } from 'kysely';
import { insertRow } from '../../database/batchWrites';
import type { Database } from '../../database/connection';
import { toIdList } from '../../database/idList';
import type { Users } from '../../database/tables';
import type { Transaction } from '../../database/transaction';
import { requireFound } from '../../errors';

export type UserRecord = Selectable<Users>;

export function insertUser(
  database: Database,
  user: Insertable<Users>,
): Promise<string> {
  return insertRow(database, 'users', user);
}

export function findUserBy(
  database: Database,
  column: 'id' | 'email' | 'phone' | 'referralCode',
  value: string,
): Promise<UserRecord | undefined> {
  return database
    .selectFrom('users')
    .selectAll()
    .where(column, '=', value)
    .where('deletedAt', 'is', null)
    .executeTakeFirst();
}

export function listUsers(
  database: Database,
  userIds: string[],
): Promise<UserRecord[]> {
  return database
    .selectFrom('users')
    .selectAll()
    .where('id', 'in', toIdList(userIds))
    .execute();
}

export async function getUser(
  database: Database,
  userId: string,
): Promise<UserRecord> {
  return requireFound(
    await findUserBy(database, 'id', userId),
    `user ${userId}`,
  );
}

/** Serializes writes that depend on a user's other rows, such as choosing a default. */
export async function lockUser(
  transaction: Transaction,
  userId: string,
): Promise<void> {
  await transaction
    .selectFrom('users')
    .select('id')
    .where('id', '=', userId)
    .forUpdate()
    .execute();
}

/** Throws if the account was deleted after the request was authenticated, so no write follows the erasure. */
export async function lockActiveUser(
  transaction: Transaction,
  userId: string,
): Promise<void> {
  await lockUser(transaction, userId);
  await getUser(transaction, userId);
}

export async function updateUser(
  database: Database,
  userId: string,
  values: Updateable<Users>,
): Promise<void> {
  await database
    .updateTable('users')
    .set(values)
    .where('id', '=', userId)
    .execute();
}

/** Another account can use the email and phone from now on. The row keeps both for a meal in progress. */
export function markUserDeleted(
  database: Database,
  userId: string,
  deletedAt: Date,
): Promise<void> {
  return updateUser(database, userId, { deletedAt, deletionId: userId });
}

export function getUserIncludingDeleted(
  database: Database,
  userId: string,
): Promise<UserRecord> {
  return database
    .selectFrom('users')
    .selectAll()
    .where('id', '=', userId)
    .executeTakeFirstOrThrow();
}
