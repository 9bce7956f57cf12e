import fc from 'fast-check';
import { expect, test } from 'vitest';
import {
  getNextOccurrence,
  getWeekday,
  listDates,
  shiftDate,
  toInstant,
  toLocalDate,
  toLocalTime,
} from './time';

const anyTimezone = fc.constantFrom(
  'America/New_York',
  'America/Chicago',
  'America/Phoenix',
  'America/Los_Angeles',
  'Pacific/Honolulu',
);
const anyInstant = fc.date({
  min: new Date('2024-01-01'),
  max: new Date('2036-01-01'),
  noInvalidDate: true,
});

test('toLocalDate and toLocalTime agree with Intl', () => {
  fc.assert(
    fc.property(anyInstant, anyTimezone, (instant, timeZone) => {
      // The Swedish locale formats as YYYY-MM-DD HH:mm:ss.
      expect(
        `${toLocalDate(instant, timeZone)} ${toLocalTime(instant, timeZone)}`,
      ).toBe(instant.toLocaleString('sv-SE', { timeZone }).slice(0, 16));
    }),
  );
});

test.each([
  ['2027-03-13', 'America/New_York', '14:30'],
  ['2027-03-14', 'America/New_York', '13:30'],
  ['2027-11-06', 'America/Los_Angeles', '16:30'],
  ['2027-11-07', 'America/Los_Angeles', '17:30'],
  ['2027-07-01', 'America/Phoenix', '16:30'],
])('toInstant maps 09:30 on %s in %s to %s UTC', (date, timezone, utcTime) => {
  expect(toInstant(date, '09:30', timezone)).toEqual(
    new Date(`${date}T${utcTime}Z`),
  );
});

test('toLocalTime changes its offset at the instant of the daylight saving transition', () => {
  expect(
    toLocalTime(new Date('2027-03-14T06:59:59.999Z'), 'America/New_York'),
  ).toBe('01:59');
  expect(
    toLocalTime(new Date('2027-03-14T07:00:00.000Z'), 'America/New_York'),
  ).toBe('03:00');
});

test('getNextOccurrence is strictly later and advances one date at a time', () => {
  fc.assert(
    fc.property(anyInstant, anyTimezone, (now, timezone) => {
      const first = getNextOccurrence(now, '18:00', timezone);
      const second = getNextOccurrence(first, '18:00', timezone);
      expect(toLocalTime(first, timezone)).toBe('18:00');
      expect(toLocalDate(first, timezone)).toBe(
        shiftDate(
          toLocalDate(now, timezone),
          toLocalTime(now, timezone) < '18:00' ? 0 : 1,
        ),
      );
      expect(toLocalDate(second, timezone)).toBe(
        shiftDate(toLocalDate(first, timezone), 1),
      );
    }),
  );
});

test('date arithmetic crosses leap days and years', () => {
  expect(listDates('2028-02-28', 3)).toEqual([
    '2028-02-28',
    '2028-02-29',
    '2028-03-01',
  ]);
  expect(shiftDate('2027-01-01', -1)).toBe('2026-12-31');
});

test('getWeekday returns 1 for Monday to 7 for Sunday', () => {
  expect(listDates('2027-03-08', 7).map(getWeekday)).toEqual([
    1, 2, 3, 4, 5, 6, 7,
  ]);
});
