import {
  COIN_VALIDITY_DAYS,
  type CoinSource,
  LOYALTY_ORDER_COUNT,
  LOYALTY_PERIOD_DAYS,
  LOYALTY_REWARD_COINS,
  REFERRAL_REWARD_COINS,
} from '@noonplate/contracts';
import type { Transaction } from '../../database/transaction';
import { enqueueNotifications } from '../notifications/enqueue';
import { grantCoins } from '../wallet/credits';

const REWARDS: Record<CoinSource, { coins: number; sentence: string }> = {
  referral: {
    coins: REFERRAL_REWARD_COINS,
    sentence: 'A friend you invited got their first meal.',
  },
  loyalty: {
    coins: LOYALTY_REWARD_COINS,
    sentence: `That's ${LOYALTY_ORDER_COUNT} meals in ${LOYALTY_PERIOD_DAYS} days.`,
  },
};

export async function grantReward(
  transaction: Transaction,
  userId: string,
  source: CoinSource,
  now: Date,
): Promise<void> {
  const { coins, sentence } = REWARDS[source];
  await grantCoins(transaction, { userId, coins, source }, now);
  await enqueueNotifications(
    transaction,
    [
      {
        userId,
        orderId: null,
        kind: 'coins_earned',
        title: `You earned ${coins} coins`,
        text: `${sentence} Your coins are good for ${COIN_VALIDITY_DAYS} days.`,
      },
    ],
    now,
  );
}
