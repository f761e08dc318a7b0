import fc from 'fast-check';
import { expect, test } from 'vitest';
import { axisTop, chartDays, dayRows } from '../chart-series';

test('the lines meet the numbers on show', () => {
  const lines = { month: '2027-04', curve: [0, null, 1000], lastMonthCurve: [0, 50], target: 30_000 };
  const days = chartDays({ ...lines, projected: 15_000 });
  expect(days).toHaveLength(31);
  expect(days[1]).toEqual({ actual: null, target: 1000, projected: null, lastMonth: 50 });
  expect(days[2]).toEqual({ actual: 1000, target: 2000, projected: 1000, lastMonth: null });
  expect(days[30]).toEqual({ actual: null, target: 30_000, projected: 15_000, lastMonth: null });
  expect(chartDays({ ...lines, projected: null }).every((day) => day.projected === null)).toBe(true);
});

test('an axis holds its highest value, wastes little, and has a whole middle', () => {
  fc.assert(
    fc.property(fc.oneof(fc.nat(200), fc.integer({ min: 0, max: 1e14 })), (highest) => {
      const top = axisTop(highest);
      expect(top).toBeGreaterThanOrEqual(highest);
      expect(top).toBeLessThanOrEqual(Math.max(10, highest * 1.4));
      expect(top % 2).toBe(0);
    }),
  );
});

test("the table's days add up to the month's total", () => {
  fc.assert(
    fc.property(fc.array(fc.nat(1e6), { minLength: 1, maxLength: 30 }), (daily) => {
      const curve = daily.reduce((totals, value) => [...totals, totals.at(-1) + value], [0]);
      expect(dayRows('2027-04', curve, [0], null).map((row) => row.diamonds)).toEqual(daily);
    }),
  );
});

test('the table starts on joining, and an unknown day is not a zero', () => {
  expect(dayRows('2027-04', [0, 0, 0, null, 90], [0, 0, 0], '2027-04-02')).toEqual([
    { date: '2027-04-02', diamonds: 0, total: 0, liveMinutes: 0 },
    { date: '2027-04-03', diamonds: null, total: null, liveMinutes: null },
    { date: '2027-04-04', diamonds: null, total: 90, liveMinutes: null },
  ]);
});
