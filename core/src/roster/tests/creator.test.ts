import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { anyCreatorInPeriod, APRIL_10, creatorWith } from '../../../tests/support/creators';
import { dayIn } from '../../calendar/dates';
import { chanceWordOf, tenthsOf } from '../../pace/chance';
import { withTargets } from '../creator';
import { progressMessageOf } from '../progress-message';
import { goalPaceOf, summaryOf } from '../summary';
import { tierAimsOf } from '../tier-aim';

const through = (day) => ({ figuresThrough: dayIn('2027-04', day), finishedThrough: dayIn('2027-04', day) });
const APRIL_26 = { month: '2027-04', today: '2027-04-26' };

describe('a new creator', () => {
  const newSince = '2027-04-21';

  test('is projected over their own days', () => {
    const creator = creatorWith({ newSince, diamonds: 5000, target: 10_000, ...through(25) }, APRIL_26);
    expect(creator).toMatchObject({ projected: 10_000, pace: 'on_pace', requiredDaily: 1000, atRisk: false });
  });

  test('is too early until one of their own days has finished, and has no odds before three', () => {
    const firstDay = { figuresThrough: newSince, finishedThrough: '2027-04-20', diamondsAtClose: 0 };
    expect(creatorWith({ newSince, diamonds: 10, ...firstDay }, APRIL_26).pace).toBe('too_early');
    expect(creatorWith({ newSince, ...through(22) }, APRIL_26).chance).toBeNull();
    expect(creatorWith({ newSince, ...through(23) }, APRIL_26).chance).toBeGreaterThan(0);
  });
});

test('one who is unlisted is judged as a leaver', () => {
  const given = { unlisted: true, diamonds: 30_000, target: 100_000, quietDays: 3, ...through(3) };
  expect(creatorWith(given, APRIL_26)).toMatchObject({
    projected: 30_000,
    pace: 'missed',
    requiredDaily: null,
    atRisk: false,
    chance: 0,
  });
});

describe('tier distance', () => {
  test.each([
    [{ diamonds: 95_352 }, [0, 4648, 2, false]],
    [{ diamonds: 100_000 }, [0, 100_000, 3, true]],
    [{ diamonds: 50_000, lastMonthDiamonds: 250_000 }, [150_000, 250_000, 4, false]],
    [{ diamonds: 50_000, lastMonthDiamonds: 0, tier: '2' }, [50_000, 150_000, 3, false]],
    [{ diamonds: 50_000, lastMonthDiamonds: 100_000, tier: 'Gold' }, [50_000, 150_000, 3, false]],
    [{ diamonds: 50_000, tierMove: 'ranked_up' }, [0, 50_000, 2, true]],
    [{ diamonds: 1, lastMonthDiamonds: 6_000_000 }, [4_999_999, null, null, false]],
    [{ diamonds: null, lastMonthDiamonds: 250_000 }, [null, null, null, false]],
  ])('of %j is %j', (given, expected) => {
    const { toKeepTier, toNextTier, nextTier, rankedUp } = creatorWith(given);
    expect([toKeepTier, toNextTier, nextTier, rankedUp]).toEqual(expected);
  });

  test('has a daily pace of its own, also once the target is reached', () => {
    const creator = creatorWith({ diamonds: 95_352, ...through(25) }, APRIL_26);
    expect(creator.requiredDaily).toBe(0);
    expect(tierAimsOf(creator, APRIL_26)).toMatchObject([{ kind: 'next', tier: '2', requiredDaily: 930 }]);
  });
});

test.each([
  [{ daysTarget: null, liveDays: 7 }, null],
  [{ liveDays: null }, null],
  [{ liveDays: 8, openDays: 0 }, 'reached'],
  [{ liveDays: 5, openDays: 3 }, 'possible'],
  [{ liveDays: 5, openDays: 2 }, 'out_of_reach'],
  [{ liveDays: 5, openDays: 9, status: 'left' }, 'out_of_reach'],
])('against 8 valid days, %j is %s', (given, daysPace) => {
  expect(creatorWith({ daysTarget: 8, ...given }).daysPace).toBe(daysPace);
});

