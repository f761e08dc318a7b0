import { test, expect } from 'vitest';
import { connectPortal } from '../backend/tests/portal/test-portal';
import { seedAgency, seedAgent, setPlan, signInAgain } from '../backend/tests/support/seed';
import { browserApp, expectPage } from './support/app';

const app = browserApp();

const button = (page, name) => page.getByRole('button', { name, exact: true });
const property = (page, label) => page.getByText(label, { exact: true }).locator('../..');

async function subscribed(receipt) {
  const owner = await seedAgency(app.server, { plan: 'none' });
  await owner.call('verifySubscription', { body: { store: 'local', receipt } });
  return owner;
}

async function moveTo(instant) {
  app.server.clock.set(instant);
  await app.server.runJobs();
}

async function openAfresh(path, person) {
  return app.open(path, { as: await signInAgain(app.server, person) });
}

async function buy(page, action, answer = 'Pay') {
  await button(page, action).click();
  await button(page, answer).click();
}

async function expectTopEarner(roster, owner) {
  const { creators } = await (await signInAgain(app.server, owner)).call('listCreators');
  const [{ diamonds }] = creators.sort((a, b) => b.diamonds - a.diamonds);
  await expectPage(roster.getByText(diamonds.toLocaleString('en')).first()).toBeVisible();
}

test('an owner sees the price, subscribes and adds agents at once', async () => {
  const owner = await seedAgency(app.server, { plan: 'none', country: 'DE' });
  const page = await app.open('/plan', { as: owner });
  await expectPage(page.getByText(/€29(\.00)? a month/)).toBeVisible();
  await buy(page, 'Subscribe');
  await expectPage(page.getByText('Active', { exact: true })).toBeVisible();
  await button(page, 'One agent more').click();
  await expectPage(page.getByText(/€39(\.00)? a month/)).toBeVisible();
  await buy(page, 'Add agents');
  await expectPage(property(page, 'Agent seats')).toContainText('2');
  expect(await owner.call('getAgency')).toMatchObject({ seatsPaid: 2, seatsPending: null });
});

test('the terms open beside the app', async () => {
  await app.restartWith({ env: { TERMS_URL: 'https://terms.invalid/' } });
  const page = await app.open('/plan', { as: await seedAgency(app.server) });
  await page.context().route('https://terms.invalid/', (route) => route.fulfill({ body: 'Terms' }));
  const [terms] = await Promise.all([
    page.context().waitForEvent('page'),
    button(page, 'Terms of use').click(),
  ]);
  await expectPage(terms).toHaveURL('https://terms.invalid/');
  await expectPage(page).toHaveURL('/plan');
});

test('a cancelled or refused purchase changes nothing and says so', async () => {
  const owner = await seedAgency(app.server, { plan: 'none' });
  const page = await app.open('/plan', { as: owner });
  await buy(page, 'Subscribe', 'Cancel');
  await expectPage(page.getByText('Purchase cancelled. Nothing changed.')).toBeVisible();
  await buy(page, 'Subscribe', 'Decline the payment');
  await expectPage(page.getByText('The store refused the payment. Nothing changed.')).toBeVisible();
  expect((await owner.call('getAgency')).subscriptionState).toBe('none');
});

test('a purchase that was paid but not verified is sent on the next start', async () => {
  const owner = await seedAgency(app.server, { plan: 'none' });
  const page = await app.open('/plan', { as: owner });
  const outage = { status: 503, json: { error: 'store_unavailable', message: 'Down' } };
  await page.route('**/api/subscription/verify', (route) => route.fulfill(outage));
  await buy(page, 'Subscribe');
  await expectPage(page.getByText(/not confirmed yet/)).toBeVisible();
  await page.unrouteAll();
  await page.reload();
  await expectPage(page.getByText('Active', { exact: true })).toBeVisible();
});

test('acceptance 8', async () => {
  const owner = await subscribed('5:first:renews');
  const page = await app.open('/plan', { as: owner });
  await button(page, 'One agent fewer').click();
  await button(page, 'One agent fewer').click();
  await buy(page, 'Reduce');
  await expectPage(property(page, 'Seats from the next renewal')).toContainText('3');
  await expectPage(property(page, 'Agent seats')).toContainText('5');

  const { renewsAt } = await owner.call('getAgency');
  await moveTo(new Date(Date.parse(renewsAt) - 1));
  expect(await owner.call('getAgency')).toMatchObject({ seatsPaid: 5, seatsPending: 3 });
  await moveTo(renewsAt);
  const later = await openAfresh('/plan', owner);
  await expectPage(property(later, 'Agent seats')).toContainText('3');
  await expectPage(later.getByText('Seats from the next renewal')).toBeHidden();
});

