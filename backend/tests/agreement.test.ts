import { addDays, addMonths, monthOf, utcDay } from '@agency/core/calendar/dates';
import { isAhead, isProjecting, SHOWN_PACES } from '@agency/core/pace/display';
import { filterRoster, UNASSIGNED, viewsIn } from '@agency/core/roster/filter';
import { summaryOf } from '@agency/core/roster/summary';
import fc from 'fast-check';
import Papa from 'papaparse';
import { expect, test } from 'vitest';
import { rebuildStandings } from '../src/figures/standings';
import titles from '../src/reports/labels/en.json';
import { exportOf } from './imports/exports';
import { seedAgency, seedAgent, signInAgain } from './support/seed';
import { startTestServer } from './support/server';

const CREATORS = 4;
const COUNTED = ['quietDays', 'toKeepTier', 'toNextTier', 'daysTarget', 'hoursTarget'];
const each = (value) => fc.array(value, { minLength: CREATORS, maxLength: CREATORS });

/** Often the same from one upload to the next, as real totals are. */
const total = (most) => fc.oneof(fc.constant(most), fc.nat(most));
const row = fc.record({
  diamonds: total(140_000),
  minutes: fc.constantFrom(0, 0, 90, 600),
  days: fc.nat(9),
  joinedDaysAgo: fc.constantFrom(400, 400, 2, 9),
  group: fc.constantFrom('A', 'A', 'B'),
  lastMonth: fc.option(total(200_000), { freq: 2, nil: undefined }),
  quit: fc.integer({ min: 0, max: 9 }).map((value) => value === 9),
});
const upload = fc.record({
  kind: fc.constant('upload'),
  daysAgo: fc.constantFrom(0, 1, 1, 3, 12),
  rows: each(fc.option(row, { freq: 5 })),
});
const target = (max) => fc.option(fc.integer({ min: 1, max }));
const setTargets = fc.record({
  kind: fc.constant('setTargets'),
  monthsAhead: fc.constantFrom(0, 0, 1),
  targets: each(
    fc.record({ diamondsTarget: target(200_000), daysTarget: target(12), hoursTarget: target(20) }),
  ),
});
const assign = fc.record({ kind: fc.constant('assign'), to: each(fc.constantFrom(0, 1, null)) });
const wait = fc.record({ kind: fc.constant('wait'), days: fc.constantFrom(1, 4, 9, 31) });
const undo = fc.record({ kind: fc.constantFrom('undoImport', 'undoTargets') });
const anyHistory = fc
  .tuple(upload, fc.array(fc.oneof(upload, setTargets, assign, wait, undo), { minLength: 8, maxLength: 12 }))
  .map(([first, rest]) => [first, ...rest]);

const todayIn = ({ server }) => utcDay(server.clock().getTime());
const creatorIdsIn = async ({ owner }) =>
  (await owner.call('listCreators')).creators
    .sort((a, b) => a.handle.localeCompare(b.handle))
    .map(({ id }) => id);

const STEPS = {
  async upload(world, { daysAgo, rows }) {
    const listed = rows.flatMap((cells, id) =>
      cells
        ? {
            ...cells,
            id,
            handle: `creator${id}`,
            joined: addDays(todayIn(world), -daysAgo - cells.joinedDaysAgo),
            duration: `${cells.minutes}m`,
            status: cells.quit ? 'Quit' : '-',
          }
        : [],
    );
    if (listed.length === 0) return;
    const files = [exportOf(addDays(todayIn(world), -daysAgo), listed)];
    const { id } = await world.owner.call('previewImport', { files });
    world.importId = (await world.owner.call('applyImport', { params: { id } })).id;
  },
  async undoImport(world) {
    if (world.importId) await world.owner.call('undoImport', { params: { id: world.importId } });
    world.importId = null;
  },
  async setTargets(world, { monthsAhead, targets }) {
    const month = addMonths(monthOf(todayIn(world)), monthsAhead);
    const edits = (await creatorIdsIn(world)).map((creatorId, index) => ({
      creatorId,
      ...targets[index],
    }));
    world.batchId = (await world.owner.call('setTargets', { body: { month, targets: edits } })).batchId;
  },
  async undoTargets(world) {
    if (!world.batchId) return;
    const outcome = await world.owner.outcome('undoTargets', { params: { id: world.batchId } });
    // Undoing an import removes the creators it added, and with them their target changes.
    expect(['200', '409 month_closed', '404 not_found']).toContain(outcome);
    world.batchId = null;
  },
  async assign(world, { to }) {
    for (const [index, id] of (await creatorIdsIn(world)).entries()) {
      const agentId = world.agents[to[index]]?.membershipId ?? null;
      await world.owner.call('assignCreators', { body: { creatorIds: [id], agentId } });
    }
  },
  async wait(world, { days }) {
    world.server.clock.advance({ days });
    world.owner = await signInAgain(world.server, world.owner);
    world.agents = await Promise.all(world.agents.map((agent) => signInAgain(world.server, agent)));
  },
};

