import { AUTHORIZATION_MINUTES, PORTAL_RETURN_ROUTE } from '@agency/core/portal/api';
import type { WriteScope } from '../access/scope';
import { outsiderProblem } from '../access/local-guard';
import { after, MINUTE_MS } from '../clock';
import { refuse } from '../refusal';
import { hashToken } from '../secrets';
import type { Services } from '../access/services';
import { portalAddress, type PortalAddress } from './address';
import { PortalFailure } from './failure';
import { consentPage, exchangeCode, type Tokens } from './oauth';

/** The phone app's own address scheme. */
const APP_SCHEME = 'liveagency';

function requirePortal(services: Services): PortalAddress {
  return (
    portalAddress(services) ?? refuse('portal_not_configured', 'This server has no portal to connect to')
  );
}

export function refuseAuthorization(): never {
  refuse('portal_refused', 'This authorisation is no longer valid. Connect again');
}

/** The portal's answer is only ever passed on to the app. Local mode also has Expo's development addresses. */
function isAppAddress({ config, publicUrl }: Services, address: string): boolean {
  if ([`${publicUrl}/`, `${APP_SCHEME}://`].some((base) => address === base + PORTAL_RETURN_ROUTE))
    return true;
  if (config.mode !== 'local') return false;
  const { protocol, host } = new URL(address);
  return ['http:', 'exp:'].includes(protocol) && outsiderProblem(config, { headers: { host } }) === null;
}

/** Gives the consent page's address. The verifier never leaves the server. */
export async function beginAuthorization(
  services: Services,
  { db, agency, now }: WriteScope,
  returnUrl: string,
): Promise<string> {
  const portal = requirePortal(services);
  if (!isAppAddress(services, returnUrl)) refuse('invalid_request', "returnUrl: not this app's address");
  const { url, state, verifier } = await consentPage(services, portal);
  await db
    .deleteFrom('portalAuthorizations')
    .where('agencyId', '=', agency.id)
    .where('expiresAt', '<=', now.toISOString())
    .execute();
  await db
    .insertInto('portalAuthorizations')
    .values({
      agencyId: agency.id,
      state: hashToken(state),
      verifier: await services.secrets.seal(verifier),
      returnUrl,
      expiresAt: after(now, AUTHORIZATION_MINUTES * MINUTE_MS).toISOString(),
    })
    .execute();
  return url;
}

/** The browser holds no session, so the portal's answer goes on to the app, which posts it signed in. */
export async function returnAddress(
  services: Services,
  answer: { state?: string; code?: string; error?: string },
): Promise<string> {
  const begun = await services.database.reader
    .selectFrom('portalAuthorizations')
    .select('returnUrl')
    .where('state', '=', hashToken(answer.state ?? ''))
    .executeTakeFirst();
  const url = new URL(begun?.returnUrl ?? `${services.publicUrl}/${PORTAL_RETURN_ROUTE}`);
  url.search = new URLSearchParams(answer).toString();
  return url.href;
}

/** Uses the state up, and gives its verifier. It must be this agency's, and recent. */
export async function claimAuthorization({ db, agency, now }: WriteScope, state: string): Promise<string> {
  const claimed = await db
    .deleteFrom('portalAuthorizations')
    .where('state', '=', hashToken(state))
    .where('agencyId', '=', agency.id)
    .where('expiresAt', '>', now.toISOString())
    .returning('verifier')
    .executeTakeFirst();
  return claimed?.verifier ?? refuseAuthorization();
}

export async function redeemCode(services: Services, code: string, sealedVerifier: string): Promise<Tokens> {
  try {
    return await exchangeCode(
      services,
      requirePortal(services),
      code,
      await services.secrets.unseal(sealedVerifier),
    );
  } catch (error) {
    if (!(error instanceof PortalFailure)) throw error;
    if (error.problem === 'expired') refuseAuthorization();
    services.log.warn(`The portal did not exchange a code: ${error.message}`);
    refuse('portal_unreachable', 'The portal did not answer. Connect again later');
  }
}
