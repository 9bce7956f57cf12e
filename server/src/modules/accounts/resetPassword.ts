import type { PasswordResetRequest, Session } from '@noonplate/contracts';
import type { AppContext } from '../../context';
import { runTransaction } from '../../database/transaction';
import { createFieldError } from '../../errors';
import { hashPassword } from '../auth/passwords';
import { clearAccountFailures } from '../auth/rateLimits';
import { lockVerifiedUser } from '../auth/reauthentication';
import { deleteUserTokens } from '../auth/tokenRepository';
import { verifyCode } from '../auth/verificationCodes';
import { parseEmail } from '../users/contactDetails';
import { findUserBy, updateUser } from '../users/userRepository';
import { createSession } from './createSession';
import { enqueueSecurityNotice } from './enqueueSecurityNotice';

/** Revokes every token of the user, and signs the caller in. */
export async function resetPassword(
  context: AppContext,
  request: PasswordResetRequest,
  clientAddress: string,
): Promise<Session> {
  const email = parseEmail(request.email);
  const consumeCode = await verifyCode(context, {
    purpose: 'password_reset_code',
    recipient: email,
    clientAddress,
    code: request.code,
  });
  const user = await findUserBy(context.database, 'email', email);
  if (!user)
    throw createFieldError(
      'code',
      'invalid',
      'was sent to an email that is no longer in use',
    );
  const passwordHash = await hashPassword(request.newPassword);
  await clearAccountFailures(context, email);
  return runTransaction(context.database, async transaction => {
    await lockVerifiedUser(transaction, user);
    await consumeCode(transaction);
    await updateUser(transaction, user.id, { passwordHash });
    await deleteUserTokens(transaction, user.id);
    const now = context.clock.now();
    await enqueueSecurityNotice(transaction, user, 'password_reset', now);
    return createSession(transaction, user.id, now);
  });
}
