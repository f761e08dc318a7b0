import { addMonths, monthOf, type Month } from '../calendar/dates';
import { MEASURES } from '../figures/readings';
import type { CreatorFacts } from './register';
import type { Row } from './rounds';
import type { Amounts } from './source-figures';

// The portal replaces a leaver's ID with a sentence, and may drop or change their name. Their figures remain.

/** The minutes of single days are each rounded down, so their sum may fall this far short of the month's. */
const ROUNDED_MINUTES = 31;
export const MOST_QUESTIONS = 100;
const MOST_OPTIONS = 8;

/** A known creator whom no row lists, with the figures held for them. */
export interface Absentee {
  creator: CreatorFacts;
  /** What they already have of the rows' period. */
  soFar: Amounts;
  lastMonth: Amounts;
  /** They are active, and were listed by the figures before these. */
  justWentMissing: boolean;
}

/** The owner's word on an absentee: the key of their row, or `null` when they have none. */
export type Answers = ReadonlyMap<string, string | null>;

export interface Question {
  absentee: Absentee;
  /** The rows that could be theirs, likeliest first. */
  rows: Row[];
  /** The row that has exactly their totals. It is taken for theirs unless the owner says otherwise. */
  assumed: Row | null;
}

type KeyOf<Item> = (item: Item) => string | null;

export function totalsOf({ listing }: Row): Amounts | null {
  return listing.totals.at(-1) ?? null;
}

/** Figures that are all zero fit too many people to tell anything. */
function exactKey(amounts: Amounts | null): string | null {
  const values = MEASURES.map((measure) => amounts?.[measure]);
  return values.some(Boolean) ? values.join() : null;
}

function diamondsKey(amounts: Amounts | null): string | null {
  return amounts?.diamonds ? String(amounts.diamonds) : null;
}

function groupedBy<Item>(items: Iterable<Item>, keyOf: KeyOf<Item>): Map<string, Item[]> {
  const groups = new Map<string, Item[]>();
  for (const item of items) {
    const key = keyOf(item);
    if (key !== null && !groups.get(key)?.push(item)) groups.set(key, [item]);
  }
  return groups;
}

function nearlySameLastMonth({ listing }: Row, { lastMonth }: Absentee): boolean {
  const within = (measure: keyof Amounts, slack: number): boolean => {
    const [listed, held] = [listing.lastMonth?.[measure] ?? null, lastMonth[measure]];
    return listed === null || held === null || Math.abs(listed - held) <= slack;
  };
  return within('liveDays', 0) && within('liveMinutes', ROUNDED_MINUTES);
}

/** A total only grows, so a row that has less than the creator already had is somebody else's. */
function optionsFor({ soFar, lastMonth }: Absentee, rows: readonly Row[]): Row[] {
  const gain = (listed: Amounts | null, held: Amounts | null): number =>
    (listed?.diamonds ?? held?.diamonds ?? 0) - (held?.diamonds ?? 0);
  return rows
    .map((row) => ({ row, now: gain(totalsOf(row), soFar), last: gain(row.listing.lastMonth, lastMonth) }))
    .filter(({ now, last }) => now >= 0 && last >= 0)
    .sort((one, other) => one.last - other.last || one.now - other.now)
    .slice(0, MOST_OPTIONS)
    .map(({ row }) => row);
}

/** The diamonds of each month that would count twice if the row were the absentee's and not matched to them. */
export function sharedBy(
  { soFar, lastMonth }: Absentee,
  { listing, source }: Row,
): { month: Month; diamonds: number }[] {
  const month = monthOf(source.from);
  const hasLastMonth = listing.handle !== '' && listing.lastMonth !== null;
  return [
    { month, diamonds: soFar.diamonds ?? 0 },
    { month: addMonths(month, -1), diamonds: hasLastMonth ? (lastMonth.diamonds ?? 0) : 0 },
  ];
}

