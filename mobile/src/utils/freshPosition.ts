import type { DeliverRequest } from '@noonplate/contracts';
import { appStore } from '@/store/appStore';
import { devicePositionAtom } from '@/store/devicePosition';
import { getServerNowMs } from '@/store/serverClock';

const MAX_POSITION_AGE_MS = 30_000;

/** Undefined for a stale fix, which the server would store as a wrong drop-off point. */
export function getFreshPosition(): DeliverRequest['position'] {
  const fix = appStore.get(devicePositionAtom);
  return fix && getServerNowMs() - fix.capturedAtMs <= MAX_POSITION_AGE_MS
    ? { lat: fix.lat, lng: fix.lng, accuracyMeters: fix.accuracyMeters }
    : undefined;
}
