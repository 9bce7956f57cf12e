import type {
  PasswordCredentials,
  PhoneCredentials,
  Session,
  SignInRequest,
} from '@noonplate/contracts';
import type { AppContext } from '../../context';
import { runTransaction } from '../../database/transaction';
import { ApiError } from '../../errors';
import { normalizeEmail } from '../../utils/text';
import { verifyPassword } from '../auth/passwords';
import { verifyWithinLimits } from '../auth/rateLimits';
import { lockVerifiedUser } from '../auth/reauthentication';
import { verifyCode } from '../auth/verificationCodes';
import { parsePhone } from '../users/contactDetails';
import { findUserBy } from '../users/userRepository';
import { createSession } from './createSession';

async function signInWithPassword(
  context: AppContext,
  request: PasswordCredentials,
  clientAddress: string,
): Promise<Session> {
  const email = normalizeEmail(request.email);
  const user = await findUserBy(context.database, 'email', email);
  const isValid = await verifyWithinLimits(context, email, clientAddress, () =>
    verifyPassword(user?.passwordHash, request.password),
  );
  if (!user || !isValid)
    throw new ApiError('invalid_credentials', 'email or password is incorrect');
  return runTransaction(context.database, async transaction => {
    await lockVerifiedUser(transaction, user);
    return createSession(transaction, user.id, context.clock.now());
  });
}

async function signInWithPhone(
  context: AppContext,
  request: PhoneCredentials,
  clientAddress: string,
): Promise<Session> {
  const phone = parsePhone(request.phone);
  const consumeCode = await verifyCode(context, {
    purpose: 'phone_code',
    recipient: phone,
    clientAddress,
    code: request.code,
    errorCode: 'invalid_credentials',
  });
  // Only the holder of the phone learns that it has no account.
  const user = await findUserBy(context.database, 'phone', phone);
  if (!user)
    throw new ApiError('invalid_credentials', 'phone belongs to no account', {
      phone: 'unknown',
    });
  return runTransaction(context.database, async transaction => {
    await lockVerifiedUser(transaction, user);
    await consumeCode(transaction);
    return createSession(transaction, user.id, context.clock.now());
  });
}

export function signIn(
  context: AppContext,
  request: SignInRequest,
  clientAddress: string,
): Promise<Session> {
  return 'phone' in request
    ? signInWithPhone(context, request, clientAddress)
    : signInWithPassword(context, request, clientAddress);
}
