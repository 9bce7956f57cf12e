import { atom } from 'jotai';
import type { CacheStorage } from '@/platform/types';
import { appStore } from './appStore';

const OFFSET_STORAGE_KEY = 'clock-offset-ms';

/** Server time minus device time. */
export const clockOffsetMsAtom = atom(0);

export function getServerNowMs(): number {
  return Date.now() + appStore.get(clockOffsetMsAtom);
}

export function recordServerTime(serverTime: string): void {
  appStore.set(clockOffsetMsAtom, Date.parse(serverTime) - Date.now());
}

export function saveClockOffset(storage: CacheStorage): Promise<void> {
  return storage.setItem(
    OFFSET_STORAGE_KEY,
    String(appStore.get(clockOffsetMsAtom)),
  );
}

export async function restoreClockOffset(storage: CacheStorage): Promise<void> {
  appStore.set(
    clockOffsetMsAtom,
    Number(await storage.getItem(OFFSET_STORAGE_KEY)),
  );
}
