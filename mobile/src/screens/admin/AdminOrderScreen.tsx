import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { FailDeliverySheet } from '@/components/courier/FailDeliverySheet';
import { AdminOrderDetail } from '@/components/dispatch/AdminOrderDetail';
import { ReassignSheet } from '@/components/dispatch/ReassignSheet';
import { QueryView } from '@/components/feedback/QueryView';
import { AppButton } from '@/components/forms/AppButton';
import { StackScreenLayout } from '@/components/layout/StackScreenLayout';
import { CreditSheet } from '@/components/support/CreditSheet';
import { useAdminOrder, useFailOrder } from '@/hooks/useDispatch';
import { useIsOnline } from '@/hooks/useIsOnline';
import type { AdminScreenProps } from '@/navigation/adminRoutes';
import { showErrorToast } from '@/store/toasts';
import { spacing } from '@/theme';
import { getCreditableCents } from '@/utils/credits';

export function AdminOrderScreen({
  navigation,
  route,
}: AdminScreenProps<'AdminOrder'>): ReactElement {
  const { orderId } = route.params;
  const orderQuery = useAdminOrder(orderId);
  const failOrder = useFailOrder(orderId);
  const isOnline = useIsOnline();
  const [sheetName, setSheetName] = useState<'reassign' | 'fail' | 'credit'>();
  const order = orderQuery.data;

  function closeSheet(): void {
    setSheetName(undefined);
  }

  return (
    <StackScreenLayout
      title={order ? `Order ${order.code}` : 'Order'}
      footer={
        order?.canFail ? (
          <View style={styles.actions}>
            <AppButton
              variant="outline"
              label="Fail order"
              isDisabled={!isOnline}
              onPress={() => setSheetName('fail')}
              style={styles.action}
            />
            {order.canReassign && (
              <AppButton
                label={order.courierId ? 'Reassign' : 'Assign'}
                isDisabled={!isOnline}
                onPress={() => setSheetName('reassign')}
                style={styles.action}
              />
            )}
          </View>
        ) : (
          order &&
          getCreditableCents(order) > 0 &&
          order.customerEmail !== null && (
            <AppButton
              variant="outline"
              icon="dollar-sign"
              label="Credit this order"
              isDisabled={!isOnline}
              onPress={() => setSheetName('credit')}
            />
          )
        )
      }
      onRefresh={orderQuery.refetch}>
      <QueryView query={orderQuery}>
        {loadedOrder => (
          <AdminOrderDetail order={loadedOrder} navigation={navigation} />
        )}
      </QueryView>
      {order && sheetName === 'reassign' && (
        <ReassignSheet order={order} onClose={closeSheet} />
      )}
      {order && sheetName === 'fail' && (
        <FailDeliverySheet
          order={order}
          onConfirm={reason =>
            failOrder.mutateAsync(reason).then(closeSheet, showErrorToast)
          }
          onClose={closeSheet}
        />
      )}
      {order && (
        <CreditSheet
          order={order}
          isVisible={sheetName === 'credit'}
          onClose={closeSheet}
        />
      )}
    </StackScreenLayout>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', gap: spacing.sm },
  action: { flex: 1 },
});
