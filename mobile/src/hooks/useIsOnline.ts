import { useAtomValue } from 'jotai';
import { isOnlineAtom } from '@/store/connectivity';

/** False when the device is offline or the server is unreachable. */
export function useIsOnline(): boolean {
  return useAtomValue(isOnlineAtom);
}
