function splitLocalTime(time: string): { clockTime: string; period: string } {
  const hour = Number(time.slice(0, 2));
  return {
    clockTime: `${hour % 12 || 12}${time.slice(2)}`,
    period: hour < 12 ? 'AM' : 'PM',
  };
}

/** "13:05" becomes "1:05 PM". */
export function formatLocalTime(time: string): string {
  const { clockTime, period } = splitLocalTime(time);
  return `${clockTime} ${period}`;
}

/** "12:00–1:00 PM", or "11:30 AM–12:30 PM" when the periods differ. */
export function formatTimeWindow(startTime: string, endTime: string): string {
  const start = splitLocalTime(startTime);
  const startText =
    start.period === splitLocalTime(endTime).period
      ? start.clockTime
      : formatLocalTime(startTime);
  return `${startText}–${formatLocalTime(endTime)}`;
}

/** Returns `instant` as HH:mm in `timeZone`. */
export function toLocalTime(instant: string, timeZone: string): string {
  return new Intl.DateTimeFormat('en-GB', {
    timeZone,
    hour: '2-digit',
    minute: '2-digit',
    hourCycle: 'h23',
  }).format(new Date(instant));
}
