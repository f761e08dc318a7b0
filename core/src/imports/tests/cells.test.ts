import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { addDays } from '../../calendar/dates';
import {
  isSentence,
  readCount,
  readCreatorId,
  readDuration,
  readHours,
  readPeriod,
  readTimeInName,
  readUtcDay,
} from '../cells';
import { LANGUAGES } from '../../text/languages';

const MOST = 10_000_000_000;
const anyDay = fc.integer({ min: 0, max: 4000 }).map((offset) => addDays('2020-01-01', offset));
/** Text made of the pieces that real cells have, in any order. */
const nearMiss = fc
  .array(
    fc.constantFrom(...'0123456789.,-~: hms'.split(''), '2027-', '03-', '000', 'min', '時間', 'E+', '٣'),
    { maxLength: 14 },
  )
  .map((parts) => parts.join(''));
const anyCell = fc.oneof(nearMiss, fc.string({ unit: 'binary' }), fc.double());

describe('counts', () => {
  test.each([
    ['12.500', 12_500],
    ['1,23,456', 123_456],
    ["1'234'567", 1_234_567],
    ['12.500,00', 12_500],
    ['1700.0', 1700],
    ['1.000', 1000],
    ['１２３', 123],
    ["'45", 45],
    [12, 12],
  ])('%s is %d', (cell, count) => expect(readCount(cell, MOST)).toBe(count));

  test.each([
    '-5',
    '12.5',
    '0.500',
    '1,2345',
    '1.234,567',
    '1.2K',
    '1.2E+07',
    '(5)',
    '10000000001',
    12.5,
    1.234,
    -1,
  ])('%s is refused', (cell) => expect(readCount(cell, MOST)).toBeUndefined());

  test('any locale’s way of writing a count reads back', () => {
    const locale = fc.constantFrom(...LANGUAGES, 'ar-EG', 'de-CH', 'en-IN', 'fa');
    fc.assert(
      fc.property(
        fc.integer({ min: 0, max: MOST }),
        locale,
        fc.constantFrom(0, 2),
        (count, tag, minimumFractionDigits) => {
          expect(readCount(count.toLocaleString(tag, { minimumFractionDigits }), MOST)).toBe(count);
        },
      ),
      { numRuns: 500 },
    );
  });
});

describe('durations', () => {
  test.each([
    ['90h 2m 52s', 5402],
    ['59m 31s', 59],
    ['0s', 0],
    ['130h 55min 50s', 7855],
    ['60時間 4分 35秒', 3604],
    ['5H 0M 0S', 300],
    ['90:02:52', 5402],
  ])('%s is %d minutes', (cell, minutes) => expect(readDuration(cell)).toBe(minutes));

  test.each(['90', 3.5, '-5h', '5h 3', '2m 1h', '1h 1h', '5 parsecs', '1,200m', '5h and more'])(
    '%s is refused',
    (cell) => expect(readDuration(cell)).toBeUndefined(),
  );

  test('keeps whole minutes, rounded down, in any wording', () => {
    const units = fc.constantFrom(
      ['h', 'm', 's'],
      ['h', 'min', 's'],
      ['時間', '分', '秒'],
      [' Std.', ' Min.', ' Sek.'],
    );
    fc.assert(
      fc.property(
        fc.nat(744),
        fc.nat(59),
        fc.nat(59),
        units,
        fc.constantFrom(' ', '', '\u00a0'),
        (h, m, s, [hu, mu, su], gap) => {
          expect(readDuration([h && h + hu, m && m + mu, s + su].filter(Boolean).join(gap))).toBe(h * 60 + m);
        },
      ),
    );
  });

  test('decimal hours lose nothing to binary fractions', () => {
    for (let hundredths = 0; hundredths < 5000; hundredths++) {
      const hours = hundredths / 100;
      const minutes = Math.floor((hundredths * 60) / 100);
      const cells = [hours, String(hours).replace('.', ','), hours.toExponential().toUpperCase()];
      expect(cells.map(readHours)).toEqual([minutes, minutes, minutes]);
    }
  });
});

describe('periods and times', () => {
  test('a period reads back, unless it runs backwards', () => {
    fc.assert(
      fc.property(
        anyDay,
        anyDay,
        fc.constantFrom(' ~ ', '~', ' ～ ', ' - '),
        fc.constantFrom('-', '/'),
        (from, through, dash, mark) => {
          const text = [from, through].map((day) => day.replaceAll('-', mark)).join(dash);
          expect(readPeriod(text)).toEqual(from <= through ? { from, through } : undefined);
        },
      ),
    );
  });

  test.each(['2027-02-01 ~ 2027-02-30', '01/03/2027 ~ 10/03/2027', '2027-03-01', '2027-13-01 ~ 2027-13-02'])(
    '%s is no period',
    (cell) => expect(readPeriod(cell)).toBeUndefined(),
  );

  test.each([
    ['2027-01-05 02:07:59 (UTC+0)', '2027-01-05'],
    ['2027-01-05 02:07:59 (UTC+8)', '2027-01-04'],
    ['2027-01-05 22:00:00 (UTC-03:00)', '2027-01-06'],
    ['2027-01-05T00:00:00.000Z', '2027-01-05'],
    ['2027/1/5', '2027-01-05'],
    ['05/01/2027', undefined],
  ])('joined at %s is on %s', (cell, day) => expect(readUtcDay(cell)).toBe(day));

  test.each([
    ['Creator data 2027_03_06 09_15 UTC+0.xlsx', '2027-03-06T09:15Z'],
    ['Dados_do_criador_2027_03_06_09_15_UTC-3 (1).xlsx', '2027-03-06T12:15Z'],
  ])('%s was taken at %s', (name, time) => expect(readTimeInName(name)).toBe(Date.parse(time)));
});

test('an ID that a spreadsheet may have damaged is not used', () => {
  expect(readCreatorId('7100000000000000001')).toBe('7100000000000000001');
  expect(readCreatorId('="7100000000000000001"')).toBe('7100000000000000001');
  for (const cell of ['7.1E+18', '7,1E+18', 7123456789012345000, '-']) {
    expect([readCreatorId(cell), isSentence(cell)]).toEqual([undefined, false]);
  }
  expect(['O criador deixou a agência', 'クリエイターは退会しました', 'N/A'].map(isSentence)).toEqual([
    true,
    true,
    false,
  ]);
});

test('no cell makes a reader throw or give an impossible value', () => {
  fc.assert(
    fc.property(anyCell, (cell) => {
      for (const value of [readCount(cell, MOST), readDuration(cell), readHours(cell)]) {
        if (value !== undefined) expect(Number.isInteger(value) && value >= 0).toBe(true);
      }
      const period = readPeriod(cell);
      if (period) expect(addDays(period.from, 0) <= addDays(period.through, 0)).toBe(true);
      expect(readUtcDay(cell) ?? '2000-01-01').toMatch(/^\d{4}-\d\d-\d\d$/);
    }),
    { numRuns: 3000 },
  );
});
