import type { StaffMember } from '@noonplate/contracts';
import { type ReactElement, useState } from 'react';
import { SettingsRow } from '@/components/base/SettingsRow';
import { EmptyView } from '@/components/feedback/EmptyView';
import { AppButton } from '@/components/forms/AppButton';
import { ChipRow } from '@/components/forms/ChipRow';
import { ChoiceChip } from '@/components/forms/ChoiceChip';
import { PagedList } from '@/components/layout/PagedList';
import { StackScreenLayout } from '@/components/layout/StackScreenLayout';
import { StaffBadge } from '@/components/manage/StaffBadge';
import { useMetros } from '@/hooks/useMetros';
import { useStaff } from '@/hooks/useStaff';
import type { ManageScreenProps } from '@/navigation/manageRoutes';
import { formatMetroLabel } from '@/utils/metroLabel';
import { formatStaffRole } from '@/utils/staffRole';

const ROLE_ICONS = {
  chef: 'coffee',
  courier: 'truck',
  admin: 'shield',
} as const;

export function StaffScreen({
  navigation,
}: ManageScreenProps<'Staff'>): ReactElement {
  const [metroId, setMetroId] = useState<string | null>();
  const query = useStaff(metroId);
  const { data: metros = [] } = useMetros();
  const filters = [
    { id: undefined, label: 'Everyone' },
    { id: null, label: 'Admins' },
    ...metros.map(metro => ({ id: metro.id, label: formatMetroLabel(metro) })),
  ];
  return (
    <StackScreenLayout
      isScrollable={false}
      title="Staff"
      footer={
        <AppButton
          icon="user-plus"
          label="Invite someone"
          onPress={() =>
            navigation.navigate(
              'InviteStaff',
              metroId === null ? { role: 'admin' } : { metroId },
            )
          }
        />
      }>
      <ChipRow label="Show">
        {filters.map(({ id, label }) => (
          <ChoiceChip
            key={String(id)}
            role="radio"
            label={label}
            isSelected={id === metroId}
            onPress={() => setMetroId(id)}
          />
        ))}
      </ChipRow>
      <PagedList<StaffMember>
        key={String(metroId)}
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
    </StackScreenLayout>
  );
}
