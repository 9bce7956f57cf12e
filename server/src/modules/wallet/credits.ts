import { COIN_VALIDITY_DAYS, type CoinSource } from '@noonplate/contracts';
import { addHours } from 'date-fns';
import type { Transaction } from '../../database/transaction';
import {
  appendLedgerEntries,
  insertCoinLot,
  lockWallets,
} from './walletRepository';

interface CashCredit {
  userId: string;
  type: 'topup' | 'refund';
  amountCents: number;
  orderId: string | null;
}

interface CoinGrant {
  userId: string;
  coins: number;
  source: CoinSource;
  expiresAt?: Date | undefined;
}

export async function creditCash(
  transaction: Transaction,
  credits: CashCredit[],
  now: Date,
): Promise<void> {
  await lockWallets(
    transaction,
    credits.map(credit => credit.userId),
  );
  await appendLedgerEntries(
    transaction,
    credits.map(credit => ({ ...credit, coins: null, coinLotId: null })),
    now,
  );
}

export async function grantCoins(
  transaction: Transaction,
  grant: CoinGrant,
  now: Date,
): Promise<void> {
  const {
    userId,
    coins,
    source,
    expiresAt = addHours(now, COIN_VALIDITY_DAYS * 24),
  } = grant;
  await lockWallets(transaction, [userId]);
  const coinLotId = await insertCoinLot(transaction, {
    userId,
    amount: coins,
    source,
    earnedAt: now,
    expiresAt,
  });
  await appendLedgerEntries(
    transaction,
    [
      {
        userId,
        type: 'coin_earn',
        orderId: null,
        amountCents: null,
        coins,
        coinLotId,
      },
    ],
    now,
  );
}
