import type { Order } from '@noonplate/contracts';
import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { AppText } from '@/components/base/AppText';
import { Card } from '@/components/base/Card';
import { DishSummaryRow } from '@/components/dish/DishSummaryRow';
import { EmptyView } from '@/components/feedback/EmptyView';
import { AppButton } from '@/components/forms/AppButton';
import { PauseNotice } from '@/components/schedule/PauseNotice';
import { useSetDateSkipped } from '@/hooks/useDays';
import { useIsOnline } from '@/hooks/useIsOnline';
import { useIsOrderOpen } from '@/hooks/useOrderDeadline';
import { useChangeOrder } from '@/hooks/useOrders';
import { usePreferences } from '@/hooks/usePreferences';
import type { CustomerNavigation } from '@/navigation/customerRoutes';
import { dismissToast } from '@/store/toasts';
import { formatCutoffTime } from '@/utils/cutoff';
import { formatCents } from '@/utils/money';
import { formatCount } from '@/utils/text';
import { getNoMealLabel, getNoMealMessage } from './noMealLabels';
import { NextMeal } from './NextMeal';
import { QuantityRow } from './QuantityRow';
import { SwapSheet } from './SwapSheet';

interface SkippedDayProps {
  order: Order;
  dayName: string;
}

function ReorderActions({ order, dayName }: SkippedDayProps): ReactElement {
  const navigation = useNavigation<CustomerNavigation>();
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const changeOrder = useChangeOrder(order.id, dismissToast);
  const setDateSkipped = useSetDateSkipped(order.date, dismissToast);
  const isOnline = useIsOnline();
  const { data: preferences } = usePreferences();
  const { dish, skipReason } = order;
  const swapSheet = isSheetVisible && (
    <SwapSheet
      order={order}
      dayName={dayName}
      onClose={() => setIsSheetVisible(false)}
    />
  );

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

/** A skipped or cancelled order. */
export function SkippedDay({ order, dayName }: SkippedDayProps): ReactElement {
  const isOpen = useIsOrderOpen(order);

  return (
    <>
      <Card padding="none">
        <EmptyView
          {...getNoMealLabel(order)}
          message={getNoMealMessage(order)}
        />
      </Card>
      {order.skipReason === 'paused' && <PauseNotice />}
      {isOpen ? (
        <ReorderActions order={order} dayName={dayName} />
      ) : (
        <>
          <AppText variant="caption" color="textSecondary" align="center">
            Ordering closed at {formatCutoffTime(order)}.
          </AppText>
          <NextMeal />
        </>
      )}
    </>
  );
}
