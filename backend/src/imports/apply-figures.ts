import { createHash, randomUUID } from 'node:crypto';
import { setImmediate } from 'node:timers/promises';
import { monthOf, type Month } from '@agency/core/calendar';
import { FiguresPlan, oldestFirst, startsMidMonth, type CreatorChange } from '@agency/core/figures/plan';
import type { Report } from '@agency/core/figures/report';
import { planAllows } from '@agency/core/plan';
import { FileRefusal } from '@agency/core/table';
import { insertCreators } from '../access/creators';
import type { Scope, WriteScope } from '../access/scope';
import { addReadings } from '../figures/ledger';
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

/** A UUID that depends on the seed alone, so a new creator has the same id in a preview and when applied. */
function idFrom(seed: string): string {
  const hex = createHash('sha256').update(seed).digest('hex');
  return hex.replace(/^(.{8})(.{4})(.{3})(.{3})(.{12}).*/, '$1-$2-8$3-8$4-$5');
}

/** Matches reports to the agency as it stands, or refuses them. */
export async function planFigures(
  scope: Scope,
  reports: readonly Report[],
  identity: ImportIdentity,
): Promise<FiguresPlan> {
  const known = await loadFacts(scope);
  const continued = new Set(reports.filter(startsMidMonth).map((report) => monthOf(report.from)));
  const stored = await loadReadings(
    scope,
    known.map(({ id }) => id),
    [...continued],
  );
  const newId = (seed: string): string => idFrom(identity.id + seed);
  const plan = new FiguresPlan({ known, stored, importNumber: identity.number, newId });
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
  reports: readonly Report[],
  identity: ImportIdentity = { id: randomUUID(), number: null },
  markLeft: readonly string[] = [],
): Promise<AppliedFigures> {
  const plan = await planFigures(scope, reports, identity);
  if (!markLeft.every((id) => plan.has(id))) notFound();
  // In the order of their keys, so that each batch of writes touches few pages of an index.
  const changes = plan.changes(markLeft).sort((one, other) => (one.after.id < other.after.id ? -1 : 1));
  const readings = plan.readings().sort((one, other) => (one.creatorId < other.creatorId ? -1 : 1));
  await setImmediate();

  const added = changes.flatMap(({ before, after }) => (before ? [] : [{ ...after, agentId: null }]));
  const outdated = await rewriteFacts(
    scope,
    changes.flatMap(({ before, after }) => (before ? [{ before, after }] : [])),
  );
  await insertCreators(scope, added);
  await addReadings(scope, readings, identity.number ?? (await undoableNumber(scope)));
  await refreshStandings(scope, outdated);
  await assignByManager(
    scope,
    added.map(({ id }) => id),
  );
  return { listed: plan.listed.size, changes, months: [...new Set(readings.map(({ month }) => month))] };
}
