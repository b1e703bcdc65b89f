// All functions write the device's local time. The interface is English, so month names are too.

const MONTH_NAMES = 'Jan Feb Mar Apr May Jun Jul Aug Sep Oct Nov Dec'.split(' ');

/** Returns "6 Jan". */
export function formatDayAndMonth(isoTime: string): string {
  const date = new Date(isoTime);
  return `${date.getDate()} ${MONTH_NAMES[date.getMonth()] ?? ''}`;
}

/** Returns "6 Jan 2027". */
export function formatDate(isoTime: string): string {
  return `${formatDayAndMonth(isoTime)} ${new Date(isoTime).getFullYear()}`;
}

/** Returns "14:32". */
export function formatTime(isoTime: string): string {
  const date = new Date(isoTime);
  return `${padToTwoDigits(date.getHours())}:${padToTwoDigits(date.getMinutes())}`;
}

/** Returns "6 Jan 2027, 14:32". */
export function formatDateTime(isoTime: string): string {
  return `${formatDate(isoTime)}, ${formatTime(isoTime)}`;
}

/** Returns "today" or "6 Jan 2027". */
export function formatRelativeDate(isoTime: string, now: Date): string {
  return new Date(isoTime).toDateString() === now.toDateString() ? 'today' : formatDate(isoTime);
}

/** Returns "20270106", for file names. */
export function formatCompactDate(date: Date): string {
  return `${date.getFullYear()}${padToTwoDigits(date.getMonth() + 1)}${padToTwoDigits(date.getDate())}`;
}

function padToTwoDigits(value: number): string {
  return String(value).padStart(2, '0');
}
