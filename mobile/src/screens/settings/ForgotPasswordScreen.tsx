import { yupResolver } from '@hookform/resolvers/yup';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { PasswordResetFields } from '@/components/auth/PasswordResetFields';
import { AppText } from '@/components/base/AppText';
import { FormSubmit } from '@/components/forms/FormSubmit';
import { StackScreenLayout } from '@/components/layout/StackScreenLayout';
import { useResetPassword } from '@/hooks/useAuth';
import { useCurrentUser } from '@/hooks/useCurrentUser';
import { useFormSubmit } from '@/hooks/useFormSubmit';
import { showToast } from '@/store/toasts';
import { passwordResetSchema } from '@/utils/accountSchemas';

/** Resets the signed-in user's password. The reset replaces the session, which reopens the role's first screen. */
export function ForgotPasswordScreen(): ReactElement {
  const { email } = useCurrentUser().data;
  const resetPassword = useResetPassword();
  const form = useForm({
    resolver: yupResolver(passwordResetSchema),
    defaultValues: { email, code: '', newPassword: '' },
  });
  const submitForm = useFormSubmit(form, async request => {
    await resetPassword.mutateAsync(request);
    showToast({ tone: 'success', message: 'Password saved.' });
  });

  return (
    <StackScreenLayout
      title="Reset password"
      footer={
        <FormSubmit
          control={form.control}
          label="Save password"
          onPress={submitForm}
        />
      }>
      <AppText color="textSecondary">
        {`We'll send a code to ${email}. A new password signs you out everywhere except on this phone.`}
      </AppText>
      <PasswordResetFields form={form} onSubmit={submitForm} />
    </StackScreenLayout>
  );
}
