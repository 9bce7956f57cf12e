import type { CheckoutQuote, PaymentWarning } from '@noonplate/contracts';
import type { AppContext } from '../../context';
import { requireFound } from '../../errors';
import { findCustomerOrder, getSubtotalCents } from '../orders/orderRepository';
import { findAttempt } from '../payments/attemptRepository';
import { type CardRecord, listDefaultCards } from '../payments/cardRepository';
import { getExpiryStatus, toPaymentMethod } from '../payments/cards';
import { splitPayment } from '../wallet/splitPayment';
import { getBalances } from '../wallet/walletReads';

async function getPaymentWarning(
  { database, paymentGateway }: AppContext,
  card: CardRecord | undefined,
  date: string,
): Promise<PaymentWarning | null> {
  if (!paymentGateway) return 'payments_unavailable';
  if (!card) return 'no_card';
  if (getExpiryStatus(card, date) === 'expired') return 'card_expired';
  const latestAttempt = await findAttempt(database, card.userId, {
    providerToken: card.providerToken,
  });
  return latestAttempt?.status === 'declined' ? 'card_declined' : null;
}

export async function getCheckoutQuote(
  context: AppContext,
  userId: string,
  orderId: string,
): Promise<CheckoutQuote> {
  const { database } = context;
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
        ? await getPaymentWarning(context, card, order.date)
        : null,
  };
}
