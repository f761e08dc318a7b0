import fc from 'fast-check';
import { expect, test } from 'vitest';
import { foldText, searchFor } from '../search';

test.each([
  ['jose', 'José Núñez'],
  ['NUÑEZ josé', 'Jose Nunez'],
  ['isik', 'IŞIK'],
  ['ışık', 'Isik'],
  ['irem', 'İrem'],
  ['İREM', 'irem'],
  ['strasse', 'Straße'],
  ['soren', 'Søren'],
  ['алена', 'Алёна'],
  ['احمد', 'أَحْمَد'],
  ['ايمان', 'إيمان'],
  ['فاطمه', 'فاطمة'],
  ['ليلي', 'ليلى'],
  ['محمد', 'محـــمد'],
  ['كريم', 'کریم'],
  ['٢٠۲۷', 'star2027'],
  ['luna', '✨𝓛𝓾𝓷𝓪✨'],
  ['小雨', '林小雨'],
  ['\u2066@night.owl\u2069', ''],
  ['\u061c@night.owl', ''],
  ['7301234567890123456', ''],
  ['   ', 'anyone'],
])('"%s" finds "%s"', (typed, displayName) => {
  expect(searchFor(typed)({ displayName, handle: 'night.owl', portalCreatorId: '7301234567890123456' })).toBe(
    true,
  );
});

test.each(['maria', 'jose maria', '.*', '7301'])('"%s" does not find José', (typed) => {
  expect(searchFor(typed)({ displayName: 'José', handle: 'j', portalCreatorId: '7301234' })).toBe(false);
});

test('any part of a name finds it, however its accents are encoded', () => {
  const letters = fc.array(fc.string({ unit: 'grapheme', minLength: 1, maxLength: 1 }), { maxLength: 8 });
  fc.assert(
    fc.property(letters, letters, (start, rest) => {
      const named = { displayName: [...start, ...rest].join(''), handle: 'h' };
      expect(searchFor(start.join('').normalize('NFD'))(named)).toBe(true);
    }),
  );
});

test('case never matters in the scripts of our languages', () => {
  const unit = fc.constantFrom(...'aiıİIçğşöüßéñãяёйσςأة ');
  fc.assert(
    fc.property(fc.string({ unit }), fc.constantFrom('en', 'tr'), (text, locale) => {
      expect(foldText(text.toLocaleUpperCase(locale))).toBe(foldText(text));
      expect(foldText(text.toLocaleLowerCase(locale))).toBe(foldText(text));
    }),
  );
});
