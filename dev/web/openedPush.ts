import type { PushMessage, Unsubscribe } from '../../mobile/src/platform/types';
import type { DevMessage } from '../client/devApi';
import { OPENED_PUSH_KEY } from './storageKeys';

/** Simulates a tap on `message` in the system's notification area. */
export function writeOpenedPush(message: DevMessage): void {
  sessionStorage.setItem(OPENED_PUSH_KEY, JSON.stringify(message));
}

/** Delivers a push that was opened before this call, then each one that another frame of this tab writes. */
export function subscribeToOpenedPushes(
  listener: (message: PushMessage) => void,
): Unsubscribe {
  function deliverPush(): void {
    const json = sessionStorage.getItem(OPENED_PUSH_KEY);
    if (json) {
      sessionStorage.removeItem(OPENED_PUSH_KEY);
      listener({ ...(JSON.parse(json) as PushMessage), isOpened: true });
    }
  }
  deliverPush();
  window.addEventListener('storage', deliverPush);
  return () => window.removeEventListener('storage', deliverPush);
}
