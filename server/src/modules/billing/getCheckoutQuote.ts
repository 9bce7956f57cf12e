import type { CheckoutQuote, PaymentWarning } from '@noonplate/contracts';
import type { Database } from '../../database/connection';
import { requireFound } from '../../errors';
import { findCustomerOrder, getSubtotalCents } from '../orders/orderRepository';
import { findAttempt } from '../payments/attemptRepository';
import { type CardRecord, listDefaultCards } from '../payments/cardRepository';
import { getExpiryStatus, toPaymentMethod } from '../payments/cards';
import { splitPayment } from '../wallet/splitPayment';
import { getBalances } from '../wallet/walletReads';

async function getPaymentWarning(
  database: Database,
  card: CardRecord | undefined,
  date: string,
): Promise<PaymentWarning | null> {
  if (!card) return 'no_card';
  if (getExpiryStatus(card, date) === 'expired') return 'card_expired';
  const latestAttempt = await findAttempt(database, card.userId, {
    providerToken: card.providerToken,
  });
  return latestAttempt?.status === 'declined' ? 'card_declined' : null;
}

export async function getCheckoutQuote(
  database: Database,
  userId: string,
  orderId: string,
): Promise<CheckoutQuote> {
  const order = requireFound(
    await findCustomerOrder(database, userId, orderId),
    `order ${orderId}`,
  );
  const [{ coins, cashCents }, [card]] = await Promise.all([
    getBalances(database, userId, order.cutoffAt),
    listDefaultCards(database, [userId]),
  ]);
  const subtotalCents = getSubtotalCents(order);
  const split = splitPayment(subtotalCents, coins, cashCents);
  return {
    subtotalCents,
    ...split,
    coinBalance: coins,
    cashBalanceCents: cashCents,
    card: card ? toPaymentMethod(card, order.date) : null,
    paymentWarning:
      split.cardCents > 0
        ? await getPaymentWarning(database, card, order.date)
        : null,
  };
}
