import type { Wallet } from '@noonplate/contracts';
import {
  LOYALTY_ORDER_COUNT,
  LOYALTY_PERIOD_DAYS,
  LOYALTY_REWARD_COINS,
  MAX_COIN_SHARE,
} from '@noonplate/contracts/constants';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/base/AppText';
import { Card } from '@/components/base/Card';
import { SettingsRow } from '@/components/base/SettingsRow';
import { TextAction } from '@/components/base/TextAction';
import { ProgressBar } from '@/components/feedback/ProgressBar';
import { spacing } from '@/theme';
import { formatLocalDate } from '@/utils/localDate';
import { formatCents } from '@/utils/money';
import { formatCount } from '@/utils/text';

interface CoinCardProps {
  wallet: Wallet;
  onInvite: () => void;
}

/** One line per `expiryDate`. */
function formatExpiringCoins(lots: Wallet['expiringCoins']): string {
  const coinsByDate = new Map<string, number>();
  for (const { coins, expiryDate } of lots) {
    coinsByDate.set(expiryDate, (coinsByDate.get(expiryDate) ?? 0) + coins);
  }
  return Array.from(
    coinsByDate,
    ([date, coins]) =>
      `${coins.toLocaleString('en-US')} ${coins === 1 ? 'expires' : 'expire'} on ${formatLocalDate(date, 'monthDay')}`,
  ).join('\n');
}

function formatLoyaltyProgress(orderCount: number): string {
  const goal = `${LOYALTY_ORDER_COUNT} meals in ${LOYALTY_PERIOD_DAYS} days`;
  const remainingCount = LOYALTY_ORDER_COUNT - orderCount;
  return orderCount === 0
    ? `${goal} earn ${LOYALTY_REWARD_COINS} coins.`
    : `${orderCount} of ${goal}. ${remainingCount} more ${remainingCount === 1 ? 'earns' : 'earn'} ${LOYALTY_REWARD_COINS} coins.`;
}

export function CoinCard({
  wallet: { coins, expiringCoins, loyaltyOrderCount },
  onInvite,
}: CoinCardProps): ReactElement {
  return (
    <Card padding="none">
      <View style={styles.content}>
        <SettingsRow
          icon="award"
          title={
            coins > 0
              ? `${formatCount(coins, 'coin')} · worth\u00a0${formatCents(coins)}`
              : '0 coins'
          }
          subtitle={
            formatExpiringCoins(expiringCoins) ||
            `Coins pay up to ${MAX_COIN_SHARE * 100}% of a meal`
          }
          trailing={<TextAction label="Invite" onPress={onInvite} />}
        />
        <ProgressBar
          label="Meals toward your next reward"
          value={loyaltyOrderCount}
          max={LOYALTY_ORDER_COUNT}
        />
        <AppText variant="caption" color="textSecondary" style={styles.caption}>
          {formatLoyaltyProgress(loyaltyOrderCount)}
        </AppText>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.md, paddingVertical: spacing.xs },
  caption: { paddingVertical: spacing.sm },
});
