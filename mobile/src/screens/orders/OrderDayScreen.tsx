import { type ReactElement, useEffect } from 'react';
import { QueryView } from '@/components/feedback/QueryView';
import { StackScreenLayout } from '@/components/layout/StackScreenLayout';
import { useToday } from '@/hooks/useDays';
import { useOrder } from '@/hooks/useOrders';
import type { CustomerScreenProps } from '@/navigation/customerRoutes';

/** A notification has only the order's id. This loads its date and redirects to the screen for that date. */
export function OrderDayScreen({
  navigation,
  route,
}: CustomerScreenProps<'OrderDay'>): ReactElement {
  const { orderId } = route.params;
  const orderQuery = useOrder(orderId);
  const todayQuery = useToday();
  const date = orderQuery.data?.date;
  const today = todayQuery.data?.date;

  useEffect(() => {
    if (!date || !today) {
      return;
    }
    if (date === today) {
      navigation.popTo('Tabs', { screen: 'Today' });
    } else if (date > today) {
      navigation.replace('Day', { date });
    } else {
      navigation.replace('OrderDetail', { orderId });
    }
  }, [navigation, orderId, date, today]);

  return (
    <StackScreenLayout title="Your meal">
      <QueryView<unknown> query={date ? todayQuery : orderQuery}>
        {() => null}
      </QueryView>
    </StackScreenLayout>
  );
}
