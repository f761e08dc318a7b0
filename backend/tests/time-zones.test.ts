import { timeZone } from '@agency/core/contract/fields';
import { foldText } from '@agency/core/text/search';
import { expect, test } from 'vitest';
import { timeZonesIn } from '../src/agencies/time-zones';

test.each([
  ['en', 'Kuala Lumpur', 'Asia/Kuala_Lumpur'],
  ['en', 'Stockholm', 'Europe/Stockholm'],
  ['en', 'Kuwait', 'Asia/Kuwait'],
  ['en', 'UTC', 'UTC'],
  ['en', 'Mumbai', 'Asia/Kolkata'],
  ['en', 'Montreal', 'America/Toronto'],
  ['pt', 'Rio de Janeiro', 'America/Sao_Paulo'],
  ['de', 'Schweden', 'Europe/Stockholm'],
  ['ar', 'الكويت', 'Asia/Kuwait'],
  ['ar', 'Malaysia', 'Asia/Kuala_Lumpur'],
  ['ru', 'Калькутта', 'Asia/Kolkata'],
  ['zh', '吉隆坡', 'Asia/Kuala_Lumpur'],
])('in %s, "%s" finds %s', (language, typed, zone) => {
  const found = timeZonesIn(language).filter(({ name, keywords }) =>
    [name, ...keywords].some((word) => foldText(word).includes(foldText(typed))),
  );
  expect(found.map(({ id }) => id)).toContain(zone);
});

test('every listed zone is listed once, and can be saved', () => {
  const ids = timeZonesIn('en').map(({ id }) => id);
  expect([...new Set(ids)].filter((id) => timeZone.safeParse(id).success)).toEqual(ids);
});
