import type { InvitationRequest, StaffMember } from '@noonplate/contracts';
import {
  type UseMutationResult,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query';
import {
  inviteStaffMember,
  listStaff,
  sendStaffAction,
  setBagCapacity,
  type StaffAction,
} from '@/services/staffService';
import { useManageMutation } from './useManageMutation';

type StaffMutation<Variables> = UseMutationResult<void, Error, Variables>;

export function useStaff(): UseQueryResult<StaffMember[]> {
  return useQuery({ queryKey: ['admin', 'staff'], queryFn: listStaff });
}

export function useInviteStaffMember(): StaffMutation<InvitationRequest> {
  return useManageMutation(inviteStaffMember);
}

export function useStaffAction(userId: string): StaffMutation<StaffAction> {
  return useManageMutation(action => sendStaffAction(userId, action));
}

export function useSetBagCapacity(userId: string): StaffMutation<number> {
  return useManageMutation(bagCapacity => setBagCapacity(userId, bagCapacity));
}
