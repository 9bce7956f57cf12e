import Type, { type Static } from 'typebox';
import { EmailInput, Nullable, RequiredText, ZipInput } from './common';
import { LIMITS } from './constants';
import { User } from './users';

export const SignUpRequest = Type.Object({
  name: RequiredText(LIMITS.nameLength),
  email: EmailInput,
  password: Type.String({
    minLength: LIMITS.passwordLength.min,
    maxLength: LIMITS.passwordLength.max,
  }),
  zip: ZipInput,
  referralCode: Type.Optional(
    Nullable(Type.String({ maxLength: LIMITS.referralCodeLength })),
  ),
});
export type SignUpRequest = Static<typeof SignUpRequest>;

export const SignInRequest = Type.Object({
  email: EmailInput,
  password: Type.String({ minLength: 1, maxLength: LIMITS.passwordLength.max }),
});
export type SignInRequest = Static<typeof SignInRequest>;

export const Session = Type.Object({ token: Type.String(), user: User });
export type Session = Static<typeof Session>;
