import { MAX_COIN_SHARE } from '@noonplate/contracts';

export interface PaymentSplit {
  coinsUsed: number;
  walletCents: number;
  cardCents: number;
}

/** Coins pay first, up to their share of the subtotal, then wallet cash, then the card. */
export function splitPayment(
  subtotalCents: number,
  coinBalance: number,
  cashBalanceCents: number,
): PaymentSplit {
  const coinsUsed = Math.min(
    coinBalance,
    Math.floor(subtotalCents * MAX_COIN_SHARE),
  );
  const walletCents = Math.min(cashBalanceCents, subtotalCents - coinsUsed);
  return {
    coinsUsed,
    walletCents,
    cardCents: subtotalCents - coinsUsed - walletCents,
  };
}

/** Takes `coinCount` coins from `lots` in their given order. */
export function allocateCoins<Lot extends { remaining: number }>(
  lots: readonly Lot[],
  coinCount: number,
): { lot: Lot; coins: number }[] {
  let unallocatedCount = coinCount;
  return lots.flatMap(lot => {
    const coins = Math.min(lot.remaining, unallocatedCount);
    unallocatedCount -= coins;
    return coins > 0 ? [{ lot, coins }] : [];
  });
}
