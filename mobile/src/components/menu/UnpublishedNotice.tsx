import type { MenuCalendar } from '@noonplate/contracts';
import { PLANNING_DAY_COUNT } from '@noonplate/contracts/constants';
import type { ReactNode } from 'react';
import { Notice } from '@/components/feedback/Notice';
import { formatLocalDate } from '@/utils/localDate';
import { formatCount } from '@/utils/text';

interface UnpublishedNoticeProps {
  calendar: MenuCalendar;
  selectedDate: string;
  onSelect: (date: string) => void;
}

export function UnpublishedNotice({
  calendar,
  selectedDate,
  onSelect,
}: UnpublishedNoticeProps): ReactNode {
  const dates = calendar.days
    .slice(1, PLANNING_DAY_COUNT + 1)
    .filter(day => day.dishCount === 0)
    .map(day => day.date);
  // The selected date has its own empty state.
  const nextDate = dates.find(date => date !== selectedDate);
  return (
    nextDate !== undefined && (
      <Notice
        tone="warning"
        icon="calendar"
        title={`${formatCount(dates.length, 'day')} without a menu`}
        message={`No meals are planned for ${dates.map(date => formatLocalDate(date, 'short')).join(' · ')}.`}
        action={{ label: 'Open', onPress: () => onSelect(nextDate) }}
      />
    )
  );
}
