import { describe, expect, test } from 'vitest';
import { loadConfig } from '../../src/config/config';
import { seedAgency } from '../support/seed';
import { makeRoot, makeSigner } from './stores/certificates';
import { withStores } from './stores/with-stores';

const RENEWAL = '2027-05-10T12:00:00.000Z';
const NEXT_RENEWAL = '2027-06-10T12:00:00.000Z';
const ACTIVE = { subscriptionState: 'active' };
const LAPSED = { subscriptionState: 'lapsed_readonly' };

describe.each(['app_store', 'google_play'])('%s', (name) => {
  test('a purchase sets seats and dates, and sending it again changes nothing', async () => {
    const { server, store, owner, send } = await withStores(name);
    const { receipt } = await store.buy(owner.agencyId, 5);
    const agency = await send(receipt);
    expect(agency).toMatchObject({ ...ACTIVE, seatsPaid: 5, seatsPending: null, renewsAt: RENEWAL });
    expect(await owner.call('getSubscription')).toMatchObject({ source: name, renews: true, sandbox: false });
    server.clock.advance({ hours: 2 });
    expect(await send(receipt)).toEqual(agency);
  });

  test('a test purchase is accepted, flagged and followed', async () => {
    const { owner, subscribe, agencyAt } = await withStores(name);
    const purchase = await subscribe(2, { sandbox: true });
    expect(await owner.call('getSubscription')).toMatchObject({ source: name, sandbox: true });
    purchase.expire();
    expect(await agencyAt(RENEWAL)).toMatchObject(LAPSED);
  });

  test('an upgrade applies at once, and the older receipt cannot undo it', async () => {
    const { server, subscribe, send } = await withStores(name);
    const purchase = await subscribe(2);
    const older = purchase.receipt;
    server.clock.advance({ days: 3 });
    await purchase.upgrade(6);
    const upgraded = await send(purchase.receipt);
    expect(upgraded).toMatchObject({ ...ACTIVE, seatsPaid: 6 });
    expect(await send(older)).toEqual(upgraded);
  });

  test('a downgrade waits for the renewal', async () => {
    const { server, subscribe, send, agencyAt } = await withStores(name);
    const purchase = await subscribe(5);
    server.clock.advance({ days: 3 });
    purchase.downgrade(3);
    const waiting = { ...ACTIVE, seatsPaid: 5, seatsPending: 3, renewsAt: RENEWAL };
    expect(await send(purchase.receipt)).toMatchObject(waiting);
    expect(await agencyAt('2027-05-10T11:00:00Z')).toMatchObject(waiting);
    await purchase.renew();
    expect(await agencyAt(RENEWAL)).toMatchObject({
      ...ACTIVE,
      seatsPaid: 3,
      seatsPending: null,
      renewsAt: NEXT_RENEWAL,
    });
  });

  test('is asked daily, when the period ends, and hourly while the renewal is late', async () => {
    const { store, subscribe, agencyAt } = await withStores(name);
    const purchase = await subscribe(5);
    const askedBy = async (instant) => {
      store.calls.length = 0;
      await agencyAt(instant);
      return store.calls.length > 0;
    };
    expect(await askedBy('2027-05-08T18:00:00Z')).toBe(true);
    expect(await askedBy('2027-05-09T17:59:00Z')).toBe(false);
    expect(await askedBy('2027-05-09T18:00:00Z')).toBe(true);
    expect(await askedBy('2027-05-10T11:59:00Z')).toBe(false);
    expect(await askedBy(RENEWAL)).toBe(true);
    expect(await agencyAt()).toMatchObject(ACTIVE);
    await purchase.renew();
    expect(await agencyAt('2027-05-10T13:00:00Z')).toMatchObject({ ...ACTIVE, renewsAt: NEXT_RENEWAL });
  });

  test('the whole billing retry is grace, and the 30 days start after it', async () => {
    const { subscribe, agencyAt } = await withStores(name);
    const purchase = await subscribe(5);
    purchase.enterGrace();
    expect((await agencyAt(RENEWAL)).subscriptionState).toBe('grace');
    purchase.keepRetrying();
    expect((await agencyAt('2027-06-20T00:00:00Z')).subscriptionState).toBe('grace');
    purchase.expire();
    expect(await agencyAt('2027-07-09T12:00:00Z')).toMatchObject({
      ...LAPSED,
      locksAt: '2027-08-08T12:00:00.000Z',
    });
  });

  test('a retried payment that goes through ends the grace', async () => {
    const { subscribe, agencyAt } = await withStores(name);
    const purchase = await subscribe(5);
    purchase.enterGrace();
    await agencyAt(RENEWAL);
    await purchase.renew();
    expect(await agencyAt('2027-05-12T00:00:00Z')).toMatchObject({ ...ACTIVE, renewsAt: NEXT_RENEWAL });
  });

  test('a cancelled plan runs to its end, then lapses and locks until it is bought again', async () => {
    const { store, owner, subscribe, send, agencyAt } = await withStores(name);
    const purchase = await subscribe(5);
    purchase.cancel();
    expect(await agencyAt('2027-04-20T00:00:00Z')).toMatchObject(ACTIVE);
    expect((await owner.call('getSubscription')).renews).toBe(false);
    purchase.expire();
    expect(await agencyAt('2027-05-12T00:00:00Z')).toMatchObject({ ...LAPSED, lapsedAt: RENEWAL });
    store.calls.length = 0;
    expect((await agencyAt('2027-06-09T12:00:00Z')).subscriptionState).toBe('locked');
    expect(store.calls).toEqual([]);
    expect((await send(purchase.receipt)).subscriptionState).toBe('locked');
    expect(await send((await store.buy(owner.agencyId, 2)).receipt)).toMatchObject({
      ...ACTIVE,
      seatsPaid: 2,
    });
  });

  test('a refund lapses the agency within a day', async () => {
    const { subscribe, agencyAt } = await withStores(name);
    (await subscribe(5)).refund();
    expect(await agencyAt('2027-04-11T12:00:00Z')).toMatchObject(LAPSED);
  });

  test("another agency's receipt is refused, before and after its owner sends it", async () => {
    const { server, store, owner, send, agencyAt } = await withStores(name);
    const other = await seedAgency(server, { plan: 'none' });
    const { receipt } = await store.buy(owner.agencyId, 5);
    expect(await send(receipt, other)).toBe('409 purchase_taken');
    expect(await send(receipt)).toMatchObject(ACTIVE);
    expect(await send(receipt, other)).toBe('409 purchase_taken');
    expect((await agencyAt(undefined, other)).subscriptionState).toBe('none');
  });

  test("a deleted agency's purchase can be restored to one new agency", async () => {
    const { server, owner, subscribe, send } = await withStores(name);
    const { receipt } = await subscribe(5);
    await owner.call('deleteAgency', { body: { name: 'Test Agency' } });
    expect(await send(receipt, await seedAgency(server, { plan: 'none' }))).toMatchObject({
      ...ACTIVE,
      seatsPaid: 5,
    });
    expect(await send(receipt, await seedAgency(server, { plan: 'none' }))).toBe('409 purchase_taken');
  });

  test('an outage lapses nobody, however long it lasts', async () => {
    const { server, store, subscribe, send, agencyAt } = await withStores(name);
    const purchase = await subscribe(5);
    server.clock.set(RENEWAL);
    await purchase.renew();
    for (const outage of [500, 503, 429, 401, 404, 'garbage', 'hangup']) {
      store.outage = outage;
      server.clock.advance({ days: 2 });
      expect(await send(purchase.receipt), `${outage}`).toBe('503 store_unavailable');
      expect(await agencyAt(), `${outage}`).toMatchObject({ ...ACTIVE, seatsPaid: 5 });
    }
    store.outage = null;
    server.clock.advance({ hours: 1 });
    expect(await agencyAt()).toMatchObject({ ...ACTIVE, renewsAt: NEXT_RENEWAL });
  });

  test.each(['unknown', '../../other', 'a.b.c'])('the receipt %s is refused', async (receipt) => {
    const { send } = await withStores(name);
    expect(await send(receipt)).toBe('400 invalid_receipt');
  });
});

