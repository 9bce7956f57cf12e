import {
  findFollowingStop,
  findOpenOrder,
  groupStops,
  requiresPickup,
} from './stops';

function buildStops(orders) {
  return groupStops(
    orders.map((order, index) => ({
      stopNumber: index + 1,
      tripNumber: 1,
      failReason: null,
      ...order,
    })),
  );
}

test.each([
  ['12:30-13:30', '12:00-13:00', '12:30-13:00'],
  ['12:00-13:00', '11:00-14:00', '12:00-13:00'],
  ['13:00-14:00', '12:00-13:00', '12:00-13:00'],
])(
  'groupStops combines the windows %s and %s into %s',
  (firstWindow, secondWindow, expectedWindow) => {
    const [{ address }] = buildStops(
      [firstWindow, secondWindow].map(window => {
        const [windowStart, windowEnd] = window.split('-');
        return { stopNumber: 1, address: { windowStart, windowEnd } };
      }),
    );
    expect(`${address.windowStart}-${address.windowEnd}`).toBe(expectedWindow);
  },
);

test('findFollowingStop returns a skipped stop after the last started one, and never an unstarted one', () => {
  const stops = buildStops(
    ['out_for_delivery', 'out_for_delivery', 'out_for_delivery', 'locked'].map(
      state => ({ state }),
    ),
  );
  expect(findFollowingStop(stops[1], stops)).toBe(stops[2]);
  expect(findFollowingStop(stops[2], stops)).toBe(stops[0]);
  expect(findFollowingStop(stops[2], stops.slice(2))).toBeUndefined();
});

test('findOpenOrder returns the given order while it is open, then the next open one, then a skipped one', () => {
  const orders = [
    'out_for_delivery',
    'delivered',
    'out_for_delivery',
    'failed',
  ].map((state, index) => ({ id: String(index), state }));
  expect(findOpenOrder(orders, '2')).toBe(orders[2]);
  expect(findOpenOrder(orders, '1')).toBe(orders[2]);
  expect(findOpenOrder(orders, '3')).toBe(orders[0]);
  expect(findOpenOrder(orders.slice(3), '3')).toBeUndefined();
});

test.each([
  ['access_denied', false],
  ['kitchen_shortage', true],
])(
  "after a trip's first stop fails with %s, requiresPickup returns %s",
  (failReason, expectedResult) => {
    const stops = buildStops([
      { state: 'failed', failReason },
      { state: 'locked' },
    ]);
    expect(requiresPickup(stops[1], stops)).toBe(expectedResult);
  },
);
