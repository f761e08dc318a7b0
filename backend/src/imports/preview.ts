import { randomUUID } from 'node:crypto';
import { setImmediate } from 'node:timers/promises';
import type { ImportPreview } from '@agency/core/imports/api';
import { dayOfMonth, type Month } from '@agency/core/calendar/dates';
import type { DataPeriod } from '@agency/core/imports/cells';
import type { SourceFigures } from '@agency/core/imports/source-figures';
import { latestValue, prevailing, type Reading } from '@agency/core/figures/readings';
import type { NotNull } from 'kysely';
import type { Scope, WriteScope } from '../access/scope';
import { inBatches } from '../db/batches';
import { loadMonth } from '../figures/read-ledger';
import { figureChanges } from './apply-figures';
import { rowsIn, type ReadFile, type ReportFile } from '../exports/read-files';

const MOST_NAMED = 50;
/** Per agency. Older ones make way, so that abandoned previews cannot fill the disk. */
const MOST_WAITING = 10;

export function periodOf(reports: readonly SourceFigures[]): DataPeriod {
  const days = reports.flatMap(({ from, through }) => [from, through]).sort();
  return { from: days[0] ?? '', through: days.at(-1) ?? '' };
}

function named<Name>(names: Name[]): { count: number; handles: Name[] } {
  return { count: names.length, handles: names.slice(0, MOST_NAMED) };
}

function sumOf(totals: ReadonlyMap<string, number>): number | null {
  return totals.size === 0 ? null : [...totals.values()].reduce((sum, total) => sum + total);
}

async function totalsAround(
  scope: Scope,
  month: Month,
  added: ReadonlyMap<string, readonly Reading[]>,
): Promise<ImportPreview['months'][number]> {
  const shown = await scope.db
    .selectFrom('standings')
    .select(['creatorId', 'diamonds', 'figuresThrough'])
    .where('agencyId', '=', scope.agency.id)
    .where('month', '=', month)
    .where('diamonds', 'is not', null)
    .$narrowType<{ diamonds: NotNull; figuresThrough: NotNull }>()
    .execute();
  // A total that ends later or says the same needs no stored reading to be weighed against.
  const contested = shown.flatMap(({ creatorId, diamonds, figuresThrough }) => {
    const last = prevailing(added.get(creatorId) ?? [], 'diamonds').at(-1);
    return last && last.diamonds !== diamonds && last.day <= dayOfMonth(figuresThrough) ? creatorId : [];
  });
  const stored = await loadMonth(scope, contested, month);
  const totals = new Map(shown.map((row) => [row.creatorId, row.diamonds]));
  const before = sumOf(totals);
  await inBatches([...added], async (batch) => {
    for (const [creatorId, readings] of batch) {
      const total = latestValue([...(stored.get(creatorId) ?? []), ...readings], 'diamonds');
      if (total !== null) totals.set(creatorId, total);
    }
  });
  return { month, before, after: sumOf(totals) };
}

/** What the files would change, as things stand now. */
export async function previewOf(
  scope: Scope,
  files: readonly ReadFile[],
  id: string = randomUUID(),
): Promise<ImportPreview> {
  const reports = files.flatMap((file) => file.reports);
  const plan = await figureChanges(scope, reports, { id, number: null });
  const changes = plan.changes();
  const moved = (from: string | undefined, to?: string): string[] =>
    changes
      .filter(({ before, after }) => before?.status === from && after.status === (to ?? after.status))
      .map(({ after }) => after.handle);

  const months: ImportPreview['months'] = [];
  for (const [month, added] of [...plan.readings()].sort(([one], [other]) => (one < other ? 1 : -1))) {
    months.push(await totalsAround(scope, month, added));
  }
  return {
    id,
    ...periodOf(reports),
    files: files.map(({ name, layout, reports }) => ({
      name,
      ...periodOf(reports),
      rows: rowsIn(reports),
      layout,
    })),
    creators: plan.listed.size,
    added: named(moved(undefined)),
    renamed: named(
      changes.flatMap(({ before, after }) =>
        before && before.handle !== after.handle ? [{ from: before.handle, to: after.handle }] : [],
      ),
    ),
    departed: named(moved('active', 'left')),
    returned: named(moved('left', 'active')),
    missing: plan
      .missing()
      .map((creator) => ({ id: creator.id, handle: creator.handle }))
      .sort((one, other) => (one.handle < other.handle ? -1 : 1)),
    months,
  };
}

/** Keeps the files in the database, so that any instance can apply them. */
export async function keepPreview(
  { db, agency, now }: WriteScope,
  importId: string,
  files: readonly ReadFile[],
): Promise<void> {
  const agencyId = agency.id;
  const newest = db
    .selectFrom('previewFiles')
    .select('importId')
    .where('agencyId', '=', agencyId)
    .where('position', '=', 0)
    .orderBy('createdAt', 'desc')
    .limit(MOST_WAITING - 1);
  await db
    .deleteFrom('previewFiles')
    .where('agencyId', '=', agencyId)
    .where('importId', 'not in', newest)
    .execute();
  for (const [position, { name, json }] of files.entries()) {
    await db
      .insertInto('previewFiles')
      .values({ agencyId, importId, position, name, reports: json, createdAt: now.toISOString() })
      .execute();
    await setImmediate();
  }
}

/** Removes a preview's files and hands them over; none when the agency has no such preview. */
export async function takePreview({ db, agency }: WriteScope, importId: string): Promise<ReportFile[]> {
  const files: ReportFile[] = [];
  for (;;) {
    const row = await db
      .deleteFrom('previewFiles')
      .where((file) => file.and({ agencyId: agency.id, importId, position: files.length }))
      .returning(['name', 'reports'])
      .executeTakeFirst();
    if (!row) return files;
    files.push({ name: row.name, reports: JSON.parse(row.reports) as SourceFigures[] });
    await setImmediate();
  }
}
