import type { AdminAction, MetroDetail } from '@noonplate/contracts';
import type { AppContext } from '../../../context';
import {
  runTransaction,
  type Transaction,
} from '../../../database/transaction';
import { recordAdminAction } from '../../adminLog/adminLogRepository';
import {
  getMetro,
  lockMetro,
  type MetroRecord,
} from '../../metros/metroRepository';
import { getMetroDetail } from './metroReads';

export interface MetroTarget {
  adminId: string;
  metroId: string;
}

/** Null when the edit changed nothing. */
type LogEntry = { action: AdminAction; summary: string; note?: string } | null;

type MetroEdit = (
  transaction: Transaction,
  metro: MetroRecord,
  now: Date,
) => Promise<LogEntry>;

export function commitMetroEdit(
  { database, clock }: AppContext,
  { adminId, metroId }: MetroTarget,
  applyEdit: MetroEdit,
): Promise<void> {
  return runTransaction(database, async transaction => {
    await lockMetro(transaction, metroId);
    const now = clock.now();
    const entry = await applyEdit(
      transaction,
      await getMetro(transaction, metroId),
      now,
    );
    if (entry) await recordAdminAction(transaction, { ...entry, adminId }, now);
  });
}

export async function runMetroEdit(
  context: AppContext,
  target: MetroTarget,
  applyEdit: MetroEdit,
): Promise<MetroDetail> {
  await commitMetroEdit(context, target, applyEdit);
  return getMetroDetail(context.database, target.metroId);
}
