import type { User } from '@noonplate/contracts';
import { type DefinedUseQueryResult, useQuery } from '@tanstack/react-query';
import { usePlatform } from '@/platform/PlatformContext';
import { getCurrentUser } from '@/services/authService';
import { updateSessionUser } from '@/store/session';
import { useSession } from './useSession';

const USER_STALE_TIME_MS = 60_000;

/** Invalidate after a write that changes the user, such as an onboarding step. */
export const CURRENT_USER_QUERY_KEY = ['currentUser'] as const;

/** `data` is always defined: it starts as the session's last known user. */
export function useCurrentUser(): DefinedUseQueryResult<User> {
  const platform = usePlatform();
  const session = useSession();
  if (!session) {
    throw new Error('useCurrentUser requires a session, received null');
  }
  return useQuery({
    queryKey: CURRENT_USER_QUERY_KEY,
    queryFn: async ({ signal }) => {
      const user = await getCurrentUser(signal);
      await updateSessionUser(platform, { token: session.token, user });
      return user;
    },
    initialData: session.user,
    initialDataUpdatedAt: 0,
    staleTime: USER_STALE_TIME_MS,
  });
}
