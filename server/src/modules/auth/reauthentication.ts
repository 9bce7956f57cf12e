import type { Reauthentication } from '@noonplate/contracts';
import type { AppContext } from '../../context';
import { runTransaction, type Transaction } from '../../database/transaction';
import { ApiError, createFieldError } from '../../errors';
import { getUser, lockUser, type UserRecord } from '../users/userRepository';
import { verifyPassword } from './passwords';
import { verifyWithinLimits } from './rateLimits';
import { type ConsumeCode, sendCode, verifyCode } from './verificationCodes';

/** The signed-in user of a request that is rate-limited. */
export interface Requester {
  userId: string;
  clientAddress: string;
}

/** Locks the user, and throws when the credentials that were verified against `user` have changed since. */
export async function lockVerifiedUser(
  transaction: Transaction,
  user: UserRecord,
): Promise<void> {
  await lockUser(transaction, user.id);
  const current = await getUser(transaction, user.id);
  for (const field of ['email', 'phone', 'passwordHash'] as const) {
    if (current[field] !== user[field])
      throw new ApiError(
        'stale_version',
        'the credentials changed during the request',
      );
  }
}

function requirePhone({ phone }: UserRecord): string {
  if (phone === null)
    throw createFieldError('code', 'invalid', 'needs an account with a phone');
  return phone;
}

export async function sendReauthenticationCode(
  context: AppContext,
  { userId, clientAddress }: Requester,
): Promise<void> {
  const recipient = requirePhone(await getUser(context.database, userId));
  await sendCode(context, {
    purpose: 'reauthentication_code',
    recipient,
    clientAddress,
  });
}

/** Verifies the password or phone code, then runs `operation` in a transaction that holds the user's lock. */
export async function runReauthenticated<T>(
  context: AppContext,
  { userId, clientAddress }: Requester,
  { password, code }: Reauthentication,
  operation: (transaction: Transaction, user: UserRecord) => Promise<T>,
): Promise<T> {
  const user = await getUser(context.database, userId);
  let consumeCode: ConsumeCode | undefined;
  if (password !== undefined) {
    // Keyed by id, so that failed sign-ins by others cannot block a signed-in user.
    const isValid = await verifyWithinLimits(
      context,
      userId,
      clientAddress,
      () => verifyPassword(user.passwordHash, password),
    );
    if (!isValid) throw createFieldError('password', 'invalid', 'is incorrect');
  } else if (code !== undefined) {
    consumeCode = await verifyCode(context, {
      purpose: 'reauthentication_code',
      recipient: requirePhone(user),
      clientAddress,
      code,
    });
  } else {
    throw createFieldError(
      user.passwordHash === null ? 'code' : 'password',
      'required',
      'is required',
    );
  }
  return runTransaction(context.database, async transaction => {
    await lockVerifiedUser(transaction, user);
    await consumeCode?.(transaction);
    return operation(transaction, user);
  });
}
