import Fastify from 'fastify';
import { standInPortal } from '../../src/portal/stand-in';
import { secretsFrom } from '../../src/secrets';
import { startTestServer, testClock } from '../support/server';

/** What the browser does between the app's two calls: `choice` is the consent page's Allow or Deny. */
export async function consent(server, owner, choice = 'Allow') {
  const returnUrl = `${server.url}/after-consent`;
  const { url } = await owner.call('beginPortalConnection', { body: { returnUrl } });
  const page = await (await fetch(url)).text();
  const link = page.match(new RegExp(`href="([^"]+)">${choice}`))[1].replaceAll('&amp;', '&');
  const bounced = await fetch(link, { redirect: 'manual' });
  return Object.fromEntries(new URL(bounced.headers.get('location')).searchParams);
}

/** Connects, and waits for the first pull. */
export async function connectPortal(server, owner) {
  await owner.call('finishPortalConnection', { body: await consent(server, owner) });
  await server.runJobs();
}

export function portalSettingsFor(url) {
  return {
    PORTAL_AUTHORIZE_URL: `${url}/authorize`,
    PORTAL_TOKEN_URL: `${url}/token`,
    PORTAL_FEED_URL: `${url}/feed`,
    PORTAL_CLIENT_ID: 'agency-app',
    PORTAL_CLIENT_SECRET: 'client secret',
  };
}

/**
 * A server configured for a portal of its own, which is the stand-in with these handles:
 * - `portal.fault(request, reply)` runs before each request, and may answer in its place
 * - `portal.edit(body, request)` may change a reply's JSON
 * - `portal.requests` lists `{ path, query, body, headers }`
 */
export async function startWithPortal({ creators = 3, now, ...options } = {}) {
  const clock = testClock(now);
  const app = Fastify({ forceCloseConnections: true });
  const portal = { fault: undefined, edit: undefined, requests: [] };
  app.addHook('preHandler', async (request, reply) => {
    portal.requests.push({
      path: request.routeOptions.url,
      query: request.query,
      body: request.body,
      headers: request.headers,
    });
    await portal.fault?.(request, reply);
  });
  app.addHook('preSerialization', async (request, _reply, body) => portal.edit?.(body, request) ?? body);
  const redirect = () => `${server.url}/api/portal/callback`;
  await app.register(standInPortal, { clock, secrets: await secretsFrom('test portal'), creators, redirect });
  const url = await app.listen({ host: '127.0.0.1', port: 0 });
  const env = portalSettingsFor(url);
  const server = await startTestServer({ ...options, clock, env: { ...env, ...options.env } });
  async function close() {
    await server.close();
    await app.close();
  }
  return { server, portal, close };
}
