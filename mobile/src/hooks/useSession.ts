import type { Session } from '@noonplate/contracts';
import { useAtomValue } from 'jotai';
import { usePlatform } from '@/platform/PlatformContext';
import {
  sessionAtom,
  type SessionEndReason,
  sessionEndReasonAtom,
  startSession,
} from '@/store/session';

export function useSession(): Session | null {
  return useAtomValue(sessionAtom);
}

export function useSessionEndReason(): SessionEndReason | null {
  return useAtomValue(sessionEndReasonAtom);
}

/** The returned function stores the session, which opens the navigator of its user. */
export function useStartSession(): (session: Session) => Promise<void> {
  const platform = usePlatform();
  return session => startSession(platform, session);
}
