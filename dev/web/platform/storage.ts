import type {
  CacheStorage,
  PhotoStorage,
  TokenStorage,
} from '@/platform/types';
import { CACHE_KEY_PREFIX, TOKEN_KEY } from '../storageKeys';

function readItem(key: string): Promise<string | null> {
  return Promise.resolve(sessionStorage.getItem(key));
}

function writeItem(key: string, value: string): Promise<void> {
  sessionStorage.setItem(key, value);
  return Promise.resolve();
}

function removeItem(key: string): Promise<void> {
  sessionStorage.removeItem(key);
  return Promise.resolve();
}

export const tokenStorage: TokenStorage = {
  readToken: () => readItem(TOKEN_KEY),
  writeToken: token => writeItem(TOKEN_KEY, token),
  removeToken: () => removeItem(TOKEN_KEY),
};

export const cacheStorage: CacheStorage = {
  getItem: key => readItem(CACHE_KEY_PREFIX + key),
  setItem: (key, value) => writeItem(CACHE_KEY_PREFIX + key, value),
  removeItem: key => removeItem(CACHE_KEY_PREFIX + key),
};

/** Stores only the URI: the fake camera's photo is a static asset. */
export const photoStorage: PhotoStorage = {
  savePhoto: cacheStorage.setItem,
  hasPhoto: async fileName => (await cacheStorage.getItem(fileName)) !== null,
  getPhotoUri: fileName =>
    sessionStorage.getItem(CACHE_KEY_PREFIX + fileName) ?? '',
  removePhoto: cacheStorage.removeItem,
};

/** Removes the token and the cache. The device settings stay. */
export function clearAppStorage(): void {
  for (const key of Object.keys(sessionStorage)) {
    if (key === TOKEN_KEY || key.startsWith(CACHE_KEY_PREFIX)) {
      sessionStorage.removeItem(key);
    }
  }
}
