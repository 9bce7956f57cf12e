import type { AdminAction, StaffMember } from '@noonplate/contracts';
import type { AppContext } from '../../../context';
import {
  runTransaction,
  type Transaction,
} from '../../../database/transaction';
import { recordAdminAction } from '../../adminLog/adminLogRepository';
import { lockUser } from '../../users/userRepository';
import { getStaffMember } from './staffRepository';

export interface StaffTarget {
  adminId: string;
  userId: string;
}

/** `applyEdit` returns the log entry, or null when it changed nothing. */
export function runStaffEdit(
  { database, clock }: AppContext,
  { adminId, userId }: StaffTarget,
  applyEdit: (
    transaction: Transaction,
    member: StaffMember,
    now: Date,
  ) => Promise<{ action: AdminAction; summary: string } | null>,
): Promise<StaffMember> {
  return runTransaction(database, async transaction => {
    await lockUser(transaction, userId);
    const now = clock.now();
    const entry = await applyEdit(
      transaction,
      await getStaffMember(transaction, userId, now),
      now,
    );
    if (entry) await recordAdminAction(transaction, { ...entry, adminId }, now);
    return getStaffMember(transaction, userId, now);
  });
}
