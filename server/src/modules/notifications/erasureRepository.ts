import type { Transaction } from '../../database/transaction';

export async function eraseNotificationData(
  transaction: Transaction,
  { id, email, phone }: { id: string; email: string; phone: string | null },
): Promise<void> {
  await transaction
    .deleteFrom('notifications')
    .where('userId', '=', id)
    .execute();
  await transaction
    .deleteFrom('notificationMutes')
    .where('userId', '=', id)
    .execute();
  await transaction
    .deleteFrom('outboxMessages')
    .where(builder =>
      builder('userId', '=', id).or('recipient', 'in', [email, phone ?? email]),
    )
    .execute();
}
