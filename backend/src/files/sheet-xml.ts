import { columnLetter } from '@agency/core/text/table';
import { MOST_ROWS, tooManyCells } from './table-limits';

// What is done to a workbook's XML before the library reads it.

const ROW_OR_CELL =
  /<(?:\w{1,20}:)?(row|c)\b(?:[^<>]{0,400}?\sr ?= ?["']([A-Z]{0,9})([^"'<>]{0,20}))?[^<>]{0,1000}>/g;

/** The library fills in the whole rectangle up to the farthest cell, so that is measured before it runs. */
export function cellsSpanned(xml: Buffer): number {
  let rows = 0;
  let lastRow = 0;
  let lastColumn = '';
  for (const [tag, name, column = '', digits = 0] of xml.toString('latin1').matchAll(ROW_OR_CELL)) {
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

/** Where the first `count` elements of this name end, if there are as many. */
export function endOf(xml: Buffer, element: string, count: number): number | undefined {
  const closing = `</${element}>`;
  let end = 0;
  for (let seen = 0; seen < count; seen++) {
    const found = xml.indexOf(closing, end);
    if (found === -1) return undefined;
    end = found + closing.length;
  }
  return end;
}

/** Without the elements of this name that come after the first `count`. */
export function keepingFirst(xml: Buffer, element: string, count: number): Buffer {
  const end = endOf(xml, element, count);
  if (end === undefined) return xml;
  const closing = `</${element}>`;
  return Buffer.concat([xml.subarray(0, end), xml.subarray(xml.lastIndexOf(closing) + closing.length)]);
}

/** No cell of the sheet refers to a shared string beyond this many. */
export function stringsReached(xml: Buffer): number {
  let most = 0;
  for (const [, value] of xml.toString('latin1').matchAll(/>([^<>]+)</g))
    most = Math.max(most, Number(value) || 0);
  return most + 1;
}

/** After `start`, drops the plain cells of other columns. A cell in any other form stays, and is read. */
export function narrowedTo(columns: readonly number[], xml: Buffer, start: number): Buffer {
  const address = `(?!(?:${columns.map(columnLetter).join('|')})\\d)[A-Z]+\\d+`;
  const content = '(?:<v>[^<]*</v>|<is><t[^<>]*>[^<]*</t></is>)';
  const unused = new RegExp(`(?:<c r="${address}"[^<>]*>${content}</c>){1,50}`, 'g');
  const rest = xml.toString('latin1', start).replace(unused, '');
  return Buffer.concat([xml.subarray(0, start), Buffer.from(rest, 'latin1')]);
}
