import type { StaffMember } from '@noonplate/contracts';
import type { ReactElement } from 'react';
import { SettingsRow } from '@/components/base/SettingsRow';
import { EmptyView } from '@/components/feedback/EmptyView';
import { AppButton } from '@/components/forms/AppButton';
import { PagedList } from '@/components/layout/PagedList';
import { ScreenLayout } from '@/components/layout/ScreenLayout';
import { StaffBadge } from '@/components/manage/StaffBadge';
import { ScreenHeader } from '@/components/navigation/ScreenHeader';
import { useStaff } from '@/hooks/useStaff';
import type { ManageScreenProps } from '@/navigation/manageRoutes';
import { formatStaffRole } from '@/utils/staffRole';

const ROLE_ICONS = {
  customer: 'user',
  chef: 'coffee',
  courier: 'truck',
  admin: 'shield',
} as const;

export function StaffScreen({
  navigation,
}: ManageScreenProps<'Staff'>): ReactElement {
  const query = useStaff();
  return (
    <ScreenLayout
      isScrollable={false}
      header={<ScreenHeader title="Staff" onBack={() => navigation.goBack()} />}
      footer={
        <AppButton
          icon="user-plus"
          label="Invite someone"
          onPress={() => navigation.navigate('InviteStaff')}
        />
      }>
      <PagedList<StaffMember>
        query={query}
        gap={0}
        getItemKey={member => member.id}
        renderItem={member => (
          <SettingsRow
            icon={ROLE_ICONS[member.role]}
            title={member.name}
            subtitle={formatStaffRole(member)}
            trailing={
              member.status === 'active' ? undefined : (
                <StaffBadge status={member.status} />
              )
            }
            onPress={() =>
              navigation.navigate('StaffMember', { userId: member.id })
            }
          />
        )}
        emptyView={
          <EmptyView
            icon="users"
            title="No staff yet"
            message="Invite a chef and a courier to get started."
          />
        }
      />
    </ScreenLayout>
  );
}
