import { atom } from 'jotai';

/** While true, polling shows replies, so their pushes raise no toast. */
export const isSupportThreadOpenAtom = atom(false);
