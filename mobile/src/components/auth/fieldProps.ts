import { LIMITS } from '@noonplate/contracts/constants';
import type { TextFieldProps } from '@/components/forms/TextField';

export const NAME_FIELD_PROPS = {
  label: 'Name',
  icon: 'user',
  autoComplete: 'name',
  autoCapitalize: 'words',
  autoCorrect: false,
} satisfies TextFieldProps;

export const EMAIL_FIELD_PROPS = {
  label: 'Email',
  icon: 'mail',
  inputMode: 'email',
  autoComplete: 'email',
  autoCapitalize: 'none',
  autoCorrect: false,
} satisfies TextFieldProps;

export const PHONE_FIELD_PROPS = {
  label: 'Mobile number',
  icon: 'smartphone',
  inputMode: 'tel',
  autoComplete: 'tel',
} satisfies TextFieldProps;

export const PASSWORD_FIELD_PROPS = {
  label: 'Password',
  icon: 'lock',
  isPassword: true,
  autoComplete: 'current-password',
} satisfies TextFieldProps;

export const NEW_PASSWORD_FIELD_PROPS = {
  ...PASSWORD_FIELD_PROPS,
  label: 'New password',
  placeholder: `${LIMITS.passwordLength.min}+ characters`,
  autoComplete: 'new-password',
} satisfies TextFieldProps;
