import fc from 'fast-check';
import { expect, test } from 'vitest';
import { fieldsNotFound } from '../columns';
import { readExport } from '../export-file';
import { HEADER_NAMES } from '../vocabulary';

const NOW = Date.parse('2027-03-11T12:00:00Z');
const ROW = {
  period: '2027-03-01 ~ 2027-03-10',
  creatorId: '7100000000000000001',
  handle: '@Ana',
  group: 'North',
  manager: 'coach@example.com',
  joinTime: '2026-06-05 02:07:59 (UTC+0)',
  diamonds: '1200',
  liveDuration: '5h 1m 59s',
  liveDays: '3',
  lastMonthDiamonds: '900',
  lastMonthDuration: '41.5',
  lastMonthLiveDays: '15',
  tierStatus: 'Não foi mantido',
  status: 'Saiu',
};
const FIELDS = Object.keys(ROW);
const HEADERS = FIELDS.map((field) => HEADER_NAMES[field][0]);
const rowWith = (change) => Object.values({ ...ROW, ...change });
const sheet = (rows) => rows.map((cells, index) => ({ number: index + 1, cells }));
const read = (rows, fileName = 'export.xlsx') =>
  readExport([sheet(rows)], { fileName, now: NOW, choices: new Map() });

function refusalOf(rows) {
  try {
    read(rows);
  } catch (error) {
    return error.problem;
  }
}

test('any language, case, apostrophe and column order gives the same listing', () => {
  const header = (field) =>
    fc
      .tuple(
        fc.constantFrom(...HEADER_NAMES[field]),
        fc.constantFrom('toUpperCase', 'toLowerCase', 'trim'),
        fc.constantFrom("'", '’'),
      )
      .map(([name, change, mark]) => [` ${name[change]().replaceAll("'", mark)}`, ROW[field]]);
  const decoys = [
    ['Diamonds from matches', '7'],
    ['Diamonds - Vs. last month', '-12%'],
  ];
  const columns = fc
    .tuple(...FIELDS.map(header))
    .chain((known) => fc.shuffledSubarray([...decoys, ...known], { minLength: known.length + 2 }));
  fc.assert(
    fc.property(columns, (pairs) => {
      const [headers, cells] = [0, 1].map((side) => pairs.map((pair) => pair[side]));
      expect(read([['March figures'], headers, cells]).figures[0].listings).toEqual([
        {
          row: 3,
          portalCreatorId: ROW.creatorId,
          handle: 'Ana',
          displayName: null,
          joinedOn: '2026-06-05',
          manager: 'coach@example.com',
          group: 'North',
          left: true,
          totals: [
            {
              through: '2027-03-10',
              diamonds: 1200,
              liveMinutes: 301,
              liveDays: 3,
              tier: null,
              tierMove: 'not_maintained',
            },
          ],
          lastMonth: { diamonds: 900, liveMinutes: 2490, liveDays: 15 },
        },
      ]);
    }),
  );
});

test('a cover sheet, a repeated header and a sum row are passed over', () => {
  const rows = [HEADERS, rowWith({}), HEADERS, ['Total', '', '', '', '', 1200]];
  const { figures } = readExport([sheet([['Notes']]), sheet(rows)], {
    fileName: '',
    now: NOW,
    choices: new Map(),
  });
  expect(figures[0].listings.map(({ row }) => row)).toEqual([2]);
});

test('figures were taken at the time in the name, and never after the upload', () => {
  const taken = (name) => {
    const [{ takenAt, dated }] = read([HEADERS, rowWith({})], name).figures;
    return [takenAt, dated];
  };
  expect(taken('Creator data 2027_03_11 09_15 UTC+0.xlsx')).toEqual([Date.parse('2027-03-11T09:15Z'), true]);
  expect(taken('Creator data 2027_03_12 09_15 UTC+0.xlsx')).toEqual([NOW, true]);
  expect(taken('march.xlsx')).toEqual([NOW, false]);
});

