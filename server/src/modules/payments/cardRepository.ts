import type { Insertable, Selectable } from 'kysely';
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
