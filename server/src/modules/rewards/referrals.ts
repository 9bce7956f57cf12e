import {
  type Page,
  type PageQuery,
  type Referral,
  REFERRAL_REWARD_COINS,
  type ReferralEndReason,
} from '@noonplate/contracts';
import { intersection } from 'es-toolkit';
import type { Database } from '../../database/connection';
import { mapPage } from '../../database/pagination';
import type { Transaction } from '../../database/transaction';
import { toLocalDate } from '../../utils/time';
import { listCardHistory } from '../payments/cardRepository';
import type { Actor } from '../users/types';
import {
  getUserIncludingDeleted,
  type UserRecord,
} from '../users/userRepository';
import { grantReward } from './grantReward';
import {
  insertReferral,
  lockPendingReferrals,
  readReferralPage,
  updatePendingReferrals,
} from './referralRepository';

async function listIdentifiers(
  database: Database,
  { id, email, phone }: UserRecord,
): Promise<string[]> {
  const cards = await listCardHistory(database, id);
  return [
    `email ${email.replace(/\+[^@]*/, '')}`,
    ...(phone ? [`phone ${phone}`] : []),
    ...cards.flatMap(card => [
      `token ${card.providerToken}`,
      `fingerprint ${card.fingerprint}`,
    ]),
  ];
}

async function findEndReason(
  database: Database,
  referrerId: string,
  inviteeId: string,
): Promise<ReferralEndReason | null> {
  const referrer = await getUserIncludingDeleted(database, referrerId);
  if (referrer.deletedAt) return 'account_deleted';
  const invitee = await getUserIncludingDeleted(database, inviteeId);
  const sharedIdentifiers = intersection(
    await listIdentifiers(database, referrer),
    await listIdentifiers(database, invitee),
  );
  return sharedIdentifiers.length > 0 ? 'self_referral' : null;
}

export async function createReferral(
  transaction: Transaction,
  referrerId: string,
  inviteeId: string,
  now: Date,
): Promise<void> {
  const endReason = await findEndReason(transaction, referrerId, inviteeId);
  await insertReferral(transaction, {
    referrerId,
    inviteeId,
    createdAt: now,
    endReason,
    state: endReason ? 'expired_unqualified' : 'pending',
  });
}

/** Call it when these customers' paid orders are delivered. */
export async function qualifyReferrals(
  transaction: Transaction,
  inviteeIds: string[],
  now: Date,
): Promise<void> {
  for (const { referrerId, inviteeId } of await lockPendingReferrals(
    transaction,
    inviteeIds,
  )) {
    const endReason = await findEndReason(transaction, referrerId, inviteeId);
    await updatePendingReferrals(
      transaction,
      'inviteeId',
      inviteeId,
      endReason
        ? { state: 'expired_unqualified', endReason }
        : { state: 'qualified', qualifiedAt: now },
    );
    if (!endReason) await grantReward(transaction, referrerId, 'referral', now);
  }
}

export async function endReferralsOfDeletedUser(
  transaction: Transaction,
  userId: string,
): Promise<void> {
  for (const column of ['inviteeId', 'referrerId'] as const) {
    await updatePendingReferrals(transaction, column, userId, {
      state: 'expired_unqualified',
      endReason: 'account_deleted',
    });
  }
}

export async function listReferrals(
  database: Database,
  referrer: Actor,
  page: PageQuery,
): Promise<Page<Referral>> {
  return mapPage(
    await readReferralPage(database, referrer.id, page),
    ({ name, deletedAt, createdAt, qualifiedAt, ...referral }) => ({
      ...referral,
      inviteeName: deletedAt ? null : name.replace(/ .*/, ''),
      coins: qualifiedAt ? REFERRAL_REWARD_COINS : 0,
      signUpDate: toLocalDate(createdAt, referrer.timezone),
      qualifiedAt: qualifiedAt?.toISOString() ?? null,
    }),
  );
}
