import { ORDER_STATES } from '@noonplate/contracts';
import { attempt, intersection } from 'es-toolkit';
import { expect, test } from 'vitest';
import { assertTransition, getVisibleState, isOrderOpen } from './orderStates';

const OPEN_STATES = ['recommended', 'confirmed', 'skipped', 'cancelled'];
const cutoffAt = new Date('2027-03-08T14:30:00.000Z');
const lastOpenInstant = new Date('2027-03-08T14:29:59.999Z');

const isTransitionAllowed = (from, to) =>
  attempt(() => assertTransition(from, to))[0] === null;
const listTargetStates = from =>
  ORDER_STATES.filter(to => isTransitionAllowed(from, to));

test.each([
  ['confirmed', ['recommended', 'skipped', 'cancelled']],
  ['locked', ['recommended', 'confirmed']],
  ['preparing', ['locked']],
  ['out_for_delivery', ['locked', 'preparing']],
  ['delivered', ['out_for_delivery']],
  ['failed', ['locked', 'preparing', 'out_for_delivery']],
])('%s can be entered only from %j', (to, expectedStates) => {
  expect(ORDER_STATES.filter(from => isTransitionAllowed(from, to))).toEqual(
    expectedStates,
  );
});

test.each(['delivered', 'failed'])('%s is terminal', state => {
  expect(listTargetStates(state)).toEqual([]);
});

test.each(['locked', 'preparing', 'out_for_delivery'])(
  '%s cannot return to an open state',
  state => {
    expect(intersection(listTargetStates(state), OPEN_STATES)).toEqual([]);
  },
);

test('getVisibleState returns locked for a planned order from cutoffAt on', () => {
  const listVisibleStates = now =>
    OPEN_STATES.map(state => getVisibleState({ state, cutoffAt }, now));
  expect(listVisibleStates(lastOpenInstant)).toEqual(OPEN_STATES);
  expect(listVisibleStates(cutoffAt)).toEqual([
    'locked',
    'locked',
    'skipped',
    'cancelled',
  ]);
});

test('isOrderOpen is true only before cutoffAt and without a paymentStatus', () => {
  expect(isOrderOpen({ cutoffAt, paymentStatus: null }, lastOpenInstant)).toBe(
    true,
  );
  expect(isOrderOpen({ cutoffAt, paymentStatus: null }, cutoffAt)).toBe(false);
  expect(
    isOrderOpen({ cutoffAt, paymentStatus: 'pending' }, lastOpenInstant),
  ).toBe(false);
});
