import type { CheckoutQuote } from '@noonplate/contracts';
import type { Database } from '../../database/connection';
import { requireFound } from '../../errors';
import { findCustomerOrder, getSubtotalCents } from '../orders/orderRepository';
import { listDefaultCards } from '../payments/cardRepository';
import { splitPayment } from '../wallet/splitPayment';
import { getBalances } from '../wallet/walletReads';

export async function getCheckoutQuote(
  database: Database,
  userId: string,
  orderId: string,
): Promise<CheckoutQuote> {
  const order = requireFound(
    await findCustomerOrder(database, userId, orderId),
    `order ${orderId}`,
  );
  const [{ coins, cashCents }, [card = null]] = await Promise.all([
    getBalances(database, userId, order.cutoffAt),
    listDefaultCards(database, [userId]),
  ]);
  const subtotalCents = getSubtotalCents(order);
  return {
    subtotalCents,
    ...splitPayment(subtotalCents, coins, cashCents),
    coinBalance: coins,
    cashBalanceCents: cashCents,
    card,
  };
}
