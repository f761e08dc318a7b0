import { describe, expect, test, vi } from 'vitest';
import { PASSWORD, seedAgency, seedAgent, seedUser, setPlan } from '../backend/tests/support/seed';
import { browserApp, expectPage } from './support/app';

const app = browserApp();

const button = (page, name) => page.getByRole('button', { name, exact: true });
const field = (page, name) => page.getByRole('textbox', { name, exact: true });

async function signInAs(page, email, password = PASSWORD) {
  await field(page, 'E-mail').fill(email);
  await field(page, 'Password').fill(password);
  await button(page, 'Sign in').click();
}

async function register(page, email) {
  await button(page, 'Create account').click();
  await field(page, 'Your name').fill('Nia');
  await field(page, 'E-mail').fill(email);
  await field(page, 'Password').fill(PASSWORD);
  await button(page, 'Create account').click();
}

async function lastLink(email) {
  return /http\S+#token=\S+/.exec((await app.server.mailTo(email)).at(-1))[0];
}

describe('signing in', () => {
  test('a wrong password keeps what was typed, and the right one opens the screen that was asked for', async () => {
    const owner = await seedAgency(app.server);
    const page = await app.open('/profile');
    await button(page, 'Sign in').click();
    await expectPage(page.getByText('Fill this in.')).toHaveCount(2);
    await signInAs(page, owner.email, 'not the password');
    await expectPage(page.getByText('Wrong e-mail or password.')).toBeVisible();
    await expectPage(field(page, 'E-mail')).toHaveValue(owner.email);
    await signInAs(page, ` ${owner.email.toUpperCase()} `);
    await expectPage(page).toHaveURL('/profile');
    await page.reload();
    await expectPage(page.getByText('Test Agency')).toBeVisible();
  });

  test('a new user reaches the role choice, confirms the address, and has their zone reported', async () => {
    const page = await app.open('/', { timeZone: 'Asia/Jakarta' });
    await register(page, 'nia@example.com');
    await expectPage(page).toHaveURL('/role');
    await page.goto(await lastLink('nia@example.com'));
    await button(page, 'Confirm').click();
    await expectPage(page.getByText('Your address is confirmed.')).toBeVisible();
    const login = () =>
      app.server.anonymous.call('login', { body: { email: 'nia@example.com', password: PASSWORD } });
    await expectPage
      .poll(async () => (await login()).user)
      .toMatchObject({ emailConfirmed: true, timeZone: 'Asia/Jakarta' });
  });

  test('a confirmation link opened on another device waits for the password', async () => {
    await app.server.anonymous.call('register', {
      body: { email: 'nia@example.com', password: PASSWORD, displayName: 'Nia' },
    });
    const page = await app.open(await lastLink('nia@example.com'));
    await signInAs(page, 'nia@example.com');
    await button(page, 'Confirm').click();
    await expectPage(page.getByText('Your address is confirmed.')).toBeVisible();
  });

  test('an invite link survives registering', async () => {
    const { inviteCode } = await seedAgency(app.server);
    const page = await app.open(`/join?code=${inviteCode}`);
    await expectPage(page.getByText('to accept your invitation')).toBeVisible();
    await register(page, 'nia@example.com');
    await expectPage(page).toHaveURL(`/join?code=${inviteCode}`);
  });

  test('a forgotten password is replaced through a link that works once', async () => {
    const { email } = await seedUser(app.server);
    const page = await app.open('/welcome');
    await button(page, 'Forgot password?').click();
    await field(page, 'E-mail').fill(email);
    await button(page, 'Send link').click();
    await expectPage(page.getByText('The link works once')).toBeVisible();
    const link = await lastLink(email);
    await page.goto(link);
    await expectPage(page.getByRole('heading', { name: 'Choose a new password' })).toBeVisible();
    await field(page, 'Password').fill('ж'.repeat(37));
    await expectPage(page.getByText('at most 72 bytes')).toBeVisible();
    await field(page, 'Password').fill('a brand new password');
    await button(page, 'Save').click();
    await expectPage(page).toHaveURL('/role');
    expect(
      await app.server.anonymous.outcome('login', { body: { email, password: 'a brand new password' } }),
    ).toBe('200');

    await page.goto(link);
    await expectPage(page.getByText('expired or was already used')).toBeVisible();
  });

  test('an account made by a magic link is asked for a password first', async () => {
    await app.server.anonymous.call('sendMagicLink', { body: { email: 'new@example.com' } });
    const page = await app.open(await lastLink('new@example.com'));
    await expectPage(page.getByText('This address has no account yet.')).toBeVisible();
    await button(page, 'Create account').click();
    await expectPage(page).toHaveURL('/password');
  });

  test("another person's links say whose they are, and switching ends the earlier session", async () => {
    const owner = await seedAgency(app.server, { owner: { confirmedAt: app.server.clock().toISOString() } });
    const body = { email: 'nia@example.com', password: PASSWORD, displayName: 'Nia' };
    await app.server.anonymous.call('register', { body });
    const page = await app.open(await lastLink(body.email), { as: owner });
    const whose = page.getByText(/This link is for .?nia@example\.com/);
    await expectPage(whose).toBeVisible();
    await expectPage(page.getByText('Your address is confirmed.')).toBeHidden();

    await app.server.anonymous.call('sendMagicLink', { body });
    await page.goto(await lastLink(body.email));
    await expectPage(whose).toBeVisible();
    expect(await owner.outcome('getAccount')).toBe('200');
    await button(page, 'Sign out and switch').click();
    await expectPage.poll(() => owner.outcome('getAccount')).toBe('401 unauthorized');

    // Nia never confirmed her address.
    await expectPage(page.getByText('You can set the same one again.')).toBeVisible();
    await field(page, 'Password').fill(PASSWORD);
    await button(page, 'Save').click();
    await expectPage(page).toHaveURL('/role');
    expect(await app.server.anonymous.outcome('login', { body })).toBe('200');
  });

  test('a confirmation that could not be sent is told of, sent again, and waits for its own account', async () => {
    vi.spyOn(app.server.services, 'sendMail').mockRejectedValueOnce(new Error('down'));
    const page = await app.open('/');
    await register(page, 'nia@example.com');
    const told = page.getByText('we could not send the e-mail');
    await expectPage(told).toBeVisible();
    await button(page, 'Send the link again').click();
    await expectPage(told).toBeHidden();
    expect(await app.server.mailTo('nia@example.com')).toHaveLength(1);

    const body = { email: 'omar@example.com', password: PASSWORD, displayName: 'Omar' };
    await app.server.anonymous.call('register', { body });
    await page.goto(await lastLink(body.email));
    await button(page, 'Sign out and switch').click();
    await signInAs(page, body.email);
    await button(page, 'Confirm').click();
    await expectPage(page.getByText('Your address is confirmed.')).toBeVisible();
  });

  test('the demo does not follow a waiting invitation', async () => {
    const owner = await seedAgency(app.server);
    const page = await app.open(`/join?code=${owner.inviteCode}`);
    await button(page, 'Demo as agent').click();
    await expectPage(page).toHaveURL('/today');
    expect((await owner.call('getAgency')).seatsUsed).toBe(0);
  });

  test('works by keyboard alone', async () => {
    const owner = await seedAgency(app.server);
    const page = await app.open('/welcome', { size: 'laptop' });
    await expectPage(field(page, 'E-mail')).toBeVisible();
    await page.keyboard.press('Tab');
    await expectPage(button(page, 'Language: English')).toBeFocused();
    await page.keyboard.press('Tab');
    await page.keyboard.type(`${owner.email}\n`);
    await expectPage(field(page, 'Password')).toBeFocused();
    await page.keyboard.type(`${PASSWORD}\n`);
    await expectPage(page).toHaveURL('/today');
    await page.getByRole('tab', { name: 'Today' }).focus();
    await page.keyboard.press('Tab');
    await page.keyboard.press('Enter');
    await expectPage(page).toHaveURL('/creators');
  });
});

