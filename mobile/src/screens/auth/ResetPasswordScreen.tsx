import { yupResolver } from '@hookform/resolvers/yup';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { EMAIL_FIELD_PROPS } from '@/components/auth/fieldProps';
import { PasswordResetFields } from '@/components/auth/PasswordResetFields';
import { AppText } from '@/components/base/AppText';
import { FormSubmit } from '@/components/forms/FormSubmit';
import { FormTextField } from '@/components/forms/FormTextField';
import { AuthLayout } from '@/components/layout/AuthLayout';
import { useResetPassword } from '@/hooks/useAuth';
import { useFormSubmit } from '@/hooks/useFormSubmit';
import type { AuthScreenProps } from '@/navigation/authRoutes';
import { passwordResetSchema } from '@/utils/accountSchemas';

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
      <FormTextField
        {...EMAIL_FIELD_PROPS}
        control={form.control}
        name="email"
      />
      <PasswordResetFields form={form} onSubmit={submitForm} />
      <FormSubmit
        control={form.control}
        label="Save and sign in"
        onPress={submitForm}
      />
    </AuthLayout>
  );
}
