import { test } from 'vitest';
import writeWorkbook from 'write-excel-file/node';
import { PASSWORD } from '../backend/tests/support/seed';
import { chooseFiles } from './choose-files';
import { browserApp, expectPage } from './support/app';

const app = browserApp();
const PERIOD = '2027-04-01 ~ 2027-04-09';

test("a new owner goes from the portal's workbook to a creator's diamonds, projection and required daily", async () => {
  const bytes = await writeWorkbook([
    ['Data period', 'Creator ID', "Creator's username", 'Diamonds', 'LIVE duration', 'Valid go LIVE days'],
    [PERIOD, '7100000000000000001', 'ana.live', '9450', '20h 30m 0s', '8'],
    [PERIOD, '7100000000000000002', 'bo.sings', '1234', '3h 0m 0s', '2'],
  ]).toBuffer();
  const page = await app.open('/', { timeZone: 'Europe/London' });
  const press = (name) =>
    page
      .getByRole('button', { name, exact: typeof name === 'string' })
      .last()
      .click();
  const type = (name, text) => page.getByRole('textbox', { name }).last().fill(text);
  const shown = (text) => expectPage(page.getByText(text).filter({ visible: true }).first()).toBeVisible();

  await press('Create account');
  await type('Your name', 'Nia');
  await type('E-mail', 'nia@example.com');
  await type('Password', PASSWORD);
  await press('Create account');
  await shown('How will you start?');
  await press(/^Create agency/);
  await type('Agency name', 'North Star');
  await press('Create agency');

  await chooseFiles(page, { name: 'Creator data 2027_04_10 09_15 UTC+0.xlsx', bytes });
  await shown('10,684');
  await expectPage(page.getByRole('button', { name: 'Apply import' })).toBeInViewport({ ratio: 1 });
  await press('Apply import');
  await shown('Step 3 of 4');
  await press('Finish later');

  await expectPage(page).toHaveURL('/today');
  await page.getByRole('tab', { name: 'Creators' }).click();
  await shown('1,234');
  await page.getByRole('link', { name: /^ana\.live,/ }).click();
  await press('Set target');
  await type('Target for April', '42000');
  await press('Save');
  await expectPage(page.getByRole('dialog')).toHaveCount(0);

  // 9,450 in 9 of 30 days projects to 31,500, and leaves 32,550 for the 21 days from the 10th.
  for (const figure of ['9,450', '31,500', '1,550']) await shown(figure);
});
