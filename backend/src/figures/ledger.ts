import type { Month } from '@agency/core/calendar/dates';
import { onlyRepeats } from '@agency/core/figures/curves';
import type { NewReadings } from '@agency/core/imports/changes';
import { MEASURES, withoutSuperseded, type Reading } from '@agency/core/figures/readings';
import { updateCreators, visibleCreators } from '../access/creators';
import type { WriteScope } from '../access/scope';
import { touchRoster, updateAgency } from '../agencies/agencies';
import { inBatches } from '../db/batches';
import { flag, type Flag } from '../db/flag';
import { deleteMonthlyRows, putMonthlyRows } from './monthly-rows';
import type { ReadingsByCreator } from './read-ledger';
import { encodeReadings } from './readings-codec';
import {
  idsOf,
  loadCreators,
  monthsAffected,
  recordedMonths,
  writeStandings,
  type LedgerCreator,
} from './standings';
import type { FigureTables } from '../db/tables/figures';

interface Revised {
  readings: Reading[];
  /** They give the same figures as before. Every export repeats last month's, so this spares much work. */
  sameFigures: boolean;
}

/** The month's new list, or `null` to leave it alone. */
type Revision = (readings: Reading[], creatorId: string, month: Month) => Revised | null;

export function hadLive(readings: readonly Reading[]): Flag {
  return flag(readings.some((reading) => MEASURES.some((measure) => reading[measure])));
}

/** Revises `stored` in place, and the database with it. Returns the creators whose figures changed. */
async function reviseMonth(
  scope: WriteScope,
  creators: readonly LedgerCreator[],
  month: Month,
  stored: ReadingsByCreator,
  revise: Revision,
): Promise<Set<string>> {
  const changed = new Set<string>();
  const emptied: string[] = [];
  function* rows(): Generator<FigureTables['figures']> {
    for (const { id: creatorId } of creators) {
      const revised = revise(stored.get(creatorId) ?? [], creatorId, month);
      if (!revised) continue;
      if (!revised.sameFigures) changed.add(creatorId);
      if (revised.readings.length === 0) {
        stored.delete(creatorId);
        emptied.push(creatorId);
      } else {
        stored.set(creatorId, revised.readings);
        const readings = encodeReadings(revised.readings);
        yield { agencyId: scope.agency.id, creatorId, month, hadLive: hadLive(revised.readings), readings };
      }
    }
  }
  await putMonthlyRows(scope, 'figures', month, rows());
  await deleteMonthlyRows(scope, 'figures', month, emptied);
  return changed;
}

/** Sets `wentLive` from all of each creator's months. */
async function recountWentLive(scope: WriteScope, creators: readonly LedgerCreator[]): Promise<void> {
  await inBatches(idsOf(creators), (batch) =>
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

async function newestFigures(scope: WriteScope): Promise<string | null> {
  for (const month of (await recordedMonths(scope)).reverse()) {
    const { newest } = await scope.db
      .selectFrom('standings')
      .select((row) => row.fn.max('figuresThrough').as('newest'))
      .where('agencyId', '=', scope.agency.id)
      .where('month', '=', month)
      .executeTakeFirstOrThrow();
    if (newest !== null) return newest;
  }
  return null;
}

/** Figures and the standings made from them always change together. */
async function reviseLedger(
  scope: WriteScope,
  creatorIds: string[],
  months: readonly Month[],
  revise: Revision,
): Promise<void> {
  const creators = await loadCreators(scope, creatorIds);
  const wentLive = new Map<string, Flag>();
  await writeStandings(scope, creators, monthsAffected(months), async (month, stored) => {
    const changed = await reviseMonth(scope, creators, month, stored, revise);
    for (const [id, readings] of stored) if (!wentLive.get(id)) wentLive.set(id, hadLive(readings));
    return changed;
  });
  // The months that were not read have not changed, so a flag that the others bear out is still right.
  await recountWentLive(
    scope,
    creators.filter((creator) => creator.wentLive !== (wentLive.get(creator.id) ?? null)),
  );
  const figuresThrough = await newestFigures(scope);
  const firstFiguresOn = figuresThrough && (scope.agency.firstFiguresOn ?? scope.today);
  await updateAgency(scope, { figuresThrough, firstFiguresOn });
  await touchRoster(scope);
}

/**
 * Adds readings in the order given, for creators of this agency. `undoable` is the number of the import that
 * can be undone once this has committed, if any: what that undo would bring back is kept.
 */
export async function addReadings(
  scope: WriteScope,
  added: NewReadings,
  undoable: number | null,
): Promise<void> {
  const creatorIds = [...new Set([...added.values()].flatMap((ofMonth) => [...ofMonth.keys()]))];
  await reviseLedger(scope, creatorIds, [...added.keys()], (readings, creatorId, month) => {
    const more = added.get(month)?.get(creatorId);
    if (!more) return null;
    return {
      readings: withoutSuperseded([...readings, ...more], undoable),
      sameFigures: onlyRepeats(more, readings, month),
    };
  });
}

/** Takes back what the undoable import brought to `months`. */
export async function removeReadings(
  scope: WriteScope,
  importNumber: number,
  months: readonly Month[],
): Promise<void> {
  const creators = await visibleCreators(scope).select('id').execute();
  await reviseLedger(scope, idsOf(creators), months, (readings, _, month) => {
    const removed = readings.filter((reading) => reading.importNumber === importNumber);
    if (removed.length === 0) return null;
    const kept = readings.filter((reading) => reading.importNumber !== importNumber);
    return { readings: kept, sameFigures: onlyRepeats(removed, kept, month) };
  });
}
