import { EMAIL_PATTERN, LIMITS } from '@noonplate/contracts';
import { parsePhoneNumberFromString } from 'libphonenumber-js';
import { ApiError, createFieldError, isDuplicateKeyError } from '../../errors';
import { normalizeEmail, normalizeLine } from '../../utils/text';

/** Normalization can lengthen an address or invalidate it, so its result is validated again. */
export function parseEmail(emailInput: string): string {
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

/** Returns the E.164 form. A number pasted from a contact card contains invisible direction marks. */
export function parsePhone(phoneInput: string): string {
  const phone = parsePhoneNumberFromString(
    normalizeLine(phoneInput.replace(/\p{Cf}/gu, '')),
    'US',
  );
  if (!phone?.isValid() || phone.country !== 'US' || phone.ext)
    throw createFieldError(
      'phone',
      'invalid',
      'must be a US phone number without an extension',
    );
  return phone.number;
}

/** Rethrows `error` from a write to `users`, as an `ApiError` when the email or phone is taken. */
export function rethrowUserWriteError(error: unknown): never {
  for (const field of ['email', 'phone'] as const) {
    if (isDuplicateKeyError(error, field))
      throw new ApiError(
        `${field}_taken`,
        `${field} belongs to an existing account`,
        { [field]: 'taken' },
      );
  }
  throw error;
}