describe('the App Store', () => {
  test('only its own signature on our own product counts', async () => {
    const { store, owner, send } = await withStores('app_store');
    const purchase = await store.buy(owner.agencyId, 1);
    const signedBy = async (root, changes) => purchase.receiptWith({}, await makeSigner(root, changes));
    const [header, , signature] = purchase.receipt.split('.');
    const bigger = await purchase.receiptWith({ productId: 'agents_30_monthly' });
    const receipts = {
      'another root': signedBy(await makeRoot()),
      'a leaf without the mark': signedBy(store.root, { leaf: { mark: null } }),
      'an intermediate without the mark': signedBy(store.root, { intermediate: { mark: null } }),
      'an intermediate that is no authority': signedBy(store.root, { intermediate: { ca: false } }),
      'an expired leaf': signedBy(store.root, { leaf: { notAfter: new Date('2026-01-01') } }),
      'a changed payload': [header, bigger.split('.')[1], signature].join('.'),
      'another app': purchase.receiptWith({ bundleId: 'other.app' }),
      'another product': purchase.receiptWith({ productId: 'coins' }),
      'a purchase made in Xcode': purchase.receiptWith({ environment: 'Xcode' }),
      'a shared purchase': purchase.receiptWith({ inAppOwnershipType: 'FAMILY_SHARED' }),
    };
    for (const [label, receipt] of Object.entries(receipts)) {
      expect(await send(await receipt), label).toBe('400 invalid_receipt');
    }
    expect(store.calls).toEqual([]);
  });

  test('a buyer whose agency lapsed can subscribe for another, which leaves the first lapsed', async () => {
    const { server, subscribe, send, agencyAt } = await withStores('app_store');
    const purchase = await subscribe(5);
    purchase.expire();
    await agencyAt(RENEWAL);
    const other = await seedAgency(server, { plan: 'none' });
    await purchase.resubscribe(other.agencyId.toUpperCase(), 2);
    expect(await send(purchase.receipt, other)).toMatchObject({ ...ACTIVE, seatsPaid: 2 });
    expect(await agencyAt('2027-05-15T00:00:00Z')).toMatchObject({ ...LAPSED, lapsedAt: RENEWAL });
  });
});

