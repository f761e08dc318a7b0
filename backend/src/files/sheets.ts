import { FileRefusal, type Cell, type Table } from '@agency/core/text/table';
import Papa from 'papaparse';
import { isWorkbook } from './file-size';
import { checkTableSize } from './table-limits';
import { workbookSheets } from './workbook';

const DELIMITERS = ['\t', ';', ','];

/** The one that makes the largest block of even rows. A title above the table misleads Papa's own guess. */
function delimiterOf(text: string): string | undefined {
  const top = text.slice(0, 64 * 1024);
  const blocks = DELIMITERS.map((delimiter) => {
    const widths = Papa.parse<string[]>(top, { delimiter, preview: 50 }).data.map((row) => row.length);
    return Math.max(...widths.map((width) => (width - 1) * widths.filter((other) => other === width).length));
  });
  return DELIMITERS[blocks.indexOf(Math.max(...blocks))];
}

function csvRows(bytes: Uint8Array): Cell[][] {
  const text = new TextDecoder('utf-8', { fatal: true }).decode(bytes).replace(/\r\n?/g, '\n');
  if (text.includes('\0')) throw new Error('Not text');
  const rows: Cell[][] = [];
  let cells = 0;
  Papa.parse<string[]>(text, {
    delimiter: delimiterOf(text),
    step: ({ data, errors }) => {
      // An open quote swallows the rows after it.
      if (errors.some(({ code }) => code === 'MissingQuotes')) throw new Error('A quote is never closed');
      cells += data.length;
      checkTableSize('cells', cells);
      checkTableSize('rows', rows.length + 1);
      rows.push(data.map((cell) => cell.trim()));
    },
  });
  return rows;
}

function tableOf(rows: Cell[][]): Table {
  return rows.flatMap((cells, index) =>
    cells.some((cell) => cell !== '') ? [{ number: index + 1, cells }] : [],
  );
}

/** The sheets of an .xlsx workbook, or the one table of CSV text. It blocks, so it belongs in a worker. */
export async function sheetsOf(bytes: Uint8Array): Promise<Table[]> {
  try {
    return (isWorkbook(bytes) ? await workbookSheets(bytes) : [csvRows(bytes)]).map(tableOf);
  } catch (error) {
    if (error instanceof FileRefusal) throw error;
    throw new FileRefusal(
      'unreadable_file',
      'The file is neither an .xlsx workbook nor UTF-8 text, or it is damaged. Save it as "Excel Workbook (.xlsx)" or "CSV UTF-8".',
    );
  }
}