function diamondsAtStake({ soFar, lastMonth }: Absentee): number {
  return (soFar.diamonds ?? 0) + (lastMonth.diamonds ?? 0);
}

/** Leaves out the nameless rows that must have been there before, since they exceed what all of them have gained. */
function withoutOldRows(rows: readonly Row[], pooled: number): Row[] {
  const namelessDiamonds = (row: Row): number => (row.listing.handle === '' && totalsOf(row)?.diamonds) || 0;
  const gained = rows.reduce((sum, row) => sum + namelessDiamonds(row), 0) - pooled;
  return rows.filter((row) => gained < 0 || namelessDiamonds(row) <= gained);
}

/**
 * Finds the absentees behind stray rows by their figures, and says what only the owner can decide. `pooled` is
 * the diamonds that nameless rows had brought by the day before.
 */
export function identifyLeavers(
  strays: readonly Row[],
  absentees: readonly Absentee[],
  answers: Answers,
  pooled: number,
): { identified: Map<Row, CreatorFacts>; questions: Question[] } {
  const identified = new Map<Row, CreatorFacts>();
  const openRows = new Map(strays.map((row) => [row.key, row]));
  const open = new Set(absentees.filter(({ creator }) => answers.get(creator.id) !== null));
  const pair = (row: Row, absentee: Absentee): void => {
    identified.set(row, absentee.creator);
    openRows.delete(row.key);
    open.delete(absentee);
  };
  const alike = (ofRow: KeyOf<Row>, ofAbsentee: KeyOf<Absentee>): [Row[], Absentee[]][] => {
    const people = groupedBy(open, ofAbsentee);
    return [...groupedBy(openRows.values(), ofRow)].map(([key, rows]) => [rows, people.get(key) ?? []]);
  };
  const onlyFits = (ofRow: KeyOf<Row>, ofAbsentee: KeyOf<Absentee>): { row: Row; absentee: Absentee }[] =>
    alike(ofRow, ofAbsentee).flatMap(([[row, otherRow], [absentee, otherAbsentee]]) =>
      row && absentee && !otherRow && !otherAbsentee ? { row, absentee } : [],
    );

  for (const absentee of absentees) {
    const row = openRows.get(answers.get(absentee.creator.id) ?? '');
    if (row) pair(row, absentee);
  }

  for (const keyOf of [exactKey, diamondsKey]) {
    const fits = onlyFits(
      ({ listing }) => keyOf(listing.lastMonth),
      ({ lastMonth }) => keyOf(lastMonth),
    );
    for (const { row, absentee } of fits) if (nearlySameLastMonth(row, absentee)) pair(row, absentee);
  }

  // A leaver's row comes back unchanged in each of the month's later files, so nobody is asked about twice.
  const byTotals: KeyOf<Row> = (row) => exactKey(totalsOf(row));
  const ofLeaver: KeyOf<Absentee> = ({ creator, soFar }) =>
    creator.status === 'left' ? exactKey(soFar) : null;
  for (const [rows, leavers] of alike(byTotals, ofLeaver)) {
    rows.forEach((row, index) => leavers[index] && pair(row, leavers[index]));
  }

  const assumed = onlyFits(byTotals, ({ soFar }) => exactKey(soFar)).filter(
    ({ row, absentee }) => optionsFor(absentee, [row]).length > 0,
  );
  for (const { row, absentee } of assumed) pair(row, absentee);

  const rest = withoutOldRows([...openRows.values()], pooled);
  const questions = [
    ...assumed,
    ...[...open].filter((absentee) => absentee.justWentMissing).map((absentee) => ({ absentee, row: null })),
  ]
    .sort((one, other) => diamondsAtStake(other.absentee) - diamondsAtStake(one.absentee))
    .slice(0, MOST_QUESTIONS)
    .map(({ absentee, row }) => ({
      absentee,
      assumed: row,
      rows: [...(row ? [row] : []), ...optionsFor(absentee, rest)],
    }));
  return { identified, questions: questions.filter(({ rows }) => rows.length > 0) };
}
