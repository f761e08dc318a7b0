import { expect, test } from 'vitest';
import { reading, seedAgency, seedCreators } from '../backend/tests/support/seed';
import { labelsOf } from './support/labels';
import { browserApp, expectPage, settled } from './support/app';
import { untranslated, wordsOn } from './support/inspect';

const ar = labelsOf('ar');
const app = browserApp();

async function chooseLanguage(page, name) {
  await page.getByRole('button', { name: /^Language/ }).click();
  await page.getByRole('radio', { name }).click();
}

const leftOf = async (locator) => (await locator.boundingBox()).x;

test('acceptance 12: Arabic flips the layout and translates every label', async () => {
  const owner = await seedAgency(app.server, { name: 'وكالة', owner: { displayName: 'ليلى' } });
  await seedCreators(app.server, owner, [
    { handle: 'n_1', displayName: 'نور', target: 30_000, readings: [reading('2027-04-10', 10_000)] },
  ]);
  const page = await app.open('/today', { as: owner });
  const tab = (name) => page.getByRole('tab', { name });
  expect(await leftOf(tab('Today'))).toBeLessThan(await leftOf(tab('Team')));

  await page.goto('/settings');
  await chooseLanguage(page, 'العربية');
  await expectPage(page.getByRole('heading', { name: ar.nav.settings })).toBeVisible();
  await expectPage(page.locator('html')).toHaveAttribute('dir', 'rtl');
  await expectPage(page.locator('html')).toHaveAttribute('lang', 'ar');
  expect(await leftOf(page.getByRole('button', { name: ar.common.back }))).toBeGreaterThan(300);
  await expectPage.poll(async () => (await owner.call('getAccount')).user.locale).toBe('ar');

  for (const url of ['/today', '/creators', '/chat', '/pipeline', '/team']) {
    await page.goto(url);
    await settled(page);
    expect(await leftOf(tab(ar.nav.today))).toBeGreaterThan(await leftOf(tab(ar.nav.team)));
    expect(await untranslated(page)).toEqual([]);
    const latin = (await wordsOn(page)).filter((words) => /[a-z]{3}/.test(words.replace(/https?:\S+/, '')));
    expect(latin, url).toEqual([]);
  }
});

/** The characters of a one-line text, as they stand on screen from left to right. */
function asDrawn(locator) {
  return locator.evaluate(({ firstChild: text }) => {
    const range = document.createRange();
    return [...text.data]
      .map((character, index) => {
        range.setStart(text, index);
        range.setEnd(text, index + 1);
        return { character, box: range.getBoundingClientRect() };
      })
      .filter(({ box }) => box.width > 0)
      .sort((a, b) => a.box.x - b.box.x)
      .map(({ character }) => character)
      .join('');
  });
}

test('in Arabic a Latin name and a currency sign keep their order', async () => {
  const owner = await seedAgency(app.server, { name: '21 Stars Inc.', country: 'GB' });
  const page = await app.open('/plan', { as: owner, language: 'ar' });
  expect(await asDrawn(page.getByText('Stars'))).toBe('21 Stars Inc.');
  expect(await asDrawn(page.getByText('£'))).toContain('UK£');
});

test("the device's language is the default, and a choice made before signing in is kept", async () => {
  const arabic = await app.open('/', { language: 'ar-EG' });
  await expectPage(arabic.getByRole('button', { name: ar.auth.signIn })).toBeVisible();

  const page = await app.open('/', { language: 'ja' });
  await chooseLanguage(page, 'Deutsch');
  await expectPage(page.locator('html')).toHaveAttribute('lang', 'de');
  await page.reload();
  await settled(page);
  await expectPage(page.locator('html')).toHaveAttribute('lang', 'de');
});

test('a message that is waiting to be sent survives the change of direction', async () => {
  const owner = await seedAgency(app.server);
  const [{ id }] = (await owner.call('listThreads')).threads;
  const page = await app.device({ as: owner });
  let reachable = false;
  await page.routeWebSocket(/./, (socket) => (reachable ? socket.connectToServer() : socket.close()));
  await page.goto(`/chat/${id}`);
  await page.getByRole('textbox', { name: 'Message' }).fill('Written in English');
  await page.getByRole('button', { name: 'Send' }).click();
  await expectPage(page.getByText(/pending/i)).toBeVisible();

  await page.goto('/settings');
  await chooseLanguage(page, 'العربية');
  await expectPage(page.getByRole('heading', { name: ar.nav.settings })).toBeVisible();
  reachable = true;
  const sent = async () =>
    (await owner.call('listMessages', { params: { id } })).messages.map(({ body }) => body);
  await expectPage.poll(sent).toEqual(['Written in English']);
});
