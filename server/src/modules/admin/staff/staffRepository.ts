import { STAFF_ROLES, type StaffMember } from '@noonplate/contracts';
import { sql } from 'kysely';
import type { Database } from '../../../database/connection';
import type { Transaction } from '../../../database/transaction';
import { requireFound } from '../../../errors';
import type { UserRecord } from '../../users/userRepository';

/** Sorted by name, with deactivated members last. `userId` selects one member. */
export function listStaff(
  database: Database,
  now: Date,
  userId?: string,
): Promise<StaffMember[]> {
  const query = database
    .selectFrom('users')
    .leftJoin('metros', 'metros.id', 'users.metroId')
    .leftJoin('couriers', join =>
      join.onRef('couriers.userId', '=', 'users.id').on('role', '=', 'courier'),
    )
    .leftJoin('staffInvitations', 'staffInvitations.userId', 'users.id')
    .select([
      'users.id',
      'users.name',
      'role',
      'email',
      'phone',
      'users.metroId',
      'metros.name as metroName',
      'bagCapacity',
      sql<StaffMember['status']>`CASE
        WHEN deactivated_at IS NOT NULL THEN 'deactivated'
        WHEN password_hash IS NOT NULL THEN 'active'
        WHEN expires_at > ${now} THEN 'invited'
        ELSE 'invitation_expired' END`.as('status'),
    ])
    .where('role', 'in', STAFF_ROLES)
    .$narrowType<Pick<StaffMember, 'role'>>()
    .where('deletedAt', 'is', null)
    .orderBy(sql`deactivated_at IS NOT NULL`)
    .orderBy('users.name');
  return (userId ? query.where('users.id', '=', userId) : query).execute();
}

export async function getStaffMember(
  database: Database,
  userId: string,
  now: Date,
): Promise<StaffMember> {
  const [member] = await listStaff(database, now, userId);
  return requireFound(member, `staff member ${userId}`);
}

/** A former courier keeps the row, off duty. */
export async function hasCourierRow(
  database: Database,
  userId: string,
): Promise<boolean> {
  const row = await database
    .selectFrom('couriers')
    .select('userId')
    .where('userId', '=', userId)
    .executeTakeFirst();
  return row !== undefined;
}

export function lockAdmins(transaction: Transaction): Promise<UserRecord[]> {
  return transaction
    .selectFrom('users')
    .selectAll()
    .where('role', '=', 'admin')
    .where('deletedAt', 'is', null)
    .forUpdate()
    .execute();
}
