import { inflateRawSync } from 'node:zlib';
import { LIMITS } from '@agency/core/limits';
import { FileRefusal, type Cell } from '@agency/core/table';
import { Unzip, UnzipPassThrough, zipSync, type UnzipFile } from 'fflate';
import readWorkbook from 'read-excel-file/node';
import { MOST_CELLS, MOST_ROWS, tooManyCells } from './table-limits';

const MOST_PARTS = 1000;
const DEFLATE = 8;
const ROW_OR_CELL =
  /<(?:\w{1,20}:)?(row|c)\b(?:[^<>]{0,400}?\sr ?= ?["']([A-Z]{0,9})([^"'<>]{0,20}))?[^<>]{0,1000}>/g;

/** Has fflate hand entries over still deflated: zlib is faster, and can stop at a limit. */
class LeftDeflated extends UnzipPassThrough {
  static override compression = DEFLATE;
}

function tooLargeUnpacked(): FileRefusal {
  const limit = LIMITS.unpackedBytes / 1024 / 1024;
  return new FileRefusal('too_large', `The workbook unpacks to more than ${limit} MB.`, {
    what: 'unpacked',
    limit,
    megabytes: limit,
  });
}

function inflate(deflated: Buffer, maxOutputLength: number): Buffer {
  try {
    return inflateRawSync(deflated, { maxOutputLength, chunkSize: 256 * 1024 });
  } catch (error) {
    throw (error as NodeJS.ErrnoException).code === 'ERR_BUFFER_TOO_LARGE' ? tooLargeUnpacked() : error;
  }
}

/** The workbook's XML parts. Bytes are counted as they come out, because declared sizes can be false. */
function unpack(bytes: Uint8Array): Record<string, Buffer> {
  const packed: { entry: UnzipFile; chunks: Uint8Array[] }[] = [];
  const archive = new Unzip((entry) => {
    if (!/\.(xml|rels)$/.test(entry.name)) return;
    if (packed.length === MOST_PARTS) throw tooManyCells();
    const chunks: Uint8Array[] = [];
    packed.push({ entry, chunks });
    entry.ondata = (_, chunk) => void chunks.push(chunk);
    entry.start();
  });
  archive.register(LeftDeflated);
  archive.push(bytes, true);

  let room = LIMITS.unpackedBytes;
  return Object.fromEntries(
    packed.map(({ entry, chunks }) => {
      if ((entry.originalSize ?? 0) > room || room <= 0) throw tooLargeUnpacked();
      const part =
        entry.compression === DEFLATE ? inflate(Buffer.concat(chunks), room) : Buffer.concat(chunks);
      room -= part.length;
      return [entry.name, part];
    }),
  );
}

/** The library fills in the whole rectangle up to the farthest cell, so that is measured before it runs. */
function cellsSpanned(xml: string): number {
  let rows = 0;
  let lastRow = 0;
  let lastColumn = '';
  for (const [tag, name, column = '', digits = 0] of xml.matchAll(ROW_OR_CELL)) {
    const row = Number(digits);
    if (name === 'row') rows = Math.max(rows + 1, row);
    if (!(rows <= MOST_ROWS && row <= MOST_ROWS)) throw tooManyCells();
    // Empty cells that only carry a format take no room.
    if (name === 'row' || tag.endsWith('/>')) continue;
    lastRow = Math.max(lastRow, rows, row);
    if (column.length === lastColumn.length ? column > lastColumn : column.length > lastColumn.length)
      lastColumn = column;
  }
  return lastRow * [...lastColumn].reduce((sum, letter) => sum * 26 + letter.charCodeAt(0) - 64, 0);
}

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

/** Every sheet's cells. */
export async function workbookSheets(bytes: Uint8Array): Promise<Cell[][][]> {
  const parts = unpack(bytes);
  const cells = Object.values(parts).reduce((sum, part) => sum + cellsSpanned(part.toString('latin1')), 0);
  if (cells > MOST_CELLS) throw tooManyCells();
  // Packed again, so the library sees exactly what was measured.
  const { buffer, byteOffset, length } = zipSync(parts, { level: 0 });
  const sheets = await readWorkbook(Buffer.from(buffer, byteOffset, length), { parseNumber });
  return sheets.map(({ data }) => data.map((row) => row.map(cellOf)));
}
