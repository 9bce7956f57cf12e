import {
  type EditImpact,
  type KitchenChanges,
  LIMITS,
} from '@noonplate/contracts';
import { addSeconds } from 'date-fns';
import { clamp, uniq } from 'es-toolkit';
import type { AppContext } from '../../context';
import { runTransaction, type Transaction } from '../../database/transaction';
import { lockMetro } from '../metros/metroRepository';
import {
  dequeueRevalidationRequests,
  insertRevalidationRequests,
} from '../planning/planningQueueRepository';
import type { PlanChange } from '../planning/planNotifications';
import { revalidateOrders } from '../planning/revalidateOrders';
import { type Actor, getStaffMetroId } from '../users/types';

export interface EditEffect extends EditImpact {
  /** The customers whose orders need revalidation, the most urgent first. */
  userIds: string[];
  /** How many of the first `userIds` should not wait for the job. */
  urgentUserCount?: number;
  /** The changes that the edit made in its own transaction. */
  appliedChanges?: PlanChange[];
}

const BATCH_SIZE = 200;
// The job repeats the request's own revalidation after this time, in case its process exited.
const REQUEST_LEASE_SECONDS = 30;

/**
 * Commits a dish or menu edit with its revalidation requests, then revalidates. These are two transactions,
 * because the edit locks menu rows first, and revalidation locks them last.
 */
export async function runKitchenEdit(
  { database, clock }: AppContext,
  chef: Actor,
  edit: (transaction: Transaction, now: Date) => Promise<EditEffect>,
): Promise<KitchenChanges> {
  const { immediateUserIds, effect } = await runTransaction(
    database,
    async transaction => {
      await lockMetro(transaction, getStaffMetroId(chef));
      const now = clock.now();
      const editEffect = await edit(transaction, now);
      const queuedUserIds = uniq(editEffect.userIds);
      const firstUserIds = queuedUserIds.splice(
        0,
        clamp(
          editEffect.urgentUserCount ?? 0,
          LIMITS.immediateRevalidationCount,
          LIMITS.immediateRecallCount,
        ),
      );
      await insertRevalidationRequests(
        transaction,
        firstUserIds,
        addSeconds(now, REQUEST_LEASE_SECONDS),
      );
      await insertRevalidationRequests(transaction, queuedUserIds, now);
      return { immediateUserIds: firstUserIds, effect: editEffect };
    },
  );
  const changes = await runTransaction(database, transaction =>
    revalidateOrders(
      transaction,
      immediateUserIds,
      { isKitchenEdit: true },
      chef.id,
      clock.now(),
    ),
  );
  const {
    replacedOrderCount,
    recalledOrderCount,
    appliedChanges = [],
  } = effect;
  return {
    replacedOrderCount,
    recalledOrderCount,
    changedOrders: [...appliedChanges, ...changes].map(
      ({ order, kind, dishName }) => ({
        id: order.id,
        date: order.date,
        change: kind,
        dishName,
      }),
    ),
  };
}

/** Revalidates one batch of the customers that kitchen edits and planning runs have queued. Returns the batch size. */
export function revalidateQueuedCustomers({
  database,
  clock,
}: AppContext): Promise<number> {
  return runTransaction(database, async transaction => {
    const userIds = await dequeueRevalidationRequests(
      transaction,
      clock.now(),
      BATCH_SIZE,
    );
    if (userIds.length > 0)
      await revalidateOrders(
        transaction,
        userIds,
        { isKitchenEdit: true },
        null,
        clock.now(),
      );
    return userIds.length;
  });
}
