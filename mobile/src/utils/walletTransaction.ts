import type { WalletTransaction } from '@noonplate/contracts';
import type { FailReason } from '@noonplate/contracts/constants';
import { isPaymentFailure } from '@noonplate/contracts/constants';
import type { FeatherIconName } from '@react-native-vector-icons/feather/static';
import { formatLocalDate } from './localDate';
import { formatCents } from './money';
import { formatCount } from './text';

interface TransactionLabel {
  icon: FeatherIconName;
  title: string;
  detail?: string | null;
}

function getRefundTitle(failReason: FailReason | null): string {
  if (failReason === null) {
    return 'Credit from Noonplate';
  }
  if (isPaymentFailure(failReason)) {
    return 'Returned: payment failed';
  }
  if (failReason === 'kitchen_shortage') {
    return 'Refund: dish ran out';
  }
  return failReason === 'allergen_conflict'
    ? 'Refund: allergy alert'
    : 'Refund: delivery failed';
}

export function isCredit({ amountCents, coins }: WalletTransaction): boolean {
  return (amountCents ?? coins ?? 0) > 0;
}

export function getTransactionLabel(
  transaction: WalletTransaction,
): TransactionLabel {
  const { type, dishName, failReason, coinSource, coinExpiryDate } =
    transaction;
  switch (type) {
    case 'topup':
      return { icon: 'plus', title: 'Top-up' };
    case 'spend':
    case 'coin_spend':
      return { icon: 'shopping-bag', title: dishName ?? 'Meal' };
    case 'refund':
      return isCredit(transaction)
        ? {
            icon: 'rotate-ccw',
            title: getRefundTitle(failReason),
            detail: dishName,
          }
        : { icon: 'credit-card', title: 'Refunded to your card' };
    case 'coin_earn':
      return {
        icon: coinSource === 'referral' ? 'gift' : 'award',
        title: coinSource === 'referral' ? 'Referral reward' : 'Loyalty reward',
        detail:
          coinExpiryDate &&
          `Good until ${formatLocalDate(coinExpiryDate, 'monthDay')}`,
      };
    case 'coin_expire':
      return { icon: 'clock', title: 'Coins expired' };
  }
}

/** "+$25.00" or "−300 coins". */
export function formatTransactionAmount(
  transaction: WalletTransaction,
): string {
  const { amountCents, coins } = transaction;
  const amount =
    amountCents === null
      ? formatCount(Math.abs(coins ?? 0), 'coin')
      : formatCents(Math.abs(amountCents));
  return `${isCredit(transaction) ? '+' : '−'}${amount}`;
}
