import type { AppContext } from '@noonplate/server/context';
import { runTransaction } from '@noonplate/server/database/transaction';
import { requireFound } from '@noonplate/server/errors';
import {
  creditCash,
  grantCoins,
} from '@noonplate/server/modules/wallet/credits';
import { lockWallets } from '@noonplate/server/modules/wallet/walletRepository';

export interface WalletCredit {
  cashCents?: number;
  coins?: number;
  /** The instant at which the coins expire. */
  expiresAt?: string;
}

/** Adds cash and coins through the real ledger, without a card charge. */
export function creditWallet(
  { database, clock }: AppContext,
  userId: string,
  { cashCents, coins, expiresAt }: WalletCredit,
): Promise<void> {
  const now = clock.now();
  return runTransaction(database, async transaction => {
    requireFound(
      (await lockWallets(transaction, [userId]))[0],
      `wallet of user ${userId}`,
    );
    if (cashCents)
      await creditCash(
        transaction,
        [{ userId, type: 'topup', amountCents: cashCents, orderId: null }],
        now,
      );
    if (coins)
      await grantCoins(
        transaction,
        {
          userId,
          coins,
          source: 'loyalty',
          expiresAt: expiresAt ? new Date(expiresAt) : undefined,
        },
        now,
      );
  });
}
