import { setTimeout } from 'node:timers/promises';
import type { FigureSources } from '@agency/core/portal/api';
import type { WriteScope } from '../access/scope';
import type { Services } from '../access/services';
import { Refusal, refuse } from '../refusal';
import { hashToken } from '../secrets';
import { requirePortal } from './address';
import { connect } from './connection';
import { PortalFailure } from './failure';
import { exchangeCode, type Tokens } from './oauth';

/** Stands in an authorisation's row, in place of the verifier, while its code is being exchanged. */
const CLAIMED = '';
const LOOK_AGAIN_MS = 200;

type Write = <T>(work: (scope: WriteScope) => Promise<T>) => Promise<T>;

function noLongerValid(): Refusal {
  return new Refusal('portal_refused', 'This authorisation is no longer valid. Connect again');
}

/** Uses the state up, and gives its verifier. It must be this agency's, and recent. */
async function claim({ db, agency, now }: WriteScope, state: string): Promise<string> {
  const open = await db
    .selectFrom('portalAuthorizations')
    .select('verifier')
    .where((row) => row.and({ state, agencyId: agency.id }))
    .where('expiresAt', '>', now.toISOString())
    .executeTakeFirst();
  if (!open || open.verifier === CLAIMED) throw noLongerValid();
  await db
    .updateTable('portalAuthorizations')
    .set({ verifier: CLAIMED })
    .where('state', '=', state)
    .execute();
  return open.verifier;
}

async function redeem(services: Services, code: string, sealedVerifier: string): Promise<Tokens | Refusal> {
  try {
    return await exchangeCode(
      services,
      requirePortal(services),
      code,
      await services.secrets.unseal(sealedVerifier),
    );
  } catch (error) {
    if (!(error instanceof PortalFailure)) throw error;
    if (error.problem === 'expired') return noLongerValid();
    services.log.warn(`The portal did not exchange a code: ${error.message}`);
    return error.problem === 'misconfigured'
      ? new Refusal('portal_misconfigured', `${error.message}. Check this server's portal settings`)
      : new Refusal('portal_unreachable', 'The portal did not answer. Connect again later');
  }
}

/** The exchange may be running on another instance. It makes two requests at most. */
async function exchangeEnded({ database, config, stopping }: Services, state: string): Promise<void> {
  const row = database.reader.selectFrom('portalAuthorizations').select('state').where('state', '=', state);
  const overdue = AbortSignal.timeout(2 * config.portal.PORTAL_TIMEOUT_SECONDS * 1000);
  while (!overdue.aborted && !stopping.aborted && (await row.executeTakeFirst()))
    await setTimeout(LOOK_AGAIN_MS);
}

/**
 * Exchanges the portal's code and connects. The app repeats a slow request, and a portal may revoke a code
 * that is used twice. So a repeat, for which `write` skips the work, waits and gets the first one's outcome.
 */
export async function finishConnection(
  services: Services,
  write: Write,
  answer: { state: string; code: string },
): Promise<FigureSources> {
  const state = hashToken(answer.state);
  let verifier: string | undefined;
  await write(async (scope) => void (verifier = await claim(scope, state)));
  if (verifier === undefined) await exchangeEnded(services, state);
  const redeemed = verifier === undefined ? noLongerValid() : await redeem(services, answer.code, verifier);

  const outcome = await write(async (scope) => {
    await scope.db.deleteFrom('portalAuthorizations').where('state', '=', state).execute();
    return redeemed instanceof Refusal ? redeemed.body : connect(services, scope, redeemed);
  });
  return 'error' in outcome ? refuse(outcome.error, outcome.message) : outcome;
}
