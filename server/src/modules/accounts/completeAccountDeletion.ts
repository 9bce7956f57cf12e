import type { AppContext } from '../../context';
import { runTransaction, type Transaction } from '../../database/transaction';
import { requireFound } from '../../errors';
import { eraseAdminNotes } from '../adminLog/adminLogRepository';
import { deleteUserTokens } from '../auth/tokenRepository';
import { eraseAddresses } from '../customers/addressRepository';
import {
  deletePreferences,
  lockPreferences,
} from '../customers/preferenceRepository';
import { eraseDeliveryData } from '../deliveries/eraseDeliveryData';
import { deleteIdempotencyKeys } from '../idempotency/idempotencyRepository';
import { eraseNotificationData } from '../notifications/erasureRepository';
import { eraseCards } from '../payments/cardRepository';
import { refundCashBalance } from '../payments/refundCashBalance';
import { eraseRatingData } from '../ratings/erasureRepository';
import { deleteSupportThreads } from '../support/supportRepository';
import {
  getUserIncludingDeleted,
  lockUser,
  updateUser,
} from '../users/userRepository';
import { deleteWaitlistEntries } from '../waitlist/waitlistRepository';
import { expireAllCoins } from '../wallet/coinExpiry';
import {
  claimReadyDeletion,
  hasOutstandingWork,
  markDeletionCompleted,
} from './deletionRepository';

/** Orders, stars and ledger rows stay, without anything that identifies the customer. */
async function erasePersonalData(
  { photoStore }: AppContext,
  transaction: Transaction,
  userId: string,
): Promise<void> {
  const user = await getUserIncludingDeleted(transaction, userId);
  // A later row with the same email or phone does not belong to this account.
  const deletedAt = requireFound(user.deletedAt, `deletedAt of user ${userId}`);
  await deleteUserTokens(transaction, userId);
  await deletePreferences(transaction, userId);
  await eraseAddresses(transaction, userId);
  await eraseCards(transaction, userId);
  await eraseRatingData(transaction, userId);
  await eraseNotificationData(transaction, user, deletedAt);
  await deleteSupportThreads(transaction, userId);
  await deleteIdempotencyKeys(transaction, userId);
  await eraseAdminNotes(transaction, userId);
  await deleteWaitlistEntries(transaction, user.email, deletedAt);
  await eraseDeliveryData(transaction, photoStore, userId);
  // Neither placeholder is valid input, so neither can collide with a real email or code.
  await updateUser(transaction, userId, {
    name: 'Deleted customer',
    email: `deleted-${userId}`,
    referralCode: `-${userId}`,
    phone: null,
    passwordHash: null,
    zip: null,
  });
}

/** Refunds and erases one deleted account. Returns the number completed. */
export function completeAccountDeletion(context: AppContext): Promise<number> {
  return runTransaction(context.database, async transaction => {
    const userId = await claimReadyDeletion(transaction);
    if (userId === undefined) return 0;
    await lockUser(transaction, userId);
    await lockPreferences(transaction, [userId]);
    if (await hasOutstandingWork(transaction, userId)) return 0;
    const now = context.clock.now();
    const unrefundedCents = await refundCashBalance(transaction, userId, now);
    await expireAllCoins(transaction, userId, now);
    await erasePersonalData(context, transaction, userId);
    await markDeletionCompleted(transaction, userId, unrefundedCents, now);
    return 1;
  });
}
