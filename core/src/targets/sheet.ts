import { handleKey } from '../imports/source-figures';
import type { Creator } from '../roster/api';
import type { Cell, Table, TableRow } from '../text/table';
import type { Locale } from '../text/typed-numbers';
import { withoutInvisibles } from '../text/typed-text';
import type { ColumnChoice, SheetColumns, SheetProblem, TargetEdit } from './api';
import type { ValueRole } from './column-titles';
import { editOf, targetsOf } from './edits';
import { levelNamed, type Level } from './levels';
import {
  asTarget,
  LARGEST_TARGET,
  readTarget,
  type TargetMeasure,
  type Targets,
  type TypedTarget,
} from './measures';
import { layoutOf, textOf, VALUE_ROLES, type Layout, type LayoutClues } from './sheet-layout';

type Listed = Pick<
  Creator,
  'id' | 'portalCreatorId' | 'handle' | 'status' | 'target' | 'daysTarget' | 'hoursTarget'
>;

export interface SheetContext extends Omit<LayoutClues, 'namesCreator'> {
  roster: readonly Listed[];
  levels: readonly Level[];
  locale: Locale;
  /** The owner's word on which column is which. */
  choice?: ColumnChoice | undefined;
}

export interface SheetReading extends Omit<SheetColumns, 'sheet'> {
  targets: TargetEdit[];
  problems: SheetProblem[];
  namesCreators: boolean;
  certainty: Layout['certainty'];
}

type RowReading = { values: Partial<Targets> } | Pick<SheetProblem, 'problem' | 'value' | 'measure'>;

const QUOTED_CHARACTERS = 100;
const MOST_COLUMNS = 100;
const NO_VALUE = /^[-–—]?$/;

/** As in "20h" and "8 days". A number with a further one after its unit, such as "20h 30m", stays unreadable. */
const UNITS: Record<TargetMeasure, RegExp> = {
  diamonds: /\s?(💎|diamonds)$/i,
  days: /\s?(d|days?)$/i,
  hours: /\s?(h|hrs?|hours?)$/i,
};

function quoted(cell: Cell | undefined): string {
  return textOf(cell).slice(0, QUOTED_CHARACTERS);
}

