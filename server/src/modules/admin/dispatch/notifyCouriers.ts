import type { Transaction } from '../../../database/transaction';
import { enqueueNotifications } from '../../notifications/enqueue';

export async function notifyCouriers(
  transaction: Transaction,
  courierIds: string[],
  text: string,
  now: Date,
): Promise<void> {
  await enqueueNotifications(
    transaction,
    courierIds.map(userId => ({
      userId,
      kind: 'run_updated',
      orderId: null,
      title: 'Dispatch changed your run',
      text,
    })),
    now,
  );
}
