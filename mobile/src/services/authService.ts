import type {
  Session,
  SignInRequest,
  SignUpRequest,
  User,
} from '@noonplate/contracts';
import { apiClient } from './apiClient';

export async function signUp(request: SignUpRequest): Promise<Session> {
  return (await apiClient.post<Session>('/auth/signup', request)).data;
}

export async function signIn(request: SignInRequest): Promise<Session> {
  return (await apiClient.post<Session>('/auth/signin', request)).data;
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
