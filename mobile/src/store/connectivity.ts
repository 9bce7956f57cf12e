import { atom } from 'jotai';

export const isDeviceOnlineAtom = atom(true);
export const isServerReachableAtom = atom(true);
export const isOnlineAtom = atom(
  get => get(isDeviceOnlineAtom) && get(isServerReachableAtom),
);
