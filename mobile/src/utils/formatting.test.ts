import { formatLocalDate, formatRelativeDate } from './localDate';
import { formatTimeWindow } from './localTime';
import { formatCents } from './money';

test.each([
  ['12:00', '13:00', '12:00–1:00 PM'],
  ['11:30', '12:30', '11:30 AM–12:30 PM'],
  ['00:05', '09:30', '12:05–9:30 AM'],
])('formatTimeWindow(%s, %s) returns %s', (startTime, endTime, expected) => {
  expect(formatTimeWindow(startTime, endTime)).toBe(expected);
});

test('formatLocalDate keeps the calendar date', () => {
  expect(formatLocalDate('2027-01-01')).toBe('Friday, January 1');
});

test.each([
  ['2027-03-13', 'Yesterday'],
  ['2027-03-14', 'Today'],
  ['2027-03-15', 'Tomorrow'],
  ['2027-03-16', 'Tuesday, March 16'],
])('formatRelativeDate(%s, 2027-03-14) returns %s', (date, expected) => {
  expect(formatRelativeDate(date, '2027-03-14')).toBe(expected);
});

test('formatCents groups thousands and keeps two decimals', () => {
  expect(formatCents(123450)).toBe('$1,234.50');
});
