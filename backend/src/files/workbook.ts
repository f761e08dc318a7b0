import type { Cell } from '@agency/core/text/table';
import { zipSync } from 'fflate';
import readWorkbook from 'read-excel-file/node';
import { cellsSpanned, endOf, keepingFirst, narrowedTo, stringsReached } from './sheet-xml';
import { MOST_CELLS, tooManyCells } from './table-limits';
import { unpack, type Parts } from './workbook-parts';

/** Well past the last row in which headers are looked for. */
const TOP_ROWS = 60;
const STRINGS = 'xl/sharedStrings.xml';

/** Given the top of a sheet, the only columns that matter below it; `undefined` if that cannot be told. */
export type ColumnsUsed = (top: Cell[][]) => number[] | undefined;

/** Digits that no double could have produced were written exactly, as a long ID may be, and stay text. */
function parseNumber(text: string): Cell {
  const value = Number(text);
  const exact = /^\d{16,30}$/.test(text) && String(value) !== text && BigInt(value) !== BigInt(text);
  return exact ? text : value;
}

function cellOf(value: unknown): Cell {
  if (value instanceof Date) return value.toJSON() ?? String(value);
  return typeof value === 'number' ? value : String(value ?? '');
}

async function readParts(parts: Parts): Promise<Cell[][][]> {
  const cells = Object.values(parts).reduce((sum, part) => sum + cellsSpanned(part), 0);
  if (cells > MOST_CELLS) throw tooManyCells();
  // Packed again, so the library sees exactly what was measured.
  const { buffer, byteOffset, length } = zipSync(parts, { level: 0 });
  const sheets = await readWorkbook(Buffer.from(buffer, byteOffset, length), { parseNumber });
  return sheets.map(({ data }) => data.map((row) => row.map(cellOf)));
}

/** Reading costs the same for every cell, and an export has three columns for each one that is used. */
async function narrowed(parts: Parts, columnsUsed: ColumnsUsed): Promise<Parts> {
  const [sheet, another] = Object.entries(parts).filter(([, xml]) => xml.includes('sheetData'));
  if (!sheet || another) return parts;
  const [name, xml] = sheet;
  const end = endOf(xml, 'row', TOP_ROWS);
  if (end === undefined) return parts;

  const topXml = keepingFirst(xml, 'row', TOP_ROWS);
  const strings = parts[STRINGS] && { [STRINGS]: keepingFirst(parts[STRINGS], 'si', stringsReached(topXml)) };
  const [top = []] = await readParts({ ...parts, ...strings, [name]: topXml });
  const columns = columnsUsed(top);
  return columns ? { ...parts, [name]: narrowedTo(columns, xml, end) } : parts;
}

/** Every sheet's cells. Those of a single long sheet that `columnsUsed` leaves out may come back empty. */
export async function workbookSheets(bytes: Uint8Array, columnsUsed?: ColumnsUsed): Promise<Cell[][][]> {
  const parts = unpack(bytes);
  return readParts(columnsUsed ? await narrowed(parts, columnsUsed) : parts);
}
