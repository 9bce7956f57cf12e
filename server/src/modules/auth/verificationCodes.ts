import { randomInt, timingSafeEqual } from 'node:crypto';
import { VERIFICATION_CODE_MINUTES } from '@noonplate/contracts';
import { addMinutes } from 'date-fns';
import type { AppContext } from '../../context';
import { runTransaction, type Transaction } from '../../database/transaction';
import { ApiError } from '../../errors';
import { enqueueMessages } from '../notifications/enqueue';
import { findUserBy, type UserRecord } from '../users/userRepository';
import {
  type CodeHashes,
  deleteCode,
  lockCode,
  replaceCode,
} from './codeRepository';
import { computeKeyedHash } from './keyedHash';
import { enforceMessageLimits, verifyWithinLimits } from './rateLimits';

const CODE_LENGTH = 6;
const MAX_ATTEMPT_COUNT = 5;

const MESSAGES_BY_PURPOSE = {
  phone_code: { channel: 'sms', codeName: 'code' },
  reauthentication_code: {
    channel: 'sms',
    codeName: 'code to confirm an account change',
  },
  password_reset_code: { channel: 'mail', codeName: 'password reset code' },
} as const;

interface CodeTarget {
  purpose: keyof typeof MESSAGES_BY_PURPOSE;
  /** A normalized email, or a phone number in E.164 form. */
  recipient: string;
  clientAddress: string;
}

interface CodeAttempt extends CodeTarget {
  code: string;
  /** The request field that holds `code`. */
  field?: string;
  errorCode?: 'invalid_input' | 'invalid_credentials';
}

/** Deletes a verified code, or throws when it was used meanwhile. A rollback leaves the code usable. */
export type ConsumeCode = (transaction: Transaction) => Promise<void>;

function hashCode(
  context: AppContext,
  { purpose, recipient }: CodeTarget,
  code: string,
): CodeHashes {
  return {
    keyHash: computeKeyedHash(context, purpose, recipient),
    codeHash: computeKeyedHash(
      context,
      purpose,
      recipient,
      code.replace(/\D/g, ''),
    ),
  };
}

/** Staff set their first password only through an invitation. */
function canResetPassword(user: UserRecord | undefined): boolean {
  return (
    !!user &&
    !user.deactivatedAt &&
    (user.role === 'customer' || user.passwordHash !== null)
  );
}

/** Replaces the recipient's earlier code. An email without an account gets the same response, but no mail. */
export async function sendCode(
  context: AppContext,
  target: CodeTarget,
): Promise<void> {
  const { purpose, recipient, clientAddress } = target;
  const { channel, codeName } = MESSAGES_BY_PURPOSE[purpose];
  if (channel === 'sms' && !context.smsSender)
    throw new ApiError('sms_unavailable', 'no smsSender is configured');
  await enforceMessageLimits(context, purpose, recipient, clientAddress);
  const user = await findUserBy(
    context.database,
    channel === 'sms' ? 'phone' : 'email',
    recipient,
  );
  const code = String(randomInt(10 ** CODE_LENGTH)).padStart(CODE_LENGTH, '0');
  await runTransaction(context.database, async transaction => {
    const now = context.clock.now();
    const expiresAt = addMinutes(now, VERIFICATION_CODE_MINUTES);
    await replaceCode(transaction, {
      ...hashCode(context, target, code),
      failureCount: 0,
      expiresAt,
    });
    if (channel === 'mail' && !canResetPassword(user)) return;
    const message = {
      channel,
      recipient,
      userId: user?.id ?? null,
      kind: purpose,
      title: `Your Noonplate ${codeName}`,
      text: `${code} is your Noonplate ${codeName}. It works for ${VERIFICATION_CODE_MINUTES} minutes. Never share it. If you didn't ask for it, ignore this message.`,
      expiresAt,
    };
    await enqueueMessages(transaction, [message], now);
  });
}

/** Has its own transaction, so that a failure stays counted when the request is refused. */
function checkCodeAttempt(
  { database, clock }: AppContext,
  { keyHash, codeHash }: CodeHashes,
): Promise<boolean> {
  return runTransaction(database, async transaction => {
    const stored = await lockCode(transaction, keyHash);
    if (
      !stored ||
      stored.expiresAt <= clock.now() ||
      stored.failureCount >= MAX_ATTEMPT_COUNT
    )
      return false;
    if (timingSafeEqual(stored.codeHash, codeHash)) return true;
    await replaceCode(transaction, {
      ...stored,
      failureCount: stored.failureCount + 1,
    });
    return false;
  });
}

/** Throws unless the code is valid. Call the result in the transaction that the code authorizes. */
export async function verifyCode(
  context: AppContext,
  { code, field = 'code', errorCode = 'invalid_input', ...target }: CodeAttempt,
): Promise<ConsumeCode> {
  const hashes = hashCode(context, target, code);
  const error = new ApiError(
    errorCode,
    `${field} is incorrect, expired or already used`,
    { [field]: 'invalid' },
  );
  const isValid = await verifyWithinLimits(
    context,
    `${target.purpose}:${target.recipient}`,
    target.clientAddress,
    () => checkCodeAttempt(context, hashes),
  );
  if (!isValid) throw error;
  return async transaction => {
    if (!(await deleteCode(transaction, hashes))) throw error;
  };
}
