import type { Order } from '@noonplate/contracts';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from '@/components/base/AppText';
import { DishSummaryRow } from '@/components/dish/DishSummaryRow';
import { Notice } from '@/components/feedback/Notice';
import { QueryView } from '@/components/feedback/QueryView';
import { AppButton } from '@/components/forms/AppButton';
import { StackScreenLayout } from '@/components/layout/StackScreenLayout';
import { AddressRow } from '@/components/order/AddressRow';
import { ChangeAddressRow } from '@/components/order/ChangeAddressRow';
import { PaymentSplit } from '@/components/order/PaymentSplit';
import { PaymentWarningNotice } from '@/components/order/PaymentWarningNotice';
import { PriceBreakdown } from '@/components/order/PriceBreakdown';
import { ERROR_MESSAGES } from '@/constants/errorMessages';
import { useToday } from '@/hooks/useDays';
import { useIsOnline } from '@/hooks/useIsOnline';
import { useIsOrderOpen } from '@/hooks/useOrderDeadline';
import { useChangeOrder, useCheckoutQuote, useOrder } from '@/hooks/useOrders';
import type { CustomerScreenProps } from '@/navigation/customerRoutes';
import { showToast } from '@/store/toasts';
import { spacing } from '@/theme';
import { formatCutoffTime } from '@/utils/cutoff';
import { formatLocalDate, formatRelativeDate } from '@/utils/localDate';
import { formatCount } from '@/utils/text';

function QuotedPayment({
  order,
  isToday,
}: {
  order: Order;
  isToday: boolean;
}): ReactElement {
  const quoteQuery = useCheckoutQuote(order);
  return (
    <QueryView query={quoteQuery}>
      {quote => (
        <>
          <PaymentSplit title="How you'll pay" split={quote} />
          {!isToday && quote.cardCents < quote.subtotalCents && (
            <AppText variant="caption" color="textSecondary">
              Earlier meals use your coins and wallet first, so your card may
              pay more of this one.
            </AppText>
          )}
        </>
      )}
    </QueryView>
  );
}

interface OrderCheckoutProps {
  order: Order;
  onBack: () => void;
}

function OrderCheckout({ order, onBack }: OrderCheckoutProps): ReactElement {
  const isOnline = useIsOnline();
  const isOpen = useIsOrderOpen(order);
  const { data: today } = useToday();
  const changeOrder = useChangeOrder(order.id, () =>
    showToast({ tone: 'success', message: 'Your meal is confirmed.' }),
  );
  // `isSuccess` keeps the title and button unchanged during the closing transition.
  const canConfirm =
    (isOpen && order.state !== 'confirmed') || changeOrder.isSuccess;
  const isToday = order.date === today?.date;
  const dateLabel = today
    ? formatRelativeDate(order.date, today.date)
    : formatLocalDate(order.date);

  return (
    <StackScreenLayout
      title={canConfirm ? 'Confirm your meal' : 'Your meal'}
      contentStyle={styles.content}
      footer={
        <>
          {isOpen ? (
            <AppText variant="caption" color="textSecondary" align="center">
              Nothing is charged until {formatCutoffTime(order)}
              {!isToday && ` on ${formatLocalDate(order.date, 'monthDay')}`}.
            </AppText>
          ) : (
            <Notice icon="lock" message={ERROR_MESSAGES.cutoff_passed} />
          )}
          {canConfirm ? (
            <AppButton
              label="Confirm meal"
              isLoading={changeOrder.isPending || changeOrder.isSuccess}
              isDisabled={!isOnline}
              onPress={() =>
                changeOrder.mutate({ type: 'confirm' }, { onSuccess: onBack })
              }
            />
          ) : (
            <AppButton variant="outline" label="Done" onPress={onBack} />
          )}
        </>
      }>
      {isOpen && <PaymentWarningNotice order={order} />}
      {order.dish && (
        <DishSummaryRow
          thumbnailUrl={order.dish.thumbnailUrl}
          title={order.dish.name}
          subtitle={`${dateLabel} · ${formatCount(order.quantity, 'meal')}`}
        />
      )}
      {isOpen ? (
        <ChangeAddressRow order={order} />
      ) : (
        <AddressRow address={order.address} />
      )}
      <PriceBreakdown order={order} />
      {isOpen && <QuotedPayment order={order} isToday={isToday} />}
    </StackScreenLayout>
  );
}

export function CheckoutScreen({
  navigation,
  route,
}: CustomerScreenProps<'Checkout'>): ReactElement {
  const orderQuery = useOrder(route.params.orderId);
  return orderQuery.data ? (
    <OrderCheckout order={orderQuery.data} onBack={() => navigation.goBack()} />
  ) : (
    <StackScreenLayout title="Your meal">
      <QueryView query={orderQuery}>{() => null}</QueryView>
    </StackScreenLayout>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.sm },
});
