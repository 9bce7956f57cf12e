import type { CourierOrder } from '@noonplate/contracts';
import type { ReactElement } from 'react';
import { Notice } from '@/components/feedback/Notice';
import { isAwaitingStart } from '@/utils/deliveryStates';
import { formatLocalTime } from '@/utils/localTime';
import { countMeals, type Stop } from '@/utils/stops';
import { formatCount } from '@/utils/text';

interface TripDividerProps {
  /** The trip's first stop. */
  stop: Stop;
  runOrders: CourierOrder[];
  onOpenTrip: (tripNumber: number) => void;
}

export function TripDivider({
  stop: { tripNumber, orders },
  runOrders,
  onOpenTrip,
}: TripDividerProps): ReactElement {
  const mealCount = countMeals(
    runOrders.filter(
      order => order.tripNumber === tripNumber && isAwaitingStart(order),
    ),
  );
  return (
    <Notice
      icon="shopping-bag"
      title={tripNumber === 1 ? 'Start at the kitchen' : 'Back to the kitchen'}
      message={`Pick up ${formatCount(mealCount, 'meal')} for trip ${tripNumber} at ${formatLocalTime(orders[0].pickupLocalTime)}.`}
      action={{ label: 'See list', onPress: () => onOpenTrip(tripNumber) }}
    />
  );
}
