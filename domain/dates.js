export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

// Korea has no daylight saving time, so a fixed offset is exact.
const SEOUL_OFFSET_MS = 9 * HOUR_MS;

function formatUtcDate(timestampMs) {
  return new Date(timestampMs).toISOString().slice(0, 10);
}

/** Returns the calendar date in Asia/Seoul as YYYY-MM-DD. `now` is a Date. */
export function getSeoulDate(now) {
  return formatUtcDate(now.getTime() + SEOUL_OFFSET_MS);
}

export function addDays(date, dayCount) {
  return formatUtcDate(Date.parse(date) + dayCount * DAY_MS);
}

/** Accepts an existing YYYY-MM-DD date from 1900 through 2099. */
export function isCalendarDate(date) {
  const timestampMs = Date.parse(date);
  return (
    /^(?:19|20)/.test(date) && !Number.isNaN(timestampMs) && formatUtcDate(timestampMs) === date
  );
}
