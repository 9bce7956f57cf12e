import type {
  InvitationAcceptance,
  PasswordResetRequest,
  PhoneSignUpRequest,
  Session,
  SignInRequest,
  SignUpRequest,
  User,
} from '@noonplate/contracts';
import { apiClient } from './apiClient';

export async function signUp(
  request: SignUpRequest | PhoneSignUpRequest,
): Promise<Session> {
  const path = 'phone' in request ? '/auth/phone-signup' : '/auth/signup';
  return (await apiClient.post<Session>(path, request)).data;
}

export async function signIn(request: SignInRequest): Promise<Session> {
  return (await apiClient.post<Session>('/auth/signin', request)).data;
}

export async function sendPhoneCode(phone: string): Promise<void> {
  await apiClient.post('/auth/phone-codes', { phone });
}

export async function sendPasswordResetCode(email: string): Promise<void> {
  await apiClient.post('/auth/password-reset-codes', { email });
}

export async function resetPassword(
  request: PasswordResetRequest,
): Promise<Session> {
  return (await apiClient.post<Session>('/auth/password-reset', request)).data;
}

export async function signOut(): Promise<void> {
  await apiClient.post('/auth/signout');
}

export async function getCurrentUser(signal: AbortSignal): Promise<User> {
  return (await apiClient.get<User>('/me', { signal })).data;
}

export async function getUserByToken(token: string): Promise<User> {
  const headers = { Authorization: `Bearer ${token}` };
  return (await apiClient.get<User>('/me', { headers })).data;
}

export async function acceptInvitation(
  request: InvitationAcceptance,
): Promise<Session> {
  return (await apiClient.post<Session>('/auth/invitation', request)).data;
}
