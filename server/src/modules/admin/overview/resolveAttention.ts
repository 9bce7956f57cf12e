import type {
  PayoutRequest,
  ResolveMessagesRequest,
} from '@noonplate/contracts';
import pluralize from 'pluralize';
import type { AppContext } from '../../../context';
import { runTransaction } from '../../../database/transaction';
import { ApiError } from '../../../errors';
import { formatMoney } from '../../../utils/format';
import { recordAdminAction } from '../../adminLog/adminLogRepository';
import {
  deleteOutboxMessages,
  rescheduleOutboxMessages,
} from '../../notifications/outboxRepository';
import { selectUndeliverableMessages } from './attentionRepository';
import { addPayout, lockPayout, selectManualRefunds } from './payoutRepository';

/** A retried message gets one attempt, and is undeliverable again if that fails. */
export function resolveMessages(
  { database, clock }: AppContext,
  adminId: string,
  { action, minId = '1', maxId }: ResolveMessagesRequest,
): Promise<void> {
  return runTransaction(database, async transaction => {
    const now = clock.now();
    const messages = await selectUndeliverableMessages(transaction, now)
      .where('id', '>=', minId)
      .where('id', '<=', maxId)
      .forUpdate()
      .execute();
    if (messages.length === 0) return;
    const isRetry = action === 'retry';
    if (isRetry)
      await rescheduleOutboxMessages(
        transaction,
        messages.map(({ id }) => [id, { dueAt: now }]),
      );
    else
      await deleteOutboxMessages(
        transaction,
        messages.map(({ id }) => id),
      );
    await recordAdminAction(
      transaction,
      {
        adminId,
        action: isRetry ? 'messages_retried' : 'messages_discarded',
        summary: `${isRetry ? 'Retried' : 'Discarded'} ${pluralize('undeliverable message', messages.length, true)}`,
      },
      now,
    );
  });
}

export function markRefundPaid(
  { database, clock }: AppContext,
  adminId: string,
  payout: PayoutRequest,
): Promise<void> {
  return runTransaction(database, async transaction => {
    await lockPayout(transaction, payout);
    const refund = await selectManualRefunds(transaction)
      .where('source', '=', payout.source)
      .where('sourceId', '=', payout.sourceId)
      .executeTakeFirst();
    if (refund?.amountCents !== payout.amountCents)
      throw new ApiError(
        'stale_version',
        `amountCents must equal the outstanding ${refund?.amountCents ?? 0}, received ${payout.amountCents}`,
      );
    await addPayout(transaction, payout);
    await recordAdminAction(
      transaction,
      {
        adminId,
        action: 'refund_paid',
        customerId: refund.customerId,
        summary: `Marked a ${formatMoney(refund.amountCents)} refund for ${refund.source === 'late_charge' ? 'a late charge' : 'a deleted account'} as paid`,
      },
      clock.now(),
    );
  });
}
