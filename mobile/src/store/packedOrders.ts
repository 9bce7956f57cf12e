import { atom } from 'jotai';

/** The orders checked on a packing list. Cleared by a restart, a sign-out and returning the stops. */
export const packedOrderIdsAtom = atom<string[]>([]);
