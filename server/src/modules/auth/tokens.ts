import { hash, randomBytes } from 'node:crypto';
import { addHours } from 'date-fns';
import type { AppContext } from '../../context';
import type { Database } from '../../database/connection';
import type { Actor } from '../users/types';
import {
  insertToken,
  findTokenOwner,
  updateTokenExpiry,
} from './tokenRepository';

const IDLE_TIMEOUT_HOURS = 60 * 24;
/** The extra day lets requests skip the expiry update without shortening the idle timeout. */
const LIFETIME_HOURS = IDLE_TIMEOUT_HOURS + 24;

function hashToken(token: string): Buffer {
  return hash('sha256', token, 'buffer');
}

export async function issueToken(
  database: Database,
  userId: string,
  now: Date,
): Promise<string> {
  const token = randomBytes(32).toString('base64url');
  await insertToken(database, {
    tokenHash: hashToken(token),
    userId,
    expiresAt: addHours(now, LIFETIME_HOURS),
  });
  return token;
}

/** Returns null for an unknown or expired token. Extends the expiry at most once a day. */
export async function authenticateToken(
  { database, clock }: AppContext,
  token: string,
): Promise<Actor | null> {
  const tokenHash = hashToken(token);
  const owner = await findTokenOwner(database, tokenHash.toString('hex'));
  const now = clock.now();
  if (!owner || owner.expiresAt <= now) return null;
  if (owner.expiresAt < addHours(now, IDLE_TIMEOUT_HOURS)) {
    await updateTokenExpiry(database, tokenHash, addHours(now, LIFETIME_HOURS));
  }
  return {
    id: owner.id,
    role: owner.role,
    metroId: owner.metroId,
    timezone: owner.timezone,
    tokenHash,
  };
}
