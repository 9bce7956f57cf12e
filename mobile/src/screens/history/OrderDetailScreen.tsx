import type { Order } from '@noonplate/contracts';
import { type ReactElement, useState } from 'react';
import { Icon } from '@/components/base/Icon';
import { IconButton } from '@/components/base/IconButton';
import { DishDetailsSheet } from '@/components/dish/DishDetailsSheet';
import { DishSummaryRow } from '@/components/dish/DishSummaryRow';
import { QueryView } from '@/components/feedback/QueryView';
import { AppButton } from '@/components/forms/AppButton';
import { OrderOutcome } from '@/components/history/OrderOutcome';
import { ReorderSheet } from '@/components/history/ReorderSheet';
import { ScreenLayout } from '@/components/layout/ScreenLayout';
import { ScreenHeader } from '@/components/navigation/ScreenHeader';
import { AddressRow } from '@/components/order/AddressRow';
import { OrderStateBadge } from '@/components/order/OrderStateBadge';
import { PaymentSplit } from '@/components/order/PaymentSplit';
import { PriceBreakdown } from '@/components/order/PriceBreakdown';
import { useSetFavorite } from '@/hooks/useFavorites';
import { useCachedHistoryOrder } from '@/hooks/useHistory';
import { useIsOnline } from '@/hooks/useIsOnline';
import { useOrder } from '@/hooks/useOrders';
import type { CustomerScreenProps } from '@/navigation/customerRoutes';
import { showErrorToast } from '@/store/toasts';
import { formatLocalDate } from '@/utils/localDate';

function ReorderButton({ dishId }: { dishId: string }): ReactElement {
  const isOnline = useIsOnline();
  const setFavorite = useSetFavorite();
  return (
    <>
      <AppButton
        icon="heart"
        label="Reorder as favorite"
        isLoading={setFavorite.isPending}
        isDisabled={!isOnline}
        onPress={() =>
          setFavorite.mutate(
            { dishId, isFavorite: true },
            { onError: showErrorToast },
          )
        }
      />
      {setFavorite.isSuccess && (
        <ReorderSheet dishId={dishId} onClose={setFavorite.reset} />
      )}
    </>
  );
}

function OrderDetail({ order }: { order: Order }): ReactElement {
  const [isDishSheetVisible, setIsDishSheetVisible] = useState(false);
  const { dish } = order;
  return (
    <>
      {dish && (
        <>
          <DishSummaryRow
            thumbnailUrl={dish.thumbnailUrl}
            title={dish.name}
            subtitle={formatLocalDate(order.date, 'shortWithYear')}
            badge={
              <OrderStateBadge
                state={order.state}
                isRecalled={order.isRecalled}
              />
            }
            trailing={<Icon name="chevron-right" color="textSecondary" />}
            onPress={() => setIsDishSheetVisible(true)}
          />
          <DishDetailsSheet
            dish={dish}
            isVisible={isDishSheetVisible}
            onClose={() => setIsDishSheetVisible(false)}
          />
        </>
      )}
      <OrderOutcome order={order} />
      <AddressRow address={order.address} />
      {order.paymentStatus === 'paid' && (
        <>
          <PriceBreakdown order={order} />
          <PaymentSplit title="How you paid" split={order} />
        </>
      )}
    </>
  );
}

export function OrderDetailScreen({
  navigation,
  route,
}: CustomerScreenProps<'OrderDetail'>): ReactElement {
  const { orderId } = route.params;
  const cachedOrder = useCachedHistoryOrder(orderId);
  const { data: order = cachedOrder, error, refetch } = useOrder(orderId);
  return (
    <ScreenLayout
      header={
        <ScreenHeader
          title={order ? `Order ${order.code}` : 'Order'}
          onBack={() => navigation.goBack()}
          trailing={
            <IconButton
              icon="message-circle"
              label="Get help with this order"
              onPress={() => navigation.navigate('SupportThread', { orderId })}
            />
          }
        />
      }
      footer={
        order?.dish &&
        !order.isRecalled && <ReorderButton dishId={order.dish.id} />
      }
      onRefresh={refetch}>
      <QueryView query={{ data: order, error, refetch }}>
        {loadedOrder => <OrderDetail order={loadedOrder} />}
      </QueryView>
    </ScreenLayout>
  );
}
