import type { Cell } from '@agency/core/table';
import { zipSync } from 'fflate';
import readWorkbook from 'read-excel-file/node';
import { cellsSpanned, cutAt, endOfRows, narrowedTo } from './sheet-xml';
import { MOST_CELLS, tooManyCells } from './table-limits';
import { unpack, type Parts } from './workbook-parts';

/** Well past the last row in which headers are looked for. */
const TOP_ROWS = 60;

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
  const [long, another] = Object.entries(parts).flatMap(([name, xml]) => {
    const end = endOfRows(xml, TOP_ROWS);
    return end === undefined ? [] : [{ name, xml, end }];
  });
  if (!long || another) return parts;
  const [top = [], ...others] = await readParts({ ...parts, [long.name]: cutAt(long.xml, long.end) });
  const columns = others.length === 0 && columnsUsed(top);
  return columns ? { ...parts, [long.name]: narrowedTo(columns, long.xml, long.end) } : parts;
}

/** Every sheet's cells. Those of a single long sheet that `columnsUsed` leaves out may come back empty. */
export async function workbookSheets(bytes: Uint8Array, columnsUsed?: ColumnsUsed): Promise<Cell[][][]> {
  const parts = unpack(bytes);
  return readParts(columnsUsed ? await narrowed(parts, columnsUsed) : parts);
}
