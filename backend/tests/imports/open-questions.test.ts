import fc from 'fast-check';
import { expect, test } from 'vitest';
import { clientFor } from '../support/client';
import { freshServer } from '../support/fresh-server';
import { seedAgency, seedDeputy } from '../support/seed';
import { diamondsOf, exportOf, importFiles, leaver, rosterOf, row } from './exports';
import { setUp } from './set-up';

const ana = row(1, 'ana', 1000);
const bo = row(2, 'bo', 200);

const questionsOf = async (owner) => (await owner.call('listImports')).questions;
const answer = (owner, ...pairs) =>
  owner.outcome('answerQuestions', {
    body: {
      matches: pairs.map(([{ creator }, chosen]) => ({ creatorId: creator.id, row: chosen?.key ?? null })),
    },
  });

const SENDERS = {
  'the owner, unanswered': async ({ owner }) => importFiles.bind(null, owner),
  'a deputy': async ({ server, owner }) => importFiles.bind(null, await seedDeputy(server, owner)),
  async 'the upload key'({ server, owner }) {
    const script = clientFor(server, { token: (await owner.call('createUploadKey')).key });
    return (file) => script.call('importWithKey', { files: [file] });
  },
};

test.each(Object.keys(SENDERS).flatMap((sender) => ['', 'bo_new'].map((handle) => [sender, handle])))(
  'after files from %s, the owner says that the leaver "%s" is one who went missing',
  async (sender, handle) => {
    const world = await setUp();
    const { owner, load } = world;
    const send = await SENDERS[sender](world);
    await load('2027-04-03', [ana, bo]);
    const rows = [ana, leaver('', 30), leaver(handle, 250, { duration: '2h' })];
    for (const day of ['2027-04-04', '2027-04-05']) await send(exportOf(day, rows));
    expect((await owner.call('getFigureSources')).openQuestions).toBe(1);
    const [asked] = await questionsOf(owner);
    expect(asked).toMatchObject({
      creator: { handle: 'bo' },
      diamonds: 200,
      rows: [{ handle, diamonds: 250 }],
    });

    const tap = () => answer(owner, [asked, asked.rows[0]]);
    expect([await tap(), await tap()]).toEqual(['200', '200']);
    const page = { params: { id: asked.creator.id } };
    expect(await owner.call('getCreator', page)).toMatchObject({
      status: 'left',
      diamonds: 250,
      liveMinutes: 120,
    });
    expect(await diamondsOf(owner)).toBe(1280);
    await send(exportOf('2027-04-06', rows));
    expect(await diamondsOf(owner)).toBe(1280);
    expect((await owner.call('getFigureSources')).openQuestions).toBe(0);
  },
);

test.each(['', 'bo_new'])('undoing the import takes back the answer about "%s"', async (handle) => {
  const { owner, load, undo } = await setUp();
  await load('2027-04-03', [ana, bo]);
  const before = await rosterOf(owner);
  const asking = await load('2027-04-04', [ana, leaver(handle, 250)]);
  const [asked] = await questionsOf(owner);
  await answer(owner, [asked, asked.rows[0]]);
  await undo(asking);
  expect(await rosterOf(owner)).toEqual(before);
});

test('a question closes when its import is undone, or for as long as the creator is listed again', async () => {
  const { owner, load, undo } = await setUp();
  await load('2027-04-03', [ana, bo]);
  await undo(await load('2027-04-04', [ana, leaver('', 250)]));
  expect(await questionsOf(owner)).toEqual([]);
  await load('2027-04-04', [ana, leaver('', 250)]);
  expect(await questionsOf(owner)).toHaveLength(1);
  const listing = await load('2027-04-05', [ana, bo, leaver('', 250)]);
  expect(await questionsOf(owner)).toEqual([]);
  await undo(listing);
  const [asked] = await questionsOf(owner);
  await answer(owner, [asked, asked.rows[0]]);
  expect(await diamondsOf(owner)).toBe(1250);
});

test('"no row is theirs" holds when the same file comes again, whether said in the preview or later', async () => {
  const { owner, load, preview, apply } = await setUp();
  await load('2027-04-03', [ana, bo, row(3, 'cy', 100)]);
  const rows = [ana, leaver('', 250)];
  const first = await preview('2027-04-04', rows);
  await apply(first, { matches: [{ creatorId: first.questions[0].creator.id, row: null }] });
  const open = await questionsOf(owner);
  expect(open).toMatchObject([{ creator: { handle: 'cy' } }]);
  await answer(owner, [open[0], null]);
  await load('2027-04-04', rows);
  expect(await questionsOf(owner)).toEqual([]);
  expect(await diamondsOf(owner)).toBe(1550);
});

