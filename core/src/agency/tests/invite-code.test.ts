import fc from 'fast-check';
import { expect, test } from 'vitest';
import { newInviteCode, normaliseInviteCode, spacedInviteCode } from '../invite-code';

test('codes are eight characters, use the whole alphabet and have no look-alikes', () => {
  const codes = Array.from({ length: 500 }, () =>
    newInviteCode((below) => Math.floor(Math.random() * below)),
  );
  for (const code of codes) expect(code).toMatch(/^[2-9A-HJKMNP-Z]{8}$/);
  expect(new Set(codes.join('')).size).toBe(31);
});

test.each([
  ['abcd-2345', 'lower case and a dash'],
  [' AB CD\u00a023 45\n', 'spaces'],
  ['abcd\u20132345', 'a dash that the keyboard lengthened'],
  ['ＡＢＣＤ－２３４５', 'a full-width keyboard'],
  ['\u200fabcd-٢٣٤٥\u200e', 'Arabic digits and direction marks'],
  ['\u061cABCD\u2060-2345', 'an Arabic letter mark and a word joiner'],
  ['ABCD۲۳۴۵', 'Persian digits'],
])('%j is read as ABCD2345: %s', (typed) => {
  expect(normaliseInviteCode(typed)).toBe('ABCD2345');
});

test('a code reads back from the way it is shown, in any case and locale', () => {
  fc.assert(
    fc.property(fc.infiniteStream(fc.nat()), fc.constantFrom('en', 'tr'), (stream, locale) => {
      const code = newInviteCode((below) => stream.next().value % below);
      expect(normaliseInviteCode(spacedInviteCode(code).toLocaleLowerCase(locale))).toBe(code);
    }),
  );
});
