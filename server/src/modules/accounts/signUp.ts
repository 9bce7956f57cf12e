import type { Session, SignUpRequest } from '@noonplate/contracts';
import type { AppContext } from '../../context';
import type { Database } from '../../database/connection';
import { runTransaction } from '../../database/transaction';
import { createFieldError } from '../../errors';
import { normalizeLine } from '../../utils/text';
import { hashPassword } from '../auth/passwords';
import { requireServedZip } from '../metros/zipAvailability';
import { createUser } from '../users/createUser';
import { findUserBy } from '../users/userRepository';
import { insertWallet } from '../wallet/walletRepository';
import { createSession } from './createSession';

async function resolveReferrerId(
  database: Database,
  referralCodeInput: string,
): Promise<string | null> {
  const referralCode = normalizeLine(referralCodeInput)
    .replace(/[ -]/g, '')
    .toUpperCase();
  if (referralCode === '') return null;
  const referrer = await findUserBy(database, 'referralCode', referralCode);
  if (referrer?.role !== 'customer')
    throw createFieldError(
      'referralCode',
      'unknown',
      'does not belong to a customer',
    );
  return referrer.id;
}

export async function signUp(
  { database, clock }: AppContext,
  request: SignUpRequest,
): Promise<Session> {
  const { location } = await requireServedZip(database, request.zip);
  const referrerId = await resolveReferrerId(
    database,
    request.referralCode ?? '',
  );
  const passwordHash = await hashPassword(request.password);
  return runTransaction(database, async transaction => {
    const now = clock.now();
    const userId = await createUser(transaction, {
      role: 'customer',
      name: request.name,
      email: request.email,
      passwordHash,
      referrerId,
      zip: location.zip,
      timezone: location.timezone,
      createdAt: now,
    });
    await insertWallet(transaction, userId);
    return createSession(transaction, userId, now);
  });
}
