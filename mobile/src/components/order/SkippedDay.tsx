import type { Order } from '@noonplate/contracts';
import { useNavigation } from '@react-navigation/native';
import { type ReactElement, type ReactNode, useState } from 'react';
import { AppText } from '@/components/base/AppText';
import { Card } from '@/components/base/Card';
import { DishSummaryRow } from '@/components/dish/DishSummaryRow';
import { EmptyView } from '@/components/feedback/EmptyView';
import { AppButton } from '@/components/forms/AppButton';
import { PauseNotice } from '@/components/schedule/PauseNotice';
import { SKIP_REASON_MESSAGES } from '@/constants/orderLabels';
import { useSetDateSkipped } from '@/hooks/useDays';
import { useIsOnline } from '@/hooks/useIsOnline';
import { useIsOrderOpen } from '@/hooks/useOrderDeadline';
import { useChangeOrder } from '@/hooks/useOrders';
import type { CustomerNavigation } from '@/navigation/customerRoutes';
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

function ReorderActions({ order, dayName }: SkippedDayProps): ReactNode {
  const navigation = useNavigation<CustomerNavigation>();
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const changeOrder = useChangeOrder(order.id, dismissToast);
  const setDateSkipped = useSetDateSkipped(order.date, dismissToast);
  const isOnline = useIsOnline();
  const { dish, skipReason } = order;

  if (skipReason === 'sold_out' && !order.hasAvailableDish) {
    return null;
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
          message={
            order.hasAvailableDish
              ? "The menu now has a dish that suits you. There's no charge unless you add it."
              : `${reason} There's no charge.`
          }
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
