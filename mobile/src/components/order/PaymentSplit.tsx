import type { CheckoutQuote, Order } from '@noonplate/contracts';
import type { PaymentWarning } from '@noonplate/contracts/constants';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/base/AppText';
import { Card } from '@/components/base/Card';
import { SettingsRow } from '@/components/base/SettingsRow';
import { TitledSection } from '@/components/layout/TitledSection';
import { spacing } from '@/theme';
import { formatCents } from '@/utils/money';
import { formatCardName } from '@/utils/paymentMethod';
import { formatCount } from '@/utils/text';

interface PaymentSplitProps {
  title: string;
  /** A quote also names the balances and the card. */
  split: CheckoutQuote | Order;
}

const WARNING_SUBTITLES: Record<PaymentWarning, string> = {
  no_card: 'None saved',
  card_expired: 'Out of date',
  card_declined: 'Declined last time',
  payments_unavailable: "Can't be charged right now",
};

function getCardSubtitle({
  paymentWarning,
  cardCents,
  subtotalCents,
}: CheckoutQuote): string {
  if (paymentWarning) {
    return WARNING_SUBTITLES[paymentWarning];
  }
  return cardCents < subtotalCents ? 'Covers the rest' : 'Covers the total';
}

/** Lists the sources that pay a part of the subtotal. */
export function PaymentSplit({
  title,
  split,
}: PaymentSplitProps): ReactElement {
  const quote = 'coinBalance' in split ? split : undefined;
  const sources = [
    {
      icon: 'award',
      title: 'Coins',
      subtitle: quote
        ? `${split.coinsUsed.toLocaleString('en-US')} of ${formatCount(quote.coinBalance, 'coin')}`
        : formatCount(split.coinsUsed, 'coin'),
      amountCents: split.coinsUsed,
    },
    {
      icon: 'pocket',
      title: 'Wallet',
      subtitle: quote && `Balance ${formatCents(quote.cashBalanceCents)}`,
      amountCents: split.walletCents,
    },
    {
      icon: 'credit-card',
      title: quote?.card ? formatCardName(quote.card) : 'Card',
      subtitle: quote && getCardSubtitle(quote),
      amountCents: split.cardCents,
    },
  ] as const;

  return (
    <TitledSection title={title}>
      <Card padding="none">
        <View role="list" aria-label={title} style={styles.sources}>
          {sources
            .filter(source => source.amountCents > 0)
            .map(({ amountCents, ...rowProps }) => (
              <View key={rowProps.icon} accessible role="listitem">
                <SettingsRow
                  {...rowProps}
                  trailing={
                    <AppText variant="bodyStrong">
                      {formatCents(amountCents)}
                    </AppText>
                  }
                />
              </View>
            ))}
        </View>
      </Card>
    </TitledSection>
  );
}

const styles = StyleSheet.create({
  sources: { paddingHorizontal: spacing.md, paddingVertical: spacing.xs },
});
