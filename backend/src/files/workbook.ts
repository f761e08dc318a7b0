import { DAY_MS } from '@agency/core/calendar/dates';
import type { Cell } from '@agency/core/text/table';
import readWorkbook from 'read-excel-file/node';
import { surveyWorkbook, type WorkbookSurvey } from './workbook-survey';

/** A spreadsheet counts days from one of these two. */
const DAY_ZERO = { 1900: Date.parse('1899-12-30'), 1904: Date.parse('1904-01-01') };
const LONGEST_DURATION_MS = 100 * DAY_MS;

/** Digits that no double could have produced were written exactly, as a long ID may be, and stay text. */
function parseNumber(text: string): Cell {
  const value = Number(text);
  const exact = /^\d{16,30}$/.test(text) && String(value) !== text && BigInt(value) !== BigInt(text);
  return exact ? text : value;
}

/** A typed duration such as `90:02:52` is stored as a date just after day zero. */
function dateOrDuration(date: Date, { date1904 }: WorkbookSurvey): string {
  // The library knows `date1904="1"`, as Excel writes it, but not LibreOffice's `"true"`.
  const sinceDayZero = date.getTime() - DAY_ZERO[date1904 === '1' ? 1904 : 1900];
  if (sinceDayZero >= 0 && sinceDayZero < LONGEST_DURATION_MS) {
    const seconds = Math.round(sinceDayZero / 1000);
    return `${Math.floor(seconds / 3600)}h ${Math.floor(seconds / 60) % 60}m ${seconds % 60}s`;
  }
  const dayZero = DAY_ZERO[date1904 === '1' || date1904 === 'true' ? 1904 : 1900];
  return new Date(dayZero + sinceDayZero).toJSON() ?? String(date);
}

/** Every sheet's cells. */
export async function workbookSheets(bytes: Uint8Array): Promise<Cell[][][]> {
  const survey = surveyWorkbook(bytes);
  const cellOf = (value: unknown): Cell => {
    if (value instanceof Date) return dateOrDuration(value, survey);
    return typeof value === 'number' ? value : String(value ?? '');
  };
  const sheets = await readWorkbook(Buffer.from(bytes), { parseNumber });
  // A tab that holds only a chart comes without data.
  return sheets.map(({ data = [] }) => data.map((row) => row.map(cellOf)));
}
