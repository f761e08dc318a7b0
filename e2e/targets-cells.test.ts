import { expect, test } from 'vitest';
import { browserApp, expectPage } from './support/app';
import { button, cell, smallAgency, targetsOf, total } from './support/targets';

const app = browserApp();

const stored = (owner, month?) => expect.poll(() => targetsOf(owner, month), { timeout: 30_000 });

test('keys move and cancel, and an unreadable or stale cell keeps its text', async () => {
  const { owner, setAna } = await smallAgency(app);
  const page = await app.open('/targets', { as: owner, size: 'laptop' });
  const { keyboard } = page;
  await cell(page, 'bo').click();
  await keyboard.type('30.000');
  await keyboard.press('Tab');
  await expectPage(page.getByText('Type a whole number, such as 30,000.')).toBeVisible();
  await keyboard.press('Backspace');
  await keyboard.press('ArrowUp');
  await expectPage(cell(page, 'bo')).toHaveValue('30.000');
  await keyboard.press('Escape');
  await expectPage(cell(page, 'bo')).toHaveValue('');
  await keyboard.press('Shift+Tab');
  await keyboard.type('45000');
  await setAna(25_000);
  await keyboard.press('ArrowDown');
  await expectPage(page.getByText('Changed elsewhere to: 25,000')).toBeVisible();
  await expectPage(total(page)).toHaveText('25,000');
  await cell(page, 'ana').press('Enter');
  await expect.poll(() => targetsOf(owner), { timeout: 30_000 }).toEqual({ ana: 45_000, bo: null, cy: null });

  await page.getByRole('columnheader', { name: 'Diamonds' }).getByRole('button').click();
  await expectPage(page.getByRole('rowheader')).toContainText(['cy', 'bo', 'ana', '3 creators']);
});

test('a column pasted with its title into a cell runs down the rows, and is previewed first', async () => {
  const { owner } = await smallAgency(app);
  const page = await app.open('/targets', { as: owner, size: 'laptop' });
  await page.evaluate(() => navigator.clipboard.writeText('April target\n500\n800\n900\n'));
  await cell(page, 'bo').press('ControlOrMeta+v');
  await button(page, 'Preview').click();
  await expectPage(page.getByText('Row 3: No creator has')).toBeVisible();
  await button(page, 'Apply 2 changes').click();
  await expectPage(total(page)).toHaveText('21,300');
  expect(await targetsOf(owner)).toEqual({ ana: 20_000, bo: 500, cy: 800 });
});

test('what is typed in a cell is not lost by changing the month or by going back', async () => {
  const { owner } = await smallAgency(app);
  const page = await app.open('/creators', { as: owner, size: 'laptop' });
  await button(page, 'Set targets').click();
  await cell(page, 'bo').fill('lots');
  await button(page, 'Next month').click();
  await button(page.getByRole('dialog'), 'Cancel').click();
  await expectPage(cell(page, 'bo')).toHaveValue('lots');
  await button(page, 'Next month').click();
  await button(page.getByRole('dialog'), 'Discard').click();
  await expectPage(page.getByText('Will carry over')).toHaveCount(2);

  await cell(page, 'bo').fill('7000');
  await page.goBack();
  await expect.poll(() => targetsOf(owner, '2027-05'), { timeout: 30_000 }).toMatchObject({ bo: 7000 });

  await button(page, 'Set targets').click();
  await cell(page, 'cy').fill('lots');
  await page.goBack();
  await expectPage(page.getByText('Target for cy: Type a whole number')).toBeVisible();
});

