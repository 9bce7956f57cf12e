import type { Session } from '@noonplate/contracts';
import { LAUNCH_SESSION_KEY } from './storageKeys';

/** Makes the app's next launch in this tab start signed in with `session`. */
export function writeLaunchSession(session: Session): void {
  sessionStorage.setItem(LAUNCH_SESSION_KEY, JSON.stringify(session));
}

/** Reads and removes the launch session. */
export function consumeLaunchSession(): Session | null {
  const json = sessionStorage.getItem(LAUNCH_SESSION_KEY);
  sessionStorage.removeItem(LAUNCH_SESSION_KEY);
  return json ? (JSON.parse(json) as Session) : null;
}
