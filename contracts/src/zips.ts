import Type, { type Static } from 'typebox';
import { LocalTime, Nullable, ZipInput } from './common';

export const ZipParams = Type.Object({ zip: ZipInput });

export const ZipAvailability = Type.Object({
  zip: Type.String(),
  isServed: Type.Boolean(),
  city: Nullable(Type.String()),
  state: Nullable(Type.String()),
  timezone: Nullable(Type.String()),
  deliveryHours: Nullable(Type.Object({ start: LocalTime, end: LocalTime })),
});
export type ZipAvailability = Static<typeof ZipAvailability>;
