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
import { endSession, startSession } from '@/store/session';

const CODE_SENDERS = { phone: sendPhoneCode, email: sendPasswordResetCode };
export type CodeRecipientField = keyof typeof CODE_SENDERS;

type SessionMutation<Request> = UseMutationResult<Session, Error, Request>;

/** Stores the returned session, which opens the navigator of its user. */
function useSessionMutation<Request>(
  mutationFn: (request: Request) => Promise<Session>,
): SessionMutation<Request> {
  const platform = usePlatform();
  return useMutation({
    mutationFn,
    onSuccess: session => startSession(platform, session),
  });
}

export function useSignUp(): SessionMutation<
  SignUpRequest | PhoneSignUpRequest
> {
  return useSessionMutation(signUp);
}

export function useSignIn(): SessionMutation<SignInRequest> {
  return useSessionMutation(signIn);
}

export function useResetPassword(): SessionMutation<PasswordResetRequest> {
  return useSessionMutation(resetPassword);
}

export function useAcceptInvitation(): SessionMutation<InvitationAcceptance> {
  return useSessionMutation(acceptInvitation);
}

/** Removes the token and cached data from the device even when the server is unreachable. */
export function useSignOut(): UseMutationResult<void, Error, void> {
  const platform = usePlatform();
  return useMutation({
    mutationFn: signOut,
    onSettled: () => endSession(platform, 'signed_out'),
  });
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
