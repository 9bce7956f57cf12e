import type { Transaction } from '../../database/transaction';
import { appendLedgerEntries, lockWallets } from '../wallet/walletRepository';
import {
  insertPendingRefunds,
  listRefundableCharges,
  type NewCardRefund,
} from './refundRepository';

/** Refunds the cash balance against earlier charges, newest first. Returns the cents that exceed those charges. */
export async function refundCashBalance(
  transaction: Transaction,
  userId: string,
  now: Date,
): Promise<number> {
  const [wallet] = await lockWallets(transaction, [userId]);
  if (!wallet?.cashCents) return 0;
  let unrefundedCents = wallet.cashCents;
  const refunds: NewCardRefund[] = [];
  for (const charge of await listRefundableCharges(transaction, userId)) {
    const amountCents = Math.min(charge.amountCents, unrefundedCents);
    if (amountCents > 0) refunds.push({ ...charge, amountCents });
    unrefundedCents -= amountCents;
  }
  await insertPendingRefunds(transaction, refunds, now);
  await appendLedgerEntries(
    transaction,
    [
      {
        userId,
        type: 'refund',
        amountCents: -wallet.cashCents,
        orderId: null,
        coins: null,
        coinLotId: null,
      },
    ],
    now,
  );
  return unrefundedCents;
}
