import type { CourierOrder } from '@noonplate/contracts';
import type { ReactElement } from 'react';
import { Notice } from '@/components/feedback/Notice';
import { isAwaitingStart } from '@/utils/deliveryStates';
import { formatCount } from '@/utils/text';

interface TripDividerProps {
  tripNumber: number;
  runOrders: CourierOrder[];
}

export function TripDivider({
  tripNumber,
  runOrders,
}: TripDividerProps): ReactElement {
  const mealCount = runOrders
    .filter(order => order.tripNumber === tripNumber && isAwaitingStart(order))
    .reduce((sum, { quantity }) => sum + quantity, 0);
  return (
    <Notice
      icon="corner-up-left"
      title="Back to the kitchen"
      message={`Pick up ${formatCount(mealCount, 'meal')} for trip ${tripNumber}.`}
    />
  );
}
