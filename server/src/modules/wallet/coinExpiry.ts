import type { AppContext } from '../../context';
import { runTransaction, type Transaction } from '../../database/transaction';
import {
  appendLedgerEntries,
  type CoinLot,
  listExpiredLotOwners,
  listUnspentLots,
  lockWallets,
} from './walletRepository';

const BATCH_SIZE = 500;

async function expireLots(
  transaction: Transaction,
  userIds: string[],
  isExpired: (lot: CoinLot) => boolean,
  now: Date,
): Promise<void> {
  await lockWallets(transaction, userIds);
  const lots = (await listUnspentLots(transaction, userIds)).filter(isExpired);
  await appendLedgerEntries(
    transaction,
    lots.map(lot => ({
      userId: lot.userId,
      type: 'coin_expire',
      orderId: null,
      amountCents: null,
      coins: -lot.remaining,
      coinLotId: lot.id,
    })),
    now,
  );
}

export function expireAllCoins(
  transaction: Transaction,
  userId: string,
  now: Date,
): Promise<void> {
  return expireLots(transaction, [userId], () => true, now);
}

/** Writes off one batch of lots past their expiry. Returns the batch size. */
export async function expireDueCoins({
  database,
  clock,
}: AppContext): Promise<number> {
  const now = clock.now();
  const userIds = await listExpiredLotOwners(database, now, BATCH_SIZE);
  if (userIds.length > 0)
    await runTransaction(database, transaction =>
      expireLots(transaction, userIds, lot => lot.expiresAt <= now, now),
    );
  return userIds.length;
}
