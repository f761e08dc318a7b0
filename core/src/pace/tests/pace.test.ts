import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { addDays, addMonths, dayIn, daysBetween, daysInMonth } from '../../calendar/dates';
import { daysToGo, diamondsProgress, isAtRisk, projectedOf, requiredDailyOf } from '../pace';
import { paceAt } from '../progress';
import { attainmentOf, totalsOf } from '../totals';
import { cases } from './pace.json';

const paceOf = (creator, month) => paceAt(diamondsProgress(creator, month));

test.each(cases)('$about', ({ month, today, expect: expected, ...figures }) => {
  const progress = { ...figures, status: 'active', unlisted: false, newSince: null };
  expect({
    projected: projectedOf(progress, month),
    requiredDaily: requiredDailyOf(progress, month, today),
    pace: paceOf(progress, month),
  }).toEqual(expected);
});

/** A month, and a day of it that has finished and is not its last. */
const midMonth = fc
  .integer({ min: 0, max: 47 })
  .map((offset) => addMonths('2027-01', offset))
  .chain((month) =>
    fc.record({ month: fc.constant(month), day: fc.integer({ min: 1, max: daysInMonth(month) - 1 }) }),
  );
const amount = fc.integer({ min: 1, max: 30_000_000 });
const RANK = ['at_risk', 'behind', 'on_pace', 'reached'];

function closed(month, day, diamonds, target) {
  const through = dayIn(month, day);
  return {
    target,
    diamonds,
    figuresThrough: through,
    finishedThrough: through,
    diamondsAtClose: null,
    status: 'active',
    unlisted: false,
    newSince: null,
  };
}

function running(month, day, atClose, earned, target) {
  return {
    ...closed(month, day, atClose + earned, target),
    figuresThrough: dayIn(month, day + 1),
    diamondsAtClose: atClose,
  };
}

describe('for any month', () => {
  test('a creator exactly on pace is never flagged, at any hour', () => {
    fc.assert(
      fc.property(midMonth, amount, fc.nat(100), ({ month, day }, daily, percent) => {
        const progress = running(
          month,
          day,
          daily * day,
          Math.floor((daily * percent) / 100),
          daily * daysInMonth(month),
        );
        expect(['on_pace', 'reached']).toContain(paceOf(progress, month));
      }),
    );
  });

  test('a running day never worsens the verdict', () => {
    fc.assert(
      fc.property(midMonth, amount, amount, fc.nat(1_000_000), ({ month, day }, target, atClose, earned) => {
        const before = RANK.indexOf(paceOf(closed(month, day, atClose, target), month));
        expect(
          RANK.indexOf(paceOf(running(month, day, atClose, earned, target), month)),
        ).toBeGreaterThanOrEqual(before);
      }),
    );
  });

  test('the verdict agrees with exact arithmetic, up to the largest target', () => {
    fc.assert(
      fc.property(
        midMonth,
        fc.integer({ min: 1000, max: 1e9 }),
        fc.integer({ min: -2, max: 2 }),
        ({ month, day }, target, nudge) => {
          const diamonds = Math.round((target * 0.9 * day) / daysInMonth(month)) + nudge;
          const below =
            BigInt(diamonds) * BigInt(daysInMonth(month)) * 10n < BigInt(target) * BigInt(day) * 9n;
          expect(paceOf(closed(month, day, diamonds, target), month) === 'at_risk').toBe(below);
        },
      ),
    );
  });

  test('keeping the required pace lands on the target, give or take rounding', () => {
    fc.assert(
      fc.property(midMonth, amount, amount, ({ month, day }, diamonds, gap) => {
        const progress = closed(month, day, diamonds, diamonds + gap);
        const today = dayIn(month, day + 1);
        const days = daysToGo(progress, month, today);
        expect(days).toBe(daysInMonth(month) - day);
        expect(Math.abs(requiredDailyOf(progress, month, today) * days - gap)).toBeLessThan(days);
      }),
    );
  });

  test('adding days and counting them agree', () => {
    fc.assert(
      fc.property(midMonth, fc.integer({ min: -800, max: 800 }), ({ month, day }, count) => {
        expect(daysBetween(dayIn(month, day), addDays(dayIn(month, day), count))).toBe(count);
      }),
    );
  });
});

test('a creator who left is not extrapolated and raises no alert', () => {
  const left = { ...closed('2027-04', 10, 5_000, 30_000), status: 'left' };
  expect([projectedOf(left, '2027-04'), paceOf(left, '2027-04')]).toEqual([5_000, 'missed']);
  expect(requiredDailyOf(left, '2027-04', '2027-04-11')).toBeNull();
  expect(isAtRisk({ ...left, pace: 'missed', silent: true }, '2027-04', '2027-04-11')).toBe(false);
});

test('a month that is over is not at risk, even while it awaits final figures', () => {
  const standing = { ...closed('2027-04', 28, 5_000, 30_000), pace: 'at_risk', silent: false };
  expect(isAtRisk(standing, '2027-04', '2027-04-30')).toBe(true);
  expect(isAtRisk(standing, '2027-04', '2027-05-01')).toBe(false);
});

test("a group's attainment weighs by target and leaves out creators without one", () => {
  const group = [
    closed('2027-04', 10, 900, 1_000),
    closed('2027-04', 10, 10_000, 100_000),
    closed('2027-04', 10, 7, null),
  ];
  const totals = totalsOf(group, '2027-04');
  expect(attainmentOf(totals)).toBeCloseTo(0.108, 3);
  expect(totals.diamonds).toBe(10_907);
});
