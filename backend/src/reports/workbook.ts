import type { Language } from '@agency/core/text/languages';
import writeExcelFile, { type Cell } from 'write-excel-file/node';
import type { ColumnKind, ReportSheet, Value } from './sheet';

/** A spreadsheet shows these with its own locale's marks. */
const FORMATS: Record<Exclude<ColumnKind, 'money'>, string> = {
  text: '@',
  day: 'yyyy-mm-dd',
  whole: '#,##0',
  decimal: '#,##0.0',
  share: '0.0%',
};

const HEADER = { fontWeight: 'bold', textColor: '#FFFFFF', backgroundColor: '#2E1065', wrap: true } as const;
const USUAL_WIDTH = 16;

function cellOf(value: Value, kind: ColumnKind): Cell {
  // The library refuses a format on an empty text, such as a nameless creator's handle.
  if (value === null || value === '') return null;
  if (kind === 'money') {
    const decimals = String(value).replace(/^\d+/, '').replace(/\d/g, '0');
    return { value: Number(value), format: FORMATS.whole + decimals };
  }
  return { value: kind === 'day' ? new Date(value) : value, format: FORMATS[kind] };
}

export function workbookOf(sheets: readonly ReportSheet[], language: Language): Promise<Buffer> {
  return writeExcelFile(
    sheets.map(({ name, columns, rows }) => ({
      sheet: name,
      rightToLeft: language === 'ar',
      stickyRowsCount: 1,
      stickyColumnsCount: 1,
      columns: columns.map(({ width = USUAL_WIDTH }) => ({ width })),
      data: [
        columns.map(({ title }) => ({ ...HEADER, value: title })),
        ...rows.map((row) => columns.map(({ kind }, index) => cellOf(row[index] ?? null, kind))),
      ],
    })),
  ).toBuffer();
}
