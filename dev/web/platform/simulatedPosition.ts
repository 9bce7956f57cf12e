import axios from 'axios';
import type { CourierRun } from '@noonplate/contracts';
import type {
  Coordinates,
  DevicePosition,
  Unsubscribe,
} from '@/platform/types';
import { startPolling } from '../../client/startPolling';
import { API_URL } from '../apiUrl';
import { computeOffsetMeters } from './projection';
import { tokenStorage } from './storage';

const STEP_INTERVAL_MS = 3_000;
const STEP_METERS = 24;
const ACCURACY_METERS = 10;
/** The drive starts about 800 m southwest of the first stop. */
const START_OFFSET_DEGREES = 0.006;

// Module state: a new subscription continues from the last position.
let position: Coordinates | undefined;

async function fetchNextStop(): Promise<Coordinates | undefined> {
  const token = await tokenStorage.readToken();
  if (!token) {
    return undefined;
  }
  const { data: run } = await axios.get<CourierRun>(`${API_URL}/courier/run`, {
    headers: { Authorization: `Bearer ${token}` },
  });
  const nextOrder =
    run.items.find(({ state }) => state === 'out_for_delivery') ??
    run.items.find(({ state }) => state === 'locked' || state === 'preparing');
  return nextOrder?.address;
}

function computeNextPosition(
  current: Coordinates | undefined,
  stop: Coordinates,
): Coordinates {
  if (!current) {
    return {
      lat: stop.lat - START_OFFSET_DEGREES,
      lng: stop.lng - START_OFFSET_DEGREES,
    };
  }
  const { east, north } = computeOffsetMeters(current, stop);
  const fraction = Math.min(1, STEP_METERS / Math.hypot(east, north));
  return {
    lat: current.lat + (stop.lat - current.lat) * fraction,
    lng: current.lng + (stop.lng - current.lng) * fraction,
  };
}

/** Drives toward the next stop of the signed-in courier's run. */
export function watchSimulatedPosition(
  listener: (position: DevicePosition) => void,
): Unsubscribe {
  let isSubscribed = true;
  const stopPolling = startPolling(async () => {
    const stop = await fetchNextStop();
    if (stop && isSubscribed) {
      position = computeNextPosition(position, stop);
      listener({ ...position, accuracyMeters: ACCURACY_METERS });
    }
  }, STEP_INTERVAL_MS);
  return () => {
    isSubscribed = false;
    stopPolling();
  };
}
