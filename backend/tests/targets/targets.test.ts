import fc from 'fast-check';
import { expect, test } from 'vitest';
import writeExcelFile from 'write-excel-file/node';
import { rosterOf } from '../imports/exports';
import { freshServer } from '../support/fresh-server';
import { reading, seedAgency, seedCreators, signInAgain } from '../support/seed';

const [APRIL, MAY] = ['2027-04', '2027-05'];

async function setUp() {
  const server = await freshServer();
  const owner = await seedAgency(server, { owner: { displayName: 'Olga' } });
  const [ana, bo, cy, gone] = await seedCreators(server, owner, [
    { handle: 'ana', target: 100, readings: [reading('2027-03-31', 150_000), reading('2027-04-10', 10_000)] },
    { handle: 'bo', target: 200 },
    { handle: 'cy' },
    { handle: 'gone', target: 400, status: 'left' },
  ]);
  return { server, owner, ana, bo, cy, gone };
}

const edits = (month, ...targets) => ({
  body: {
    month,
    targets: targets.map(([creatorId, diamondsTarget, expected]) => ({
      creatorId,
      diamondsTarget,
      expected,
    })),
  },
});
const targetsOf = async (owner, month?) =>
  Object.fromEntries(
    Object.values(await rosterOf(owner, month)).flatMap(({ handle, target, carriedOver }) =>
      target === null ? [] : [[handle, carriedOver ? `${target} carried` : target]],
    ),
  );
const undo = (owner, { batchId }) => owner.call('undoTargets', { params: { id: batchId } });

test('targets are set and cleared, and pace follows at once', async () => {
  const { owner, ana, bo, cy } = await setUp();
  const saved = await owner.call('setTargets', edits(APRIL, [ana, 30_000], [bo, null], [cy, null]));
  expect(saved.changed).toBe(2);
  const roster = await rosterOf(owner);
  expect(roster.ana).toMatchObject({ target: 30_000, requiredDaily: 952, pace: 'on_pace' });
  expect(roster.bo).toMatchObject({ target: null, pace: 'no_target' });
  expect(await owner.call('setTargets', edits(APRIL, [ana, 30_000]))).toEqual({ changed: 0, batchId: null });
});

test('one bad entry changes nothing', async () => {
  const { owner, ana, bo } = await setUp();
  const tryWith = (entry, month = APRIL) => owner.outcome('setTargets', edits(month, [ana, 5], entry));
  for (const value of [0, -1, 1.5, '7', 1_000_000_001, undefined]) {
    expect(await tryWith([bo, value])).toBe('400 invalid_request');
  }
  expect(await tryWith([ana, 6])).toBe('400 invalid_request');
  expect(await tryWith(['nobody', 6])).toBe('404 not_found');
  expect(await tryWith([bo, 6], '2027-03')).toBe('409 month_closed');
  expect(await tryWith([bo, 6], '2028-05')).toBe('400 invalid_request');
  expect(await targetsOf(owner)).toEqual({ ana: 100, bo: 200, gone: 400 });
});

test('of edits based on the same value, one wins and the rest are told the current one', async () => {
  const { owner, ana, cy } = await setUp();
  const replies = await Promise.all(
    [1, 2, 3].map((value) => owner.send('setTargets', edits(APRIL, [ana, value, 100], [cy, value]))),
  );
  expect(replies.map(({ status }) => status).sort()).toEqual([200, 409, 409]);
  const targets = await targetsOf(owner);
  expect(targets.cy).toBe(targets.ana);
  expect(replies.find(({ status }) => status === 409).body).toMatchObject({
    error: 'stale_target',
    details: { current: [{ creatorId: ana, diamondsTarget: targets.ana }] },
  });
});

test('undo keeps what was edited since, and the history says who did what', async () => {
  const { owner, ana, bo, cy } = await setUp();
  const batch = await owner.call('setTargets', edits(APRIL, [ana, 1], [bo, 2], [cy, 3]));
  await owner.call('setTargets', edits(APRIL, [bo, 22]));
  expect(await undo(owner, batch)).toEqual({ restored: 2, kept: 1 });
  expect(await targetsOf(owner)).toEqual({ ana: 100, bo: 22, gone: 400 });
  expect((await undo(owner, batch)).restored).toBe(0);
  const stamp = { month: APRIL, by: 'Olga', at: '2027-04-10T12:00:00.000Z' };
  expect((await owner.call('listTargetChanges', { params: { id: ana } })).changes).toEqual([
    { ...stamp, cause: 'undo', from: 1, to: 100 },
    { ...stamp, cause: 'edit', from: 100, to: 1 },
  ]);
});

test('undoing any run of edits, last first, gives back the start', async () => {
  const { owner, ana, bo, cy } = await setUp();
  const state = async () => [
    await rosterOf(owner, APRIL),
    await rosterOf(owner, MAY),
    new Set((await owner.call('getTargetBaselines', { query: { month: MAY } })).baselines),
  ];
  const start = await state();
  const entries = fc.uniqueArray(fc.tuple(fc.constantFrom(ana, bo, cy), fc.constantFrom(null, 100, 7)), {
    selector: ([id]) => id,
  });
  await fc.assert(
    fc.asyncProperty(
      fc.array(fc.tuple(fc.constantFrom(APRIL, MAY), entries), { maxLength: 5 }),
      async (calls) => {
        const batches = [];
        for (const [month, list] of calls)
          batches.unshift(await owner.call('setTargets', edits(month, ...list)));
        for (const batch of batches) if (batch.batchId) await undo(owner, batch);
        expect(await state()).toEqual(start);
      },
    ),
    { numRuns: 20 },
  );
});

