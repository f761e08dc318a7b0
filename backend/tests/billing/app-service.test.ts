import { seatsOfProduct } from '@agency/core/billing/purchases';
import { expect, test, vi } from 'vitest';
import { createBillingService } from '../../../frontend/components/billing/billing-service';
import { seedAgency, signInAgain } from '../support/seed';
import { withStores } from './stores/with-stores';

// The app's BillingService against the real server, with a fake of the native module in front of a local store.

async function onPhone(name) {
  const world = await withStores(name);
  let bought, accountId, listener;
  const finished = new Set();
  const held = () => ({
    id: bought.receipt,
    receipt: bought.receipt,
    accountId:
      name === 'app_store'
        ? accountId
        : (bought.held().externalAccountIdentifiers?.obfuscatedExternalAccountId ?? ''),
    finished:
      name === 'app_store'
        ? finished.has(bought.receipt)
        : bought.held().acknowledgementState.endsWith('ACKNOWLEDGED'),
  });
  const phone = {
    answer: 'paid',
    orders: [],
    onHold: false,
    bought: () => bought,
    announce: () => listener(),
    prices: async (ids) =>
      ids.map((productId) => ({ productId, price: `€${seatsOfProduct(productId)}9.99` })),
    owned: async () => (bought && !phone.onHold ? [held()] : []),
    async purchase(order) {
      phone.orders.push(order);
      if (phone.answer !== 'paid') return { status: phone.answer };
      const seats = seatsOfProduct(order.productId);
      // StoreKit prints a UUID in capitals.
      accountId = name === 'app_store' ? order.accountId.toUpperCase() : order.accountId;
      if (bought) await bought[order.change === 'reduce' ? 'downgrade' : 'upgrade'](seats);
      else bought = await world.store.buy(order.accountId, seats);
      return { status: 'paid', purchase: held() };
    },
    ...(name === 'app_store' && { finish: async (id) => void finished.add(id) }),
    addListener(_event, heard) {
      listener = heard;
      return { remove: () => (listener = undefined) };
    },
  };
  function billingFor(owner) {
    const verify = (receipt) =>
      owner
        .call('verifySubscription', { body: { store: name, receipt } })
        .finally(world.server.services.settled);
    const getAgency = () => owner.call('getAgency');
    const getSubscription = () => owner.call('getSubscription');
    return createBillingService(phone, { getAgency, getSubscription, verify }, owner.agencyId);
  }
  return { ...world, phone, billingFor, billing: billingFor(world.owner) };
}

const inEachStore = test.each(['app_store', 'google_play']);
const eventually = (check) => vi.waitFor(check, { timeout: 30_000 });

inEachStore('%s: subscribing, adding agents and reducing', async (name) => {
  const { billing, phone, owner } = await onPhone(name);
  expect(await billing.getPrices([1, 30])).toEqual([
    { seats: 1, price: '€19.99' },
    { seats: 30, price: '€309.99' },
  ]);
  expect(await billing.purchase(2)).toEqual({ status: 'applied' });
  const [first] = await phone.owned();
  expect(first.finished).toBe(true);
  await billing.purchase(5);
  expect(phone.orders[1]).toEqual({
    productId: 'agents_5_monthly',
    accountId: owner.agencyId,
    replaces: first.receipt,
    change: 'add',
  });
  await billing.purchase(3);
  expect(await billing.getState()).toMatchObject({ seatsPaid: 5, seatsPending: 3 });
});

test.each(['cancelled', 'refused', 'pending'])('a %s purchase changes nothing', async (status) => {
  const { billing, phone } = await onPhone('app_store');
  phone.answer = status;
  expect(await billing.purchase(2)).toEqual({ status });
  expect((await billing.getState()).subscriptionState).toBe('none');
});

inEachStore('%s: a paid purchase that could not be verified is sent on the next start', async (name) => {
  const { billing, billingFor, phone, store, owner } = await onPhone(name);
  store.outage = 503;
  expect((await billing.purchase(4)).status).toBe('unverified');
  expect((await billing.purchase(6)).status).toBe('unverified');
  expect(phone.orders).toHaveLength(1);
  expect(await phone.owned()).toMatchObject([{ finished: false }]);
  store.outage = null;
  billingFor(owner).recover();
  await eventually(async () => expect(await phone.owned()).toMatchObject([{ finished: true }]));
  expect(await billing.getState()).toMatchObject({ subscriptionState: 'active', seatsPaid: 4 });
});

