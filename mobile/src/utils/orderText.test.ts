import { computeTimeOfDayMs, formatRemainingTime } from './cutoff';
import { formatPickReason } from './pickReason';

test.each([
  [-500, '0 sec'],
  [59_999, '59 sec'],
  [60_000, '1 min'],
  [4_379_000, '1 h 12 min'],
  [86_400_000, '1 day'],
  [259_199_000, '2 days'],
])('formatRemainingTime(%d) returns %s', (remainingMs, expected) => {
  expect(formatRemainingTime(remainingMs)).toBe(expected);
});

test('computeTimeOfDayMs returns the New York cutoff on the day that daylight saving starts', () => {
  expect(computeTimeOfDayMs('2027-03-15T04:00:00Z', '09:30')).toBe(
    Date.parse('2027-03-14T13:30:00Z'),
  );
});

test.each([
  ['middle eastern', 'You rate Middle Eastern dishes highly'],
  ['sweet potato', 'You rate sweet potato dishes highly'],
])(
  'formatPickReason capitalizes %s only if it is a cuisine',
  (reasonTag, expected) => {
    expect(formatPickReason('liked_tag', reasonTag)).toBe(expected);
  },
);
