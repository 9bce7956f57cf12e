import { sumBy } from 'es-toolkit';
import type { Transaction } from '../../database/transaction';
import { getRequired, groupToMap, indexBy } from '../../utils/collections';
import { allocateCoins, type PaymentSplit, splitPayment } from './splitPayment';
import {
  appendLedgerEntries,
  type LedgerEntry,
  listOrderDebits,
  listSpendableLots,
  lockWallets,
} from './walletRepository';

interface OrderAmount {
  orderId: string;
  userId: string;
  subtotalCents: number;
}

/** Debits the coin and cash parts of each order. Returns the splits by order id. */
export async function debitOrders(
  transaction: Transaction,
  amounts: OrderAmount[],
  now: Date,
): Promise<Map<string, PaymentSplit>> {
  const userIds = amounts.map(amount => amount.userId);
  const walletsByUserId = indexBy(
    await lockWallets(transaction, userIds),
    wallet => wallet.userId,
  );
  const lotsByUserId = groupToMap(
    await listSpendableLots(transaction, userIds, now),
    lot => lot.userId,
  );

  const splitsByOrderId = new Map<string, PaymentSplit>();
  const entries: LedgerEntry[] = [];
  for (const { orderId, userId, subtotalCents } of amounts) {
    const wallet = getRequired(walletsByUserId, userId);
    const lots = lotsByUserId.get(userId) ?? [];
    const split = splitPayment(
      subtotalCents,
      sumBy(lots, lot => lot.remaining),
      wallet.cashCents,
    );
    splitsByOrderId.set(orderId, split);
    // The loaded balances are reduced too, since a batch can hold several orders of one user.
    for (const { lot, coins } of allocateCoins(lots, split.coinsUsed)) {
      lot.remaining -= coins;
      entries.push({
        userId,
        orderId,
        type: 'coin_spend',
        amountCents: null,
        coins: -coins,
        coinLotId: lot.id,
      });
    }
    if (split.walletCents > 0) {
      wallet.cashCents -= split.walletCents;
      entries.push({
        userId,
        orderId,
        type: 'spend',
        amountCents: -split.walletCents,
        coins: null,
        coinLotId: null,
      });
    }
  }
  await appendLedgerEntries(transaction, entries, now);
  return splitsByOrderId;
}

/** Returns the cash, and each coin to the lot that it came from. */
export async function reverseOrderDebits(
  transaction: Transaction,
  orderIds: string[],
  now: Date,
): Promise<void> {
  const debits = await listOrderDebits(transaction, orderIds);
  await lockWallets(
    transaction,
    debits.map(debit => debit.userId),
  );
  await appendLedgerEntries(
    transaction,
    debits.map(({ userId, orderId, amountCents, coins, coinLotId }) => ({
      userId,
      orderId,
      type: 'refund',
      amountCents: amountCents && -amountCents,
      coins: coins && -coins,
      coinLotId,
    })),
    now,
  );
}
