import { readFileSync } from 'node:fs';
import { afterAll, beforeAll, expect, test } from 'vitest';
import writeExcelFile from 'write-excel-file/node';
import { seedCreators } from '../support/seed';
import { startTestServer } from '../support/server';
import { setUp, targetsOf } from './support';

let server, owner, ana, bo;
beforeAll(async () => {
  ({ server, owner, ana, bo } = await setUp(await startTestServer()));
});
afterAll(() => server.close());

test.each([
  ['en', 'ana\t30,000\r\nbo\t1,200,000\r\n'],
  ['en', 'ana\t30,000\nbo\t1,200,000'],
  ['en', 'ana,"30,000"\nbo,1200000'],
  ['tr', '@Ana;30.000\nBO;1.200.000'],
  ['fr', 'Objectifs de mai\n\nHandle\tTarget\nana\t30 000\nbo\t1 200 000'],
  ['ar', 'ana\t٣٠٠٠٠\nbo\t١٬٢٠٠٬٠٠٠'],
  ['es-MX', 'ana\t30,000\nbo\t1,200,000'],
  ['en-IN', 'ana\t30,000\nbo\t12,00,000'],
  ['en', 'ana 30,000\nbo 1,200,000'],
  ['fr', 'ana 30 000\nbo  1 200 000'],
])('pasted in %s: %j', async (locale, text) => {
  expect(await owner.call('previewPastedTargets', { query: { locale }, body: { text } })).toMatchObject({
    targets: [
      { creatorId: ana, diamondsTarget: 30_000, expected: 100 },
      { creatorId: bo, diamondsTarget: 1_200_000, expected: 200 },
    ],
    problems: [],
  });
  expect((await targetsOf(owner)).ana).toBe(100);
});

test('pasted millions are not split at their commas', async () => {
  const { targets } = await owner.call('previewPastedTargets', {
    body: { text: 'ana\t1,000,000\nbo\t2,500,000' },
  });
  expect(targets.map((edit) => edit.diamondsTarget)).toEqual([1_000_000, 2_500_000]);
});

test('the list may be on a later sheet', async () => {
  const bytes = await writeExcelFile([{ data: [['Made by', 'Olga']] }, { data: [['bo', 750]] }]).toBuffer();
  const preview = await owner.call('previewTargetFile', { files: [{ name: 'plan.xlsx', bytes }] });
  expect(preview).toMatchObject({
    targets: [{ creatorId: bo, diamondsTarget: 750, expected: 200 }],
    problems: [],
  });
});

test('a list that cannot be used is refused with its cause', async () => {
  const upload = (bytes) => owner.outcome('previewTargetFile', { files: [{ name: 'list.csv', bytes }] });
  expect(await upload('')).toBe('422 no_target_columns');
  expect(await upload('ana,30,000')).toBe('422 no_target_columns');
  expect(await upload(new Uint8Array([0xff, 0xfe, 0, 1]))).toBe('422 unreadable_file');
  expect(await upload('ana,1\n'.repeat(20_001))).toBe('413 too_large');
});

test("an agency's own workbook of targets is read", async () => {
  const [creatorId] = await seedCreators(server, owner, [{ handle: 'demo_a' }]);
  const bytes = readFileSync(new URL('fixtures/diamond-target.xlsx', import.meta.url));
  expect(await owner.call('previewTargetFile', { files: [{ name: 'targets.xlsx', bytes }] })).toMatchObject({
    targets: [{ creatorId, diamondsTarget: 30_000 }],
    unsure: false,
  });
});

test('a refusal offers the columns, and the answer may name a level', async () => {
  await owner.call('updateTargetSettings', { body: { levels: [{ name: 'Gold', days: 20, hours: 70 }] } });
  const body = { text: 'Who\tBling\tBand\nana\t500\tgold' };
  expect((await owner.send('previewPastedTargets', { body })).body).toMatchObject({
    error: 'no_target_columns',
    details: { choice: { handle: 0 }, offered: [{ title: 'Who' }, { title: 'Bling' }, { title: 'Band' }] },
  });
  const { targets } = await owner.call('previewPastedTargets', {
    query: { handle: 0, diamonds: 1, level: 2 },
    body,
  });
  expect(targets).toMatchObject([{ creatorId: ana, diamondsTarget: 500, daysTarget: 20, hoursTarget: 70 }]);
  for (const query of [{ diamonds: 1, days: 2 }, { handle: 0 }, { handle: 0, days: 1, hours: 1 }]) {
    expect(await owner.outcome('previewPastedTargets', { query, body })).toBe('400 invalid_request');
  }
});
