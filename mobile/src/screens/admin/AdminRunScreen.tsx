import { type ReactElement, useState } from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from '@/components/base/AppText';
import { DispatchOrderCard } from '@/components/dispatch/DispatchOrderCard';
import { EndDutySheet } from '@/components/dispatch/EndDutySheet';
import { EmptyView } from '@/components/feedback/EmptyView';
import { AppButton } from '@/components/forms/AppButton';
import { PagedList } from '@/components/layout/PagedList';
import { StackScreenLayout } from '@/components/layout/StackScreenLayout';
import { useCarriedOrderCount, useRunOrders } from '@/hooks/useDispatch';
import { useIsOnline } from '@/hooks/useIsOnline';
import type { AdminScreenProps } from '@/navigation/adminRoutes';
import { spacing } from '@/theme';
import { formatLocalTime } from '@/utils/localTime';

export function AdminRunScreen({
  navigation,
  route,
}: AdminScreenProps<'AdminRun'>): ReactElement {
  const { metroId, courier } = route.params;
  const runQuery = useRunOrders(courier.id);
  const { data: carriedCount = 0 } = useCarriedOrderCount(courier.id);
  const isOnline = useIsOnline();
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  return (
    <StackScreenLayout
      isScrollable={false}
      title={courier.name}
      footer={
        carriedCount > 0 && (
          <AppButton
            variant="outline"
            icon="repeat"
            label="Hand over this run"
            isDisabled={!isOnline}
            onPress={() => setIsSheetVisible(true)}
          />
        )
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
      {isSheetVisible && (
        <EndDutySheet
          metroId={metroId}
          courier={courier}
          onClose={() => setIsSheetVisible(false)}
        />
      )}
    </StackScreenLayout>
  );
}

const styles = StyleSheet.create({ trip: { paddingVertical: spacing.sm } });
