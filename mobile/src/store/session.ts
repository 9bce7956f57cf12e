import type { Session, User } from '@noonplate/contracts';
import { atom } from 'jotai';
import type { AppPlatform } from '@/platform/types';
import { appStore } from './appStore';
import { inviteAtom } from './invite';

const USER_STORAGE_KEY = 'session-user';
const DRAFT_NAMES = ['onboarding', 'menu', 'packing'] as const;

export type DraftName = (typeof DRAFT_NAMES)[number];
export type SessionEndReason = 'signed_out' | 'expired' | 'account_deleted';
type SessionStorage = Pick<AppPlatform, 'tokenStorage' | 'cacheStorage'>;

/** The token and the last known user, whose role and onboarding step select the navigator. */
export const sessionAtom = atom<Session | null>(null);
/** Null until a session ends in this process. */
export const sessionEndReasonAtom = atom<SessionEndReason | null>(null);

export function getQueryCacheKey(userId: string): string {
  return `query-cache:${userId}`;
}

export function getDraftKey(name: DraftName, userId: string): string {
  return `${name}-draft:${userId}`;
}

export function getUnconfirmedTopUpKey(userId: string): string {
  return `unconfirmed-top-up:${userId}`;
}

export function isCurrentToken(token: string): boolean {
  return appStore.get(sessionAtom)?.token === token;
}

function saveUser(storage: SessionStorage, user: User): Promise<void> {
  return storage.cacheStorage.setItem(USER_STORAGE_KEY, JSON.stringify(user));
}

/** Calls `fetchUser` only when a token is stored without its user. */
export async function restoreSession(
  storage: SessionStorage,
  fetchUser: (token: string) => Promise<User>,
): Promise<void> {
  const [token, userJson] = await Promise.all([
    storage.tokenStorage.readToken(),
    storage.cacheStorage.getItem(USER_STORAGE_KEY),
  ]);
  if (token && userJson) {
    appStore.set(sessionAtom, { token, user: JSON.parse(userJson) as User });
  } else if (token) {
    await startSession(storage, { token, user: await fetchUser(token) });
  }
}

export async function startSession(
  storage: SessionStorage,
  session: Session,
): Promise<void> {
  await storage.tokenStorage.writeToken(session.token);
  await saveUser(storage, session.user);
  appStore.set(inviteAtom, null);
  appStore.set(sessionAtom, session);
}

/** Does nothing when `session.token` is no longer the current token. */
export async function updateSessionUser(
  storage: SessionStorage,
  session: Session,
): Promise<void> {
  if (isCurrentToken(session.token)) {
    appStore.set(sessionAtom, session);
    await saveUser(storage, session.user);
  }
}

export async function endSession(
  storage: SessionStorage,
  reason: SessionEndReason,
): Promise<void> {
  const session = appStore.get(sessionAtom);
  if (!session) {
    return;
  }
  appStore.set(sessionEndReasonAtom, reason);
  appStore.set(sessionAtom, null);
  const userId = session.user.id;
  const cacheKeys = [
    USER_STORAGE_KEY,
    getQueryCacheKey(userId),
    ...DRAFT_NAMES.map(name => getDraftKey(name, userId)),
    ...(reason === 'account_deleted' ? [getUnconfirmedTopUpKey(userId)] : []),
  ];
  await Promise.all([
    storage.tokenStorage.removeToken(),
    ...cacheKeys.map(key => storage.cacheStorage.removeItem(key)),
  ]);
}
