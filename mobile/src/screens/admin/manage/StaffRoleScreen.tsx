import { yupResolver } from '@hookform/resolvers/yup';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { AppText } from '@/components/base/AppText';
import { StaffRoleFields } from '@/components/manage/StaffRoleFields';
import { useFormSubmit } from '@/hooks/useFormSubmit';
import { useChangeStaffRole } from '@/hooks/useStaff';
import type { ManageScreenProps } from '@/navigation/manageRoutes';
import { SettingsForm } from '@/screens/settings/SettingsForm';
import { staffRoleSchema } from '@/utils/manageForms';

export function StaffRoleScreen({
  route,
}: ManageScreenProps<'StaffRole'>): ReactElement {
  const { id, name, role, metroId } = route.params.member;
  const changeRole = useChangeStaffRole(id);
  const form = useForm({
    resolver: yupResolver(staffRoleSchema),
    defaultValues: { role, metroId },
  });
  const submitForm = useFormSubmit(form, changeRole.mutateAsync);

  return (
    <SettingsForm
      form={form}
      title="Role and metro"
      submitLabel="Save changes"
      onSubmit={submitForm}
      isSaved={changeRole.isSuccess}
      savedMessage="Role and metro saved.">
      <AppText color="textSecondary">
        {`After a change, ${name} has to sign in again.`}
        {role === 'courier' &&
          ' They go off duty, and their orders go to the other couriers.'}
      </AppText>
      <StaffRoleFields />
    </SettingsForm>
  );
}
