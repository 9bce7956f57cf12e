import type { Insertable } from 'kysely';
import type { Database } from '../../database/connection';
import type { Users } from '../../database/tables';
import { isDuplicateKeyError } from '../../errors';
import { generateCode } from '../../utils/codes';
import { normalizeLine } from '../../utils/text';
import { parseEmail, rethrowUserWriteError } from './contactDetails';
import { insertUser } from './userRepository';

const REFERRAL_CODE_LENGTH = 8;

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
    return rethrowUserWriteError(error);
  }
}
