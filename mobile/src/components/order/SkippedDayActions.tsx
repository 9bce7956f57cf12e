import type { Order } from '@noonplate/contracts';
import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';
import { DishSummaryRow } from '@/components/dish/DishSummaryRow';
import { AppButton } from '@/components/forms/AppButton';
import { useAddresses } from '@/hooks/useAddresses';
import { useSetDateSkipped } from '@/hooks/useDays';
import { useIsOnline } from '@/hooks/useIsOnline';
import { useChangeOrder } from '@/hooks/useOrders';
import { usePreferences } from '@/hooks/usePreferences';
import type { CustomerNavigation } from '@/navigation/customerRoutes';
import { dismissToast } from '@/store/toasts';
import { formatCents } from '@/utils/money';
import { formatCount } from '@/utils/text';
import { QuantityRow } from './QuantityRow';
import { SwapSheet } from './SwapSheet';

interface SkippedDayActionsProps {
  order: Order;
  dayName: string;
}

/** The ways to get a meal on a skipped or cancelled day that is still open. */
export function SkippedDayActions({
  order,
  dayName,
}: SkippedDayActionsProps): ReactNode {
  const navigation = useNavigation<CustomerNavigation>();
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const changeOrder = useChangeOrder(order.id, dismissToast);
  const setDateSkipped = useSetDateSkipped(order.date, dismissToast);
  const isOnline = useIsOnline();
  const { data: preferences } = usePreferences();
  const { data: addresses } = useAddresses();
  const { dish, skipReason } = order;
  const swapSheet = isSheetVisible && (
    <SwapSheet
      order={order}
      dayName={dayName}
      onClose={() => setIsSheetVisible(false)}
    />
  );

  if (
    skipReason === 'metro_inactive' &&
    !addresses?.find(({ id }) => id === order.addressId)?.isServed
  ) {
    return null;
  }
  if (skipReason === 'sold_out' && !order.hasAvailableDish) {
    // `sold_out` means that no dish has `quantity` portions left, so a smaller quantity may fit.
    const isHousehold =
      Math.max(order.quantity, preferences?.mealsPerDay ?? 1) > 1;
    return (
      <>
        {isHousehold && (
          <QuantityRow order={order} subtitle="Fewer may still be available" />
        )}
        <AppButton
          variant="outline"
          label="See what's left"
          isDisabled={!isOnline}
          onPress={() => setIsSheetVisible(true)}
        />
        {swapSheet}
      </>
    );
  }
  if (skipReason === 'no_safe_meal' && !order.hasAvailableDish) {
    return (
      <AppButton
        variant="outline"
        label="Review diet and dislikes"
        onPress={() => navigation.navigate('Preferences')}
      />
    );
  }
  if (!dish && skipReason === 'customer') {
    return (
      <AppButton
        label="Put this day back"
        isLoading={setDateSkipped.isPending}
        isDisabled={!isOnline}
        onPress={() => setDateSkipped.mutate(false)}
      />
    );
  }
  return (
    <>
      {dish && (
        <>
          <DishSummaryRow
            thumbnailUrl={dish.thumbnailUrl}
            title={dish.name}
            subtitle={`${formatCount(order.quantity, 'meal')} · ${formatCents(order.subtotalCents)}`}
          />
          <AppButton
            label="Order this meal"
            isLoading={changeOrder.isPending}
            isDisabled={!isOnline}
            onPress={() => changeOrder.mutate({ type: 'confirm' })}
          />
        </>
      )}
      <AppButton
        variant={dish ? 'outline' : 'filled'}
        label={dish ? 'Choose another dish' : 'Add a meal'}
        isDisabled={!isOnline}
        onPress={() => setIsSheetVisible(true)}
      />
      {swapSheet}
    </>
  );
}
