import { expect, test } from 'vitest';
import { diamondsOf, exportOf, leaver, rosterOf, row, takenAt } from './exports';
import { setUp } from './set-up';

const only = (day) => `2027-04-0${day} ~ 2027-04-0${day}`;

/** A creator's diamonds on the first `count` days of April. */
async function daysOf(owner, handle, count) {
  const { id } = (await rosterOf(owner))[handle];
  const { days } = await owner.call('getCreatorStats', { params: { id } });
  return days.flatMap(({ date, diamonds }) => (date >= '2027-04-01' ? [diamonds] : [])).slice(0, count);
}

test('a day exported again corrects every later total, and undo puts them back', async () => {
  const { owner, load, undo } = await setUp();
  for (const day of [1, 2, 3, 4]) await load(only(day), [row(1, 'ana', 100, { duration: '1h', days: 1 })]);
  const again = await load(only(2), [row(1, 'ana', 130, { duration: '30m', days: 0 })]);
  expect((await rosterOf(owner)).ana).toMatchObject({ diamonds: 430, liveMinutes: 210, liveDays: 3 });
  expect(await daysOf(owner, 'ana', 4)).toEqual([100, 130, 100, 100]);
  await undo(again);
  expect(await daysOf(owner, 'ana', 4)).toEqual([100, 100, 100, 100]);
});

test('a morning’s export of a day does not undercut the later totals that rest on the whole day', async () => {
  const { owner, load } = await setUp();
  for (const day of [1, 2, 3]) await load(only(day), [row(1, 'ana', 100)]);
  await load(only(2), [row(1, 'ana', 10)], takenAt('2027-04-02 08:00'));
  expect(await diamondsOf(owner)).toBe(300);
});

test('absence is nothing earned, but the days before a stranger’s first row are unknown', async () => {
  const { owner, load } = await setUp();
  const joined = '2026-01-01';
  await load('2027-03-31', [row(4, 'march', 1, { joined })]);
  await load(only(1), [row(1, 'ana', 1), row(2, 'bo', 40, { joined })]);
  await load(only(2), [row(1, 'ana', 1)]);
  await load(only(3), [
    row(1, 'ana', 1),
    row(2, 'bo', 5, { joined }),
    row(3, 'stranger', 7, { joined }),
    row(4, 'march', 9, { joined }),
  ]);
  expect(await daysOf(owner, 'bo', 3)).toEqual([40, 0, 5]);
  expect(await daysOf(owner, 'march', 3)).toEqual([0, 0, 9]);
  expect(await daysOf(owner, 'stranger', 3)).toEqual([null, null, 7]);
  expect(await diamondsOf(owner)).toBe(64);
});

test('a skipped day is named, and loading it lets the next one in', async () => {
  const { owner, load, refusal } = await setUp();
  const rows = [row(1, 'ana', 100)];
  await load('2027-04-02', rows);
  expect(await refusal(exportOf(only(5), rows))).toMatchObject({
    error: 'unusable_period',
    details: { reason: 'no_start', missingFrom: '2027-04-03', missingThrough: '2027-04-04' },
  });
  await load('2027-04-03 ~ 2027-04-04', rows);
  await load(only(5), rows);
  expect(await diamondsOf(owner)).toBe(300);
});

test('nothing is added to a day that was still running', async () => {
  const { owner, load, refusal } = await setUp();
  await load('2027-04-05', [row(1, 'ana', 740_000)], takenAt('2027-04-05 07:00'));
  const sixth = [row(1, 'ana', 182_500)];
  const { message, details } = await refusal(exportOf(only(6), sixth));
  expect(details.reason).toBe('unfinished');
  expect(message).toContain('2027-04-01 ~ 2027-04-06');
  await load('2027-04-05', [row(1, 'ana', 912_500)], takenAt('2027-04-07 07:00'));
  await load(only(6), sixth);
  expect(await diamondsOf(owner)).toBe(1_095_000);
});

test('nor to one group’s running day, though another group’s is finished', async () => {
  const { load, refusal } = await setUp();
  const [north, south] = [[row(1, 'ana', 1, { group: 'North' })], [row(2, 'bo', 1, { group: 'South' })]];
  await load('2027-04-05', north, takenAt('2027-04-05 23:50'));
  await load('2027-04-05', south, takenAt('2027-04-06 00:10'));
  await load(only(6), south);
  expect((await refusal(exportOf(only(6), north))).details.reason).toBe('unfinished');
});

test('the unnamed leaver’s days add up like anyone’s', async () => {
  const { owner, load } = await setUp();
  await load(only(1), [row(1, 'ana', 1), leaver('', 10), leaver('', 10)]);
  await load(only(2), [row(1, 'ana', 1)]);
  await load(only(3), [row(1, 'ana', 1), leaver('', 5)]);
  expect((await rosterOf(owner))['']).toMatchObject({ displayName: 'Unnamed leaver', diamonds: 25 });
});

test('a day without its duration leaves the known hours on show, and proves no silence', async () => {
  const { owner, load } = await setUp();
  for (const [index, duration] of ['2h', '-', '0s', '0s', '0s'].entries()) {
    await load(only(index + 1), [row(1, 'ana', 1, { duration })]);
  }
  expect((await rosterOf(owner)).ana).toMatchObject({ diamonds: 5, liveMinutes: 120, silent: false });
});
