import { difference, uniq } from 'es-toolkit';
import type { Transaction } from '../../database/transaction';
import { insertPauseRequests } from '../customers/scheduleRepository';
import { updateAddressService } from '../customers/serviceAreaRepository';
import { enqueueNotifications } from '../notifications/enqueue';
import {
  insertRevalidationRequests,
  schedulePlanningRun,
} from './planningQueueRepository';

function listUserIds(addresses: { userId: string }[]): string[] {
  return uniq(addresses.map(address => address.userId));
}

/** Stops deliveries to `zips`. Jobs then skip the open orders there, and pause the schedules that deliver there. */
export async function suspendService(
  transaction: Transaction,
  metroId: string,
  zips: string[],
  now: Date,
): Promise<void> {
  const addresses = await updateAddressService(
    transaction,
    metroId,
    zips,
    false,
  );
  const pausedUserIds = listUserIds(
    addresses.filter(address => address.isScheduled),
  );
  await insertPauseRequests(transaction, pausedUserIds, 'metro_inactive');
  await insertRevalidationRequests(
    transaction,
    difference(listUserIds(addresses), pausedUserIds),
    now,
  );
}

/** Serves `zips` again. A paused schedule stays paused until its customer resumes it. */
export async function resumeService(
  transaction: Transaction,
  metroId: string,
  zips: string[],
  now: Date,
): Promise<void> {
  const addresses = await updateAddressService(
    transaction,
    metroId,
    zips,
    true,
  );
  await insertRevalidationRequests(transaction, listUserIds(addresses), now);
  await schedulePlanningRun(transaction, metroId, now);
  await enqueueNotifications(
    transaction,
    listUserIds(
      addresses.filter(address => address.pauseReason === 'metro_inactive'),
    ).map(userId => ({
      userId,
      orderId: null,
      kind: 'service_resumed',
      title: "We're delivering to you again",
      text: "Resume your meals from Week whenever you're ready.",
    })),
    now,
  );
}
