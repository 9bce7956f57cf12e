import { atom } from 'jotai';

/** The orders that the courier has checked on a packing list since the app started. */
export const packedOrderIdsAtom = atom<string[]>([]);
