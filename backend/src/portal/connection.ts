import { randomUUID } from 'node:crypto';
import type { FigureSources } from '@agency/core/portal/api';
import { reloaded } from '../access/enter';
import type { Scope, WriteScope } from '../access/scope';
import { updateAgency } from '../agencies/agencies';
import { after, MINUTE_MS } from '../clock';
import { mayLoadFigures, requireMayLoadFigures } from '../imports/apply-figures';
import { jobId, scheduleJob } from '../jobs/job';
import { claimAndRun } from '../jobs/runner';
import { refuse } from '../refusal';
import type { Services } from '../access/services';
import { portalAddress } from './address';
import { pullJob } from './jobs';
import type { Tokens } from './oauth';
import { REFRESH_MINUTES } from './schedule';
import { connectionOf, updateConnection } from './sync';
import { uploadKeyState } from '../imports/upload-key';

export async function figureSourcesOf(services: Services, scope: Scope): Promise<FigureSources> {
  const { agency, now } = scope;
  const { problem = null, refreshAt = null } = (await connectionOf(scope)) ?? {};
  return {
    portal: portalAddress(services)?.kind ?? 'none',
    status: agency.portalStatus,
    lastSyncAt: agency.lastSyncAt,
    problem,
    paused: !mayLoadFigures(scope),
    refreshAt: refreshAt !== null && refreshAt > now.toISOString() ? refreshAt : null,
    ...(await uploadKeyState(scope)),
  };
}

/** The pull is a due job, so it survives a restart. It is started here so as not to wait for the next tick. */
async function pullNow(services: Services, scope: WriteScope): Promise<FigureSources> {
  await updateAgency(scope, { portalStatus: mayLoadFigures(scope) ? 'syncing' : 'ok' });
  await scheduleJob(scope, pullJob.kind, scope.now);
  scope.afterCommit(() => claimAndRun(services, pullJob, jobId(pullJob.kind, scope.agency.id)));
  return figureSourcesOf(services, await reloaded(scope));
}

export async function disconnect(services: Services, scope: WriteScope): Promise<FigureSources> {
  await scope.db.deleteFrom('portalConnections').where('agencyId', '=', scope.agency.id).execute();
  await updateAgency(scope, { portalStatus: 'not_connected' });
  return figureSourcesOf(services, await reloaded(scope));
}

export async function connect(services: Services, scope: WriteScope, tokens: Tokens): Promise<FigureSources> {
  const sealed = await services.secrets.seal(JSON.stringify(tokens));
  const fresh = { id: randomUUID(), tokens: sealed, problem: null, failures: 0 };
  await scope.db
    .insertInto('portalConnections')
    .values({ ...fresh, agencyId: scope.agency.id })
    .onConflict((conflict) => conflict.column('agencyId').doUpdateSet(fresh))
    .execute();
  return pullNow(services, scope);
}

export async function refresh(services: Services, scope: WriteScope): Promise<FigureSources> {
  requireMayLoadFigures(scope);
  const connection = await connectionOf(scope);
  if (!connection || connection.problem === 'expired')
    refuse('portal_not_connected', 'Connect the portal first');
  const waitMs = connection.refreshAt === null ? 0 : Date.parse(connection.refreshAt) - scope.now.getTime();
  if (waitMs > 0) {
    const minutes = Math.ceil(waitMs / MINUTE_MS);
    refuse('too_many_attempts', `Refresh is allowed again in ${minutes} minutes`, { minutes });
  }
  const refreshAt = after(scope.now, REFRESH_MINUTES * MINUTE_MS).toISOString();
  await updateConnection(scope, connection, { refreshAt, problem: null });
  return pullNow(services, scope);
}
