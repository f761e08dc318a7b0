import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { dayIn, daysFrom } from '../../calendar/dates';
import { dailyStatsOf } from '../../roster/daily-stats';
import { openingStanding, reachesBack, standingOf } from '../standing';

const LATER = '2027-06-01T00:00:00Z';

function read(day, diamonds, { at = LATER, ...rest } = {}) {
  const unstated = { liveMinutes: null, liveDays: null, importNumber: null, tier: null, tierMove: null };
  return { day, diamonds, takenAt: Date.parse(at), dated: true, ...unstated, ...rest };
}

function standingIn(month, readings, { earlier, joinedOn = null } = {}) {
  return { month, ...standingOf({ month, readings, earlier, joinedOn }) };
}

function april(readings, { march, joinedOn } = {}) {
  return standingIn('2027-04', readings, {
    earlier: march && standingIn('2027-03', march, { joinedOn }),
    joinedOn,
  });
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
    expect(standing).toMatchObject({ liveMinutes: 60, figuresThrough: '2027-04-09', quietDays: null });
  });
});

describe('a running day', () => {
  test("at 06:00 in Jakarta the portal's yesterday is still running", () => {
    const standing = april([read(3, 3_000), read(4, 3_100, { at: '2027-04-04T23:00Z' })]);
    expect(standing).toMatchObject({
      figuresThrough: '2027-04-04',
      finishedThrough: '2027-04-03',
      diamondsAtClose: 3_000,
    });
  });

  test('a total taken while its day ran does not close that day', () => {
    expect(dailyDiamonds([read(1, 100), read(2, 150, { at: '2027-04-02T09:00Z' }), read(3, 400)], 3)).toEqual(
      [100, null, null],
    );
  });
});

describe('quiet days', () => {
  const minutes = (day, liveMinutes, at) => read(day, 0, { liveMinutes, at });

  test('are only those that the figures prove', () => {
    expect(april([minutes(4, 900), minutes(9, 900)]).quietDays).toBe(5);
    expect(april([minutes(9, 900)]).quietDays).toBe(0);
    expect(april([minutes(4, 900), minutes(9, 900, '2027-04-09T12:00Z')]).quietDays).toBe(4);
  });

  test('cross a month end, but not a day without figures', () => {
    expect(april([minutes(1, 0)], { march: [minutes(29, 900), minutes(31, 900)] }).quietDays).toBe(3);
    expect(april([minutes(1, 0)], { march: [minutes(29, 900), minutes(30, 900)] }).quietDays).toBe(1);
  });

  test('run on through whole months', () => {
    const february = standingIn('2027-02', [minutes(20, 60), minutes(28, 60)]);
    const march = standingIn('2027-03', [minutes(31, 0)], { earlier: february });
    expect(reachesBack(march)).toBe(true);
    expect(standingIn('2027-04', [minutes(2, 0)], { earlier: march }).quietDays).toBe(8 + 31 + 2);
  });

  test("are last month's until a day of this one has finished", () => {
    const march = [minutes(27, 900), minutes(31, 900)];
    const handedOn = { quietDays: 4, quietThrough: '2027-03-31' };
    expect(april([minutes(1, 0, '2027-04-01T06:00Z')], { march })).toMatchObject(handedOn);
    expect(openingStanding('2027-04', standingIn('2027-03', march))).toMatchObject(handedOn);
    expect(openingStanding('2027-05', standingIn('2027-03', march)).quietDays).toBeNull();
  });

  test('start no earlier than joining', () => {
    expect(april([minutes(9, 0)], { joinedOn: '2027-04-07' }).quietDays).toBe(3);
    expect(april([minutes(9, 0, '2027-04-09T12:00Z')], { joinedOn: '2027-04-07' }).quietDays).toBe(2);
    expect(april([minutes(2, 0)], { march: [minutes(31, 0)], joinedOn: '2027-03-30' }).quietDays).toBe(4);
  });
});

test('the recent daily average crosses a month end', () => {
  expect(april([read(2, 400)], { march: [read(26, 1_000), read(31, 2_000)] }).recentDaily).toBe(200);
  expect(april([read(2, 400)], { march: [read(26, 1_000), read(30, 2_000)] }).recentDaily).toBeNull();
});

describe('one who joined this month', () => {
  const joinedOn = '2027-04-21';

  test('is new from that day', () => {
    expect(april([read(25, 5_000, { liveDays: 5 })], { joinedOn }).newSince).toBe(joinedOn);
  });

  test.each([
    ["last month's figures", [read(25, 5_000)], [read(31, 70)]],
    ['figures from before the joining day', [read(10, 900), read(25, 5_000)], undefined],
    ['more LIVE days than their own days', [read(25, 5_000, { liveDays: 6 })], undefined],
  ])('is returning when they have %s', (_, readings, march) => {
    expect(april(readings, { march, joinedOn }).newSince).toBeNull();
  });
});

test('a running day is open for a valid LIVE day until it is seen to count', () => {
  const running = (liveDays) => read(29, 0, { liveDays, at: '2027-04-29T20:00Z' });
  expect(april([read(28, 0, { liveDays: 6 }), running(6)]).openDays).toBe(2);
  expect(april([read(28, 0, { liveDays: 6 }), running(7)]).openDays).toBe(1);
  expect(april([running(7)]).openDays).toBe(2);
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
});
