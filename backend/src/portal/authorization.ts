import { AUTHORIZATION_MINUTES, AFTER_CONSENT_ROUTE } from '@agency/core/portal/api';
import type { WriteScope } from '../access/scope';
import { outsiderProblem } from '../access/local-guard';
import { after, MINUTE_MS } from '../clock';
import { refuse } from '../refusal';
import { hashToken } from '../secrets';
import type { Services } from '../access/services';
import { requireConnectable } from './address';
import { consentPage } from './oauth';

/** The phone app's own address scheme. */
const APP_SCHEME = 'liveagency';

/** The portal's answer is only ever passed on to the app. Local mode also has Expo's development addresses. */
function isAppAddress({ config, publicUrl }: Services, address: string): boolean {
  const withoutRoute = address.replace(/[a-z-]+$/, '');
  if ([`${publicUrl}/`, `${APP_SCHEME}://`].includes(withoutRoute)) return true;
  if (config.mode !== 'local') return false;
  const { protocol, host } = new URL(address);
  return ['http:', 'exp:'].includes(protocol) && outsiderProblem(config, { headers: { host } }) === null;
}

/** Gives the consent page's address. The verifier never leaves the server. */
export async function beginAuthorization(
  services: Services,
  scope: WriteScope,
  returnUrl: string,
): Promise<string> {
  const { db, agency, now } = scope;
  const portal = await requireConnectable(services, scope);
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
  const url = new URL(begun?.returnUrl ?? `${services.publicUrl}/${AFTER_CONSENT_ROUTE}`);
  url.search = new URLSearchParams(answer).toString();
  return url.href;
}
