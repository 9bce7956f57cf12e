import { atom } from 'jotai';

/** The metro that the admin's Overview and Dispatch tabs show. */
export const selectedMetroIdAtom = atom<string | null>(null);
