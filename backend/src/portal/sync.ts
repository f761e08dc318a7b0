import type { SourceFigures } from '@agency/core/imports/source-figures';
import { needsReconnecting } from '@agency/core/portal/api';
import type { Updateable } from 'kysely';
import { readAgency, writeAgency } from '../access/enter';
import type { Scope, Writer, WriteScope } from '../access/scope';
import { updateAgency } from '../agencies/agencies';
import { after, MINUTE_MS } from '../clock';
import { figuresStep, mayLoadFigures } from '../imports/apply-figures';
import { takeStep, type Step } from '../imports/write-step';
import { inTurn } from '../workers/turns';
import { Refusal } from '../refusal';
import type { Services } from '../access/services';
import { portalAddress, wouldMixFigures, type PortalAddress } from './address';
import { PortalFailure } from './failure';
import { pullFeed, type Access } from './feed';
import { renewTokens, type Tokens } from './oauth';
import { pullRange, retryTime } from './schedule';
import type { ConnectionRow } from '../db/tables/portal';

/** How soon a connection that waits for the agency's first plan looks again. */
const AWAITING_PLAN_MS = 5 * MINUTE_MS;

export function connectionOf({ db, agency }: Scope): Promise<ConnectionRow | undefined> {
  return db.selectFrom('portalConnections').selectAll().where('agencyId', '=', agency.id).executeTakeFirst();
}

export async function forgetConnection(scope: WriteScope): Promise<void> {
  await scope.db.deleteFrom('portalConnections').where('agencyId', '=', scope.agency.id).execute();
  await updateAgency(scope, { portalStatus: 'not_connected' });
}

/** False when the owner has meanwhile disconnected or connected anew. */
export async function updateConnection(
  { db }: WriteScope,
  { id }: ConnectionRow,
  change: Updateable<ConnectionRow>,
): Promise<boolean> {
  const updated = db.updateTable('portalConnections').set(change).where('id', '=', id).returning('id');
  return (await updated.executeTakeFirst()) !== undefined;
}

/** The job's claim makes this the agency's only pull, so a refresh token is never used twice. */
async function accessFor(
  services: Services,
  portal: PortalAddress,
  connection: ConnectionRow,
): Promise<Access> {
  const { secrets, clock } = services;
  const stored = await secrets.unseal(connection.tokens).catch(() => {
    throw new PortalFailure('expired', 'The tokens were sealed with another APP_SECRET');
  });
  let tokens = JSON.parse(stored) as Tokens;
  const renewedToken = async (): Promise<string> => {
    tokens = await renewTokens(services, portal, tokens);
    const sealed = await secrets.seal(JSON.stringify(tokens));
    await writeAgency(services, connection.agencyId, (scope) =>
      updateConnection(scope, connection, { tokens: sealed }),
    );
    return tokens.access;
  };
  const isSpent = (): boolean => tokens.expiresAt !== null && tokens.expiresAt <= clock().getTime();
  return { renewedToken, token: async () => (isSpent() ? renewedToken() : tokens.access) };
}

/** Computes what the pages change, and gives back the writing of it. */
function pullStep(connection: ConnectionRow, pages: SourceFigures[], full: boolean): Step {
  return async (scope) => {
    if (pages.length === 0 && scope.agency.figuresThrough !== null) {
      throw new PortalFailure('bad_feed', 'The feed lists no creators');
    }
    const writeFigures = await figuresStep(pages)(scope);
    return async (locked) => {
      const now = locked.now.toISOString();
      const allowed = mayLoadFigures(locked);
      const success = { problem: null, failures: 0, ...(full && allowed && { fullPullAt: now }) };
      if (!(await updateConnection(locked, connection, success))) return;
      if (allowed) await writeFigures?.(locked);
      await updateAgency(locked, { portalStatus: 'ok', ...(allowed && { lastSyncAt: now }) });
    };
  };
}

/** Only a need to reconnect is an error that the owner sees in a banner. The rest is tried again. */
async function storeFailure(
  scope: WriteScope,
  connection: ConnectionRow,
  failure: PortalFailure,
): Promise<Date | void> {
  const { agency, now } = scope;
  const { problem, retryAt } = failure;
  const next = retryTime(now, agency.timeZone, connection.failures, retryAt);
  const waitsLonger = retryAt && next.toISOString() > (connection.refreshAt ?? '');
  const change = {
    problem,
    failures: connection.failures + 1,
    ...(waitsLonger && { refreshAt: next.toISOString() }),
  };
  if (!(await updateConnection(scope, connection, change))) return;
  const usual = agency.lastSyncAt === null ? 'syncing' : 'ok';
  await updateAgency(scope, { portalStatus: needsReconnecting(problem) ? 'error' : usual });
  return next;
}

function asFailure(error: unknown): PortalFailure {
  if (error instanceof PortalFailure) return error;
  if (!(error instanceof Refusal)) throw error;
  return new PortalFailure(error.code === 'too_large' ? 'too_many_creators' : 'bad_feed', error.message);
}

/** Pulls the agency's feed and applies it, all or nothing. Gives the time of the next try after a failure. */
export async function syncAgency(services: Services, agencyId: string): Promise<Date | void> {
  const scope = await readAgency(services, agencyId);
  const connection = await connectionOf(scope);
  const portal = portalAddress(services);
  if (!connection || !portal || needsReconnecting(connection.problem)) return;
  if (await wouldMixFigures(portal, scope)) return writeAgency(services, agencyId, forgetConnection);
  if (!mayLoadFigures(scope)) return after(scope.now, AWAITING_PLAN_MS);

  const { from, full } = pullRange(connection.fullPullAt, scope.now, scope.agency.timeZone);
  try {
    const pages = await pullFeed(services, portal, await accessFor(services, portal, connection), from);
    const writer: Writer = {
      scope: await readAgency(services, agencyId),
      write: (work) => writeAgency(services, agencyId, work),
    };
    const rows = pages.reduce((sum, { listings }) => sum + listings.length, 0);
    await inTurn(agencyId, rows, () => takeStep(writer, pullStep(connection, pages, full)));
  } catch (error) {
    // The server is stopping, which is no fault of the portal's.
    if (services.stopping.aborted) return scope.now;
    const failure = asFailure(error);
    services.log.warn({ agencyId, problem: failure.problem }, `A portal pull failed: ${failure.message}`);
    return writeAgency(services, agencyId, (locked) => storeFailure(locked, connection, failure));
  }
}
