import fc from 'fast-check';
import { expect, test } from 'vitest';
import { readExport } from '../export-file';
import { HEADER_NAMES } from '../vocabulary';

const NOW = Date.parse('2027-03-11T12:00:00Z');
const ROW = {
  period: '2027-03-01 ~ 2027-03-10',
  creatorId: '7100000000000000001',
  handle: '@Ana',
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
      expect(read([['March figures'], headers, cells]).reports[0].listings).toEqual([
        {
          row: 3,
          portalCreatorId: ROW.creatorId,
          handle: 'Ana',
          displayName: null,
          joinedOn: '2026-06-05',
          manager: 'coach@example.com',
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
  const { reports } = readExport([sheet([['Notes']]), sheet(rows)], {
    fileName: '',
    now: NOW,
    choices: new Map(),
  });
  expect(reports[0].listings.map(({ row }) => row)).toEqual([2]);
});

test('figures were taken at the time in the name, and never after the upload', () => {
  const takenAt = (name) => read([HEADERS, rowWith({})], name).reports[0].takenAt;
  expect(takenAt('Creator data 2027_03_11 09_15 UTC+0.xlsx')).toBe(Date.parse('2027-03-11T09:15Z'));
  expect(takenAt('Creator data 2027_03_12 09_15 UTC+0.xlsx')).toBe(NOW);
  expect(takenAt('march.xlsx')).toBe(NOW);
});

test('bad cells are named by row, column and value', () => {
  const { code, message, details } = refusalOf([
    HEADERS,
    rowWith({ diamonds: '-4' }),
    rowWith({ handle: '-', liveDays: '32' }),
  ]);
  expect([code, details.total]).toEqual(['bad_rows', 3]);
  expect(message).toContain('Row 2, column "Diamonds": "-4"');
  expect(details.cells.slice(1)).toEqual([
    { row: 3, column: "Creator's username", value: '-' },
    { row: 3, column: 'Valid go LIVE days', value: '32' },
  ]);
});

test.each([
  ['2027-02-20 ~ 2027-03-05', 'Export 2027-02-01 ~ 2027-02-28'],
  ['2027-03-01 ~ 2027-03-12', 'Export 2027-03-01 ~ 2027-03-11'],
  ['2027-04-01 ~ 2027-04-02', 'Export 2027-03-01 ~ 2027-03-11'],
])('%s is refused with the period to export', (period, advice) => {
  expect(refusalOf([HEADERS, rowWith({ period })])).toMatchObject({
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
