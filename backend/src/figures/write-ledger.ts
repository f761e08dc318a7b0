import type { Month } from '@agency/core/calendar/dates';
import { isAllZero, type Reading } from '@agency/core/figures/readings';
import { onlyRepeats, withoutSuperseded } from '@agency/core/figures/superseded';
import type { MonthDraft } from '@agency/core/imports/draft';
import { updateCreators, visibleCreators } from '../access/creators';
import type { Scope, WriteScope } from '../access/scope';
import { touchRoster, updateAgency } from '../agencies/agencies';
import { inBatches, mapInBatches } from '../db/batches';
import { flag, type Flag } from '../db/flag';
import { deleteMonthlyRows, putMonthlyRows } from './monthly-rows';
import { loadStoredMonth } from './read-ledger';
import { encodeReadings } from './readings-codec';
import { refreshStandings } from './standings';

/** A creator's new readings for a month, ready to store. */
interface RevisedRow {
  creatorId: string;
  /** `null` when none are left. */
  readings: string | null;
  hadLive: Flag;
  /** They give the same figures as before. Every export repeats last month's, so this spares much work. */
  sameFigures: boolean;
}

export interface Revision {
  month: Month;
  rows: RevisedRow[];
}

export function revisedRow(creatorId: string, readings: readonly Reading[], sameFigures = false): RevisedRow {
  return {
    creatorId,
    readings: readings.length > 0 ? encodeReadings(readings) : null,
    hadLive: flag(!readings.every(isAllZero)),
    sameFigures,
  };
}

/** Adds a month's new readings. What undoing the imports from number `undoableFrom` on would bring back is kept. */
export async function revisionAdding(
  { month, stored, added }: MonthDraft,
  undoableFrom: number,
): Promise<Revision> {
  const rows = await mapInBatches([...added], ([creatorId, more]) => {
    const known = stored.get(creatorId) ?? [];
    const readings = withoutSuperseded([...known, ...more], month, undoableFrom);
    return revisedRow(creatorId, readings, onlyRepeats(more, known, month));
  });
  return { month, rows };
}

/** Takes an import's readings out of a month. */
export async function revisionWithout(scope: Scope, importNumber: number, month: Month): Promise<Revision> {
  const ids = (await visibleCreators(scope).select('id').execute()).map(({ id }) => id);
  const stored = await loadStoredMonth(scope, ids, month);
  const rows = await mapInBatches([...stored], ([creatorId, readings]) => {
    const removed = readings.filter((reading) => reading.importNumber === importNumber);
    const kept = readings.filter((reading) => reading.importNumber !== importNumber);
    return removed.length > 0 ? [revisedRow(creatorId, kept, onlyRepeats(removed, kept, month))] : [];
  });
  return { month, rows: rows.flat() };
}

/** For each creator who has readings in these revisions, whether any shows LIVE activity. */
export function wentLiveIn(revisions: readonly Revision[]): Map<string, Flag> {
  const wentLive = new Map<string, Flag>();
  for (const { creatorId, readings, hadLive } of revisions.flatMap(({ rows }) => rows)) {
    if (readings !== null && !wentLive.get(creatorId)) wentLive.set(creatorId, hadLive);
  }
  return wentLive;
}

/** The other months have not changed, so they are read only where the revised ones do not bear the flag out. */
async function recountWentLive(scope: WriteScope, revisions: readonly Revision[]): Promise<void> {
  const revised = new Set(revisions.flatMap(({ rows }) => rows.map(({ creatorId }) => creatorId)));
  const shown = wentLiveIn(revisions);
  const doubtful = (await visibleCreators(scope).select(['id', 'wentLive']).execute())
    .filter(({ id, wentLive }) => revised.has(id) && wentLive !== (shown.get(id) ?? null))
    .map(({ id }) => id);
  await inBatches(doubtful, (batch) =>
    updateCreators(scope)
      .set((row) => ({
        wentLive: row
          .selectFrom('figures')
          .select((figures) => figures.fn.max('hadLive').as('most'))
          .whereRef('creatorId', '=', 'creators.id'),
      }))
      .where('id', 'in', batch)
      .execute(),
  );
}

/** Brings the agency's own dates into line with its creators' standings. */
export async function recountAgencyFigures(scope: WriteScope): Promise<void> {
  const newest = await scope.db
    .selectFrom('standings')
    .select('figuresThrough')
    .where('agencyId', '=', scope.agency.id)
    .where('figuresThrough', 'is not', null)
    .orderBy('month', 'desc')
    .orderBy('figuresThrough', 'desc')
    .limit(1)
    .executeTakeFirst();
  const figuresThrough = newest?.figuresThrough ?? null;
  const firstFiguresOn = figuresThrough && (scope.agency.firstFiguresOn ?? scope.today);
  await updateAgency(scope, { figuresThrough, firstFiguresOn });
  await touchRoster(scope);
}

/** Figures and the standings made from them always change together. */
export async function writeRevisions(scope: WriteScope, revisions: readonly Revision[]): Promise<void> {
  const agencyId = scope.agency.id;
  for (const { month, rows } of revisions) {
    const filled = rows.flatMap(({ creatorId, hadLive, readings }) =>
      readings === null ? [] : { agencyId, creatorId, month, hadLive, readings },
    );
    const emptied = rows.flatMap(({ creatorId, readings }) => (readings === null ? creatorId : []));
    await putMonthlyRows(scope, 'figures', month, filled);
    await deleteMonthlyRows(scope, 'figures', month, emptied);
  }
  for (const { month, rows } of revisions.toSorted((one, other) => one.month.localeCompare(other.month))) {
    const changed = rows.flatMap(({ creatorId, sameFigures }) => (sameFigures ? [] : creatorId));
    await refreshStandings(scope, changed, [month]);
  }
  await recountWentLive(scope, revisions);
  await recountAgencyFigures(scope);
}
