import type { Wallet } from '@noonplate/contracts';
import type { AppContext } from '../../context';
import { toLocalDate } from '../../utils/time';
import { findAttempt } from '../payments/attemptRepository';
import { countLoyaltyOrders } from '../rewards/loyalty';
import type { Actor } from '../users/types';
import { getBalances } from '../wallet/walletReads';

export async function getWallet(
  { database, clock }: AppContext,
  { id: userId, timezone }: Pick<Actor, 'id' | 'timezone'>,
): Promise<Wallet> {
  const now = clock.now();
  const [{ cashCents, coins, expiringLots }, loyaltyOrderCount, pendingTopUp] =
    await Promise.all([
      getBalances(database, userId, now),
      countLoyaltyOrders(database, userId, now),
      findAttempt(database, userId, { status: 'pending', purpose: 'top_up' }),
    ]);
  return {
    cashCents,
    coins,
    expiringCoins: expiringLots.map(({ remaining, expiresAt }) => ({
      coins: remaining,
      expiresAt: expiresAt.toISOString(),
      expiryDate: toLocalDate(expiresAt, timezone),
    })),
    loyaltyOrderCount,
    pendingTopUpCents: pendingTopUp?.amountCents ?? null,
  };
}
