import {
  type AddressRequest,
  type DeliveryAddress,
  LIMITS,
} from '@noonplate/contracts';
import type { Database } from '../../database/connection';
import { createFieldError } from '../../errors';
import { normalizeLine, normalizeOptionalText } from '../../utils/text';
import { toMinuteOfDay } from '../../utils/time';
import type { MetroRecord } from '../metros/metroRepository';
import { requireServedZip } from '../metros/zipAvailability';

function validateWindow(
  { windowStart, windowEnd }: AddressRequest,
  { deliveryStart, deliveryEnd }: MetroRecord,
): void {
  if (windowStart < deliveryStart) {
    throw createFieldError(
      'windowStart',
      'outside_delivery_hours',
      `must not precede ${deliveryStart}, received ${windowStart}`,
    );
  }
  if (windowEnd > deliveryEnd) {
    throw createFieldError(
      'windowEnd',
      'outside_delivery_hours',
      `must not follow ${deliveryEnd}, received ${windowEnd}`,
    );
  }
  if (
    toMinuteOfDay(windowEnd) - toMinuteOfDay(windowStart) <
    LIMITS.windowMinutes.min
  ) {
    throw createFieldError(
      'windowEnd',
      'window_too_short',
      `must be at least ${LIMITS.windowMinutes.min} minutes after ${windowStart}, received ${windowEnd}`,
    );
  }
}

/** Validates an address against its metro, and completes it from the ZIP table. */
export async function resolveAddress(
  database: Database,
  request: AddressRequest,
): Promise<{ metroId: string; content: DeliveryAddress }> {
  const { location, metro } = await requireServedZip(database, request.zip);
  validateWindow(request, metro);
  return {
    metroId: metro.id,
    content: {
      ...location,
      label: request.label,
      street: normalizeLine(request.street),
      unit: normalizeLine(request.unit ?? '') || null,
      instructions: normalizeOptionalText(request.instructions),
      windowStart: request.windowStart,
      windowEnd: request.windowEnd,
    },
  };
}
