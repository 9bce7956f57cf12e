import type { Transaction } from '../../database/transaction';
import { enqueueMessages } from '../notifications/enqueue';
import type { UserRecord } from '../users/userRepository';

const TITLES = {
  email_changed: 'Your Noonplate email was changed',
  password_changed: 'Your Noonplate password was changed',
  password_reset: 'Your Noonplate password was reset',
  phone_changed: 'Your Noonplate account has a new phone number',
  phone_removed: 'Your phone number was removed from Noonplate',
};

export type CredentialChange = keyof typeof TITLES;

/**
 * Mails the address in `previousUser`, the row before the change. The text omits the new email
 * and phone, because a mistyped address belongs to someone else.
 */
export function enqueueSecurityNotice(
  transaction: Transaction,
  previousUser: UserRecord,
  change: CredentialChange,
  now: Date,
): Promise<void> {
  const { id: userId, email: recipient } = previousUser;
  const advice =
    change === 'email_changed'
      ? `reply to this email right away and mention reference ${userId}. This address no longer signs in to the account.`
      : 'open the app, tap "Forgot your password?" and set a new one, which signs everyone else out. Then check the phone number under Account, Settings.';
  return enqueueMessages(
    transaction,
    [
      {
        channel: 'mail',
        recipient,
        userId,
        kind: 'security_notice',
        title: TITLES[change],
        text: `${TITLES[change]}. If that was you, there's nothing more to do.\n\nIf it wasn't, ${advice}`,
      },
    ],
    now,
  );
}
