import {
  type AdminAction,
  LIMITS,
  type MetroDetail,
  type MetroRequest,
  type NewMetroRequest,
} from '@noonplate/contracts';
import { intersection, uniq } from 'es-toolkit';
import pluralize from 'pluralize';
import type { AppContext } from '../../../context';
import {
  ConcurrentUpdateError,
  runTransaction,
  type Transaction,
} from '../../../database/transaction';
import {
  ApiError,
  createFieldError,
  isDuplicateKeyError,
} from '../../../errors';
import { formatLocalTime } from '../../../utils/format';
import { normalizeLine } from '../../../utils/text';
import { recordAdminAction } from '../../adminLog/adminLogRepository';
import { createMetro } from '../../metros/createMetro';
import {
  deactivateServiceZips,
  getMetro,
  insertServiceZips,
  listServiceZips,
  lockMetro,
  type MetroRecord,
  updateMetro,
} from '../../metros/metroRepository';
import {
  applyStatusChanges,
  changeMetroStatus,
  resumeService,
  suspendService,
} from '../../planning/serviceChanges';
import { notifyWaitlist } from '../../waitlist/notifyWaitlist';
import { updateAdminTimezones } from '../staff/adminTimezone';
import {
  classifyZips,
  filterZips,
  getMetroAddressTotals,
  getMetroDetail,
  getMetroSettings,
} from './metroReads';
import { validateHours } from './validateHours';

interface MetroTarget {
  adminId: string;
  metroId: string;
}

/** Null when the edit changed nothing. */
type LogEntry = { action: AdminAction; summary: string; note?: string } | null;

type MetroEdit = (
  transaction: Transaction,
  metro: MetroRecord,
  now: Date,
) => Promise<LogEntry>;

function rethrowMetroWriteError(error: unknown): never {
  if (isDuplicateKeyError(error, 'name'))
    throw createFieldError('name', 'taken', 'belongs to another metro');
  throw error;
}

function formatZipCount(zips: string[]): string {
  return pluralize('ZIP code', zips.length, true);
}

async function openZips(
  transaction: Transaction,
  metroId: string,
  zips: string[],
  now: Date,
): Promise<void> {
  await resumeService(transaction, metroId, zips, now);
  await notifyWaitlist(transaction, zips, now);
}

function commitMetroEdit(
  { database, clock }: AppContext,
  { adminId, metroId }: MetroTarget,
  applyEdit: MetroEdit,
): Promise<void> {
  return runTransaction(database, async transaction => {
    await lockMetro(transaction, metroId);
    const now = clock.now();
    const entry = await applyEdit(
      transaction,
      await getMetro(transaction, metroId),
      now,
    );
    if (entry) await recordAdminAction(transaction, { ...entry, adminId }, now);
  });
}

async function runMetroEdit(
  context: AppContext,
  target: MetroTarget,
  applyEdit: MetroEdit,
): Promise<MetroDetail> {
  await commitMetroEdit(context, target, applyEdit);
  return getMetroDetail(context.database, target.metroId);
}

export function openMetro(
  { database, clock }: AppContext,
  adminId: string,
  request: NewMetroRequest,
): Promise<MetroDetail> {
  return runTransaction(database, async transaction => {
    const metro = await createMetro(transaction, {
      ...request,
      name: normalizeLine(request.name),
    }).catch(rethrowMetroWriteError);
    const zips = await listServiceZips(transaction, metro.id);
    if (!zips.includes(metro.kitchenZip))
      throw createFieldError('kitchenZip', 'taken', 'belongs to another metro');
    const now = clock.now();
    await updateAdminTimezones(transaction);
    await openZips(transaction, metro.id, zips, now);
    await recordAdminAction(
      transaction,
      {
        adminId,
        action: 'metro_created',
        summary: `Created ${metro.name} with ${formatZipCount(zips)}`,
      },
      now,
    );
    return getMetroDetail(transaction, metro.id);
  });
}

export function editMetro(
  context: AppContext,
  target: MetroTarget,
  request: MetroRequest,
): Promise<MetroDetail> {
  return runMetroEdit(context, target, async (transaction, metro) => {
    const { deliveryStart, deliveryEnd } = request;
    const name = normalizeLine(request.name);
    await validateHours(transaction, metro, request);
    await updateMetro(transaction, metro.id, {
      name,
      deliveryStart,
      deliveryEnd,
    }).catch(rethrowMetroWriteError);
    const summary = [
      name !== metro.name && `Renamed ${metro.name} to ${name}`,
      (deliveryStart !== metro.deliveryStart ||
        deliveryEnd !== metro.deliveryEnd) &&
        `Set the hours of ${name} to ${formatLocalTime(deliveryStart)}–${formatLocalTime(deliveryEnd)}`,
    ]
      .filter(Boolean)
      .join('. ');
    return summary ? { action: 'metro_updated', summary } : null;
  });
}

export async function setMetroActive(
  context: AppContext,
  target: MetroTarget,
  isActive: boolean,
): Promise<MetroDetail> {
  // The edit changes no address total, so their slow query runs concurrently.
  const [addressTotals] = await Promise.all([
    getMetroAddressTotals(context.database, target.metroId),
    commitMetroEdit(context, target, async (transaction, metro, now) => {
      if (metro.isActive === isActive) return null;
      await changeMetroStatus(transaction, metro.id, isActive);
      if (!isActive)
        return {
          action: 'metro_deactivated',
          summary: `Deactivated ${metro.name}`,
        };
      const zips = await listServiceZips(transaction, metro.id);
      await notifyWaitlist(transaction, zips, now);
      return {
        action: 'metro_reactivated',
        summary: `Reactivated ${metro.name}`,
      };
    }),
  ]);
  return {
    ...(await getMetroSettings(context.database, target.metroId)),
    ...addressTotals,
  };
}

export function addZips(
  context: AppContext,
  target: MetroTarget,
  requestedZips: string[],
): Promise<MetroDetail> {
  return runMetroEdit(context, target, async (transaction, metro, now) => {
    const items = await classifyZips(transaction, metro, uniq(requestedZips));
    for (const { zip, status } of items) {
      if (status === 'other_metro')
        throw new ApiError('zip_taken', `zip ${zip} belongs to another metro`);
      if (status === 'unknown' || status === 'too_far')
        throw createFieldError(
          'zips',
          'out_of_range',
          `must be US ZIP codes within ${LIMITS.radiusMiles.max} miles of the kitchen, received ${zip}`,
        );
    }
    const zips = filterZips(items, 'available');
    if (zips.length === 0) return null;
    await applyStatusChanges(transaction, metro.id, now);
    if ((await insertServiceZips(transaction, metro.id, zips)) < zips.length)
      throw new ConcurrentUpdateError();
    if (metro.isActive) await openZips(transaction, metro.id, zips, now);
    return {
      action: 'zips_added',
      summary: `Added ${formatZipCount(zips)} to ${metro.name}`,
      note: zips.join(', '),
    };
  });
}

export function removeZips(
  context: AppContext,
  target: MetroTarget,
  requestedZips: string[],
): Promise<MetroDetail> {
  return runMetroEdit(context, target, async (transaction, metro, now) => {
    const zips = intersection(
      await listServiceZips(transaction, metro.id),
      requestedZips,
    );
    if (zips.length === 0) return null;
    await applyStatusChanges(transaction, metro.id, now);
    await deactivateServiceZips(transaction, zips);
    if (metro.isActive) await suspendService(transaction, metro.id, zips, now);
    return {
      action: 'zips_removed',
      summary: `Removed ${formatZipCount(zips)} from ${metro.name}`,
      note: zips.join(', '),
    };
  });
}
