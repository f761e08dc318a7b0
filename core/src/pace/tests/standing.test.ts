import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { dayIn, daysFrom } from '../../calendar/dates';
import { onlyRepeats } from '../../figures/curves';
import { dailyStatsOf } from '../../roster/daily-stats';
import { withoutSuperseded } from '../../figures/readings';
import { standingOf } from '../standing';

const LATER = '2027-06-01T00:00:00Z';

function read(day, diamonds, { at = LATER, ...rest } = {}) {
  const unstated = { liveMinutes: null, liveDays: null, importNumber: null, tier: null, tierMove: null };
  return { day, diamonds, takenAt: Date.parse(at), ...unstated, ...rest };
}

function april(readings, others = {}) {
  const usual = { month: '2027-04', lastMonthReadings: [], target: 30_000, status: 'active', joinedOn: null };
  return standingOf({ ...usual, readings, ...others });
}

function dailyDiamonds(readings, last, joinedOn = null) {
  return dailyStatsOf(daysFrom('2027-04-01', dayIn('2027-04', last)), () => readings, joinedOn).map(
    (day) => day.diamonds,
  );
}

describe('which reading counts', () => {
  test('the later taken, whatever the order of upload', () => {
    const [early, late] = [
      read(5, 500, { at: '2027-04-06T01:00Z' }),
      read(5, 520, { at: '2027-04-06T09:00Z' }),
    ];
    expect([april([early, late]).diamonds, april([late, early]).diamonds]).toEqual([520, 520]);
  });

  test('then the later uploaded', () => {
    expect(april([read(5, 520), read(5, 500)]).diamonds).toBe(500);
  });

  test('a value that is not stated erases nothing and says nothing of later days', () => {
    const standing = april([read(2, 100, { liveMinutes: 60 }), read(9, 100)]);
    expect(standing).toMatchObject({ liveMinutes: 60, figuresThrough: '2027-04-09', silent: false });
  });
});

describe('a running day', () => {
  test("at 06:00 in Jakarta the portal's yesterday is still running", () => {
    const standing = april([read(3, 3_000), read(4, 3_100, { at: '2027-04-04T23:00Z' })]);
    expect(standing).toMatchObject({
      figuresThrough: '2027-04-04',
      finishedThrough: '2027-04-03',
      diamondsAtClose: 3_000,
      pace: 'on_pace',
    });
  });

  test('a total taken while its day ran does not close that day', () => {
    expect(dailyDiamonds([read(1, 100), read(2, 150, { at: '2027-04-02T09:00Z' }), read(3, 400)], 3)).toEqual(
      [100, null, null],
    );
  });
});

describe('silence', () => {
  const minutes = (day, liveMinutes, at) => read(day, 0, { liveMinutes, at });

  test('crosses a month end', () => {
    const lastMonthReadings = [minutes(29, 900), minutes(31, 900)];
    expect(april([minutes(1, 0)], { lastMonthReadings }).silent).toBe(true);
    expect(april([minutes(1, 0)], { lastMonthReadings: [minutes(29, 900), minutes(30, 900)] }).silent).toBe(
      false,
    );
  });

  test('needs three finished days since joining', () => {
    expect(april([minutes(9, 0)], { joinedOn: '2027-04-07' }).silent).toBe(true);
    expect(april([minutes(9, 0)], { joinedOn: '2027-04-08' }).silent).toBe(false);
    expect(april([minutes(9, 0, '2027-04-09T12:00Z')], { joinedOn: '2027-04-07' }).silent).toBe(false);
  });
});

test('days before joining are unknown, and the first day counts from zero', () => {
  expect(dailyDiamonds([read(3, 70)], 3, '2027-04-03')).toEqual([null, null, 70]);
});

describe('for any readings', () => {
  test('a day that is reported at all is reported truly', () => {
    const days = fc.array(fc.tuple(fc.oneof(fc.constant(0), fc.nat(500)), fc.boolean()), {
      minLength: 1,
      maxLength: 30,
    });
    fc.assert(
      fc.property(days, (truth) => {
        let total = 0;
        const readings = truth.flatMap(([earned, exported], index) => {
          total += earned;
          return exported ? [read(index + 1, total)] : [];
        });
        dailyDiamonds(readings, truth.length).forEach((shown, index) => {
          const provable = truth[index][1] && (index === 0 || truth[index - 1][1]);
          if (provable || shown !== null) expect(shown).toBe(truth[index][0]);
        });
      }),
    );
  });

  test('dropping superseded ones changes nothing, before or after an undo', () => {
    const maybe = fc.option(fc.nat(9));
    const reading = fc
      .tuple(
        fc.integer({ min: 1, max: 4 }),
        maybe,
        maybe,
        fc.integer({ min: 4, max: 6 }),
        fc.constantFrom(null, 1, 2),
      )
      .map(([day, diamonds, liveMinutes, taken, importNumber]) =>
        read(day, diamonds, { liveMinutes, importNumber, at: `2027-04-0${taken}T08:00Z` }),
      );
    const undone = (readings) => readings.filter(({ importNumber }) => importNumber !== 2);
    fc.assert(
      fc.property(fc.array(reading, { maxLength: 20, size: 'max' }), (readings) => {
        const kept = withoutSuperseded(readings, 2);
        expect(april(kept)).toEqual(april(readings));
        expect(april(undone(kept))).toEqual(april(undone(readings)));
      }),
    );
  });
});

describe('a repeated reading', () => {
  test.each([
    ['the same total, once the day had ended', read(5, 500), true],
    ['a total that was still running', read(5, 500, { at: '2027-04-05T20:00Z' }), false],
    ['another total', read(5, 499), false],
    ['another day', read(4, 500), false],
  ])('after %s', (_, known, repeats) => {
    expect(onlyRepeats([read(5, 500)], [known], '2027-04')).toBe(repeats);
  });

  test("changes neither its month's standing nor the next", () => {
    const reading = fc
      .record({
        day: fc.constantFrom(27, 30),
        diamonds: fc.constantFrom(5, 5, 6, null),
        liveMinutes: fc.constantFrom(null, 60),
        tier: fc.constantFrom(null, null, '2'),
        at: fc.constantFrom('2027-04-30T08:00Z', '2027-05-01T08:00Z', '2027-05-02T08:00Z'),
      })
      .map(({ day, diamonds, ...rest }) => read(day, diamonds, rest));
    const both = (readings) => [
      april(readings),
      april([], { month: '2027-05', lastMonthReadings: readings }),
    ];
    fc.assert(
      fc.property(fc.array(reading), fc.array(reading, { minLength: 1, maxLength: 2 }), (known, added) => {
        fc.pre(onlyRepeats(added, known, '2027-04'));
        expect(both([...known, ...added])).toEqual(both(known));
        expect(both([...added, ...known])).toEqual(both(known));
      }),
      { numRuns: 500 },
    );
  });
});
