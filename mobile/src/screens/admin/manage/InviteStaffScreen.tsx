import { yupResolver } from '@hookform/resolvers/yup';
import {
  INVITATION_VALIDITY_DAYS,
  STAFF_ROLES,
} from '@noonplate/contracts/constants';
import type { ReactElement } from 'react';
import { useController, useForm } from 'react-hook-form';
import type { InferType } from 'yup';
import {
  EMAIL_FIELD_PROPS,
  NAME_FIELD_PROPS,
} from '@/components/auth/fieldProps';
import { AppText } from '@/components/base/AppText';
import { Notice } from '@/components/feedback/Notice';
import { ChoiceChip } from '@/components/forms/ChoiceChip';
import { FormTextField } from '@/components/forms/FormTextField';
import { ChipGroup } from '@/components/manage/ChipGroup';
import { ROLE_LABELS } from '@/constants/labels';
import { useFormSubmit } from '@/hooks/useFormSubmit';
import { useMetros } from '@/hooks/useMetros';
import { useInviteStaffMember } from '@/hooks/useStaff';
import { SettingsForm } from '@/screens/settings/SettingsForm';
import { invitationSchema } from '@/utils/manageForms';

export function InviteStaffScreen(): ReactElement {
  const { data: metros = [] } = useMetros();
  const invite = useInviteStaffMember();
  const onlyMetro = metros.length === 1 ? metros[0] : undefined;
  const form = useForm<InferType<typeof invitationSchema>>({
    resolver: yupResolver(invitationSchema),
    defaultValues: {
      name: '',
      email: '',
      role: 'chef',
      metroId: onlyMetro?.id ?? '',
    },
  });
  const submitForm = useFormSubmit(form, values =>
    invite.mutateAsync({ ...values, metroId: values.metroId || null }),
  );
  const role = useController({ control: form.control, name: 'role' }).field;
  const metroId = useController({ control: form.control, name: 'metroId' });

  return (
    <SettingsForm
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
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus('email')}
      />
      <FormTextField
        {...EMAIL_FIELD_PROPS}
        control={form.control}
        name="email"
        autoComplete="off"
        enterKeyHint="done"
      />
      <ChipGroup label="Role">
        {STAFF_ROLES.map(option => (
          <ChoiceChip
            key={option}
            role="radio"
            label={ROLE_LABELS[option]}
            isSelected={option === role.value}
            onPress={() => role.onChange(option)}
          />
        ))}
      </ChipGroup>
      {role.value === 'admin' ? (
        <Notice message="Admins see every metro and customer, give credits, and manage staff." />
      ) : (
        <ChipGroup
          label="Metro"
          errorMessage={metroId.fieldState.error?.message}>
          {metros.length === 0 && (
            <AppText color="textSecondary">
              Open a metro under Manage first.
            </AppText>
          )}
          {metros.map(({ id, name }) => (
            <ChoiceChip
              key={id}
              role="radio"
              label={name}
              isSelected={id === metroId.field.value}
              onPress={() => metroId.field.onChange(id)}
            />
          ))}
        </ChipGroup>
      )}
    </SettingsForm>
  );
}
