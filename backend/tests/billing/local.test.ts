import { describe, expect, test } from 'vitest';
import { grantPlan } from '../../src/billing/subscriptions';
import { freshServer } from '../support/fresh-server';
import { seedAgency, seedAgent, signInAgain } from '../support/seed';

const local = (receipt) => ({ body: { store: 'local', receipt } });
const RENEWAL = '2027-05-10T12:00:00.000Z';

async function unpaid(options) {
  const server = await freshServer(options);
  const owner = await seedAgency(server, { plan: 'none' });
  const buy = (receipt) => owner.call('verifySubscription', local(receipt));
  async function agencyAt(instant) {
    server.clock.set(instant);
    await server.runJobs();
    return (await signInAgain(server, owner)).call('getAgency');
  }
  return { server, owner, buy, agencyAt };
}

describe('a local receipt', () => {
  test('is good for one month, then leaves 30 days of reading', async () => {
    const { buy, agencyAt } = await unpaid();
    expect(await buy('5:a')).toMatchObject({
      subscriptionState: 'active',
      seatsPaid: 5,
      seatsPending: null,
      renewsAt: RENEWAL,
    });
    expect(await agencyAt(RENEWAL)).toMatchObject({
      subscriptionState: 'lapsed_readonly',
      lapsedAt: RENEWAL,
    });
    expect((await agencyAt('2027-06-09T11:59:59Z')).subscriptionState).toBe('lapsed_readonly');
    expect((await agencyAt('2027-06-09T12:00:00Z')).subscriptionState).toBe('locked');
  });

  test('renews by itself if it ends in :renews', async () => {
    const { buy, agencyAt } = await unpaid();
    await buy('2:a:renews');
    expect(await agencyAt('2027-08-01T00:00:00Z')).toMatchObject({
      subscriptionState: 'active',
      renewsAt: '2027-08-10T12:00:00.000Z',
    });
  });

  test('with more seats applies at once, and with fewer at the renewal', async () => {
    const { server, buy, agencyAt } = await unpaid();
    await buy('2:a:renews');
    expect((await buy('5:b:renews')).seatsPaid).toBe(5);
    server.clock.advance({ days: 3 });
    expect(await buy('3:c:renews')).toMatchObject({ seatsPaid: 5, seatsPending: 3, renewsAt: RENEWAL });
    expect(await agencyAt(RENEWAL)).toMatchObject({
      seatsPaid: 3,
      seatsPending: null,
      renewsAt: '2027-06-10T12:00:00.000Z',
    });
  });

  test('changes nothing when replayed, even after a lapse', async () => {
    const { server, owner, buy, agencyAt } = await unpaid();
    await buy('2:a');
    const latest = await buy('5:b');
    server.clock.advance({ hours: 1 });
    expect(await buy('2:a')).toEqual(latest);
    expect(await buy('5:b')).toEqual(latest);
    await agencyAt(RENEWAL);
    const again = await (await signInAgain(server, owner)).call('verifySubscription', local('5:b'));
    expect(again.subscriptionState).toBe('lapsed_readonly');
  });

  test('goes to exactly one of several agencies that send it at once', async () => {
    const server = await freshServer();
    const owners = await Promise.all([1, 2, 3, 4].map(() => seedAgency(server, { plan: 'none' })));
    const outcomes = await Promise.all(
      owners.map((owner) => owner.outcome('verifySubscription', local('5:a'))),
    );
    expect(outcomes.sort()).toEqual(['200', ...Array(3).fill('409 purchase_taken')]);
  });

  test.each(['0:a', '31:a', 'five:a', '5'])('%s is refused', async (receipt) => {
    const { owner } = await unpaid();
    expect(await owner.outcome('verifySubscription', local(receipt))).toBe('400 invalid_receipt');
    expect((await owner.call('getAgency')).subscriptionState).toBe('none');
  });

  test('is refused in production, as is a store that is not set up', async () => {
    const env = {
      APP_MODE: 'production',
      PUBLIC_URL: 'https://agency.example.com',
      APP_SECRET: 'abcdefghijklmnopqrstuvwxyz0123456789',
      SMTP_URL: 'smtp://mail.invalid',
      MAIL_FROM: 'agency@example.com',
    };
    const { owner } = await unpaid({ env });
    for (const store of ['local', 'app_store', 'google_play']) {
      expect(await owner.outcome('verifySubscription', { body: { store, receipt: '5:a' } })).toBe(
        '400 store_not_accepted',
      );
    }
    expect(await owner.call('getSubscription')).toMatchObject({ source: null, stores: [] });
  });
});

test('a reduction that comes due removes nobody, and holds back edits until the team fits', async () => {
  const { server, owner, buy, agencyAt } = await unpaid();
  await buy('2:a:renews');
  await seedAgent(server, owner);
  await seedAgent(server, owner);
  await buy('1:b:renews');
  expect(await agencyAt(RENEWAL)).toMatchObject({ seatsPaid: 1, seatsUsed: 2, mustChooseAgents: true });
  const later = await signInAgain(server, owner);
  const rename = () => later.outcome('updateAgency', { body: { name: 'Renamed' } });
  expect(await rename()).toBe('409 plan_required');
  await later.call('verifySubscription', local('2:c:renews'));
  expect(await rename()).toBe('200');
});

test('a granted plan unlocks an agency and ends by itself', async () => {
  const server = await freshServer();
  const owner = await seedAgency(server, { plan: 'locked' });
  const ends = await server.write(owner.agencyId, (scope) => grantPlan(scope, { seats: 12, months: 6 }));
  expect(await owner.call('getAgency')).toMatchObject({
    subscriptionState: 'active',
    seatsPaid: 12,
    renewsAt: '2027-10-10T12:00:00.000Z',
  });
  expect(await owner.call('getSubscription')).toMatchObject({ source: 'granted', renews: false });
  server.clock.set(ends);
  await server.runJobs();
  expect((await (await signInAgain(server, owner)).call('getAgency')).subscriptionState).toBe(
    'lapsed_readonly',
  );
});
