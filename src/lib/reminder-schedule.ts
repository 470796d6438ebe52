const MONDAY = 1;
const PREFERRED_LOCAL_HOUR = 9;
// One hour after the server starts to generate the week's sparks.
const EARLIEST_UTC_HOUR = 7;

function getNextEarliestInstant(now: Date): Date {
  const instant = new Date(now);
  instant.setUTCHours(EARLIEST_UTC_HOUR, 0, 0, 0);
  while (instant.getUTCDay() !== MONDAY || instant < now) {
    instant.setUTCDate(instant.getUTCDate() + 1);
  }
  return instant;
}

/**
 * Returns the local time of Monday's reminder: 09:00, or 07:00 UTC where that is later. It uses the
 * UTC offset of the Monday after `now`, since daylight saving time changes on weekends.
 */
export function getReminderTime(now: Date): { hour: number; minute: number } {
  const earliestMinutes = EARLIEST_UTC_HOUR * 60 - getNextEarliestInstant(now).getTimezoneOffset();
  const minutes = Math.max(PREFERRED_LOCAL_HOUR * 60, earliestMinutes);
  return { hour: Math.floor(minutes / 60), minute: minutes % 60 };
}
