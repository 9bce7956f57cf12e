import { yupResolver } from '@hookform/resolvers/yup';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { object } from 'yup';
import { EMAIL_FIELD_PROPS } from '@/components/auth/fieldProps';
import { AppText } from '@/components/base/AppText';
import { Notice } from '@/components/feedback/Notice';
import { AppButton } from '@/components/forms/AppButton';
import { FormSubmit } from '@/components/forms/FormSubmit';
import { FormTextField } from '@/components/forms/FormTextField';
import { AuthLayout } from '@/components/layout/AuthLayout';
import { useFormSubmit } from '@/hooks/useFormSubmit';
import { useJoinWaitlist } from '@/hooks/useWaitlist';
import type { AuthScreenProps } from '@/navigation/authRoutes';
import { emailSchema } from '@/utils/fieldSchemas';

const waitlistSchema = object({ email: emailSchema });

export function WaitlistScreen({
  navigation,
  route,
}: AuthScreenProps<'Waitlist'>): ReactElement {
  const { zip, locationName } = route.params;
  const { mutateAsync: joinWaitlist, data: entry } = useJoinWaitlist();
  const form = useForm({
    resolver: yupResolver(waitlistSchema),
    defaultValues: { email: '' },
  });
  const submitForm = useFormSubmit(form, ({ email }) =>
    joinWaitlist({ email, zip }),
  );

  return entry ? (
    <AuthLayout title="You're on the list">
      <Notice
        tone="success"
        title={locationName}
        message={`We'll email ${entry.email} as soon as we deliver there.`}
      />
      <AppButton label="Done" onPress={() => navigation.goBack()} />
    </AuthLayout>
  ) : (
    <AuthLayout title="Join the waitlist" onBack={() => navigation.goBack()}>
      <AppText color="textSecondary" align="center">
        Leave your email, and we'll tell you when Noonplate comes to{' '}
        {locationName}.
      </AppText>
      <FormTextField
        {...EMAIL_FIELD_PROPS}
        control={form.control}
        name="email"
        enterKeyHint="send"
        onSubmitEditing={submitForm}
      />
      <FormSubmit control={form.control} label="Join" onPress={submitForm} />
    </AuthLayout>
  );
}
