import { formatFor } from '@/utils/format';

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
