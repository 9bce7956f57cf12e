import type {
  PasswordChangeRequest,
  PhoneChangeRequest,
  PhoneRemovalRequest,
  ProfileRequest,
  Reauthentication,
  User,
} from '@noonplate/contracts';
import { apiClient } from './apiClient';

export async function updateProfile(request: ProfileRequest): Promise<User> {
  return (await apiClient.put<User>('/me/profile', request)).data;
}

export async function changePassword(
  request: PasswordChangeRequest,
): Promise<User> {
  return (await apiClient.put<User>('/me/password', request)).data;
}

export async function changePhone(request: PhoneChangeRequest): Promise<User> {
  return (await apiClient.put<User>('/me/phone', request)).data;
}

export async function removePhone(request: PhoneRemovalRequest): Promise<User> {
  return (await apiClient.delete<User>('/me/phone', { data: request })).data;
}

export async function sendReauthenticationCode(): Promise<void> {
  await apiClient.post('/me/reauthentication-codes');
}

export async function deleteAccount(request: Reauthentication): Promise<User> {
  return (await apiClient.delete<User>('/me', { data: request })).data;
}
