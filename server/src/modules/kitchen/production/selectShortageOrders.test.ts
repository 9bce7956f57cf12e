import { sumBy } from 'es-toolkit';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { selectShortageOrders } from './selectShortageOrders';

test('selectShortageOrders returns distinct orders with the smallest sufficient total', () => {
  fc.assert(
    fc.property(
      fc.array(fc.record({ quantity: fc.integer({ min: 1, max: 6 }) }), {
        maxLength: 10,
      }),
      fc.integer({ min: 1, max: 30 }),
      (orders, missingPortionCount) => {
        const expectedTotal = orders
          .reduce(
            (totals, { quantity }) =>
              totals.flatMap(total => [total, total + quantity]),
            [0],
          )
          .sort((left, right) => left - right)
          .find(total => total >= missingPortionCount);
        const selected = selectShortageOrders(orders, missingPortionCount);
        expect(
          selected && sumBy([...new Set(selected)], order => order.quantity),
        ).toBe(expectedTotal);
      },
    ),
  );
});