test('an answer in a later preview closes the open question too', async () => {
  const { owner, load, preview, apply } = await setUp();
  await load('2027-04-03', [ana, bo]);
  await load('2027-04-04', [ana, leaver('', 250)]);
  const again = await preview('2027-04-04', [ana, leaver('', 250)]);
  await apply(again, { matches: [{ creatorId: again.questions[0].creator.id, row: null }] });
  expect(await questionsOf(owner)).toEqual([]);
});

test('a backfill can be answered about someone who arrives in its second month', async () => {
  const { owner, apply } = await setUp();
  const files = [
    exportOf('2027-03-31', [ana]),
    exportOf('2027-04-03', [ana, bo, row(3, 'cy', 100)]),
    exportOf('2027-04-04', [ana, leaver('', 250)]),
  ];
  const asked = await owner.call('previewImport', { files });
  await apply(asked, { matches: [{ creatorId: asked.questions[0].creator.id, row: null }] });
  expect(await questionsOf(owner)).toMatchObject([{ creator: { handle: 'cy' } }]);
});

test.each(['', 'gone'])('the row of "%s" goes to one creator only', async (handle) => {
  const { owner, load } = await setUp();
  await load('2027-04-03', [ana, bo, row(3, 'cy', 100)]);
  await load('2027-04-04', [ana, leaver(handle, 250), leaver('', 400)]);
  const [first, second] = await questionsOf(owner);
  const [theRow] = first.rows;
  expect(await answer(owner, [first, theRow], [second, theRow])).toBe('409 row_taken');
  expect(await diamondsOf(owner)).toBe(1950);
  await answer(owner, [first, theRow]);
  expect(await answer(owner, [second, theRow])).toBe('409 row_taken');
  expect(await questionsOf(owner)).toMatchObject([{ creator: { handle: 'cy' }, rows: [{ diamonds: 400 }] }]);
  expect(await diamondsOf(owner)).toBe(1750);
});

test('nothing stays open where no diamonds count twice', async () => {
  const { owner, load } = await setUp();
  await load('2027-04-01 ~ 2027-04-01', [ana, bo]);
  await load('2027-04-02 ~ 2027-04-02', [ana, leaver('', 250)]);
  expect(await questionsOf(owner)).toEqual([]);
});

test('whoever leaves whenever, true answers after the last file give the true total', async () => {
  const server = await freshServer();
  const DAYS = 4;
  const person = fc.record({
    leavesOn: fc.integer({ min: 2, max: DAYS + 1 }),
    earnsLast: fc.boolean(),
    fate: fc.constantFrom('nameless', 'renamed', 'vanishes'),
  });
  await fc.assert(
    fc.asyncProperty(fc.array(person, { minLength: 2, maxLength: 5 }), async (people) => {
      const owner = await seedAgency(server);
      // The last digit tells whose a row is.
      const totalOf = ({ leavesOn, earnsLast, fate }, index, day) =>
        Math.min(day, leavesOn - (earnsLast && fate !== 'vanishes' ? 0 : 1)) * 100 + index;
      for (let day = 1; day <= DAYS; day++) {
        const rows = people.flatMap((one, index) => {
          const diamonds = totalOf(one, index, day);
          if (day < one.leavesOn) return row(index + 2, `p${index}`, diamonds);
          return one.fate === 'vanishes' ? [] : leaver(one.fate === 'renamed' ? `q${index}` : '', diamonds);
        });
        await importFiles(owner, exportOf(`2027-04-0${day}`, [ana, ...rows]));
      }
      const answers = (await questionsOf(owner)).map((asked) => [
        asked,
        asked.rows.find(({ diamonds }) => diamonds % 10 === asked.diamonds % 10),
      ]);
      expect(await answer(owner, ...answers)).toBe('200');
      const truth = people.reduce((sum, one, index) => sum + totalOf(one, index, DAYS), 1000);
      expect(await diamondsOf(owner)).toBe(truth);
    }),
    { numRuns: 12 },
  );
});
