import type { ReactElement } from 'react';
import { Badge } from '@/components/base/Badge';
import { ORDER_STATE_LABELS } from '@/constants/orderLabels';
import type { Tone } from '@/theme';
import type { RunOrder } from '@/types/courierQueue';
import { isInProgress } from '@/utils/deliveryStates';
import {
  getStopStatus,
  hasAllergenConflict,
  type StopStatus,
} from '@/utils/stops';

const STATUS_BADGES: Record<StopStatus, { label: string; tone: Tone }> = {
  ready: { label: 'Ready', tone: 'info' },
  started: { label: ORDER_STATE_LABELS.out_for_delivery, tone: 'warning' },
  delivered: { label: ORDER_STATE_LABELS.delivered, tone: 'success' },
  partial: { label: 'Some failed', tone: 'error' },
  failed: { label: ORDER_STATE_LABELS.failed, tone: 'error' },
};

export function StopBadge({ orders }: { orders: RunOrder[] }): ReactElement {
  if (orders.every(hasAllergenConflict)) {
    return <Badge label="Do not deliver" tone="error" />;
  }
  if (
    !orders.some(isInProgress) &&
    orders.some(order => order.hasPendingEntries)
  ) {
    return <Badge label="Not sent yet" />;
  }
  return <Badge {...STATUS_BADGES[getStopStatus(orders)]} />;
}
