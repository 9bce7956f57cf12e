import { LIMITS, type MetroDetail } from '@noonplate/contracts';
import { intersection, uniq } from 'es-toolkit';
import pluralize from 'pluralize';
import type { AppContext } from '../../../context';
import {
  ConcurrentUpdateError,
  type Transaction,
} from '../../../database/transaction';
import { ApiError, createFieldError } from '../../../errors';
import {
  deactivateServiceZips,
  insertServiceZips,
  listServiceZips,
} from '../../metros/metroRepository';
import {
  applyStatusChanges,
  resumeService,
  suspendService,
} from '../../planning/serviceChanges';
import { notifyWaitlist } from '../../waitlist/notifyWaitlist';
import { classifyZips, filterZips } from './metroReads';
import { type MetroTarget, runMetroEdit } from './runMetroEdit';

export function formatZipCount(zips: string[]): string {
  return pluralize('ZIP code', zips.length, true);
}

export async function openZips(
  transaction: Transaction,
  metroId: string,
  zips: string[],
  now: Date,
): Promise<void> {
  await resumeService(transaction, metroId, zips, now);
  await notifyWaitlist(transaction, zips, now);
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
