import { yupResolver } from '@hookform/resolvers/yup';
import { INVITATION_VALIDITY_DAYS } from '@noonplate/contracts/constants';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import type { InferType } from 'yup';
import {
  EMAIL_FIELD_PROPS,
  NAME_FIELD_PROPS,
} from '@/components/auth/fieldProps';
import { AppText } from '@/components/base/AppText';
import { FormTextField } from '@/components/forms/FormTextField';
import { FormLayout } from '@/components/layout/FormLayout';
import { StaffRoleFields } from '@/components/manage/StaffRoleFields';
import { useFormSubmit } from '@/hooks/useFormSubmit';
import { useMetros } from '@/hooks/useMetros';
import { useInviteStaffMember } from '@/hooks/useStaff';
import type { ManageScreenProps } from '@/navigation/manageRoutes';
import { invitationSchema } from '@/utils/manageForms';

const FIELD_MESSAGES = {
  email: {
    taken: 'This email already has an account. Use a different address.',
  },
};

export function InviteStaffScreen({
  route: { params },
}: ManageScreenProps<'InviteStaff'>): ReactElement {
  const { data: metros = [] } = useMetros();
  const invite = useInviteStaffMember();
  const onlyMetro = metros.length === 1 ? metros[0] : undefined;
  const form = useForm<InferType<typeof invitationSchema>>({
    resolver: yupResolver(invitationSchema),
    defaultValues: {
      name: '',
      email: '',
      role: params.role ?? 'chef',
      metroId: params.metroId ?? onlyMetro?.id ?? null,
    },
  });
  const submitForm = useFormSubmit(form, invite.mutateAsync, FIELD_MESSAGES);

  return (
    <FormLayout
      form={form}
      title="Invite someone"
      submitLabel="Send invitation"
      onSubmit={submitForm}
      isSaved={invite.isSuccess}
      savedMessage="Invitation sent.">
      <AppText color="textSecondary">{`We'll email them a code to set their own password. It works for ${INVITATION_VALIDITY_DAYS} days.`}</AppText>
      <FormTextField
        {...NAME_FIELD_PROPS}
        control={form.control}
        name="name"
        autoComplete="off"
        onNext={() => form.setFocus('email')}
      />
      <FormTextField
        {...EMAIL_FIELD_PROPS}
        control={form.control}
        name="email"
        autoComplete="off"
        enterKeyHint="done"
      />
      <StaffRoleFields />
    </FormLayout>
  );
}
