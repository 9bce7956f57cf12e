import Type, { type Static } from 'typebox';
import { EmailInput, Nullable, RequiredText, ZipInput } from './common';
import { LIMITS, VERIFICATION_CODE_PATTERN } from './constants';
import { User } from './users';

const NameInput = RequiredText(LIMITS.nameLength);
const PhoneInput = RequiredText(LIMITS.phoneLength);
const CodeInput = Type.String({
  maxLength: 20,
  pattern: VERIFICATION_CODE_PATTERN.source,
});
const PasswordInput = Type.String({
  minLength: 1,
  maxLength: LIMITS.passwordLength.max,
});
const NewPasswordInput = Type.String({
  minLength: LIMITS.passwordLength.min,
  maxLength: LIMITS.passwordLength.max,
});

const signUpFields = {
  name: NameInput,
  email: EmailInput,
  zip: ZipInput,
  referralCode: Type.Optional(
    Nullable(Type.String({ maxLength: LIMITS.referralCodeLength })),
  ),
};

export const SignUpRequest = Type.Object({
  ...signUpFields,
  password: NewPasswordInput,
});
export type SignUpRequest = Static<typeof SignUpRequest>;

export const PhoneSignUpRequest = Type.Object({
  ...signUpFields,
  phone: PhoneInput,
  code: CodeInput,
});
export type PhoneSignUpRequest = Static<typeof PhoneSignUpRequest>;

export interface PasswordCredentials {
  email: string;
  password: string;
}
export interface PhoneCredentials {
  phone: string;
  code: string;
}
export type SignInRequest = PasswordCredentials | PhoneCredentials;

/** Uses `if`, because a union would report the missing fields of both forms. */
export const SignInRequest = Type.Unsafe<SignInRequest>({
  type: 'object',
  if: { anyOf: [{ required: ['phone'] }, { required: ['code'] }] },
  then: Type.Object({ phone: PhoneInput, code: CodeInput }),
  else: Type.Object({ email: EmailInput, password: PasswordInput }),
});

export const Session = Type.Object({ token: Type.String(), user: User });
export type Session = Static<typeof Session>;

export const PhoneCodeRequest = Type.Object({ phone: PhoneInput });
export const PasswordResetCodeRequest = Type.Object({ email: EmailInput });

export const PasswordResetRequest = Type.Object({
  email: EmailInput,
  code: CodeInput,
  newPassword: NewPasswordInput,
});
export type PasswordResetRequest = Static<typeof PasswordResetRequest>;

export const InvitationAcceptance = Type.Object({
  invitationCode: RequiredText(64),
  newPassword: NewPasswordInput,
});
export type InvitationAcceptance = Static<typeof InvitationAcceptance>;

/** The current password, or a code from POST /me/reauthentication-codes. */
export const Reauthentication = Type.Object({
  password: Type.Optional(PasswordInput),
  code: Type.Optional(CodeInput),
});
export type Reauthentication = Static<typeof Reauthentication>;

/** Only a changed `email` needs reauthentication. */
export const ProfileRequest = Type.Object({
  ...Reauthentication.properties,
  name: NameInput,
  email: EmailInput,
});
export type ProfileRequest = Static<typeof ProfileRequest>;

export const PasswordChangeRequest = Type.Object({
  ...Reauthentication.properties,
  newPassword: NewPasswordInput,
});
export type PasswordChangeRequest = Static<typeof PasswordChangeRequest>;

export const PhoneChangeRequest = Type.Object({
  ...Reauthentication.properties,
  phone: PhoneInput,
  /** The code that POST /auth/phone-codes sent to `phone`. */
  phoneCode: CodeInput,
});
export type PhoneChangeRequest = Static<typeof PhoneChangeRequest>;

export const PhoneRemovalRequest = Type.Object({ password: PasswordInput });
export type PhoneRemovalRequest = Static<typeof PhoneRemovalRequest>;
