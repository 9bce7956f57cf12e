import { EMAIL_PATTERN, LIMITS } from '@noonplate/contracts/constants';
import { string } from 'yup';

export const emailSchema = string()
  .trim()
  .required('Enter your email.')
  .max(LIMITS.emailLength, `Use at most ${LIMITS.emailLength} characters.`)
  .matches(EMAIL_PATTERN, {
    message: 'Enter an email like name@example.com.',
    excludeEmptyString: true,
  });

export const passwordSchema = string()
  .required('Enter your password.')
  .max(
    LIMITS.passwordLength.max,
    `Use at most ${LIMITS.passwordLength.max} characters.`,
  );
