import { atom } from 'jotai';
import { appStore } from './appStore';

const LINK_PATTERN = /^noonplate:\/\/([^?#]*)/i;
const INVITE_PATH_PATTERN = /^invite\/([a-z\d]+)/i;
const STAFF_INVITATION_PATH_PATTERN = /^invitation\/([a-z\d-]+)/i;

/** A path of `navigation/links.ts`. It stays pending until a role's navigator is mounted, so it survives startup and sign-in. */
export const pendingPathAtom = atom<string | null>(null);

/** The last invite link, until a session ends. An object, so that reopening the same link notifies subscribers. */
export const inviteAtom = atom<{ referralCode: string } | null>(null);

/** The code of a staff invitation link, until a navigator handles it. */
export const staffInvitationCodeAtom = atom<string | null>(null);

export function buildInviteUrl(referralCode: string): string {
  return `noonplate://invite/${referralCode}`;
}

export function openPath(path: string): void {
  appStore.set(pendingPathAtom, path);
}

/** Drops the query string, which would become unvalidated route parameters. */
export function openUrl(url: string): void {
  const path = LINK_PATTERN.exec(url)?.[1];
  const referralCode = path && INVITE_PATH_PATTERN.exec(path)?.[1];
  const invitationCode = path && STAFF_INVITATION_PATH_PATTERN.exec(path)?.[1];
  if (invitationCode) {
    appStore.set(staffInvitationCodeAtom, invitationCode);
  } else if (referralCode) {
    appStore.set(inviteAtom, { referralCode: referralCode.toUpperCase() });
  } else if (path) {
    openPath(path);
  }
}
