import type { Cell, Table, TableRow } from '../text/table';
import type { ColumnChoice } from './api';
import { isHandleTitle, readTitle, type TitleReading, type ValueRole } from './column-titles';
import { TARGET_MEASURES, type TargetMeasure } from './measures';

export const VALUE_ROLES = [...TARGET_MEASURES, 'level'] as const satisfies ValueRole[];

/** Where a sheet of targets keeps what. */
export interface Layout {
  titles: readonly Cell[];
  body: Table;
  /** The columns that hold anything. */
  used: number[];
  choice: ColumnChoice;
  /** `likely` is worth a question, and `unknown` is not read without an answer. */
  certainty: 'sure' | 'likely' | 'unknown';
}

export interface LayoutClues {
  namesCreator: (cell: Cell) => boolean;
  /** What a lone column of numbers holds when no title says. */
  untitled: TargetMeasure;
}

type Titled = TitleReading & { column: number };

const HEADER_SEARCH_ROWS = 30;
/** Enough to tell which column names the creators. */
const SAMPLED_ROWS = 200;

export function textOf(cell: Cell | undefined): string {
  return String(cell ?? '').trim();
}

const isWord = (cell: Cell): boolean => /\p{L}/u.test(textOf(cell));
const isNumber = (cell: Cell): boolean => /\p{N}/u.test(textOf(cell)) && !isWord(cell);

function titledColumns(titles: readonly Cell[]): Titled[] {
  return titles.flatMap((title, column) => {
    const reading = readTitle(textOf(title));
    return reading ? [{ ...reading, column }] : [];
  });
}

/** A header has two titles or more, unlike a heading, and stands above the first creator with a number. */
function headerOf(rows: Table, { namesCreator }: LayoutClues): TableRow | undefined {
  let best: { row: TableRow; score: number } | undefined;
  for (const row of rows.slice(0, HEADER_SEARCH_ROWS)) {
    const { cells } = row;
    if (cells.some(namesCreator) && cells.some(isNumber)) break;
    const titled = titledColumns(cells);
    const score = titled.length + titled.filter(({ fit }) => fit !== 'loose').length;
    const couldBeData = cells.some(isNumber) || cells.some(namesCreator);
    if (cells.filter(isWord).length < 2 || (couldBeData && !titled.some(({ fit }) => fit === 'sure')))
      continue;
    if (score >= (best?.score ?? 0)) best = { row, score };
  }
  return best?.row;
}

/** The columns in use, the one that names the most creators first. */
function columnsByMatches(rows: Table, { namesCreator }: LayoutClues): number[] {
  const matches = new Map<number, number>();
  for (const [index, { cells }] of rows.entries()) {
    cells.forEach((cell, column) => {
      if (textOf(cell) === '') return;
      matches.set(column, (matches.get(column) ?? 0) + Number(index < SAMPLED_ROWS && namesCreator(cell)));
    });
  }
  return [...matches].sort(([a, inA], [b, inB]) => inB - inA || a - b).map(([column]) => column);
}

type Guess = Pick<Layout, 'choice' | 'certainty'>;

function guess(columns: readonly Pick<Titled, 'role' | 'column'>[], certainty: Guess['certainty']): Guess {
  const choice: ColumnChoice = {};
  for (const { role, column } of columns) choice[role] ??= column;
  const hasRivals = Object.keys(choice).length < columns.length;
  return { choice, certainty: hasRivals || columns.length === 0 ? 'unknown' : certainty };
}

function valueColumns(titled: Titled[], candidates: number[], untitled: TargetMeasure): Guess {
  const sure = titled.filter(({ fit }) => fit === 'sure');
  const bare = titled.filter(({ fit }) => fit === 'bare');
  if (sure.length > 0) {
    const found = new Set(sure.map(({ role }) => role));
    // A level adds nothing to the days or hours that it stands for.
    if (found.has('days') || found.has('hours')) found.add('level');
    // "Diamonds" beside "Target" shows that this sheet's other titles are results.
    const listsResults = bare.some(({ role }) => role !== 'level' && found.has(role));
    const doubtful = titled.some(({ role, saysTarget }) => !found.has(role) && (saysTarget || !listsResults));
    return guess(sure, doubtful ? 'likely' : 'sure');
  }
  if (bare.length === candidates.length) return guess(bare, 'sure');
  const [column, another] = candidates;
  if (column === undefined || another !== undefined) return guess(titled, 'unknown');
  const [reading] = titled;
  return guess([{ column, role: reading?.namesRole ? reading.role : untitled }], reading ? 'likely' : 'sure');
}

export function layoutOf(rows: Table, clues: LayoutClues): Layout {
  const header = headerOf(rows, clues);
  const titles = header?.cells ?? [];
  const body = header ? rows.slice(rows.indexOf(header) + 1) : rows;
  const titled = titledColumns(titles);
  const filled = columnsByMatches(body, clues);
  const named = titles.findIndex((title) => isHandleTitle(textOf(title)));
  const isTarget = (column: number): boolean => titled.some((each) => each.column === column);
  const handle = named === -1 ? filled.find((column) => !isTarget(column)) : named;
  const used = [...new Set([...filled, ...titled.map(({ column }) => column)])].sort((a, b) => a - b);
  const candidates = used.filter((column) => column !== handle);
  const { choice, certainty } = valueColumns(titled, candidates, clues.untitled);
  return {
    titles,
    body,
    used,
    choice: { handle, ...choice },
    certainty: handle === undefined ? 'unknown' : certainty,
  };
}
