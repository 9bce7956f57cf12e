import type { OrderState } from '@noonplate/contracts/constants';
import type { ReactElement } from 'react';
import { Badge } from '@/components/base/Badge';
import { ORDER_STATE_LABELS } from '@/constants/orderLabels';
import type { Tone } from '@/theme';

const STATE_TONES: Record<OrderState, Tone> = {
  recommended: 'info',
  confirmed: 'success',
  skipped: 'neutral',
  cancelled: 'neutral',
  locked: 'info',
  preparing: 'warning',
  out_for_delivery: 'warning',
  delivered: 'success',
  failed: 'error',
};

export function OrderStateBadge({
  state,
  label = ORDER_STATE_LABELS[state],
  isRecalled = false,
}: {
  state: OrderState;
  label?: string;
  isRecalled?: boolean;
}): ReactElement {
  return isRecalled ? (
    <Badge label="Recalled" tone="error" />
  ) : (
    <Badge label={label} tone={STATE_TONES[state]} />
  );
}
