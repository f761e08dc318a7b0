import { expect, test } from 'vitest';
import { reading, seedReadings } from '../support/seed';
import { about, percent, ruleFor, twoAgents } from './two-agents';

const perCreator = (value) => ({ type: 'per_creator_on_target', value });
const APRIL = { query: { month: '2027-04' } };

test('without a rule nothing is projected, and a rule can be cleared', async () => {
  const { owner, ana } = await twoAgents();
  const notSet = { rule: null, amount: null, currency: 'GBP' };
  expect(await ana.call('getMyBonus')).toMatchObject(notSet);
  await owner.call('setBonusRule', ruleFor(ana, percent('5')));
  await owner.call('setBonusRule', ruleFor(ana, null));
  expect(await ana.call('getMyBonus')).toMatchObject(notSet);
});

test('the agent, the owner and Team see one amount, made from the displayed projections', async () => {
  const { owner, ana, ben } = await twoAgents();
  await owner.call('setBonusRule', ruleFor(ana, percent('0.5', 6_000)));

  const mine = await ana.call('getMyBonus');

  expect(mine).toMatchObject({ projected: 36_333, counted: 30_333, amount: '151.67', amountAtClose: null });
  expect(mine.rows).toMatchObject([
    { handle: 'a2', projected: 33_333, amount: '139.15' },
    { handle: 'a1', projected: 3_000, amount: '12.52' },
  ]);
  expect(await owner.call('getAgentBonus', about(ana))).toEqual(mine);
  const { agents } = await owner.call('listAgents');
  expect(mine).toMatchObject(agents.find(({ id }) => id === ana.membershipId).bonus);
  expect((await ben.call('getMyBonus')).rule).toBeNull();
});

test("while a day is running, the amount at last night's close is given too", async () => {
  const { server, owner, ana, a1 } = await twoAgents();
  await owner.call('setBonusRule', ruleFor(ana, perCreator('40')));
  await owner.call('setTargets', {
    body: { month: '2027-04', targets: [{ creatorId: a1, diamondsTarget: 3_000 }] },
  });
  await seedReadings(server, owner, { [a1]: [reading('2027-04-10', 900)] });
  expect(await ana.call('getMyBonus')).toMatchObject({ counted: 0, amount: '0.00', amountAtClose: '40.00' });
});

test('a past month keeps its rule, currency and creators, and hides those who moved', async () => {
  const { server, owner, ana, ben, a2, assign } = await twoAgents();
  await owner.call('setBonusRule', ruleFor(ana, percent('1')));
  server.clock.set('2027-05-02T12:00:00Z');
  expect(await ana.call('getMyBonus')).toMatchObject({ rule: { value: '1' }, amount: null });

  await owner.call('updateAgency', { body: { currency: 'JPY' } });
  await owner.call('setBonusRule', ruleFor(ana, perCreator('500')));
  expect(await ana.call('getMyBonus')).toMatchObject({ currency: 'JPY', minorDigits: 0 });
  await assign([a2], ben);

  expect(await ana.call('getMyBonus', APRIL)).toMatchObject({
    rule: { value: '1' },
    currency: 'GBP',
    amount: '363.33',
    rows: [{ handle: 'a1', amount: '30.00' }],
    movedAway: { creators: 1, projected: 33_333, amount: '333.33' },
  });
  expect((await ben.call('getMyBonus', APRIL)).rows).toMatchObject([{ handle: 'b1' }]);
  expect((await owner.call('getAgentBonus', { ...about(ana), ...APRIL })).rows).toHaveLength(2);
});

test('a rule that cannot be meant is refused', async () => {
  const { owner, ana } = await twoAgents();
  const bad = ['0', '-1', '1e3', '1,5', '', '0.0000001', '1000000001'].map((value) => percent(value));
  for (const rule of [...bad, percent('5', -1), perCreator('1.005'), { ...perCreator('1'), threshold: 5 }]) {
    expect(await owner.outcome('setBonusRule', ruleFor(ana, rule)), JSON.stringify(rule)).toBe(
      '400 invalid_request',
    );
  }
});

test('a change of currency takes the new amounts with it, and never relabels an old one', async () => {
  const { owner, ana, ben } = await twoAgents();
  await owner.call('setAllBonusRules', { body: { rule: perCreator('3000') } });
  const toYen = (value) => ({
    body: { currency: 'JPY', bonusValues: [{ agentId: ana.membershipId, value }] },
  });

  expect(await owner.outcome('updateAgency', toYen('0.5'))).toBe('400 invalid_request');
  expect((await owner.call('getAgency')).currency).toBe('GBP');
  await owner.call('updateAgency', toYen('570000'));

  expect(await ana.call('getMyBonus')).toMatchObject({ currency: 'JPY', amount: '570000' });
  expect(await ben.call('getMyBonus')).toMatchObject({ currency: 'GBP', rule: { value: '3000' } });
});

test('rule changes are logged, and a rule does not come back with a returning agent', async () => {
  const { owner, ana } = await twoAgents();
  for (const value of ['1', '1', '2']) await owner.call('setBonusRule', ruleFor(ana, percent(value)));
  await ana.call('leaveAgency');
  await ana.call('joinAgency', { body: { code: owner.inviteCode } });

  expect((await ana.call('getMyBonus')).rule).toBeNull();
  const { entries } = await owner.call('listActivity', { query: { topic: 'bonus' } });
  expect(entries.map(({ details }) => [details.oldRule?.value, details.newRule?.value])).toEqual([
    ['2', undefined],
    ['1', '2'],
    [undefined, '1'],
  ]);
});

test('an edit of a rule or of the agency is refused when it would overwrite one unseen', async () => {
  const { owner, ana } = await twoAgents();
  const firstRule = (value) =>
    owner.outcome('setBonusRule', { ...about(ana), body: { rule: percent(value), was: { rule: null } } });
  const rename = (name) => owner.outcome('updateAgency', { body: { name, was: { name: 'Test Agency' } } });
  await owner.call('updateAgency', { body: { timeZone: 'Europe/Paris', currency: 'EUR' } });
  expect([await firstRule('1'), await firstRule('2')]).toEqual(['200', '409 edit_conflict']);
  expect([await rename('One'), await rename('Two')]).toEqual(['200', '409 edit_conflict']);
  expect(await owner.call('getAgency')).toMatchObject({
    name: 'One',
    timeZone: 'Europe/Paris',
    currency: 'EUR',
  });
});

test('a creator whom the export no longer lists counts with what they earned, in a month that turns final', async () => {
  const { server, owner, ana, a1 } = await twoAgents();
  await owner.call('setBonusRule', ruleFor(ana, percent('1')));
  server.clock.set('2027-04-26T12:00:00Z');
  await seedReadings(server, owner, { [a1]: [reading('2027-04-25', 2_500)] });
  expect(await ana.call('getMyBonus')).toMatchObject({ projected: 13_000, amount: '130.00', final: false });

  server.clock.set('2027-05-01T12:00:00Z');
  expect((await ana.call('getMyBonus', APRIL)).final).toBe(false);
  await seedReadings(server, owner, { [a1]: [reading('2027-04-30', 2_600)] });
  expect(await ana.call('getMyBonus', APRIL)).toMatchObject({ amount: '126.00', final: true });
});
