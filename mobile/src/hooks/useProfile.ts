import type {
  PasswordChangeRequest,
  PhoneChangeRequest,
  PhoneRemovalRequest,
  ProfileRequest,
  Reauthentication,
  User,
} from '@noonplate/contracts';
import {
  useMutation,
  type UseMutationResult,
  useQueryClient,
} from '@tanstack/react-query';
import { useSetAtom } from 'jotai';
import { usePlatform } from '@/platform/PlatformContext';
import {
  changePassword,
  changePhone,
  deleteAccount,
  removePhone,
  updateProfile,
} from '@/services/profileService';
import { endSession, sessionEndReasonAtom } from '@/store/session';
import { CURRENT_USER_QUERY_KEY } from './useCurrentUser';

type UserMutation<Request> = UseMutationResult<User, Error, Request>;

function useUserMutation<Request>(
  mutationFn: (request: Request) => Promise<User>,
): UserMutation<Request> {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn,
    onSuccess: user => queryClient.setQueryData(CURRENT_USER_QUERY_KEY, user),
    // The refetch stores the user with the session, also after a lost response.
    onSettled: () =>
      void queryClient.invalidateQueries({ queryKey: CURRENT_USER_QUERY_KEY }),
  });
}

export function useUpdateProfile(): UserMutation<ProfileRequest> {
  return useUserMutation(updateProfile);
}

export function useChangePassword(): UserMutation<PasswordChangeRequest> {
  return useUserMutation(changePassword);
}

export function useChangePhone(): UserMutation<PhoneChangeRequest> {
  return useUserMutation(changePhone);
}

export function useRemovePhone(): UserMutation<PhoneRemovalRequest> {
  return useUserMutation(removePhone);
}

export function useDeleteAccount(): UserMutation<Reauthentication> {
  const platform = usePlatform();
  const setSessionEndReason = useSetAtom(sessionEndReasonAtom);
  return useMutation({
    mutationFn: deleteAccount,
    onSuccess: () => {
      // A concurrent request's 401 may already have ended the session as `expired`.
      setSessionEndReason('account_deleted');
      return endSession(platform, 'account_deleted');
    },
  });
}
