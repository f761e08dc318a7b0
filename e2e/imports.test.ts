import { readFileSync } from 'node:fs';
import { expect, test } from 'vitest';
import { exportOf, importFiles, rosterOf } from '../backend/tests/imports/exports';
import { seedAgency } from '../backend/tests/support/seed';
import { browserApp, expectPage } from './support/app';
import { chooseFiles } from './choose-files';

const app = browserApp();
const fixture = (name) => ({
  name,
  bytes: readFileSync(new URL(`../backend/tests/imports/fixtures/${name}`, import.meta.url)),
});
const button = (page, name) => page.getByRole('button', { name, exact: true });

test('previews several files, marks a missing creator as left, and undoes it all', async () => {
  const owner = await seedAgency(app.server);
  await importFiles(
    owner,
    exportOf('2027-04-02', [
      { id: 1, handle: 'ana', diamonds: 100 },
      { id: 2, handle: 'bo', diamonds: 200 },
    ]),
  );
  const before = await rosterOf(owner);
  const page = await app.open('/import', { as: owner });
  await chooseFiles(
    page,
    exportOf(
      '2027-04-09',
      [
        { id: 1, handle: 'ana_live', diamonds: 4000 },
        { id: 3, handle: 'cy', diamonds: 50 },
      ],
      'ninth.csv',
    ),
    exportOf('2027-04-08', [{ id: 1, handle: 'ana', diamonds: 3000 }], 'eighth.csv'),
  );
  for (const text of ['4,250', 'New: 1', 'Renamed: 1', 'Not in the file: 1']) {
    await expectPage(page.getByText(text, { exact: true })).toBeVisible();
  }
  expect(await rosterOf(owner)).toEqual(before);

  await page.getByRole('checkbox', { name: '@bo' }).click();
  await button(page, 'Apply import').click();
  await expectPage(page.getByText('The figures are in.')).toBeVisible();
  expect(await rosterOf(owner)).toMatchObject({
    ana_live: { diamonds: 4000 },
    bo: { status: 'left' },
    cy: { diamonds: 50 },
  });

  await button(page, 'Undo').click();
  await page.getByRole('dialog').getByRole('button', { name: 'Undo' }).last().click();
  await expectPage(page.getByText('Undone').first()).toBeVisible();
  expect(await rosterOf(owner)).toEqual(before);
});

test('unknown columns are mapped once', async () => {
  const owner = await seedAgency(app.server);
  const page = await app.open('/import', { as: owner });
  await chooseFiles(page, fixture('unknown-language-1.xlsx'));
  await expectPage(page.getByText('Which column is which?')).toBeVisible();
  await button(page, 'Continue').click();
  await button(page, 'Apply import').click();
  await expectPage(page.getByText('The figures are in.')).toBeVisible();
  expect((await rosterOf(owner, '2027-03')).demo_a).toMatchObject({ diamonds: 100, liveMinutes: 300 });

  await chooseFiles(page, fixture('unknown-language-1.xlsx'));
  await expectPage(button(page, 'Apply import')).toBeVisible();
});

test('a refused file says what is wrong and what to do', async () => {
  const page = await app.open('/import', { as: await seedAgency(app.server) });
  for (const [name, text] of [
    ['bad-cell-2.xlsx', /Row 3, .?Diamonds.?: “.?lots.?”/],
    ['mid-month-week-1.xlsx', /starts mid-month.*\s*Export .*2027 instead/],
    ['rolling-export-1.xlsx', /Download “Creator data”/],
  ]) {
    await chooseFiles(page, fixture(name));
    await expectPage(page.getByText(text)).toBeVisible();
  }
});
