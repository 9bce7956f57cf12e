import {
  LIMITS,
  VERIFICATION_CODE_PATTERN,
} from '@noonplate/contracts/constants';
import { object, string } from 'yup';
import { createTextSchema, emailSchema } from './fieldSchemas';
import { findReferralCode } from './inviteLink';

const { min: MIN_PASSWORD_LENGTH, max: MAX_PASSWORD_LENGTH } =
  LIMITS.passwordLength;

export const nameSchema = createTextSchema(LIMITS.nameLength).required(
  'Enter your name.',
);

export const passwordSchema = string()
  .defined()
  .min(1, 'Enter your password.')
  .max(MAX_PASSWORD_LENGTH, `Use at most ${MAX_PASSWORD_LENGTH} characters.`);

export const newPasswordSchema = passwordSchema.min(
  MIN_PASSWORD_LENGTH,
  `Use at least ${MIN_PASSWORD_LENGTH} characters.`,
);

/** Checks only the digit count. The server parses the number. */
export const phoneSchema = createTextSchema(LIMITS.phoneLength).matches(
  /^\D*(?:1\D*)?(?:\d\D*){10}$/,
  'Enter a 10-digit US number.',
);

export const codeSchema = string()
  .defined()
  .matches(VERIFICATION_CODE_PATTERN, 'Enter the 6-digit code.');

// With `shouldUnregister`, a field that is not on screen is undefined, so only the visible fields are validated.
export const reauthenticationSchema = object({
  password: passwordSchema.optional(),
  code: codeSchema.optional(),
});
export const REAUTHENTICATION_DEFAULTS = { password: '', code: '' };

export const passwordResetSchema = object({
  email: emailSchema,
  code: codeSchema,
  newPassword: newPasswordSchema,
});

export const signUpSchema = object({
  name: nameSchema,
  email: emailSchema,
  password: newPasswordSchema.optional(),
  phone: phoneSchema.optional(),
  code: codeSchema.optional(),
  referralCode: createTextSchema(LIMITS.referralCodeLength).transform(
    (text: string) => findReferralCode(text) ?? text,
  ),
});
