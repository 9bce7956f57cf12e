import type {
  PasswordChangeRequest,
  PhoneChangeRequest,
  PhoneRemovalRequest,
  ProfileRequest,
  User,
} from '@noonplate/contracts';
import type { AppContext } from '../../context';
import { ApiError } from '../../errors';
import { normalizeLine } from '../../utils/text';
import { hashPassword } from '../auth/passwords';
import { type Requester, runReauthenticated } from '../auth/reauthentication';
import { deleteUserTokens } from '../auth/tokenRepository';
import { verifyCode } from '../auth/verificationCodes';
import {
  parseEmail,
  parsePhone,
  rethrowUserWriteError,
} from '../users/contactDetails';
import { getUser, updateUser } from '../users/userRepository';
import { getProfile } from './getProfile';

export async function updateProfile(
  context: AppContext,
  requester: Requester,
  request: ProfileRequest,
): Promise<User> {
  const user = await getUser(context.database, requester.userId);
  const name = normalizeLine(request.name);
  const email = parseEmail(request.email);
  if (email === user.email) {
    await updateUser(context.database, user.id, { name });
  } else {
    await runReauthenticated(context, requester, request, transaction =>
      updateUser(transaction, user.id, { name, email }),
    ).catch(rethrowUserWriteError);
  }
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
  return runReauthenticated(context, requester, request, async transaction => {
    await updateUser(transaction, requester.userId, { passwordHash });
    await deleteUserTokens(transaction, requester.userId, currentTokenHash);
    return getProfile(transaction, requester.userId);
  });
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
  return runReauthenticated(context, requester, request, async transaction => {
    await consumeCode(transaction);
    await updateUser(transaction, requester.userId, { phone });
    return getProfile(transaction, requester.userId);
  }).catch(rethrowUserWriteError);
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
  return runReauthenticated(
    context,
    requester,
    { password },
    async transaction => {
      await updateUser(transaction, user.id, { phone: null });
      return getProfile(transaction, user.id);
    },
  );
}
