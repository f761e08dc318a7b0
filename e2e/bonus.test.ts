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

  await expectPage(page.getByTestId('bonus-amount')).toHaveText('£2,500.00');
  for (const text of ['Projection', '£1,500.00', '£1,000.00']) {
    await expectPage(page.getByText(text, { exact: true })).toBeVisible();
  }
});

test('the editor takes a rate per 1,000, starts a new kind afresh, keeps what it refuses, and applies to all', async () => {
  const { owner, agent } = await agentProjecting150k();
  const colleague = await seedAgent(app.server, owner, { displayName: 'Ben' });
  const page = await app.open(`/agent/${agent.membershipId}`, { as: owner });
  const field = (name) => page.getByRole('textbox', { name });
  await button(page, 'Set rule').click();
  await field('GBP per 1,000 diamonds').fill('0.05');
  await expectPage(field('Percent of diamonds')).toHaveValue('0.005');
  await expectPage(page.getByText('0.005% × 150,000')).toBeVisible();
  await expectPage(page.getByText('£7.50').last()).toBeVisible();

  await page.getByText('Per creator', { exact: true }).click();
  const amount = field('Amount per creator on target');
  await expectPage(amount).toHaveValue('');
  await amount.fill('0.005');
  await button(page, 'Save').click();
  await expectPage(page.getByText('Decimal places allowed: 2')).toBeVisible();
  await expectPage(amount).toHaveValue('0.005');

  await amount.fill('40');
  await page.getByRole('switch', { name: 'Apply to all agents' }).click();
  await expectPage(page.getByLabel('Test Agent: from Not set to £40.00')).toBeVisible();
  await page.route('**/bonus-rule', (route) => route.abort());
  await button(page, 'Save').click();
  await expectPage(page.getByRole('dialog').getByRole('alert')).toBeInViewport();
  expect((await agent.call('getMyBonus')).rule).toBeNull();

  await page.unroute('**/bonus-rule');
  await button(page, 'Save').click();
  await expectPage(page.getByTestId('bonus-amount')).toHaveText('£40.00');
  expect((await colleague.call('getMyBonus')).rule.value).toBe('40');

  await button(page, 'Edit rule').click();
  await amount.fill('45');
  await button(page, 'Save').click();
  await expectPage(page.getByTestId('bonus-amount')).toHaveText('£45.00');
  await button(page, 'Back').click();
  await expectPage(page.getByTestId('agent-row').last()).toHaveText(/£45.00Projected bonus/);
});

test('a change of currency asks for the new amounts in the same step', async () => {
  const { owner, agent } = await agentProjecting150k();
  await owner.call('setAllBonusRules', { body: { rule: { type: 'per_creator_on_target', value: '3000' } } });
  const page = await app.open('/settings/agency', { as: owner });
  await page.getByRole('button', { name: /^Currency/ }).click();
  await page.getByLabel('Search').fill('IDR');
  await page.getByRole('radio', { name: /IDR/ }).click();
  await expectPage(page.getByText(/Now £3,000.00 per creator on target/)).toBeVisible();
  await button(page, 'Save').click();
  await expectPage(page.getByText('Enter a number above 0')).toBeVisible();

  await page.getByRole('textbox', { name: 'IDR per creator on target' }).fill('60,000,000');
  await button(page, 'Save').click();
  await expect.poll(() => agent.call('getMyBonus')).toMatchObject({ currency: 'IDR', amount: '60000000' });
});
