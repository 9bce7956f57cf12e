import type {
  MetroDetail,
  MetroRequest,
  NewMetroRequest,
} from '@noonplate/contracts';
import type { AppContext } from '../../../context';
import { runTransaction } from '../../../database/transaction';
import { createFieldError, isDuplicateKeyError } from '../../../errors';
import { formatLocalTime } from '../../../utils/format';
import { normalizeLine } from '../../../utils/text';
import { recordAdminAction } from '../../adminLog/adminLogRepository';
import { createMetro } from '../../metros/createMetro';
import { listServiceZips, updateMetro } from '../../metros/metroRepository';
import { changeMetroStatus } from '../../planning/serviceChanges';
import { notifyWaitlist } from '../../waitlist/notifyWaitlist';
import { updateAdminTimezones } from '../staff/adminTimezone';
import {
  getMetroAddressTotals,
  getMetroDetail,
  getMetroSettings,
} from './metroReads';
import {
  commitMetroEdit,
  type MetroTarget,
  runMetroEdit,
} from './runMetroEdit';
import { validateHours } from './validateHours';
import { formatZipCount, openZips } from './zipEdits';

function rethrowMetroWriteError(error: unknown): never {
  if (isDuplicateKeyError(error, 'name'))
    throw createFieldError('name', 'taken', 'belongs to another metro');
  throw error;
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
