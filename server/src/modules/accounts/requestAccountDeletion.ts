import type { Reauthentication, User } from '@noonplate/contracts';
import type { AppContext } from '../../context';
import { generateCode } from '../../utils/codes';
import { enforceRateLimit } from '../auth/rateLimits';
import { type Requester, runReauthenticated } from '../auth/reauthentication';
import { deleteUserTokens } from '../auth/tokenRepository';
import { lockPreferences } from '../customers/preferenceRepository';
import { deleteSchedule } from '../customers/scheduleRepository';
import { enqueueMessages } from '../notifications/enqueue';
import { getEarliestLocalDate } from '../orders/currentDay';
import { lockOrdersFromDate } from '../orders/orderRepository';
import { isOrderOpen } from '../orders/orderStates';
import { applyOrderChanges } from '../orders/orderWrites';
import { endReferralsOfDeletedUser } from '../rewards/referrals';
import { markUserDeleted } from '../users/userRepository';
import { insertDeletion } from './deletionRepository';
import { getProfile } from './getProfile';

// After the erasure, this code is the only proof of a claim to the remaining balance.
const PAYOUT_REFERENCE_LENGTH = 8;

function formatConfirmation(payoutReference: string): string {
  return [
    'We closed your account and canceled your upcoming meals. Once any meal in progress is done, we erase your personal data and refund your cash balance to your card.',
    `If part of the balance doesn't reach your card within 10 days, reply to this email and mention reference ${payoutReference}. We keep no way to contact you.`,
  ].join('\n\n');
}

/** Closes the account at once. `completeAccountDeletion` refunds and erases it. */
export function requestAccountDeletion(
  context: AppContext,
  requester: Requester,
  credentials: Reauthentication,
): Promise<User> {
  const { userId } = requester;
  return runReauthenticated(
    context,
    requester,
    credentials,
    async (transaction, { email }) => {
      // An unverified email can sign up again at once, and each deletion mails it.
      await enforceRateLimit(context, transaction, [
        'deletionsPerEmail',
        email,
      ]);
      await lockPreferences(transaction, [userId]);
      const orders = await lockOrdersFromDate(
        transaction,
        [userId],
        getEarliestLocalDate(context.clock.now()),
      );
      const now = context.clock.now();
      await markUserDeleted(transaction, userId, now);
      await deleteUserTokens(transaction, userId);
      await deleteSchedule(transaction, userId);
      await endReferralsOfDeletedUser(transaction, userId);
      const payoutReference = generateCode(PAYOUT_REFERENCE_LENGTH);
      await insertDeletion(transaction, userId, payoutReference);
      await enqueueMessages(
        transaction,
        [
          {
            channel: 'mail',
            userId,
            kind: 'account_deleted',
            title: 'Your Noonplate account is deleted',
            text: formatConfirmation(payoutReference),
          },
        ],
        now,
      );
      await applyOrderChanges(
        transaction,
        orders
          .filter(order => isOrderOpen(order, now))
          .map(order => ({
            order,
            patch: { state: 'cancelled', skipReason: null },
          })),
        userId,
        now,
      );
      return getProfile(transaction, userId);
    },
  );
}
