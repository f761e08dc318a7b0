import { describe, expect, test } from 'vitest';
import { clientFor } from '../support/client';
import { exportOf, rosterOf, row, takenAt } from './exports';
import { setUp } from './set-up';

describe('of two files for one period', () => {
  const [EARLY, LATE] = [takenAt('2027-04-09 20:00'), takenAt('2027-04-10 09:00')];

  test.each([
    ['an older dated one is ignored', [LATE, EARLY], 0],
    ['an older one is ignored under the name that a phone sends', [LATE, encodeURIComponent(EARLY)], 0],
    ['a later dated one wins', [EARLY, LATE], 1],
    ['the original wins after an edited copy', ['april.csv', LATE], 1],
    ['an edited copy wins after the original', [LATE, 'april.csv'], 1],
    ['the original wins once more after its edited copy', [LATE, 'april.csv', LATE], 2],
    ['an edited copy does not let an older one in', [LATE, 'april.csv', EARLY], 1],
  ])('%s', async (_, names, winner) => {
    const { owner, load } = await setUp();
    for (const [index, name] of names.entries()) {
      await load('2027-04-09', [row(1, `name${index}`, 900 + index)], name);
    }
    expect(Object.values(await rosterOf(owner))).toMatchObject([
      { handle: `name${winner}`, diamonds: 900 + winner, finishedThrough: '2027-04-09' },
    ]);
  });

  test('the preview says which is older, and whose figures would go down', async () => {
    const { load, preview } = await setUp();
    await load('2027-04-09', [row(1, 'ana', 950), row(2, 'bo', 5)], LATE);
    const rows = [row(1, 'ana', 900), row(2, 'bo', 500)];
    expect(await preview('2027-04-09', rows, EARLY)).toMatchObject({
      files: [{ older: true }],
      lowered: { count: 0 },
      months: [{ before: 955, after: 955 }],
    });
    expect(await preview('2027-04-09', rows)).toMatchObject({
      files: [{ older: false }],
      lowered: { count: 1, creators: [{ handle: 'ana', month: '2027-04', before: 950, after: 900 }] },
    });
  });

  test('the upload key refuses an undated one that lowers it, and nothing else', async () => {
    const { server, owner, load } = await setUp();
    await load('2027-04-08', [row(1, 'ana', 950)]);
    const program = clientFor(server, { token: (await owner.call('createUploadKey')).key });
    const send = (through, diamonds, name?) =>
      program.outcome('importWithKey', { files: [exportOf(through, [row(1, 'ana', diamonds)], name)] });
    expect(await send('2027-04-08', 900)).toBe('422 undated_lower');
    expect((await rosterOf(owner)).ana.diamonds).toBe(950);
    expect(await send('2027-04-08', 960)).toBe('200');
    expect(await send('2027-04-08', 900, LATE)).toBe('200');
    expect(await send('2027-04-09', 800)).toBe('200');
  });
});
