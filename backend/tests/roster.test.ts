import { describe, expect, test } from 'vitest';
import { clientFor } from './support/client';
import { freshServer } from './support/fresh-server';
import { dailyReadings, reading, seedAgency, seedAgent, seedCreators, seedReadings } from './support/seed';

async function agencyWith(options, agency, creator) {
  const server = await freshServer(options);
  const owner = await seedAgency(server, agency);
  const [id] = await seedCreators(server, owner, [{ handle: 'demo_a', target: 30_000, ...creator }]);
  return {
    server,
    owner,
    id,
    read: (month) => owner.call('getCreator', { params: { id }, query: { month } }),
  };
}

describe("the agency's zone decides today; the portal's days are never shifted", () => {
  test('at 06:00 in Jakarta', async () => {
    const readings = dailyReadings('2027-04-01', [1000, 1000, 1000, 400]);
    const { owner, read } = await agencyWith(
      { now: '2027-04-04T23:00:00Z' },
      { timeZone: 'Asia/Jakarta' },
      { readings },
    );
    expect((await owner.call('getAgency')).today).toBe('2027-04-05');
    expect(await read()).toMatchObject({
      figuresThrough: '2027-04-04',
      finishedThrough: '2027-04-03',
      projected: 25_500,
      requiredDaily: 1023,
      pace: 'on_pace',
    });
  });

  test('on a Brazilian evening', async () => {
    const readings = dailyReadings('2027-04-01', [1000, 1000, 1000, 1000, 0]);
    const { owner, id, read } = await agencyWith(
      { now: '2027-04-05T01:00:00Z' },
      { timeZone: 'America/Sao_Paulo' },
      { readings },
    );
    expect(await read()).toMatchObject({
      figuresThrough: '2027-04-05',
      finishedThrough: '2027-04-04',
      requiredDaily: 963,
      pace: 'on_pace',
    });
    const { days } = await owner.call('getCreatorStats', { params: { id } });
    expect([days.length, days.at(-1)]).toEqual([
      30,
      { date: '2027-04-04', diamonds: 1000, liveMinutes: 120 },
    ]);
  });
});

test("the roster's ETag covers the caller, the data and the date", async () => {
  const { server, owner, id } = await agencyWith();
  const agent = await seedAgent(server, owner);
  let headers;
  const changed = async (client) => {
    const reply = await client.send('listCreators', { headers });
    if (client === owner) headers = { 'if-none-match': reply.headers.get('etag') };
    return reply.status !== 304;
  };
  expect([await changed(owner), await changed(owner), await changed(agent)]).toEqual([true, false, true]);
  await seedReadings(server, owner, { [id]: [reading('2027-04-09', 9_000)] });
  expect([await changed(owner), await changed(owner)]).toEqual([true, false]);
  await owner.call('updateTargetSettings', { body: { tierFloors: [0, 5] } });
  expect([await changed(owner), await changed(owner)]).toEqual([true, false]);
  server.clock.advance({ days: 1 });
  expect(await changed(owner)).toBe(true);
});

test("the month's first requests see carried targets, and last month's figures never stand in", async () => {
  const { server, read } = await agencyWith({}, {}, { readings: [reading('2027-04-09', 120_000)] });
  server.clock.set('2027-05-01T00:00:00Z');
  for (const creator of await Promise.all([read(), read(), read()])) {
    expect(creator).toMatchObject({
      target: 30_000,
      carriedOver: true,
      diamonds: null,
      pace: 'no_figures',
      requiredDaily: 968,
      tier: '2',
    });
  }
  expect(await read('2027-04')).toMatchObject({ diamonds: 120_000, carriedOver: false, requiredDaily: null });
});

test('totals past two billion stay exact', async () => {
  const { read } = await agencyWith(
    {},
    {},
    { target: 1e9, readings: [reading('2027-04-01', 9_999_999_999)] },
  );
  expect(await read()).toMatchObject({ diamonds: 9_999_999_999, projected: 299_999_999_970 });
});

test('a user with several memberships names one', async () => {
  const { server, owner } = await agencyWith();
  const second = await owner.call('createAgency', {
    body: { name: 'Second', country: 'br', timeZone: 'UTC' },
  });
  expect(second).toMatchObject({ currency: 'BRL', subscriptionState: 'none' });
  expect(await clientFor(server, { token: owner.token }).outcome('listCreators')).toBe('400 invalid_request');
  const named = clientFor(server, { token: owner.token, membershipId: second.membershipId });
  expect((await named.call('listCreators')).creators).toEqual([]);
});
