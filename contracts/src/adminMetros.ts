import Type, { type Static } from 'typebox';
import { Id, LocalTime, Nullable, RequiredText, ZipInput } from './common';
import { LIMITS } from './constants';

export const Metro = Type.Object({
  id: Id,
  name: Type.String(),
  timezone: Type.String(),
  kitchenZip: Type.String(),
  deliveryStart: LocalTime,
  deliveryEnd: LocalTime,
  isActive: Type.Boolean(),
  zipCount: Type.Integer(),
});
export type Metro = Static<typeof Metro>;

const NamedZip = Type.Object({
  zip: Type.String(),
  /** Such as "Boston, MA"; null for a ZIP that does not exist. */
  locationName: Nullable(Type.String()),
});
export type NamedZip = Static<typeof NamedZip>;

export const MetroDetail = Type.Object({
  ...Metro.properties,
  zips: Type.Array(NamedZip),
  /** Customers with a saved address in `zips`. */
  customerCount: Type.Integer(),
  /** People on the waitlist for `zips`. */
  waitingCount: Type.Integer(),
  /** The earliest start and latest end of the saved delivery windows. The hours must contain both. */
  earliestWindowStart: Nullable(LocalTime),
  latestWindowEnd: Nullable(LocalTime),
});
export type MetroDetail = Static<typeof MetroDetail>;

export const ServiceArea = Type.Object({
  kitchenZip: ZipInput,
  radiusMiles: Type.Number({
    minimum: LIMITS.radiusMiles.min,
    maximum: LIMITS.radiusMiles.max,
  }),
});
export type ServiceArea = Static<typeof ServiceArea>;

export const ServiceAreaPreview = Type.Object({
  locationName: Nullable(Type.String()),
  zipCount: Type.Integer(),
  /** ZIPs in the radius that stay with another metro. */
  takenZipCount: Type.Integer(),
  waitingCount: Type.Integer(),
});
export type ServiceAreaPreview = Static<typeof ServiceAreaPreview>;

export const NewMetroRequest = Type.Object({
  name: RequiredText(LIMITS.nameLength),
  ...ServiceArea.properties,
});
export type NewMetroRequest = Static<typeof NewMetroRequest>;

export const MetroRequest = Type.Object({
  name: RequiredText(LIMITS.nameLength),
  deliveryStart: LocalTime,
  deliveryEnd: LocalTime,
});
export type MetroRequest = Static<typeof MetroRequest>;

export const ZipListRequest = Type.Object({
  text: RequiredText(LIMITS.zipListLength),
  /** Overrides the choice of columns in a table. */
  columnIndexes: Type.Optional(
    Type.Array(Type.Integer({ minimum: 0 }), { maxItems: LIMITS.zipListCount }),
  ),
});
export type ZipListRequest = Static<typeof ZipListRequest>;

const PreviewedZip = Type.Object({
  ...NamedZip.properties,
  status: Type.Enum([
    'available',
    'served',
    'other_metro',
    'too_far',
    'unknown',
  ]),
  metroName: Nullable(Type.String()),
});
export type PreviewedZip = Static<typeof PreviewedZip>;

export const ZipListPreview = Type.Object({
  /** Empty unless several columns of a table could hold ZIPs. With none selected, nothing was read. */
  columns: Type.Array(
    Type.Object({
      index: Type.Integer(),
      label: Type.String(),
      isSelected: Type.Boolean(),
    }),
  ),
  items: Type.Array(PreviewedZip),
  unreadableValues: Type.Array(Type.String()),
  /** Customers with a saved address in the `served` items. */
  customerCount: Type.Integer(),
  /** People on the waitlist for the `available` items. */
  waitingCount: Type.Integer(),
});
export type ZipListPreview = Static<typeof ZipListPreview>;

export const ZipChangeRequest = Type.Object({
  zips: Type.Array(Type.String({ pattern: '^[0-9]{5}$' }), {
    minItems: 1,
    maxItems: LIMITS.zipListCount,
  }),
});

export const WaitlistDemand = Type.Object({
  ...NamedZip.properties,
  waitingCount: Type.Integer(),
  /** The active metro with the nearest kitchen. Null if none is near enough to serve the ZIP. */
  nearestMetro: Nullable(
    Type.Object({ id: Id, name: Type.String(), distanceMiles: Type.Integer() }),
  ),
});
export type WaitlistDemand = Static<typeof WaitlistDemand>;
