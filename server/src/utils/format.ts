// US English formats for the text of notifications and mail.
const moneyFormat = new Intl.NumberFormat('en-US', {
  style: 'currency',
  currency: 'USD',
});
const dateFormat = new Intl.DateTimeFormat('en-US', {
  weekday: 'long',
  month: 'long',
  day: 'numeric',
  timeZone: 'UTC',
});
const weekdayFormat = new Intl.DateTimeFormat('en-US', {
  weekday: 'long',
  timeZone: 'UTC',
});
const timeFormat = new Intl.DateTimeFormat('en-US', {
  timeStyle: 'short',
  timeZone: 'UTC',
});
const listFormat = new Intl.ListFormat('en-US');

export function formatMoney(cents: number): string {
  return moneyFormat.format(cents / 100);
}

export function formatDate(date: string): string {
  return dateFormat.format(new Date(date));
}

export function formatWeekday(date: string): string {
  return weekdayFormat.format(new Date(date));
}

export function formatLocalTime(localTime: string): string {
  return timeFormat.format(new Date(`1970-01-01T${localTime}Z`));
}

export function formatList(items: string[]): string {
  return listFormat.format(items);
}
