import { expect, test } from 'vitest';
import { normalizeStreet } from './normalizeStreet';

test.each([
  ['350 Fifth Avenue', '350 5th Ave.'],
  ['11 West Forty-Second Street', '11 w. 42nd st'],
  ['One Penn Plaza', '1 PENN PLZ'],
  ["8 Saint Mark's Place", '8 St. Marks Pl'],
  ['5 Park Ave, Apt. 4B', '5 Park Avenue #12'],
])('normalizeStreet equates %s and %s', (left, right) => {
  expect(normalizeStreet(left)).toBe(normalizeStreet(right));
});

test.each([
  ['20 First Ave', '21st Ave'],
  ['11 W 42nd St', '11 E 42nd St'],
  ['5 Park Ave', '5 Park Pl'],
  ['10 Avenue A', '10 Avenue B'],
])('normalizeStreet distinguishes %s and %s', (left, right) => {
  expect(normalizeStreet(left)).not.toBe(normalizeStreet(right));
});
