import type { WaitlistEntry } from '@noonplate/contracts';
import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { joinWaitlist } from '@/services/waitlistService';

export function useJoinWaitlist(): UseMutationResult<
  WaitlistEntry,
  Error,
  WaitlistEntry
> {
  return useMutation({ mutationFn: joinWaitlist });
}
