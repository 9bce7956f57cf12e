import type { Dish, Order } from '@noonplate/contracts';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/base/AppText';
import { Icon } from '@/components/base/Icon';
import { DishSummaryRow } from '@/components/dish/DishSummaryRow';
import { AppButton } from '@/components/forms/AppButton';
import { PauseNotice } from '@/components/schedule/PauseNotice';
import { useIsOnline } from '@/hooks/useIsOnline';
import { useIsOrderOpen } from '@/hooks/useOrderDeadline';
import type { CustomerNavigation } from '@/navigation/customerRoutes';
import { spacing } from '@/theme';
import { formatCutoffTime } from '@/utils/cutoff';
import { isInProgress } from '@/utils/deliveryStates';
import { formatCents } from '@/utils/money';
import { AddressRow } from './AddressRow';
import { MealCard } from './MealCard';
import { NextMeal } from './NextMeal';
import { OrderActionTiles } from './OrderActionTiles';
import { OrderStateBadge } from './OrderStateBadge';
import { OrderStatus } from './OrderStatus';
import { PaymentSplit } from './PaymentSplit';
import { PaymentWarningNotice } from './PaymentWarningNotice';
import { QuantityRow } from './QuantityRow';

interface PlannedDayProps {
  order: Order;
  dish: Dish;
  dayName: string;
}

export function PlannedDay({
  order: cachedOrder,
  dish,
  dayName,
}: PlannedDayProps): ReactElement {
  const navigation = useNavigation<CustomerNavigation>();
  const isOnline = useIsOnline();
  const isOpen = useIsOrderOpen(cachedOrder);
  // Like the server, read a closed order that the cutoff job has not processed as locked.
  const order: Order =
    !isOpen && cachedOrder.paymentStatus === null
      ? { ...cachedOrder, state: 'locked' }
      : cachedOrder;
  const isConfirmed = order.state === 'confirmed';
  const cutoffTime = formatCutoffTime(order);
  const chargeTime =
    dayName === 'today' ? `at ${cutoffTime}` : `on ${dayName} at ${cutoffTime}`;

  if (order.state === 'failed' || order.isRecalled) {
    return (
      <>
        <OrderStatus order={order} />
        <DishSummaryRow
          thumbnailUrl={dish.thumbnailUrl}
          title={dish.name}
          subtitle={`Order ${order.code}`}
          badge={
            <OrderStateBadge
              state={order.state}
              isRecalled={order.isRecalled}
            />
          }
          trailing={<Icon name="chevron-right" color="textSecondary" />}
          onPress={() =>
            navigation.navigate('OrderDetail', { orderId: order.id })
          }
        />
        <PauseNotice reason="payment_failed" />
        <NextMeal />
      </>
    );
  }

  return (
    <>
      {isOpen ? (
        <PaymentWarningNotice order={order} />
      ) : (
        <OrderStatus order={order} />
      )}
      <View style={styles.meal}>
        <MealCard order={order} dish={dish} />
        <AddressRow address={order.address} />
        {isOpen && (
          <AppButton
            variant={isConfirmed ? 'outline' : 'filled'}
            label={isConfirmed ? 'Review payment' : 'Review and confirm'}
            isDisabled={!isOnline}
            onPress={() =>
              navigation.navigate('Checkout', { orderId: order.id })
            }
          />
        )}
      </View>
      {(isOpen || isInProgress(order)) && (
        <>
          <OrderActionTiles order={order} dayName={dayName} isOpen={isOpen} />
          <AppText variant="caption" color="textSecondary" align="center">
            {isOpen
              ? `We charge ${formatCents(order.subtotalCents)} ${chargeTime} unless you skip or cancel.`
              : `Changes closed at ${cutoffTime}.`}
          </AppText>
          {isOpen && <QuantityRow order={order} subtitle="This day only" />}
        </>
      )}
      {order.paymentStatus === 'paid' && (
        <PaymentSplit title="How you paid" split={order} />
      )}
      {order.state === 'delivered' && <NextMeal />}
    </>
  );
}

const styles = StyleSheet.create({
  meal: { gap: spacing.xs },
});
