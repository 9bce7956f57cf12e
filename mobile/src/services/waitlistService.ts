import type { WaitlistEntry } from '@noonplate/contracts';
import { apiClient } from './apiClient';

export async function joinWaitlist(
  entry: WaitlistEntry,
): Promise<WaitlistEntry> {
  return (await apiClient.post<WaitlistEntry>('/waitlist', entry)).data;
}