test('bad cells are named by row, column and value', () => {
  const { code, message, details } = refusalOf([
    HEADERS,
    rowWith({ diamonds: '-4' }),
    rowWith({ liveDuration: '12.5', liveDays: '32' }),
  ]);
  expect([code, details.total]).toEqual(['bad_rows', 3]);
  expect(message).toContain('Row 2, column "Diamonds": "-4"');
  expect(details.cells.slice(1)).toEqual([
    { row: 3, column: 'LIVE duration', value: '12.5' },
    { row: 3, column: 'Valid go LIVE days', value: '32' },
  ]);
});

test.each([
  ['2027-02-20 ~ 2027-03-05', 'Export 2027-02-01 ~ 2027-02-28'],
  ['2027-03-01 ~ 2027-03-12', 'Export 2027-03-01 ~ 2027-03-11'],
  ['2027-04-01 ~ 2027-04-02', 'Export 2027-03-01 ~ 2027-03-11'],
])('%s is refused with the period to export, before any cell is judged', (period, advice) => {
  expect(refusalOf([HEADERS, rowWith({ period, liveDays: '48' })])).toMatchObject({
    code: 'unusable_period',
    message: expect.stringContaining(advice),
  });
});

test('the Task file, and files with no creators or no headers, are each named for what they are', () => {
  expect(
    refusalOf([
      ['Data Month', "Creator's username", 'Diamonds'],
      ['202703', 'ana', '5'],
    ]),
  ).toMatchObject({ code: 'wrong_export', details: { kind: 'task' } });
  expect(refusalOf([HEADERS])).toMatchObject({ code: 'unreadable_file', details: { reason: 'empty' } });
  expect(refusalOf([rowWith({})]).code).toBe('unreadable_file');
  expect(refusalOf([]).code).toBe('unreadable_file');
});

const listingsOf = (...changes) => read([HEADERS, ...changes.map(rowWith)]).figures[0].listings;
const BLANK = Object.fromEntries(FIELDS.map((field) => [field, '']));
const QUIT = 'The creator has quit the network';

test('rows with no username are kept, with an ID or as leavers', () => {
  expect(
    listingsOf(
      { handle: '', status: '' },
      { handle: '-', creatorId: QUIT, status: '' },
      { handle: '', creatorId: '' },
    ),
  ).toMatchObject([
    { handle: '', portalCreatorId: ROW.creatorId, left: false },
    { handle: '', portalCreatorId: null, left: true },
    { handle: '', portalCreatorId: null, left: true },
  ]);
});

test('an ID that ends in 0000 is true unless all of the file’s do', () => {
  const ids = (...cells) =>
    listingsOf(...cells.map((creatorId) => ({ creatorId }))).map(({ portalCreatorId }) => portalCreatorId);
  const round = '7123456789012340000';
  expect(ids(round, ROW.creatorId)).toEqual([round, ROW.creatorId]);
  expect(ids(round, '7223456789012340000', QUIT)).toEqual([null, null, null]);
});

test.each([
  ['under the username', { handle: 'Total:' }],
  ['under the ID, in French', { creatorId: 'Somme de tous', diamonds: 7 }],
  ['in words of its own', { handle: 'everyone' }],
  ['with no label', {}],
  ['with the period filled down', { period: ROW.period }],
  ['with a label and the period', { period: ROW.period, handle: 'Grand total', diamonds: 1200 }],
])('a sum row %s is nobody', (_, cells) => {
  const second = { creatorId: '7100000000000000002', handle: 'total', diamonds: 300 };
  const listings = listingsOf({}, second, { ...BLANK, diamonds: 1500, ...cells });
  expect(listings.map(({ handle }) => handle)).toEqual(['Ana', 'total']);
});

test('a creator or a leaver whose period was lost is refused, never dropped', () => {
  const rows = [{}, { ...BLANK, handle: 'bo', diamonds: 5 }, { ...BLANK, creatorId: QUIT, diamonds: 6 }];
  expect(refusalOf([HEADERS, ...rows.map(rowWith)]).details.cells).toEqual([
    { row: 3, column: 'Data period', value: '' },
    { row: 4, column: 'Data period', value: '' },
  ]);
});

