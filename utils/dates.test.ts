import '@/locales/i18n';

import { execFileSync } from 'node:child_process';

import {
  formatDate,
  formatDateRange,
  formatRelativeDate,
  formatRelativeTime,
  formatShortTimestamp,
} from './dates';

/** Jest's sandbox ignores changes to `process.env.TZ`, so the expression runs in a child process. */
function evaluateInTimeZone(timeZone: string, expression: string): string {
  const script = `const dates = require(${JSON.stringify(require.resolve('./dates'))}); ${expression}`;
  return execFileSync(process.execPath, ['--import', 'tsx', '--print', script], {
    env: { ...process.env, TZ: timeZone },
    encoding: 'utf8',
  }).trim();
}

beforeEach(() => jest.useFakeTimers({ now: new Date(2027, 0, 10, 12) }));
afterEach(() => jest.useRealTimers());

test('a date picked at midnight in Tokyo is displayed as the same day in Los Angeles', () => {
  const date = evaluateInTimeZone('Asia/Tokyo', 'dates.toDateString(new Date(2027, 2, 15, 0, 0))');
  const displayedDate = evaluateInTimeZone(
    'America/Los_Angeles',
    `dates.formatLongDate('${date}')`,
  );

  expect(date).toBe('2027-03-15');
  expect(displayedDate).toMatch(/^15 March/);
});

test('formatDate adds the year outside the current year', () => {
  expect(formatDate('2026-12-02')).toBe('2 Dec 2026');
});

test.each([
  ['2027-01-18', '2027-02-12', '18 Jan – 12 Feb'],
  ['2027-01-18', '2027-01-18', '18 Jan'],
  ['2027-11-01', '2028-02-12', '1 Nov 2027 – 12 Feb 2028'],
  ['2027-03-10', '2028-06-15', '10 Mar 2027 – 15 Jun 2028'],
  ['2026-11-01', '2027-02-12', '1 Nov 2026 – 12 Feb 2027'],
  ['2028-01-18', '2028-02-12', '18 Jan – 12 Feb 2028'],
])('formatDateRange formats %s to %s as "%s"', (startDate, endDate, expected) => {
  expect(formatDateRange(startDate, endDate)).toBe(expected);
});

test.each([
  ['2027-01-09', 'yesterday'],
  ['2027-01-10', 'today'],
  ['2027-01-19', 'in 9 days'],
  ['2027-02-12', 'in 5 weeks'],
  ['2026-10-10', '3 months ago'],
])('formatRelativeDate formats %s as "%s"', (date, expected) => {
  expect(formatRelativeDate(date)).toBe(expected);
});

test('formatRelativeTime returns "just now" when the server clock is slightly ahead', () => {
  expect(formatRelativeTime(new Date(2027, 0, 10, 12, 0, 20).toISOString())).toBe('just now');
});

test.each([
  [10, '09:24'],
  [8, 'Fri'],
  [2, '2 Jan'],
])('formatShortTimestamp formats a time on %i January as "%s"', (day, expected) => {
  expect(formatShortTimestamp(new Date(2027, 0, day, 9, 24).toISOString())).toBe(expected);
});
