import type { Insertable } from 'kysely';
import type { Database } from '../../database/connection';
import type { StaffInvitations } from '../../database/tables';

export async function replaceInvitation(
  database: Database,
  invitation: Insertable<StaffInvitations>,
): Promise<void> {
  await database
    .insertInto('staffInvitations')
    .values(invitation)
    .onDuplicateKeyUpdate(invitation)
    .execute();
}

export async function findInvitedUserId(
  database: Database,
  codeHash: Buffer,
  now: Date,
): Promise<string | undefined> {
  const invitation = await database
    .selectFrom('staffInvitations')
    .select('userId')
    .where('codeHash', '=', codeHash)
    .where('expiresAt', '>', now)
    .executeTakeFirst();
  return invitation?.userId;
}

export async function deleteInvitation(
  database: Database,
  userId: string,
): Promise<void> {
  await database
    .deleteFrom('staffInvitations')
    .where('userId', '=', userId)
    .execute();
}
