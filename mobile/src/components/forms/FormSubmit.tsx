import type { ReactElement } from 'react';
import { type Control, type FieldValues, useFormState } from 'react-hook-form';
import { useIsOnline } from '@/hooks/useIsOnline';
import { AppButton } from './AppButton';
import { FormError } from './FormError';

interface FormSubmitProps<Values extends FieldValues, Output> {
  control: Control<Values, unknown, Output>;
  label: string;
  onPress: () => void;
}

/** A form's submit button, below the error that belongs to no field. Disabled while offline. */
export function FormSubmit<Values extends FieldValues, Output>({
  control,
  label,
  onPress,
}: FormSubmitProps<Values, Output>): ReactElement {
  const { isSubmitting } = useFormState({ control });
  const isOnline = useIsOnline();
  return (
    <>
      <FormError control={control} />
      <AppButton
        label={label}
        isLoading={isSubmitting}
        isDisabled={!isOnline}
        onPress={onPress}
      />
    </>
  );
}
