import { readFileSync } from 'node:fs';
import { expect, onTestFinished, test, vi } from 'vitest';
import {
  diamondsOf,
  exportOf,
  importFiles,
  leaver,
  rosterOf,
  row,
  takenAt,
} from '../backend/tests/imports/exports';
import { workOf } from '../backend/src/imports/history';
import { seedAgency, seedDeputy } from '../backend/tests/support/seed';
import { browserApp, expectPage } from './support/app';
import { chooseFiles, chooseFilesWith, dropFile } from './choose-files';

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
  for (const text of ['4,250', '1 new', '1 renamed', '1 is not in the file']) {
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

test('unknown columns are mapped once, and the month just loaded is a tap away', async () => {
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
  await expectPage(page.getByText('The figures are in.')).toHaveCount(0);
  await button(page, 'Apply import').click();
  await button(page, 'See creators').click();
  await expectPage(page).toHaveURL('/creators?month=2027-03');
});

test('a refused file says what is wrong and what to do', async () => {
  const page = await app.open('/import', { as: await seedAgency(app.server) });
  for (const [name, text] of [
    ['bad-cell-2.xlsx', /Row 3, .?Diamonds.?: “.?lots.?”/],
    ['mid-month-week-1.xlsx', /not loaded yet.*\s*Export .*2027 instead/],
    ['rolling-export-1.xlsx', /Download “Creator data”/],
  ]) {
    await chooseFiles(page, fixture(name));
    await expectPage(page.getByText(text)).toBeVisible();
  }
});

test('Today offers the missing day: three taps to applied, with Apply in view', async () => {
  const owner = await seedAgency(app.server, { timeZone: 'Asia/Tokyo' });
  const rows = Array.from({ length: 30 }, (_, id) => row(id, `creator${id}`, 100));
  await importFiles(owner, exportOf('2027-04-08', rows));
  const page = await app.open('/today', { as: owner });
  await expectPage(page.getByText('Yesterday’s figures are missing.')).toBeVisible();

  await dropFile(page, exportOf('2027-04-09', rows, takenAt('2027-04-09 23:30')));
  await expectPage(page.getByText(/The portal’s day ends at 0?9:00/)).toBeVisible();
  await button(page, 'Cancel').click();

  await chooseFilesWith(page, 'Upload', [
    exportOf('2027-04-09', [row(0, 'renamed', 50), row(99, 'new', 550)]),
  ]);
  await expectPage(button(page, 'Apply import')).toBeInViewport({ ratio: 1 });
  await button(page, 'Apply import').click();
  await expectPage(page.getByText('Yesterday’s figures are missing.')).toHaveCount(0);
  expect(await diamondsOf(owner)).toBe(3500);
});

test('the owner says whose a nameless row is, merges two records and deletes a stranger', async () => {
  const owner = await seedAgency(app.server);
  await importFiles(
    owner,
    exportOf('2027-04-08', [row(1, 'stranger', 1), row(2, 'bo', 200), row(3, 'cy', 900)]),
  );
  const { cy, stranger } = await rosterOf(owner);
  const page = await app.open('/import', { as: owner });
  await chooseFiles(
    page,
    exportOf('2027-04-09', [row(1, 'stranger', 1), leaver('', 250), leaver('cy_gone', 950)]),
  );
  await page.getByRole('button', { name: /@bo.*Choose/ }).click();
  await page.getByRole('radio', { name: /250 diamonds/ }).click();
  await expectPage(page.getByText('2,101')).toBeVisible();
  await button(page, 'Apply import').click();
  await expectPage(page.getByText('The figures are in.')).toBeVisible();
  expect(await diamondsOf(owner)).toBe(2101);

  await page.goto(`/creator/${cy.id}`);
  await button(page, 'Merge records').click();
  await page.getByRole('button', { name: /^The other record/ }).click();
  await page.getByRole('radio', { name: /@cy_gone/ }).click();
  await button(page, 'Merge').click();
  await expectPage(page.getByRole('heading', { name: 'cy_gone' })).toBeVisible();

  await page.goto(`/creator/${stranger.id}`);
  await button(page, 'Delete creator').click();
  await button(page, 'Delete').click();
  await expectPage(page).toHaveURL('/creators');
  expect(await diamondsOf(owner)).toBe(1200);
});

test('a deputy uploads, and is shown no history and nobody else’s creator', async () => {
  const owner = await seedAgency(app.server);
  const deputy = await seedDeputy(app.server, owner);
  const page = await app.open('/import', { as: deputy });
  await chooseFiles(page, exportOf('2027-04-09', [row(1, 'secret', 777)]));
  await expectPage(page.getByText(/Only your own creators/)).toBeVisible();
  await expectPage(page.getByText(/secret|777|History|Check columns/)).toHaveCount(0);
  await button(page, 'Apply import').click();
  await expectPage(page.getByText('The figures are in.')).toBeVisible();
  expect(await diamondsOf(owner)).toBe(777);
});

test('a backfill shows how far it has come', async () => {
  const owner = await seedAgency(app.server);
  const page = await app.open('/import', { as: owner });
  const days = ['2027-01-31', '2027-02-28', '2027-03-31', '2027-04-09'];
  await chooseFiles(page, ...days.map((day) => exportOf(day, [row(1, 'ana', 100)], `${day}.csv`)));
  await button(page, 'Apply import').waitFor();

  // Once two of the months are in, the next write waits until the bar is seen.
  const { database } = app.server.services;
  const { transact } = database;
  const halfway = page.getByRole('dialog').getByText('Importing… 50%').waitFor();
  const spy = vi.spyOn(database, 'transact').mockImplementation(async (work, agencyId) => {
    const underWay = await database.reader
      .selectFrom('imports')
      .select('work')
      .where('agencyId', '=', owner.agencyId)
      .executeTakeFirst();
    if (underWay && workOf(underWay)?.done === 2) await halfway;
    return transact(work, agencyId);
  });
  onTestFinished(() => spy.mockRestore());
  await button(page, 'Apply import').click();
  await halfway;
  await expectPage(page.getByText('The figures are in.')).toBeVisible();
});

test('after a deputy’s upload the owner is told that a leaver may count twice, and says who it is', async () => {
  const owner = await seedAgency(app.server);
  const rows = [row(1, 'ana', 1000), row(2, 'bo', 200), row(3, 'cy', 100), row(4, 'di', 50)];
  await importFiles(owner, exportOf('2027-04-08', rows));
  const page = await app.open('/creators', { as: owner });
  await expectPage(page.getByRole('link', { name: /^ana/ })).toBeVisible();
  await importFiles(await seedDeputy(app.server, owner), exportOf('2027-04-09', [rows[0], leaver('', 250)]));

  await button(page, 'Who left?').click();
  await page.getByRole('button', { name: /@bo.*Choose/ }).click();
  await page.getByRole('radio', { name: /250 diamonds/ }).click();
  await button(page, 'No row for the rest').click();
  await page.getByRole('dialog').getByRole('button', { name: 'No row for the rest' }).click();
  await expectPage(page.getByText('Who left?')).toHaveCount(0);
  expect(await diamondsOf(owner)).toBe(1400);
});
