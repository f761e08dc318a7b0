import { planAllows } from '@agency/core/agency/subscription';
import type { Updateable } from 'kysely';
import pLimit from 'p-limit';
import { readAgency } from '../access/enter';
import { after, latestExpiry, MINUTE_MS } from '../clock';
import { inBatches } from '../db/batches';
import { flag } from '../db/flag';
import type { Services } from '../access/services';
import type { JobRow } from '../db/tables/system';
import { LONGEST_GAP_MS, newJobRow, type Job } from './job';

const TICK_MS = 15_000;
/** A claim that is not renewed runs out, so the job of an instance that died is taken over. */
const HOLD_MS = 2 * MINUTE_MS;
const LONGEST_WAIT_MINUTES = 60;
/** Per kind of job, so that agencies waiting on a slow portal hold up no other work. */
const AT_ONCE = 8;

export interface JobRunner {
  /** Runs whatever is due, and resolves when that has finished. */
  runDue(): Promise<void>;
  /** Looks for due jobs on a timer until the server stops. */
  start(): void;
}

/** When the job first runs, wherever it has no row yet. */
async function firstTurns(
  { database, clock }: Services,
  job: Job,
): Promise<{ agencyId: string | null; due: Date }[]> {
  const existing = database.reader.selectFrom('jobs').select('agencyId').where('kind', '=', job.kind);
  if (!('next' in job)) return (await existing.executeTakeFirst()) ? [] : [{ agencyId: null, due: clock() }];
  const agencies = await database.reader
    .selectFrom('agencies')
    .select(['id', 'createdAt', 'timeZone'])
    .where('id', 'not in', existing)
    .where('id', 'not in', database.reader.selectFrom('deletions').select('agencyId'))
    .execute();
  return agencies.map(({ id, createdAt, timeZone }) => ({
    agencyId: id,
    due: job.next(new Date(createdAt), timeZone),
  }));
}

async function addMissingRows(services: Services, job: Job): Promise<void> {
  const rows = (await firstTurns(services, job)).map(({ agencyId, due }) =>
    newJobRow(job.kind, agencyId, due),
  );
  await inBatches(rows, (batch) =>
    services.database.transact((db) =>
      db
        .insertInto('jobs')
        .values(batch)
        .onConflict((conflict) => conflict.doNothing())
        .execute(),
    ),
  );
}

/** A turn or a hold that ends later than any can was set by a clock that was ahead. Such a job runs now. */
async function pullBack({ database, clock }: Services, job: Job): Promise<void> {
  const now = clock();
  const tooFar = database.reader
    .selectFrom('jobs')
    .select('id')
    .where('kind', '=', job.kind)
    .where((row) =>
      row.or([
        row('dueAt', '>', latestExpiry(now, 'next' in job ? LONGEST_GAP_MS : job.everyMs)),
        row('heldUntil', '>', latestExpiry(now, LONGEST_WAIT_MINUTES * MINUTE_MS)),
      ]),
    );
  if (!(await tooFar.limit(1).executeTakeFirst())) return;
  await database.transact((db) =>
    db
      .updateTable('jobs')
      .set({ dueAt: now.toISOString(), heldUntil: null })
      .where('id', 'in', tooFar)
      .execute(),
  );
}

async function perform(
  services: Services,
  job: Job,
  agencyId: string | null,
): Promise<{ next: Date; ran: boolean }> {
  if (!('next' in job)) {
    await job.run(services);
    return { next: after(services.clock(), job.everyMs), ran: true };
  }
  const { agency, plan, now } = await readAgency(services, agencyId ?? '');
  const ran = planAllows(plan.subscriptionState, job.plan);
  const asked = ran ? await job.run(services, agency.id) : undefined;
  return { next: asked ?? job.next(now, agency.timeZone), ran };
}

/** Runs the job of one row, if it is due and nobody else holds it. */
export async function claimAndRun(services: Services, job: Job, id: string): Promise<void> {
  const { database, clock, log, stopping } = services;
  if (stopping.aborted) return;
  const hold = (milliseconds: number): string => after(clock(), milliseconds).toISOString();
  const now = clock().toISOString();
  const claimed = await database.transact((db) =>
    db
      .updateTable('jobs')
      .set({ heldUntil: hold(HOLD_MS) })
      .where('id', '=', id)
      .where('dueAt', '<=', now)
      .where((row) => row.or([row('heldUntil', 'is', null), row('heldUntil', '<=', now)]))
      .returningAll()
      .executeTakeFirst(),
  );
  if (!claimed) return;

  const update = (change: Updateable<JobRow>, next?: Date): Promise<void> =>
    database.transact(async (db) => {
      const row = db.updateTable('jobs').where('id', '=', id);
      await row.set(change).execute();
      // A time that was set while the job ran stands.
      if (next) await row.set({ dueAt: next.toISOString() }).where('dueAt', '=', claimed.dueAt).execute();
    });
  const renewal = setInterval(() => services.background(update({ heldUntil: hold(HOLD_MS) })), HOLD_MS / 4);
  try {
    const { next, ran } = await perform(services, job, claimed.agencyId).finally(() =>
      clearInterval(renewal),
    );
    await update({ heldUntil: null, failures: 0, skipped: flag(!ran) }, next);
  } catch (error) {
    log.error(
      { err: error, job: job.kind, agencyId: claimed.agencyId },
      'A job failed and will be tried again',
    );
    const wait = Math.min(2 ** claimed.failures, LONGEST_WAIT_MINUTES) * MINUTE_MS;
    await update({ heldUntil: hold(wait), failures: claimed.failures + 1 });
  }
}

/** Due times are rows, claimed atomically: jobs survive a restart and run once among several instances. */
export function jobRunner(services: Services, jobs: readonly Job[]): JobRunner {
  const lanes = jobs.map((job) => ({ job, limit: pLimit(AT_ONCE) }));
  const underWay = new Set<string>();

  async function runLane({ job, limit }: (typeof lanes)[number]): Promise<void> {
    await addMissingRows(services, job);
    await pullBack(services, job);
    const due = await services.database.reader
      .selectFrom('jobs')
      .select('id')
      .where('kind', '=', job.kind)
      .where('dueAt', '<=', services.clock().toISOString())
      .orderBy('dueAt')
      .execute();
    const runs = due
      .filter(({ id }) => !underWay.has(id))
      .map(({ id }) => {
        underWay.add(id);
        return limit(claimAndRun, services, job, id).finally(() => underWay.delete(id));
      });
    await finishAll(runs);
  }

  const runDue = (): Promise<void> => finishAll(lanes.map(runLane));
  return {
    runDue,
    start() {
      const tick = (): void => services.background(runDue());
      const timer = setInterval(tick, TICK_MS);
      services.stopping.addEventListener('abort', () => clearInterval(timer));
      tick();
    },
  };
}

/** Unlike `Promise.all`, reports a failure only once the rest has ended. */
async function finishAll(work: Promise<unknown>[]): Promise<void> {
  await Promise.allSettled(work);
  await Promise.all(work);
}
