import { monthsWith } from '@agency/core/imports/answers';
import { expect, test } from 'vitest';
import { diamondsOf, exportOf, importFiles, leaver, rosterOf, row } from './exports';
import { setUp } from './set-up';

const ana = row(1, 'ana', 1000);

test('last month’s figures find a nameless leaver, day after day', async () => {
  const { owner, load } = await setUp();
  await load('2027-04-04', [ana, row(2, 'bo', 200, { lastMonth: 7777 })]);
  for (const day of ['2027-04-05', '2027-04-06'])
    await load(day, [ana, leaver('', 250, { lastMonth: 7777 })]);
  expect(await rosterOf(owner)).toEqual({
    ana: expect.anything(),
    bo: expect.objectContaining({ status: 'left', diamonds: 250, figuresThrough: '2027-04-06' }),
  });
  expect(await diamondsOf(owner, '2027-03')).toBe(7777);
});

test.each([
  ['are zero', 0, []],
  ['fit two', 50, [row(3, 'cy', 900, { lastMonth: 50 })]],
])('when they %s the owner is asked, once', async (_, lastMonth, others) => {
  const { owner, load, preview, apply } = await setUp();
  await load('2027-04-04', [ana, row(2, 'bo', 200, { lastMonth }), ...others]);
  const before = await diamondsOf(owner);
  const rows = [ana, leaver('', 30, { lastMonth: 0 }), leaver('', 250, { lastMonth })];
  const asked = await preview('2027-04-05', rows);
  expect(asked.questions).toMatchObject([
    { creator: { handle: 'bo' }, diamonds: 200, assumed: null, rows: [{ row: 4, diamonds: 250 }] },
  ]);

  const answer = { creatorId: asked.questions[0].creator.id, row: asked.questions[0].rows[0].key };
  expect(monthsWith(asked, new Map([[answer.creatorId, answer.row]]))[0].after).toBe(before + 80);
  await apply(asked, { matches: [answer] });
  const next = await preview('2027-04-06', rows);
  expect(next.questions).toEqual([]);
  await apply(next);
  expect(await rosterOf(owner)).toMatchObject({
    bo: { status: 'left', diamonds: 250 },
    '': { diamonds: 30 },
  });
  expect(await diamondsOf(owner)).toBe(before + 80);
});

test('a row with exactly a missing creator’s totals is theirs, unless the owner says no', async () => {
  const { owner, load, preview, apply, undo } = await setUp();
  await load('2027-04-04', [ana, row(2, 'bo', 5000, { duration: '9h' })]);
  const rows = [ana, leaver('bo_new', 5000, { duration: '9h' })];
  const unanswered = await load('2027-04-05', rows);
  expect(await diamondsOf(owner)).toBe(6000);
  await undo(unanswered);

  const asked = await preview('2027-04-05', rows);
  const [{ creator, assumed, rows: options }] = asked.questions;
  expect(assumed).toBe(options[0].key);
  await apply(asked, { matches: [{ creatorId: creator.id, row: null }] });
  expect(await rosterOf(owner)).toMatchObject({ bo: { status: 'active' }, bo_new: { status: 'left' } });
});

test('the unnamed leaver gives up a row that the owner later puts a name to', async () => {
  const { owner, load, preview, apply } = await setUp();
  await load('2027-04-04', [ana, row(2, 'bo', 200)]);
  await load('2027-04-05', [ana, leaver('', 250)]);
  const again = await preview('2027-04-05', [ana, leaver('', 250)]);
  const [{ creator, rows }] = again.questions;
  await apply(again, { matches: [{ creatorId: creator.id, row: rows[0].key }] });
  expect(await diamondsOf(owner)).toBe(1250);
});

test('nameless rows add up across the files of groups, but not across two exports of one', async () => {
  const { owner } = await setUp();
  const north = exportOf('2027-04-05', [ana, leaver('', 10)], 'north.csv');
  await importFiles(
    owner,
    north,
    north,
    exportOf('2027-04-05', [row(2, 'bo', 0), leaver('', 5)], 'south.csv'),
  );
  expect(await diamondsOf(owner)).toBe(1015);
});

test('nameless rows give last month diamonds only where its own files cannot have', async () => {
  const april = [row(1, 'ana', 1, { lastMonth: 1000 }), leaver('', 0, { lastMonth: 300 })];
  const fresh = await setUp();
  await fresh.load('2027-04-05', april);
  expect(await diamondsOf(fresh.owner, '2027-03')).toBe(1300);

  const { owner, load } = await setUp();
  await load('2027-03-30', [ana, row(2, 'bo', 290), leaver('', 5000)]);
  await load('2027-04-05', april);
  expect(await diamondsOf(owner, '2027-03')).toBe(6290);
});

test('a creator with no name goes by their ID until a row names them', async () => {
  const { owner, load } = await setUp();
  await load('2027-04-04', [row(1, '', 5)]);
  expect((await rosterOf(owner))[''].displayName).toBe('ID 7100000000000000011');
  await load('2027-04-05', [ana]);
  expect(Object.values(await rosterOf(owner))).toMatchObject([{ handle: 'ana', displayName: 'ana' }]);
});

test('a leaver’s handle can already be someone else’s', async () => {
  const { owner, load } = await setUp();
  await load('2027-04-04', [ana]);
  await load('2027-04-05', [leaver('ana', 1100), row(2, 'ana', 7)]);
  expect(await diamondsOf(owner)).toBe(1107);
});

test('nobody is asked about a nameless row that was there before they went missing', async () => {
  const { load, preview } = await setUp();
  await load('2027-04-04', [ana, row(2, 'bo', 200), leaver('', 900)]);
  expect((await preview('2027-04-05', [ana, leaver('', 900)])).questions).toEqual([]);
  const asked = await preview('2027-04-05', [ana, leaver('', 900), leaver('', 250)]);
  expect(asked.questions).toMatchObject([{ rows: [{ diamonds: 250 }] }]);
});

test.each([
  ['a single day', '2027-04-02 ~ 2027-04-02', 70],
  ['the month so far', '2027-04-02', 140],
])('%s, exported again after someone has left, does not count them twice', async (_, period, diamonds) => {
  const { owner, load } = await setUp();
  const idle = row(1, 'ana', 0);
  for (const day of ['01', '02', '03'])
    await load(`2027-04-${day} ~ 2027-04-${day}`, [idle, row(2, 'bo', 70)]);
  await load(period, [idle, leaver('', diamonds)]);
  expect(await diamondsOf(owner)).toBe(210);
});
