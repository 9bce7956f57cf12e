import { difference, uniq } from 'es-toolkit';
import type { AppContext } from '../../context';
import { runTransaction, type Transaction } from '../../database/transaction';
import { insertPauseRequests } from '../customers/scheduleRepository';
import {
  type AffectedAddress,
  markMetroAddressesUnserved,
  updateAddressService,
} from '../customers/serviceAreaRepository';
import {
  listServiceZips,
  lockMetro,
  updateMetro,
} from '../metros/metroRepository';
import {
  dequeueStatusChanges,
  findChangedMetroId,
  insertStatusChange,
} from '../metros/statusChangeRepository';
import { enqueueNotifications } from '../notifications/enqueue';
import {
  insertRevalidationRequests,
  schedulePlanningRun,
} from './planningQueueRepository';

function listUserIds(addresses: AffectedAddress[]): string[] {
  return uniq(addresses.map(address => address.userId));
}

/** Queues a pause of each schedule that delivers to one of `addresses`. Returns the ids of those customers. */
async function requestPauses(
  transaction: Transaction,
  addresses: AffectedAddress[],
): Promise<string[]> {
  const userIds = listUserIds(addresses.filter(address => address.isScheduled));
  await insertPauseRequests(transaction, userIds, 'metro_inactive');
  return userIds;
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
  const pausedUserIds = await requestPauses(transaction, addresses);
  await insertRevalidationRequests(
    transaction,
    difference(listUserIds(addresses), pausedUserIds),
    now,
  );
}

/** Serves the unserved addresses in `zips`, and returns them. A paused schedule stays paused until its customer resumes it. */
export async function resumeService(
  transaction: Transaction,
  metroId: string,
  zips: string[],
  now: Date,
): Promise<AffectedAddress[]> {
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
  return addresses;
}

/**
 * Stores the metro's status, and queues the work per customer for `applyQueuedStatusChanges`. A deactivation
 * marks the addresses at once, so that the cutoff charges no order there. The caller must hold the metro's lock.
 */
export async function changeMetroStatus(
  transaction: Transaction,
  metroId: string,
  isActive: boolean,
): Promise<void> {
  await updateMetro(transaction, metroId, { isActive });
  if (!isActive) await markMetroAddressesUnserved(transaction, metroId);
  await insertStatusChange(transaction, metroId, isActive);
}

/**
 * Applies the metro's queued status changes to its current ZIPs, so a call must precede each change of those.
 * Returns the number of changes. The caller must hold the metro's lock.
 */
export async function applyStatusChanges(
  transaction: Transaction,
  metroId: string,
  now: Date,
): Promise<number> {
  const changes = await dequeueStatusChanges(transaction, metroId);
  const lastChange = changes.at(-1);
  if (!lastChange) return 0;
  const zips = await listServiceZips(transaction, metroId);
  if (lastChange.isActive) {
    const addresses = await resumeService(transaction, metroId, zips, now);
    // An address that was saved after the reactivation was never unserved, so it is not in `addresses`.
    if (changes.some(change => !change.isActive))
      await requestPauses(transaction, addresses);
  } else await suspendService(transaction, metroId, zips, now);
  return changes.length;
}

/** Applies one metro's queued status changes. Returns their number. */
export async function applyQueuedStatusChanges({
  database,
  clock,
}: AppContext): Promise<number> {
  const metroId = await findChangedMetroId(database);
  if (metroId === undefined) return 0;
  return runTransaction(database, async transaction => {
    await lockMetro(transaction, metroId);
    return applyStatusChanges(transaction, metroId, clock.now());
  });
}
