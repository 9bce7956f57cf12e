import { yupResolver } from '@hookform/resolvers/yup';
import { useAtomValue } from 'jotai';
import { type ReactElement, useEffect, useState } from 'react';
import { FormProvider, useForm } from 'react-hook-form';
import { CodeField } from '@/components/auth/CodeField';
import {
  EMAIL_FIELD_PROPS,
  NAME_FIELD_PROPS,
  NEW_PASSWORD_FIELD_PROPS,
  PHONE_FIELD_PROPS,
} from '@/components/auth/fieldProps';
import { FormSubmit } from '@/components/forms/FormSubmit';
import { FormTextField } from '@/components/forms/FormTextField';
import { AuthLayout } from '@/components/layout/AuthLayout';
import { ERROR_MESSAGES } from '@/constants/errorMessages';
import { useSignUp } from '@/hooks/useAuth';
import { useFormSubmit } from '@/hooks/useFormSubmit';
import { useIsSmsAvailable } from '@/hooks/useServerConfig';
import type { AuthScreenProps } from '@/navigation/authRoutes';
import { inviteAtom } from '@/store/invite';
import { signUpSchema } from '@/utils/accountSchemas';
import { AuthLink } from './AuthLink';
import { LegalLinks } from './LegalLinks';

export function SignUpScreen({
  navigation,
  route,
}: AuthScreenProps<'SignUp'>): ReactElement {
  const signUp = useSignUp();
  const invite = useAtomValue(inviteAtom);
  const isSmsAvailable = useIsSmsAvailable();
  const [isPhoneSelected, setIsPhoneSelected] = useState(false);
  const form = useForm({
    resolver: yupResolver(signUpSchema),
    defaultValues: {
      name: '',
      email: '',
      password: '',
      phone: '',
      code: '',
      referralCode: invite?.referralCode ?? '',
    },
    shouldUnregister: true,
  });
  const { setValue } = form;
  // An invite link can also be opened while the form is mounted.
  useEffect(() => {
    if (invite) {
      setValue('referralCode', invite.referralCode);
    }
  }, [invite, setValue]);
  const submitForm = useFormSubmit(
    form,
    ({ password = '', phone = '', code = '', ...profile }) =>
      signUp.mutateAsync({
        ...profile,
        ...(isPhoneSelected ? { phone, code } : { password }),
        zip: route.params.zip,
      }),
    {
      email: { taken: ERROR_MESSAGES.email_taken },
      phone: { taken: ERROR_MESSAGES.phone_taken },
      referralCode: {
        unknown:
          "We don't recognize this code. Check it for typos, or leave it empty.",
      },
    },
  );

  return (
    <AuthLayout title="Create your account" onBack={() => navigation.goBack()}>
      <FormTextField
        {...NAME_FIELD_PROPS}
        control={form.control}
        name="name"
        onNext={() => form.setFocus('email')}
      />
      <FormTextField
        {...EMAIL_FIELD_PROPS}
        control={form.control}
        name="email"
        onNext={() => form.setFocus(isPhoneSelected ? 'phone' : 'password')}
      />
      {isPhoneSelected ? (
        <FormProvider {...form}>
          <FormTextField
            {...PHONE_FIELD_PROPS}
            control={form.control}
            name="phone"
          />
          <CodeField recipientField="phone" onSubmitEditing={submitForm} />
        </FormProvider>
      ) : (
        <FormTextField
          {...NEW_PASSWORD_FIELD_PROPS}
          control={form.control}
          name="password"
          label="Password"
          onNext={() => form.setFocus('referralCode')}
        />
      )}
      {isSmsAvailable && (
        <AuthLink
          label={
            isPhoneSelected ? 'Use a password instead' : 'Use my phone instead'
          }
          onPress={() => setIsPhoneSelected(!isPhoneSelected)}
        />
      )}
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
        onPress={() =>
          navigation.navigate('SignIn', { email: form.getValues('email') })
        }
      />
      <LegalLinks />
    </AuthLayout>
  );
}
