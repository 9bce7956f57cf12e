import { yupResolver } from '@hookform/resolvers/yup';
import { LIMITS } from '@noonplate/contracts/constants';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { object } from 'yup';
import { FormSubmit } from '@/components/forms/FormSubmit';
import { FormTextField } from '@/components/forms/FormTextField';
import { AuthLayout } from '@/components/layout/AuthLayout';
import { ERROR_MESSAGES } from '@/constants/errorMessages';
import { useSignUp } from '@/hooks/useAuth';
import { useFormSubmit } from '@/hooks/useFormSubmit';
import type { AuthScreenProps } from '@/navigation/authRoutes';
import {
  createTextSchema,
  emailSchema,
  passwordSchema,
} from '@/utils/fieldSchemas';
import { AuthLink } from './AuthLink';

const signUpSchema = object({
  name: createTextSchema(LIMITS.nameLength).required('Enter your name.'),
  email: emailSchema,
  password: passwordSchema.min(
    LIMITS.passwordLength.min,
    `Use at least ${LIMITS.passwordLength.min} characters.`,
  ),
  referralCode: createTextSchema(LIMITS.referralCodeLength),
});

export function SignUpScreen({
  navigation,
  route,
}: AuthScreenProps<'SignUp'>): ReactElement {
  const signUp = useSignUp();
  const form = useForm({
    resolver: yupResolver(signUpSchema),
    defaultValues: { name: '', email: '', password: '', referralCode: '' },
  });
  const submitForm = useFormSubmit(
    form,
    values => signUp.mutateAsync({ ...values, zip: route.params.zip }),
    {
      email: { taken: ERROR_MESSAGES.email_taken },
      referralCode: {
        unknown:
          "We don't recognize this code. Check it for typos, or leave it empty.",
      },
    },
  );

  return (
    <AuthLayout title="Create your account" onBack={() => navigation.goBack()}>
      <FormTextField
        control={form.control}
        name="name"
        label="Name"
        icon="user"
        autoComplete="name"
        autoCapitalize="words"
        autoCorrect={false}
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus('email')}
      />
      <FormTextField
        control={form.control}
        name="email"
        label="Email"
        icon="mail"
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus('password')}
      />
      <FormTextField
        control={form.control}
        name="password"
        label="Password"
        icon="lock"
        placeholder={`${LIMITS.passwordLength.min}+ characters`}
        isPassword
        autoComplete="new-password"
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus('referralCode')}
      />
      <FormTextField
        control={form.control}
        name="referralCode"
        label="Referral code (optional)"
        icon="gift"
        autoComplete="off"
        autoCapitalize="characters"
        autoCorrect={false}
        enterKeyHint="done"
        onSubmitEditing={submitForm}
      />
      <FormSubmit control={form.control} label="Sign up" onPress={submitForm} />
      <AuthLink
        prompt="Already with us?"
        label="Sign in"
        onPress={() => navigation.navigate('SignIn')}
      />
    </AuthLayout>
  );
}
