import Type, { type Static } from 'typebox';
import {
  Instant,
  Latitude,
  LocalDate,
  LocalTime,
  Longitude,
  Nullable,
} from './common';
import { COURIER_FAIL_REASONS, DELIVERY_PROBLEMS } from './constants';
import { Order } from './orders';

/** An order without the customer's payment split, pick reason and rating. */
export const CourierOrder = Type.Object({
  ...Type.Omit(Order, [
    'coinsUsed',
    'walletCents',
    'cardCents',
    'paymentIntentId',
    'refundedCents',
    'reason',
    'reasonTag',
    'rating',
  ]).properties,
  customerName: Type.String(),
  /** Null without a phone, and once the order has ended. */
  customerPhone: Nullable(Type.String()),
  /** 1-based position in the run. Orders at one street address share it. */
  stopNumber: Type.Integer(),
  /** 1-based. The courier loads each trip's meals at the kitchen. */
  tripNumber: Type.Integer(),
  plannedLocalTime: LocalTime,
  /** When to leave the kitchen if this stop is the first of its trip. */
  pickupLocalTime: LocalTime,
  /** The planned or actual delivery follows the end of the window. */
  isLate: Type.Boolean(),
  /** The courier has told the customer that they are at the door. */
  hasArrived: Type.Boolean(),
});
export type CourierOrder = Static<typeof CourierOrder>;

export const CourierRun = Type.Object({
  date: LocalDate,
  serverTime: Instant,
  /** The next local midnight, at which `date` changes. */
  dayEndsAt: Instant,
  isOnDuty: Type.Boolean(),
  /** Location sharing ends at this instant at the latest. Null for an empty run. */
  sharingEndsAt: Nullable(Instant),
  items: Type.Array(CourierOrder),
});
export type CourierRun = Static<typeof CourierRun>;

export const DutyRequest = Type.Object({ isOnDuty: Type.Boolean() });

/** `at` is when the courier acted, in server time. It defaults to now. */
export const CourierActionRequest = Type.Object({ at: Type.Optional(Instant) });
export type CourierActionRequest = Static<typeof CourierActionRequest>;

export const DeliverRequest = Type.Object({
  ...CourierActionRequest.properties,
  position: Type.Optional(
    Type.Object({
      lat: Latitude,
      lng: Longitude,
      accuracyMeters: Type.Number({ minimum: 0 }),
    }),
  ),
});
export type DeliverRequest = Static<typeof DeliverRequest>;

export const FailDeliveryRequest = Type.Object({
  ...CourierActionRequest.properties,
  reason: Type.Enum(COURIER_FAIL_REASONS),
});
export type FailDeliveryRequest = Static<typeof FailDeliveryRequest>;

export const ProblemReportRequest = Type.Object({
  ...CourierActionRequest.properties,
  problem: Type.Enum(DELIVERY_PROBLEMS),
});
export type ProblemReportRequest = Static<typeof ProblemReportRequest>;

export const PingRequest = Type.Object({
  lat: Latitude,
  lng: Longitude,
  at: Instant,
});
export type PingRequest = Static<typeof PingRequest>;
