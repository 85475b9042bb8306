import dayjs from 'dayjs';

/** Within this many months of today, a date is unambiguous without its year. */
const YEARLESS_MONTH_COUNT = 6;

export function formatCount(count: number, noun: 'deck' | 'slide' | 'thing'): string {
  return `${count} ${noun}${count === 1 ? '' : 's'}`;
}

/** Formats the ISO 8601 timestamp `updatedAt` relative to `now`, in the local time zone. */
export function formatLastEdited(updatedAt: string, now: Date): string {
  const editTime = dayjs(updatedAt);
  const currentTime = dayjs(now);
  const minuteCount = currentTime.diff(editTime, 'minute');

  if (minuteCount >= 1 && minuteCount < 60) return `${minuteCount} min ago`;
  if (minuteCount === 0 || editTime.isSame(currentTime, 'day')) {
    return minuteCount < 60 ? 'Just now' : `${currentTime.diff(editTime, 'hour')} hr ago`;
  }
  if (editTime.isSame(currentTime.subtract(1, 'day'), 'day')) return 'Yesterday';

  const isRecent = Math.abs(currentTime.diff(editTime, 'month')) < YEARLESS_MONTH_COUNT;
  return editTime.format(isRecent ? 'D MMM' : 'D MMM YYYY');
}
