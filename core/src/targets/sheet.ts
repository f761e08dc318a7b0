import type { Creator } from '../roster/api';
import type { SheetPreview, SheetProblem } from './api';
import { handleKey } from '../imports/source-figures';
import type { Language } from '../text/languages';
import type { Cell, Table, TableRow } from '../text/table';
import { asTarget, readTarget, type TypedTarget } from './rules';
import { withoutInvisibles } from '../text/typed-text';

type Listed = Pick<Creator, 'id' | 'handle' | 'status' | 'target'>;

/** The titles that each of the two columns goes by, in any language. */
export interface ColumnTitles {
  handle: readonly string[];
  target: readonly string[];
}

interface Layout {
  handle: number;
  target: number;
  firstRow: number;
  /** The column after the target's has no title. */
  endsAtTarget: boolean;
}

const HEADER_SEARCH_ROWS = 30;
const QUOTED_CHARACTERS = 100;

function textOf(cell: Cell | undefined): string {
  return String(cell ?? '').trim();
}

/** Also ignores direction marks, and the apostrophe that keeps a report's cell text. */
function keyOf(cell: Cell | undefined): string {
  return handleKey(withoutInvisibles(textOf(cell)).replace(/^'/, ''));
}

/** Letters alone, so that case (Turkish included), accents and punctuation do not matter. */
function titleKey(cell: Cell): string {
  return textOf(cell).toUpperCase().normalize('NFKD').replace(/\P{L}/gu, '');
}

function columnsTitled(row: readonly Cell[], titles: readonly string[]): number[] {
  const keys = titles.map(titleKey);
  return row.flatMap((cell, column) => (keys.includes(titleKey(cell)) ? [column] : []));
}

/** The columns in use, the one that names the most creators first. */
function columnsByMatches(rows: Table, creators: ReadonlyMap<string, Listed>): number[] {
  const matches = new Map<number, number>();
  for (const { cells } of rows) {
    cells.forEach((cell, column) => {
      if (textOf(cell) === '') return;
      matches.set(column, (matches.get(column) ?? 0) + Number(creators.has(keyOf(cell))));
    });
  }
  return [...matches].sort(([a, inA], [b, inB]) => inB - inA || a - b).map(([column]) => column);
}

function layoutOf(rows: Table, creators: ReadonlyMap<string, Listed>, titles: ColumnTitles): Layout | null {
  for (const [index, { cells: row }] of rows.slice(0, HEADER_SEARCH_ROWS).entries()) {
    const [target, rival] = columnsTitled(row, titles.target);
    // A header has two titles or more, unlike a heading or the row of a creator called "target".
    if (target === undefined || row.filter((cell) => titleKey(cell) !== '').length < 2) continue;
    if (rival !== undefined) return null;
    const handle =
      columnsTitled(row, titles.handle)[0] ??
      columnsByMatches(rows.slice(index + 1), creators).find((column) => column !== target);
    const endsAtTarget = textOf(row[target + 1]) === '';
    return handle === undefined ? null : { handle, target, firstRow: index + 1, endsAtTarget };
  }
  // With no title to go by, a third column could just as well be the target.
  const [handle, target, third] = columnsByMatches(rows, creators);
  if (handle === undefined || target === undefined || third !== undefined) return null;
  return { handle, target, firstRow: 0, endsAtTarget: false };
}

function targetIn(cell: Cell, language: Language): TypedTarget {
  if (typeof cell === 'string') return readTarget(cell, language);
  // A formula such as =G2*1.1 leaves a fraction that the sheet shows rounded. 0.3 is a misplaced share.
  return cell !== 0 && cell < 1 ? { problem: 'unreadable' } : asTarget(Math.round(cell));
}

/**
 * Matches rows of handle and target to creators. Every row below the header is either among `targets` or
 * among `problems`, unless it has nothing to say. `null` when the two columns cannot be told.
 */
export function readTargetSheet(
  rows: Table,
  roster: readonly Listed[],
  titles: ColumnTitles,
  language: Language,
): SheetPreview | null {
  const creators = new Map<string, Listed>();
  for (const creator of roster) {
    // A handle that a leaver gave up belongs to whoever holds it now.
    const key = keyOf(creator.handle);
    if (creators.get(key)?.status !== 'active') creators.set(key, creator);
  }
  const layout = layoutOf(rows, creators, titles);
  if (!layout) return null;

  const problems: SheetProblem[] = [];
  const list = ({ number, cells }: TableRow, problem: SheetProblem['problem']): void => {
    const quote = (column: number): string => textOf(cells[column]).slice(0, QUOTED_CHARACTERS);
    problems.push({ row: number, handle: quote(layout.handle), value: quote(layout.target), problem });
  };

  const claims = new Map<Listed, { row: TableRow; target: number | null }[]>();
  rows.slice(layout.firstRow).forEach((row) => {
    const cell = row.cells[layout.target] ?? '';
    const creator = creators.get(keyOf(row.cells[layout.handle]));
    const isEmpty = textOf(cell) === '';
    if (!creator) {
      if (!isEmpty || textOf(row.cells[layout.handle]) !== '') list(row, 'unmatched');
    } else if (isEmpty) {
      if (creator.target !== null) list(row, 'empty');
    } else {
      // An unquoted 30,000 falls into two cells of a CSV file, and must not pass for 30.
      const rest = row.cells[layout.target + 1];
      if (layout.endsAtTarget && typeof rest === 'string' && /^\d{3}$/.test(rest))
        return list(row, 'unreadable');
      const read = targetIn(cell, language);
      if ('problem' in read) return list(row, read.problem);
      if (!claims.has(creator)) claims.set(creator, []);
      claims.get(creator)?.push({ row, target: read.target });
    }
  });

  const targets: SheetPreview['targets'] = [];
  for (const [creator, [first, ...repeats]] of claims) {
    if (!first) continue;
    for (const repeat of repeats) list(repeat.row, 'repeated');
    if (repeats.some((repeat) => repeat.target !== first.target)) list(first.row, 'repeated');
    else targets.push({ creatorId: creator.id, diamondsTarget: first.target, expected: creator.target });
  }
  return { targets, problems: problems.sort((a, b) => a.row - b.row) };
}

/**
 * Rows copied from a spreadsheet are split at tabs alone, whatever commas their numbers hold. A list typed by
 * hand has only spaces between handle and number. `null` for other text, which may be CSV.
 */
export function pastedTable(pasted: string): Table | null {
  const tabbed = pasted.includes('\t')
    ? pasted
    : pasted.replace(/^ {0,20}([^\s,;":]{1,100}):? {1,20}(?=[\d\u0660-\u0669])/gm, '$1\t');
  if (!tabbed.includes('\t')) return null;
  return tabbed
    .split(/\r\n?|\n/)
    .flatMap((line, index) => (line.trim() === '' ? [] : [{ number: index + 1, cells: line.split('\t') }]));
}
