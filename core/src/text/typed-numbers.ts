import type { Language } from './languages';
import { plainText } from './typed-text';

/** The marks are a table because Hermes on iOS cannot take a formatted number apart. */
interface Marks {
  decimal: '.' | ',';
  /** Besides spaces and apostrophes, which group digits in any language. */
  group: '.' | ',' | ' ';
}

const POINT: Marks = { decimal: '.', group: ',' };
const COMMA: Marks = { decimal: ',', group: '.' };
const SPACED: Marks = { decimal: ',', group: ' ' };

const MARKS: Record<Language, Marks> = {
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

function inAscii(text: string, marks: Marks): string {
  return plainText(text)
    .trim()
    .replace(/[\u00a0\u2009\u202f'\u2019\u066c]/g, ' ')
    .replace(/[\u060c\uff0c]/g, ',')
    .replace(/\uff0e/g, '.')
    .replace(/\u066b/g, marks.decimal);
}

/** The digits before and after the decimal mark, if the text is a number in these marks. */
function digitsOf(ascii: string, marks: Marks): { whole: string; fraction: string } | null {
  const [before = '', fraction = '', ...more] = ascii.split(marks.decimal);
  const match = WHOLE_PART.exec(before === '' && fraction !== '' ? '0' : before);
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
 * A whole number of 0 or more as a user of `language` types it, or `null`.
 * `30.000` is thirty thousand in Turkish. In English it is refused, since it may mean either that or thirty.
 *
 * `shown` is the whole number that the field started with. Its marks only group digits wherever an edit has
 * left them, so a zero added to `70,002` gives 700,020.
 */
export function readWhole(text: string, language: Language, shown = ''): number | null {
  const marks = MARKS[language];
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
export function readDecimal(text: string, language: Language): string | null {
  const marks = MARKS[language];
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
export function asTyped(value: number | string, language: Language): string {
  return String(value).replace('.', MARKS[language].decimal);
}
