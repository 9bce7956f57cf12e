import { atom } from 'jotai';
import { findReferralCode } from '@/utils/inviteLink';
import { appStore } from './appStore';
import { inviteAtom } from './invite';

const LINK_PATTERN = /^noonplate:\/\/([^?#]*)/i;
const STAFF_INVITATION_PATH_PATTERN = /^invitation\/([a-z\d-]+)/i;

/** A path of `navigation/links.ts`. It stays pending until a role's navigator is mounted, so it survives startup and sign-in. */
export const pendingPathAtom = atom<string | null>(null);

/** The code of a staff invitation link, until a navigator handles it. */
export const staffInvitationCodeAtom = atom<string | null>(null);

export function openPath(path: string): void {
  appStore.set(pendingPathAtom, path);
}

/** Drops the query string, which would become unvalidated route parameters. */
export function openUrl(url: string): void {
  const path = LINK_PATTERN.exec(url)?.[1];
  const referralCode = findReferralCode(url);
  const invitationCode = path && STAFF_INVITATION_PATH_PATTERN.exec(path)?.[1];
  if (invitationCode) {
    appStore.set(staffInvitationCodeAtom, invitationCode);
  } else if (referralCode) {
    appStore.set(inviteAtom, { referralCode });
  } else if (path) {
    openPath(path);
  }
}
