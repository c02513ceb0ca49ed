import { subHours } from 'date-fns/subHours';

/**
 * A monthly credit expires at midnight in Paris. Returns the date of the day before, without a
 * time, so that every time zone shows the same day.
 */
export function getLastValidDay(expiresAt: string): string {
  return subHours(expiresAt, 12).toISOString().slice(0, 10);
}
