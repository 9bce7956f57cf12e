import { yupResolver } from '@hookform/resolvers/yup';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { object } from 'yup';
import { PASSWORD_FIELD_PROPS } from '@/components/auth/fieldProps';
import { AppText } from '@/components/base/AppText';
import { FormTextField } from '@/components/forms/FormTextField';
import { FormLayout } from '@/components/layout/FormLayout';
import { useFormSubmit } from '@/hooks/useFormSubmit';
import { useRemovePhone } from '@/hooks/useProfile';
import { passwordSchema } from '@/utils/accountSchemas';

const phoneRemovalSchema = object({ password: passwordSchema });

export function RemovePhoneScreen(): ReactElement {
  const removePhone = useRemovePhone();
  const form = useForm({
    resolver: yupResolver(phoneRemovalSchema),
    defaultValues: { password: '' },
  });
  const submitForm = useFormSubmit(form, removePhone.mutateAsync);

  return (
    <FormLayout
      form={form}
      title="Remove your number"
      submitLabel="Remove number"
      onSubmit={submitForm}
      isSaved={removePhone.isSuccess}
      savedMessage="Number removed.">
      <AppText color="textSecondary">
        Without a number, you sign in with your email and password. Enter the
        password to confirm.
      </AppText>
      <FormTextField
        {...PASSWORD_FIELD_PROPS}
        control={form.control}
        name="password"
        enterKeyHint="done"
        onSubmitEditing={submitForm}
      />
    </FormLayout>
  );
}
