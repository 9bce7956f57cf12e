import Type, { type Static } from 'typebox';
import { Instant, Latitude, LocalDate, Longitude } from './common';
import { COURIER_FAIL_REASONS } from './constants';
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
  /** 1-based position in the run. Orders at one street address share it. */
  stopNumber: Type.Integer(),
});
export type CourierOrder = Static<typeof CourierOrder>;

export const CourierRun = Type.Object({
  date: LocalDate,
  serverTime: Instant,
  items: Type.Array(CourierOrder),
});
export type CourierRun = Static<typeof CourierRun>;

export const FailDeliveryRequest = Type.Object({
  reason: Type.Enum(COURIER_FAIL_REASONS),
});
export type FailDeliveryRequest = Static<typeof FailDeliveryRequest>;

export const PingRequest = Type.Object({
  lat: Latitude,
  lng: Longitude,
  at: Instant,
});
export type PingRequest = Static<typeof PingRequest>;
