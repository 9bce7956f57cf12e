import type { Transaction } from '../../database/transaction';
import { enqueueNotifications } from '../notifications/enqueue';
import { listAlertedStaff } from '../planning/allergenAlertRepository';

/** The text holds no personal data, because an admin's notifications outlast the customer's account. */
export async function notifyAdminsOfUrgentThread(
  transaction: Transaction,
  now: Date,
): Promise<void> {
  const admins = await listAlertedStaff(transaction, []);
  await enqueueNotifications(
    transaction,
    admins.map(admin => ({
      userId: admin.id,
      kind: 'support_urgent',
      orderId: null,
      title: 'Urgent: possible allergic reaction',
      text: 'A customer is waiting for an answer. Their message is at the top of Support.',
    })),
    now,
  );
}
