import type { Session } from '@noonplate/contracts';
import type { Database } from '../../database/connection';
import { issueToken } from '../auth/tokens';
import { getProfile } from './getProfile';

export async function createSession(
  database: Database,
  userId: string,
  now: Date,
): Promise<Session> {
  return {
    token: await issueToken(database, userId, now),
    user: await getProfile(database, userId),
  };
}
