import { yupResolver } from '@hookform/resolvers/yup';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { object, string } from 'yup';
import { NEW_PASSWORD_FIELD_PROPS } from '@/components/auth/fieldProps';
import { AppText } from '@/components/base/AppText';
import { FormSubmit } from '@/components/forms/FormSubmit';
import { FormTextField } from '@/components/forms/FormTextField';
import { AuthLayout } from '@/components/layout/AuthLayout';
import { useAcceptInvitation } from '@/hooks/useAuth';
import { useFormSubmit } from '@/hooks/useFormSubmit';
import type { AuthScreenProps } from '@/navigation/authRoutes';
import { newPasswordSchema } from '@/utils/accountSchemas';

const acceptanceSchema = object({
  invitationCode: string()
    .defined()
    // A pasted invitation link ends with the code.
    .transform((text: string) =>
      text.slice(text.lastIndexOf('/') + 1).replace(/[^a-z\d]/gi, ''),
    )
    .length(16, 'Enter the 16-character code from your invitation.'),
  newPassword: newPasswordSchema,
});

export function AcceptInvitationScreen({
  navigation,
  route,
}: AuthScreenProps<'AcceptInvitation'>): ReactElement {
  const acceptInvitation = useAcceptInvitation();
  const form = useForm({
    resolver: yupResolver(acceptanceSchema),
    defaultValues: {
      invitationCode: route.params?.invitationCode ?? '',
      newPassword: '',
    },
  });
  const submitForm = useFormSubmit(form, acceptInvitation.mutateAsync);

  return (
    <AuthLayout title="Join the team" onBack={() => navigation.goBack()}>
      <AppText color="textSecondary" align="center">
        Enter the code from your invitation and choose a password.
      </AppText>
      <FormTextField
        control={form.control}
        name="invitationCode"
        label="Invitation code"
        placeholder="XXXX-XXXX-XXXX-XXXX"
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        onNext={() => form.setFocus('newPassword')}
      />
      <FormTextField
        {...NEW_PASSWORD_FIELD_PROPS}
        control={form.control}
        name="newPassword"
        enterKeyHint="done"
        onSubmitEditing={submitForm}
      />
      <FormSubmit
        control={form.control}
        label="Join and sign in"
        onPress={submitForm}
      />
    </AuthLayout>
  );
}
