import type { AppPlatform } from '@/platform/types';
import { CourierQueue } from './CourierQueue';

/** Removes the user's stored entries and their photos without sending them. */
export async function clearCourierQueue(
  {
    cacheStorage,
    photoStorage,
  }: Pick<AppPlatform, 'cacheStorage' | 'photoStorage'>,
  userId: string,
  onError: (error: unknown) => void,
): Promise<void> {
  const queue = new CourierQueue({
    userId,
    cacheStorage,
    photoStorage,
    sendEntry: () => Promise.resolve(),
    onChange: () => undefined,
    onWriteError: onError,
    onError,
  });
  await queue.restoreEntries().then(() => queue.clearEntries(), onError);
}
