import { readFileSync } from 'node:fs';
import { expect, test } from 'vitest';
import { inventedRoster } from '../backend/src/sample/invented-creators';
import { exportName, exportRows } from '../backend/src/sample/invented-export';
import { importFiles } from '../backend/tests/imports/exports';
import { seedAgency, seedAgent } from '../backend/tests/support/seed';
import { browserApp, expectPage } from './support/app';
import { button, cell, smallAgency, targetsOf, total } from './support/targets';

const app = browserApp();

const printed = (number) => number.toLocaleString('en');
const sumOf = (creators, field) => creators.reduce((sum, creator) => sum + creator[field], 0);

test('a month for 400 is planned from a pasted sheet, rolls over under a standing rule, and closes', async () => {
  const owner = await seedAgency(app.server);
  const roster = inventedRoster({ size: 401, asOf: '2027-03-20' }).map((creator) => ({
    ...creator,
    leftOn: null,
    nameless: false,
  }));
  const joiner = Object.assign(roster[400], { joinedOn: '2027-05-01' });
  async function upload(day, from, through) {
    const now = new Date(`${day}T09:00:00Z`);
    await importFiles(owner, {
      name: `${exportName(now)}.csv`,
      bytes: exportRows(roster, { from, through }, now).join('\n'),
    });
  }
  const listed = async (month) => (await owner.call('listCreators', { query: { month } })).creators;
  await upload('2027-04-10', '2027-04-01', '2027-04-09');
  const handles = (await listed('2027-04')).map(({ handle }) => handle);

  const page = await app.open('/targets', { as: owner, size: 'laptop' });
  const sheet = page.getByRole('dialog');
  await button(page, 'Paste or upload').click();
  const titles =
    'Creator username\tGroup\tLast month diamonds\tDiamond target\tHours target\tValid days target';
  await sheet
    .getByLabel('Handles and targets')
    .fill([titles, ...handles.map((handle) => `${handle}\tA\t1\t30,000\t20\t8`)].join('\n'));
  await button(page, 'Preview').click();
  await button(page, 'Apply 400 changes').click();
  await expectPage(total(page)).toHaveText('12,000,000');
  await expectPage(page.getByRole('textbox', { name: /^Hours for/ }).first()).toHaveValue('20');

  await button(page, 'Next month').click();
  await expectPage(page.getByText('Will carry over').first()).toBeVisible();
  await button(page, 'Set by rule').click();
  await sheet.getByLabel('By (%)').fill('10');
  await sheet.getByLabel(/^Only creators above/).fill('1000');
  await sheet.getByRole('switch').click();
  await sheet.getByLabel('Default for new creators').fill('5000');
  await button(page, 'Save standing rule').click();
  await expectPage(page.getByText('By the standing rule').first()).toBeVisible();
  const planned = await total(page).textContent();

  app.server.clock.set('2027-05-02T10:00:00Z');
  expect(printed(sumOf(await listed('2027-05'), 'target'))).toBe(planned);
  await page.goto('/today');
  const ended = page.getByRole('button', { name: /How April 2027 ended/ });
  await expectPage(ended).toContainText('Awaiting final figures');
  await upload('2027-05-02', '2027-04-01', '2027-04-30');
  await upload('2027-05-02', '2027-05-01', '2027-05-01');
  const april = await listed('2027-04');
  await expectPage(ended).toContainText(`${printed(sumOf(april, 'diamonds'))} diamonds`);
  await ended.click();
  const reached = april.filter(({ diamonds }) => diamonds >= 30_000).length;
  await expectPage(sheet).toContainText(`Reached their target${reached} of 400`);
  await expectPage(sheet).toContainText(
    `Reached their days${april.filter(({ liveDays }) => liveDays >= 8).length} of 400`,
  );
  await button(page, 'Report').click();
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    page.getByText('By agent', { exact: true }).click(),
  ]);
  expect(readFileSync(await download.path(), 'utf8')).toContain(
    `Total,400,${sumOf(april, 'diamonds')},12000000,`,
  );

  const may = await listed('2027-05');
  for (const { id, diamonds } of april) {
    const target = diamonds > 1000 ? Math.round((diamonds * 11) / 1000) * 100 : null;
    expect(may.find((creator) => creator.id === id)).toMatchObject({
      target,
      daysTarget: 8,
      hoursTarget: 20,
    });
  }
  await page.goto(`/targets?q=${joiner.handle}`);
  await expectPage(cell(page, joiner.handle)).toHaveValue('5,000');
});

test('on a phone, a goal is set and shared out, and then leads Today, the overview and Team', async () => {
  const { owner } = await smallAgency(app);
  await seedAgent(app.server, owner);
  const page = await app.open('/targets', { as: owner });
  await button(page, 'Goals').click();
  await button(page, 'Set goal: Whole agency').click();
  await page.getByLabel('Goal for April 2027').fill('64,000');
  await button(page, 'Save').click();
  const shown = (text) => expectPage(page.getByText(text).filter({ visible: true }).first()).toBeVisible();
  await shown('Targets are 35,000 below the goal');
  await button(page, 'Share out').click();
  await button(page, 'Apply 3 changes').click();
  await shown('3 targets changed');
  await shown('Targets add up to the goal');
  expect(await targetsOf(owner)).toEqual({ ana: 40_000, bo: 20_000, cy: 4000 });
  for (const address of ['/today', '/overview', '/team']) {
    await page.goto(address);
    await shown(/^Goal$/);
    await shown('Needs 2,286 a day');
  }
});

test("a level is edited and applied by rule, and a sheet's own titles are asked about", async () => {
  const { owner } = await smallAgency(app);
  const page = await app.open('/targets', { as: owner, size: 'laptop' });
  await button(page, 'Target settings').click();
  await page.getByRole('button', { name: /^Levels/ }).click();
  await page.getByLabel('Level 2: Name').fill('Silver');
  await page.getByLabel('Level 2: Days').fill('40');
  await button(page, 'Save').click();
  await expectPage(page.getByText(/whole number from 1 to 31/)).toBeVisible();
  await page.getByLabel('Level 2: Days').fill('12');
  await button(page, 'Save').click();
  await expectPage(button(page, 'Save')).toHaveCount(0);
  await page.goBack();
  await page.goBack();

  await button(page, 'Set by rule').click();
  await page.getByText('Level', { exact: true }).click();
  await page.getByText('Silver').click();
  await page.getByLabel(/^Only creators above/).fill('2000');
  await button(page, 'Apply 2 changes').click();
  await expectPage(cell(page, 'bo', 'Days')).toHaveValue('12');
  await expectPage(cell(page, 'bo', 'Hours')).toHaveValue('30');

  await button(page, 'Paste or upload').click();
  await page.getByLabel('Handles and targets').fill('Who\tBling\tShows\ncy\t700\t9');
  await button(page, 'Preview').click();
  await button(page, 'Days target: Not in this list').click();
  await page.getByRole('radio', { name: /Shows/ }).click();
  await button(page, 'Preview').click();
  await button(page, 'Apply 1 change').click();
  await expectPage(cell(page, 'cy', 'Days')).toHaveValue('9');
  await expectPage(cell(page, 'cy')).toHaveValue('9,000');
});
