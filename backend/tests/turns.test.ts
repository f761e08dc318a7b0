import { setImmediate } from 'node:timers/promises';
import { expect, test } from 'vitest';
import { inFilesTurn } from '../src/files/file-turns';
import { inTurn } from '../src/workers/turns';
import { exportOf } from './imports/exports';
import { freshServer } from './support/fresh-server';
import { seedAgency } from './support/seed';

test('large work runs one at a time, agencies take turns, and a failure holds nobody up', async () => {
  const events = [];
  const work = (agency, name) =>
    inTurn(agency, 10_000, async () => {
      events.push(`${name} starts`);
      await setImmediate();
      events.push(`${name} ends`);
      if (name === 'a1') throw new Error(name);
    });
  const results = await Promise.allSettled([
    work('a', 'a1'),
    work('a', 'a2'),
    work('a', 'a3'),
    work('b', 'b1'),
  ]);
  expect(events).toEqual(['a1', 'b1', 'a2', 'a3'].flatMap((name) => [`${name} starts`, `${name} ends`]));
  expect(results.map(({ status }) => status)).toEqual(['rejected', 'fulfilled', 'fulfilled', 'fulfilled']);
});

test("a small upload is answered while neighbours' work of every size is still running", async () => {
  const owner = await seedAgency(await freshServer());
  let finish;
  const running = new Promise((resolve) => (finish = resolve));
  const neighbours = [100, 100, 10_000, 180_000].map((rows) =>
    inTurn(`neighbour ${rows}`, rows, () => running),
  );
  const files = [exportOf('2027-04-09', [{ id: 1, handle: 'ana', diamonds: 5 }])];
  expect(await owner.outcome('previewImport', { files })).toBe('200');
  finish();
  await Promise.all(neighbours);
});

test('an agency cannot fill the memory with files that wait, and has its share back afterwards', async () => {
  const files = new Array(40).fill(Buffer.alloc(1024 * 1024));
  const send = (agency) => inFilesTurn(agency, files, async () => 'read').catch(({ code }) => code);
  expect(await Promise.all(['a', 'a', 'a', 'b'].map(send))).toEqual([
    'read',
    'read',
    'too_many_attempts',
    'read',
  ]);
  expect(await send('a')).toBe('read');
});
