import type { PlanNeed } from '@agency/core/agency/subscription';
import { DAY_MS } from '@agency/core/calendar/dates';
import type { WriteScope } from '../access/scope';
import type { Services } from '../access/services';
import { HOUR_MS } from '../clock';
import type { JobRow } from '../db/tables/system';

/** No agency's job waits longer for its next turn than the longest day. */
export const LONGEST_GAP_MS = DAY_MS + 2 * HOUR_MS;

/** Runs on its own schedule in each agency. A thrown error is logged and the job tried again later. */
interface AgencyJob {
  kind: string;
  /** In other plan states its turns are skipped. */
  plan: PlanNeed;
  /** The first regular turn after an instant. Missed turns are caught up by a single run. */
  next(after: Date, timeZone: string): Date;
  /** May return the time of its next turn, in place of the regular one. */
  run(services: Services, agencyId: string): Promise<Date | void>;
}

/** Runs once for the whole installation, first when the server first starts. */
export interface ServerJob {
  kind: string;
  everyMs: number;
  run(services: Services): Promise<void>;
}

export type Job = AgencyJob | ServerJob;

export function jobId(kind: string, agencyId: string | null): string {
  return `${kind}:${agencyId ?? ''}`;
}

export function newJobRow(kind: string, agencyId: string | null, due: Date): JobRow {
  const idle = { heldUntil: null, failures: 0, skipped: 0 } as const;
  return { id: jobId(kind, agencyId), kind, agencyId, dueAt: due.toISOString(), ...idle };
}

/** Sets when an agency's job runs next, at the latest. */
export async function scheduleJob(scope: WriteScope, kind: string, due: Date): Promise<void> {
  const latest = scope.now.getTime() + LONGEST_GAP_MS;
  const row = newJobRow(kind, scope.agency.id, new Date(Math.min(due.getTime(), latest)));
  await scope.db
    .insertInto('jobs')
    .values(row)
    .onConflict((conflict) => conflict.column('id').doUpdateSet({ dueAt: row.dueAt }))
    .execute();
}

/** Makes due at once every job that the plan had held back. */
export async function wakeSkippedJobs(scope: WriteScope): Promise<void> {
  await scope.db
    .updateTable('jobs')
    .set({ dueAt: scope.now.toISOString() })
    .where('agencyId', '=', scope.agency.id)
    .where('skipped', '=', 1)
    .execute();
}

/** Makes all the agency's jobs due at once, so that each then works out its next turn afresh. */
export async function wakeAllJobs(scope: WriteScope): Promise<void> {
  await scope.db
    .updateTable('jobs')
    .set({ dueAt: scope.now.toISOString() })
    .where('agencyId', '=', scope.agency.id)
    .execute();
}
