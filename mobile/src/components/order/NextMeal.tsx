import type { ReactNode } from 'react';
import { TitledSection } from '@/components/layout/TitledSection';
import { useWeek } from '@/hooks/useDays';
import { isSkippedOrCancelled } from '@/utils/orderState';
import { DayRow } from './DayRow';

/** Renders nothing when the week has no meal. */
export function NextMeal(): ReactNode {
  const day = useWeek().data?.days.find(
    ({ order }) => order && !isSkippedOrCancelled(order),
  );
  return (
    day && (
      <TitledSection title="Your next meal">
        <DayRow day={day} />
      </TitledSection>
    )
  );
}
