import { statSync } from 'node:fs';
import path from 'node:path';
import { setImmediate } from 'node:timers/promises';
import fc from 'fast-check';
import { sql } from 'kysely';
import { expect, onTestFinished, test } from 'vitest';
import { openSqlite } from '../../src/db/sqlite';
import { fairQueue } from '../../src/fair-queue';
import { freshServer } from '../support/fresh-server';
import { scratchFolder } from '../support/process';
import { PASSWORD, seedAgency } from '../support/seed';

function sqliteFile() {
  const database = openSqlite(path.join(scratchFolder(), 'agency.sqlite'));
  onTestFinished(() => database.close());
  return database;
}

test("SQLite's log is copied into the database, and does not grow without end", async () => {
  const { admin, file } = sqliteFile();
  await sql`create table padding (bytes blob)`.execute(admin);
  for (let write = 0; write < 6; write++)
    await sql`insert into padding values (zeroblob(5e6))`.execute(admin);
  expect(statSync(file).size).toBeGreaterThan(25e6);
  expect(statSync(`${file}-wal`).size).toBeLessThan(12e6);
});

test('a read is answered in the middle of one long statement of a write', async () => {
  const database = sqliteFile();
  const order = [];
  await database.transact(async (db) => {
    const counting = sql`with recursive n(i) as (select 1 union all select i + 1 from n where i < 3e6)
      select count(*) from n`.execute(db);
    const reading = setImmediate().then(() => sql`select 1`.execute(database.reader));
    await Promise.all([counting.then(() => order.push('write')), reading.then(() => order.push('read'))]);
  });
  expect(order).toEqual(['read', 'write']);
});

test("an agency's write does not queue behind all of another's", async () => {
  const { database } = (await freshServer()).services;
  const order = [];
  const write = (agency) => database.transact(async () => order.push(agency), agency);
  await Promise.all(['a', 'b'].map(write));
  order.length = 0;
  await Promise.all([...new Array(50).fill('busy'), 'small'].map(write));
  expect(order.indexOf('small')).toBeLessThan(25);
});

test('a fair queue keeps each lane in order, and starts every lane before any has a third turn', async () => {
  const lanes = fc.array(fc.constantFrom('a', 'b', 'c', 'd'), { maxLength: 40 });
  await fc.assert(
    fc.asyncProperty(lanes, async (asked) => {
      const inTurn = fairQueue(1);
      const ran = [];
      const failing = (index) => Promise.reject(ran.push(index));
      await Promise.allSettled(asked.map((lane, index) => inTurn(lane, () => failing(index))));
      for (const lane of new Set(asked)) {
        const own = [...asked.keys()].filter((index) => asked[index] === lane);
        expect(ran.filter((index) => own.includes(index))).toEqual(own);
        expect(ran.indexOf(own[0])).toBeLessThan(4);
      }
    }),
    { seed: 20 },
  );
});

test("a crowd of sign-ins does not hold up a neighbour's reads", async () => {
  const server = await freshServer();
  const neighbour = await seedAgency(server);
  const body = { email: 'crowd@example.com', password: PASSWORD, displayName: 'Crowd' };
  await server.anonymous.call('register', { body });
  let waiting = 16;
  const crowd = Array.from({ length: waiting }, () =>
    server.anonymous.call('login', { body }).then(() => waiting--),
  );
  await Promise.race(crowd);
  await neighbour.call('listCreators');
  expect(waiting).toBeGreaterThan(4);
  await Promise.all(crowd);
});

test('a rush of reads is answered in full', async () => {
  const owner = await seedAgency(await freshServer());
  const rush = Array.from({ length: 150 }, () => owner.outcome('getAgency'));
  expect(new Set(await Promise.all(rush))).toEqual(new Set(['200']));
});
