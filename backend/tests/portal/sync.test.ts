import { describe, expect, onTestFinished, test } from 'vitest';
import { wakeSkippedJobs } from '../../src/jobs/job';
import { sampleExport } from '../../src/sample/sample-export';
import { exportOf, importFiles, rosterOf } from '../imports/exports';
import { seedAgency, setPlan, signInAgain } from '../support/seed';
import { connectPortal, startWithPortal } from './test-portal';

async function connected({ creators, now, onDisk, ...agency } = {}) {
  const { server, portal, close } = await startWithPortal({ creators, now, onDisk });
  onTestFinished(close);
  const owner = await seedAgency(server, agency);
  await connectPortal(server, owner);
  const pulls = () =>
    portal.requests
      .filter(({ path, query }) => path === '/feed' && !query.cursor)
      .map(({ query }) => query.from);
  async function at(instant) {
    server.clock.set(instant);
    await server.runJobs();
  }
  return { server, portal, owner, pulls, at, sources: () => owner.call('getFigureSources') };
}

const onFeed = (fault) => (request, reply) =>
  request.routeOptions.url === '/feed' ? fault(request, reply) : undefined;
const onToken = (fault) => (request, reply) =>
  request.routeOptions.url === '/token' ? fault(request, reply) : undefined;
const onPage = (edit) => (body, request) => (body.creators ? edit(body, request) : undefined);

test('the first pull brings every page, last month, and the running day', async () => {
  const { owner, sources } = await connected({ creators: 160 });
  const roster = Object.values(await rosterOf(owner));
  expect(roster).toHaveLength(160);
  for (const creator of roster)
    expect(creator).toMatchObject({ figuresThrough: '2027-04-10', finishedThrough: '2027-04-09' });
  expect((await rosterOf(owner, '2027-03'))['amber.fox']).toMatchObject({
    displayName: 'Amber Fox',
    finishedThrough: '2027-03-31',
  });
  expect(await sources()).toMatchObject({
    status: 'ok',
    problem: null,
    lastSyncAt: '2027-04-10T12:00:00.000Z',
  });
});

test("pulls every six hours, and in full at 05:00 in the agency's zone", async () => {
  const { server, pulls } = await connected({ timeZone: 'Asia/Jakarta' });
  const seen = [];
  for (let hour = 0; hour < 24; hour++) {
    const before = pulls().length;
    server.clock.advance({ hours: 1 });
    await server.runJobs();
    seen.push(
      ...pulls()
        .slice(before)
        .map((from) => `${server.clock().getUTCHours()} ${from}`),
    );
  }
  expect(seen).toEqual(['16 2027-04-01', '22 2027-03-01', '4 2027-04-01', '10 2027-04-01']);
});

test('a day that both the feed and a file report counts once', async () => {
  const { server, owner } = await connected({ creators: 40 });
  const before = [await rosterOf(owner), await rosterOf(owner, '2027-03')];
  server.clock.advance({ minutes: 5 });
  await importFiles(owner, await sampleExport(server.clock()));
  const totals = (roster) =>
    Object.values(roster).map(({ id, diamonds, liveMinutes, liveDays }) => ({
      id,
      diamonds,
      liveMinutes,
      liveDays,
    }));
  expect(totals(await rosterOf(owner))).toEqual(totals(before[0]));
  expect(totals(await rosterOf(owner, '2027-03'))).toEqual(totals(before[1]));
});

test('undoing an import keeps a creator whom the feed has listed since', async () => {
  const { server, portal, owner, at } = await connected();
  const rows = [
    { id: '7300000000000000999', handle: 'kept', diamonds: 5 },
    { id: 1, handle: 'gone', diamonds: 5 },
  ];
  const { id } = await importFiles(owner, exportOf('2027-04-09', rows));
  portal.edit = onPage(
    (page) => void page.creators.push({ ...page.creators[0], id: rows[0].id, handle: 'kept' }),
  );
  await at('2027-04-10T17:00:00Z');
  server.clock.advance({ minutes: 1 });
  await owner.call('undoImport', { params: { id } });
  const roster = await rosterOf(owner);
  expect(roster.gone).toBeUndefined();
  expect(roster.kept.diamonds).toBe(roster['amber.fox'].diamonds);
});

