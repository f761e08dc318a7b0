import * as oauth from 'openid-client';
import type { Services } from '../access/services';
import { redirectUri, type PortalAddress } from './address';
import { PortalFailure, unavailable } from './failure';

export interface Tokens {
  access: string;
  refresh: string | null;
  /** In milliseconds; `null` when the portal does not say. */
  expiresAt: number | null;
}

function clientFor({ config }: Services, portal: PortalAddress): oauth.Configuration {
  const server = {
    issuer: new URL(portal.authorizeUrl).origin,
    authorization_endpoint: portal.authorizeUrl,
    token_endpoint: portal.tokenUrl,
  };
  const client = new oauth.Configuration(server, portal.clientId, config.portal.PORTAL_CLIENT_SECRET);
  client.timeout = config.portal.PORTAL_TIMEOUT_SECONDS;
  if (config.mode === 'local') oauth.allowInsecureRequests(client);
  return client;
}

export async function consentPage(
  services: Services,
  portal: PortalAddress,
): Promise<{ url: string; state: string; verifier: string }> {
  const state = oauth.randomState();
  const verifier = oauth.randomPKCECodeVerifier();
  const url = oauth.buildAuthorizationUrl(clientFor(services, portal), {
    redirect_uri: redirectUri(services),
    scope: services.config.portal.PORTAL_SCOPE,
    state,
    code_challenge: await oauth.calculatePKCECodeChallenge(verifier),
    code_challenge_method: 'S256',
  });
  return { url: url.href, state, verifier };
}

/** Only `invalid_grant` is the owner's to mend. A wrong client secret, say, must not send them to reconnect. */
function failureOf(error: unknown, now: Date): PortalFailure {
  if (error instanceof oauth.ResponseBodyError) {
    if (error.error === 'invalid_grant')
      return new PortalFailure('expired', 'The grant has expired or was revoked');
    return unavailable(error.response, now);
  }
  const { cause, message } = error as Error;
  return cause instanceof Response ? unavailable(cause, now) : new PortalFailure('unreachable', message);
}

async function tokensFrom(
  { clock }: Services,
  request: Promise<oauth.TokenEndpointResponse>,
  earlier?: Tokens,
): Promise<Tokens> {
  const reply = await request.catch((error: unknown) => {
    throw failureOf(error, clock());
  });
  return {
    access: reply.access_token,
    refresh: reply.refresh_token ?? earlier?.refresh ?? null,
    expiresAt: reply.expires_in === undefined ? null : clock().getTime() + reply.expires_in * 1000,
  };
}

/** The caller has already checked the state, which is what led it to the verifier. */
export function exchangeCode(
  services: Services,
  portal: PortalAddress,
  code: string,
  verifier: string,
): Promise<Tokens> {
  const callback = new URL(redirectUri(services));
  callback.searchParams.set('code', code);
  const checks = { pkceCodeVerifier: verifier };
  return tokensFrom(services, oauth.authorizationCodeGrant(clientFor(services, portal), callback, checks));
}

export function renewTokens(services: Services, portal: PortalAddress, tokens: Tokens): Promise<Tokens> {
  if (tokens.refresh === null) throw new PortalFailure('expired', 'The portal gave no refresh token');
  return tokensFrom(services, oauth.refreshTokenGrant(clientFor(services, portal), tokens.refresh), tokens);
}
