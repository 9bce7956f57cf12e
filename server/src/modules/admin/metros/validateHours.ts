import {
  CUTOFF_LOCAL_TIME,
  LIMITS,
  type MetroRequest,
} from '@noonplate/contracts';
import type { Transaction } from '../../../database/transaction';
import { createFieldError } from '../../../errors';
import { toMinuteOfDay } from '../../../utils/time';
import type { MetroRecord } from '../../metros/metroRepository';
import { getAddressTotals } from './metroReadRepository';

/** Customers chose their windows, so hours that exclude a saved window are refused. */
export async function validateHours(
  transaction: Transaction,
  metro: MetroRecord,
  { deliveryStart, deliveryEnd }: MetroRequest,
): Promise<void> {
  if (deliveryStart <= CUTOFF_LOCAL_TIME)
    throw createFieldError(
      'deliveryStart',
      'out_of_range',
      `must follow ${CUTOFF_LOCAL_TIME}, received ${deliveryStart}`,
    );
  if (
    toMinuteOfDay(deliveryEnd) - toMinuteOfDay(deliveryStart) <
    LIMITS.windowMinutes.min
  )
    throw createFieldError(
      'deliveryEnd',
      'window_too_short',
      `must be at least ${LIMITS.windowMinutes.min} minutes after ${deliveryStart}, received ${deliveryEnd}`,
    );
  if (deliveryStart <= metro.deliveryStart && deliveryEnd >= metro.deliveryEnd)
    return;
  const { earliestWindowStart, latestWindowEnd } = await getAddressTotals(
    transaction,
    metro.id,
  );
  if (
    earliestWindowStart &&
    deliveryStart > earliestWindowStart &&
    deliveryStart > metro.deliveryStart
  )
    throw createFieldError(
      'deliveryStart',
      'taken',
      `must not follow the saved windowStart ${earliestWindowStart}, received ${deliveryStart}`,
    );
  if (
    latestWindowEnd &&
    deliveryEnd < latestWindowEnd &&
    deliveryEnd < metro.deliveryEnd
  )
    throw createFieldError(
      'deliveryEnd',
      'taken',
      `must not precede the saved windowEnd ${latestWindowEnd}, received ${deliveryEnd}`,
    );
}
