import { expect, onTestFinished, test, vi } from 'vitest';
import { loadConfig } from '../../src/config/config';
import { sampleExport } from '../../src/sample/sample-export';
import { exportOf, importFiles, rosterOf } from '../imports/exports';
import { freshServer } from '../support/fresh-server';
import { seedAgency } from '../support/seed';
import { connectPortal, consent, startWithPortal } from './test-portal';

async function setUp() {
  const lines = [];
  const logTo = { write: (line) => lines.push(line) };
  const { server, portal, close } = await startWithPortal({ logTo, env: { LOG_LEVEL: 'debug' } });
  onTestFinished(close);
  return { server, portal, lines, owner: await seedAgency(server) };
}

test('local mode connects to its own stand-in', async () => {
  const server = await freshServer();
  const owner = await seedAgency(server);
  expect(await owner.call('getFigureSources')).toMatchObject({ portal: 'stand_in', status: 'not_connected' });
  const connected = await owner.call('finishPortalConnection', { body: await consent(server, owner) });
  expect(connected.status).toBe('syncing');
  await server.services.settled();
  expect(Object.keys(await rosterOf(owner))).toHaveLength(40);
  expect((await owner.call('getAgency')).portalStatus).toBe('ok');
});

test("in development, where the app has a port of its own, the server's addresses keep the server's", async () => {
  const server = await freshServer({ env: { PUBLIC_URL: 'http://localhost:8081' } });
  const owner = await seedAgency(server);
  expect((await owner.call('createUploadKey')).url).toBe(`${server.url}/api/imports/automatic`);
  await connectPortal(server, owner);
  expect((await owner.call('getAgency')).portalStatus).toBe('ok');
});

test('tokens, the code and the verifier are neither stored in the clear nor logged', async () => {
  const { server, portal, owner, lines } = await setUp();
  const secrets = [];
  portal.edit = (body) => void (body.access_token && secrets.push(body.access_token, body.refresh_token));
  await connectPortal(server, owner);
  const { body, headers } = portal.requests.find(({ path }) => path === '/token');
  expect(headers.authorization).toBe(`Basic ${btoa('agency%2Dapp:client+secret')}`);
  secrets.push(body.code, body.code_verifier);
  const rows = await server.services.database.reader.selectFrom('portalConnections').selectAll().execute();
  const kept = JSON.stringify(rows) + lines.join();
  expect(secrets).toHaveLength(4);
  expect(secrets.filter((secret) => kept.includes(secret))).toEqual([]);
});

test('a state works once, for its own agency, for ten minutes, with its own code', async () => {
  const { server, owner } = await setUp();
  const finish = (body, as = owner) => as.outcome('finishPortalConnection', { body });
  const [first, second, third, late] = await Promise.all([1, 2, 3, 4].map(() => consent(server, owner)));
  expect(await finish(first, await seedAgency(server))).toBe('400 portal_refused');
  expect(await finish({ state: second.state, code: third.code })).toBe('400 portal_refused');
  expect(await finish(first)).toBe('200');
  expect(await finish(first)).toBe('400 portal_refused');
  server.clock.advance({ minutes: 10 });
  expect(await finish(late)).toBe('400 portal_refused');
});

test('a repeated request is answered again without redeeming the code again', async () => {
  const { server, portal, owner } = await setUp();
  const input = { body: await consent(server, owner), headers: { 'idempotency-key': 'once' } };
  const first = await owner.call('finishPortalConnection', input);
  expect(await owner.call('finishPortalConnection', input)).toEqual(first);
  expect(portal.requests.filter(({ path }) => path === '/token')).toHaveLength(1);
});

