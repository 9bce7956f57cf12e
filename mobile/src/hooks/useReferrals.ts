import type { Referral } from '@noonplate/contracts';
import { listReferrals } from '@/services/referralService';
import { type PagedQuery, usePagedQuery } from './usePagedQuery';

export function useReferrals(): PagedQuery<Referral> {
  return usePagedQuery({ queryKey: ['referrals'], fetchPage: listReferrals });
}