/** Also ignores direction marks, and the apostrophe that keeps a report's cell text. */
function handleIn(cell: Cell | undefined): string {
  return handleKey(withoutInvisibles(textOf(cell)).replace(/^'/, ''));
}

/** By handle, and by the portal's ID, which is all that some creators have. */
function byHandle(roster: readonly Listed[]): Map<string, Listed> {
  const creators = new Map<string, Listed>();
  for (const creator of roster) {
    // A handle that a leaver gave up belongs to whoever holds it now.
    const key = handleIn(creator.handle);
    if (key !== '' && creators.get(key)?.status !== 'active') creators.set(key, creator);
    if (creator.portalCreatorId) creators.set(creator.portalCreatorId, creator);
  }
  return creators;
}

function creatorIn(
  { cells }: TableRow,
  choice: ColumnChoice,
  creators: ReadonlyMap<string, Listed>,
): Listed | undefined {
  const isId = (key: string): boolean => creators.get(key)?.portalCreatorId === key;
  return creators.get(handleIn(cells[choice.handle ?? -1]) || (cells.map(handleIn).find(isId) ?? ''));
}

function targetIn(cell: Cell, measure: TargetMeasure, locale: Locale): TypedTarget {
  const most = LARGEST_TARGET[measure];
  if (typeof cell === 'string')
    return readTarget(cell.trim().replace(UNITS[measure], '') || cell, locale, most);
  // A formula such as =G2*1.1 leaves a fraction of a diamond that the sheet shows rounded. Half an hour is
  // meant, though, and 0.3 is a misplaced share.
  const whole = Math.round(cell);
  const roundable = measure === 'diamonds' ? cell === 0 || cell >= 1 : Math.abs(cell - whole) < 1e-6;
  return roundable ? asTarget(whole, most) : { problem: 'unreadable' };
}

function readRow({ cells }: TableRow, { titles, choice }: Layout, context: SheetContext): RowReading {
  let values: Partial<Targets> = {};
  for (const role of VALUE_ROLES) {
    const column = choice[role] ?? -1;
    const cell = cells[column] ?? '';
    if (NO_VALUE.test(textOf(cell))) continue;
    if (role === 'level') {
      const level = levelNamed(quoted(cell), context.levels);
      if (!level) return { problem: 'unknown_level', value: quoted(cell) };
      values = { days: level.days, hours: level.hours, ...values };
      continue;
    }
    // An unquoted 30,000 falls into two cells of a CSV file, and must not pass for 30.
    const next = cells[column + 1];
    const overflows = titles.length > 0 && lastFilled(cells) > lastFilled(titles);
    const isSplit = overflows && typeof next === 'string' && /^\d{3}$/.test(next);
    const read: TypedTarget = isSplit ? { problem: 'unreadable' } : targetIn(cell, role, context.locale);
    if ('problem' in read) return { ...read, value: quoted(cell), measure: role };
    values[role] = read.target;
  }
  return { values };
}

function lastFilled(cells: readonly Cell[]): number {
  return cells.map((cell) => textOf(cell) !== '').lastIndexOf(true);
}

/** Whether empty cells leave a target standing that their author may have meant to remove. */
function keepsTarget(creator: Listed, choice: ColumnChoice): boolean {
  const held: Record<ValueRole, number | null> = { ...targetsOf(creator), level: creator.daysTarget };
  return VALUE_ROLES.some((role) => choice[role] !== undefined && held[role] !== null);
}

function readBody(
  layout: Layout,
  creators: ReadonlyMap<string, Listed>,
  context: SheetContext,
): Pick<SheetReading, 'targets' | 'problems'> {
  const problems: SheetProblem[] = [];
  const { choice } = layout;
  const cellsOf = ({ cells }: TableRow, roles: readonly (keyof ColumnChoice)[]): string =>
    roles.flatMap((role) => quoted(cells[choice[role] ?? -1]) || []).join(' · ');
  const list = (row: TableRow, found: Pick<SheetProblem, 'problem'>): void => {
    const written = { handle: cellsOf(row, ['handle']), value: cellsOf(row, VALUE_ROLES) };
    if (written.handle || written.value) problems.push({ row: row.number, ...written, ...found });
  };

  const claims = new Map<Listed, { row: TableRow; edit: TargetEdit }[]>();
  for (const row of layout.body) {
    const creator = creatorIn(row, choice, creators);
    const read = readRow(row, layout, context);
    if (!creator) list(row, { problem: 'unmatched' });
    else if ('problem' in read) list(row, read);
    else if (Object.keys(read.values).length > 0) {
      if (!claims.has(creator)) claims.set(creator, []);
      claims.get(creator)?.push({ row, edit: editOf(creator.id, read.values, targetsOf(creator)) });
    } else if (keepsTarget(creator, choice)) list(row, { problem: 'empty' });
  }

  const targets: TargetEdit[] = [];
  for (const [first, ...repeats] of claims.values()) {
    if (!first) continue;
    const agree = repeats.every(({ edit }) => JSON.stringify(edit) === JSON.stringify(first.edit));
    for (const { row } of agree ? repeats : [first, ...repeats]) list(row, { problem: 'repeated' });
    if (agree) targets.push(first.edit);
  }
  return { targets, problems: problems.sort((a, b) => a.row - b.row) };
}

/**
 * Matches a sheet's rows to creators by handle. Every row below the header is either among `targets` or among
 * `problems`, unless it has nothing to say. Nothing is read while the columns are `unknown`.
 */
export function readTargetSheet(table: Table, context: SheetContext): SheetReading {
  const rows = table.map(({ number, cells }) => ({ number, cells: cells.slice(0, MOST_COLUMNS) }));
  const creators = byHandle(context.roster);
  const namesCreator = (cell: Cell): boolean => creators.has(handleIn(cell));
  const found = layoutOf(rows, { ...context, namesCreator });
  const layout: Layout = context.choice ? { ...found, choice: context.choice, certainty: 'sure' } : found;
  const { titles, body, used, choice, certainty } = layout;
  const offered = used.map((column) => ({
    column,
    title: quoted(titles[column]),
    example: quoted(body.find(({ cells }) => textOf(cells[column]) !== '')?.cells[column]),
  }));
  const read = certainty === 'unknown' ? { targets: [], problems: [] } : readBody(layout, creators, context);
  return {
    ...read,
    offered,
    choice,
    certainty,
    namesCreators: body.some(({ cells }) => namesCreator(cells[choice.handle ?? -1] ?? '')),
  };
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
