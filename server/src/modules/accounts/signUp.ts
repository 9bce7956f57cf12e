import type {
  PhoneSignUpRequest,
  Session,
  SignUpRequest,
} from '@noonplate/contracts';
import type { AppContext } from '../../context';
import type { Database } from '../../database/connection';
import { runTransaction } from '../../database/transaction';
import { createFieldError } from '../../errors';
import { normalizeLine } from '../../utils/text';
import { hashPassword } from '../auth/passwords';
import { type ConsumeCode, verifyCode } from '../auth/verificationCodes';
import { requireServedZip } from '../metros/zipAvailability';
import { createReferral } from '../rewards/referrals';
import { parsePhone } from '../users/contactDetails';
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

async function createCustomer(
  { database, clock }: AppContext,
  request: Omit<SignUpRequest, 'password'>,
  credential: { passwordHash: string } | { phone: string },
  consumeCode?: ConsumeCode,
): Promise<Session> {
  const { location } = await requireServedZip(database, request.zip);
  const referrerId = await resolveReferrerId(
    database,
    request.referralCode ?? '',
  );
  return runTransaction(database, async transaction => {
    await consumeCode?.(transaction);
    const now = clock.now();
    const userId = await createUser(transaction, {
      ...credential,
      role: 'customer',
      name: request.name,
      email: request.email,
      referrerId,
      zip: location.zip,
      timezone: location.timezone,
      createdAt: now,
    });
    await insertWallet(transaction, userId);
    if (referrerId !== null)
      await createReferral(transaction, referrerId, userId, now);
    return createSession(transaction, userId, now);
  });
}

export async function signUp(
  context: AppContext,
  request: SignUpRequest,
): Promise<Session> {
  const passwordHash = await hashPassword(request.password);
  return createCustomer(context, request, { passwordHash });
}

export async function signUpWithPhone(
  context: AppContext,
  request: PhoneSignUpRequest,
  clientAddress: string,
): Promise<Session> {
  const phone = parsePhone(request.phone);
  const consumeCode = await verifyCode(context, {
    purpose: 'phone_code',
    recipient: phone,
    clientAddress,
    code: request.code,
  });
  return createCustomer(context, request, { phone }, consumeCode);
}
