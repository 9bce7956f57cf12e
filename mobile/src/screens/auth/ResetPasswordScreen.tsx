import { yupResolver } from '@hookform/resolvers/yup';
import type { ReactElement } from 'react';
import { FormProvider, useForm } from 'react-hook-form';
import { object } from 'yup';
import { CodeField } from '@/components/auth/CodeField';
import {
  EMAIL_FIELD_PROPS,
  NEW_PASSWORD_FIELD_PROPS,
} from '@/components/auth/fieldProps';
import { AppText } from '@/components/base/AppText';
import { FormSubmit } from '@/components/forms/FormSubmit';
import { FormTextField } from '@/components/forms/FormTextField';
import { AuthLayout } from '@/components/layout/AuthLayout';
import { useResetPassword } from '@/hooks/useAuth';
import { useFormSubmit } from '@/hooks/useFormSubmit';
import type { AuthScreenProps } from '@/navigation/authRoutes';
import { codeSchema, newPasswordSchema } from '@/utils/accountSchemas';
import { emailSchema } from '@/utils/fieldSchemas';

const passwordResetSchema = object({
  email: emailSchema,
  code: codeSchema,
  newPassword: newPasswordSchema,
});

export function ResetPasswordScreen({
  navigation,
  route,
}: AuthScreenProps<'ResetPassword'>): ReactElement {
  const resetPassword = useResetPassword();
  const form = useForm({
    resolver: yupResolver(passwordResetSchema),
    defaultValues: { email: route.params.email, code: '', newPassword: '' },
  });
  const submitForm = useFormSubmit(form, resetPassword.mutateAsync);

  return (
    <AuthLayout title="Reset password" onBack={() => navigation.goBack()}>
      <AppText color="textSecondary" align="center">
        If this email has an account, we'll send it a code.
      </AppText>
      <FormProvider {...form}>
        <FormTextField
          {...EMAIL_FIELD_PROPS}
          control={form.control}
          name="email"
        />
        <CodeField
          recipientField="email"
          sendLabel="Email me a code"
          onSubmitEditing={() => form.setFocus('newPassword')}
        />
      </FormProvider>
      <FormTextField
        {...NEW_PASSWORD_FIELD_PROPS}
        control={form.control}
        name="newPassword"
        enterKeyHint="done"
        onSubmitEditing={submitForm}
      />
      <FormSubmit
        control={form.control}
        label="Save and sign in"
        onPress={submitForm}
      />
    </AuthLayout>
  );
}
