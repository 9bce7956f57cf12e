import type { Page, Referral } from '@noonplate/contracts';
import { apiClient } from './apiClient';

export async function listReferrals(
  cursor: string | undefined,
  signal: AbortSignal,
): Promise<Page<Referral>> {
  return (
    await apiClient.get<Page<Referral>>('/referrals', {
      params: { cursor },
      signal,
    })
  ).data;
}