test('Undo takes back the last thing typed, walks back and forth, and outlasts a change of month', async () => {
  const { owner } = await smallAgency(app);
  const page = await app.open('/targets', { as: owner, size: 'laptop' });
  await button(page, 'Set by rule').click();
  await page.getByText('Fixed amount').click();
  await page.getByRole('dialog').getByLabel('Target', { exact: true }).fill('50000');
  await button(page, 'Apply 3 changes').click();
  await cell(page, 'bo').click();
  await page.keyboard.type('777');
  await button(page, 'Undo').click();
  await expectPage(page.getByText('1 target put back')).toBeVisible();
  expect(await targetsOf(owner)).toEqual({ ana: 50_000, bo: 50_000, cy: 50_000 });

  await button(page, 'Next month').click();
  await expectPage(page.getByText('Will carry over')).toHaveCount(3);
  await cell(page, 'ana').click();
  await page.keyboard.type('50000\n');
  await expectPage(page.getByText('Will carry over')).toHaveCount(2);
  await button(page, 'Previous month').click();
  await expectPage(page.getByText('3 targets changed')).toBeVisible();
  await button(page, 'Undo').click();
  await expectPage(total(page)).toHaveText('29,000');
  expect((await targetsOf(owner, '2027-05')).ana).toBe(50_000);
  await button(page, 'Redo').click();
  await expectPage(total(page)).toHaveText('150,000');
});

test("a cell's own number can be edited, Escape starts afresh, and a change fetches only its row", async () => {
  const { owner, setAna } = await smallAgency(app);
  await setAna(70_002);
  const page = await app.open('/targets', { as: owner, size: 'laptop' });
  await expectPage(cell(page, 'ana')).toHaveValue('70,002');
  const reread = (path) =>
    page.waitForResponse((response) => new URL(response.url()).pathname.endsWith(path));
  await cell(page, 'ana').click();
  await page.keyboard.press('End');
  const [roster, baselines] = await Promise.all([
    reread('/creators'),
    reread('/baselines'),
    page.keyboard.type('0\n'),
  ]);
  expect([(await roster.json()).creators.length, baselines.status()]).toEqual([1, 304]);
  await page.keyboard.press('ArrowDown');
  await page.keyboard.type('1');
  await page.keyboard.press('Escape');
  await page.keyboard.type('5\n6\n');
  await stored(owner).toEqual({ ana: 700_020, bo: null, cy: 6 });

  await expectPage(cell(page, 'bo', 'Days')).toHaveCount(0);
  await button(page, 'Days and hours').click();
  await cell(page, 'bo', 'Days').click();
  await page.keyboard.type('8');
  await page.keyboard.press('Tab');
  await page.keyboard.type('7.5\n');
  await expectPage(page.getByText(/whole number from 1 to 744/)).toBeVisible();
  await expectPage(cell(page, 'cy', 'Hours')).toBeFocused();
  await expectPage(cell(page, 'bo', 'Days')).toHaveValue('8');
});

test('cells on a hanging connection are marked as saving, and leaving asks first', async () => {
  const { owner } = await smallAgency(app);
  const page = await app.open('/targets', { as: owner, size: 'laptop' });
  let release;
  const released = new Promise((resolve) => (release = resolve));
  await page.route('**/api/targets', (route) => released.then(() => route.continue()));
  await cell(page, 'ana').click();
  await page.keyboard.type('1\n2\n3\n');
  await expectPage(page.locator('input[aria-busy=true]')).toHaveCount(3);
  await expectPage(page.getByText('Saving…', { exact: true })).toBeVisible();

  const asked = page.waitForEvent('dialog');
  await page.evaluate(() => void setTimeout(() => location.reload()));
  expect((await asked).type()).toBe('beforeunload');
  await (await asked).dismiss();
  release();
  await expectPage(page.locator('input[aria-busy=true]')).toHaveCount(0);
  expect(await targetsOf(owner)).toEqual({ ana: 1, bo: 2, cy: 3 });
});

test('a cell saved just after the month has ended keeps its text, with the reason', async () => {
  const { owner } = await smallAgency(app);
  const page = await app.open('/targets', { as: owner, size: 'laptop' });
  await cell(page, 'bo').fill('7000');
  app.server.clock.set('2027-05-01T00:00:05Z');
  await page.keyboard.press('Enter');
  await expectPage(page.getByText('Awaiting final figures').first()).toBeVisible();
  await expectPage(page.getByText('That month is over')).toBeVisible();
  await expectPage(cell(page, 'bo')).toHaveValue('7000');
  await button(page, 'Clear').click();
  await expectPage(page.getByText('Carried over')).toHaveCount(2);
});
