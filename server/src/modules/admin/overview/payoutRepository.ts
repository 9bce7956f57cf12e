import type { ManualRefund, PayoutRequest } from '@noonplate/contracts';
import { type SelectQueryBuilder, sql } from 'kysely';
import type { Database } from '../../../database/connection';
import type { DB } from '../../../database/tables';
import type { Transaction } from '../../../database/transaction';

// A rejected refund of any attempt that is not `reversed` is already part of `unrefunded_cents`.
const MANUAL_REFUNDS = sql<ManualRefund>`(
  SELECT debts.source, debts.source_id, customer_id, users.name AS customer_name, charge_id, payout_reference,
    owed_cents - COALESCE(paid_cents, 0) AS amount_cents
  FROM (
    SELECT 'account_deletion' AS source, user_id AS source_id, user_id AS customer_id, unrefunded_cents AS owed_cents,
      (SELECT charge_id FROM payment_attempts
        WHERE user_id = account_deletions.user_id AND status = 'succeeded' ORDER BY id DESC LIMIT 1) AS charge_id,
      COALESCE(payout_reference, user_id) AS payout_reference
    FROM account_deletions WHERE unrefunded_cents > 0
    UNION ALL
    SELECT 'late_charge', refunds.id, attempts.user_id, refunds.amount_cents, refunds.charge_id, NULL
    FROM card_refunds refunds JOIN payment_attempts attempts ON attempts.id = refunds.payment_attempt_id
    WHERE refunds.status = 'rejected' AND attempts.status = 'reversed'
  ) debts
  JOIN users ON users.id = customer_id
  LEFT JOIN manual_payouts payouts ON payouts.source = debts.source AND payouts.source_id = debts.source_id)`;

export function selectManualRefunds(
  database: Database,
): SelectQueryBuilder<DB & { refunds: ManualRefund }, 'refunds', ManualRefund> {
  return database
    .selectFrom(MANUAL_REFUNDS.as('refunds'))
    .selectAll()
    .where('amountCents', '>', 0)
    .orderBy('source')
    .orderBy('sourceId');
}

/** Creates the payout's row if it is missing, and locks it. */
export function lockPayout(
  transaction: Transaction,
  payout: PayoutRequest,
): Promise<void> {
  return addPayout(transaction, { ...payout, amountCents: 0 });
}

export async function addPayout(
  transaction: Transaction,
  { source, sourceId, amountCents }: PayoutRequest,
): Promise<void> {
  await transaction
    .insertInto('manualPayouts')
    .values({ source, sourceId, paidCents: amountCents })
    .onDuplicateKeyUpdate({ paidCents: sql`paid_cents + ${amountCents}` })
    .execute();
}
