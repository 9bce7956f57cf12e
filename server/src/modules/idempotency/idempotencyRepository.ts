import { hash } from 'node:crypto';
import { addHours } from 'date-fns';
import type { Transaction } from '../../database/transaction';
import { ApiError } from '../../errors';

interface IdempotentRequest {
  userId: string;
  /** The Idempotency-Key header. Without it, no request counts as a repeat. */
  requestKey: string | undefined;
}

const KEY_VALIDITY_HOURS = 7 * 24;

/**
 * Records the key in the transaction that carries out the request, so a refused request leaves it unused.
 * Returns false for a repeat. `parameters` identify the operation and its arguments.
 */
export async function claimIdempotencyKey(
  transaction: Transaction,
  { userId, requestKey }: IdempotentRequest,
  parameters: unknown[],
  now: Date,
): Promise<boolean> {
  if (requestKey === undefined) return true;
  const requestHash = hash('sha256', JSON.stringify(parameters), 'buffer');
  const { numInsertedOrUpdatedRows } = await transaction
    .insertInto('idempotencyKeys')
    .ignore()
    .values({
      userId,
      requestKey,
      requestHash,
      expiresAt: addHours(now, KEY_VALIDITY_HOURS),
    })
    .executeTakeFirstOrThrow();
  if (numInsertedOrUpdatedRows) return true;
  const earlierRequest = await transaction
    .selectFrom('idempotencyKeys')
    .select('requestHash')
    .where('userId', '=', userId)
    .where('requestKey', '=', requestKey)
    .executeTakeFirstOrThrow();
  if (!earlierRequest.requestHash.equals(requestHash))
    throw new ApiError(
      'idempotency_conflict',
      'Idempotency-Key was used with other parameters',
    );
  return false;
}

/** `requestHash` is an unkeyed digest of the request, which can be a support message. */
export async function deleteIdempotencyKeys(
  transaction: Transaction,
  userId: string,
): Promise<void> {
  await transaction
    .deleteFrom('idempotencyKeys')
    .where('userId', '=', userId)
    .execute();
}
