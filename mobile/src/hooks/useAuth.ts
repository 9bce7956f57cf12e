import type {
  InvitationAcceptance,
  PasswordResetRequest,
  PhoneSignUpRequest,
  Session,
  SignInRequest,
  SignUpRequest,
} from '@noonplate/contracts';
import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { usePlatform } from '@/platform/PlatformContext';
import {
  acceptInvitation,
  resetPassword,
  sendPasswordResetCode,
  sendPhoneCode,
  signIn,
  signOut,
  signUp,
} from '@/services/authService';
import { sendReauthenticationCode } from '@/services/profileService';
import { endSession } from '@/store/session';
import { useStartSession } from './useSession';

const CODE_SENDERS = { phone: sendPhoneCode, email: sendPasswordResetCode };
export type CodeRecipientField = keyof typeof CODE_SENDERS;

export function useSignUp(): UseMutationResult<
  Session,
  Error,
  SignUpRequest | PhoneSignUpRequest
> {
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

export function useResetPassword(): UseMutationResult<
  Session,
  Error,
  PasswordResetRequest
> {
  const startSession = useStartSession();
  return useMutation({ mutationFn: resetPassword, onSuccess: startSession });
}

/** Without `recipientField`, the code goes to the signed-in user's phone. */
export function useSendCode(
  recipientField?: CodeRecipientField,
): UseMutationResult<void, Error, string> {
  return useMutation({
    mutationFn: recipientField
      ? CODE_SENDERS[recipientField]
      : sendReauthenticationCode,
  });
}

export function useAcceptInvitation(): UseMutationResult<
  Session,
  Error,
  InvitationAcceptance
> {
  const startSession = useStartSession();
  return useMutation({ mutationFn: acceptInvitation, onSuccess: startSession });
}
