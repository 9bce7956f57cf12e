import type {
  InvitationRequest,
  Page,
  StaffMember,
  StaffRoleRequest,
} from '@noonplate/contracts';
import { apiClient } from './apiClient';

export type StaffAction = 'resend-invitation' | 'deactivate' | 'reactivate';

export async function listStaff(): Promise<StaffMember[]> {
  return (await apiClient.get<Page<StaffMember>>('/admin/staff')).data.items;
}

export async function inviteStaffMember(
  request: InvitationRequest,
): Promise<void> {
  await apiClient.post('/admin/staff', request);
}

export async function sendStaffAction(
  userId: string,
  action: StaffAction,
): Promise<void> {
  await apiClient.post(`/admin/staff/${userId}/${action}`, {});
}

export async function setBagCapacity(
  userId: string,
  bagCapacity: number,
): Promise<void> {
  await apiClient.put(`/admin/staff/${userId}/bag-capacity`, { bagCapacity });
}

export async function changeStaffRole(
  userId: string,
  request: StaffRoleRequest,
): Promise<void> {
  await apiClient.put(`/admin/staff/${userId}/role`, request);
}
