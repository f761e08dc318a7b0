import { addDays } from '@agency/core/calendar/dates';
import { LIMITS, UNPAID_LIMITS } from '@agency/core/contract/limits';
import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { sheetsOf } from '../../src/files/sheets';
import { freshServer } from '../support/fresh-server';
import { seedAgency, setPlan } from '../support/seed';
import { exportOf, importFiles, portalId, rosterOf, row, takenAt } from './exports';
import { setUp } from './set-up';

const FIRST = [
  row(1, 'ana', 100),
  row(2, 'bo', 200),
  row(3, 'cy', 300),
  row(4, 'di', 400, { status: 'Quit' }),
  row(undefined, 'ed', 0),
];
const SECOND = [
  row(1, 'ana_new', 150, { lastMonth: 9000, joined: '2026-01-01', manager: 'coach@example.com' }),
  row(2, 'bo', 250, { status: 'Quit' }),
  row(4, 'di', 450),
  row(5, '@ED', 0),
  row(6, 'flo', 50),
];

describe('preview', () => {
  test('says who and what would change, and changes nothing', async () => {
    const { owner, load, preview } = await setUp();
    await load('2027-04-04', FIRST);
    const before = await rosterOf(owner);
    expect(await preview('2027-04-09', SECOND)).toMatchObject({
      from: '2027-04-01',
      through: '2027-04-09',
      creators: 5,
      added: { count: 1, handles: ['flo'] },
      renamed: { count: 1, handles: [{ from: 'ana', to: 'ana_new' }] },
      departed: { handles: ['bo'] },
      returned: { handles: ['di'] },
      missing: [{ id: before.cy.id, handle: 'cy' }],
      months: [
        { month: '2027-04', before: 1000, after: 1200 },
        { month: '2027-03', before: null, after: 9000 },
      ],
    });
    expect(await rosterOf(owner)).toEqual(before);
  });

  test('is matched again when applied, and applied once', async () => {
    const { owner, preview } = await setUp();
    const [one, other] = [
      await preview('2027-04-09', [row(1, 'ana', 900)]),
      await preview('2027-04-04', [row(1, 'old', 400)]),
    ];
    const apply = ({ id }) => owner.call('applyImport', { params: { id } });
    await Promise.all([apply(one), apply(one), apply(other)]);
    expect(Object.values(await rosterOf(owner))).toMatchObject([{ handle: 'ana', diamonds: 900 }]);
    expect((await owner.call('listImports')).imports).toHaveLength(2);
  });

  test('that no longer fits is refused whole', async () => {
    const { owner, load, preview } = await setUp();
    await load('2027-04-02', [row(1, 'ana', 20)]);
    const base = await load('2027-04-04', [row(1, 'ana', 40)]);
    const { id } = await preview('2027-04-05 ~ 2027-04-06', [
      row(2, 'new', 5, { joined: '2027-04-05' }),
      row(1, 'ana', 5),
    ]);
    await owner.call('undoImport', { params: { id: base.id } });
    expect(await owner.outcome('applyImport', { params: { id } })).toBe('422 unusable_period');
    expect(Object.values(await rosterOf(owner))).toMatchObject([{ handle: 'ana', diamonds: 20 }]);
  });

  test('is dropped after a day', async () => {
    const { server, owner, preview } = await setUp();
    const { id } = await preview('2027-04-04', FIRST);
    server.clock.advance({ hours: 25 });
    await server.runJobs();
    expect(await owner.outcome('applyImport', { params: { id } })).toBe('404 not_found');
  });
});

