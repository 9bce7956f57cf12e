import { yupResolver } from '@hookform/resolvers/yup';
import type { ReactElement } from 'react';
import { FormProvider, useForm } from 'react-hook-form';
import { object } from 'yup';
import { CodeField } from '@/components/auth/CodeField';
import { PHONE_FIELD_PROPS } from '@/components/auth/fieldProps';
import { FormSubmit } from '@/components/forms/FormSubmit';
import { FormTextField } from '@/components/forms/FormTextField';
import { AuthLayout } from '@/components/layout/AuthLayout';
import { useSignIn } from '@/hooks/useAuth';
import { useFormSubmit } from '@/hooks/useFormSubmit';
import type { AuthScreenProps } from '@/navigation/authRoutes';
import { codeSchema, phoneSchema } from '@/utils/accountSchemas';
import { AuthLink } from './AuthLink';

const phoneSignInSchema = object({ phone: phoneSchema, code: codeSchema });

export function PhoneSignInScreen({
  navigation,
}: AuthScreenProps<'PhoneSignIn'>): ReactElement {
  const signIn = useSignIn();
  const form = useForm({
    resolver: yupResolver(phoneSignInSchema),
    defaultValues: { phone: '', code: '' },
  });
  const submitForm = useFormSubmit(form, signIn.mutateAsync, {
    phone: {
      unknown:
        'No account has this number. Sign in with your email, or get started below.',
    },
  });

  return (
    <AuthLayout title="Sign in by text" onBack={() => navigation.goBack()}>
      <FormProvider {...form}>
        <FormTextField
          {...PHONE_FIELD_PROPS}
          control={form.control}
          name="phone"
        />
        <CodeField recipientField="phone" onSubmitEditing={submitForm} />
      </FormProvider>
      <FormSubmit control={form.control} label="Sign in" onPress={submitForm} />
      <AuthLink
        prompt="New here?"
        label="Get started"
        onPress={() => navigation.popTo('Welcome')}
      />
    </AuthLayout>
  );
}
