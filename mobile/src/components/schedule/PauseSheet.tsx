import type { PauseRequest, Schedule, Today } from '@noonplate/contracts';
import { CUTOFF_LOCAL_TIME, LIMITS } from '@noonplate/contracts/constants';
import { type ReactElement, useState } from 'react';
import { ActivityIndicator } from 'react-native-paper';
import { SettingsRow } from '@/components/base/SettingsRow';
import { Notice } from '@/components/feedback/Notice';
import { AppButton } from '@/components/forms/AppButton';
import { ModalSheet } from '@/components/modals/ModalSheet';
import { useIsOnline } from '@/hooks/useIsOnline';
import { usePauseSchedule } from '@/hooks/useSchedule';
import { useHasTimePassed } from '@/hooks/useServerNow';
import { computeTimeOfDayMs } from '@/utils/cutoff';
import { getErrorMessage } from '@/utils/errors';
import { formatLocalDate, shiftLocalDate } from '@/utils/localDate';
import { formatPauseDates } from '@/utils/schedule';
import { type DateRange, DateRangeCalendar } from './DateRangeCalendar';

const PAUSE_PRESETS = [
  { icon: 'pause', title: '1 week', dayCount: 7 },
  { icon: 'pause', title: '2 weeks', dayCount: 14 },
  { icon: 'moon', title: 'Until I resume', dayCount: null },
] as const;

interface PauseSheetProps {
  today: Today;
  /** The pause that saving replaces. */
  pause: Schedule['pause'];
  onClose: () => void;
}

/** A later `date` extends a one-day range; any other starts a new range. */
function selectDate(range: DateRange | null, date: string): DateRange {
  return range && range.startDate === range.endDate && date > range.startDate
    ? { ...range, endDate: date }
    : { startDate: date, endDate: date };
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

function formatEndPrompt(range: DateRange | null): string {
  return range
    ? `Your plan starts again on ${formatLocalDate(shiftLocalDate(range.endDate, 1), 'short')}.`
    : 'Tap your last day away.';
}

export function PauseSheet({
  today,
  pause: currentPause,
  onClose,
}: PauseSheetProps): ReactElement {
  const isOnline = useIsOnline();
  const { mutate, isPending, variables, error } = usePauseSchedule();
  // The response updates `currentPause` before the sheet closes.
  const [pause] = useState(currentPause);
  const [isCalendarVisible, setIsCalendarVisible] = useState(false);
  const [range, setRange] = useState<DateRange | null>(null);
  const isTodayClosed = useHasTimePassed(
    today.order
      ? Date.parse(today.order.cutoffAt)
      : computeTimeOfDayMs(today.dayEndsAt, CUTOFF_LOCAL_TIME),
  );
  const hasStarted = pause !== null && pause.startDate <= today.date;
  const minDate = shiftLocalDate(
    today.date,
    isTodayClosed && !hasStarted ? 1 : 0,
  );
  const maxDate = shiftLocalDate(today.date, LIMITS.pauseHorizonDays);
  const startDate = pause && !hasStarted ? pause.startDate : minDate;
  const calendarPrompt = hasStarted
    ? formatEndPrompt(range)
    : formatRangePrompt(range);
  const presetPrompt = pause
    ? `Now: ${formatPauseDates(pause.startDate, pause.endDate)}`
    : `No meals and no charges, starting ${isTodayClosed ? 'tomorrow' : 'today'}.`;
  const submitPause = (request: PauseRequest): void =>
    mutate(request, { onSuccess: onClose });

  return (
    <ModalSheet
      isVisible
      title={pause ? 'Change your pause' : 'Pause meals'}
      subtitle={isCalendarVisible ? calendarPrompt : presetPrompt}
      isDismissible={!isPending}
      onClose={onClose}
      footer={
        isCalendarVisible && (
          <AppButton
            label="Pause these days"
            isDisabled={!isOnline || !range}
            isLoading={isPending}
            onPress={() => range && submitPause(range)}
          />
        )
      }>
      {error && <Notice tone="error" message={getErrorMessage(error)} />}
      {isCalendarVisible ? (
        <DateRangeCalendar
          minDate={minDate}
          maxDate={maxDate}
          range={range}
          onSelect={date =>
            setRange(
              hasStarted
                ? { startDate, endDate: date }
                : selectDate(range, date),
            )
          }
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
                  variables.endDate === endDate && (
                    <ActivityIndicator aria-label="Saving" />
                  )
                }
                isDisabled={
                  !isOnline || isPending || (endDate ?? startDate) > maxDate
                }
                onPress={() => submitPause({ startDate, endDate })}
              />
            );
          })}
          <SettingsRow
            icon="calendar"
            title={hasStarted ? 'Choose the last day' : 'Choose dates'}
            subtitle={
              hasStarted
                ? 'Come back earlier or later'
                : 'Your first and last day away'
            }
            isDisabled={isPending}
            onPress={() => setIsCalendarVisible(true)}
          />
        </>
      )}
    </ModalSheet>
  );
}
