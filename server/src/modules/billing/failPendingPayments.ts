import type { AppContext } from '../../context';
import { runTransaction } from '../../database/transaction';
import { lockOrders } from '../orders/orderRepository';
import { leaseOrderAttempts } from '../payments/attemptRepository';
import { failOrders } from './failOrders';

const BATCH_SIZE = 500;

/**
 * Fails the orders whose attempts were stored before the gateway was removed from the configuration.
 * An earlier process may have sent the charge, so the attempt is abandoned, and is reconciled
 * when a gateway is configured. Returns the batch size.
 */
export async function failPendingPayments({
  database,
  clock,
}: AppContext): Promise<number> {
  const attempts = await leaseOrderAttempts(database, clock.now(), BATCH_SIZE);
  if (attempts.length === 0) return 0;
  await runTransaction(database, async transaction => {
    const orders = await lockOrders(
      transaction,
      attempts.map(attempt => attempt.orderId),
    );
    await failOrders(
      transaction,
      orders
        .filter(order => order.paymentStatus === 'pending')
        .map(order => ({ order, reason: 'payment_timeout' })),
      null,
      clock.now(),
    );
  });
  return attempts.length;
}
