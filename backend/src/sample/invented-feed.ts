import { daysFrom, utcDay, type Day } from '@agency/core/calendar/dates';
import type { FeedPage } from '@agency/core/portal/feed';
import { handleOn, type InventedCreator } from './invented-creators';
import { inventedDay } from './invented-days';

/** A roster's days from `from` up to `now`, as one page of the portal's feed. */
export function inventedFeed(roster: readonly InventedCreator[], from: Day, now: Date): FeedPage {
  const today = utcDay(now.getTime());
  const days = daysFrom(from, today);
  const creators = roster
    .filter(({ joinedOn }) => joinedOn <= today)
    .map((creator): FeedPage['creators'][number] => {
      const { id, displayName, manager, group, joinedOn, leftOn } = creator;
      return {
        ...{ id, handle: handleOn(creator, today), displayName, manager, group, joinedOn },
        status: leftOn !== null && leftOn <= today ? 'left' : 'active',
        days: days
          .filter((date) => date >= joinedOn || creator.returning)
          .map((date) => ({ date, ...inventedDay(creator, date, now.getTime()) })),
      };
    });
  return { asOf: now.toISOString(), creators, next: null };
}
