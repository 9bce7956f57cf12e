import { useRef } from 'react';
import type { FieldValues, UseFormReturn } from 'react-hook-form';
import {
  applyApiError,
  type FieldMessageOverrides,
} from '@/utils/applyApiError';

/**
 * Returns the handler for a form's button and return key. It validates, runs one
 * `onValid` at a time, and shows a rejection on the form.
 */
export function useFormSubmit<Values extends FieldValues, Output>(
  form: UseFormReturn<Values, unknown, Output>,
  onValid: (values: NoInfer<Output>) => Promise<unknown>,
  messageOverrides?: FieldMessageOverrides<NoInfer<Values>>,
): () => void {
  const isPendingRef = useRef(false);

  return () => {
    if (isPendingRef.current) {
      return;
    }
    isPendingRef.current = true;
    const submitValues = form.handleSubmit(async values => {
      try {
        await onValid(values);
      } catch (error) {
        applyApiError(form, error, messageOverrides);
      }
    });
    void submitValues().finally(() => {
      isPendingRef.current = false;
    });
  };
}
