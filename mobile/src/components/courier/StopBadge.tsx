import type { CourierOrder } from '@noonplate/contracts';
import type { ReactElement } from 'react';
import { Badge } from '@/components/base/Badge';
import { ORDER_STATE_LABELS } from '@/constants/orderLabels';
import type { Tone } from '@/theme';
import { getStopStatus, type StopStatus } from '@/utils/stops';

const STATUS_BADGES: Record<StopStatus, { label: string; tone: Tone }> = {
  ready: { label: 'Ready', tone: 'info' },
  started: { label: ORDER_STATE_LABELS.out_for_delivery, tone: 'warning' },
  delivered: { label: ORDER_STATE_LABELS.delivered, tone: 'success' },
  partial: { label: 'Some failed', tone: 'error' },
  failed: { label: ORDER_STATE_LABELS.failed, tone: 'error' },
};

export function StopBadge({
  orders,
}: {
  orders: CourierOrder[];
}): ReactElement {
  return <Badge {...STATUS_BADGES[getStopStatus(orders)]} />;
}
