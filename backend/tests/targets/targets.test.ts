import fc from 'fast-check';
import { expect, test } from 'vitest';
import { rosterOf } from '../imports/exports';
import { signInAgain } from '../support/seed';
import { APRIL, edits, MAY, setUp, targetsOf, undo } from './support';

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
  expect(await undo(owner, batch)).toMatchObject({ restored: 2, kept: 1 });
  expect(await targetsOf(owner)).toEqual({ ana: 100, bo: 22, gone: 400 });
  expect((await undo(owner, batch)).restored).toBe(0);
  const stamp = { month: APRIL, measure: 'diamonds', by: 'Olga', at: '2027-04-10T12:00:00.000Z' };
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
  expect(baselines.filter(({ willCarry }) => willCarry)).toMatchObject([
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

test('each measure is set, kept, carried over, undone and recorded by itself', async () => {
  const { server, owner, ana, bo } = await setUp();
  const put = (month, ...targets) => ({ body: { month, targets } });
  const shown = async (handle) => {
    const { target, daysTarget, hoursTarget } = (await rosterOf(owner))[handle];
    return [target, daysTarget, hoursTarget];
  };
  await owner.call(
    'setTargets',
    put(APRIL, ...[ana, bo].map((creatorId) => ({ creatorId, daysTarget: 8, hoursTarget: 20 }))),
  );
  const both = await owner.call(
    'setTargets',
    put(APRIL, { creatorId: ana, daysTarget: null, hoursTarget: 30 }),
  );
  expect([both.changed, await shown('ana')]).toEqual([1, [100, null, 30]]);
  for (const bad of [{ daysTarget: 32 }, { hoursTarget: 745 }, { hoursTarget: 7.5 }, { daysTarget: 0 }]) {
    expect(await owner.outcome('setTargets', put(APRIL, { creatorId: ana, ...bad }))).toBe(
      '400 invalid_request',
    );
  }
  const stale = put(APRIL, { creatorId: ana, hoursTarget: 40, expectedHours: 20 });
  expect(await owner.outcome('setTargets', stale)).toBe('409 stale_target');
  await owner.call('setTargets', put(APRIL, { creatorId: ana, hoursTarget: 40 }));
  await undo(owner, both);
  expect(await shown('ana')).toEqual([100, 8, 40]);
  const { changes } = await owner.call('listTargetChanges', { params: { id: ana } });
  expect(changes[0]).toMatchObject({ measure: 'days', cause: 'undo', from: null, to: 8, by: 'Olga' });

  await owner.call('setTargets', put(MAY, { creatorId: bo, daysTarget: 11, hoursTarget: null }));
  server.clock.set('2027-05-01T00:00:00Z');
  expect([await shown('ana'), await shown('bo')]).toEqual([
    [100, 8, 40],
    [200, 11, null],
  ]);
});

test('an undo can be undone, and undone again', async () => {
  const { owner, ana, cy } = await setUp();
  const undone = await undo(owner, await owner.call('setTargets', edits(APRIL, [ana, 1], [cy, 3])));
  const redone = await undo(owner, undone);
  expect(await targetsOf(owner)).toMatchObject({ ana: 1, cy: 3 });
  await undo(owner, redone);
  expect(await targetsOf(owner)).toEqual({ ana: 100, bo: 200, gone: 400 });
});

test("next month's target stays when it was set equal to the carried one", async () => {
  const { server, owner, ana } = await setUp();
  await owner.call('setTargets', edits(MAY, [ana, 100]));
  await owner.call('setTargets', edits(APRIL, [ana, 50]));
  server.clock.set('2027-05-01T00:00:00Z');
  expect((await targetsOf(owner)).ana).toBe(100);
});

test("changing a target does not send last month's results again", async () => {
  const { owner, ana } = await setUp();
  const etag = (await owner.send('getTargetBaselines')).headers.get('etag');
  await owner.call('setTargets', edits(APRIL, [ana, 5]));
  expect((await owner.send('getTargetBaselines', { headers: { 'if-none-match': etag } })).status).toBe(304);
});

test('carried days stop at the length of a shorter month', async () => {
  const { server, owner, ana } = await setUp();
  await owner.call('setTargets', { body: { month: MAY, targets: [{ creatorId: ana, daysTarget: 31 }] } });
  server.clock.set('2027-06-01T00:00:00Z');
  expect((await rosterOf(await signInAgain(server, owner))).ana.daysTarget).toBe(30);
});
