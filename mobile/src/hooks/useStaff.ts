import type {
  InvitationRequest,
  StaffMember,
  StaffRoleRequest,
} from '@noonplate/contracts';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import {
  changeStaffRole,
  inviteStaffMember,
  listStaff,
  sendStaffAction,
  setBagCapacity,
  type StaffAction,
} from '@/services/staffService';
import { type AdminMutation, useAdminMutation } from './useAdminMutation';

/** `metroId` selects one metro's members, and null the admins. */
export function useStaff(
  metroId?: string | null,
): UseQueryResult<StaffMember[]> {
  return useQuery({
    queryKey: ['admin', 'staff'],
    queryFn: listStaff,
    select: members =>
      metroId === undefined
        ? members
        : members.filter(member => member.metroId === metroId),
  });
}

export function useInviteStaffMember(): AdminMutation<InvitationRequest> {
  return useAdminMutation(inviteStaffMember);
}

export function useStaffAction(userId: string): AdminMutation<StaffAction> {
  return useAdminMutation(action => sendStaffAction(userId, action));
}

export function useSetBagCapacity(userId: string): AdminMutation<number> {
  return useAdminMutation(bagCapacity => setBagCapacity(userId, bagCapacity));
}

export function useChangeStaffRole(
  userId: string,
): AdminMutation<StaffRoleRequest> {
  return useAdminMutation(request => changeStaffRole(userId, request));
}
