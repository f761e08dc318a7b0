import { expect, test } from 'vitest';
import { seedAgency, seedAgent, seedCreators } from '../backend/tests/support/seed';
import { browserApp, expectPage } from './support/app';

const app = browserApp();

async function goTo(page, name, url) {
  await page.getByRole('tab', { name }).click();
  await expectPage(page).toHaveURL(url);
  await expectPage(page.getByRole('heading', { level: 1 })).toHaveText(name);
}

test('the header leads to each destination from a linked screen, a tab and a pushed screen', async () => {
  const page = await app.open('/profile', { as: await seedAgency(app.server), size: 'laptop' });
  await goTo(page, 'Team', '/team');
  await goTo(page, 'Pipeline', '/pipeline');
  await page.getByRole('button', { name: 'Profile' }).click();
  await page.getByRole('button', { name: 'Settings' }).click();
  await goTo(page, 'Chat', '/chat');
  await goTo(page, 'Today', '/today');
  await goTo(page, 'Team', '/team');
  for (const name of ['Today', 'Chat', 'Pipeline', 'Team']) {
    await page.goBack();
    await expectPage(page).toHaveURL(`/${name.toLowerCase()}`);
    await expectPage(page.getByRole('heading', { level: 1 })).toHaveText(name);
  }
});

test("Back finds the first tab, the header's link keeps the filters, and Tab never slides the header away", async () => {
  const owner = await seedAgency(app.server);
  await seedCreators(app.server, owner, [{ handle: 'luna' }, { handle: 'sol' }]);
  const page = await app.open('/', { as: owner, size: 'laptop' });
  await expectPage(page).toHaveURL('/today');
  await goTo(page, 'Team', '/team');
  await page.goBack();
  await expectPage(page.getByRole('heading', { level: 1 })).toHaveText('Today');

  await page.goto('/creators?q=luna');
  await goTo(page, 'Today', '/today');
  await goTo(page, 'Creators', '/creators?q=luna');
  await page.getByRole('button', { name: 'Profile' }).click();
  await goTo(page, 'Creators', '/creators?q=luna');
  await expectPage(page.getByRole('textbox')).toHaveValue('luna');

  await page.goto('/targets');
  await page.getByRole('button', { name: 'Set by rule' }).focus();
  for (let presses = 0; presses < 5; presses++) {
    await page.keyboard.press('Tab');
    expect((await page.getByRole('banner').boundingBox()).y).toBe(0);
  }
});

test("an agent's tabs end with their bonus, and Back works without history", async () => {
  const agent = await seedAgent(app.server, await seedAgency(app.server));
  const page = await app.open('/profile', { as: agent });
  await page.getByRole('button', { name: 'Back' }).click();
  await expectPage(page.getByRole('tab')).toContainText([
    'Today',
    'Creators',
    'Chat',
    'Pipeline',
    'My bonus',
  ]);
  await goTo(page, 'My bonus', '/bonus');
});

test('a sheet takes the focus, closes on Escape and gives the focus back', async () => {
  const page = await app.open('/welcome', { size: 'laptop' });
  const opener = page.getByRole('button', { name: /^Language/ });
  await opener.press('Enter');
  const sheet = page.getByRole('dialog', { name: 'Language' });
  await expectPage(sheet.getByRole('button', { name: 'Close' })).toBeFocused();
  await page.keyboard.press('Escape');
  await expectPage(sheet).toBeHidden();
  await expectPage(opener).toBeFocused();

  await opener.press('Enter');
  await sheet.getByRole('radio', { name: 'Deutsch' }).press('Space');
  await expectPage(page.locator('html')).toHaveAttribute('lang', 'de');
});

test('a screen that crashes offers a way out', async () => {
  const page = await app.device({ as: await seedAgency(app.server) });
  await page.route('**/api/recruits', (route) => route.fulfill({ json: { recruits: null } }));
  await page.goto('/pipeline');
  await expectPage(page.getByText('Something went wrong')).toBeVisible();
  await page.unroute('**/api/recruits');
  await page.getByRole('button', { name: 'Restart the app' }).click();
  await expectPage(page.getByRole('heading', { name: 'Today', exact: true })).toBeVisible();
});
