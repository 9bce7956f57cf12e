import { atom } from 'jotai';
import { appStore } from './appStore';

const LINK_PATTERN = /^noonplate:\/\/([^?#]*)/i;

/** A path of `navigation/links.ts`. It stays pending until a role's navigator is mounted, so it survives startup and sign-in. */
export const pendingPathAtom = atom<string | null>(null);

export function openPath(path: string): void {
  appStore.set(pendingPathAtom, path);
}

/** Drops the query string, which would become unvalidated route parameters. */
export function openUrl(url: string): void {
  const path = LINK_PATTERN.exec(url)?.[1];
  if (path) {
    openPath(path);
  }
}
