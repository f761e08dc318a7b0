import fc from 'fast-check';
import { expect, test } from 'vitest';
import { exportsTooEarly, seriesOf, sumCurves } from '../curves';
import { MEASURES } from '../readings';
import { runningTotals } from '../running-totals';
import { onlyRepeats, withoutSuperseded } from '../superseded';

const MONTH = '2027-04';
const BLANK = {
  from: 1,
  dated: true,
  importNumber: 1,
  origin: 'row',
  liveMinutes: null,
  liveDays: null,
  tier: null,
  tierMove: null,
};
const noonOn = (day) => Date.UTC(2027, 3, day, 12);

const amount = fc.option(fc.nat(2));
const anyReading = fc
  .record({
    day: fc.integer({ min: 1, max: 3 }),
    singleDay: fc.boolean(),
    daysLate: fc.nat(2),
    dated: fc.boolean(),
    diamonds: amount,
    liveMinutes: amount,
  })
  .map(({ singleDay, daysLate, ...rest }) => ({
    ...BLANK,
    ...rest,
    from: singleDay ? rest.day : 1,
    takenAt: noonOn(rest.day + daysLate),
  }));
const anyReadings = fc.array(anyReading, { maxLength: 8 });

const figuresOf = (stored) =>
  MEASURES.map((measure) => seriesOf(runningTotals(stored, MONTH), measure, MONTH, null));

test('dropping superseded readings changes no figure, whatever is added later', () => {
  fc.assert(
    fc.property(anyReadings, anyReadings, (stored, later) => {
      const kept = withoutSuperseded(stored, MONTH, Infinity);
      expect(figuresOf([...kept, ...later])).toEqual(figuresOf([...stored, ...later]));
    }),
    { numRuns: 1000 },
  );
});

test('a reading that is repeated every day is kept once, and once more for each import that can be undone', () => {
  const repeats = Array.from({ length: 20 }, (_, index) => ({
    ...BLANK,
    day: 3,
    diamonds: 9,
    takenAt: noonOn(4 + index),
    importNumber: index + 1,
  }));
  expect(withoutSuperseded(repeats, MONTH, 11)).toEqual(repeats.slice(9));
});

test('a reading that only repeats changes no figure', () => {
  fc.assert(
    fc.property(anyReadings, anyReading, (stored, added) => {
      fc.pre(onlyRepeats([added], stored, MONTH));
      expect(figuresOf([...stored, added])).toEqual(figuresOf(stored));
    }),
  );
});

test('a stranger’s unknown first days leave a group’s days known', () => {
  expect(
    sumCurves([
      [0, 1, 2, 3],
      [null, null, 0, 7],
    ]),
  ).toEqual([0, 1, 2, 10]);
  expect(
    sumCurves([
      [0, 1, 2, 3],
      [0, null, 5, 7],
    ]),
  ).toEqual([0, null, 7, 10]);
});

test('a file exported before its last day ended is too early, but a pull of the feed is not', () => {
  const reading = { ...BLANK, day: 3, diamonds: 9, takenAt: noonOn(3) };
  expect(exportsTooEarly([reading], MONTH)).toBe(true);
  expect(exportsTooEarly([{ ...reading, importNumber: null }], MONTH)).toBe(false);
  expect(exportsTooEarly([reading, { ...reading, takenAt: noonOn(4) }], MONTH)).toBe(false);
});
