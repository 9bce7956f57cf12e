import type { Session } from '@noonplate/contracts';
import type { Database } from '../../database/connection';
import { ApiError } from '../../errors';
import { issueToken } from '../auth/tokens';
import { getUser } from '../users/userRepository';
import { getProfile } from './getProfile';

/** Every sign-in path ends here, holding the user's row lock. */
export async function createSession(
  database: Database,
  userId: string,
  now: Date,
): Promise<Session> {
  if ((await getUser(database, userId)).deactivatedAt)
    throw new ApiError('account_deactivated', `user ${userId} is deactivated`);
  return {
    token: await issueToken(database, userId, now),
    user: await getProfile(database, userId),
  };
}
