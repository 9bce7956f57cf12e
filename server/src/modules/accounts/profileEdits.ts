import type {
  PasswordChangeRequest,
  PhoneChangeRequest,
  PhoneRemovalRequest,
  ProfileRequest,
  Reauthentication,
  User,
} from '@noonplate/contracts';
import type { AppContext } from '../../context';
import type { Transaction } from '../../database/transaction';
import { ApiError } from '../../errors';
import { normalizeLine } from '../../utils/text';
import { hashPassword } from '../auth/passwords';
import { enforceRateLimit } from '../auth/rateLimits';
import { type Requester, runReauthenticated } from '../auth/reauthentication';
import { deleteUserTokens } from '../auth/tokenRepository';
import { verifyCode } from '../auth/verificationCodes';
import {
  parseEmail,
  parsePhone,
  rethrowUserWriteError,
} from '../users/contactDetails';
import { getUser, updateUser } from '../users/userRepository';
import {
  type CredentialChange,
  enqueueSecurityNotice,
} from './enqueueSecurityNotice';
import { getProfile } from './getProfile';

/** Emails are unverified, so the rate limit bounds the notices that anyone can send to an address. */
function runCredentialChange(
  context: AppContext,
  requester: Requester,
  credentials: Reauthentication,
  change: CredentialChange,
  applyChange: (transaction: Transaction) => Promise<void>,
): Promise<User> {
  return runReauthenticated(
    context,
    requester,
    credentials,
    async (transaction, user) => {
      await enforceRateLimit(context, transaction, [
        'credentialChangesPerEmail',
        user.email,
      ]);
      await applyChange(transaction);
      await enqueueSecurityNotice(
        transaction,
        user,
        change,
        context.clock.now(),
      );
      return getProfile(transaction, user.id);
    },
  ).catch(rethrowUserWriteError);
}

export async function updateProfile(
  context: AppContext,
  requester: Requester,
  request: ProfileRequest,
): Promise<User> {
  const user = await getUser(context.database, requester.userId);
  const name = normalizeLine(request.name);
  const email = parseEmail(request.email);
  if (email !== user.email)
    return runCredentialChange(
      context,
      requester,
      request,
      'email_changed',
      transaction => updateUser(transaction, user.id, { name, email }),
    );
  await updateUser(context.database, user.id, { name });
  return getProfile(context.database, user.id);
}

/** Also sets a first password. Revokes every token except `currentTokenHash`. */
export async function changePassword(
  context: AppContext,
  requester: Requester,
  request: PasswordChangeRequest,
  currentTokenHash: Buffer,
): Promise<User> {
  const passwordHash = await hashPassword(request.newPassword);
  return runCredentialChange(
    context,
    requester,
    request,
    'password_changed',
    async transaction => {
      await updateUser(transaction, requester.userId, { passwordHash });
      await deleteUserTokens(transaction, requester.userId, currentTokenHash);
    },
  );
}

/** Needs reauthentication, because a phone is a credential: a token alone must not be able to add one. */
export async function changePhone(
  context: AppContext,
  requester: Requester,
  request: PhoneChangeRequest,
): Promise<User> {
  const phone = parsePhone(request.phone);
  const consumeCode = await verifyCode(context, {
    purpose: 'phone_code',
    recipient: phone,
    clientAddress: requester.clientAddress,
    code: request.phoneCode,
    field: 'phoneCode',
  });
  return runCredentialChange(
    context,
    requester,
    request,
    'phone_changed',
    async transaction => {
      await consumeCode(transaction);
      await updateUser(transaction, requester.userId, { phone });
    },
  );
}

/** Accepts only the password, which proves that the user can still sign in afterward. */
export async function removePhone(
  context: AppContext,
  requester: Requester,
  { password }: PhoneRemovalRequest,
): Promise<User> {
  const user = await getUser(context.database, requester.userId);
  if (user.passwordHash === null)
    throw new ApiError(
      'last_sign_in_method',
      'phone cannot be removed from an account without a password',
    );
  return runCredentialChange(
    context,
    requester,
    { password },
    'phone_removed',
    transaction => updateUser(transaction, user.id, { phone: null }),
  );
}
