import { randomUUID } from 'node:crypto';
import { needsReconnecting, type FigureSources } from '@agency/core/portal/api';
import { reloaded } from '../access/enter';
import type { Scope, WriteScope } from '../access/scope';
import { updateAgency } from '../agencies/agencies';
import { after, MINUTE_MS } from '../clock';
import { mayLoadFigures, requireMayLoadFigures } from '../imports/apply-figures';
import { openDoubts } from '../imports/doubts';
import { removeCreators } from '../imports/remove-creators';
import { jobId, scheduleJob } from '../jobs/job';
import { claimAndRun } from '../jobs/runner';
import { refuse } from '../refusal';
import { creatorOrigins, inventedCreatorIds } from '../sample/sample-creators';
import type { Services } from '../access/services';
import { portalAddress, requireConnectable, wouldMixFigures } from './address';
import { pullJob } from './jobs';
import type { Tokens } from './oauth';
import { REFRESH_MINUTES, refreshAllowedAt } from './schedule';
import { connectionOf, forgetConnection, updateConnection } from './sync';
import { uploadKeyState } from '../imports/upload-key';

export async function figureSourcesOf(services: Services, scope: Scope): Promise<FigureSources> {
  const { agency, now } = scope;
  const connection = await connectionOf(scope);
  const portal = portalAddress(services);
  return {
    portal: !portal || (await wouldMixFigures(portal, scope)) ? 'none' : portal.kind,
    status: agency.portalStatus,
    lastSyncAt: agency.lastSyncAt,
    problem: connection?.problem ?? null,
    paused: !mayLoadFigures(scope),
    refreshAt: connection ? refreshAllowedAt(connection, now) : null,
    openQuestions: (await openDoubts(scope)).length,
    sampleCreators: (await creatorOrigins(scope)).invented,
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
  await forgetConnection(scope);
  return figureSourcesOf(services, await reloaded(scope));
}

export async function removeSample(services: Services, scope: WriteScope): Promise<FigureSources> {
  await removeCreators(scope, await inventedCreatorIds(scope));
  if (portalAddress(services)?.kind === 'configured') return figureSourcesOf(services, await reloaded(scope));
  await updateAgency(scope, { lastSyncAt: null });
  return disconnect(services, scope);
}

export async function connect(services: Services, scope: WriteScope, tokens: Tokens): Promise<FigureSources> {
  await requireConnectable(services, scope);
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
  if (!connection || needsReconnecting(connection.problem))
    refuse('portal_not_connected', 'Connect the portal first');
  const allowedAt = refreshAllowedAt(connection, scope.now);
  if (allowedAt !== null) {
    const minutes = Math.ceil((Date.parse(allowedAt) - scope.now.getTime()) / MINUTE_MS);
    refuse('too_many_attempts', `Refresh is allowed again in ${minutes} minutes`, { minutes });
  }
  const refreshAt = after(scope.now, REFRESH_MINUTES * MINUTE_MS).toISOString();
  await updateConnection(scope, connection, { refreshAt, problem: null });
  return pullNow(services, scope);
}
