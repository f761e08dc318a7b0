import { expect, test } from 'vitest';
import { exportOf, importFiles, leaver, rosterOf, row } from '../imports/exports';
import { freshServer } from '../support/fresh-server';
import { seedAgency, seedCreators, signInAgain } from '../support/seed';
import { APRIL, csv, edits, MAY, targetsOf, undo } from './support';

const RULE = { kind: 'last_result', percent: '10', step: 100, above: 1000, joiners: 5000 };

/** By the 20th of April, ana is heading for 30,000, bo for 15,000 and tiny for 900. */
async function setUp(standingRule = {}) {
  const server = await freshServer({ now: '2027-04-21T09:00:00Z' });
  const owner = await seedAgency(server);
  const old = { joined: '2025-01-01 10:00:00 (UTC+0)', lastMonth: 7 };
  await importFiles(
    owner,
    exportOf('2027-04-20', [row(1, 'ana', 20_000, old), row(2, 'bo', 10_000, old), row(3, 'tiny', 600, old)]),
  );
  const { ana, bo, tiny } = await rosterOf(owner);
  await owner.call('setTargets', edits(APRIL, [ana.id, 120_000], [bo.id, 180_000]));
  await owner.call('updateTargetSettings', { body: { standingRule } });
  return { server, owner, ana: ana.id, bo: bo.id, tiny: tiny.id };
}

/** The first file of May, whose "last month" column makes April final. */
const finalApril = (owner, [ana, bo, tiny], ...more) =>
  importFiles(
    owner,
    exportOf('2027-05-01', [
      row(1, 'ana', 1, { lastMonth: ana }),
      row(2, 'bo', 1, { lastMonth: bo }),
      row(3, 'tiny', 1, { lastMonth: tiny }),
      ...more,
    ]),
  );
const joiner = row(4, 'joiner', 1, { joined: '2027-05-01 10:00:00 (UTC+0)', lastMonth: 0 });
const undoImport = (owner, { id }) => owner.call('undoImport', { params: { id } });

test('a standing rule replaces carry-over, and is worked out once more when last month is final', async () => {
  const { server, owner, ana, bo } = await setUp({ diamonds: RULE });
  await owner.call('setTargets', { body: { month: APRIL, targets: [{ creatorId: ana, daysTarget: 8 }] } });
  const coming = await csv(owner, 'getCreatorsCsv', { month: MAY });
  expect(coming.map((line) => line.Target)).toEqual(['33000', '16500', '']);

  server.clock.set('2027-05-02T09:00:00Z');
  expect(await targetsOf(owner)).toEqual({ ana: 33_000, bo: 16_500 });
  expect((await rosterOf(owner)).ana.daysTarget).toBe(8);
  const edit = await owner.call('setTargets', edits(MAY, [bo, 777]));
  await importFiles(
    owner,
    exportOf('2027-04-25', [row(1, 'ana', 35_000), row(2, 'bo', 10_000), row(3, 'tiny', 600)]),
  );
  const provisional = { ana: 33_000, bo: 777 };
  expect(await targetsOf(owner)).toEqual(provisional);

  const wrong = await finalApril(owner, [90_000, 20_000, 9000], joiner);
  await undoImport(owner, wrong);
  expect([await targetsOf(owner), Object.keys(await rosterOf(owner)).length]).toEqual([provisional, 3]);

  await finalApril(owner, [40_000, 20_000, 2000], joiner);
  const settled = { ana: 44_000, bo: 777, tiny: 2200, joiner: 5000 };
  expect(await targetsOf(owner)).toEqual(settled);
  const { changes } = await owner.call('listTargetChanges', { params: { id: ana } });
  expect(changes[0]).toMatchObject({ cause: 'standing_rule', from: 33_000, to: 44_000, by: null });

  server.clock.advance({ hours: 1 });
  await finalApril(owner, [41_000, 20_000, 2000], joiner);
  expect(await targetsOf(owner)).toEqual(settled);
  await undo(owner, edit);
  expect((await targetsOf(owner)).bo).toBe(22_000);
  expect(await targetsOf(owner, APRIL)).toEqual({ ana: 120_000, bo: 180_000 });
});

test("what was set or cleared ahead wins over the rule, and a rule saved later leaves this month's alone", async () => {
  const { server, owner, bo, tiny } = await setUp({ diamonds: RULE, hours: { kind: 'fixed', amount: 20 } });
  await owner.call('setTargets', edits(MAY, [bo, null], [tiny, 50]));
  server.clock.set('2027-05-02T09:00:00Z');
  await owner.call('updateTargetSettings', {
    body: { standingRule: { diamonds: { kind: 'fixed', amount: 9 } } },
  });
  await finalApril(owner, [40_000, 20_000, 2000]);
  expect(await targetsOf(owner)).toEqual({ ana: 44_000, tiny: 50 });
  expect((await rosterOf(owner)).bo.hoursTarget).toBe(20);
});

