import { LIMITS } from '@agency/core/limits';
import { FileRefusal, type Cell } from '@agency/core/table';
import { Unzip, UnzipInflate, zipSync } from 'fflate';
import readWorkbook from 'read-excel-file/node';
import { MOST_CELLS, MOST_ROWS, tooManyCells } from './table-limits';

/** Deflate expands about a thousandfold at most, so one step unpacks to 16 MB or less. */
const STEP_BYTES = 16 * 1024;
const MOST_PARTS = 1000;

function tooLargeUnpacked(): FileRefusal {
  const limit = LIMITS.unpackedBytes / 1024 / 1024;
  return new FileRefusal('too_large', `The workbook unpacks to more than ${limit} MB.`, {
    what: 'unpacked',
    limit,
    megabytes: limit,
  });
}

/** The workbook's XML parts. Bytes are counted as they come out, because declared sizes can be false. */
function unpack(bytes: Uint8Array): Record<string, Buffer> {
  const parts = new Map<string, Uint8Array[]>();
  let unpacked = 0;
  let failure: Error | undefined;
  const archive = new Unzip((entry) => {
    if (!/\.(xml|rels)$/.test(entry.name)) return;
    if (unpacked + (entry.originalSize ?? 0) > LIMITS.unpackedBytes) throw tooLargeUnpacked();
    if (parts.size === MOST_PARTS) throw tooManyCells();
    const chunks: Uint8Array[] = [];
    parts.set(entry.name, chunks);
    entry.ondata = (error, chunk) => {
      if (error) failure = error;
      else unpacked += chunk.length;
      chunks.push(chunk);
    };
    entry.start();
  });
  archive.register(UnzipInflate);
  for (let start = 0; start < bytes.length; start += STEP_BYTES) {
    archive.push(bytes.subarray(start, start + STEP_BYTES), start + STEP_BYTES >= bytes.length);
    if (unpacked > LIMITS.unpackedBytes) throw tooLargeUnpacked();
    if (failure) throw failure;
  }
  return Object.fromEntries([...parts].map(([name, chunks]) => [name, Buffer.concat(chunks)]));
}

/** The library fills in the whole rectangle up to the farthest cell, so that is measured before it runs. */
function cellsSpanned(xml: string): number {
  let rows = 0;
  let lastRow = 0;
  let lastColumn = 0;
  for (const [tag, name] of xml.matchAll(/<(?:\w{1,20}:)?(row|c)\b[^<>]*>/g)) {
    const [, letters = '', digits = ''] = /\sr\s*=\s*["']([A-Z]*)([^"']*)/.exec(tag) ?? [];
    if (name === 'row') rows = Math.max(rows + 1, Number(digits));
    if (!(rows <= MOST_ROWS && Number(digits) <= MOST_ROWS)) throw tooManyCells();
    // Empty cells that only carry a format take no room.
    if (name === 'row' || tag.endsWith('/>')) continue;
    lastRow = Math.max(lastRow, rows, Number(digits));
    const column = [...letters].reduce((sum, letter) => sum * 26 + letter.charCodeAt(0) - 64, 0);
    lastColumn = Math.max(lastColumn, column);
  }
  return lastRow * lastColumn;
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
