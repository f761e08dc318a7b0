import { daysInMonth, monthOf, utcDay, type Day } from '../calendar/dates';
import type { Cell } from '../text/table';
import { withWesternDigits } from '../text/typed-text';
import { DURATION_UNITS, meaningsOf, wordKey } from './vocabulary';

// Each reader takes a cell that holds something, and gives `undefined` for what it cannot read.

/** No value that these readers accept is longer, so the patterns below never meet long text. */
const LONGEST_VALUE = 80;
const MINUTE_MS = 60_000;
/** ASCII words with single spaces and no quotes, as nearly every cell is. Such text needs no tidying. */
const PLAIN = /^[#-&(-~]{1,80}(?: [#-&(-~]{1,80}){0,5}$/;

/** Without padding, control characters or invisible marks, except the one that joins emoji. */
export function textOf(cell: Cell): string {
  const text = String(cell);
  if (PLAIN.test(text)) return text;
  return text
    .replace(/(?!\u200d)\p{Cf}/gu, '')
    .replace(/[\s\p{Cc}]+/gu, ' ')
    .trim();
}

export function isBlank(cell: Cell): boolean {
  return /^[-–—−]?$/.test(textOf(cell));
}

/** With Western digits and separators, and without the marks that keep a spreadsheet's cell as text. */
function valueText(cell: Cell): string {
  const text = textOf(cell);
  if (text.length > LONGEST_VALUE) return '';
  if (PLAIN.test(text)) return text;
  return withWesternDigits(text.normalize('NFKC'))
    .replace(/^'|^="(.*)"$/, '$1')
    .replaceAll('٬', ',')
    .replaceAll('٫', '.');
}

const GROUPED = /^([1-9]\d{0,2}([,. '’])(?:\d{3}\2)*\d{3}|[1-9]\d?(,)(?:\d{2},)+\d{3})(?:(?!\2\3)[.,]0+)?$/;

function digitsOf(cell: Cell): string | undefined {
  const text = valueText(cell);
  const grouped = typeof cell === 'string' ? GROUPED.exec(text)?.[1] : undefined;
  return grouped?.replace(/\D/g, '') ?? /^(\d+)(?:[.,]0+)?$/.exec(text)?.[1];
}

/** A whole number from 0 to `most`. Counts have no fractions, so `12.500` can only be grouped digits. */
export function readCount(cell: Cell, most: number): number | undefined {
  const count = Number(digitsOf(cell));
  return count <= most ? count : undefined;
}

const UNITS = meaningsOf(DURATION_UNITS);
const SECONDS_IN = { hours: 3600, minutes: 60, seconds: 1 };
const DURATION_PART = /(\d+(?:[.,]\d+)?) ?(\p{L}+)\.?,? ?/guy;

function wholeMinutes(seconds: number): number {
  // 4.1 hours is 246 minutes, though in binary it falls just short.
  return Math.floor(seconds / 60 + 1e-9);
}

/** Whole minutes of `90h 2m 52s`, `90:02:52` or `9h45`. A bare number other than 0 has no unit, so is not read. */
export function readDuration(cell: Cell): number | undefined {
  const text = valueText(cell)
    .replace(/^(\d+):([0-5]\d):([0-5]\d)$/, '$1h $2m $3s')
    .replace(/^(\d+) ?h ?([0-5]\d)$/i, '$1h $2m');
  if (text === '0') return 0;
  let seconds = 0;
  let read = 0;
  let previous = Infinity;
  for (const [part, amount = '', word = ''] of text.matchAll(DURATION_PART)) {
    const unit = UNITS.get(word) ?? UNITS.get(wordKey(word));
    if (!unit || SECONDS_IN[unit] >= previous || (unit !== 'hours' && /\D/.test(amount))) return undefined;
    previous = SECONDS_IN[unit];
    seconds += Number(amount.replace(',', '.')) * previous;
    read += part.length;
  }
  return read > 0 && read === text.length ? wholeMinutes(seconds) : undefined;
}

/** Whole minutes of decimal hours or of a duration. No month has 1,000 hours, so `1,250` is a fraction. */
export function readHours(cell: Cell): number | undefined {
  const text = valueText(cell);
  const isNumber = /^\d+([.,]\d+)?(E[+-]?\d\d?)?$/i.test(text);
  return isNumber ? wholeMinutes(Number(text.replace(',', '.')) * SECONDS_IN.hours) : readDuration(cell);
}

const DATE = String.raw`(2\d{3})[-/._](\d\d?)[-/._](\d\d?)`;
const ZONE = String.raw`\(?(?:Z|UTC|GMT)? ?(?:([+-])(\d\d?)(?:[:_]?(\d\d))?)?\)?`;
const PERIOD = new RegExp(`^${DATE} ?[~〜–—-] ?${DATE}$`);
const TIME = new RegExp(String.raw`^${DATE}(?:[ T](\d\d?):(\d\d)(?::\d\d(?:\.\d+)?)?)? ?${ZONE}$`, 'i');
const TIME_IN_NAME = new RegExp(String.raw`${DATE}[ _](\d\d)[_:](\d\d)(?:[_:]\d\d)?[ _]?${ZONE}`, 'i');

function dayFrom([year = '', month = '', date = '']: string[]): Day | undefined {
  const day = `${year}-${month.padStart(2, '0')}-${date.padStart(2, '0')}`;
  const inRange = (text: string, most: number): boolean => Number(text) >= 1 && Number(text) <= most;
  return inRange(month, 12) && inRange(date, daysInMonth(monthOf(day))) ? day : undefined;
}

function instantFrom(match: RegExpExecArray | null): number | undefined {
  const day = match && dayFrom(match.slice(1, 4));
  if (!day) return undefined;
  const [hour = '0', minute = '0', sign, zoneHours = '0', zoneMinutes = '0'] = match.slice(4);
  if (Number(hour) > 23 || Number(minute) > 59 || Number(zoneHours) > 14) return undefined;
  const offset = (sign === '-' ? -1 : 1) * (Number(zoneHours) * 60 + Number(zoneMinutes));
  return Date.parse(day) + (Number(hour) * 60 + Number(minute) - offset) * MINUTE_MS;
}

export interface DataPeriod {
  from: Day;
  through: Day;
}

/** Dates must start with the year: `03/04/2027` could be either of two days. */
export function readPeriod(cell: Cell): DataPeriod | undefined {
  const match = PERIOD.exec(valueText(cell));
  const from = match && dayFrom(match.slice(1, 4));
  const through = match && dayFrom(match.slice(4));
  return from && through && from <= through ? { from, through } : undefined;
}

/** The portal's (UTC) day of a time such as `2027-01-05 02:07:59 (UTC+0)`. */
export function readUtcDay(cell: Cell): Day | undefined {
  const instant = instantFrom(TIME.exec(valueText(cell)));
  return instant === undefined ? undefined : utcDay(instant);
}

/** The time in a name such as `Creator data 2027_03_06 09_15 UTC+0.xlsx`, in milliseconds. */
export function readTimeInName(fileName: string): number | undefined {
  return instantFrom(TIME_IN_NAME.exec(fileName));
}

/** The ID, unless a spreadsheet has made it a number too long to be exact. */
export function readCreatorId(cell: Cell): string | undefined {
  if (typeof cell === 'number' && !Number.isSafeInteger(cell)) return undefined;
  const digits = digitsOf(cell);
  return digits === undefined || /^0+$/.test(digits) ? undefined : digits;
}

/** A spreadsheet keeps 15 digits of an ID's 19, and writes zeros for the rest. */
export function mayBeRounded(id: string): boolean {
  return /^\d{15,}0000$/.test(id);
}

/** The portal replaces a leaver's ID with a sentence, in the user's language. */
export function isSentence(cell: Cell): boolean {
  const text = textOf(cell);
  return !/\d/.test(text) && (text.split(' ').length >= 3 || /[\u3040-\u9fff]{5}/.test(text));
}
