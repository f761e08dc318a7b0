import fc from 'fast-check';
import { expect, test } from 'vitest';
import { expectedShare, projectedShare, reachedShare, shownPace } from '../display';
import { arithmeticOf, asOfDay, dominantDay, isEarlyEstimate, runningDayNote } from '../explanation';
import { anyCreatorInPeriod, APRIL_10, creatorWith } from '../../../tests/support/creators';

test.each([
  [29_999, 30_000, 0, 0.99],
  [29_999, 30_000, 1, 0.999],
  [30_000, 30_000, 0, 1],
  [465, 1000, 0, 0.47],
  [896, 1000, 0, 0.9],
  [10_900, 101_000, 1, 0.108],
  [null, 1000, 0, null],
  [500, null, 0, null],
])('%s of %s to %i decimals is %s', (diamonds, target, decimals, share) => {
  expect(reachedShare({ diamonds, target }, decimals)).toBe(share);
});

test('a projection that rounds to 90% of the target still reads 89% while at risk', () => {
  const creator = creatorWith({ target: 30_000, diamonds: 8999, finishedThrough: '2027-04-10' });
  expect([creator.pace, projectedShare(creator, APRIL_10)]).toEqual(['at_risk', 0.89]);
});

test('a printed share never contradicts the badge beside it', () => {
  fc.assert(
    fc.property(anyCreatorInPeriod, ({ creator, period }) => {
      const projected = projectedShare(creator, period) ?? 0;
      expect((reachedShare(creator) ?? 0) >= 1).toBe(creator.pace === 'reached');
      if (creator.pace === 'at_risk') expect(projected).toBeLessThan(0.9);
      if (creator.pace === 'behind') expect(projected).toBeLessThan(1);
      const floor = { on_pace: 1, behind: 0.9 }[shownPace(creator, period)] ?? 0;
      if (projected >= floor) return;
      expect(runningDayNote(creator, period)).toBe(`${creator.pace}_at_close`);
      expect(arithmeticOf(creator, period).atClose?.share).toBeGreaterThanOrEqual(floor);
    }),
    { numRuns: 2000 },
  );
});

test("the explanation's sums give the numbers on show", () => {
  fc.assert(
    fc.property(anyCreatorInPeriod, ({ creator, period }) => {
      const { projection, required } = arithmeticOf(creator, period);
      expect(required?.daily ?? 0).toBe(creator.requiredDaily ?? 0);
      if (required) expect(Math.max(1, Math.round(required.remaining / required.days))).toBe(required.daily);
      if (!projection) return;
      expect(Math.round((projection.total * projection.length) / projection.days)).toBe(creator.projected);
      expect(projection.through).toBe(creator.figuresThrough);
    }),
    { numRuns: 500 },
  );
});

test('10,000 of 30,000 on the tenth of April', () => {
  const creator = creatorWith({ diamondsAtClose: 9000 });
  expect(arithmeticOf(creator, APRIL_10)).toEqual({
    projection: {
      total: 10_000,
      days: 10,
      through: '2027-04-10',
      length: 30,
      projected: 30_000,
      share: 1,
    },
    atClose: { total: 9000, days: 9, through: '2027-04-09', length: 30, projected: 30_000, share: 1 },
    required: { remaining: 20_000, from: '2027-04-10', days: 21, daily: 952 },
  });
  expect(expectedShare(creator, APRIL_10)).toBe(1 / 3);
  expect([asOfDay(creator, '2027-04-10'), asOfDay(creator, '2027-04-12')]).toEqual([null, '2027-04-10']);
});

test.each([
  [9000, 9000, 'on_pace_at_close'],
  [8200, 8200, 'behind_at_close'],
  [10_000, 7000, 'lifted_today'],
  [10_000, 9000, null],
  [30_000, 100, null],
])('%i now and %i at the close is explained as %s', (diamonds, diamondsAtClose, note) => {
  expect(runningDayNote(creatorWith({ diamonds, diamondsAtClose }), APRIL_10)).toBe(note);
});

test('a past month is reached, missed or awaited, and is not projected', () => {
  const period = { month: '2027-04', today: '2027-05-02' };
  const final = { figuresThrough: '2027-04-30', finishedThrough: '2027-04-30' };
  const creators = [{}, { diamonds: 30_000 }, final, { status: 'left' }].map((given) =>
    creatorWith(given, period),
  );
  expect(creators.map((creator) => shownPace(creator, period))).toEqual([
    'awaiting',
    'reached',
    'missed',
    'missed',
  ]);
  expect(creators.map((creator) => projectedShare(creator, period))).toEqual([null, null, null, null]);
});

test.each([
  [{ finishedThrough: '2027-04-04' }, true],
  [{ finishedThrough: '2027-04-05' }, false],
  [{ finishedThrough: null }, true],
  [{ newSince: '2027-04-06' }, true],
  [{ newSince: '2027-04-05' }, false],
  [{ joinedOn: '2027-04-06', newSince: null }, false],
  [{ finishedThrough: '2027-04-02', status: 'left' }, false],
])('%j is an early estimate: %s', (given, early) => {
  expect(isEarlyEstimate(creatorWith(given), APRIL_10)).toBe(early);
});

test.each([
  [[0, 10, 20, 900, 910, 920], { day: '2027-04-03', share: 880 / 920 }],
  [[0, 10, 20, 70, 80, 100], null],
  [[0, 10, null, 900, 910, 920], null],
  [[0, 900, 910], null],
  [[0, 0, 0, 0, 0, 0], null],
  [[0, 900, 10, 20, 30, 40], null],
])('the dominant day of %j is %j', (curve, expected) => {
  expect(dominantDay(curve, '2027-04')).toEqual(expected);
});
