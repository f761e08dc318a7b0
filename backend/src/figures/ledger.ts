import type { Month } from '@agency/core/calendar';
import { MEASURES, withoutSuperseded, type Reading } from '@agency/core/readings';
import { updateCreators, visibleCreators } from '../access/creators';
import type { WriteScope } from '../access/scope';
import { touchRoster, updateAgency } from '../agencies/agencies';
import { inBatches } from '../db/batches';
import { flag } from '../db/schema';
import { deleteMonthlyRows, putMonthlyRows } from './monthly-rows';
import { creatorMonth, loadReadings, type ReadingsLookup } from './read-ledger';
import { encodeReadings } from './readings-codec';
import { monthsAffected, monthsRead, recordedMonths, writeStandings } from './standings';
import type { FigureTables } from './tables';

export interface LedgerEntry {
  creatorId: string;
  month: Month;
  readings: readonly Reading[];
}

/** The month's new list, or `null` to leave it alone. */
type Revision = (readings: Reading[], creatorId: string, month: Month) => Reading[] | null;

async function reviseBatch(
  scope: WriteScope,
  creatorIds: string[],
  months: Month[],
  revise: Revision,
): Promise<void> {
  const affected = monthsAffected(months);
  const stored = await loadReadings(scope, creatorIds, monthsRead(affected));
  const revised = new Map<string, Reading[]>();
  for (const month of months) {
    const rows: FigureTables['figures'][] = [];
    const emptied: string[] = [];
    for (const creatorId of creatorIds) {
      const readings = revise(stored(creatorId, month), creatorId, month);
      if (!readings) continue;
      revised.set(creatorMonth(creatorId, month), readings);
      const hadLive = flag(readings.some((reading) => MEASURES.some((measure) => reading[measure])));
      if (readings.length === 0) emptied.push(creatorId);
      else
        rows.push({
          agencyId: scope.agency.id,
          creatorId,
          month,
          hadLive,
          readings: encodeReadings(readings),
        });
    }
    await putMonthlyRows(scope.db, 'figures', rows);
    await deleteMonthlyRows(scope.db, 'figures', month, emptied);
  }
  await updateCreators(scope)
    .set((row) => ({
      wentLive: row
        .selectFrom('figures')
        .select((figures) => figures.fn.max('hadLive').as('most'))
        .whereRef('creatorId', '=', 'creators.id'),
    }))
    .where('id', 'in', creatorIds)
    .execute();
  const current: ReadingsLookup = (id, month) => revised.get(creatorMonth(id, month)) ?? stored(id, month);
  await writeStandings(scope, creatorIds, affected, current);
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
  months: Month[],
  revise: Revision,
): Promise<void> {
  // Fewer creators per batch when each brings many months, so that no turn of the loop is long.
  const size = Math.ceil(250 / months.length);
  await inBatches(
    months.length > 0 ? creatorIds : [],
    (batch) => reviseBatch(scope, batch, months, revise),
    size,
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
  entries: readonly LedgerEntry[],
  undoable: number | null,
): Promise<void> {
  const added = new Map<string, readonly Reading[]>();
  for (const { creatorId, month, readings } of entries) {
    const key = creatorMonth(creatorId, month);
    added.set(key, added.get(key)?.concat(readings) ?? readings);
  }
  const creatorIds = [...new Set(entries.map((entry) => entry.creatorId))];
  const months = [...new Set(entries.map((entry) => entry.month))];
  await reviseLedger(scope, creatorIds, months, (readings, creatorId, month) => {
    const more = added.get(creatorMonth(creatorId, month));
    return more ? withoutSuperseded([...readings, ...more], undoable) : null;
  });
}

/** Takes back what the undoable import brought to `months`. */
export async function removeReadings(
  scope: WriteScope,
  importNumber: number,
  months: readonly Month[],
): Promise<void> {
  const creators = await visibleCreators(scope).select('id').execute();
  await reviseLedger(
    scope,
    creators.map(({ id }) => id),
    [...new Set(months)],
    (readings) => {
      const kept = readings.filter((reading) => reading.importNumber !== importNumber);
      return kept.length < readings.length ? kept : null;
    },
  );
}
