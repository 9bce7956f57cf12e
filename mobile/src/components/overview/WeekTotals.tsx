import type { DailyTotal } from '@noonplate/contracts';
import { daysInWeek } from 'date-fns/constants';
import { type ReactElement, useState } from 'react';
import { TitledSection } from '@/components/layout/TitledSection';
import { TotalTiles } from './TotalTiles';

/** `days` holds two weeks, ending today. */
export function WeekTotals({ days }: { days: DailyTotal[] }): ReactElement {
  const [isCurrentWeek, setIsCurrentWeek] = useState(true);
  return (
    <TitledSection
      title={isCurrentWeek ? 'Last 7 days' : 'The 7 days before'}
      action={{
        label: isCurrentWeek ? 'Week before' : 'Last 7 days',
        onPress: () => setIsCurrentWeek(!isCurrentWeek),
      }}>
      <TotalTiles
        days={
          isCurrentWeek ? days.slice(-daysInWeek) : days.slice(0, -daysInWeek)
        }
      />
    </TitledSection>
  );
}
