import type { ReactNode } from 'react';
import { Notice } from '@/components/feedback/Notice';
import { PrintLabelsButton } from '@/components/kitchen/PrintLabelsButton';
import { useKitchenDay } from '@/hooks/useKitchen';

/** Follows an edit of the label text, while paid portions of the dish are in the kitchen. */
export function ReprintNotice({ dishId }: { dishId: string }): ReactNode {
  const { data: day } = useKitchenDay();
  const dish = day?.items.find(item => item.dishId === dishId);
  if (!day || !dish?.unsentPortionCount) {
    return null;
  }
  return (
    <>
      <Notice
        tone="warning"
        title="Today's labels have changed"
        message="Replace any that you already printed for this dish."
      />
      <PrintLabelsButton
        date={day.date}
        dishId={dishId}
        labelCount={dish.portionCount}
      />
    </>
  );
}
