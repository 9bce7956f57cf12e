import { sum } from 'es-toolkit';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { allocateCoins, splitPayment } from './splitPayment';

test.each([
  [1200, 300, 500, { coinsUsed: 300, walletCents: 500, cardCents: 400 }],
  [1299, 5000, 0, { coinsUsed: 649, walletCents: 0, cardCents: 650 }],
  [1200, 0, 5000, { coinsUsed: 0, walletCents: 1200, cardCents: 0 }],
])(
  'splitPayment(%i, %i, %i) returns %j',
  (subtotalCents, coins, cashCents, expectedSplit) => {
    expect(splitPayment(subtotalCents, coins, cashCents)).toEqual(
      expectedSplit,
    );
  },
);

test('splitPayment sums to the subtotal, stays within the balances and uses the card last', () => {
  const amount = fc.nat(10_000);
  fc.assert(
    fc.property(amount, amount, amount, (subtotalCents, coins, cashCents) => {
      const split = splitPayment(subtotalCents, coins, cashCents);
      const parts = Object.values(split);
      expect(sum(parts)).toBe(subtotalCents);
      expect(parts.every(part => Number.isInteger(part) && part >= 0)).toBe(
        true,
      );
      expect(split.coinsUsed).toBeLessThanOrEqual(
        Math.min(coins, subtotalCents / 2),
      );
      expect(split.walletCents).toBeLessThanOrEqual(cashCents);
      if (split.cardCents > 0) expect(split.walletCents).toBe(cashCents);
    }),
  );
});

test('allocateCoins empties each lot before it uses the next', () => {
  fc.assert(
    fc.property(
      fc.array(fc.nat(300)),
      fc.nat(1000),
      (remainders, coinCount) => {
        const lots = remainders.map(remaining => ({ remaining }));
        const allocations = allocateCoins(lots, coinCount).map(
          ({ coins }) => coins,
        );
        const fullAllocations = allocations.slice(0, -1);
        expect(sum(allocations)).toBe(Math.min(coinCount, sum(remainders)));
        expect(fullAllocations).toEqual(
          remainders.filter(Boolean).slice(0, fullAllocations.length),
        );
      },
    ),
  );
});