test('a rule saved in the course of a month gives its default to joiners alone', async () => {
  const { server, owner } = await setUp();
  server.clock.set('2027-05-02T09:00:00Z');
  await finalApril(owner, [40_000, 20_000, 2000], joiner);
  await owner.call('updateTargetSettings', { body: { standingRule: { diamonds: RULE } } });
  expect(await targetsOf(owner)).toEqual({ ana: '120000 carried', bo: '180000 carried', joiner: 5000 });
  const unseen = { standingRule: {}, was: { standingRule: {} } };
  expect(await owner.outcome('updateTargetSettings', { body: unseen })).toBe('409 edit_conflict');
});

test.each(['2027-05-02', '2027-07-02'])(
  'undoing on %s an import that made a leaver restores their carry-over',
  async (day) => {
    const { server, owner } = await setUp();
    server.clock.advance({ days: 1 });
    const wrong = await importFiles(
      owner,
      exportOf('2027-04-21', [row(1, 'ana', 20_000), leaver('bo', 10_000), row(3, 'tiny', 600)]),
    );
    server.clock.set(`${day}T09:00:00Z`);
    const later = await signInAgain(server, owner);
    expect(await targetsOf(later)).toEqual({ ana: '120000 carried' });
    await undoImport(later, wrong);
    expect(await targetsOf(later)).toEqual({ ana: '120000 carried', bo: '180000 carried' });
  },
);

test('undoing an import that brought a leaver back takes back the carry-over that this gave them', async () => {
  const { server, owner } = await setUp();
  server.clock.advance({ days: 1 });
  await importFiles(owner, exportOf('2027-04-21', [row(1, 'ana', 20_000), leaver('bo', 10_000)]));
  server.clock.advance({ days: 1 });
  const wrong = await importFiles(
    owner,
    exportOf('2027-04-22', [row(1, 'ana', 20_000), row(2, 'bo', 10_000)]),
  );
  server.clock.set('2027-05-02T09:00:00Z');
  expect((await targetsOf(owner)).bo).toBe('180000 carried');
  await undoImport(owner, wrong);
  expect(await targetsOf(owner)).toEqual({ ana: '120000 carried' });
});

test.each([
  ['carry-over', {}, '60000 carried'],
  ['a standing rule', { diamonds: { kind: 'last_target', percent: '50', step: 100 } }, 90_000],
])(
  'reopening a month drops the targets of %s, and keeps those of the owner as set ahead',
  async (_, rule, again) => {
    const { server, owner, ana, bo, tiny } = await setUp(rule);
    server.clock.set('2027-05-02T09:00:00Z');
    await owner.call('setTargets', edits(MAY, [tiny, 50]));
    const edit = await owner.call('setTargets', edits(MAY, [bo, 777]));
    server.clock.set('2027-04-21T10:00:00Z');
    await owner.call('setTargets', edits(APRIL, [ana, 60_000], [bo, 60_000]));
    expect(await targetsOf(owner, MAY)).toEqual({ bo: 777, tiny: 50 });
    const { changes } = await owner.call('listTargetChanges', { params: { id: ana } });
    expect(changes.map(({ month }) => month)).toEqual([APRIL, APRIL]);

    await undo(owner, edit);
    server.clock.set('2027-05-01T00:00:00Z');
    expect(await targetsOf(owner)).toEqual({ ana: again, bo: again, tiny: 50 });
  },
);

test('merging two records keeps the targets and history of both, in closed months too', async () => {
  const { server, owner, ana } = await setUp();
  const [twin] = await seedCreators(server, owner, [{ handle: 'ana.again' }]);
  await owner.call('setTargets', { body: { month: APRIL, targets: [{ creatorId: twin, daysTarget: 8 }] } });
  await owner.call('setTargets', edits(MAY, [twin, 50]));
  server.clock.set('2027-05-02T09:00:00Z');
  await owner.call('mergeCreators', { params: { id: twin }, body: { otherId: ana } });
  const inMonth = (month) => owner.call('getCreator', { params: { id: twin }, query: { month } });
  expect(await inMonth(APRIL)).toMatchObject({ target: 120_000, daysTarget: 8 });
  expect(await inMonth(MAY)).toMatchObject({ target: 50, daysTarget: 8 });
  expect((await owner.call('listTargetChanges', { params: { id: twin } })).changes).toHaveLength(5);
});

test('a month that began without a rule is not given one by being reopened', async () => {
  const { server, owner } = await setUp({ diamonds: { kind: 'fixed', amount: 9 } });
  server.clock.set('2027-05-02T09:00:00Z');
  expect((await targetsOf(owner)).tiny).toBe(9);
  server.clock.set('2027-04-22T10:00:00Z');
  await importFiles(owner, exportOf('2027-04-21', [row(3, 'tiny', 700)]));
  expect(await targetsOf(owner)).toEqual({ ana: 120_000, bo: 180_000 });
});
