import type { Order } from '@noonplate/contracts';
import type { ReactElement } from 'react';
import { AppText } from '@/components/base/AppText';
import { Card } from '@/components/base/Card';
import { EmptyView } from '@/components/feedback/EmptyView';
import { PauseNotice } from '@/components/schedule/PauseNotice';
import { useIsOrderOpen } from '@/hooks/useOrderDeadline';
import { formatCutoffTime } from '@/utils/cutoff';
import { ChangeAddressRow } from './ChangeAddressRow';
import { getNoMealLabel, getNoMealMessage } from './noMealLabels';
import { NextMeal } from './NextMeal';
import { SkippedDayActions } from './SkippedDayActions';

interface SkippedDayProps {
  order: Order;
  dayName: string;
}

/** A skipped or cancelled order. */
export function SkippedDay({ order, dayName }: SkippedDayProps): ReactElement {
  const isOpen = useIsOrderOpen(order);
  // The address selects the kitchen whose menu "Add a meal" lists.
  const isAddressEditable =
    order.skipReason === 'day_off' ||
    order.skipReason === 'paused' ||
    order.skipReason === 'metro_inactive';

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
        <>
          {isAddressEditable && <ChangeAddressRow order={order} />}
          <SkippedDayActions order={order} dayName={dayName} />
        </>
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
