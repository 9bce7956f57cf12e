import type { Transaction } from '../../database/transaction';
import { enqueueNotifications, type NewNotification } from './enqueue';
import { listAdminIds } from './recipientRepository';

export async function notifyAdmins(
  transaction: Transaction,
  notification: Omit<NewNotification, 'userId'>,
  now: Date,
): Promise<void> {
  const adminIds = await listAdminIds(transaction);
  await enqueueNotifications(
    transaction,
    adminIds.map(userId => ({ ...notification, userId })),
    now,
  );
}
