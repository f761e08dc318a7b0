import { MEGABYTE } from '@agency/core/contract/limits';
import { Unzip, UnzipInflate, type UnzipFile } from 'fflate';
import { Parser } from 'saxen';
import { checkTableSize, checkUnpackedSize, padded } from './table-limits';

const MOST_PARTS = 1_000;
/** Enough for the most cells that a file may span. */
const MOST_ELEMENTS = 6_000_000;
/** Far more than a cell can hold. */
const MOST_BYTES_BETWEEN_ELEMENTS = MEGABYTE / 2;
/** Deflate packs 1,032 to 1 at most, so a slice unpacks to a megabyte or less. */
const SLICE_BYTES = 1_024;

export interface WorkbookSurvey {
  /** The workbook's `date1904` attribute, as it is written. */
  date1904: string | undefined;
}

/** `AA7` is in column 27 of row 7. */
function placeOf(address: string): { column: number; row: number } {
  const letters = address.search(/\d/);
  let column = 0;
  for (let index = 0; index < letters; index++) column = column * 26 + address.charCodeAt(index) - 64;
  return { column, row: Number(address.slice(letters)) };
}

/**
 * Streams through a workbook, and refuses it as soon as it passes a limit. The library that reads it has
 * none: it unpacks everything, and fills in each sheet's rectangle up to the farthest cell.
 */
export function surveyWorkbook(bytes: Uint8Array): WorkbookSurvey {
  const survey: WorkbookSurvey = { date1904: undefined };
  const total = { parts: 0, bytes: 0, elements: 0, cells: 0 };

  function surveyPart(part: UnzipFile): void {
    const sheet = { row: 0, rows: 0, columns: 0 };
    let bytesSinceElement = 0;
    const parser = new Parser();
    // Whether a part that is not XML matters is for the library to say.
    parser.on('error', () => (bytesSinceElement = -Infinity));
    parser.on('openTag', (prefixed, attributes, decode, isEmpty) => {
      bytesSinceElement = 0;
      if (++total.elements > MOST_ELEMENTS) throw padded();
      const name = prefixed.slice(prefixed.indexOf(':') + 1);
      if (name === 'workbookPr') survey.date1904 ??= attributes().date1904;
      if (name === 'row') {
        sheet.row = Number(attributes().r ?? sheet.row + 1);
        checkTableSize('rows', sheet.row);
      }
      if (name !== 'c') return;
      const { column, row } = placeOf(decode(attributes().r ?? ''));
      // A row need not state its number, and then has that of its cells.
      sheet.row = Math.max(sheet.row, row);
      checkTableSize('rows', sheet.row);
      // A cell that carries only a format takes no room.
      if (isEmpty) return;
      total.cells -= sheet.rows * sheet.columns;
      sheet.rows = sheet.row;
      sheet.columns = Math.max(sheet.columns, column);
      total.cells += sheet.rows * sheet.columns;
      checkTableSize('cells', total.cells);
    });

    part.ondata = (error, chunk) => {
      if (error) throw error;
      // Bytes are counted as they come out, because declared sizes can be false.
      total.bytes += chunk.length;
      checkUnpackedSize(total.bytes);
      bytesSinceElement += chunk.length;
      parser.write(Buffer.from(chunk).toString('latin1'));
      if (bytesSinceElement > MOST_BYTES_BETWEEN_ELEMENTS) throw padded();
    };
    part.start();
  }

  const archive = new Unzip((part) => {
    if (++total.parts > MOST_PARTS) throw padded();
    checkUnpackedSize(total.bytes + (part.originalSize ?? 0));
    if (part.name.endsWith('.xml') || part.name.endsWith('.rels')) surveyPart(part);
  });
  archive.register(UnzipInflate);
  for (let start = 0; start < bytes.length; start += SLICE_BYTES)
    archive.push(bytes.subarray(start, start + SLICE_BYTES), start + SLICE_BYTES >= bytes.length);
  return survey;
}
