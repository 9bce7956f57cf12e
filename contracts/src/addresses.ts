import Type, { type Static } from 'typebox';
import {
  Id,
  Latitude,
  LocalTime,
  Longitude,
  Nullable,
  RequiredText,
  ZipInput,
} from './common';
import { ADDRESS_LABELS, LIMITS } from './constants';

export const AddressRequest = Type.Object({
  label: Type.Enum(ADDRESS_LABELS),
  street: RequiredText(LIMITS.streetLength),
  unit: Type.Optional(Nullable(Type.String({ maxLength: LIMITS.unitLength }))),
  zip: ZipInput,
  instructions: Type.Optional(
    Nullable(Type.String({ maxLength: LIMITS.instructionsLength })),
  ),
  windowStart: LocalTime,
  windowEnd: LocalTime,
});
export type AddressRequest = Static<typeof AddressRequest>;

/** The part of an address that an order shows, and stores at its cutoff. */
export const DeliveryAddress = Type.Object({
  label: Type.Enum(ADDRESS_LABELS),
  street: Type.String(),
  unit: Nullable(Type.String()),
  city: Type.String(),
  state: Type.String(),
  zip: Type.String(),
  lat: Latitude,
  lng: Longitude,
  instructions: Nullable(Type.String()),
  windowStart: LocalTime,
  windowEnd: LocalTime,
  timezone: Type.String(),
});
export type DeliveryAddress = Static<typeof DeliveryAddress>;

export const Address = Type.Object({
  id: Id,
  userId: Id,
  ...DeliveryAddress.properties,
  isDefault: Type.Boolean(),
  /** False while the address's metro is inactive or does not serve its ZIP. */
  isServed: Type.Boolean(),
});
export type Address = Static<typeof Address>;

export const DeleteAddressQuery = Type.Object({
  /** The served address that takes over the weekdays and open orders. If omitted, a served one is preferred, the default first. */
  replacementId: Type.Optional(Id),
});