test('acceptance 9', async () => {
  const owner = await subscribed('2:one-month');
  await connectPortal(app.server, owner);
  const agencyNow = async () => (await signInAgain(app.server, owner)).call('getAgency');
  await moveTo('2027-05-10T11:00:00Z');
  const { lastSyncAt, renewsAt } = await agencyNow();
  expect([lastSyncAt, renewsAt]).toEqual(['2027-05-10T11:00:00.000Z', '2027-05-10T12:00:00.000Z']);

  await moveTo('2027-05-13T12:00:00Z');
  expect(await agencyNow()).toMatchObject({ subscriptionState: 'lapsed_readonly', lastSyncAt });
  const lapsed = await openAfresh('/creators', owner);
  await expectPage(lapsed.getByText(/27 of 30 days left/)).toBeVisible();
  await expectTopEarner(lapsed, owner);
  await lapsed.goto(`/chat/${owner.agencyId}`);
  await expectPage(lapsed.getByRole('textbox')).not.toBeEditable();
  await lapsed.close();

  await moveTo('2027-06-09T12:00:00Z');
  const locked = await openAfresh('/creators', owner);
  await expectPage(locked).toHaveURL(/\/plan$/);
  await expectPage(locked.getByText('Locked', { exact: true })).toBeVisible();
  for (const name of ['Restore purchases', 'Sign out', 'Delete agency']) {
    await expectPage(button(locked, name)).toBeVisible();
  }

  await buy(locked, 'Subscribe');
  await expectPage(locked.getByText('Active', { exact: true })).toBeVisible();
  await app.server.runJobs();
  expect((await agencyNow()).figuresThrough).toBe('2027-06-09');
  await locked.goto('/creators');
  await expectTopEarner(locked, owner);
});

test('a device that last saw the agency locked opens the wanted screen once the plan is paid', async () => {
  const owner = await seedAgency(app.server, { plan: 'locked' });
  const page = await app.open('/plan', { as: owner });
  await expectPage.poll(() => page.evaluate(() => localStorage['persist:replies:0'])).toContain('"locked"');
  await page.goto('about:blank');
  await setPlan(app.server, owner.agencyId, 'active');
  await page.goto('/pipeline');
  await expectPage(page.getByRole('heading', { level: 1 })).toHaveText('Pipeline');
});

test('deleting an agency needs its name, and leaves the owner signed in', async () => {
  const owner = await seedAgency(app.server, { name: 'Night Owls' });
  const page = await app.open('/settings', { as: owner });
  await button(page, 'Delete agency').click();
  await expectPage(page.getByText(/The store keeps billing/)).toBeVisible();
  await page.getByLabel(/to confirm/).fill('Night');
  await button(page, 'Delete').click();
  await expectPage(page.getByText("That is not the agency's name.")).toBeVisible();
  expect(await owner.outcome('getAgency')).toBe('200');
  await page.getByLabel(/to confirm/).fill('Night Owls');
  await button(page, 'Delete').click();
  await expectPage(page).toHaveURL(/\/role$/);
  expect((await owner.call('getAccount')).memberships).toEqual([]);
});

test('an agent of a locked agency sees no prices, and can delete their account', async () => {
  const owner = await seedAgency(app.server);
  const agent = await seedAgent(app.server, owner);
  await setPlan(app.server, owner.agencyId, 'locked');
  const page = await app.open('/creators', { as: agent });
  await expectPage(page.getByText('This agency is locked until its owner subscribes again.')).toBeVisible();
  await expectPage(page.getByText(/a month/)).toBeHidden();
  await expectPage(page.getByRole('button', { name: /^Leave/ })).toBeVisible();
  await button(page, 'Delete account').click();
  await button(page, 'Delete').click();
  await expectPage(page).toHaveURL(/\/welcome/);
  expect(await agent.outcome('getAccount')).toBe('401 unauthorized');
});
