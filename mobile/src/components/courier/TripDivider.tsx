import { formatLocalTime } from '@/utils/localTime';
import type { Stop } from '@/utils/stops';
import type { CourierOrder } from '@noonplate/contracts';
import type { ReactElement } from 'react';
import { Notice } from '@/components/feedback/Notice';
import { isAwaitingStart } from '@/utils/deliveryStates';
import { formatCount } from '@/utils/text';

interface TripDividerProps {
  /** The trip's first stop. */
  stop: Stop;
  runOrders: CourierOrder[];
}

export function TripDivider({
  stop: { tripNumber, orders },
  runOrders,
}: TripDividerProps): ReactElement {
  const mealCount = runOrders
    .filter(order => order.tripNumber === tripNumber && isAwaitingStart(order))
    .reduce((sum, { quantity }) => sum + quantity, 0);
  return (
    <Notice
      icon="shopping-bag"
      title={tripNumber === 1 ? 'Start at the kitchen' : 'Back to the kitchen'}
      message={`Pick up ${formatCount(mealCount, 'meal')} for trip ${tripNumber} at ${formatLocalTime(orders[0].pickupLocalTime)}.`}
    />
  );
}
