import Type, { type Static } from 'typebox';
import { Id, Instant, LocalDate, Nullable, Quantity } from './common';
import { PAUSE_REASONS } from './constants';

export const ScheduleDay = Type.Object({
  /** 1 is Monday, 7 is Sunday. */
  weekday: Type.Integer({ minimum: 1, maximum: 7 }),
  addressId: Id,
});
export type ScheduleDay = Static<typeof ScheduleDay>;

export const ScheduleRequest = Type.Object({
  days: Type.Array(ScheduleDay, { minItems: 1, maxItems: 7 }),
  startDate: LocalDate,
});
export type ScheduleRequest = Static<typeof ScheduleRequest>;

export const ScheduleDaysRequest = Type.Object({
  days: ScheduleRequest.properties.days,
});

export const PauseRequest = Type.Object({
  /** Defaults to today. An order past its cutoff is not affected. */
  startDate: Type.Optional(LocalDate),
  /** The last paused date. Omit it to pause until resumed. */
  endDate: Type.Optional(Nullable(LocalDate)),
});
export type PauseRequest = Static<typeof PauseRequest>;

export const Schedule = Type.Object({
  days: Type.Array(ScheduleDay),
  startDate: LocalDate,
  consentedAt: Instant,
  /** The current or upcoming pause. Both dates are paused; a null `endDate` lasts until the customer resumes. */
  pause: Nullable(
    Type.Object({
      startDate: LocalDate,
      endDate: Nullable(LocalDate),
      reason: Type.Enum(PAUSE_REASONS),
    }),
  ),
});
export type Schedule = Static<typeof Schedule>;

/** What the consent screen states. */
export const ScheduleTerms = Type.Object({
  today: LocalDate,
  /** Tomorrow, preceded by today while its cutoff is ahead. */
  startDates: Type.Array(LocalDate),
  timezoneLabel: Type.String(),
  mealsPerDay: Quantity,
  /** Unit prices of the metro's active dishes; null when it has none. */
  priceRange: Nullable(
    Type.Object({ minCents: Type.Integer(), maxCents: Type.Integer() }),
  ),
  /** The number of the metro's active dishes that fit the customer's preferences. */
  eligibleDishCount: Type.Integer(),
});
export type ScheduleTerms = Static<typeof ScheduleTerms>;
