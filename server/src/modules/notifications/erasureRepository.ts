import type { Transaction } from '../../database/transaction';
import { deleteOutboxMessages } from './outboxRepository';

export async function eraseNotificationData(
  transaction: Transaction,
  { id, email, phone }: { id: string; email: string; phone: string | null },
  deletedAt: Date,
): Promise<void> {
  await transaction
    .deleteFrom('notifications')
    .where('userId', '=', id)
    .execute();
  await transaction
    .deleteFrom('notificationMutes')
    .where('userId', '=', id)
    .execute();
  // These columns have no index, so a DELETE with this condition would wait for every locked row of the table.
  const messages = await transaction
    .selectFrom('outboxMessages')
    .select('id')
    .where(builder =>
      builder('userId', '=', id).or(
        builder('userId', 'is', null)
          .and('recipient', 'in', [email, phone ?? email])
          .and('createdAt', '<=', deletedAt),
      ),
    )
    .execute();
  await deleteOutboxMessages(
    transaction,
    messages.map(message => message.id),
  );
}
