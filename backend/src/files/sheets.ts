import { FileRefusal, type Cell, type Table } from '@agency/core/text/table';
import Papa from 'papaparse';
import { MOST_CELLS, MOST_ROWS, tooManyCells } from './table-limits';
import { workbookSheets } from './workbook';

const DELIMITERS = ['\t', ';', ','];
const ZIP_SIGNATURE = Buffer.from('PK\x03\x04');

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
      if (cells > MOST_CELLS || rows.length === MOST_ROWS) throw tooManyCells();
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

/**
 * The sheets of an .xlsx workbook, or the one table of CSV text. It blocks, so it belongs in a worker.
 * `columnsUsed` may tell from the top of a table which columns need reading below it.
 */
export async function sheetsOf(
  bytes: Uint8Array,
  columnsUsed?: (top: Table) => number[] | undefined,
): Promise<Table[]> {
  try {
    const isWorkbook = ZIP_SIGNATURE.equals(bytes.subarray(0, ZIP_SIGNATURE.length));
    if (!isWorkbook) return [tableOf(csvRows(bytes))];
    return (await workbookSheets(bytes, columnsUsed && ((top) => columnsUsed(tableOf(top))))).map(tableOf);
  } catch (error) {
    if (error instanceof FileRefusal) throw error;
    throw new FileRefusal(
      'unreadable_file',
      'The file is neither an .xlsx workbook nor UTF-8 text, or it is damaged. Save it as "Excel Workbook (.xlsx)" or "CSV UTF-8".',
    );
  }
}
