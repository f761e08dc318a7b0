import { once } from 'node:events';
import { createServer } from 'node:http';
import Provider from 'oidc-provider';
import { expect, onTestFinished, test, vi } from 'vitest';
import { sampleRoster } from '../../src/sample/invented-creators';
import { inventedFeed } from '../../src/sample/invented-feed';
import { rosterOf } from '../imports/exports';
import { freshServer } from '../support/fresh-server';
import { seedAgency } from '../support/seed';

// The connector against oidc-provider, a certified OAuth and OpenID Connect server, on loopback.

const ISSUER_PATH = '/realms/agencies';
const SECRET = 'a secret: 100% + odd-looking';

// It warns of its in-memory store and built-in keys, which suit a test.
vi.spyOn(console, 'warn').mockImplementation(() => {});

async function withProvider({ method = 'client_secret_basic', scope = 'figures', secret = SECRET } = {}) {
  const http = createServer().listen(0, '127.0.0.1');
  await once(http, 'listening');
  onTestFinished(() => void http.close().closeAllConnections());
  const origin = `http://127.0.0.1:${http.address().port}`;
  const env = {
    PORTAL_AUTHORIZE_URL: `${origin}${ISSUER_PATH}/auth`,
    PORTAL_TOKEN_URL: `${origin}${ISSUER_PATH}/token`,
    PORTAL_FEED_URL: `${origin}/feed`,
    PORTAL_CLIENT_ID: 'agency-app',
    PORTAL_CLIENT_SECRET: method === 'none' ? '' : secret,
    PORTAL_SCOPE: scope,
  };
  const server = await freshServer({ env });
  const provider = new Provider(origin + ISSUER_PATH, {
    clientAuthMethods: [method],
    clients: [
      {
        client_id: env.PORTAL_CLIENT_ID,
        client_secret: SECRET,
        token_endpoint_auth_method: method,
        grant_types: ['authorization_code', 'refresh_token'],
        redirect_uris: [`${server.url}/api/portal/callback`],
      },
    ],
    cookies: { keys: ['test'] },
    features: {
      devInteractions: { enabled: false },
      resourceIndicators: {
        defaultResource: () => env.PORTAL_FEED_URL,
        useGrantedResource: () => true,
        getResourceServerInfo: () => ({ scope: 'figures profile' }),
      },
    },
    findAccount: (_, accountId) => ({ accountId, claims: () => ({ sub: accountId }) }),
    rotateRefreshToken: true,
    ttl: {
      AccessToken: 3600,
      Grant: 3600,
      IdToken: 3600,
      Interaction: 3600,
      RefreshToken: 3600,
      Session: 3600,
    },
  });

  async function signInAndAllow(request, response) {
    const grant = new provider.Grant({ accountId: 'owner', clientId: env.PORTAL_CLIENT_ID });
    grant.addOIDCScope(scope);
    grant.addResourceScope(env.PORTAL_FEED_URL, scope);
    const result = { login: { accountId: 'owner' }, consent: { grantId: await grant.save() } };
    await provider.interactionFinished(request, response, result);
  }

  async function feed(request, response) {
    const token = await provider.AccessToken.find(request.headers.authorization.slice('Bearer '.length));
    if (!token) return response.writeHead(401).end();
    if (!token.scopes.has('figures'))
      return response.writeHead(403, { 'www-authenticate': 'Bearer error="insufficient_scope"' }).end();
    const from = new URL(request.url, origin).searchParams.get('from');
    response.end(JSON.stringify(inventedFeed(sampleRoster(server.clock(), 3), from, server.clock())));
  }

  const oauth = provider.callback();
  http.on('request', (request, response) => {
    if (request.url.startsWith('/feed')) return feed(request, response);
    if (request.url.startsWith('/interaction')) return signInAndAllow(request, response);
    Object.assign(request, { originalUrl: request.url, url: request.url.slice(ISSUER_PATH.length) });
    return oauth(request, response);
  });

  const owner = await seedAgency(server);
  /** Follows the redirects as a browser would, and posts the answer as the app does. */
  async function connect() {
    const returnUrl = `${server.url}/after-consent`;
    let { url } = await owner.call('beginPortalConnection', { body: { returnUrl } });
    const cookies = [];
    while (!url.startsWith(returnUrl)) {
      const { headers } = await fetch(url, { redirect: 'manual', headers: { cookie: cookies.join('; ') } });
      cookies.push(...headers.getSetCookie().map((cookie) => cookie.split(';')[0]));
      url = new URL(headers.get('location') ?? expect.unreachable(`${url} did not redirect`), url).href;
    }
    const outcome = await owner.outcome('finishPortalConnection', {
      body: Object.fromEntries(new URL(url).searchParams),
    });
    await server.runJobs();
    return outcome;
  }
  return { server, provider, owner, connect };
}

test.each(['client_secret_basic', 'client_secret_post', 'none'])(
  'connects to a server that takes only %s',
  async (method) => {
    const { owner, connect } = await withProvider({ method });
    expect(await connect()).toBe('200');
    expect(Object.keys(await rosterOf(owner))).toHaveLength(3);
  },
);

test('under an issuer with a path, OpenID tokens are renewed until the grant is revoked', async () => {
  const { server, provider, owner, connect } = await withProvider({ scope: 'openid offline_access figures' });
  const refreshTokens = [];
  provider.on('refresh_token.saved', (token) => refreshTokens.push(token));
  const sixHoursLater = async () => {
    server.clock.advance({ hours: 6 });
    await server.runJobs();
    return owner.call('getFigureSources');
  };
  expect(await connect()).toBe('200');
  await sixHoursLater();
  expect(await sixHoursLater()).toMatchObject({ problem: null, lastSyncAt: '2027-04-11T00:00:00.000Z' });
  expect(refreshTokens).toHaveLength(3);
  await refreshTokens.at(-1).destroy();
  expect(await sixHoursLater()).toMatchObject({ status: 'error', problem: 'expired' });
});

test('a grant without the feed’s scope asks the owner to reconnect', async () => {
  const { owner, connect } = await withProvider({ scope: 'profile' });
  await connect();
  expect(await owner.call('getFigureSources')).toMatchObject({
    status: 'error',
    problem: 'insufficient_scope',
  });
});

test('a wrong client secret is not called an outage', async () => {
  const { connect } = await withProvider({ secret: 'wrong' });
  expect(await connect()).toBe('502 portal_misconfigured');
});
