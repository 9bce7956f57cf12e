import { PING_INTERVAL_MS } from '@noonplate/contracts/constants';
import type {
  AppPlatform,
  DevicePosition,
  Unsubscribe,
} from '@/platform/types';
import { appStore } from '@/store/appStore';
import { devicePositionAtom } from '@/store/devicePosition';
import { getServerNowMs } from '@/store/serverClock';
import { sessionAtom } from '@/store/session';
import { reportUnexpectedError } from '@/utils/errors';
import { sendPing } from './courierService';

/** A fix that is early by at most this much still counts as due. */
const FIX_JITTER_MS = 500;

interface SharingOptions {
  /** Server time at which sharing stops. It can change while sharing. */
  getEndTimeMs: () => number;
  onPing: () => void;
}

/**
 * Sends the first fix, then one per PING_INTERVAL_MS. Fixes trigger the pings, since Android
 * wakes a sleeping phone for a fix but not for a JavaScript timer. Without a fix nothing is sent.
 */
export function startLocationSharing(
  { location, crashReporter }: Pick<AppPlatform, 'location' | 'crashReporter'>,
  { getEndTimeMs, onPing }: SharingOptions,
): Unsubscribe {
  let lastPingDeviceTimeMs = -Infinity;

  function handlePosition({ deviceTimeMs, ...position }: DevicePosition): void {
    const nowMs = getServerNowMs();
    if (nowMs >= getEndTimeMs()) {
      stopSharing();
      return;
    }
    const capturedAtMs = nowMs - Math.max(0, Date.now() - deviceTimeMs);
    appStore.set(devicePositionAtom, { ...position, capturedAtMs });

    // The difference is negative after the device clock is set back.
    const elapsedMs = Math.abs(deviceTimeMs - lastPingDeviceTimeMs);
    if (elapsedMs < PING_INTERVAL_MS - FIX_JITTER_MS) {
      return;
    }
    lastPingDeviceTimeMs = deviceTimeMs;
    // A failed ping is not retried: the next one supersedes it.
    sendPing({
      lat: position.lat,
      lng: position.lng,
      at: new Date(capturedAtMs).toISOString(),
    }).catch((error: unknown) => reportUnexpectedError(crashReporter, error));
    onPing();
  }

  function stopSharing(): void {
    subscriptions.splice(0).forEach(unsubscribe => unsubscribe());
    appStore.set(devicePositionAtom, null);
  }

  const subscriptions = [
    location.watchPosition(handlePosition),
    appStore.sub(sessionAtom, () => {
      if (!appStore.get(sessionAtom)) {
        stopSharing();
      }
    }),
  ];
  return stopSharing;
}
