import type { Page, PageQuery } from '@noonplate/contracts';
import type { Insertable, Selectable, Updateable } from 'kysely';
import type { Database } from '../../database/connection';
import { toIdList } from '../../database/idList';
import { readPage } from '../../database/pagination';
import type { Referrals } from '../../database/tables';
import type { Transaction } from '../../database/transaction';

type ReferralRecord = Selectable<Referrals>;

export async function insertReferral(
  database: Database,
  referral: Insertable<Referrals>,
): Promise<void> {
  await database.insertInto('referrals').values(referral).execute();
}

export function lockPendingReferrals(
  transaction: Transaction,
  inviteeIds: string[],
): Promise<ReferralRecord[]> {
  return transaction
    .selectFrom('referrals')
    .selectAll()
    .where('inviteeId', 'in', toIdList(inviteeIds))
    .where('state', '=', 'pending')
    .forUpdate()
    .execute();
}

export async function updatePendingReferrals(
  transaction: Transaction,
  column: 'inviteeId' | 'referrerId',
  userId: string,
  values: Updateable<Referrals>,
): Promise<void> {
  await transaction
    .updateTable('referrals')
    .set(values)
    .where(column, '=', userId)
    .where('state', '=', 'pending')
    .execute();
}

export function readReferralPage(
  database: Database,
  referrerId: string,
  page: PageQuery,
): Promise<Page<ReferralRecord & { name: string; deletedAt: Date | null }>> {
  const query = database
    .selectFrom('referrals')
    .innerJoin('users', 'users.id', 'referrals.inviteeId')
    .selectAll('referrals')
    .select(['name', 'deletedAt'])
    .where('referrals.referrerId', '=', referrerId);
  return readPage(query, 'referrals.id', page);
}
