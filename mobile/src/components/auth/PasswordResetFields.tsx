import type { PasswordResetRequest } from '@noonplate/contracts';
import type { ReactElement } from 'react';
import { FormProvider, type UseFormReturn } from 'react-hook-form';
import { FormTextField } from '@/components/forms/FormTextField';
import { CodeField } from './CodeField';
import { NEW_PASSWORD_FIELD_PROPS } from './fieldProps';

interface PasswordResetFieldsProps {
  form: UseFormReturn<PasswordResetRequest>;
  onSubmit: () => void;
}

/** Mails a code to the form's `email`, and asks for that code and the new password. */
export function PasswordResetFields({
  form,
  onSubmit,
}: PasswordResetFieldsProps): ReactElement {
  return (
    <FormProvider {...form}>
      <CodeField
        recipientField="email"
        sendLabel="Email me a code"
        onSubmitEditing={() => form.setFocus('newPassword')}
      />
      <FormTextField
        {...NEW_PASSWORD_FIELD_PROPS}
        control={form.control}
        name="newPassword"
        enterKeyHint="done"
        onSubmitEditing={onSubmit}
      />
    </FormProvider>
  );
}
