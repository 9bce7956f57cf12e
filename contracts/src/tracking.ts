import Type, { type Static } from 'typebox';
import {
  Id,
  Instant,
  Latitude,
  LocalTime,
  Longitude,
  Nullable,
} from './common';
import { ORDER_STATES } from './constants';

export const TrackingParams = Type.Object({ orderId: Id });

export const TimelineEvent = Type.Object({
  state: Type.Enum(ORDER_STATES),
  at: Instant,
  localTime: LocalTime,
});
export type TimelineEvent = Static<typeof TimelineEvent>;

export const Tracking = Type.Object({
  state: Type.Enum(ORDER_STATES),
  /** Present only while the order is out for delivery. */
  courierPosition: Nullable(
    Type.Object({
      lat: Latitude,
      lng: Longitude,
      at: Instant,
      /** True while the position is rounded, until the customer's stop is next. */
      isApproximate: Type.Boolean(),
    }),
  ),
  eta: Nullable(
    Type.Object({
      earliestAt: Instant,
      latestAt: Instant,
      earliestLocalTime: LocalTime,
      latestLocalTime: LocalTime,
    }),
  ),
  stopsAhead: Nullable(Type.Integer()),
  hasCourierArrived: Type.Boolean(),
  isLocationDelayed: Type.Boolean(),
  /** State changes from the cutoff on, oldest first. */
  timeline: Type.Array(TimelineEvent),
  proofPhotoUrl: Nullable(Type.String()),
});
export type Tracking = Static<typeof Tracking>;
