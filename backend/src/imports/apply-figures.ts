import { hash, randomUUID } from 'node:crypto';
import { setImmediate } from 'node:timers/promises';
import { monthOf, type Month } from '@agency/core/calendar/dates';
import { FigureChanges, oldestFirst, startsMidMonth, type CreatorChange } from '@agency/core/imports/changes';
import type { SourceFigures } from '@agency/core/imports/source-figures';
import { planAllows } from '@agency/core/agency/subscription';
import { FileRefusal } from '@agency/core/text/table';
import { insertCreators } from '../access/creators';
import type { Scope, WriteScope } from '../access/scope';
import type { Flag } from '../db/flag';
import { addReadings, hadLive } from '../figures/ledger';
import { loadReadings } from '../figures/read-ledger';
import { refreshStandings } from '../figures/standings';
import { notFound, refuse } from '../refusal';
import { assignByManager } from '../team/managers';
import { loadFacts, rewriteFacts } from './creator-facts';

/** The import that reports belong to. The feed and the demo have none. */
export interface ImportIdentity {
  id: string;
  number: number | null;
}

export interface AppliedFigures {
  /** How many creators were listed. */
  listed: number;
  changes: CreatorChange[];
  months: Month[];
}

/** Before subscribing, an agency may load its first figures and no more. */
export function mayLoadFigures({ plan, agency }: Scope): boolean {
  const state = plan.subscriptionState;
  return planAllows(state, 'paid') || (state === 'none' && agency.firstFiguresOn === null);
}

export function requireMayLoadFigures(scope: Scope): void {
  if (mayLoadFigures(scope)) return;
  refuse('plan_required', 'The first figures are in. Further ones need an active plan', {
    state: scope.plan.subscriptionState,
  });
}

/**
 * A UUID that depends on import and seed alone, so a new creator has the same id in a preview and when
 * applied. An import's ids start alike, which keeps its rows together in every index.
 */
function idFrom(importId: string, seed: string): string {
  const hex = hash('sha256', importId + seed);
  return `${importId.slice(0, 8)}-${hex.slice(0, 4)}-8${hex.slice(4, 7)}-8${hex.slice(7, 10)}-${hex.slice(10, 22)}`;
}

/** Matches reports to the agency as it stands, or refuses them. */
export async function figureChanges(
  scope: Scope,
  reports: readonly SourceFigures[],
  identity: ImportIdentity,
): Promise<FigureChanges> {
  const known = await loadFacts(scope);
  const continued = new Set(reports.filter(startsMidMonth).map((report) => monthOf(report.from)));
  const stored = await loadReadings(
    scope,
    known.map(({ id }) => id),
    [...continued],
  );
  const newId = (seed: string): string => idFrom(identity.id, seed);
  const plan = new FigureChanges({ known, stored, importNumber: identity.number, newId });
  try {
    for (const report of oldestFirst(reports)) {
      await setImmediate();
      plan.add(report);
    }
  } catch (error) {
    if (error instanceof FileRefusal) refuse(error.problem.code, error.message, error.problem.details);
    throw error;
  }
  await setImmediate();
  return plan;
}

async function undoableNumber({ db, agency }: Scope): Promise<number | null> {
  const undoable = db.selectFrom('imports').select('number').where('agencyId', '=', agency.id);
  return (await undoable.where('undo', 'is not', null).executeTakeFirst())?.number ?? null;
}

/** The one way that figures get in, whether from a file, the portal's feed or the demo. */
export async function applyFigures(
  scope: WriteScope,
  reports: readonly SourceFigures[],
  identity: ImportIdentity = { id: randomUUID(), number: null },
  markLeft: readonly string[] = [],
): Promise<AppliedFigures> {
  const plan = await figureChanges(scope, reports, identity);
  if (!markLeft.every((id) => plan.has(id))) notFound();
  // In the order of their keys, so that each batch of writes touches few pages of an index.
  const changes = plan.changes(markLeft).sort((one, other) => (one.after.id < other.after.id ? -1 : 1));
  const readings = plan.readings();
  await setImmediate();

  const months = [...readings.keys()];
  // Given now, the flag need not be written to each new creator a second time.
  const wentLive = (id: string): Flag | null => {
    const own = months.flatMap((month) => readings.get(month)?.get(id) ?? []);
    return own.length > 0 ? hadLive(own) : null;
  };
  const added = changes.flatMap(({ before, after }) =>
    before ? [] : [{ wentLive: wentLive(after.id), ...after }],
  );
  const outdated = await rewriteFacts(
    scope,
    changes.flatMap(({ before, after }) => (before ? [{ before, after }] : [])),
  );
  await insertCreators(scope, added);
  await addReadings(scope, readings, identity.number ?? (await undoableNumber(scope)));
  await refreshStandings(scope, outdated);
  await assignByManager(scope, [...plan.listed]);
  return { listed: plan.listed.size, changes, months };
}
