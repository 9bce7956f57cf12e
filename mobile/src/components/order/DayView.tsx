import type { Day, Today } from '@noonplate/contracts';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/base/AppText';
import { spacing } from '@/theme';
import { formatLocalDate } from '@/utils/localDate';
import { isSkippedOrCancelled } from '@/utils/orderState';
import { CutoffCountdown } from './CutoffCountdown';
import { PlannedDay } from './PlannedDay';
import { SkippedDay } from './SkippedDay';
import { UnplannedDay } from './UnplannedDay';

interface DayContentProps {
  day: Day;
  today: Today;
}

function DayContent({
  day: { date, order },
  today,
}: DayContentProps): ReactElement {
  const dayName =
    date === today.date ? 'today' : formatLocalDate(date, 'weekday');
  if (!order) {
    return <UnplannedDay date={date} dayName={dayName} today={today} />;
  }
  if (!order.dish || isSkippedOrCancelled(order)) {
    return <SkippedDay order={order} dayName={dayName} />;
  }
  return <PlannedDay order={order} dish={order.dish} dayName={dayName} />;
}

/** One date's heading, meal and actions. */
export function DayView({
  title,
  day,
  today,
}: DayContentProps & { title: string }): ReactElement {
  return (
    <>
      <View style={styles.heading}>
        <View>
          <AppText role="heading" variant="heading">
            {title}
          </AppText>
          <AppText color="textSecondary">{formatLocalDate(day.date)}</AppText>
        </View>
        {day.order && <CutoffCountdown order={day.order} />}
      </View>
      <DayContent key={day.date} day={day} today={today} />
    </>
  );
}

const styles = StyleSheet.create({
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.sm,
  },
});
