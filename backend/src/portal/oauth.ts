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

/** RFC 6749's answers to a token request that only the operator can mend. */
const SETTINGS_ERRORS = [
  'invalid_request',
  'invalid_client',
  'unauthorized_client',
  'unsupported_grant_type',
  'invalid_scope',
];

/** Nobody signs in through the portal, so an ID token is dropped rather than checked against an issuer. */
const withoutIdToken: oauth.CustomFetch = async (url, request) => {
  const response = await fetch(url, request);
  if (!response.ok) return response;
  return Response.json({ ...((await response.json()) as object), id_token: undefined });
};

function clientFor(
  { config }: Services,
  portal: PortalAddress,
  proof?: oauth.ClientAuth,
): oauth.Configuration {
  const server = {
    issuer: new URL(portal.authorizeUrl).origin,
    authorization_endpoint: portal.authorizeUrl,
    token_endpoint: portal.tokenUrl,
  };
  const client = new oauth.Configuration(server, portal.clientId, undefined, proof);
  client.timeout = config.portal.PORTAL_TIMEOUT_SECONDS;
  client[oauth.customFetch] = withoutIdToken;
  if (config.mode === 'local') oauth.allowInsecureRequests(client);
  return client;
}

export async function consentPage(
  services: Services,
  portal: PortalAddress,
): Promise<{ url: string; state: string; verifier: string }> {
  const scope = services.config.portal.PORTAL_SCOPE;
  const state = oauth.randomState();
  const verifier = oauth.randomPKCECodeVerifier();
  const url = oauth.buildAuthorizationUrl(clientFor(services, portal), {
    redirect_uri: redirectUri(services),
    scope,
    state,
    code_challenge: await oauth.calculatePKCECodeChallenge(verifier),
    code_challenge_method: 'S256',
    // Without it, OpenID Connect ignores that scope and gives no refresh token.
    ...(scope.split(' ').includes('offline_access') && { prompt: 'consent' }),
  });
  return { url: url.href, state, verifier };
}

/** Only `invalid_grant` is the owner's to mend. A wrong client secret, say, must not send them to reconnect. */
function failureOf(error: unknown, now: Date): PortalFailure {
  const { cause, message, response = cause } = error as Error & { response?: unknown };
  if (!(response instanceof Response)) return new PortalFailure('unreachable', message);
  const code = error instanceof oauth.ResponseBodyError ? error.error : '';
  if (code === 'invalid_grant') return new PortalFailure('expired', 'The grant has expired or was revoked');
  if (response.status !== 401 && !SETTINGS_ERRORS.includes(code)) return unavailable(response, now);
  return new PortalFailure('misconfigured', `The portal turned the client down (${code || response.status})`);
}

async function requestTokens(
  services: Services,
  portal: PortalAddress,
  grant: (client: oauth.Configuration) => Promise<oauth.TokenEndpointResponse>,
): Promise<Tokens> {
  const { clock, config } = services;
  const secret = config.portal.PORTAL_CLIENT_SECRET;
  const ask = (proof: oauth.ClientAuth): Promise<oauth.TokenEndpointResponse> =>
    grant(clientFor(services, portal, proof)).catch((error: unknown) => {
      throw failureOf(error, clock());
    });
  // RFC 6749 requires a server to take Basic, but a client can be registered for the request's body alone.
  const reply = await ask(secret ? oauth.ClientSecretBasic(secret) : oauth.None()).catch(
    (failure: PortalFailure) => {
      if (!secret || failure.problem !== 'misconfigured') throw failure;
      return ask(oauth.ClientSecretPost(secret));
    },
  );
  return {
    access: reply.access_token,
    refresh: reply.refresh_token ?? null,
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
  return requestTokens(services, portal, (client) => oauth.authorizationCodeGrant(client, callback, checks));
}

export async function renewTokens(
  services: Services,
  portal: PortalAddress,
  { refresh }: Tokens,
): Promise<Tokens> {
  if (refresh === null) throw new PortalFailure('expired', 'The portal gave no refresh token');
  const renewed = await requestTokens(services, portal, (client) => oauth.refreshTokenGrant(client, refresh));
  return { ...renewed, refresh: renewed.refresh ?? refresh };
}
