import { atom } from 'jotai';

export const isDeviceOnlineAtom = atom(true);
/** `unknown` follows a timeout, until a health check distinguishes a slow route from a lost connection. */
export const serverStatusAtom = atom<'reachable' | 'unknown' | 'unreachable'>(
  'reachable',
);
export const isOnlineAtom = atom(
  get => get(isDeviceOnlineAtom) && get(serverStatusAtom) !== 'unreachable',
);
