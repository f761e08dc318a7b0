import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { LANGUAGES } from '../languages';
import { asTyped, readDecimal, readWhole } from '../typed-numbers';

const language = fc.constantFrom(...LANGUAGES);

describe('whole numbers', () => {
  test.each([
    ['30.000', 'tr'],
    ['30 000', 'fr'],
    ['30\u202f000', 'fr'],
    ['30\u00a0000', 'ru'],
    ['٣٠٠٠٠', 'ar'],
    ['\u200f٣٠٬٠٠٠', 'ar'],
    ['۳۰۰۰۰', 'ar'],
    ['３０，０００', 'zh'],
    [' 30,000 ', 'en'],
    ['30,000.00', 'en'],
    ['30.000,00', 'de'],
    ['30’000', 'de'],
    ['30 000', 'es'],
  ] as const)('%s in %s is thirty thousand', (text, locale) => {
    expect(readWhole(text, locale)).toBe(30_000);
  });

  test.each([
    ['30.000', 'en'],
    ['30,000', 'tr'],
    ['30.000', 'fr'],
    ['30,00', 'en'],
    ['3,0000', 'en'],
    ['1,000 000', 'en'],
    ['0,500', 'en'],
    ['1.5', 'en'],
    ['1.5', 'de'],
    ['-5', 'en'],
    ['1e5', 'en'],
    ['0x10', 'en'],
    ['30k', 'en'],
    ['.', 'en'],
    ['', 'en'],
    ['9007199254740993', 'en'],
  ] as const)('%s in %s is refused', (text, locale) => {
    expect(readWhole(text, locale)).toBeNull();
  });

  test.each([
    ['70,002', '70,0020', 'en', 700_020],
    ['70,002', '70,00', 'en', 7000],
    ['70,002', '70,0050', 'en', 700_050],
    ['700.002', '1700.002', 'de', 1_700_002],
    ['70\u202f002', '70\u202f0020', 'fr', 700_020],
    ['٧٠٬٠٠٢', '٧٠٬٠٠٢0', 'ar', 700_020],
    ['70,002', '70,002.5', 'en', null],
    ['1.000', '1.5', 'de', null],
    ['500', '70,0020', 'en', null],
  ] as const)('a field that showed %s and now holds %s in %s is %s', (shown, text, locale, value) => {
    expect(readWhole(text, locale, shown)).toBe(value);
  });

  test.runIf(globalThis.Intl)('whatever a language prints is read back', () => {
    fc.assert(
      fc.property(fc.maxSafeNat(), language, (value, locale) => {
        expect(readWhole(value.toLocaleString(locale), locale)).toBe(value);
        expect(readWhole(value.toLocaleString('ar-EG'), locale)).toBe(value);
      }),
    );
  });

  test.runIf(globalThis.Intl)('whatever a region prints is read back, and its other mark is refused', () => {
    const regions = ['MX', 'DE', 'IN', 'CH', 'EG', 'MA', 'ZA', 'PT', 'AT', 'CA', '419'];
    const regional = fc.tuple(language, fc.constantFrom(...regions)).map((parts) => parts.join('-'));
    fc.assert(
      fc.property(fc.nat(), regional, (value, locale) => {
        expect(readWhole(value.toLocaleString(locale), locale)).toBe(value);
        for (const text of [(value / 100).toLocaleString(locale), asTyped(value / 100, locale)]) {
          expect(readDecimal(text, locale)).toBe(String(value / 100));
        }
      }),
      { numRuns: 1000 },
    );
    expect([
      readWhole('30.000', 'es-MX'),
      readWhole('30,000', 'en-DE'),
      readWhole('1,00,000', 'en-GB'),
    ]).toEqual([null, null, null]);
  });

  test.runIf(globalThis.Intl)("another language's spelling is read rightly or refused", () => {
    fc.assert(
      fc.property(fc.nat(2_000_000), language, language, (value, written, read) => {
        expect([value, null]).toContain(readWhole(value.toLocaleString(written), read));
      }),
      { numRuns: 1000 },
    );
  });
});

describe('decimals', () => {
  test.each([
    ['0,005', 'de', '0.005'],
    ['0.005', 'de', '0.005'],
    ['2,5', 'en', '2.5'],
    ['1.500', 'de', '1500'],
    ['1.500', 'en', '1.5'],
    ['1 234,50', 'fr', '1234.5'],
    ['٢٫٥', 'ar', '2.5'],
    ['.5', 'en', '0.5'],
    ['007.', 'en', '7'],
    ['1.500', 'fr', null],
    ['1.2.3', 'en', null],
    ['5%', 'en', null],
    ['', 'en', null],
  ] as const)('%s in %s is %s', (text, locale, value) => {
    expect(readDecimal(text, locale)).toBe(value);
  });

  test('a stored value survives its input', () => {
    fc.assert(
      fc.property(fc.nat(), language, (thousandths, locale) => {
        const value = thousandths / 1000;
        expect(readDecimal(asTyped(value, locale), locale)).toBe(String(value));
      }),
    );
  });
});
