import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from '@/components/base/AppText';
import { DispatchOrderCard } from '@/components/dispatch/DispatchOrderCard';
import { EmptyView } from '@/components/feedback/EmptyView';
import { PagedList } from '@/components/layout/PagedList';
import { ScreenLayout } from '@/components/layout/ScreenLayout';
import { ScreenHeader } from '@/components/navigation/ScreenHeader';
import { useAdminRun } from '@/hooks/useDispatch';
import type { AdminScreenProps } from '@/navigation/adminRoutes';
import { spacing } from '@/theme';
import { formatLocalTime } from '@/utils/localTime';

export function AdminRunScreen({
  navigation,
  route,
}: AdminScreenProps<'AdminRun'>): ReactElement {
  const { courierId, courierName } = route.params;
  const runQuery = useAdminRun(courierId);
  return (
    <ScreenLayout
      isScrollable={false}
      header={
        <ScreenHeader title={courierName} onBack={() => navigation.goBack()} />
      }>
      <PagedList
        query={runQuery}
        getItemKey={order => order.id}
        renderItem={(order, previousOrder) => (
          <>
            {order.tripNumber !== previousOrder?.tripNumber && (
              <AppText role="heading" variant="subheading" style={styles.trip}>
                Trip {order.tripNumber} · pickup at{' '}
                {formatLocalTime(order.pickupLocalTime)}
              </AppText>
            )}
            <DispatchOrderCard
              order={order}
              caption={`Stop ${order.stopNumber}`}
              onPress={() =>
                navigation.navigate('AdminOrder', { orderId: order.id })
              }
            />
          </>
        )}
        emptyView={
          <EmptyView
            icon="truck"
            title="No orders today"
            message="Paid orders go to the couriers on duty after the cutoff."
          />
        }
      />
    </ScreenLayout>
  );
}

const styles = StyleSheet.create({ trip: { paddingVertical: spacing.sm } });
