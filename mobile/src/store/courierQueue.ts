import { atom } from 'jotai';
import type { QueueEntry } from '@/types/courierQueue';

/** The signed-in courier's entries in capture order. Empty for every other user. */
export const queueEntriesAtom = atom<QueueEntry[]>([]);

export const pendingEntriesAtom = atom(get =>
  get(queueEntriesAtom).filter(entry => !entry.refusalCode),
);

export const refusedEntriesAtom = atom(get =>
  get(queueEntriesAtom).filter(entry => entry.refusalCode),
);
