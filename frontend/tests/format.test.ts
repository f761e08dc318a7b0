import { formatFor } from '@/utils/format';

function formatIn(regionCode, language) {
  let format;
  jest.isolateModules(() => {
    jest.spyOn(require('expo-localization'), 'getLocales').mockReturnValueOnce([{ regionCode }]);
    format = require('@/utils/format').formatFor(language);
  });
  return format;
}

test("dates and numbers follow the device's region", () => {
  expect(formatIn('GB', 'en').day('2027-01-09')).toBe('9 Jan');
  expect(formatIn('US', 'en').day('2027-01-09')).toBe('Jan 9');
  expect(formatIn('MX', 'es').number(30_000)).toBe('30,000');
  expect(formatIn('ES', 'es').number(30_000)).toBe('30.000');
  expect(formatIn('US@posix', 'de').number(30_000)).toBe('30.000');
});

test("decimals and rounding are our own, not the engine's", () => {
  const { number, percent, currency } = formatFor('en');
  expect([number(2.5), number(0.25, 1), percent(0.125), percent(0.145)]).toEqual(['3', '0.3', '13%', '15%']);
  expect([currency('3000', 'IDR'), currency(0.125, 'GBP'), currency(1, 'KWD')]).toEqual([
    'IDR\u00a03,000',
    '£0.13',
    'KWD\u00a01.000',
  ]);
});

test("numbers follow the language's grouping, and what is unknown is a dash", () => {
  expect(['en', 'de', 'fr'].map((language) => formatFor(language).number(30_000))).toEqual([
    '30,000',
    '30.000',
    '30\u202f000',
  ]);
  const { number, percent, hours, day } = formatFor('en');
  expect([number(null), percent(null), hours(null), day(null)]).toEqual(['–', '–', '–', '–']);
  expect([number(0), percent(0), hours(0)]).toEqual(['0', '0%', '0']);
});

test('hours are never rounded up to a threshold', () => {
  expect([599, 600].map(formatFor('en').hours)).toEqual(['9.9', '10']);
});

test('days and months are Gregorian labels', () => {
  expect(formatFor('en').fullDay('2027-01-01')).toBe('Jan 1, 2027');
  expect(formatFor('ar').month('2027-01')).toMatch(/^يناير/);
});

test('a time of day follows the language', () => {
  expect(formatFor('en').timeOfDay('20:30')).toMatch(/^8:30\sPM$/);
  expect(formatFor('de').timeOfDay('20:30')).toBe('20:30');
});
