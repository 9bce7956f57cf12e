import type { Session, SignInRequest } from '@noonplate/contracts';
import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { usePlatform } from '@/platform/PlatformContext';
import { signIn, signOut } from '@/services/authService';
import { endSession } from '@/store/session';
import { useStartSession } from './useSession';

export function useSignIn(): UseMutationResult<Session, Error, SignInRequest> {
  const startSession = useStartSession();
  return useMutation({ mutationFn: signIn, onSuccess: startSession });
}

/** Removes the token and cached data from the device even when the server is unreachable. */
export function useSignOut(): UseMutationResult<void, Error, void> {
  const platform = usePlatform();
  return useMutation({
    mutationFn: signOut,
    onSettled: () => endSession(platform, 'signed_out'),
  });
}
