import type { ReactNode } from 'react';
import { type Control, type FieldValues, useFormState } from 'react-hook-form';
import { Notice } from '@/components/feedback/Notice';

/** Shows the error that `applyApiError` could not assign to a field. */
export function FormError<Values extends FieldValues, Output>({
  control,
}: {
  control: Control<Values, unknown, Output>;
}): ReactNode {
  const message = useFormState({ control }).errors.root?.message;
  return !!message && <Notice tone="error" message={message} />;
}
