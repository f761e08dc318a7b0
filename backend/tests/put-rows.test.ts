import fc from 'fast-check';
import { sql } from 'kysely';
import { expect, test } from 'vitest';
import { putRows } from '../src/db/put-rows';
import { freshServer } from './support/fresh-server';

/** Wide rows are sent in another form. */
const widened = (rows) => rows.map((row) => ({ ...row, a: '', b: '', c: '', d: '', e: '' }));

async function scratchTable() {
  const { admin } = (await freshServer()).services.database;
  await sql`create table things (id integer primary key, words text, amount bigint, a text, b text, c text,
    d text, e text)`.execute(admin);
  const stored = () => admin.selectFrom('things').select(['id', 'words', 'amount']).orderBy('id').execute();
  return { admin, stored };
}

test('any text and numbers come back as they were put, the later row replacing the earlier', async () => {
  const { admin, stored } = await scratchTable();
  const words = fc.oneof(
    fc.constantFrom(null, '', 'NULL', '{a,"b"}', "\\'", '12', ' $1 ?\n'),
    fc.string({ unit: 'grapheme', maxLength: 5 }),
  );
  const values = fc.record({ words, amount: fc.option(fc.maxSafeInteger()) }, { noNullPrototype: true });
  // A short list of values, repeated, gives columns that are alike in every row as well as mixed ones.
  const rows = fc
    .tuple(fc.constantFrom(0, 1, 2, 251), fc.array(values, { minLength: 1, maxLength: 3 }))
    .map(([length, list]) => Array.from({ length }, (_, id) => ({ id, ...list[id % list.length] })));
  await fc.assert(
    fc.asyncProperty(rows, rows, fc.constantFrom(widened, Array.from), async (first, second, shape) => {
      await admin.deleteFrom('things').execute();
      await putRows(admin, 'things', shape(first));
      await putRows(admin, 'things', shape(second), ['id']);
      expect(await stored()).toEqual([...second, ...first.slice(second.length)]);
    }),
    { numRuns: 40 },
  );
});

test('half of a surrogate pair does not fail the write', async () => {
  const { admin, stored } = await scratchTable();
  await putRows(admin, 'things', widened([{ id: 1, words: '💎💎'.slice(0, 3), amount: 1 }]));
  expect((await stored())[0].words).toMatch(/^💎\uFFFD/);
});

test.each([10, 300, 599])('a refused row at place %i fails the whole write', async (place) => {
  const { admin, stored } = await scratchTable();
  const rows = Array.from({ length: 600 }, (_, id) => ({ id: id === place ? 0 : id }));
  await expect(admin.transaction().execute((db) => putRows(db, 'things', rows))).rejects.toThrow(/unique/i);
  expect(await stored()).toEqual([]);
});
