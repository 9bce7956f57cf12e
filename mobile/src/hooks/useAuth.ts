import type {
  Session,
  SignInRequest,
  SignUpRequest,
} from '@noonplate/contracts';
import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { usePlatform } from '@/platform/PlatformContext';
import { signIn, signOut, signUp } from '@/services/authService';
import { endSession } from '@/store/session';
import { useStartSession } from './useSession';

export function useSignUp(): UseMutationResult<Session, Error, SignUpRequest> {
  const startSession = useStartSession();
  return useMutation({ mutationFn: signUp, onSuccess: startSession });
}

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
