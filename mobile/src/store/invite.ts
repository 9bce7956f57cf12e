import { atom } from 'jotai';
import type { CacheStorage } from '@/platform/types';
import { appStore } from './appStore';

const INVITE_STORAGE_KEY = 'invite-referral-code';

/** The last invite link, until a session starts. An object, so that reopening the same link notifies subscribers. */
export const inviteAtom = atom<{ referralCode: string } | null>(null);

export function saveInvite(storage: CacheStorage): Promise<void> {
  const invite = appStore.get(inviteAtom);
  return invite
    ? storage.setItem(INVITE_STORAGE_KEY, invite.referralCode)
    : storage.removeItem(INVITE_STORAGE_KEY);
}

/** A link that launched the app takes precedence over the stored one. */
export async function restoreInvite(storage: CacheStorage): Promise<void> {
  const referralCode = await storage.getItem(INVITE_STORAGE_KEY);
  if (referralCode) {
    appStore.set(inviteAtom, invite => invite ?? { referralCode });
  }
}
