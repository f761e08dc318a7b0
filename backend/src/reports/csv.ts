import { monthsFrom } from '@agency/core/calendar/dates';
import { LANGUAGES, type Language } from '@agency/core/text/languages';
import { asTyped } from '@agency/core/text/typed-numbers';
import Papa from 'papaparse';
import type { ColumnKind, ReportSheet, Value } from './sheet';

/** Without it Excel reads the file in the system's legacy encoding. */
const BYTE_ORDER_MARK = '\ufeff';

const MONTH_NAMES = new Set(
  LANGUAGES.flatMap((language) =>
    (['short', 'long'] as const).flatMap((month) => {
      const format = new Intl.DateTimeFormat(language, { month, timeZone: 'UTC' });
      return monthsFrom('2000-01', '2000-12').map((each) => format.format(new Date(each)));
    }),
  ).map((name) => name.toLowerCase().replace('.', '')),
);

/** Whether a spreadsheet would run the text as a formula, or turn it into a number or, like `may12`, a date. */
function needsGuard(text: string): boolean {
  if (/^[1-9]\d{0,3}$/.test(text)) return false;
  if (/^([\s=+\-@'\d.,(＝＋－＠]|(true|false)$)/i.test(text)) return true;
  const word = /^(\p{L}+)[ ./-]?\d{1,4}$/u.exec(text)?.[1];
  return word !== undefined && MONTH_NAMES.has(word.toLowerCase());
}

function cellOf(value: Value, kind: ColumnKind, language: Language): string {
  if (value === null) return '';
  if (kind === 'money') return asTyped(value, language);
  if (typeof value === 'string') return kind === 'text' && needsGuard(value) ? `'${value}` : value;
  return asTyped(kind === 'share' ? Math.round(value * 1000) / 10 : value, language);
}

/** A spreadsheet splits on semicolons wherever the comma is the decimal mark. */
export function csvOf({ columns, rows }: ReportSheet, language: Language): string {
  const lines = [
    columns.map(({ title }) => cellOf(title, 'text', language)),
    ...rows.map((row) => columns.map(({ kind }, index) => cellOf(row[index] ?? null, kind, language))),
  ];
  const delimiter = asTyped(0.5, language).includes(',') ? ';' : ',';
  // Quoted, a name with the other separator in it stays one cell even if the spreadsheet splits on both.
  const quotes = (cell: string): boolean => /[,;\t]/.test(cell) && !/^\d+,\d+$/.test(cell);
  return `${BYTE_ORDER_MARK}${Papa.unparse(lines, { delimiter, quotes })}\r\n`;
}
