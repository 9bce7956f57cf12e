import axios from 'axios';
import type { CourierRun } from '@noonplate/contracts';
import type { DevicePosition, Unsubscribe } from '@/platform/types';
import { isOutForDelivery } from '@/utils/deliveryStates';
import { startPolling } from '../../client/startPolling';
import { API_URL } from '../apiUrl';
import { tokenStorage } from './storage';
import {
  BLOCK_METERS,
  type GridPoint,
  toCoordinates,
  toGridPoint,
} from './streetGrid';

const FIX_INTERVAL_MS = 1_500;
const METERS_PER_SECOND = 7;
const ACCURACY_METERS = 10;
/** The drive starts this far from the first stop on both axes, about 3 minutes away. */
const START_OFFSET_BLOCKS = 4;

// Module state: a new subscription continues from the last position.
let position: GridPoint | undefined;

/** Resolves to the intersection nearest to the first started stop. */
async function fetchDestination(): Promise<GridPoint | undefined> {
  const token = await tokenStorage.readToken();
  if (!token) {
    return undefined;
  }
  const { data: run } = await axios.get<CourierRun>(`${API_URL}/courier/run`, {
    headers: { Authorization: `Bearer ${token}` },
  });
  const order = run.items.find(isOutForDelivery);
  const point = order && toGridPoint(order.address);
  return point && { x: Math.round(point.x), y: Math.round(point.y) };
}

/** Follows the streets for `distanceMeters`, and turns only at intersections. */
function computeNextPosition(
  current: GridPoint,
  destination: GridPoint,
  distanceMeters: number,
): GridPoint {
  const axis =
    Number.isInteger(current.y) && current.x !== destination.x ? 'x' : 'y';
  const legBlocks = destination[axis] - current[axis];
  const legMeters = Math.abs(legBlocks) * BLOCK_METERS[axis];
  if (legMeters === 0) {
    return current;
  }
  return distanceMeters < legMeters
    ? {
        ...current,
        [axis]: current[axis] + (legBlocks * distanceMeters) / legMeters,
      }
    : computeNextPosition(
        { ...current, [axis]: destination[axis] },
        destination,
        distanceMeters - legMeters,
      );
}

/** Drives along the schematic map's streets toward the signed-in courier's next stop. */
export function watchSimulatedPosition(
  listener: (position: DevicePosition) => void,
): Unsubscribe {
  let isSubscribed = true;
  let destination: GridPoint | undefined;
  let lastFixTimeMs = Date.now();

  function emitFix(target: GridPoint): void {
    const deviceTimeMs = Date.now();
    position = computeNextPosition(
      position ?? {
        x: target.x - START_OFFSET_BLOCKS,
        y: target.y + START_OFFSET_BLOCKS,
      },
      target,
      (METERS_PER_SECOND * (deviceTimeMs - lastFixTimeMs)) / 1_000,
    );
    lastFixTimeMs = deviceTimeMs;
    listener({
      ...toCoordinates(position),
      accuracyMeters: ACCURACY_METERS,
      deviceTimeMs,
    });
  }

  const stopPolling = startPolling(async () => {
    try {
      destination = await fetchDestination();
    } finally {
      // Like GPS, the drive continues without a network.
      if (destination && isSubscribed) {
        emitFix(destination);
      }
    }
  }, FIX_INTERVAL_MS);
  return () => {
    isSubscribed = false;
    stopPolling();
  };
}