test.each([
  ['connects', undefined, '200'],
  ['fails', 503, '502 portal_unreachable'],
])('a request repeated while a slow exchange %s gets the same answer', async (_, status, outcome) => {
  const { server, portal, owner } = await setUp();
  const input = { body: await consent(server, owner), headers: { 'idempotency-key': 'slow' } };
  const writes = vi.spyOn(server.services.database, 'transact');
  let repeat;
  portal.fault = async (_request, reply) => {
    portal.fault = undefined;
    writes.mockClear();
    repeat = owner.outcome('finishPortalConnection', input);
    await vi.waitFor(() => expect(writes).toHaveResolved(), { timeout: 20_000 });
    if (status) await reply.code(status).send();
  };
  expect([await owner.outcome('finishPortalConnection', input), await repeat]).toEqual([outcome, outcome]);
  expect(portal.requests.filter(({ path }) => path === '/token')).toHaveLength(1);
});

const REAL_FILE = exportOf('2027-04-09', [{ id: 1, handle: 'ana', diamonds: 500 }]);

test('the stand-in cannot be connected to real figures, even from a consent page opened before them', async () => {
  const server = await freshServer();
  const owner = await seedAgency(server);
  const body = await consent(server, owner);
  await importFiles(owner, REAL_FILE);
  expect((await owner.call('getFigureSources')).portal).toBe('none');
  const returnUrl = `${server.url}/after-consent`;
  expect(await owner.outcome('beginPortalConnection', { body: { returnUrl } })).toBe('409 real_figures');
  expect(await owner.outcome('finishPortalConnection', { body })).toBe('409 real_figures');
  expect(Object.keys(await rosterOf(owner))).toEqual(['ana']);
});

test.each([
  ['the stand-in', connectPortal],
  ['the sample export', async (server, owner) => importFiles(owner, await sampleExport(server.clock()))],
])('the creators of %s can be removed, which gives back the free first load', async (_, tryOut) => {
  const server = await freshServer();
  const owner = await seedAgency(server, { plan: 'none' });
  await tryOut(server, owner);
  expect(await owner.call('getFigureSources')).toMatchObject({ sampleCreators: 40, paused: true });
  expect(await owner.call('removeSampleCreators')).toMatchObject({
    sampleCreators: 0,
    paused: false,
    status: 'not_connected',
  });
  await importFiles(owner, REAL_FILE);
  expect(Object.keys(await rosterOf(owner))).toEqual(['ana']);
  expect((await owner.call('getAgency')).figuresThrough).toBe('2027-04-09');
});

test('after a real upload the stand-in stops, and its creators can still be removed', async () => {
  const server = await freshServer();
  const owner = await seedAgency(server);
  await connectPortal(server, owner);
  await importFiles(owner, REAL_FILE);
  server.clock.advance({ hours: 6 });
  await server.runJobs();
  expect((await owner.call('getAgency')).portalStatus).toBe('not_connected');
  await owner.call('removeSampleCreators');
  expect(Object.values(await rosterOf(owner))).toMatchObject([{ handle: 'ana', diamonds: 500 }]);
});

test('a denial reaches the app, and a portal that is down connects nothing', async () => {
  const { server, portal, owner } = await setUp();
  expect(await consent(server, owner, 'Deny')).toEqual({ error: 'access_denied', state: expect.any(String) });
  const body = await consent(server, owner);
  portal.fault = (_, reply) => reply.code(503).send();
  expect(await owner.outcome('finishPortalConnection', { body })).toBe('502 portal_unreachable');
  expect((await owner.call('getAgency')).portalStatus).toBe('not_connected');
});

test("the portal's answer is passed on to the app alone", async () => {
  const { owner } = await setUp();
  const begin = (returnUrl) => owner.outcome('beginPortalConnection', { body: { returnUrl } });
  expect(await begin('liveagency://after-consent')).toBe('200');
  expect(await begin('https://example.com/after-consent')).toBe('400 invalid_request');
  expect(await begin('otherapp://after-consent')).toBe('400 invalid_request');
});

test('portal settings come all together, and over https in production', () => {
  expect(() => loadConfig({ PORTAL_FEED_URL: 'https://portal.example/feed' })).toThrow(
    /PORTAL_TOKEN_URL is required/,
  );
  expect(() => loadConfig({ APP_MODE: 'production', PORTAL_FEED_URL: 'http://portal.example/feed' })).toThrow(
    /PORTAL_FEED_URL must start with https/,
  );
});
