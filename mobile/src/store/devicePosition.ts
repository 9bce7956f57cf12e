import { atom } from 'jotai';
import type { Coordinates } from '@/platform/types';

interface CapturedPosition extends Coordinates {
  accuracyMeters: number;
  /** Server time of the GPS fix, in epoch milliseconds. */
  capturedAtMs: number;
}

/** The latest fix, which is stale after a signal loss. Null while the location is not shared. */
export const devicePositionAtom = atom<CapturedPosition | null>(null);
