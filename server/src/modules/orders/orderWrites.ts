import type { SkipReason } from '@noonplate/contracts';
import type { Transaction } from '../../database/transaction';
import {
  applyPortionChanges,
  type PortionChange,
} from '../catalog/menuRepository';
import {
  insertOrderEvents,
  insertOrderRows,
  type NewOrder,
  type OrderPatch,
  type OrderRecord,
  updateOrderRows,
} from './orderRepository';
import { assertTransition, holdsPortions } from './orderStates';

export type DishAssignment = Pick<
  OrderRecord,
  'state' | 'skipReason' | 'dishId' | 'reason' | 'reasonTag' | 'unitPriceCents'
>;

export interface OrderDecision {
  patch: OrderPatch;
  /** The dish revision whose eligibility was checked, when the patch assigns or restores a dish. */
  checkedRevisionId?: string | undefined;
}

export interface OrderChange extends OrderDecision {
  /** The row as read under its lock. */
  order: OrderRecord;
}

export interface OrderCreation {
  order: NewOrder;
  checkedRevisionId?: string | undefined;
}

export const NO_DISH = {
  dishId: null,
  reason: null,
  reasonTag: null,
  unitPriceCents: 0,
};

function listHeldPortions(
  {
    date,
    dishId,
    state,
    quantity,
  }: Pick<NewOrder, 'date' | 'dishId' | 'state' | 'quantity'>,
  sign: 1 | -1,
  checkedRevisionId?: string,
): PortionChange[] {
  return dishId && holdsPortions(state)
    ? [{ date, dishId, portionCount: sign * quantity, checkedRevisionId }]
    : [];
}

function listPortionChanges({
  order,
  patch,
  checkedRevisionId,
}: OrderChange): PortionChange[] {
  const {
    dishId = order.dishId,
    state = order.state,
    quantity = order.quantity,
  } = patch;
  return [
    ...listHeldPortions(order, -1),
    ...listHeldPortions(
      { date: order.date, dishId, state, quantity },
      1,
      checkedRevisionId,
    ),
  ];
}

/** Skips an order and removes its dish. A customer's own skip keeps the dish instead, for Undo. */
export function buildSkipPatch(skipReason: SkipReason): DishAssignment {
  return { state: 'skipped', skipReason, ...NO_DISH };
}

export async function createOrders(
  transaction: Transaction,
  creations: OrderCreation[],
): Promise<void> {
  await insertOrderRows(
    transaction,
    creations.map(creation => creation.order),
  );
  await applyPortionChanges(
    transaction,
    creations.flatMap(({ order, checkedRevisionId }) =>
      listHeldPortions(order, 1, checkedRevisionId),
    ),
  );
}

/**
 * The only way to change orders: checks each transition, records it, and keeps the portion counts in step.
 * `actorId` is null for a job.
 */
export async function applyOrderChanges(
  transaction: Transaction,
  changes: OrderChange[],
  actorId: string | null,
  now: Date,
): Promise<void> {
  const events = changes.flatMap(
    ({ order, patch: { state = order.state } }) => {
      if (state === order.state) return [];
      assertTransition(order.state, state);
      return [{ orderId: order.id, state, actorId, occurredAt: now }];
    },
  );
  await updateOrderRows(
    transaction,
    changes.map(({ order, patch }) => [order.id, patch]),
  );
  await insertOrderEvents(transaction, events);
  await applyPortionChanges(transaction, changes.flatMap(listPortionChanges));
}