describe('matching', () => {
  test('missing creators leave only when chosen, and only newer figures bring them back', async () => {
    const { owner, load } = await setUp();
    const files = [exportOf('2027-04-06', [row(1, 'ana', 2)]), exportOf('2027-04-04', FIRST.slice(0, 3))];
    const { id, missing } = await owner.call('previewImport', { files });
    expect(missing.map(({ handle }) => handle)).toEqual(['bo', 'cy']);
    expect(await owner.outcome('applyImport', { params: { id }, body: { markLeft: ['nobody'] } })).toBe(
      '404 not_found',
    );
    await owner.call('applyImport', { params: { id }, body: { markLeft: [missing[0].id] } });
    await load('2027-04-05', [row(2, 'bo', 210)]);
    expect(await rosterOf(owner)).toMatchObject({
      bo: { status: 'left', diamonds: 210 },
      cy: { status: 'active' },
    });
    await load('2027-04-08', [row(2, 'bo', 220)]);
    expect((await rosterOf(owner)).bo.status).toBe('active');
  });

  test('an older file renames nobody and calls nobody missing', async () => {
    const { owner, load, preview } = await setUp();
    await load('2027-04-09', [row(1, 'now', 900), row(2, 'bo', 1)]);
    const old = [row(1, 'then', 7000, { status: 'Quit' })];
    expect(await preview('2027-03-31', old)).toMatchObject({ renamed: { count: 0 }, missing: [] });
    await load('2027-03-31', old);
    expect((await rosterOf(owner)).now).toMatchObject({
      status: 'active',
      diamonds: 900,
      lastMonthDiamonds: 7000,
    });
  });

  test('handles can be swapped or taken over, and an ID can arrive late', async () => {
    const { owner, load } = await setUp();
    await load('2027-04-04', [row(1, 'a', 1), row(2, 'b', 2), row(3, 'c', 3), row(undefined, 'd', 4)]);
    const before = await rosterOf(owner);
    await load('2027-04-05', [
      row(undefined, 'c', 5),
      row(1, 'b', 10),
      row(2, 'a', 20),
      row(3, 'z', 30),
      row(4, 'D', 40),
    ]);
    const after = await rosterOf(owner);
    expect(after).toMatchObject({
      b: { id: before.a.id },
      a: { id: before.b.id },
      z: { id: before.c.id },
      c: { diamonds: 5 },
    });
    expect(after.d).toMatchObject({ id: before.d.id, portalCreatorId: portalId(4) });
  });

  test('one creator twice is harmless with equal figures, and refused with different ones', async () => {
    const { load, refusal } = await setUp();
    expect((await load('2027-04-04', [row(1, 'ana', 5), row(1, 'ana', 5)])).creators).toBe(1);
    for (const second of [row(1, 'other', 6), row('7.1E+18', '@ANA', 6)]) {
      expect(await refusal(exportOf('2027-04-05', [row(1, 'ana', 5), second]))).toMatchObject({
        error: 'bad_rows',
        details: { fileName: 'export.csv', cells: [{ row: 3, repeats: 2 }] },
      });
    }
  });

  test("last month's columns count for those who had joined by then, or earned in it", async () => {
    const { owner, load } = await setUp();
    await load('2027-04-09', [
      row(1, 'new', 9, { joined: '2027-04-02', lastMonth: 0 }),
      row(2, 'back', 9, { joined: '2027-04-02', lastMonth: 70 }),
      row(3, 'old', 9, { joined: '2027-03-31', lastMonth: 0, group: 'North' }),
    ]);
    expect(await rosterOf(owner)).toMatchObject({
      new: { lastMonthDiamonds: null },
      back: { lastMonthDiamonds: 70 },
      old: { lastMonthDiamonds: 0 },
    });
  });

  test('zeros from before joining neither make a newcomer a returner nor put them in a past month', async () => {
    const { owner, load } = await setUp();
    const joined = '2027-04-06';
    for (const day of ['2027-03-31', '2027-04-05']) await load(day, [row(1, 'new', 0, { joined })]);
    await load('2027-04-09', [row(1, 'new', 400, { joined })]);
    expect((await rosterOf(owner)).new.projected).toBe(2500);
    expect(await rosterOf(owner, '2027-03')).toEqual({});
  });

  test('only active creators count towards the limit', async () => {
    const { load, preview, refusal } = await setUp();
    await load('2027-04-04', [row(0, 'c0', 1), row(1, 'c1', 1, { status: 'Quit' })]);
    const joiners = Array.from({ length: LIMITS.creators }, (_, index) => row(index + 2, `c${index + 2}`, 0));
    expect(await refusal(exportOf('2027-04-05', joiners))).toMatchObject({
      error: 'too_large',
      details: { what: 'creators', limit: LIMITS.creators },
    });
    const { creators } = await preview('2027-04-05', [...joiners, row(0, 'c0', 1, { status: 'Quit' })]);
    expect(creators).toBe(LIMITS.creators + 1);
  });
});

test('a preview names the local time from which yesterday is whole', async () => {
  const { preview } = await setUp({ timeZone: 'Asia/Tokyo' });
  const taken = async (time) => (await preview('2027-04-09', FIRST, takenAt(time))).dayEndsAt;
  expect([await taken('2027-04-09 23:30'), await taken('2027-04-10 00:00')]).toEqual(['09:00', null]);
});

test('before a plan, undo gives the free import back only so often', async () => {
  const { owner, load, refusal } = await setUp({ plan: 'none' });
  for (let count = 0; count < UNPAID_LIMITS.imports; count++) {
    await owner.call('undoImport', { params: { id: (await load('2027-04-05', FIRST)).id } });
  }
  expect((await refusal(exportOf('2027-04-05', FIRST))).error).toBe('plan_required');
});

