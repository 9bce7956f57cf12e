import type { Order } from '@noonplate/contracts';
import { type ReactElement, useState } from 'react';
import { AppText } from '@/components/base/AppText';
import { Card } from '@/components/base/Card';
import { DishSummaryRow } from '@/components/dish/DishSummaryRow';
import { EmptyView } from '@/components/feedback/EmptyView';
import { AppButton } from '@/components/forms/AppButton';
import { SKIP_REASON_MESSAGES } from '@/constants/orderLabels';
import { useSetDateSkipped } from '@/hooks/useDays';
import { useIsOnline } from '@/hooks/useIsOnline';
import { useIsOrderOpen } from '@/hooks/useOrderDeadline';
import { useChangeOrder } from '@/hooks/useOrders';
import { dismissToast } from '@/store/toasts';
import { formatCutoffTime } from '@/utils/cutoff';
import { formatCents } from '@/utils/money';
import { formatCount } from '@/utils/text';
import { getNoMealLabel } from './noMealLabels';
import { NextMeal } from './NextMeal';
import { SwapSheet } from './SwapSheet';

interface SkippedDayProps {
  order: Order;
  dayName: string;
}

function ReorderActions({ order, dayName }: SkippedDayProps): ReactElement {
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const changeOrder = useChangeOrder(order.id, dismissToast);
  const setDateSkipped = useSetDateSkipped(order.date, dismissToast);
  const isOnline = useIsOnline();
  const { dish, skipReason } = order;
  const addLabel =
    skipReason === 'day_off' || skipReason === 'paused'
      ? 'Add a meal'
      : 'Check for a dish';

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
        label={dish ? 'Choose another dish' : addLabel}
        isDisabled={!isOnline}
        onPress={() => setIsSheetVisible(true)}
      />
      {isSheetVisible && (
        <SwapSheet
          order={order}
          dayName={dayName}
          onClose={() => setIsSheetVisible(false)}
        />
      )}
    </>
  );
}

/** A skipped or cancelled order. */
export function SkippedDay({ order, dayName }: SkippedDayProps): ReactElement {
  const isOpen = useIsOrderOpen(order);
  const reason = order.skipReason
    ? SKIP_REASON_MESSAGES[order.skipReason]
    : 'You canceled this order.';

  return (
    <>
      <Card padding="none">
        <EmptyView
          {...getNoMealLabel(order)}
          message={`${reason} There's no charge.`}
        />
      </Card>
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
