import type { Month } from '../calendar/dates';
import { latestValue, type Reading } from '../figures/readings';
import { runningTotals } from '../figures/running-totals';
import type { ImportPreview, LeaverQuestion } from './api';
import type { ImportDraft, MonthDraft } from './draft';
import { MOST_QUESTIONS, sharedBy, totalsOf, type Question } from './leavers';
import type { CreatorFacts } from './register';

const MOST_NAMED = 50;

interface DiamondChange {
  creatorId: string;
  before: number | null;
  after: number | null;
}

export interface MonthNews {
  totals: ImportPreview['months'][number];
  lowered: { creatorId: string; month: Month; before: number; after: number }[];
}

export function diamondChange({ month, stored, added }: MonthDraft, creatorId: string): DiamondChange {
  const totalOf = (readings: Reading[]): number | null =>
    latestValue(runningTotals(readings, month), 'diamonds');
  const held = stored.get(creatorId) ?? [];
  return { creatorId, before: totalOf(held), after: totalOf([...held, ...(added.get(creatorId) ?? [])]) };
}

export function monthNews(month: Month, changes: readonly DiamondChange[]): MonthNews {
  const sumOf = (side: 'before' | 'after'): number | null =>
    changes.reduce<number | null>(
      (sum, { [side]: total }) => (total === null ? sum : (sum ?? 0) + total),
      null,
    );
  return {
    totals: { month, before: sumOf('before'), after: sumOf('after') },
    lowered: changes.flatMap(({ creatorId, before, after }) =>
      before !== null && after !== null && after < before ? { creatorId, month, before, after } : [],
    ),
  };
}

function named<Name>(names: Name[]): { count: number; handles: Name[] } {
  return { count: names.length, handles: names.filter(Boolean).slice(0, MOST_NAMED) };
}

export function personOf({ id, handle, displayName }: CreatorFacts): ImportPreview['missing'][number] {
  return { id, handle, displayName };
}

function asked({ absentee, rows, assumed }: Question): LeaverQuestion {
  return {
    creator: personOf(absentee.creator),
    diamonds: absentee.soFar.diamonds,
    assumed: assumed?.key ?? null,
    rows: rows.map((option) => {
      const { diamonds = null, liveMinutes = null } = totalsOf(option) ?? {};
      const { row, handle } = option.listing;
      return { key: option.key, row, handle, diamonds, liveMinutes, shared: sharedBy(absentee, option) };
    }),
  };
}

/** What a finished draft does to the creators whom the reader may be told about. */
export function creatorNews(
  draft: ImportDraft,
  months: readonly MonthNews[],
  isShown: (creatorId: string) => boolean,
): Omit<ImportPreview, 'id' | 'from' | 'through' | 'files' | 'dayEndsAt'> {
  const changes = draft.changes().filter(({ after }) => isShown(after.id));
  const moved = (from: string | undefined, to?: string): string[] =>
    changes
      .filter(({ before, after }) => before?.status === from && after.status === (to ?? after.status))
      .map(({ after }) => after.handle);
  const lowered = months
    .flatMap((month) => month.lowered)
    .sort((one, other) => other.before - other.after - (one.before - one.after));
  const changed = new Map(changes.map(({ after }) => [after.id, after]));
  return {
    creators: [...draft.listed].filter(isShown).length,
    added: named(moved(undefined)),
    renamed: named(
      changes.flatMap(({ before, after }) =>
        before?.handle && before.handle !== after.handle ? { from: before.handle, to: after.handle } : [],
      ),
    ),
    departed: named(moved('active', 'left')),
    returned: named(moved('left', 'active')),
    missing: draft
      .missing()
      .filter(({ id }) => isShown(id))
      .map(personOf)
      .sort((one, other) => (one.handle < other.handle ? -1 : 1)),
    questions: [...draft.questions.values()]
      .filter(({ absentee }) => isShown(absentee.creator.id))
      .slice(-MOST_QUESTIONS)
      .map(asked),
    lowered: {
      count: new Set(lowered.map(({ creatorId }) => creatorId)).size,
      creators: lowered.slice(0, MOST_NAMED).flatMap(({ creatorId, ...change }) => {
        const creator = changed.get(creatorId);
        return creator ? { ...personOf(creator), ...change } : [];
      }),
    },
    months: months.map(({ totals }) => totals).sort((one, other) => (one.month < other.month ? 1 : -1)),
  };
}
