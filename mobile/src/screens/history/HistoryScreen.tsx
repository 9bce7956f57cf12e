import type { Order } from '@noonplate/contracts';
import { type ReactElement, useEffect, useState } from 'react';
import { IconButton } from '@/components/base/IconButton';
import { EmptyView } from '@/components/feedback/EmptyView';
import { StaleDataNotice } from '@/components/feedback/StaleDataNotice';
import { HistoryRow } from '@/components/history/HistoryRow';
import { MonthHeading } from '@/components/layout/MonthHeading';
import { PagedList } from '@/components/layout/PagedList';
import { ScreenLayout } from '@/components/layout/ScreenLayout';
import { ScreenHeader } from '@/components/navigation/ScreenHeader';
import { useOrderHistory } from '@/hooks/useHistory';
import type { CustomerTabScreenProps } from '@/navigation/customerRoutes';

export function HistoryScreen({
  navigation,
}: CustomerTabScreenProps<'History'>): ReactElement {
  const historyQuery = useOrderHistory();
  const { refetch } = historyQuery;
  const [tabPressCount, setTabPressCount] = useState(0);
  // The tab stays mounted while today's order advances. The refetch drops the later pages, so the list restarts at the top.
  useEffect(
    () =>
      navigation.addListener('tabPress', () => {
        setTabPressCount(count => count + 1);
        void refetch({ cancelRefetch: false });
      }),
    [navigation, refetch],
  );

  function renderOrder(
    order: Order,
    previousOrder: Order | undefined,
  ): ReactElement {
    return (
      <>
        <MonthHeading date={order.date} previousDate={previousOrder?.date} />
        <HistoryRow
          order={order}
          onPress={() =>
            navigation.navigate('OrderDetail', { orderId: order.id })
          }
        />
      </>
    );
  }

  return (
    <ScreenLayout
      isScrollable={false}
      header={
        <ScreenHeader
          title="History"
          trailing={
            <IconButton
              icon="heart"
              label="Favorites"
              onPress={() => navigation.navigate('Favorites')}
            />
          }
        />
      }>
      <PagedList
        key={tabPressCount}
        query={historyQuery}
        getItemKey={order => order.id}
        renderItem={renderOrder}
        header={<StaleDataNotice query={historyQuery} />}
        emptyView={
          <EmptyView
            icon="clock"
            title="No orders yet"
            message="Each meal appears here once it's sent to the kitchen."
            action={{
              label: 'See your week',
              onPress: () => navigation.navigate('Week'),
            }}
          />
        }
      />
    </ScreenLayout>
  );
}