describe('the session', () => {
  const stored = (page) => page.evaluate(() => JSON.stringify({ ...localStorage }));

  test('signing out, even offline, revokes it and leaves nothing of the agency on the device', async () => {
    const owner = await seedAgency(app.server);
    const page = await app.open('/today', { as: owner });
    await expectPage.poll(() => stored(page)).toContain(owner.inviteCode);
    await button(page, 'Profile').click();
    await expectPage(button(page, 'Sign out')).toBeVisible();
    await page.context().setOffline(true);
    await button(page, 'Sign out').click();
    await expectPage(page).toHaveURL('/welcome');
    expect(await owner.outcome('getAccount')).toBe('200');
    await page.context().setOffline(false);
    await expectPage.poll(() => owner.outcome('getAccount')).toBe('401 unauthorized');
    await expectPage.poll(() => stored(page)).not.toMatch(/Test Agency|Test Owner|session-token/);
  });

  test('a 401 returns to Welcome', async () => {
    const owner = await seedAgency(app.server);
    const page = await app.open('/profile', { as: owner });
    await expectPage(button(page, 'Plan')).toBeVisible();
    // Revoked only once the call is under way, or a background read could meet the 401 first.
    await page.context().route('**/api/auth/confirm/resend', async (route) => {
      await owner.call('logout');
      await route.continue();
    });
    await button(page, 'Send the link again').click();
    await expectPage(page).toHaveURL('/welcome');
    await signInAs(page, owner.email);
    await expectPage(page).toHaveURL('/today');
  });

  test('a removed agent stays signed in, and the agency leaves their device', async () => {
    const owner = await seedAgency(app.server);
    const agent = await seedAgent(app.server, owner);
    const page = await app.open('/today', { as: agent });
    await expectPage.poll(() => stored(page)).toContain('getAgency');
    await owner.call('removeAgent', { params: { id: agent.membershipId }, body: {} });
    await page.reload();
    await expectPage(page).toHaveURL('/role');
    await expectPage.poll(() => stored(page)).not.toContain('Test Agency');
  });

  test('switches between memberships', async () => {
    const first = await seedAgency(app.server, { name: 'First Agency' });
    const second = await seedAgency(app.server, { name: 'Second Agency' });
    await first.call('joinAgency', { body: { code: second.inviteCode } });
    const page = await app.open('/profile', { as: first, size: 'laptop' });
    await expectPage(page.getByRole('tab', { name: 'Team' })).toBeVisible();
    await page.getByRole('button', { name: /Second Agency/ }).click();
    await expectPage(page.getByRole('tab', { name: 'My bonus' })).toBeVisible();
    await expectPage(page.getByRole('banner')).toContainText('Second Agency');
  });

  test('a locked agency opens on its plan', async () => {
    const owner = await seedAgency(app.server);
    await setPlan(app.server, owner.agencyId, 'locked');
    const page = await app.open('/creators', { as: owner });
    await expectPage(page).toHaveURL('/plan');
    await button(page, 'Back').click();
    await expectPage(button(page, 'Settings')).toBeVisible();
    await expectPage(button(page, 'Import figures')).toBeHidden();
  });
});
