import type { FieldErrorCode } from '@noonplate/contracts/constants';
import type { FieldPath, FieldValues, UseFormReturn } from 'react-hook-form';
import {
  FIELD_ERROR_MESSAGES,
  INVALID_FIELD_MESSAGES,
} from '@/constants/errorMessages';
import { ApiError } from '@/types/ApiError';
import { getErrorMessage } from './errors';

export type FieldMessageOverrides<Values extends FieldValues> = Partial<
  Record<FieldPath<Values>, Partial<Record<FieldErrorCode, string>>>
>;

/**
 * Sets `error.fields` on the form's fields of the same name. An error that matches no
 * field becomes the root error, which `FormError` shows.
 */
export function applyApiError<Values extends FieldValues>(
  form: Pick<UseFormReturn<Values>, 'getValues' | 'setError'>,
  error: unknown,
  messageOverrides: FieldMessageOverrides<Values> = {},
): void {
  const entries = Object.entries(
    error instanceof ApiError ? error.fields : {},
  ) as [FieldPath<Values>, FieldErrorCode][];
  const fieldErrors = entries.filter(([name]) => name in form.getValues());

  fieldErrors.forEach(([name, code], index) => {
    const message =
      messageOverrides[name]?.[code] ??
      (code === 'invalid' ? INVALID_FIELD_MESSAGES[name] : undefined) ??
      FIELD_ERROR_MESSAGES[code];
    form.setError(name, { type: code, message }, { shouldFocus: index === 0 });
  });
  if (fieldErrors.length === 0) {
    form.setError('root', { message: getErrorMessage(error) });
  }
}
