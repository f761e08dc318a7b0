import { z } from 'zod';
import { day, text } from '../contract/fields';
import { dayOfMonth, daysFrom, monthOf, utcDay, type Day } from '../calendar/dates';
import { TIER_MOVES } from '../figures/readings';
import { LONGEST_NAME, MOST_IN_MONTH, type DatedTotals, type SourceFigures } from '../imports/source-figures';

const name = text(LONGEST_NAME).min(1);

const feedCreator = z.object({
  id: name,
  handle: name,
  displayName: name.nullish(),
  manager: name.nullish(),
  group: name.nullish(),
  joinedOn: day.nullish(),
  status: z.enum(['active', 'left']),
  days: z.array(
    z.object({
      date: z.string(),
      diamonds: z.int().min(0).max(MOST_IN_MONTH.diamonds),
      liveMinutes: z.int().min(0).max(MOST_IN_MONTH.liveMinutes),
      validDay: z.boolean(),
      tier: name.nullish(),
      tierMove: z.enum(TIER_MOVES).nullish(),
    }),
  ),
});

/** One page of the portal's feed, as docs/portal-connector.md describes it. */
export const feedPage = z.object({
  asOf: z.iso.datetime({ offset: true }),
  creators: z.array(feedCreator),
  next: z.string().min(1).max(2000).nullable(),
});
export type FeedPage = z.infer<typeof feedPage>;

/** A day that is left out is unknown, never zero, so that month's totals stop before it. */
function runningTotals(creator: FeedPage['creators'][number], days: readonly Day[]): DatedTotals[] {
  const stated = new Map(creator.days.map((figures) => [figures.date, figures]));
  const totals: DatedTotals[] = [];
  let sum: { diamonds: number; liveMinutes: number; liveDays: number } | null = null;
  for (const through of days) {
    if (dayOfMonth(through) === 1) sum = { diamonds: 0, liveMinutes: 0, liveDays: 0 };
    const figures = stated.get(through);
    if (!figures && through >= (creator.joinedOn ?? '')) sum = null;
    if (!figures || !sum) continue;
    sum.diamonds += figures.diamonds;
    sum.liveMinutes += figures.liveMinutes;
    sum.liveDays += Number(figures.validDay);
    if (sum.diamonds > MOST_IN_MONTH.diamonds) {
      throw new RangeError(`${creator.handle} has more diamonds in ${monthOf(through)} than can be held`);
    }
    const { diamonds, liveMinutes, liveDays } = sum;
    totals.push({
      through,
      diamonds,
      liveMinutes,
      liveDays,
      tier: figures.tier ?? null,
      tierMove: figures.tierMove ?? null,
    });
  }
  return totals;
}

/** `from` is the 1st of a month. Days after the page was taken say nothing, and are ignored. */
export function figuresOfPage(page: FeedPage, from: Day, now: number): SourceFigures {
  const takenAt = Math.min(Date.parse(page.asOf), now);
  const through = utcDay(takenAt);
  const days = daysFrom(from, through);
  const listings = page.creators.map((creator, index) => ({
    row: index + 1,
    portalCreatorId: creator.id,
    handle: creator.handle.replace(/^@(?=.)/, ''),
    displayName: creator.displayName ?? null,
    joinedOn: creator.joinedOn ?? null,
    manager: creator.manager ?? null,
    group: creator.group ?? null,
    left: creator.status === 'left',
    totals: runningTotals(creator, days),
    lastMonth: null,
  }));
  return { source: 'portal', takenAt, dated: true, from, through, listings };
}