test('hours are judged by the same rule as diamonds', () => {
  fc.assert(
    fc.property(
      anyCreatorInPeriod,
      fc.integer({ min: 1, max: 100 }),
      fc.nat(6000),
      (one, hoursTarget, total) => {
        const amount = one.creator.diamonds === null ? null : total;
        const alike = {
          diamonds: amount,
          liveMinutes: amount,
          diamondsAtClose: null,
          target: hoursTarget * 60,
        };
        const creator = creatorWith({ ...one.creator, ...alike, hoursTarget }, one.period);
        expect(creator.hoursPace).toBe(creator.pace);
      },
    ),
  );
});

test('hours that later exports left out are judged as of their own last day', () => {
  const time = { liveMinutes: 300, minutesThrough: '2027-04-05', minutesFinishedThrough: '2027-04-05' };
  expect(creatorWith({ hoursTarget: 30, ...time, ...through(25) }, APRIL_26).hoursPace).toBe('on_pace');
});

describe('the odds', () => {
  const chance = (given) => creatorWith({ diamonds: 50_000, ...through(15), ...given }).chance;

  test('are in words as real months bore out', () => {
    const words = [60_000, 100_000, 200_000].map((target) => chanceWordOf(chance({ target })));
    expect(words).toEqual(['likely', 'possible', 'unlikely']);
  });

  test('fall with silence and rise with a good week', () => {
    const usual = chance({ target: 100_000 });
    expect(chance({ target: 100_000, quietDays: 5 })).toBeLessThan(usual);
    expect(chance({ target: 100_000, recentDaily: 6000 })).toBeGreaterThan(usual);
  });

  test('are certain only once the month has decided, and never rise with the target', () => {
    fc.assert(
      fc.property(anyCreatorInPeriod, fc.nat(1_000_000), ({ creator, period }, more) => {
        fc.pre(creator.chance !== null);
        expect([creator.chance === 1, creator.chance === 0]).toEqual([
          creator.pace === 'reached',
          creator.pace === 'missed',
        ]);
        const harder = withTargets(creator, { target: creator.target + more }, period);
        expect(harder.chance).toBeLessThanOrEqual(creator.chance);
      }),
      { numRuns: 300 },
    );
  });

  test('in tenths never contradict the word beside them', () => {
    expect([0.04, 0.19, 0.2, 0.44, 0.59, 0.6, 0.96].map(tenthsOf)).toEqual([0, 1, 2, 4, 5, 6, 10]);
  });
});

test.each([
  [{}, 'progress'],
  [{ diamonds: 44_570, target: 625_000 }, 'steady'],
  [
    { figuresThrough: '2027-04-01', finishedThrough: null, lastMonthDiamonds: 133_000, target: 830_000 },
    'no_figures',
  ],
  [{ diamonds: 30_000 }, 'reached'],
  [{ target: null }, 'plain'],
  [{ unlisted: true }, 'plain'],
  [{ quietDays: 5 }, 'quiet'],
  [{ diamonds: 0, quietDays: 9, neverLive: true }, 'never_live'],
  [{ diamonds: null, figuresThrough: null, finishedThrough: null }, 'no_figures'],
])('the message to %j is "%s"', (given, kind) => {
  expect(progressMessageOf(creatorWith(given), APRIL_10).kind).toBe(kind);
});

test('a message names a tier only when its daily pace is realistic, and the valid days that can be had', () => {
  const message = (given) => progressMessageOf(creatorWith(given), APRIL_10);
  expect(message({ diamonds: 95_352 }).aim).toMatchObject({ remaining: 4648 });
  expect(message({ diamonds: 10_000 }).aim).toBeNull();
  expect(message({ daysTarget: 8, liveDays: 6, openDays: 2 }).daysShort).toBe(2);
  expect(message({ daysTarget: 8, liveDays: 6, openDays: 1 }).daysShort).toBeNull();
});

test("a goal counts everyone but the covered, and is judged on the sum of the creators' projections", () => {
  const creators = [
    creatorWith({ agentId: 'a', target: null, diamonds: 25_000, ...through(25) }, APRIL_26),
    creatorWith({ agentId: 'a', unlisted: true, diamonds: 60_000, ...through(3) }, APRIL_26),
    creatorWith({ agentId: 'b', covered: true, diamonds: 900_000, ...through(25) }, APRIL_26),
  ];
  const summary = summaryOf({ ...APRIL_26, creators, movedAway: null }, 'a');
  expect(goalPaceOf(summary, 100_000, APRIL_26)).toMatchObject({
    diamonds: 85_000,
    projected: 90_000,
    requiredDaily: 3000,
    pace: 'behind',
  });
});
