import { expect, test } from 'vitest';
import { reading, seedAgency, seedAgent, seedCreators } from '../backend/tests/support/seed';
import { browserApp, expectPage } from './support/app';

const app = browserApp();
const button = (page, name) => page.getByRole('button', { name, exact: true });

/** Two creators projected at 90,000 and 60,000; only the first is on target. */
async function agentProjecting150k() {
  const owner = await seedAgency(app.server);
  const agent = await seedAgent(app.server, owner);
  await seedCreators(app.server, owner, [
    { handle: 'first', agent, target: 90_000, readings: [reading('2027-04-09', 27_000)] },
    { handle: 'second', agent, target: 90_000, readings: [reading('2027-04-09', 18_000)] },
  ]);
  return { owner, agent };
}

test('acceptance 7: 5% above 100,000 of 150,000 is 2,500, labelled as a projection', async () => {
  const { owner, agent } = await agentProjecting150k();
  const page = await app.open('/bonus', { as: agent });
  await expectPage(page.getByTestId('bonus-amount')).toHaveText('Not set');

  const editor = await app.open(`/agent/${agent.membershipId}`, { as: owner, size: 'laptop' });
  await button(editor, 'Set rule').click();
  await editor.getByRole('textbox', { name: 'Percent of diamonds' }).fill('5');
  await editor.getByRole('textbox', { name: 'Threshold' }).fill('100,000');
  await expectPage(editor.getByText('5% × 50,000')).toBeVisible();
  await button(editor, 'Save').click();
  await expectPage(editor.getByTestId('bonus-amount')).toHaveText('£2,500.00');

  await page.reload();
  await expectPage(page.getByTestId('bonus-amount')).toHaveText('£2,500.00');
  for (const text of ['Projection', '£1,500.00', '£1,000.00']) {
    await expectPage(page.getByText(text, { exact: true })).toBeVisible();
  }
});

test('the editor refuses what it cannot read, keeps it, and shows the amount while typing', async () => {
  const { owner, agent } = await agentProjecting150k();
  const page = await app.open(`/agent/${agent.membershipId}`, { as: owner });
  await button(page, 'Set rule').click();
  await page.getByRole('textbox', { name: 'Percent of diamonds' }).fill('0.005');
  await expectPage(page.getByText('0.005% × 150,000')).toBeVisible();
  await expectPage(page.getByText('£7.50').last()).toBeVisible();

  await page.getByText('Per creator', { exact: true }).click();
  await button(page, 'Save').click();
  await expectPage(page.getByText('Decimal places allowed: 2')).toBeVisible();
  const amount = page.getByRole('textbox', { name: 'Amount per creator on target' });
  await expectPage(amount).toHaveValue('0.005');
  expect((await agent.call('getMyBonus')).rule).toBeNull();

  await amount.fill('40');
  await button(page, 'Save').click();
  await expectPage(page.getByTestId('bonus-amount')).toHaveText('£40.00');
  await page.goto(`${app.server.url}/team`);
  await expectPage(page.getByTestId('agent-row')).toHaveText(/£40.00Projected bonus/);
});
