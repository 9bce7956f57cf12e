import type { InvitationAcceptance, Session } from '@noonplate/contracts';
import type { AppContext } from '../../context';
import type { Database } from '../../database/connection';
import { runTransaction } from '../../database/transaction';
import { createFieldError } from '../../errors';
import {
  deleteInvitation,
  findInvitedUserId,
} from '../auth/invitationRepository';
import { hashInvitationCode } from '../auth/invitations';
import { hashPassword } from '../auth/passwords';
import { lockActiveUser, updateUser } from '../users/userRepository';
import { createSession } from './createSession';

async function requireInvitedUserId(
  database: Database,
  code: string,
  now: Date,
): Promise<string> {
  const userId = await findInvitedUserId(
    database,
    hashInvitationCode(code),
    now,
  );
  if (!userId)
    throw createFieldError(
      'invitationCode',
      'invalid',
      'is incorrect, expired or already used',
    );
  return userId;
}

/** Sets the invited staff member's password and signs them in. */
export async function acceptInvitation(
  { database, clock }: AppContext,
  { invitationCode, newPassword }: InvitationAcceptance,
): Promise<Session> {
  const now = clock.now();
  const userId = await requireInvitedUserId(database, invitationCode, now);
  const passwordHash = await hashPassword(newPassword);
  return runTransaction(database, async transaction => {
    await lockActiveUser(transaction, userId);
    // The invitation can be used, replaced or revoked while the password is hashed.
    await requireInvitedUserId(transaction, invitationCode, now);
    await deleteInvitation(transaction, userId);
    await updateUser(transaction, userId, { passwordHash });
    return createSession(transaction, userId, now);
  });
}
