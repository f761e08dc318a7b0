import fc from 'fast-check';
import type { Creator } from '../../src/roster/api';
import { dayIn } from '../../src/calendar/dates';
import { creatorOf } from '../../src/roster/creator';
import { defaultTierFloors } from '../../src/tiers/ladder';

export const APRIL_10 = { month: '2027-04', today: '2027-04-10' };

/** A roster entry whose derived figures come from the real rules. By default, the tenth of April is running. */
export function creatorWith(given: Partial<Creator> = {}, period = APRIL_10): Creator {
  const facts = {
    id: given.handle ?? 'id',
    portalCreatorId: null,
    handle: 'handle',
    displayName: '',
    agentId: null,
    covered: false,
    status: 'active' as const,
    joinedOn: null,
    newSince: null,
    unlistedSince: given.unlisted ? (given.figuresThrough ?? '2027-04-03') : null,
    statedTier: given.tier ?? null,
    tierMove: null,
    diamonds: 10_000,
    liveMinutes: null,
    minutesAtClose: null,
    liveDays: null,
    openDays: null,
    figuresThrough: '2027-04-10',
    finishedThrough: '2027-04-09',
    diamondsAtClose: null,
    lastMonthDiamonds: null,
    recentDaily: null,
    quietDays: given.silent ? 3 : 0,
    target: 30_000,
    daysTarget: null,
    hoursTarget: null,
    carriedOver: false,
    neverLive: false,
    ...given,
  };
  const dates = {
    minutesThrough: facts.figuresThrough,
    minutesFinishedThrough: facts.finishedThrough,
    quietThrough: facts.finishedThrough,
  };
  return creatorOf(facts, { ...dates, ...facts }, period, defaultTierFloors('GB'));
}

/** Any creator in April with the period they are read in. Projections crowd around 90% and 100%. */
export const anyCreatorInPeriod = fc
  .record({
    id: fc.uuid(),
    displayName: fc.string({ unit: 'grapheme', maxLength: 6 }),
    agentId: fc.constantFrom(null, 'a', 'b'),
    tier: fc.constantFrom(null, '1', '2', '10'),
    status: fc.constantFrom('active' as const, 'active' as const, 'active' as const, 'left' as const),
    silent: fc.boolean(),
    target: fc.option(fc.integer({ min: 1, max: 1_000_000_000 }), { freq: 8 }),
    covered: fc.integer({ min: 0, max: 30 }),
    running: fc.boolean(),
    rate: fc.oneof(fc.constantFrom(0.896, 0.9, 0.996, 1), fc.double({ min: 0, max: 2, noNaN: true })),
    nudge: fc.integer({ min: -1, max: 1 }),
    closed: fc.double({ min: 0.7, max: 1, noNaN: true }),
    today: fc.constantFrom('2027-04-10', '2027-04-30', '2027-05-02'),
  })
  .map(({ covered, running, rate, nudge, closed, today, ...given }) => {
    const diamonds = Math.max(0, Math.round(((given.target ?? 1000) * rate * covered) / 30) + nudge);
    const finished = covered - Number(running);
    const period = { month: '2027-04', today };
    const figures = {
      diamonds: covered > 0 ? diamonds : null,
      figuresThrough: covered > 0 ? dayIn('2027-04', covered) : null,
      finishedThrough: finished > 0 ? dayIn('2027-04', finished) : null,
      diamondsAtClose: running && finished > 0 ? Math.floor(diamonds * closed) : null,
    };
    return { creator: creatorWith({ ...given, ...figures }, period), period };
  });
