import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { addDays, dayOfMonth, daysFrom, firstDayOf, monthOf } from '../../calendar/dates';
import { DEFAULT_MILESTONE_CRITERIA, milestoneMonths, milestoneOf } from '../milestones';
import type { Reading } from '../../figures/readings';

/** Month totals through `date`, taken the next morning unless said otherwise. */
function reading(date: string, liveDays: number | null, liveMinutes: number | null, taken?: string) {
  const takenAt = Date.parse(taken ?? `${addDays(date, 1)}T05:00Z`);
  const stated = { diamonds: 0, liveDays, liveMinutes, tier: null, tierMove: null, importNumber: 1 };
  return { ...stated, month: monthOf(date), day: dayOfMonth(date), takenAt };
}

function inputs(joinedOn: string, today: string, readings: (Reading & { month: string })[]) {
  return {
    joinedOn,
    today,
    changes: [],
    readingsIn: (month: string) => readings.filter((r) => r.month === month),
  };
}

describe('the 14-day milestone of a creator who joined on 1 March', () => {
  test.each([
    ['5 LIVE days', [reading('2027-03-14', 5, 900)], false],
    ['exactly 7 days and 600 minutes', [reading('2027-03-14', 7, 600)], true],
    ['one minute short', [reading('2027-03-14', 14, 599)], false],
    ['figures that end a day early', [reading('2027-03-13', 5, 900)], null],
    ['enough, in figures that end a day early', [reading('2027-03-13', 13, 1_560)], true],
    ['a last day that was still running', [reading('2027-03-14', 6, 900, '2027-03-14T23:00Z')], null],
    ['no duration column', [reading('2027-03-14', 9, null)], null],
    ['no duration column, and too few days', [reading('2027-03-14', 6, null)], false],
    ['a later total that is still too low', [reading('2027-03-20', 6, 900)], false],
    ['a later total that may have come after it', [reading('2027-03-20', 8, 900)], null],
    ['enough before a gap', [reading('2027-03-10', 7, 600), reading('2027-03-20', 9, 900)], true],
    ['a seventh day on the due date', [reading('2027-03-14', 6, 900), reading('2027-03-15', 7, 990)], false],
    ['no figures', [], null],
  ])('%s', (_, readings, met) => {
    expect(milestoneOf('t14', inputs('2027-03-01', '2027-03-21', readings))).toMatchObject({
      dueDate: '2027-03-15',
      met,
    });
  });

  test('can be met before its due date, but not missed', () => {
    const early = (liveDays) =>
      milestoneOf('t14', inputs('2027-03-01', '2027-03-14', [reading('2027-03-14', liveDays, 700)]));
    expect(early(9)).toMatchObject({ liveDays: { least: 9 }, met: true });
    expect(early(6)).toMatchObject({ liveDays: { least: 6 }, met: null });
  });

  test.each([
    ['2027-03-15', true],
    ['2027-03-16', false],
  ])('criteria eased on %s give %s', (since, met) => {
    const criteria = { ...DEFAULT_MILESTONE_CRITERIA, t14: { liveDays: 5, liveHours: 0 } };
    const given = inputs('2027-03-01', '2027-03-20', [reading('2027-03-14', 5, null)]);
    expect(milestoneOf('t14', { ...given, changes: [{ since, criteria }] }).met).toBe(met);
  });
});

test('a 30-day window can span three months', () => {
  const readings = [
    reading('2027-01-31', 1, 100),
    reading('2027-02-28', 13, 1300),
    reading('2027-03-01', 1, 100),
  ];
  expect(milestoneMonths('2027-01-31')).toEqual(['2027-01', '2027-02', '2027-03']);
  expect(milestoneOf('t30', inputs('2027-01-31', '2027-03-02', readings))).toMatchObject({
    liveDays: { least: 15, most: 15 },
    met: true,
  });
  expect(milestoneOf('t30', inputs('2027-01-31', '2027-03-02', readings.slice(1))).met).toBeNull();
});

test('whichever days have a reading, the verdict is the true one or unknown', () => {
  const day = fc.record({ minutes: fc.oneof(fc.constant(0), fc.nat(200)), reported: fc.boolean() });
  const days = fc.array(day, { minLength: 40, maxLength: 40 });
  fc.assert(
    fc.property(fc.nat(60), days, (offset, log) => {
      const joinedOn = addDays('2027-01-10', offset);
      const dates = daysFrom(joinedOn, addDays(joinedOn, 39));
      const totals = (from: string, to: string): [number, number] => {
        const part = log.filter((_, index) => dates[index]! >= from && dates[index]! <= to);
        return [part.filter((d) => d.minutes >= 60).length, part.reduce((sum, d) => sum + d.minutes, 0)];
      };
      const all = dates.map((date) => reading(date, ...totals(firstDayOf(monthOf(date)), date)));
      const [liveDays, minutes] = totals(joinedOn, dates[13]!);
      const truth = liveDays >= 7 && minutes >= 600;
      const judge = (readings: typeof all) => milestoneOf('t14', inputs(joinedOn, dates[39]!, readings)).met;
      expect(judge(all)).toBe(truth);
      expect([truth, null]).toContain(judge(all.filter((_, index) => log[index]!.reported)));
    }),
  );
});
