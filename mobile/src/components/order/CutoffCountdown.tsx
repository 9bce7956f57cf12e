import type { Order } from '@noonplate/contracts';
import { millisecondsInDay } from 'date-fns/constants';
import type { ReactElement, ReactNode } from 'react';
import { Badge } from '@/components/base/Badge';
import { useHasTimePassed, useServerNow } from '@/hooks/useServerNow';
import { formatRemainingTime } from '@/utils/cutoff';
import { isSkippedOrCancelled } from '@/utils/orderState';

function CountdownBadge({ order }: { order: Order }): ReactElement {
  const remainingMs = Date.parse(order.cutoffAt) - useServerNow();
  return (
    <Badge
      shape="pill"
      tone={remainingMs < millisecondsInDay ? 'warning' : 'neutral'}
      icon="clock"
      label={`${formatRemainingTime(remainingMs)} to ${isSkippedOrCancelled(order) ? 'order' : 'change'}`}
    />
  );
}

/** Renders nothing from the cutoff on. */
export function CutoffCountdown({ order }: { order: Order }): ReactNode {
  return (
    !useHasTimePassed(Date.parse(order.cutoffAt)) && (
      <CountdownBadge order={order} />
    )
  );
}