test('trying the same purchase again after an outage does not pay twice', async () => {
  const { billing, phone, store } = await onPhone('app_store');
  store.outage = 503;
  await billing.purchase(4);
  store.outage = null;
  expect(await billing.purchase(4)).toEqual({ status: 'applied' });
  expect(phone.orders).toHaveLength(1);
});

test('a payment that is approved later is sent when the store announces it', async () => {
  const { billing, phone, owner } = await onPhone('app_store');
  billing.recover();
  await phone.purchase({ productId: 'agents_3_monthly', accountId: owner.agencyId });
  phone.announce();
  await eventually(async () => expect(await phone.owned()).toMatchObject([{ finished: true }]));
  expect((await billing.getState()).seatsPaid).toBe(3);
});

inEachStore("%s: one agency's plan is never changed by buying for another", async (name) => {
  const { billing, billingFor, phone, server } = await onPhone(name);
  await billing.purchase(2);
  const second = billingFor(await seedAgency(server, { plan: 'none' }));
  const { status, error } = await second.purchase(9);
  expect([status, error.message]).toEqual(['unverified', expect.stringContaining('purchase_taken')]);
  expect(phone.orders).toHaveLength(1);
});

inEachStore('%s: a second store account buys nothing until the running plan is cancelled', async (name) => {
  const { billing, phone, subscribe, agencyAt } = await onPhone(name);
  const first = await subscribe(2);
  expect(await billing.purchase(5)).toEqual({ status: 'other_account' });
  expect(phone.orders).toEqual([]);
  first.cancel();
  await agencyAt('2027-04-11T12:00:00Z');
  expect(await billing.purchase(5)).toEqual({ status: 'applied' });
  expect((await billing.getState()).seatsPaid).toBe(5);
});

inEachStore("%s: a store reviewer's test purchase on another account is not in the way", async (name) => {
  const { billing, subscribe } = await onPhone(name);
  await subscribe(2, { sandbox: true });
  expect(await billing.purchase(5)).toEqual({ status: 'applied' });
});

inEachStore('%s: restoring finds a purchase, or says that there is none', async (name) => {
  const { billing, phone, owner } = await onPhone(name);
  expect(await billing.restore()).toEqual({ status: 'nothing_found' });
  await phone.purchase({ productId: 'agents_3_monthly', accountId: owner.agencyId });
  expect(await billing.restore()).toEqual({ status: 'applied' });
  expect((await billing.getState()).seatsPaid).toBe(3);
});

test('cancelling a reduction on Google Play is not ordered as another deferred change', async () => {
  const { billing, phone } = await onPhone('google_play');
  for (const seats of [5, 3, 5]) await billing.purchase(seats);
  expect(phone.orders.map(({ change }) => change)).toEqual(['add', 'reduce', 'keep']);
  expect(await billing.getState()).toMatchObject({ seatsPaid: 5, seatsPending: null });
});

test('a plan bought again inside the Play Store returns to its agency, and is acknowledged', async () => {
  const { billing, billingFor, phone, server, owner, agencyAt } = await onPhone('google_play');
  await billing.purchase(4);
  phone.bought().refund();
  expect((await agencyAt('2027-04-12T00:00:00Z')).subscriptionState).toBe('lapsed_readonly');
  phone.bought().resubscribeInStore();

  const another = billingFor(await seedAgency(server, { plan: 'none' }));
  await another.resend();
  expect((await another.getState()).subscriptionState).toBe('none');
  await billing.resend();
  expect(await billing.getState()).toMatchObject({ subscriptionState: 'active', seatsPaid: 4 });
  expect(await phone.owned()).toMatchObject([{ finished: true, accountId: owner.agencyId }]);
});

inEachStore(
  '%s: on account hold the owner is sent to mend the payment, which then counts at once',
  async (name) => {
    const { billing, billingFor, phone, server, owner, agencyAt } = await onPhone(name);
    await billing.purchase(2);
    phone.bought().keepRetrying();
    phone.onHold = true;
    await agencyAt('2027-05-11T12:00:00Z');
    const later = billingFor(await signInAgain(server, owner));
    expect([await later.purchase(3), await later.restore()]).toEqual([
      { status: 'payment_due' },
      { status: 'payment_due' },
    ]);
    expect(phone.orders).toHaveLength(1);

    await phone.bought().renew();
    phone.onHold = false;
    await later.resend();
    expect((await later.getState()).subscriptionState).toBe('active');
  },
);
