import type { PingRequest } from '@noonplate/contracts';
import { PING_INTERVAL_MS } from '@noonplate/contracts/constants';
import type { AppPlatform, Unsubscribe } from '@/platform/types';
import { getServerNowMs } from '@/store/serverClock';
import { reportUnexpectedError } from '@/utils/errors';
import { sendPing } from './courierService';

/**
 * Sends the first position at once, then the latest one every PING_INTERVAL_MS. `at` is the
 * capture time, so a position that has stopped updating reads as delayed.
 */
export function startLocationSharing({
  location,
  crashReporter,
}: Pick<AppPlatform, 'location' | 'crashReporter'>): Unsubscribe {
  let latestPing: PingRequest;
  let intervalId: ReturnType<typeof setInterval> | undefined;

  // A failed ping is not retried: the next one supersedes it.
  function sendLatestPing(): void {
    sendPing(latestPing).catch((error: unknown) =>
      reportUnexpectedError(crashReporter, error),
    );
  }

  const stopWatching = location.watchPosition(({ lat, lng }) => {
    latestPing = { lat, lng, at: new Date(getServerNowMs()).toISOString() };
    if (intervalId === undefined) {
      intervalId = setInterval(sendLatestPing, PING_INTERVAL_MS);
      sendLatestPing();
    }
  });

  return () => {
    stopWatching();
    clearInterval(intervalId);
  };
}
