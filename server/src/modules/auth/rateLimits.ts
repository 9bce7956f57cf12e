import { addMinutes, differenceInSeconds } from 'date-fns';
import type { AppContext } from '../../context';
import type { Database } from '../../database/connection';
import { runTransaction, type Transaction } from '../../database/transaction';
import { RateLimitError } from '../../errors';
import { computeKeyedHash } from './keyedHash';
import {
  deleteCounter,
  findCounter,
  incrementCounter,
  lockCounter,
} from './rateLimitRepository';

/** The per-address limits allow for an office behind one address. */
export const RATE_LIMITS = {
  failuresPerAccount: { maxCount: 10, windowMinutes: 15 },
  failuresPerAddress: { maxCount: 300, windowMinutes: 15 },
  messagesPerRecipient: { maxCount: 5, windowMinutes: 60 },
  messagesPerAddress: { maxCount: 1000, windowMinutes: 60 },
  credentialChangesPerEmail: { maxCount: 10, windowMinutes: 60 },
  deletionsPerEmail: { maxCount: 5, windowMinutes: 60 },
  signUpsPerAddress: { maxCount: 1000, windowMinutes: 5 },
};
type RateLimitName = keyof typeof RATE_LIMITS;

/** A limit and the account, recipient or client address that it counts. */
type RateLimitKey = [name: RateLimitName, ...subject: string[]];

async function assertBelowLimit(
  context: AppContext,
  database: Database,
  key: RateLimitKey,
): Promise<void> {
  const [name] = key;
  const { maxCount, windowMinutes } = RATE_LIMITS[name];
  const now = context.clock.now();
  const counter = await findCounter(
    database,
    computeKeyedHash(context, ...key),
    now,
  );
  if (counter && counter.hitCount >= maxCount)
    throw new RateLimitError(
      `${name} is limited to ${maxCount} in ${windowMinutes} minutes`,
      differenceInSeconds(counter.expiresAt, now, { roundingMethod: 'ceil' }),
    );
}

/** Throws when the limit is reached. Otherwise counts one hit, unless `isCounted` is false. A rollback removes the hit. */
export async function enforceRateLimit(
  context: AppContext,
  transaction: Transaction,
  key: RateLimitKey,
  isCounted = true,
): Promise<void> {
  const now = context.clock.now();
  const keyHash = computeKeyedHash(context, ...key);
  await lockCounter(
    transaction,
    keyHash,
    now,
    addMinutes(now, RATE_LIMITS[key[0]].windowMinutes),
  );
  await assertBelowLimit(context, transaction, key);
  if (isCounted) await incrementCounter(transaction, keyHash);
}

/** Has its own transaction, so that the hits stay counted when the request is refused. */
export function enforceRateLimits(
  context: AppContext,
  keys: RateLimitKey[],
  isCounted = true,
): Promise<void> {
  return runTransaction(context.database, async transaction => {
    for (const key of keys)
      await enforceRateLimit(context, transaction, key, isCounted);
  });
}

export function enforceMessageLimits(
  context: AppContext,
  purpose: string,
  recipient: string,
  clientAddress: string,
): Promise<void> {
  return enforceRateLimits(context, [
    ['messagesPerRecipient', purpose, recipient],
    ['messagesPerAddress', clientAddress],
  ]);
}

/**
 * Returns the result of `verifySecret` and counts only failures. The limits are checked again
 * under lock before the result is revealed, so concurrent guesses cannot exceed them.
 */
export async function verifyWithinLimits(
  context: AppContext,
  accountKey: string,
  clientAddress: string,
  verifySecret: () => Promise<boolean>,
): Promise<boolean> {
  const keys: RateLimitKey[] = [
    ['failuresPerAccount', accountKey],
    ['failuresPerAddress', clientAddress],
  ];
  for (const key of keys)
    await assertBelowLimit(context, context.database, key);
  const isValid = await verifySecret();
  await enforceRateLimits(context, keys, !isValid);
  return isValid;
}

export function clearAccountFailures(
  context: AppContext,
  accountKey: string,
): Promise<void> {
  return deleteCounter(
    context.database,
    computeKeyedHash(context, 'failuresPerAccount', accountKey),
  );
}