async function reportOf(person, month) {
  const { text } = await person.send('getCreatorsCsv', { query: { month, locale: 'en' } });
  const { data } = Papa.parse(text, { header: true, skipEmptyLines: true });
  const number = (cell) => (cell === '' ? null : Number(cell));
  return data.map((line) => ({
    handle: line.Handle,
    diamonds: number(line.Diamonds),
    target: number(line.Target),
    projected: number(line.Projected),
    requiredDaily: number(line['Required daily']),
    ...Object.fromEntries(COUNTED.map((field) => [field, number(line[titles.figures[field]])])),
  }));
}

/** Checks one person's list, details, overview and report against each other, and returns the overview. */
async function agreedOverview(person, agentId, month) {
  const query = { month };
  const roster = await person.call('listCreators', { query });
  const overview = await person.call('getOverview', { query });
  const report = await reportOf(person, month);

  expect(overview).toMatchObject(summaryOf(roster, agentId));
  expect(overview.curve.at(-1)).toBe(
    overview.totals[overview.totals.target ? 'targetedDiamonds' : 'diamonds'] ?? 0,
  );
  for (const view of viewsIn(roster))
    expect(filterRoster(roster.creators, { view }, roster)).toHaveLength(overview.views[view]);
  expect([overview.atRisk - overview.dormant, overview.dormant]).toEqual([
    overview.views.at_risk,
    overview.views.dormant,
  ]);
  for (const pace of SHOWN_PACES)
    expect(filterRoster(roster.creators, { pace }, roster)).toHaveLength(overview.paces[pace]);
  for (const { agentId: id, totals, atRisk, rankedUp } of overview.agents) {
    const creators = filterRoster(roster.creators, { agent: id ?? UNASSIGNED, viewsIn }, roster);
    expect(totals).toEqual(summaryOf({ ...roster, creators }, null).totals);
    expect(creators.filter((creator) => creator.atRisk)).toHaveLength(atRisk);
    expect(creators.filter((creator) => creator.rankedUp)).toHaveLength(rankedUp);
  }

  expect(report).toHaveLength(roster.creators.length + (roster.movedAway ? 1 : 0));
  for (const creator of roster.creators) {
    const params = { id: creator.id };
    const { handle, diamonds, projected } = creator;
    expect(await person.call('getCreator', { params, query })).toEqual(creator);
    const page = await person.call('getCreatorPage', { params, query });
    expect([page.creator, page.curve.at(-1)]).toEqual([creator, diamonds ?? 0]);
    const line = report.find((each) => each.handle === handle);
    if (isProjecting(creator, roster)) expect(line.projected).toBe(projected);
    // Ahead of a month, the report also has the targets that will be carried into it.
    for (const field of ['diamonds', 'target', 'requiredDaily', ...COUNTED])
      if (!isAhead(roster) || creator[field] !== null) expect(line[field], field).toBe(creator[field]);
  }
  return overview;
}

async function expectAgreement({ owner, agents }, month) {
  const { agents: rows } = await agreedOverview(owner, null, month);
  for (const agent of agents) {
    const { totals, rankedUp } = await agreedOverview(agent, agent.membershipId, month);
    const ownersRow = rows.find(({ agentId }) => agentId === agent.membershipId);
    expect(totals).toMatchObject(ownersRow?.totals ?? { creators: 0 });
    expect(rankedUp).toBe(ownersRow?.rankedUp ?? 0);
  }
}

function expectStandingsToEqualRebuild({ server, owner }) {
  return server.write(owner.agencyId, async (scope) => {
    const read = () =>
      scope.db
        .selectFrom('standings')
        .selectAll()
        .where('agencyId', '=', owner.agencyId)
        .orderBy('creatorId')
        .orderBy('month')
        .execute();
    const stored = await read();
    await rebuildStandings(scope);
    expect(stored).toEqual(await read());
  });
}

test('list, detail, overview and report agree, and standings equal a rebuild, after any history', async () => {
  await fc.assert(
    fc.asyncProperty(anyHistory, async (history) => {
      const server = await startTestServer({ now: '2027-04-26T12:00:00Z' });
      try {
        const owner = await seedAgency(server);
        const world = {
          server,
          owner,
          agents: [await seedAgent(server, owner), await seedAgent(server, owner)],
        };
        for (const [index, step] of history.entries()) {
          await STEPS[step.kind](world, step);
          const month = monthOf(todayIn(world));
          const isLast = index === history.length - 1;
          for (const offset of isLast ? [-1, 0, 1] : [-(index % 2)])
            await expectAgreement(world, addMonths(month, offset));
          await expectStandingsToEqualRebuild(world);
        }
      } finally {
        await server.close();
      }
    }),
    { numRuns: 8, endOnFailure: true },
  );
});
