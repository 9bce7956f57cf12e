import type { AdminOrderQuery } from '@noonplate/contracts';
import { COMPLAINT_MAX_STARS } from '@noonplate/contracts/constants';
import type { ReactElement } from 'react';
import { EmptyView } from '@/components/feedback/EmptyView';
import { PagedList } from '@/components/layout/PagedList';
import { useAdminOrders } from '@/hooks/useDispatch';
import { formatLocalDate } from '@/utils/localDate';
import { DispatchOrderCard } from './DispatchOrderCard';

const EMPTY_STATES = {
  all: {
    icon: 'calendar',
    title: 'No orders on this day',
    message: 'Go back and choose another day.',
  },
  unassigned: {
    icon: 'check-circle',
    title: 'Every order has a courier',
    message: 'Paid orders wait here while no courier is on duty.',
  },
  late: {
    icon: 'check-circle',
    title: 'Nothing is late',
    message: "Orders appear here when they won't make their window.",
  },
  failed: {
    icon: 'check-circle',
    title: 'No failed orders',
    message: 'Orders appear here when their payment or delivery fails.',
  },
  refunded: {
    icon: 'check-circle',
    title: 'No refunds',
    message: 'Orders appear here after a refund or a credit.',
  },
  complaint: {
    icon: 'check-circle',
    title: 'No complaints',
    message: `Orders appear here when a customer writes to Support about them, or rates them ${COMPLAINT_MAX_STARS} stars or less.`,
  },
  search: {
    icon: 'search',
    title: 'No matches',
    message:
      'Try an order code, or the name or email of a customer from the last 14 days.',
  },
} as const;

interface DispatchOrderListProps {
  metroId: string;
  query: AdminOrderQuery;
  onOpenOrder: (orderId: string) => void;
}

export function DispatchOrderList({
  metroId,
  query,
  onOpenOrder,
}: DispatchOrderListProps): ReactElement {
  const ordersQuery = useAdminOrders(metroId, query);
  return (
    <PagedList
      // Resets the scroll offset.
      key={[metroId, query.filter, query.search].join()}
      query={ordersQuery}
      getItemKey={order => order.id}
      renderItem={order => (
        <DispatchOrderCard
          order={order}
          caption={
            query.search
              ? formatLocalDate(order.date, 'short')
              : order.courierName
          }
          onPress={() => onOpenOrder(order.id)}
        />
      )}
      emptyView={
        <EmptyView
          {...EMPTY_STATES[query.search ? 'search' : (query.filter ?? 'all')]}
        />
      }
    />
  );
}
