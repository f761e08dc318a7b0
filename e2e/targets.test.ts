import { readFileSync } from 'node:fs';
import { expect, test } from 'vitest';
import { exportOf, importFiles, rosterOf } from '../backend/tests/imports/exports';
import { reading, seedAgency, seedCreators } from '../backend/tests/support/seed';
import { browserApp, expectPage } from './support/app';
import { button, cell, smallAgency, targetsOf, total } from './support/targets';

const app = browserApp();

/** Creator n earned n thousand in March, so all 400 earned 80,200,000. */
async function largeAgency() {
  const owner = await seedAgency(app.server);
  const rows = Array.from({ length: 400 }, (_, index) => ({
    id: index,
    handle: `creator_${index + 1}`,
    diamonds: (400 - index) * 100,
    lastMonth: (index + 1) * 1000,
  }));
  await importFiles(owner, exportOf('2027-04-09', rows));
  return { owner, rows };
}

test('400 targets are set by a rule, previewed first, and undone', async () => {
  const { owner } = await largeAgency();
  const page = await app.open('/targets', { as: owner, size: 'laptop' });
  await button(page, 'Set by rule').click();
  await page.getByLabel('By (%)').fill('10');
  await expectPage(page.getByRole('dialog')).toContainText('88,220,000');
  expect((await targetsOf(owner)).creator_400).toBeNull();
  await button(page, 'Apply 400 changes').click();
  await expectPage(total(page)).toHaveText('88,220,000');
  expect(await targetsOf(owner)).toMatchObject({ creator_1: 1100, creator_400: 440_000 });

  await button(page, 'Undo').click();
  await expectPage(page.getByText('0 of 400 with a target')).toBeVisible();
  expect(new Set(Object.values(await targetsOf(owner)))).toEqual(new Set([null]));
});

test('400 targets are pasted, and the rows left out are listed', async () => {
  const { owner, rows } = await largeAgency();
  const page = await app.open('/targets', { as: owner, size: 'laptop' });
  await button(page, 'Paste or upload').click();
  const lines = [
    ...rows.map(({ handle }) => `@${handle}\t30,000`),
    'stranger\t5',
    'creator_1\tlots',
    'creator_2\t30000',
  ];
  await page.evaluate((text) => navigator.clipboard.writeText(text), lines.join('\n'));
  await page.getByLabel('Handles and targets').press('ControlOrMeta+v');
  await button(page, 'Preview').click();
  for (const text of [
    'Row 401: No creator has',
    'Row 402: Type a whole number',
    'Row 403: Listed more than',
  ]) {
    await expectPage(page.getByText(text)).toBeVisible();
  }
  await button(page, 'Apply 400 changes').click();
  await expectPage(total(page)).toHaveText('12,000,000');
  expect(new Set(Object.values(await targetsOf(owner)))).toEqual(new Set([30_000]));
});

test('a column is typed straight down, and edited rows stay under a filter, for a rule too', async () => {
  const { owner } = await largeAgency();
  const page = await app.open('/targets?view=no_target', { as: owner, size: 'laptop' });
  await cell(page, 'creator_1').click();
  for (let row = 1; row <= 40; row++) await page.keyboard.type(`${row}00\n`);
  await expectPage(cell(page, 'creator_41')).toBeFocused();
  await expectPage(cell(page, 'creator_40')).toHaveValue('4,000');
  await expect
    .poll(() => targetsOf(owner), { timeout: 30_000 })
    .toMatchObject(
      Object.fromEntries(Array.from({ length: 40 }, (_, row) => [`creator_${row + 1}`, (row + 1) * 100])),
    );
  await expectPage(total(page)).toHaveText('82,000');
  await button(page, 'Set by rule').click();
  await expectPage(page.getByRole('dialog')).toContainText('April 2027 · 400 creators');
});

test("the list's filter comes along, so that a rule reaches only those who were on show", async () => {
  const { owner } = await smallAgency(app);
  const page = await app.open('/creators?view=no_target', { as: owner, size: 'laptop' });
  await button(page, 'Set targets').click();
  await button(page, 'Set by rule').click();
  await button(page, 'Apply 1 change').click();
  await expectPage(total(page)).toHaveText('39,000');
});

test('next month is ordered by this one, and has no columns or views about its own diamonds', async () => {
  const { owner } = await smallAgency(app);
  await seedCreators(app.server, owner, [{ handle: 'zed', readings: [reading('2027-04-10', 50_000)] }]);
  const page = await app.open('/targets?month=2027-05', { as: owner, size: 'laptop' });
  await expectPage(page.getByRole('rowheader')).toContainText(['zed', 'ana', 'bo', 'cy', '4 creators']);
  await expectPage(page.getByRole('columnheader', { name: 'Diamonds' })).toHaveCount(0);
  await expectPage(page.getByRole('button', { name: /^At risk/ })).toHaveCount(0);
});

test('on a phone, a list with no targets leads straight to setting them', async () => {
  const { owner } = await largeAgency();
  const page = await app.open('/creators', { as: owner });
  await button(page, 'Set targets').click();
  await button(page, 'Set by rule').click();
  await button(page, 'Apply 400 changes').click();
  await expectPage(total(page)).toHaveText('80,200,000');
  await page.goBack();
  await expectPage(page.getByText(/of 80,200,000/)).toBeVisible();
  await expectPage(button(page, 'Set targets')).toHaveCount(0);
});