test.each([
  ['LIVE duration (hours)', '12.5', 750],
  ['Durée de LIVE (en heures)', '12,5', 750],
  ['LIVE時間（時間）', 12.5, 750],
  ['Durée de LIVE', '9h45', 585],
])('%s reads %j', (header, cell, minutes) => {
  const rows = [
    ['Data period', 'Creator ID:', "Creator's username", 'Diamonds', header],
    [ROW.period, ROW.creatorId, 'ana', 5, cell],
  ];
  expect(read(rows).figures[0].listings).toMatchObject([
    { portalCreatorId: ROW.creatorId, totals: [{ liveMinutes: minutes }] },
  ]);
});

test('tier and status words are read in each known language', () => {
  const moves = ['Montée d’échelon', 'Maintien', 'Échelon non maintenu', 'Tier maintained', 'Not ranked up'];
  expect(
    listingsOf(...moves.map((tierStatus) => ({ tierStatus }))).map(({ totals }) => totals[0].tierMove),
  ).toEqual(['ranked_up', 'maintained', 'not_maintained', 'maintained', null]);
  const statuses = ['Quit', 'Abandonó', 'Quitter', 'Principiante graduado'];
  expect(listingsOf(...statuses.map((status) => ({ status }))).map(({ left }) => left)).toEqual([
    true,
    true,
    true,
    false,
  ]);
});

test('"Status" is read before "Graduation status", and the columns not found are named', () => {
  const { layout, figures } = read([
    [...HEADERS.slice(0, 9), 'Graduation status', 'Status'],
    [...rowWith({}).slice(0, 9), 'Graduated', 'Quit'],
  ]);
  expect(figures[0].listings[0].left).toBe(true);
  expect(fieldsNotFound(layout.fields)).toEqual([
    'lastMonthDiamonds',
    'lastMonthDuration',
    'lastMonthLiveDays',
    'tierStatus',
  ]);
});

test.each([
  ['manage_creators', ['ID do criador', 'Nome do criador', 'Diamantes nos últimos 30 dias'], ROW.creatorId],
  ['manage_creators', ['المعرف', 'الاسم', 'الماس في آخر ٣٠ يومًا'], ROW.creatorId],
  ['task', ['Veri ayı', 'Kullanıcı adı', 'Elmaslar'], '202703'],
])('%s is told in any language: %j', (kind, headers, first) => {
  expect(refusalOf([headers, [first, 'ana', '5']])).toMatchObject({
    code: 'wrong_export',
    details: { kind },
  });
});

test('the usual order proposes last month’s columns only where they can be that', () => {
  const start = [
    'Dönem',
    'Kimlik',
    'Ad',
    'Takım',
    'Yönetici',
    'Katılma',
    'Gün',
    'Elmaslar',
    'Süre',
    'Geçerli',
    'Takip',
    'Yayın',
  ];
  const proposed = (period, headers, cells) =>
    refusalOf([
      [...start, ...headers],
      [period, ...new Array(11).fill('1'), ...cells],
    ]).details.fields.slice(12);
  const lastMonth = ['Geçen ay Elmaslar', 'Geçen ay süre', 'Geçen ay geçerli'];
  const none = [null, null, null];
  expect(proposed(ROW.period, lastMonth, ['9', '4.5', '3'])).toEqual([
    'lastMonthDiamonds',
    'lastMonthDuration',
    'lastMonthLiveDays',
  ]);
  expect(proposed('2027-03-09 ~ 2027-03-09', ['M', 'N', 'O'], ['9', '4', '3'])).toEqual(none);
  expect(proposed(ROW.period, ['Maçlar', 'Maçlardan Elmaslar', 'O'], ['0', '0', '0'])).toEqual(none);
  expect(proposed(ROW.period, ['M', 'N', 'O'], ['9', '4', 'Hayır'])).toEqual(none);
});
