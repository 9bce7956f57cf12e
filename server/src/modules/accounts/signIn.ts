import type { Session, SignInRequest } from '@noonplate/contracts';
import type { AppContext } from '../../context';
import { ApiError } from '../../errors';
import { normalizeEmail } from '../../utils/text';
import { verifyPassword } from '../auth/passwords';
import { findUserBy } from '../users/userRepository';
import { createSession } from './createSession';

export async function signIn(
  { database, clock }: AppContext,
  { email, password }: SignInRequest,
): Promise<Session> {
  const user = await findUserBy(database, 'email', normalizeEmail(email));
  const isPasswordValid = await verifyPassword(user?.passwordHash, password);
  if (!user || !isPasswordValid)
    throw new ApiError('invalid_credentials', 'email or password is incorrect');
  return createSession(database, user.id, clock.now());
}
