import { yupResolver } from '@hookform/resolvers/yup';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { AppText } from '@/components/base/AppText';
import { FormLayout } from '@/components/layout/FormLayout';
import { StaffRoleFields } from '@/components/manage/StaffRoleFields';
import { useFormSubmit } from '@/hooks/useFormSubmit';
import { useChangeStaffRole } from '@/hooks/useStaff';
import type { ManageScreenProps } from '@/navigation/manageRoutes';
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
    <FormLayout
      form={form}
      title="Role and metro"
      onSubmit={submitForm}
      isSaved={changeRole.isSuccess}
      savedMessage="Role and metro saved.">
      <AppText color="textSecondary">
        {`After a change, ${name} has to sign in again.`}
        {role === 'courier' &&
          ' They go off duty, and their orders go to the other couriers.'}
      </AppText>
      <StaffRoleFields />
    </FormLayout>
  );
}
