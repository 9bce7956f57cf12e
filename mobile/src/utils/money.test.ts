import { parsePriceCents } from './money';

test.each([
  ['12', 1200],
  [' $12.50 ', 1250],
  ['12,5', 1250],
  ['19.99', 1999],
  ['$1,000.00', 100_000],
  ['12.505', NaN],
  ['-12', NaN],
  ['', NaN],
])('parsePriceCents(%j) returns %d', (text, expectedCents) => {
  expect(parsePriceCents(text)).toBe(expectedCents);
});
