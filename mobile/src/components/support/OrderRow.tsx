import type { Order } from '@noonplate/contracts';
import type { ReactElement } from 'react';
import { Icon } from '@/components/base/Icon';
import { DishSummaryRow } from '@/components/dish/DishSummaryRow';
import { OrderStateBadge } from '@/components/order/OrderStateBadge';
import { formatLocalDate } from '@/utils/localDate';

interface OrderRowProps {
  order: Order;
  onPress: () => void;
}

export function OrderRow({ order, onPress }: OrderRowProps): ReactElement {
  return (
    <DishSummaryRow
      thumbnailUrl={order.dish?.thumbnailUrl ?? null}
      title={order.dish?.name ?? 'No meal'}
      subtitle={`${formatLocalDate(order.date, 'short')} · Order ${order.code}`}
      badge={
        <OrderStateBadge state={order.state} isRecalled={order.isRecalled} />
      }
      trailing={<Icon name="chevron-right" color="textSecondary" />}
      onPress={onPress}
    />
  );
}
