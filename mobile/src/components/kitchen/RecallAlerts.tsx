import type { KitchenDish } from '@noonplate/contracts';
import type { ReactNode } from 'react';
import { Notice } from '@/components/feedback/Notice';

/** One alert, which cannot be dismissed, for each of `dishes` with recalled orders. */
export function RecallAlerts({ dishes }: { dishes: KitchenDish[] }): ReactNode {
  return dishes
    .filter(dish => dish.recalledOrderCodes.length > 0)
    .map(({ dishId, name, recalledOrderCodes: codes }) => (
      <Notice
        key={dishId}
        tone="error"
        icon="alert-octagon"
        title={`Don't send ${codes.length === 1 ? 'order' : 'orders'} ${codes.join(', ')}`}
        message={`${codes.length === 1 ? 'This customer is' : 'These customers are'} allergic to something in ${name}. Pull anything already packed. We've told and refunded them.`}
      />
    ));
}
