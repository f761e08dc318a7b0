import { daysBetween, type Day } from '../calendar/dates';

const UNLISTED_AFTER_DAYS = 3;

/** Whether the figures of others have run so far past a creator's own that the exports no longer list them. */
export function isLeftBehind(ownThrough: Day, othersThrough: Day | null): boolean {
  if (othersThrough === null || othersThrough <= ownThrough) return false;
  return daysBetween(ownThrough, othersThrough) >= UNLISTED_AFTER_DAYS;
}
