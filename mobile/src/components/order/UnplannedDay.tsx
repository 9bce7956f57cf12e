import type { Today } from '@noonplate/contracts';
import { CUTOFF_LOCAL_TIME } from '@noonplate/contracts/constants';
import type { ReactElement } from 'react';
import { Card } from '@/components/base/Card';
import { EmptyView } from '@/components/feedback/EmptyView';
import { QueryView } from '@/components/feedback/QueryView';
import { AppButton } from '@/components/forms/AppButton';
import { useSetDateSkipped } from '@/hooks/useDays';
import { useIsOnline } from '@/hooks/useIsOnline';
import { useSchedule } from '@/hooks/useSchedule';
import { useHasTimePassed } from '@/hooks/useServerNow';
import { computeTimeOfDayMs } from '@/utils/cutoff';
import { formatLocalDate } from '@/utils/localDate';
import { computeFirstDeliveryDate } from '@/utils/schedule';
import { NextMeal } from './NextMeal';
import { UNPLANNED_LABEL } from './noMealLabels';
import { showSkipToast } from './showSkipToast';

interface UnplannedDayProps {
  date: string;
  dayName: string;
  today: Today;
}

export function UnplannedDay({
  date,
  dayName,
  today,
}: UnplannedDayProps): ReactElement {
  const isOnline = useIsOnline();
  const scheduleQuery = useSchedule();
  const unskipDate = useSetDateSkipped(date);
  const skipDate = useSetDateSkipped(date, () =>
    showSkipToast(dayName, () => unskipDate.mutate(false)),
  );
  const isToday = date === today.date;
  const isClosed =
    useHasTimePassed(computeTimeOfDayMs(today.dayEndsAt, CUTOFF_LOCAL_TIME)) &&
    isToday;

  return (
    <QueryView query={scheduleQuery}>
      {schedule =>
        date < schedule.startDate || isClosed ? (
          <>
            <Card padding="none">
              {date < schedule.startDate ? (
                <EmptyView
                  icon="sunrise"
                  title="You're all set"
                  message={`Your first delivery day is ${formatLocalDate(
                    computeFirstDeliveryDate(
                      schedule.startDate,
                      schedule.days.map(day => day.weekday),
                    ),
                  )}.`}
                />
              ) : (
                <EmptyView
                  icon="calendar"
                  title="No meal today"
                  message="Nothing was planned for today. There's no charge."
                />
              )}
            </Card>
            {isToday && <NextMeal />}
          </>
        ) : (
          <>
            <Card padding="none">
              <EmptyView
                {...UNPLANNED_LABEL}
                message="Your meal will appear here once it's picked. If you won't need one, you can skip it now."
              />
            </Card>
            <AppButton
              variant="outline"
              icon="skip-forward"
              label={`Skip ${dayName}`}
              isLoading={skipDate.isPending}
              isDisabled={!isOnline}
              onPress={() => skipDate.mutate(true)}
            />
          </>
        )
      }
    </QueryView>
  );
}