test('on a phone, the sheet shows the pace that a typed target needs, and refuses a stale edit', async () => {
  const { owner, setAna } = await smallAgency(app);
  const page = await app.open('/targets', { as: owner });
  await page.getByRole('button', { name: /ana/ }).click();
  const sheet = page.getByRole('dialog');
  await sheet.getByLabel('Target for April 2027').fill('30,000');
  await expectPage(sheet).toContainText(/Required daily\s*952/);
  await expectPage(sheet).toContainText(/March 2027 result\s*20,000/);
  await setAna(25_000);
  await button(sheet, 'Save').click();
  await expectPage(sheet).toContainText('Changed elsewhere to: 25,000');
  await button(sheet, 'Save').click();
  await expectPage(total(page)).toHaveText('39,000');
  await button(page, 'Undo').click();
  await expectPage(total(page)).toHaveText('34,000');

  await page.getByRole('button', { name: /ana/ }).click();
  await button(sheet, 'Days and hours').click();
  await sheet.getByText('Level 3').click();
  await setAna(26_000);
  await button(sheet, 'Save').click();
  await expectPage(sheet).toHaveCount(0);
  expect((await rosterOf(owner)).ana).toMatchObject({ target: 26_000, daysTarget: 15, hoursTarget: 40 });
});

test("a month rolls over, and closes from the next month's file", async () => {
  const { owner } = await smallAgency(app);
  const page = await app.open('/targets?month=2027-05', { as: owner, size: 'laptop' });
  await expectPage(page.getByText('Will carry over')).toHaveCount(2);
  await page.getByRole('checkbox', { name: 'Select bo' }).click();
  await button(page, 'Set by rule').click();
  await page.getByText('Next tier', { exact: true }).click();
  await button(page, 'Apply 1 change').click();
  await expectPage(total(page)).toHaveText('129,000');

  app.server.clock.set('2027-05-03T09:00:00Z');
  await page.goto('/targets');
  await expectPage(page.getByText('Carried over')).toHaveCount(2);
  await expectPage(cell(page, 'bo')).toHaveValue('100,000');
  await button(page, 'Previous month').click();
  await expectPage(page.getByRole('table').getByText('Awaiting final figures')).toHaveCount(2);
  await expectPage(cell(page, 'ana')).toHaveCount(0);

  const may = exportOf('2027-05-02', [
    { handle: 'ana', diamonds: 50, lastMonth: 21_000 },
    { handle: 'bo', diamonds: 50, lastMonth: 7000 },
    { handle: 'cy', diamonds: 50, lastMonth: 8999 },
  ]);
  await importFiles(owner, may);
  await page.reload();
  const rowOf = (handle) =>
    page.getByRole('row').filter({ has: page.getByRole('rowheader', { name: handle }) });
  await expectPage(rowOf('ana')).toContainText('Reached');
  await expectPage(rowOf('cy')).toContainText('Missed');

  await button(page, 'Report').click();
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    page.getByText('By creator', { exact: true }).click(),
  ]);
  expect(download.suggestedFilename()).toBe('creators-2027-04.csv');
  const report = readFileSync(await download.path(), 'utf8');
  expect(report).toContain('ana,ana,,Unassigned,20000,21000,105,Reached');

  await button(page, 'Next month').click();
  await button(page, 'Paste or upload').click();
  const [chooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    button(page, 'Upload xlsx or CSV').click(),
  ]);
  await chooser.setFiles({
    name: 'edited.csv',
    mimeType: 'text/csv',
    buffer: Buffer.from(report.replace('20000', '24000')),
  });
  await expectPage(page.getByText('Empty, so the target stays')).toBeVisible();
  await button(page, 'Apply 1 change').click();
  await expectPage(total(page)).toHaveText('133,000');
});

test('tiers are edited, carry-over is switched off, and a standing rule is added, edited and stopped', async () => {
  const { owner } = await smallAgency(app);
  const page = await app.open('/settings/tiers', { as: owner });
  const tier = (number) => page.getByRole('textbox', { name: `Tier ${number}`, exact: true });
  await tier(3).fill('15,000');
  await button(page, 'Save').click();
  await expectPage(page.getByText('Must be above the tier before.').first()).toBeVisible();
  await tier(2).fill('5000');
  await button(page, 'Save').click();
  await expectPage(tier(2)).toHaveValue('5,000');
  expect((await rosterOf(owner)).ana.tier).toBe('3');
  await page.getByRole('switch').click();
  await expectPage(page.getByRole('switch')).not.toBeChecked();
  expect((await owner.call('getAgency')).carryTargets).toBe(false);

  await button(page, 'Add a standing rule').click();
  await page.getByLabel('By (%)').fill('7.5');
  await button(page, 'Save standing rule').click();
  await button(page, 'Edit').click();
  await page.getByLabel('Default for new creators').fill('5000');
  await button(page, 'Save standing rule').click();
  await expectPage(
    page.getByText(/Last month’s result · .?\+7\.5%.? · New creators get 5,000/),
  ).toBeVisible();
  await button(page, 'Stop repeating').click();
  await button(page.getByRole('dialog'), 'Stop repeating').click();
  await expectPage(button(page, 'Edit')).toHaveCount(0);
  expect((await owner.call('getTargetSettings')).standingRule).toEqual({});
});
