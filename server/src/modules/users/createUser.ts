import { EMAIL_PATTERN, LIMITS } from '@noonplate/contracts';
import type { Insertable } from 'kysely';
import type { Database } from '../../database/connection';
import type { Users } from '../../database/tables';
import { ApiError, createFieldError, isDuplicateKeyError } from '../../errors';
import { generateCode } from '../../utils/codes';
import { normalizeEmail, normalizeLine } from '../../utils/text';
import { insertUser } from './userRepository';

const REFERRAL_CODE_LENGTH = 8;

/** Normalization can lengthen an address or invalidate it, so its result is validated again. */
function parseEmail(emailInput: string): string {
  const email = normalizeEmail(emailInput);
  if (email.length > LIMITS.emailLength)
    throw createFieldError(
      'email',
      'too_long',
      `must have at most ${LIMITS.emailLength} characters`,
    );
  if (!EMAIL_PATTERN.test(email))
    throw createFieldError('email', 'invalid', 'must be an email address');
  return email;
}

/** Returns the new user's id. */
export async function createUser(
  database: Database,
  user: Omit<Insertable<Users>, 'referralCode'>,
): Promise<string> {
  try {
    return await insertUser(database, {
      ...user,
      name: normalizeLine(user.name),
      email: parseEmail(user.email),
      referralCode: generateCode(REFERRAL_CODE_LENGTH),
    });
  } catch (error) {
    if (isDuplicateKeyError(error, 'referral_code'))
      return createUser(database, user);
    if (isDuplicateKeyError(error, 'email')) {
      throw new ApiError(
        'email_taken',
        'email belongs to an existing account',
        { email: 'taken' },
      );
    }
    throw error;
  }
}
