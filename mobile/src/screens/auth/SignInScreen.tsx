import { yupResolver } from '@hookform/resolvers/yup';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { object } from 'yup';
import {
  EMAIL_FIELD_PROPS,
  PASSWORD_FIELD_PROPS,
} from '@/components/auth/fieldProps';
import { PhoneOptionErrorNotice } from '@/components/auth/PhoneOptionErrorNotice';
import { Notice } from '@/components/feedback/Notice';
import { AppButton } from '@/components/forms/AppButton';
import { FormSubmit } from '@/components/forms/FormSubmit';
import { FormTextField } from '@/components/forms/FormTextField';
import { AuthLayout } from '@/components/layout/AuthLayout';
import { ERROR_MESSAGES } from '@/constants/errorMessages';
import { useSignIn } from '@/hooks/useAuth';
import { useFormSubmit } from '@/hooks/useFormSubmit';
import { useIsSmsAvailable } from '@/hooks/useServerConfig';
import { useSessionEndReason } from '@/hooks/useSession';
import type { AuthScreenProps } from '@/navigation/authRoutes';
import { passwordSchema } from '@/utils/accountSchemas';
import { emailSchema } from '@/utils/fieldSchemas';
import { AuthLink } from './AuthLink';

const signInSchema = object({ email: emailSchema, password: passwordSchema });

export function SignInScreen({
  navigation,
  route,
}: AuthScreenProps<'SignIn'>): ReactElement {
  const signIn = useSignIn();
  const isSmsAvailable = useIsSmsAvailable();
  const isSessionExpired = useSessionEndReason() === 'expired';
  const form = useForm({
    resolver: yupResolver(signInSchema),
    defaultValues: { email: route.params?.email ?? '', password: '' },
  });
  const submitForm = useFormSubmit(form, signIn.mutateAsync);
  const { isSubmitted } = form.formState;

  return (
    <AuthLayout
      title="Welcome back"
      onBack={navigation.canGoBack() ? () => navigation.goBack() : undefined}>
      {isSessionExpired && !isSubmitted && (
        <Notice message={ERROR_MESSAGES.unauthenticated} />
      )}
      <FormTextField
        {...EMAIL_FIELD_PROPS}
        control={form.control}
        name="email"
        onNext={() => form.setFocus('password')}
      />
      <FormTextField
        {...PASSWORD_FIELD_PROPS}
        control={form.control}
        name="password"
        enterKeyHint="done"
        onSubmitEditing={submitForm}
      />
      <AuthLink
        label="Forgot your password?"
        onPress={() =>
          navigation.navigate('ResetPassword', {
            email: form.getValues('email'),
          })
        }
      />
      <FormSubmit control={form.control} label="Sign in" onPress={submitForm} />
      <PhoneOptionErrorNotice />
      {isSmsAvailable && (
        <AppButton
          variant="outline"
          icon="smartphone"
          label="Use my phone"
          onPress={() => navigation.navigate('PhoneSignIn')}
        />
      )}
      <AuthLink
        prompt="New here?"
        label="Get started"
        onPress={() => navigation.popTo('Welcome')}
      />
      <AuthLink
        prompt="Staff?"
        label="Accept an invitation"
        onPress={() => navigation.navigate('AcceptInvitation')}
      />
    </AuthLayout>
  );
}