describe('undo', () => {
  test('brings back figures, names and statuses, and removes whom the import added', async () => {
    const { owner, load, preview } = await setUp();
    const first = await load('2027-04-04', FIRST);
    const before = [await rosterOf(owner), await rosterOf(owner, '2027-03'), await owner.call('getAgency')];
    const { id, missing } = await preview('2027-04-09', SECOND);
    await owner.call('applyImport', { params: { id }, body: { markLeft: [missing[0].id] } });
    expect(await owner.outcome('undoImport', { params: { id: first.id } })).toBe('409 import_not_undoable');

    await owner.call('undoImport', { params: { id } });
    expect([await rosterOf(owner), await rosterOf(owner, '2027-03'), await owner.call('getAgency')]).toEqual(
      before,
    );
    expect((await owner.call('listImports')).imports).toMatchObject([
      { id, appliedBy: 'Test Owner', added: 1, undoneAt: '2027-04-10T12:00:00.000Z', canUndo: false },
      { id: first.id, undoneAt: null, canUndo: true },
    ]);
  });

  test('after any files, the preview’s total is what lands, and undo is exact', async () => {
    const server = await freshServer();
    const total = fc.oneof(fc.constant(500), fc.nat(999));
    const rows = fc.uniqueArray(
      fc.record({
        id: fc.nat(3),
        handle: fc.constantFrom('a', 'b', 'c', 'd', 'e'),
        diamonds: total,
        lastMonth: fc.option(total),
        status: fc.constantFrom('-', 'Quit'),
      }),
      { minLength: 1, maxLength: 4, selector: ({ id }) => id },
    );
    const file = fc
      .tuple(fc.nat(6), rows, fc.constantFrom('export.csv', 'Creator data 2027_04_08 09_00 UTC+0.csv'))
      .map(([offset, list, name]) => exportOf(addDays('2027-03-29', offset), list, name));
    const uploads = fc.array(fc.array(file, { minLength: 1, maxLength: 2 }), { minLength: 1, maxLength: 3 });
    await fc.assert(
      fc.asyncProperty(uploads, async (batches) => {
        const owner = await seedAgency(server);
        const rosterIn = async (month) =>
          (await owner.call('listCreators', { query: { month } })).creators.sort((a, b) =>
            a.id.localeCompare(b.id),
          );
        const state = () => Promise.all(['2027-02', '2027-03', '2027-04'].map(rosterIn));
        for (const files of batches.slice(0, -1)) await importFiles(owner, ...files);
        const before = await state();
        const { id, months } = await owner.call('previewImport', { files: batches.at(-1) });
        await owner.call('applyImport', { params: { id } });
        for (const { month, after } of months) {
          expect((await rosterIn(month)).reduce((sum, { diamonds }) => sum + diamonds, 0)).toBe(after);
        }
        await owner.call('undoImport', { params: { id } });
        expect(await state()).toEqual(before);
      }),
      { numRuns: 25 },
    );
  });
});

test('before a plan, one batch of files is allowed, and again once it is undone', async () => {
  const { server, owner, load, preview, refusal } = await setUp({ plan: 'none' });
  const waiting = await preview('2027-04-05', FIRST);
  const { id } = await importFiles(owner, exportOf('2027-03-31', FIRST), exportOf('2027-04-04', FIRST));
  expect((await owner.call('listImports')).needsPlan).toBe(true);
  expect((await refusal(exportOf('2027-04-05', FIRST))).error).toBe('plan_required');
  expect(await owner.outcome('applyImport', { params: { id: waiting.id } })).toBe('409 plan_required');
  await owner.call('undoImport', { params: { id } });
  await load('2027-04-05', FIRST);
  await setPlan(server, owner.agencyId, 'active');
  expect((await load('2027-04-06', FIRST)).through).toBe('2027-04-06');
});

test('unknown headers are mapped once, for this agency, wherever the columns later move', async () => {
  const { server, owner, refusal } = await setUp();
  const columns = [
    ['Период', '2027-04-01 ~ 2027-04-09'],
    ['Код', portalId(1)],
    ['Имя', 'ana'],
    ['Группа', 'A'],
    ['Алмазы', '70'],
  ];
  const file = (list) => ({
    name: 'данные.csv',
    bytes: [0, 1].map((side) => list.map((column) => column[side])).join('\n'),
  });
  const { error, details } = await refusal(file(columns));
  expect([error, details.fileName, details.sampleRows[0][2]]).toEqual([
    'unknown_columns',
    'данные.csv',
    'ana',
  ]);
  expect(details.fields).toEqual(['period', 'creatorId', 'handle', 'group', 'manager']);

  const save = (fields) => owner.outcome('saveColumnChoices', { body: { headers: details.headers, fields } });
  expect(await save(details.fields)).toBe('400 invalid_request');
  expect(await save(['period', 'creatorId', 'handle', null, 'diamonds'])).toBe('200');
  await importFiles(owner, file(columns.toReversed()));
  expect((await rosterOf(owner)).ana).toMatchObject({ diamonds: 70, portalCreatorId: portalId(1) });
  const stranger = await seedAgency(server);
  expect(await stranger.outcome('previewImport', { files: [file(columns)] })).toBe('422 unknown_columns');
});

test.each([
  ['2027-04-10T12:00:00Z', '2027-04-09', 40],
  ['2027-05-01T00:30:00Z', '2027-04-30', 36],
])('the sample of %s has 41 columns and imports', async (now, through, creators) => {
  const server = await freshServer({ now });
  const { bytes } = await server.anonymous.send('getSampleExport');
  expect((await sheetsOf(bytes))[0][0].cells).toHaveLength(41);
  expect(await importFiles(await seedAgency(server), { name: 'sample.xlsx', bytes })).toMatchObject({
    through,
    creators,
  });
});
