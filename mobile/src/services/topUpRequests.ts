import type { Wallet } from '@noonplate/contracts';
import type { CacheStorage } from '@/platform/types';
import { getUnconfirmedTopUpKey } from '@/store/session';
import { hasErrorCode } from '@/utils/errors';
import { createIdempotencyKey } from '@/utils/idempotencyKey';
import { createTopUp } from './walletService';

/** A request that may have charged the card. */
export interface UnconfirmedTopUp {
  amountCents: number;
  idempotencyKey: string;
}

export async function readUnconfirmedTopUp(
  storage: CacheStorage,
  userId: string,
): Promise<UnconfirmedTopUp | null> {
  const json = await storage.getItem(getUnconfirmedTopUpKey(userId));
  return json ? (JSON.parse(json) as UnconfirmedTopUp) : null;
}

/**
 * Stores the idempotency key before the request, and reuses it for any amount until the server reports
 * its result. The key outlives a restart and a sign-out.
 */
export async function sendTopUp(
  storage: CacheStorage,
  userId: string,
  amountCents: number,
): Promise<Wallet> {
  const storageKey = getUnconfirmedTopUpKey(userId);
  const idempotencyKey =
    (await readUnconfirmedTopUp(storage, userId))?.idempotencyKey ??
    createIdempotencyKey();
  await storage.setItem(
    storageKey,
    JSON.stringify({ amountCents, idempotencyKey }),
  );
  try {
    const wallet = await createTopUp(amountCents, idempotencyKey);
    await storage.removeItem(storageKey);
    return wallet;
  } catch (error) {
    if (
      hasErrorCode(
        error,
        'card_declined',
        'no_card',
        'top_up_pending',
        'top_up_failed',
        'idempotency_conflict',
        'payments_unavailable',
      )
    ) {
      await storage.removeItem(storageKey);
    }
    throw error;
  }
}
