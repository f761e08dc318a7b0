import { addMonths, dayOfMonth } from '@agency/core/calendar/dates';
import { tableRows } from '@agency/core/targets/table';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { freshServer } from '../support/fresh-server';
import { reading, seedAgency, seedAgent, seedCreators, seedReadings, signInAgain } from '../support/seed';
import { csv } from './support';

const yesOrNo = (answer) => (answer ? 'Yes' : 'No');

/** Each column of the report, from a creator as the API gives them. */
const COLUMNS = {
  Diamonds: (creator) => creator.diamonds,
  Target: (creator) => creator.target,
  'Required daily': (creator) => creator.requiredDaily,
  'At risk': (creator) => yesOrNo(creator.atRisk),
  'Days without LIVE': (creator) => creator.quietDays,
  'Chance (%)': ({ chance }) => chance && Math.round(chance * 1000) / 10,
  'To keep tier': (creator) => creator.toKeepTier,
  'To next tier': (creator) => creator.toNextTier,
  'Ranked up': (creator) => yesOrNo(creator.rankedUp),
  'Days target': (creator) => creator.daysTarget,
  'Hours target': (creator) => creator.hoursTarget,
  'Not in the export since': (creator) => creator.unlistedSince,
};

const VERDICTS = {
  reached: 'Reached',
  possible: 'Still possible',
  out_of_reach: 'Out of reach',
  on_pace: 'On pace',
  behind: 'Behind',
  at_risk: 'At risk',
  missed: 'Missed',
  too_early: 'Too early to tell',
  no_figures: 'No figures yet',
};

function verdict(pace, isPast) {
  if (!(pace in VERDICTS)) return '';
  if (!isPast || pace === 'reached') return VERDICTS[pace];
  return ['missed', 'out_of_reach'].includes(pace) ? 'Missed' : 'Awaiting final figures';
}

/** Next month as the owner's table of targets shows it. */
async function tableOf(owner, roster) {
  const query = { month: roster.month };
  const { baselines } = await owner.call('getTargetBaselines', { query });
  const { cleared } = await owner.call('listClearedTargets', { query });
  return tableRows(roster.creators, baselines, roster, {
    ...query,
    cleared,
    carries: true,
    standingRule: {},
    tierFloors: [0],
  });
}

async function expectAgreement(owner, caller, month, open) {
  const query = { month };
  const roster = await caller.call('listCreators', { query });
  const creators = month > open ? await tableOf(owner, roster) : roster.creators;
  const rows = await csv(caller, 'getCreatorsCsv', query);
  expect(rows.filter((row) => row.Handle)).toHaveLength(creators.length);
  for (const creator of creators) {
    expect(rows.find((row) => row.Handle === creator.handle)).toMatchObject({
      ...Object.fromEntries(Object.entries(COLUMNS).map(([title, of]) => [title, String(of(creator) ?? '')])),
      'Days pace': verdict(creator.daysPace, month < open),
      'Hours pace': verdict(creator.hoursPace, month < open),
    });
  }
  for (const listed of roster.creators.slice(0, 1)) {
    expect(await caller.call('getCreator', { params: { id: listed.id }, query })).toEqual(listed);
  }

  const sum = (lines, key) => lines.reduce((total, line) => total + Number(line[key]), 0);
  const { totals, goal, rankedUp, atRisk, dormant, reached } = await caller.call('getOverview', { query });
  const target = month > open ? sum(creators, 'target') : (totals.target ?? 0);
  const groups = await csv(caller, 'getAgentsCsv', query);
  for (const lines of [rows.filter((row) => row.Agent), groups.filter((row) => row.Agent !== 'Total')]) {
    expect([sum(lines, 'Diamonds'), sum(lines, 'Target')]).toEqual([totals.diamonds ?? 0, target]);
  }
  const whole = groups.slice(-1);
  expect(
    ['Goal', 'Rank-ups', 'At risk', 'Dormant', 'Reached their target'].map((title) => sum(whole, title)),
  ).toEqual([goal ?? 0, rankedUp, atRisk - dormant, dormant, reached]);
  expect(await caller.call('getMonthResult', { query })).toMatchObject({
    totals,
    goal,
    tally: { rankUps: rankedUp, diamonds: { reached } },
  });
}

test('list, detail, overview and reports agree on last, this and next month, whatever happens', async () => {
  const server = await freshServer();
  const first = await seedAgency(server);
  const agents = [await seedAgent(server, first), await seedAgent(server, first)];
  const ids = await seedCreators(
    server,
    first,
    ['ana', 'bo', 'cy', 'di'].map((handle, index) => ({ handle, agent: agents[index % 3], target: 50_000 })),
  );
  const upTo = (max) => fc.option(fc.integer({ min: 1, max }));
  const step = fc.record({
    days: fc.constantFrom(0, 1, 12),
    creatorId: fc.constantFrom(...ids),
    diamonds: fc.nat(250_000),
    targets: fc.record({ diamondsTarget: upTo(250_000), daysTarget: upTo(31), hoursTarget: upTo(80) }),
    diamondsGoal: upTo(500_000),
    ahead: fc.constantFrom(0, 0, 1),
    agentId: fc.constantFrom(...agents.map(({ membershipId }) => membershipId), null),
  });
  for (const { days, creatorId, diamonds, targets, diamondsGoal, ahead, agentId } of fc.sample(step, 16)) {
    server.clock.advance({ days });
    const [owner, agent] = [await signInAgain(server, first), await signInAgain(server, agents[0])];
    const { today, month: open } = await owner.call('listCreators');
    const liveDays = diamonds % (dayOfMonth(today) + 1);
    await seedReadings(server, owner, {
      [creatorId]: [reading(today, diamonds, { liveDays, liveMinutes: liveDays * 100 })],
    });
    const month = addMonths(open, ahead);
    await owner.call('setTargets', { body: { month, targets: [{ creatorId, ...targets }] } });
    await owner.call('setGoal', { body: { month, agentId, diamondsGoal } });
    await owner.call('assignCreators', { body: { creatorIds: [creatorId], agentId } });
    for (const caller of [owner, agent]) {
      for (const offset of [-1, 0, 1]) await expectAgreement(owner, caller, addMonths(open, offset), open);
    }
  }
});
