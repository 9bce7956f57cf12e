import {
  LOCATION_DELAY_THRESHOLD_MS,
  type Tracking,
} from '@noonplate/contracts';
import { subMilliseconds } from 'date-fns';
import { uniqBy } from 'es-toolkit';
import type { AppContext } from '../../context';
import { roundCoordinates } from '../../utils/geo';
import { toLocalTime } from '../../utils/time';
import { getMetro } from '../metros/metroRepository';
import { getCustomerOrderView } from '../orders/orderReads';
import { listOrderEvents } from '../orders/orderRepository';
import { FULFILLMENT_STATES } from '../orders/orderStates';
import type { OrderView } from '../orders/orderViewRepository';
import { toCustomerOrder } from '../orders/toOrder';
import { findLatestPing } from './courierRepository';
import { selectRunStops } from './deliveryRepository';
import { estimateArrival } from './estimateArrival';
import { isSharingLocation } from './locationSharing';

type LiveTracking = Pick<
  Tracking,
  | 'courierPosition'
  | 'eta'
  | 'stopsAhead'
  | 'hasCourierArrived'
  | 'isLocationDelayed'
>;

const APPROXIMATE_POSITION_METERS = 300;
const NO_LIVE_TRACKING: LiveTracking = {
  courierPosition: null,
  eta: null,
  stopsAhead: null,
  hasCourierArrived: false,
  isLocationDelayed: false,
};

async function getLiveTracking(
  context: AppContext,
  order: OrderView,
  courierId: string,
  startedAt: Date,
): Promise<LiveTracking> {
  const { database, clock } = context;
  const [latestPing, runOrders, metro] = await Promise.all([
    // A ping that was already stale at the start is from an earlier delivery, often at that customer's address.
    findLatestPing(
      database,
      courierId,
      subMilliseconds(startedAt, LOCATION_DELAY_THRESHOLD_MS),
    ),
    selectRunStops(database, { courierId, date: order.date }),
    getMetro(database, order.metroId),
  ]);
  const ping = (await isSharingLocation(context, courierId, runOrders))
    ? latestPing
    : undefined;
  const hasCourierArrived = order.hasArrived === true;
  const earlierOrders = runOrders.filter(
    ({ state, stopNumber }) =>
      !hasCourierArrived &&
      FULFILLMENT_STATES.includes(state) &&
      stopNumber < Number(order.stopNumber),
  );
  const earlierStops = uniqBy(
    earlierOrders,
    earlierOrder => earlierOrder.stopNumber,
  );
  const isApproximate = earlierStops.length > 0;

  const now = clock.now();
  const origin = ping ?? { lat: metro.kitchenLat, lng: metro.kitchenLng };
  const { earliestAt, latestAt } = hasCourierArrived
    ? { earliestAt: now, latestAt: now }
    : estimateArrival(origin, [...earlierStops, order], now);
  const { lat, lng } = isApproximate
    ? roundCoordinates(origin, APPROXIMATE_POSITION_METERS)
    : origin;
  return {
    courierPosition: ping
      ? { lat, lng, at: ping.capturedAt.toISOString(), isApproximate }
      : null,
    eta: {
      earliestAt: earliestAt.toISOString(),
      latestAt: latestAt.toISOString(),
      earliestLocalTime: toLocalTime(earliestAt, order.address.timezone),
      latestLocalTime: toLocalTime(latestAt, order.address.timezone),
    },
    stopsAhead: earlierStops.length,
    hasCourierArrived,
    isLocationDelayed:
      now.getTime() - (ping?.capturedAt ?? startedAt).getTime() >=
      LOCATION_DELAY_THRESHOLD_MS,
  };
}

export async function getTracking(
  context: AppContext,
  userId: string,
  orderId: string,
): Promise<Tracking> {
  const view = await getCustomerOrderView(context.database, userId, orderId);
  const events = (await listOrderEvents(context.database, orderId)).filter(
    event => event.occurredAt >= view.cutoffAt,
  );
  const { state, proofPhotoUrl, courierId } = toCustomerOrder(context, view);
  const startEvent = events.find(event => event.state === 'out_for_delivery');
  const isLive =
    state === 'out_for_delivery' &&
    courierId !== null &&
    startEvent !== undefined;
  return {
    state,
    proofPhotoUrl,
    timeline: events.map(event => ({
      state: event.state,
      at: event.occurredAt.toISOString(),
      localTime: toLocalTime(event.occurredAt, view.address.timezone),
    })),
    ...(isLive
      ? await getLiveTracking(context, view, courierId, startEvent.occurredAt)
      : NO_LIVE_TRACKING),
  };
}
