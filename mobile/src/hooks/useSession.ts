import type { Session } from '@noonplate/contracts';
import { useAtomValue } from 'jotai';
import {
  sessionAtom,
  type SessionEndReason,
  sessionEndReasonAtom,
} from '@/store/session';

export function useSession(): Session | null {
  return useAtomValue(sessionAtom);
}

export function useSessionEndReason(): SessionEndReason | null {
  return useAtomValue(sessionEndReasonAtom);
}
