import type { Order } from '@noonplate/contracts';
import { LIMITS } from '@noonplate/contracts/constants';
import type { ReactElement } from 'react';
import { SettingsRow } from '@/components/base/SettingsRow';
import { Stepper } from '@/components/forms/Stepper';
import { useIsOnline } from '@/hooks/useIsOnline';
import { useChangeOrder } from '@/hooks/useOrders';
import { formatCents } from '@/utils/money';
import { formatCount } from '@/utils/text';

export function QuantityRow({ order }: { order: Order }): ReactElement {
  const isOnline = useIsOnline();
  const changeOrder = useChangeOrder(order.id);
  return (
    <SettingsRow
      icon="users"
      title={formatCount(order.quantity, 'meal')}
      subtitle={`${formatCents(order.unitPriceCents)} each`}
      trailing={
        <Stepper
          label="meals"
          value={order.quantity}
          {...LIMITS.quantity}
          isDisabled={!isOnline || changeOrder.isPending}
          onChange={quantity =>
            changeOrder.mutate({ type: 'quantity', quantity })
          }
        />
      }
    />
  );
}
