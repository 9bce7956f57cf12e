import { type ReactElement, useState } from 'react';
import { AppText } from '@/components/base/AppText';
import { IconButton } from '@/components/base/IconButton';
import { SettingsRow } from '@/components/base/SettingsRow';
import { QueryView } from '@/components/feedback/QueryView';
import { AppButton } from '@/components/forms/AppButton';
import { ModalSheet } from '@/components/modals/ModalSheet';
import { useToday } from '@/hooks/useDays';
import { useOrderHistory } from '@/hooks/useHistory';
import { useOrder } from '@/hooks/useOrders';
import { OrderRow } from './OrderRow';

interface OrderSelectionProps {
  onSelect: (orderId: string) => void;
}

function OrderOptions({ onSelect }: OrderSelectionProps): ReactElement {
  const todayOrder = useToday().data?.order;
  const history = useOrderHistory();
  return (
    <QueryView query={history}>
      {pastOrders => {
        const orders = todayOrder
          ? [todayOrder, ...pastOrders.filter(({ id }) => id !== todayOrder.id)]
          : pastOrders;
        return (
          <>
            {orders.length === 0 && (
              <AppText color="textSecondary">
                You have no orders yet. Send your message without one.
              </AppText>
            )}
            {orders.map(order => (
              <OrderRow
                key={order.id}
                order={order}
                onPress={() => onSelect(order.id)}
              />
            ))}
            {history.hasNextPage && (
              <AppButton
                variant="outline"
                label="Show earlier orders"
                onPress={() => history.fetchNextPage()}
              />
            )}
          </>
        );
      }}
    </QueryView>
  );
}

export function AttachOrderButton({
  onSelect,
}: OrderSelectionProps): ReactElement {
  const [isVisible, setIsVisible] = useState(false);
  return (
    <>
      <IconButton
        icon="paperclip"
        label="Attach an order"
        color="textSecondary"
        onPress={() => setIsVisible(true)}
      />
      <ModalSheet
        isVisible={isVisible}
        title="Attach an order"
        onClose={() => setIsVisible(false)}>
        <OrderOptions
          onSelect={orderId => {
            setIsVisible(false);
            onSelect(orderId);
          }}
        />
      </ModalSheet>
    </>
  );
}

export function AttachedOrder({
  orderId,
  onRemove,
}: {
  orderId: string;
  onRemove: () => void;
}): ReactElement {
  const { data: order } = useOrder(orderId);
  return (
    <SettingsRow
      icon="shopping-bag"
      title={order ? `About order ${order.code}` : 'Order attached'}
      subtitle={order?.dish?.name}
      trailing={
        <IconButton
          icon="x"
          size={20}
          label="Remove order"
          color="textSecondary"
          onPress={onRemove}
        />
      }
    />
  );
}