test('a new month carries over active creators, unless set or cleared ahead, and closes the old one', async () => {
  const { server, owner, ana, bo, cy } = await setUp();
  const april = await owner.call('setTargets', edits(APRIL, [cy, 300]));
  await owner.call('setTargets', edits(MAY, [bo, null], [cy, 333]));
  const { baselines } = await owner.call('getTargetBaselines', { query: { month: MAY } });
  expect(baselines.filter(({ willCarry }) => willCarry)).toEqual([
    { creatorId: ana, lastTarget: 100, lastResult: 30_000, estimated: true, willCarry: true },
  ]);

  server.clock.set('2027-05-01T00:00:00Z');
  expect(await targetsOf(owner)).toEqual({ ana: '100 carried', cy: 333 });
  expect(await owner.outcome('undoTargets', { params: { id: april.batchId } })).toBe('409 month_closed');
  const { changes } = await owner.call('listTargetChanges', { params: { id: ana } });
  expect(changes).toMatchObject([{ month: MAY, cause: 'carry_over', from: null, to: 100, by: null }]);

  await undo(owner, await owner.call('setTargets', edits(MAY, [ana, 5, 100])));
  expect((await targetsOf(owner)).ana).toBe('100 carried');
  server.clock.set('2027-08-15T00:00:00Z');
  const later = await signInAgain(server, owner);
  expect(await targetsOf(later)).toEqual({ ana: '100 carried', cy: '333 carried' });
  expect(await targetsOf(later, APRIL)).toEqual({ ana: 100, bo: 200, cy: 300, gone: 400 });
});

test('undoing targets set ahead, once their month has begun, gives the ones that would have carried over', async () => {
  const { server, owner, ana, bo, cy } = await setUp();
  const ahead = await owner.call('setTargets', edits(MAY, [ana, 5], [bo, null], [cy, 7]));
  server.clock.set('2027-05-01T00:00:00Z');
  await undo(owner, ahead);
  expect(await targetsOf(owner)).toEqual({ ana: '100 carried', bo: '200 carried' });
});

test('carry-over can be switched off', async () => {
  const { server, owner } = await setUp();
  const agency = await owner.call('updateTargetSettings', { body: { carryTargets: false } });
  expect(agency.carryTargets).toBe(false);
  server.clock.set('2027-05-01T00:00:00Z');
  expect(await targetsOf(owner)).toEqual({});
});

test('the tier ladder decides tiers, and has to rise from 0', async () => {
  const { owner } = await setUp();
  const save = (tierFloors) => owner.outcome('updateTargetSettings', { body: { tierFloors } });
  expect((await rosterOf(owner)).ana.tier).toBe('2');
  expect(await save([0, 10, 20, 150_000, 150_001])).toBe('200');
  expect((await rosterOf(owner)).ana.tier).toBe('4');
  for (const floors of [[], [5], [0, 9, 9]]) expect(await save(floors)).toBe('400 invalid_request');
});

test.each([
  ['en', 'ana\t30,000\r\nbo\t1,200,000\r\n'],
  ['en', 'ana\t30,000\nbo\t1,200,000'],
  ['en', 'ana,"30,000"\nbo,1200000'],
  ['tr', '@Ana;30.000\nBO;1.200.000'],
  ['fr', 'Objectifs de mai\n\nHandle\tTarget\nana\t30 000\nbo\t1 200 000'],
  ['ar', 'ana\t٣٠٠٠٠\nbo\t١٬٢٠٠٬٠٠٠'],
  ['en', 'ana 30,000\nbo 1,200,000'],
  ['fr', 'ana 30 000\nbo  1 200 000'],
])('pasted in %s: %j', async (locale, text) => {
  const { owner, ana, bo } = await setUp();
  expect(await owner.call('previewPastedTargets', { query: { locale }, body: { text } })).toEqual({
    targets: [
      { creatorId: ana, diamondsTarget: 30_000, expected: 100 },
      { creatorId: bo, diamondsTarget: 1_200_000, expected: 200 },
    ],
    problems: [],
  });
  expect((await targetsOf(owner)).ana).toBe(100);
});

test('pasted millions are not split at their commas', async () => {
  const { owner } = await setUp();
  const { targets } = await owner.call('previewPastedTargets', {
    body: { text: 'ana\t1,000,000\nbo\t2,500,000' },
  });
  expect(targets.map((edit) => edit.diamondsTarget)).toEqual([1_000_000, 2_500_000]);
});

test('the list may be on a later sheet', async () => {
  const { owner, bo } = await setUp();
  const bytes = await writeExcelFile([{ data: [['Made by', 'Olga']] }, { data: [['bo', 750]] }]).toBuffer();
  const preview = await owner.call('previewTargetFile', { files: [{ name: 'plan.xlsx', bytes }] });
  expect(preview).toEqual({ targets: [{ creatorId: bo, diamondsTarget: 750, expected: 200 }], problems: [] });
});

test('a list that cannot be used is refused with its cause', async () => {
  const { owner } = await setUp();
  const upload = (bytes) => owner.outcome('previewTargetFile', { files: [{ name: 'list.csv', bytes }] });
  expect(await upload('')).toBe('422 no_target_columns');
  expect(await upload('ana,30,000')).toBe('422 no_target_columns');
  expect(await upload(new Uint8Array([0xff, 0xfe, 0, 1]))).toBe('422 unreadable_file');
  expect(await upload('ana,1\n'.repeat(20_001))).toBe('413 too_large');
});