describe('a failed pull changes nothing, raises no alarm, and is tried again', () => {
  const secondPage = (fault) =>
    onFeed((request, reply) => (request.query.cursor ? fault(request, reply) : undefined));
  test.each([
    ['a time-out', 'unreachable', { fault: onFeed((_, reply) => void reply.hijack()), seconds: 1 }],
    ['429', 'unreachable', { fault: onFeed((_, reply) => reply.code(429).send()) }],
    ['a bare 403', 'unreachable', { fault: onFeed((_, reply) => reply.code(403).send('Blocked')) }],
    ['500', 'unreachable', { fault: onFeed((_, reply) => reply.code(500).send()) }],
    [
      '503 from the token endpoint',
      'unreachable',
      { fault: onToken((_, reply) => reply.code(503).send('down')) },
    ],
    [
      'a wrong client secret',
      'misconfigured',
      { fault: onToken((_, reply) => reply.code(401).send({ error: 'invalid_client' })) },
    ],
    ['502 half way', 'unreachable', { fault: secondPage((_, reply) => reply.code(502).send()) }],
    [
      'a connection lost half way',
      'unreachable',
      { fault: secondPage((request) => void request.socket.destroy()) },
    ],
    ['a redirect', 'unreachable', { fault: onFeed((_, reply) => reply.redirect('/elsewhere')) }],
    ['an empty page', 'bad_feed', { edit: onPage((page) => ({ ...page, creators: [], next: null })) }],
    [
      'a maintenance page',
      'bad_feed',
      { fault: onFeed((_, reply) => reply.type('text/html').send('<h1>Back soon</h1>')) },
    ],
    [
      'a negative figure',
      'bad_feed',
      { edit: onPage((page) => void (page.creators[0].days[0].diamonds = -1)) },
    ],
    ['pages without end', 'bad_feed', { edit: onPage((page) => ({ ...page, next: '1' })) }],
  ])('%s', async (_, problem, { seconds = 30, ...handles }) => {
    const { server, portal, owner, at, sources } = await connected({
      creators: 80,
      now: '2027-04-10T23:30:00Z',
    });
    const { portal: settings } = server.services.config;
    const figures = async () =>
      Object.values(await rosterOf(owner)).map(({ requiredDaily, ...rest }) => rest);
    const before = await figures();
    Object.assign(portal, handles);
    settings.PORTAL_TIMEOUT_SECONDS = seconds;
    await at('2027-04-11T05:00:00Z');
    expect(await figures()).toEqual(before);
    expect(await sources()).toMatchObject({ status: 'ok', problem, lastSyncAt: '2027-04-10T23:30:00.000Z' });

    Object.assign(portal, { fault: undefined, edit: undefined });
    settings.PORTAL_TIMEOUT_SECONDS = 30;
    await at('2027-04-11T05:10:00Z');
    expect(await sources()).toMatchObject({
      status: 'ok',
      problem: null,
      lastSyncAt: '2027-04-11T05:10:00.000Z',
    });
  });
});

test('a creator or a day that the feed leaves out is unknown, not zero or gone', async () => {
  const { portal, owner, at } = await connected();
  const before = await rosterOf(owner);
  portal.edit = onPage(({ creators: [, second, third], ...page }) => ({
    ...page,
    creators: [
      { ...second, days: [] },
      { ...third, days: third.days.filter(({ date }) => date !== '2027-04-03') },
    ],
  }));
  await at('2027-04-11T05:00:00Z');
  expect(await rosterOf(owner)).toEqual(before);
});

test.each(['7200', 'Sat, 10 Apr 2027 19:00:00 GMT'])('waits as Retry-After: %s asks', async (wait) => {
  const { portal, owner, at, pulls } = await connected();
  portal.fault = onFeed((_, reply) => reply.code(429).header('retry-after', wait).send());
  await at('2027-04-10T17:00:00Z');
  portal.fault = undefined;
  await at('2027-04-10T18:59:00Z');
  expect(await owner.outcome('refreshPortal')).toBe('429 too_many_attempts');
  expect(pulls()).toHaveLength(2);
  await at('2027-04-10T19:00:00Z');
  expect(pulls()).toHaveLength(3);
});

test('expired authorisation is an error that keeps the last figures, until the owner reconnects', async () => {
  const { server, portal, owner, at, sources } = await connected();
  const before = await rosterOf(owner);
  portal.fault = onToken((_, reply) => reply.code(400).send({ error: 'invalid_grant' }));
  await at('2027-04-10T17:00:00Z');
  expect(await owner.call('getAgency')).toMatchObject({
    portalStatus: 'error',
    lastSyncAt: '2027-04-10T12:00:00.000Z',
  });
  expect(await rosterOf(owner)).toEqual(before);

  const asked = portal.requests.length;
  await at('2027-04-11T12:00:00Z');
  expect(portal.requests).toHaveLength(asked);
  expect(await owner.outcome('refreshPortal')).toBe('409 portal_not_connected');

  portal.fault = undefined;
  await connectPortal(server, owner);
  expect(await sources()).toMatchObject({
    status: 'ok',
    problem: null,
    lastSyncAt: '2027-04-11T12:00:00.000Z',
  });
});

test.each([
  ['header', (reply) => reply.header('www-authenticate', 'Bearer error="insufficient_scope"').send()],
  ['body', (reply) => reply.send({ error: 'insufficient_scope' })],
])('insufficient_scope in a 403’s %s asks the owner to reconnect', async (_, send) => {
  const { portal, at, sources, pulls } = await connected();
  portal.fault = onFeed((_request, reply) => send(reply.code(403)));
  await at('2027-04-10T17:00:00Z');
  await at('2027-04-11T17:00:00Z');
  expect(await sources()).toMatchObject({ status: 'error', problem: 'insufficient_scope' });
  expect(pulls()).toHaveLength(2);
});

