import { readAgency, writeAgency } from '../access/enter';
import type { Scope, Writer } from '../access/scope';
import type { Services } from '../access/services';
import { jobId } from '../jobs/job';
import { Refusal } from '../refusal';
import { inTurn } from '../workers/turns';
import { applyStep, beginImport, type NewImport } from './apply-import';
import { findImport, importUnderWay, updateImport, workOf } from './history';
import { beginUndo, undoStep, undoWork } from './undo-import';
import { dropPeriodsThrough, waitingPeriods } from './waiting-files';
import { takeStep, type Step, type Store } from './write-step';

// A backfill is applied, and undone, in short transactions. Its row says how far it has come, so anyone can go on.

export const FINISH_IMPORTS = 'finish-imports';

/** The agencies whose import this process is working through. */
const inHand = new Set<string>();

async function nextStep(scope: Scope): Promise<Store | null> {
  const row = await importUnderWay(scope);
  const work = row && workOf(row);
  if (!work) return null;
  return work.doing === 'apply' ? applyStep(scope, row, work) : undoStep(scope, row, work);
}

/** Turns an import that no longer fits, as after a sync between two of its steps, into its own undo. */
async function giveUp(scope: Scope): Promise<Store | null> {
  const row = await importUnderWay(scope);
  if (!row) return null;
  return async (locked) => {
    await dropPeriodsThrough(locked, row.id, row.lastDay);
    await updateImport(locked, row.id, { work: JSON.stringify(undoWork(row)) });
  };
}

/** With the job due, a server that starts after a crash goes on at once. */
async function keepJobDue({ database, clock }: Services): Promise<void> {
  const dueAt = clock().toISOString();
  await database.transact((db) =>
    db.updateTable('jobs').set({ dueAt }).where('id', '=', jobId(FINISH_IMPORTS, null)).execute(),
  );
}

async function finishWork(services: Services, agencyId: string): Promise<void> {
  const scope = await readAgency(services, agencyId);
  if (!(await importUnderWay(scope))) return;
  const writer: Writer = { scope, write: (work) => writeAgency(services, agencyId, work) };
  const takeAllSteps = async (): Promise<void> => {
    do await keepJobDue(services);
    while (await takeStep(writer, nextStep));
  };
  inHand.add(agencyId);
  try {
    await takeAllSteps();
  } catch (error) {
    if (error instanceof Refusal && error.status === 422) await takeStep(writer, giveUp).then(takeAllSteps);
    throw error;
  } finally {
    inHand.delete(agencyId);
  }
}

/** Ends whatever a crash left half done, takes the first step as the caller, and then all that follow. */
function run(services: Services, writer: Writer, rows: number, first: Step): Promise<void> {
  const agencyId = writer.scope.agency.id;
  return inTurn(agencyId, rows, async () => {
    await finishWork(services, agencyId);
    await takeStep(writer, first);
    await finishWork(services, agencyId);
  });
}

export async function applyImport(services: Services, writer: Writer, upload: NewImport): Promise<void> {
  const rows = (await waitingPeriods(writer.scope, upload.id)).reduce((sum, period) => sum + period.rows, 0);
  await run(services, writer, rows, (scope) => beginImport(scope, upload));
}

export async function undoImport(services: Services, writer: Writer, id: string): Promise<void> {
  const row = await findImport(writer.scope, id);
  await run(services, writer, row ? row.creators * undoWork(row).total : 0, (scope) => beginUndo(scope, id));
}

/** Finishes every import that was left half applied or half undone. */
export async function finishImports(services: Services): Promise<void> {
  const rows = services.database.reader.selectFrom('imports').select(['agencyId', 'creators', 'work']);
  for (const row of await rows.where('work', 'is not', null).execute()) {
    const size = row.creators * (workOf(row)?.total ?? 1);
    if (!inHand.has(row.agencyId)) await inTurn(row.agencyId, size, () => finishWork(services, row.agencyId));
  }
}
