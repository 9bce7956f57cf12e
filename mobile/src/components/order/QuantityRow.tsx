import type { Order } from '@noonplate/contracts';
import { LIMITS } from '@noonplate/contracts/constants';
import type { ReactElement } from 'react';
import { SettingsRow } from '@/components/base/SettingsRow';
import { Stepper } from '@/components/forms/Stepper';
import { useIsOnline } from '@/hooks/useIsOnline';
import { useChangeOrder } from '@/hooks/useOrders';
import { showToast } from '@/store/toasts';
import { hasErrorCode } from '@/utils/errors';
import { formatCount } from '@/utils/text';

export function QuantityRow({
  order,
  subtitle,
}: {
  order: Order;
  subtitle: string;
}): ReactElement {
  const isOnline = useIsOnline();
  const changeOrder = useChangeOrder(order.id);

  function changeQuantity(quantity: number): void {
    changeOrder.mutate(
      { type: 'quantity', quantity },
      {
        onError: error => {
          // Replaces the general toast, which asks for another dish.
          if (hasErrorCode(error, 'sold_out')) {
            showToast({
              tone: 'error',
              message: `There's no more of this dish. You keep your ${formatCount(order.quantity, 'meal')}.`,
            });
          }
        },
      },
    );
  }

  return (
    <SettingsRow
      icon="users"
      title={formatCount(order.quantity, 'meal')}
      subtitle={subtitle}
      trailing={
        <Stepper
          label="meals"
          value={order.quantity}
          {...LIMITS.quantity}
          isDisabled={!isOnline || changeOrder.isPending}
          onChange={changeQuantity}
        />
      }
    />
  );
}
