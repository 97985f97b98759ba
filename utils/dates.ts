import dayjs, { type Dayjs } from 'dayjs';
import relativeTime from 'dayjs/plugin/relativeTime';
import { t } from 'i18next';

dayjs.extend(relativeTime);

// A `date` parameter is a YYYY-MM-DD calendar date, which has no time zone. A `timestamp` parameter
// is an ISO 8601 instant, which is displayed in the device's time zone.

const DATE_FORMAT = 'YYYY-MM-DD';

/** Returns the calendar date that `localDate` has in the device's time zone. */
export function toDateString(localDate: Date): string {
  return dayjs(localDate).format(DATE_FORMAT);
}

/** Returns local midnight of `date`. `new Date(date)` would return UTC midnight. */
export function toLocalDate(date: string): Date {
  return dayjs(date).toDate();
}

export function getToday(): string {
  return toDateString(new Date());
}

export function addDays(date: string, dayCount: number): string {
  return dayjs(date).add(dayCount, 'day').format(DATE_FORMAT);
}

/** A day that the resulting month lacks becomes its last day. */
export function addMonths(date: string, monthCount: number): string {
  return dayjs(date).add(monthCount, 'month').format(DATE_FORMAT);
}

/** Counts calendar days from today. The result is negative for the past. */
export function getDaysUntil(dateOrTimestamp: string): number {
  return dayjs(dateOrTimestamp).startOf('day').diff(dayjs().startOf('day'), 'day');
}

function formatWithYearIfNeeded(day: Dayjs, format: string): string {
  return day.format(day.isSame(dayjs(), 'year') ? format : `${format} YYYY`);
}

/** "18 Jan", or "18 Jan 2031" outside the current year. */
export function formatDate(dateOrTimestamp: string): string {
  return formatWithYearIfNeeded(dayjs(dateOrTimestamp), 'D MMM');
}

/** "18 January", or "18 January 2031" outside the current year. */
export function formatLongDate(dateOrTimestamp: string): string {
  return formatWithYearIfNeeded(dayjs(dateOrTimestamp), 'D MMMM');
}

/** "18 January 2027", for text that is read outside the app. */
export function formatFullDate(dateOrTimestamp: string): string {
  return dayjs(dateOrTimestamp).format('D MMMM YYYY');
}

/** "18 Jan – 12 Feb". A year that both dates share appears at most once; different years both appear. */
export function formatDateRange(startDate: string, endDate: string): string {
  if (startDate === endDate) return formatDate(endDate);
  const [start, end] = [dayjs(startDate), dayjs(endDate)];
  return start.isSame(end, 'year')
    ? `${start.format('D MMM')} – ${formatDate(endDate)}`
    : `${start.format('D MMM YYYY')} – ${end.format('D MMM YYYY')}`;
}

/** "today", "tomorrow", "in 5 days", "in 5 weeks", "3 months ago". */
export function formatRelativeDate(dateOrTimestamp: string): string {
  const dayCount = getDaysUntil(dateOrTimestamp);
  if (dayCount === 0) return t('common:dates.today');
  if (dayCount === 1) return t('common:dates.tomorrow');
  if (dayCount === -1) return t('common:dates.yesterday');

  const distance = Math.abs(dayCount);
  if (distance >= 14 && distance < 60) {
    const count = Math.round(distance / 7);
    return t(dayCount > 0 ? 'common:dates.inWeeks' : 'common:dates.weeksAgo', { count });
  }
  return dayjs(dateOrTimestamp).startOf('day').from(dayjs().startOf('day'));
}

/** "5 minutes ago", "in 2 hours". */
export function formatRelativeTime(timestamp: string): string {
  // A device clock that is behind the server's would otherwise put a new item in the future.
  if (Math.abs(dayjs().diff(timestamp, 'second')) < 60) return t('common:dates.justNow');
  return dayjs(timestamp).fromNow();
}

/** "in a minute", "in 12 minutes", "in 5 hours". */
export function formatDelay(delaySeconds: number): string {
  const now = dayjs();
  return now.add(Math.ceil(delaySeconds / 60), 'minute').from(now);
}

/** "09:24". */
export function formatTime(timestamp: string): string {
  return dayjs(timestamp).format('HH:mm');
}

/** For list rows: "09:24" today, "Fri" in the last six days, otherwise "2 Dec". */
export function formatShortTimestamp(timestamp: string): string {
  const ageInDays = -getDaysUntil(timestamp);
  if (ageInDays <= 0) return formatTime(timestamp);
  return ageInDays < 7 ? dayjs(timestamp).format('ddd') : formatDate(timestamp);
}
