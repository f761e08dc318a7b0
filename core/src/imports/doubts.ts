import { dayOfMonth, type Day } from '../calendar/dates';
import { MEASURES, type Reading } from '../figures/readings';
import type { ImportChoices } from './api';
import type { ImportDraft } from './draft';
import { sharedBy, totalsOf } from './leavers';
import type { Amounts } from './source-figures';

// A question that nobody answered leaves diamonds in two records, so it stays open for the owner.

export interface DoubtfulRow extends Amounts {
  key: string;
  row: number;
  /** The record that it went to: one of its own, or the unnamed leaver. */
  holderId: string;
}

/** The rows of one period, any of which may be a missing creator's. A stored format. */
export interface Doubt {
  from: Day;
  through: Day;
  /** What the creator already had of the period. */
  diamonds: number | null;
  rows: DoubtfulRow[];
}

export interface StoredDoubt {
  creatorId: string;
  /** The import that raised it. */
  importId: string;
  doubt: Doubt;
}

/** By creator: the draft's unanswered questions under which diamonds may count twice, and `null` for "no row". */
export function doubtsOf(draft: ImportDraft, answers: ImportChoices['matches']): Map<string, Doubt | null> {
  const doubts = new Map<string, Doubt | null>();
  for (const { creatorId, row } of answers) {
    // An answer may be about someone whom only a later step of the import adds.
    if (row === null && draft.has(creatorId)) doubts.set(creatorId, null);
  }
  for (const [creatorId, { absentee, assumed, rows }] of draft.questions) {
    const doubtful = rows.filter((row) => sharedBy(absentee, row).some(({ diamonds }) => diamonds > 0));
    const source = doubtful[0]?.source;
    if (assumed || !source || draft.listedThrough(creatorId) > source.through) continue;
    doubts.set(creatorId, {
      from: source.from,
      through: source.through,
      diamonds: absentee.soFar.diamonds,
      rows: doubtful.map((row) => {
        const { diamonds = null, liveMinutes = null, liveDays = null } = totalsOf(row) ?? {};
        const holderId = draft.strayHolders.get(row.key) ?? '';
        return { key: row.key, row: row.listing.row, holderId, diamonds, liveMinutes, liveDays };
      }),
    });
  }
  return doubts;
}

/** The doubt once `taken` has turned out to be somebody else's. In a later file that row has another key. */
export function withoutRow(doubt: Doubt, taken: DoubtfulRow): Doubt {
  const same = doubt.rows.find(
    (row) => row.holderId === taken.holderId && MEASURES.every((measure) => row[measure] === taken[measure]),
  );
  return { ...doubt, rows: doubt.rows.filter((row) => row !== same) };
}

/** Takes a row out of the unnamed leaver's readings of its month. It came back unchanged in each later file. */
export function splitOff(
  pooled: readonly Reading[],
  { from, through }: Doubt,
  row: Amounts,
): { taken: Reading[]; rest: Reading[] } {
  const holdsRow = (reading: Reading): boolean =>
    reading.from === dayOfMonth(from) &&
    reading.day >= dayOfMonth(through) &&
    (reading.diamonds ?? 0) >= (row.diamonds ?? 0);
  const restated = (reading: Reading, amountOf: (held: number, own: number) => number): Reading => {
    const [diamonds = null, liveMinutes = null, liveDays = null] = MEASURES.map(
      (measure) => reading[measure] && amountOf(reading[measure], row[measure] ?? 0),
    );
    return { ...reading, diamonds, liveMinutes, liveDays };
  };
  return {
    taken: pooled.filter(holdsRow).map((reading) => restated(reading, Math.min)),
    rest: pooled.map((reading) =>
      holdsRow(reading) ? restated(reading, (held, own) => Math.max(0, held - own)) : reading,
    ),
  };
}
