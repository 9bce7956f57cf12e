import {
  EMAIL_PATTERN,
  LIMITS,
  ZIP_PATTERN,
} from '@noonplate/contracts/constants';
import { string, type StringSchema } from 'yup';

export function createTextSchema(maxLength: number): StringSchema<string> {
  return string()
    .trim()
    .defined()
    .max(maxLength, `Use at most ${maxLength} characters.`);
}

export const zipSchema = string()
  .defined()
  .matches(ZIP_PATTERN, 'Enter a 5-digit ZIP code.');

export const emailSchema = createTextSchema(LIMITS.emailLength)
  .required('Enter your email.')
  .matches(EMAIL_PATTERN, {
    message: 'Enter an email like name@example.com.',
    excludeEmptyString: true,
  });