describe('Google Play', () => {
  const ACKNOWLEDGED = 'ACKNOWLEDGEMENT_STATE_ACKNOWLEDGED';

  test('a purchase is acknowledged, and a failed acknowledgement is repeated within the hour', async () => {
    const { store, subscribe, send, agencyAt } = await withStores('google_play');
    const purchase = await subscribe(2);
    expect(purchase.held().acknowledgementState).toBe(ACKNOWLEDGED);
    store.refusesAcknowledgement = true;
    purchase.upgrade(4);
    expect(await send(purchase.receipt)).toMatchObject({ seatsPaid: 4 });
    expect(purchase.held().acknowledgementState).not.toBe(ACKNOWLEDGED);
    store.refusesAcknowledgement = false;
    await agencyAt('2027-04-10T13:00:00Z');
    expect(purchase.held().acknowledgementState).toBe(ACKNOWLEDGED);
  });

  test('a change that the app has not sent yet lapses nobody', async () => {
    const { subscribe, send, agencyAt } = await withStores('google_play');
    const purchase = await subscribe(2);
    purchase.upgrade(4);
    expect(await agencyAt('2027-04-12T00:00:00Z')).toMatchObject({ ...ACTIVE, seatsPaid: 2 });
    expect(await send(purchase.receipt)).toMatchObject({ ...ACTIVE, seatsPaid: 4 });
  });

  test('a pending payment gives no plan yet', async () => {
    const { store, owner, send } = await withStores('google_play');
    const purchase = store.buy(owner.agencyId, 2);
    purchase.enter('PENDING');
    expect(await send(purchase.receipt)).toBe('409 purchase_pending');
    purchase.enter('ACTIVE');
    expect(await send(purchase.receipt)).toMatchObject(ACTIVE);
  });

  test('a purchase that Google has forgotten has ended', async () => {
    const { subscribe, agencyAt } = await withStores('google_play');
    (await subscribe(2)).held().gone = true;
    expect(await agencyAt('2027-08-01T00:00:00Z')).toMatchObject(LAPSED);
  });
});

test('settings that would fail at the first purchase stop the server from starting', async () => {
  const { env } = await withStores('app_store');
  const load = (changes) => () => loadConfig({ ...env, ...changes });
  expect(load({ APP_STORE_KEY_ID: '' })).toThrow(/APP_STORE_KEY_ID is required/);
  expect(load({ APP_STORE_KEY_FILE: env.APP_STORE_ROOT_FILE })).toThrow(/APP_STORE_KEY_FILE must name/);
  expect(load({ GOOGLE_PLAY_KEY_FILE: `${env.GOOGLE_PLAY_KEY_FILE}.absent` })).toThrow(
    /GOOGLE_PLAY_KEY_FILE must name/,
  );
  expect(load({ APP_MODE: 'production' })).toThrow(/TERMS_URL must be[^]*APP_STORE_URL must be/);
});
