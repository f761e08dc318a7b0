import type { Language } from './languages';
import { plainText } from './typed-text';

/** A language such as `es`, or one with a region such as `es-MX`. */
export type Locale = string;

interface Marks {
  decimal: '.' | ',';
  /** Besides spaces and apostrophes, which group digits in any language. */
  group: '.' | ',' | ' ';
  /** Digits above the thousands go in pairs, as in India's 12,34,567. */
  pairs?: boolean;
}

const POINT: Marks = { decimal: '.', group: ',' };
const COMMA: Marks = { decimal: ',', group: '.' };
const SPACED: Marks = { decimal: ',', group: ' ' };

/** Which region's marks a bare language gets differs between engines, so these are fixed. */
const LANGUAGE_MARKS: Record<Language, Marks> = {
  en: POINT,
  ar: POINT,
  zh: POINT,
  de: COMMA,
  es: COMMA,
  id: COMMA,
  pt: COMMA,
  tr: COMMA,
  fr: SPACED,
  ru: SPACED,
};

const WHOLE_PART = /^(\d+|[1-9]\d{0,2}([ .,])\d{3}(?:\2\d{3})*)$/;
const WHOLE_PART_IN_PAIRS = /^([1-9]\d?([ .,])(?:\d\d\2)*\d{3})$/;

function inAscii(text: string, marks: Marks): string {
  return plainText(text)
    .trim()
    .replace(/[\u00a0\u2009\u202f'\u2019\u066c]/g, ' ')
    .replace(/[\u060c\uff0c]/g, ',')
    .replace(/\uff0e/g, '.')
    .replace(/\u066b/g, marks.decimal);
}

const knownMarks = new Map<Locale, Marks>(Object.entries(LANGUAGE_MARKS));

/** Read off a printed number, since Hermes on iOS has no `formatToParts`. */
function printedMarks(locale: Locale): Marks {
  const printed = inAscii((1234567.5).toLocaleString(locale), POINT);
  const marks = printed.endsWith('.5') ? POINT : printed.includes('.') ? COMMA : SPACED;
  return { ...marks, pairs: printed.startsWith(`12${marks.group}`) };
}

function marksOf(locale: Locale): Marks {
  const marks = knownMarks.get(locale) ?? printedMarks(locale);
  knownMarks.set(locale, marks);
  return marks;
}

/** The digits before and after the decimal mark, if the text is a number in these marks. */
function digitsOf(ascii: string, marks: Marks): { whole: string; fraction: string } | null {
  const [before = '', fraction = '', ...more] = ascii.split(marks.decimal);
  const wholePart = before === '' && fraction !== '' ? '0' : before;
  const match = WHOLE_PART.exec(wholePart) ?? (marks.pairs && WHOLE_PART_IN_PAIRS.exec(wholePart));
  if (!match || more.length > 0 || !/^\d*$/.test(fraction)) return null;
  const [written, , group = ' '] = match;
  if (group !== ' ' && group !== marks.group) return null;
  return { whole: written.replace(/\D/g, '').replace(/^0+(?=\d)/, ''), fraction };
}

/** Whether `text` is `shown` with digits added or characters removed at one place. */
function keepsMarksOf(shown: string, text: string): boolean {
  const shorter = Math.min(shown.length, text.length);
  let start = 0;
  while (start < shorter && shown[start] === text[start]) start++;
  let end = 0;
  while (end < shorter - start && shown[shown.length - 1 - end] === text[text.length - 1 - end]) end++;
  const typed = text.slice(start, text.length - end);
  return typed === '' || (text.length > shown.length && /^\d+$/.test(typed));
}

/**
 * A whole number of 0 or more as a user of `locale` types it, or `null`.
 * `30.000` is thirty thousand in Turkish. In English it is refused, since it may mean either that or thirty.
 *
 * `shown` is the whole number that the field started with. Its marks only group digits wherever an edit has
 * left them, so a zero added to `70,002` gives 700,020.
 */
export function readWhole(text: string, locale: Locale, shown = ''): number | null {
  const marks = marksOf(locale);
  const ascii = inAscii(text, marks);
  const digits = digitsOf(
    keepsMarksOf(inAscii(shown, marks), ascii) ? ascii.replace(/\D/g, '') : ascii,
    marks,
  );
  if (!digits || !/^0{0,2}$/.test(digits.fraction)) return null;
  const value = Number(digits.whole);
  return Number.isSafeInteger(value) ? value : null;
}

/** A number of 0 or more as typed, in exact plain form such as `"0.005"`, or `null`. */
export function readDecimal(text: string, locale: Locale): string | null {
  const marks = marksOf(locale);
  // A phone's keypad may offer only the other mark. It is taken where it cannot be grouping digits.
  const ascii = inAscii(text, marks).replace(/^0[.,]\d+$|^\d+[.,]\d{1,2}$/, (number) =>
    number.replace(/[.,]/, marks.decimal),
  );
  const digits = digitsOf(ascii, marks);
  if (!digits) return null;
  const fraction = digits.fraction.replace(/0+$/, '');
  return fraction === '' ? digits.whole : `${digits.whole}.${fraction}`;
}

/** A stored number as the text to start an input with. Both readers give it back unchanged. */
export function asTyped(value: number | string, locale: Locale): string {
  return String(value).replace('.', marksOf(locale).decimal);
}
