import type { Transaction } from '../../../database/transaction';
import { enqueueNotifications } from '../../notifications/enqueue';

export async function notifyCourier(
  transaction: Transaction,
  courierId: string,
  text: string,
  now: Date,
): Promise<void> {
  await enqueueNotifications(
    transaction,
    [
      {
        userId: courierId,
        kind: 'run_updated',
        orderId: null,
        title: 'Dispatch changed your run',
        text,
      },
    ],
    now,
  );
}
