export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

/** `durationMs` may be negative. */
export function addMilliseconds(instant: Date, durationMs: number): Date {
  return new Date(instant.getTime() + durationMs);
}

/** Returns the UTC date of `instant` as YYYY-MM-DD. */
export function formatUtcDate(instant: Date): string {
  return instant.toISOString().slice(0, 10);
}

/** Returns the date in UTC−12. Any earlier date is in the past everywhere on Earth. */
export function getEarliestCurrentDate(now: Date): string {
  return formatUtcDate(addMilliseconds(now, -12 * HOUR_MS));
}