test('times noted under a clock that ran ahead hold back neither Refresh nor the full pull', async () => {
  const { server, owner, at, pulls } = await connected({ now: '2027-04-20T12:00:00Z' });
  await owner.call('refreshPortal');
  await server.runJobs();
  await at('2027-04-10T12:00:00Z');
  await (await signInAgain(server, owner)).call('refreshPortal');
  await server.runJobs();
  expect(pulls().slice(1, 3)).toEqual(['2027-04-01', '2027-03-01']);
});

test('a new refresh token replaces the old one, which is kept when none arrives', async () => {
  const { portal, at } = await connected();
  const used = () => portal.requests.flatMap(({ body }) => body?.refresh_token ?? []);
  await at('2027-04-10T17:00:00Z');
  portal.edit = ({ refresh_token, ...body }) => body;
  await at('2027-04-10T23:00:00Z');
  await at('2027-04-11T05:00:00Z');
  const [first, second, third] = used();
  expect(second).not.toBe(first);
  expect(third).toBe(second);
});

test('a token that is turned down early is renewed once', async () => {
  const { server, portal, owner, sources } = await connected();
  const refresh = async (refusals) => {
    portal.fault = onFeed((_, reply) => (refusals-- > 0 ? reply.code(401).send() : undefined));
    server.clock.advance({ minutes: 15 });
    await owner.call('refreshPortal');
    await server.runJobs();
    return (await sources()).status;
  };
  expect([await refresh(1), await refresh(2)]).toEqual(['ok', 'error']);
});

test('Refresh works once per 15 minutes, however many ask at once', async () => {
  const { server, owner, pulls, sources } = await connected();
  server.clock.advance({ minutes: 1 });
  const outcomes = await Promise.all([1, 2, 3].map(() => owner.outcome('refreshPortal')));
  expect(outcomes.sort()).toEqual(['200', '429 too_many_attempts', '429 too_many_attempts']);
  await server.runJobs();
  expect(pulls()).toHaveLength(2);
  expect(await sources()).toMatchObject({ status: 'ok', refreshAt: '2027-04-10T12:16:00.000Z' });
  server.clock.advance({ minutes: 14 });
  expect((await owner.send('refreshPortal')).body.details).toEqual({ minutes: 1 });
  server.clock.advance({ minutes: 1 });
  expect(await owner.outcome('refreshPortal')).toBe('200');
});

test("Refresh pulls for its own agency, and leaves the others' due pulls to the runner", async () => {
  const { server, owner, pulls } = await connected();
  await connectPortal(server, await seedAgency(server));
  server.clock.set('2027-04-10T17:00:00Z');
  await owner.call('refreshPortal');
  await server.services.settled();
  expect(pulls()).toHaveLength(3);
  await server.runJobs();
  expect(pulls()).toHaveLength(4);
});

test('nothing is pulled while lapsed, and the gap is caught up on resubscribing', async () => {
  const { server, owner, at, pulls } = await connected();
  await setPlan(server, owner.agencyId, 'lapsed_readonly');
  await at('2027-04-12T12:00:00Z');
  await at('2027-06-15T12:00:00Z');
  expect(pulls()).toHaveLength(1);

  await setPlan(server, owner.agencyId, 'active');
  await server.write(owner.agencyId, wakeSkippedJobs);
  await server.runJobs();
  const again = await signInAgain(server, owner);
  for (const last of ['2027-04-30', '2027-05-31', '2027-06-15']) {
    expect((await rosterOf(again, last.slice(0, 7)))['amber.fox'].figuresThrough).toBe(last);
  }
});

test('before a plan there is one sync, and the next follows the purchase', async () => {
  const { server, owner, at, pulls, sources } = await connected({ plan: 'none' });
  expect(await sources()).toMatchObject({ status: 'ok', paused: true });
  expect(await owner.outcome('refreshPortal')).toBe('409 plan_required');
  await at('2027-04-11T12:00:00Z');
  expect(pulls()).toHaveLength(1);
  await setPlan(server, owner.agencyId, 'active');
  await at('2027-04-11T12:05:00Z');
  expect(pulls()).toHaveLength(2);
});

test('a change of time zone does not put off a pull that is waiting to be tried again', async () => {
  const { portal, owner, at, sources } = await connected();
  portal.fault = onFeed((_, reply) => reply.code(500).send());
  await owner.call('refreshPortal');
  await at('2027-04-10T12:01:00Z');
  portal.fault = undefined;
  await owner.call('updateAgency', { body: { timeZone: 'Europe/London' } });
  await at('2027-04-10T12:15:00Z');
  expect(await sources()).toMatchObject({ problem: null, lastSyncAt: '2027-04-10T12:15:00.000Z' });
});

test('a pull that is under way when the owner disconnects writes nothing', async () => {
  const { portal, owner, at, sources } = await connected();
  const before = await rosterOf(owner);
  portal.fault = onFeed(async () => void (await owner.call('disconnectPortal')));
  await at('2027-04-10T17:00:00Z');
  expect(await sources()).toMatchObject({ status: 'not_connected', lastSyncAt: '2027-04-10T12:00:00.000Z' });
  expect(await rosterOf(owner)).toEqual(before);
});
