import type { PauseRequest, Today } from '@noonplate/contracts';
import { CUTOFF_LOCAL_TIME, LIMITS } from '@noonplate/contracts/constants';
import { type ReactElement, useState } from 'react';
import { ActivityIndicator } from 'react-native-paper';
import { SettingsRow } from '@/components/base/SettingsRow';
import { Notice } from '@/components/feedback/Notice';
import { AppButton } from '@/components/forms/AppButton';
import { ModalSheet } from '@/components/modals/ModalSheet';
import { usePauseSchedule } from '@/hooks/useSchedule';
import { useHasTimePassed } from '@/hooks/useServerNow';
import { computeTimeOfDayMs } from '@/utils/cutoff';
import { getErrorMessage } from '@/utils/errors';
import { shiftLocalDate } from '@/utils/localDate';
import { formatPauseDates } from '@/utils/schedule';
import { type DateRange, DateRangeCalendar } from './DateRangeCalendar';

const PAUSE_PRESETS = [
  { icon: 'pause', title: '1 week', dayCount: 7 },
  { icon: 'pause', title: '2 weeks', dayCount: 14 },
  { icon: 'moon', title: 'Until I resume', dayCount: null },
] as const;

interface PauseSheetProps {
  today: Today;
  onClose: () => void;
}

function formatRangePrompt(range: DateRange | null): string {
  if (!range) {
    return 'Tap your first day away, then your last.';
  }
  const dates = formatPauseDates(range.startDate, range.endDate);
  return range.startDate === range.endDate
    ? `${dates}. Now tap your last day away.`
    : dates;
}

export function PauseSheet({ today, onClose }: PauseSheetProps): ReactElement {
  const { mutate, isPending, variables, error } = usePauseSchedule();
  const [isCalendarVisible, setIsCalendarVisible] = useState(false);
  const [range, setRange] = useState<DateRange | null>(null);
  const isTodayClosed = useHasTimePassed(
    today.order
      ? Date.parse(today.order.cutoffAt)
      : computeTimeOfDayMs(today.dayEndsAt, CUTOFF_LOCAL_TIME),
  );
  const startDate = shiftLocalDate(today.date, isTodayClosed ? 1 : 0);
  const submitPause = (request: PauseRequest): void =>
    mutate(request, { onSuccess: onClose });

  return (
    <ModalSheet
      isVisible
      title="Pause meals"
      subtitle={
        isCalendarVisible
          ? formatRangePrompt(range)
          : `No meals and no charges, starting ${isTodayClosed ? 'tomorrow' : 'today'}.`
      }
      isDismissible={!isPending}
      onClose={onClose}
      footer={
        isCalendarVisible && (
          <AppButton
            label="Pause these days"
            isDisabled={!range}
            isLoading={isPending}
            onPress={() => range && submitPause(range)}
          />
        )
      }>
      {error && <Notice tone="error" message={getErrorMessage(error)} />}
      {isCalendarVisible ? (
        <DateRangeCalendar
          minDate={startDate}
          maxDate={shiftLocalDate(today.date, LIMITS.pauseHorizonDays)}
          range={range}
          onChange={setRange}
        />
      ) : (
        <>
          {PAUSE_PRESETS.map(({ icon, title, dayCount }) => {
            const endDate = dayCount && shiftLocalDate(startDate, dayCount - 1);
            return (
              <SettingsRow
                key={title}
                icon={icon}
                title={title}
                subtitle={formatPauseDates(startDate, endDate)}
                trailing={
                  isPending &&
                  variables.endDate === endDate && <ActivityIndicator />
                }
                isDisabled={isPending}
                onPress={() => submitPause({ startDate, endDate })}
              />
            );
          })}
          <SettingsRow
            icon="calendar"
            title="Choose dates"
            subtitle="For a trip that starts later"
            isDisabled={isPending}
            onPress={() => setIsCalendarVisible(true)}
          />
        </>
      )}
    </ModalSheet>
  );
}
