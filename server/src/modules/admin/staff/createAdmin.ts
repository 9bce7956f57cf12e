import { LIMITS } from '@noonplate/contracts';
import type { Database } from '../../../database/connection';
import { runTransaction } from '../../../database/transaction';
import { createFieldError } from '../../../errors';
import { normalizeLine } from '../../../utils/text';
import { recordAdminAction } from '../../adminLog/adminLogRepository';
import { sendInvitation } from '../../auth/invitations';
import { parseEmail } from '../../users/contactDetails';
import { createUser } from '../../users/createUser';
import { findUserBy } from '../../users/userRepository';
import { getAdminTimezone } from './adminTimezone';

/** Returns the invitation code. Repeating it before the invitation is accepted replaces the code. */
export function createAdmin(
  database: Database,
  input: { email: string; name: string },
  now: Date,
): Promise<string> {
  return runTransaction(database, async transaction => {
    const email = parseEmail(input.email);
    const name = normalizeLine(input.name);
    if (!name || name.length > LIMITS.nameLength)
      throw createFieldError(
        'name',
        'invalid',
        `must have 1 to ${LIMITS.nameLength} characters`,
      );
    const user = await findUserBy(transaction, 'email', email);
    const id =
      user?.role === 'admin' && !user.passwordHash && !user.deactivatedAt
        ? user.id
        : await createUser(transaction, {
            role: 'admin',
            name,
            email,
            timezone: await getAdminTimezone(transaction),
            createdAt: now,
          });
    await recordAdminAction(
      transaction,
      {
        adminId: null,
        action: 'staff_invited',
        summary: `Invited ${user?.name ?? name} as admin`,
      },
      now,
    );
    return sendInvitation(transaction, { id, role: 'admin' }, now);
  });
}
