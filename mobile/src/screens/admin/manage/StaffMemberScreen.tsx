import type { StaffMember } from '@noonplate/contracts';
import { type ReactElement, useState } from 'react';
import { View } from 'react-native';
import { AppText } from '@/components/base/AppText';
import { SettingsRow } from '@/components/base/SettingsRow';
import { CallRow } from '@/components/dispatch/CallRow';
import { Notice } from '@/components/feedback/Notice';
import { QueryView } from '@/components/feedback/QueryView';
import { ProfileHeader } from '@/components/layout/ProfileHeader';
import { StackScreenLayout } from '@/components/layout/StackScreenLayout';
import { BagCapacitySheet } from '@/components/manage/BagCapacitySheet';
import { StaffBadge } from '@/components/manage/StaffBadge';
import { ConfirmSheet } from '@/components/modals/ConfirmSheet';
import { useCurrentUser } from '@/hooks/useCurrentUser';
import { useIsOnline } from '@/hooks/useIsOnline';
import { useStaff, useStaffAction } from '@/hooks/useStaff';
import type { ManageScreenProps } from '@/navigation/manageRoutes';
import type { StaffAction } from '@/services/staffService';
import { showErrorToast, showToast } from '@/store/toasts';
import { formatStaffRole } from '@/utils/staffRole';
import { formatCount } from '@/utils/text';

function describeDeactivation(
  { id, status, role, metroId, metroName }: StaffMember,
  staff: StaffMember[],
): string {
  if (status !== 'active') {
    return 'Their invitation stops working.';
  }
  const hasReplacement = staff.some(
    other =>
      other.id !== id &&
      other.status === 'active' &&
      other.role === role &&
      other.metroId === metroId,
  );
  return [
    metroName &&
      !hasReplacement &&
      `This leaves ${metroName} without a ${role}.`,
    "They're signed out everywhere and can't sign in until you reactivate them.",
    role === 'courier' &&
      "Their orders at the kitchen go to other couriers. If they're carrying meals, hand those over in Dispatch first.",
  ]
    .filter(Boolean)
    .join(' ');
}

function MemberActions({
  member,
  staff,
  onEditRole,
}: {
  member: StaffMember;
  staff: StaffMember[];
  onEditRole: () => void;
}): ReactElement {
  const isCurrentUser = useCurrentUser().data.id === member.id;
  const { mutate, isPending } = useStaffAction(member.id);
  const isDisabled = !useIsOnline() || isPending;
  const [openSheet, setOpenSheet] = useState<
    'bagCapacity' | 'deactivation' | null
  >(null);
  const closeSheet = (): void => setOpenSheet(null);
  const isDeactivated = member.status === 'deactivated';

  function runAction(action: StaffAction, message: string): void {
    mutate(action, {
      onSuccess: () => showToast({ tone: 'success', message }),
      onError: showErrorToast,
      onSettled: closeSheet,
    });
  }

  if (isCurrentUser) {
    return (
      <Notice message="This is you. Another admin can change your role or deactivate your account." />
    );
  }
  return (
    <View>
      <CallRow phone={member.phone} />
      <SettingsRow
        icon="briefcase"
        title="Role and metro"
        subtitle="Change their job, or transfer them"
        onPress={onEditRole}
      />
      {member.bagCapacity !== null && (
        <SettingsRow
          icon="shopping-bag"
          title="Bag capacity"
          subtitle={`${formatCount(member.bagCapacity, 'meal')} per trip`}
          onPress={() => setOpenSheet('bagCapacity')}
        />
      )}
      {!isDeactivated && member.status !== 'active' && (
        <SettingsRow
          icon="send"
          title="Resend invitation"
          subtitle="The earlier code stops working"
          isDisabled={isDisabled}
          onPress={() => runAction('resend-invitation', 'New invitation sent.')}
        />
      )}
      {isDeactivated ? (
        <SettingsRow
          icon="user-check"
          title="Reactivate account"
          subtitle="Give them access again"
          isDisabled={isDisabled}
          onPress={() => runAction('reactivate', 'Account reactivated.')}
        />
      ) : (
        <SettingsRow
          icon="user-x"
          title="Deactivate account"
          subtitle="End their access to Noonplate"
          isDisabled={isDisabled}
          onPress={() => setOpenSheet('deactivation')}
        />
      )}
      {openSheet === 'bagCapacity' && (
        <BagCapacitySheet courier={member} onClose={closeSheet} />
      )}
      <ConfirmSheet
        requiresConnection
        isVisible={openSheet === 'deactivation' && !isDeactivated}
        title={`Deactivate ${member.name}?`}
        message={describeDeactivation(member, staff)}
        confirmLabel="Deactivate"
        cancelLabel="Not now"
        isLoading={isPending}
        onConfirm={() => runAction('deactivate', 'Account deactivated.')}
        onClose={closeSheet}
      />
    </View>
  );
}

export function StaffMemberScreen({
  navigation,
  route,
}: ManageScreenProps<'StaffMember'>): ReactElement {
  const { data: staff = [], error, refetch } = useStaff();
  const data = staff.find(({ id }) => id === route.params.userId);
  return (
    <StackScreenLayout title="Team member" onRefresh={refetch}>
      <QueryView query={{ data, error, refetch }}>
        {member => (
          <>
            <ProfileHeader
              name={member.name}
              badge={<StaffBadge status={member.status} />}>
              <AppText align="center">{formatStaffRole(member)}</AppText>
              <AppText selectable color="textSecondary" align="center">
                {member.email}
              </AppText>
            </ProfileHeader>
            <MemberActions
              member={member}
              staff={staff}
              onEditRole={() => navigation.navigate('StaffRole', { member })}
            />
          </>
        )}
      </QueryView>
    </StackScreenLayout>
  );
}
