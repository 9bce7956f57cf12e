import {
  CUTOFF_LOCAL_TIME,
  type ScheduleRequest,
  type ScheduleTerms,
} from '@noonplate/contracts';
import type { Database } from '../../database/connection';
import { ApiError } from '../../errors';
import {
  formatDate,
  formatList,
  formatLocalTime,
  formatMoney,
} from '../../utils/format';
import { getTimezoneLabel, shiftDate, toLocalDate } from '../../utils/time';
import { listDishesBy } from '../catalog/dishRepository';
import { isDishEligible } from '../catalog/findDishConflicts';
import { listAddresses } from '../customers/addressRepository';
import {
  findPreferences,
  requirePreferences,
} from '../customers/preferenceRepository';
import { computeCutoffTime } from '../orders/orderStates';

const WEEKDAY_NAMES = [
  'Monday',
  'Tuesday',
  'Wednesday',
  'Thursday',
  'Friday',
  'Saturday',
  'Sunday',
];

export async function getScheduleTerms(
  database: Database,
  userId: string,
  now: Date,
): Promise<ScheduleTerms> {
  const preferences = requirePreferences(
    await findPreferences(database, userId),
  );
  const addresses = await listAddresses(database, [userId]);
  const timezone = addresses.find(address => address.isDefault)?.timezone;
  if (timezone === undefined)
    throw new ApiError(
      'onboarding_incomplete',
      'an address must be saved first',
    );

  const dishes = (
    await listDishesBy(
      database,
      'metroId',
      addresses.map(address => address.metroId),
    )
  ).filter(dish => dish.isActive);
  const prices = dishes.map(dish => dish.content.priceCents);
  const today = toLocalDate(now, timezone);
  return {
    today,
    startDates: [today, shiftDate(today, 1)].filter(
      date => now < computeCutoffTime(date, timezone),
    ),
    timezoneLabel: getTimezoneLabel(timezone, now),
    mealsPerDay: preferences.mealsPerDay,
    priceRange:
      prices.length > 0
        ? { minCents: Math.min(...prices), maxCents: Math.max(...prices) }
        : null,
    eligibleDishCount: dishes.filter(dish =>
      isDishEligible(dish.content, preferences),
    ).length,
  };
}

export function formatScheduleTerms(
  { priceRange, mealsPerDay, timezoneLabel }: ScheduleTerms,
  { days, startDate }: ScheduleRequest,
): string {
  const weekdayNames = WEEKDAY_NAMES.filter((_, index) =>
    days.some(day => day.weekday === index + 1),
  );
  const cutoffTime = `${formatLocalTime(CUTOFF_LOCAL_TIME)} ${timezoneLabel}`;
  return [
    'Here is what you agreed to.',
    '',
    `Delivery days: ${formatList(weekdayNames)}`,
    `Starting: ${formatDate(startDate)}`,
    `Meals per day: ${String(mealsPerDay)}`,
    ...(priceRange
      ? [
          `Price: ${formatMoney(priceRange.minCents)} to ${formatMoney(priceRange.maxCents)} a meal, delivery and tax included`,
        ]
      : []),
    '',
    `You are charged at ${cutoffTime} each delivery day unless you skip or cancel in the app before then.`,
  ].join('\n');
}
