import { yupResolver } from '@hookform/resolvers/yup';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { NEW_PASSWORD_FIELD_PROPS } from '@/components/auth/fieldProps';
import { ReauthenticationFields } from '@/components/auth/ReauthenticationFields';
import { AppText } from '@/components/base/AppText';
import { FormTextField } from '@/components/forms/FormTextField';
import { FormLayout } from '@/components/layout/FormLayout';
import { useFormSubmit } from '@/hooks/useFormSubmit';
import { useChangePassword } from '@/hooks/useProfile';
import {
  newPasswordSchema,
  REAUTHENTICATION_DEFAULTS,
  reauthenticationSchema,
} from '@/utils/accountSchemas';

const passwordChangeSchema = reauthenticationSchema.shape({
  newPassword: newPasswordSchema,
});

export function PasswordScreen(): ReactElement {
  const changePassword = useChangePassword();
  const form = useForm({
    resolver: yupResolver(passwordChangeSchema),
    defaultValues: { ...REAUTHENTICATION_DEFAULTS, newPassword: '' },
    shouldUnregister: true,
  });
  const submitForm = useFormSubmit(form, changePassword.mutateAsync);

  return (
    <FormLayout
      form={form}
      title="Password"
      submitLabel="Save password"
      onSubmit={submitForm}
      isSaved={changePassword.isSuccess}
      savedMessage="Password saved.">
      <AppText color="textSecondary">
        A new password signs you out everywhere except on this phone.
      </AppText>
      <FormTextField
        {...NEW_PASSWORD_FIELD_PROPS}
        control={form.control}
        name="newPassword"
        onNext={() =>
          form.setFocus('password' in form.getValues() ? 'password' : 'code')
        }
      />
      <ReauthenticationFields onSubmitEditing={submitForm} />
    </FormLayout>
  );
}
