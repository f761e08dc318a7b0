import fc from 'fast-check';
import { expect, test } from 'vitest';
import type { Cell } from '../../text/table';
import { targetsIn } from '../edits';
import { DEFAULT_LEVELS } from '../levels';
import { readTargetSheet } from '../sheet';

const roster = [
  { id: 'ana', handle: 'Ana.Live', status: 'active', target: 100 },
  { id: 'gone', handle: 'ana.live', status: 'left' },
  { id: 'bo', handle: 'bo', status: 'active' },
  { id: 'meta', handle: 'meta', status: 'active' },
  { id: 'nameless', handle: '', portalCreatorId: '7100000000000000011', status: 'active' },
].map((creator) => ({ target: null, daysTarget: null, hoursTarget: null, ...creator }));

function readAll(rows: Cell[][], context = {}) {
  const table = rows.map((cells, index) => ({ number: index + 1, cells }));
  return readTargetSheet(table, {
    roster,
    levels: DEFAULT_LEVELS,
    locale: 'en',
    untitled: 'diamonds',
    ...context,
  });
}

function read(rows: Cell[][], locale = 'en') {
  const { targets, problems, certainty } = readAll(rows, { locale });
  if (certainty === 'unknown') return null;
  return {
    targets: Object.fromEntries(targets.map((edit) => [edit.creatorId, edit.diamondsTarget])),
    problems: problems.map(({ row, problem }) => `${row} ${problem}`),
  };
}
const cells = (text: string) => text.split('\n').map((line) => line.split('|'));

test('two bare columns are matched by handle, in either order', () => {
  const expected = { targets: { meta: 5, ana: 30_000, bo: null }, problems: [] };
  expect(read(cells('meta|5\n @ANA.live |30,000\n\nbo|0'))).toEqual(expected);
  expect(read(cells('|5|meta\n|30.000|ana.live\n|0|bo'), 'tr')).toEqual(expected);
});

test('titles pick the columns, below a heading and in any case', () => {
  const text = 'Target\n\nDiamonds|HEDEF|KULLANICI ADI\n7|500|bo';
  expect(read(cells(text))).toEqual({ targets: { bo: 500 }, problems: [] });
  expect(read(cells('Name|Who|Target\nBo B|bo|500'))).toEqual({ targets: { bo: 500 }, problems: [] });
});

test('columns that cannot be told apart are refused', () => {
  expect(read(cells('bo|7|500'))).toBeNull();
  expect(read(cells('Handle|Target|Target\nbo|7|500'))).toBeNull();
  expect(read(cells('bo'))).toBeNull();
  expect(read([])).toBeNull();
});

test('rows that are left out are listed with their number', () => {
  expect(read(cells('who|7\nana.live|\nbo|1.5\nmeta|2000000000\n|40\nbo|'))).toEqual({
    targets: {},
    problems: ['1 unmatched', '2 empty', '3 unreadable', '4 too_large', '5 unmatched'],
  });
});

test('a number that a comma has split in two is not taken for its first part', () => {
  expect(read(cells('Handle|Target\nbo|30|000\nmeta|7|a note'))).toEqual({
    targets: { meta: 7 },
    problems: ['2 unreadable'],
  });
});

test('a repeated creator is set only if the rows agree', () => {
  expect(read(cells('bo|5\nmeta|6\n@bo|5\nmeta|7'))).toEqual({
    targets: { bo: 5 },
    problems: ['2 repeated', '3 repeated', '4 repeated'],
  });
});

test("a workbook's numbers are not read as typed text", () => {
  const rows = [
    ['bo', 123.456],
    ['ana.live', 30_000 * 1.1 + 1e-11],
    ['meta', -0.2],
  ];
  expect(read(rows, 'tr')).toEqual({ targets: { bo: 123, ana: 33_000 }, problems: ['3 unreadable'] });
});

test('no filled row is dropped silently', () => {
  const row = fc.tuple(
    fc.constantFrom('bo', '@BO', 'ana.live', 'x'),
    fc.constantFrom('5', '6', '0', '?', -1),
  );
  fc.assert(
    fc.property(fc.array(row), (rows) => {
      const { targets, problems } = read([['Handle', 'Target'], ...rows])!;
      expect(Object.keys(targets).length + problems.length).toBe(rows.length);
    }),
  );
});

test('invisible marks copied along with a handle do not hide its creator', () => {
  expect(read(cells('\u061cbo|5\n\u2066@meta\u2069\u2060|6'))).toEqual({
    targets: { bo: 5, meta: 6 },
    problems: [],
  });
});

const ALL = { diamonds: 30_000, days: 8, hours: 20 };

test.each([
  [
    'Creator username|Group|Manager|Last month diamonds|Last month hours|Last month valid days|Diamond target|Activeness level|Hours target|Valid days target\nbo|A|meta|9|9|9|30000|Level 5|20|8',
    'sure',
    ALL,
  ],
  [
    'Targets|April 2027\nCreator|Goal (diamonds)|Target LIVE days|Target hrs\nbo|30,000|8 days|20h',
    'sure',
    ALL,
  ],
  ['Creator|Diamantenziel|Tagesziel|Stundenziel\nbo|30000|8|20', 'sure', ALL],
  ['Usuario|Meta de diamantes|Meta de días válidos|Meta horas\nbo|30000|8|20', 'sure', ALL],
  ['主播|钻石目标|有效天数目标|直播时长目标\nbo|30000|8|20', 'sure', ALL],
  ['Who|Diamonds|Days|Hours\nbo|30000|8|20', 'sure', ALL],
  ['Who|Last month target|Target|% of target\nbo|7|500|3', 'sure', { diamonds: 500 }],
  ['Who|Target|Diamonds|LIVE days\nbo|500|7|3', 'sure', { diamonds: 500 }],
  ['Who|Target|Days target|Hours target\nbo||0|20', 'sure', { days: null, hours: 20 }],
  ['Who|Target|Hours target\nbo|500|-', 'sure', { diamonds: 500 }],
  ['Who|Target|Target level\nbo|30000|Level 1', 'sure', ALL],
  ['Who|Target|Days|Hours\nbo|500|8|20', 'likely', { diamonds: 500 }],
  ['Who|Target|Activeness level\nbo|500|2', 'likely', { diamonds: 500 }],
  ['Who|April hours target\nbo|20', 'likely', { hours: 20 }],
  ['Who|Min. hours\nbo|20', 'likely', { hours: 20 }],
  ['Who|Target|Days required\nbo|500|8', 'likely', { diamonds: 500 }],
  ['Who|Group|Diamonds|LIVE days\nbo|A|500|8', 'unknown', undefined],
  ['Who|March target|April target\nbo|500|600', 'unknown', undefined],
])('the titles of %j are %s', (text, certainty, targets) => {
  const reading = readAll(cells(text));
  expect([reading.certainty, reading.targets.map(targetsIn)[0], reading.problems]).toEqual([
    certainty,
    targets,
    [],
  ]);
});

test('columns that nothing explains are offered, and read as chosen', () => {
  const rows = cells('Who|Bling|Shows|Time\nbo|30000|8|20');
  expect(readAll(rows)).toMatchObject({ certainty: 'unknown', choice: { handle: 0 } });
  expect(readAll(rows).offered[2]).toEqual({ column: 2, title: 'Shows', example: '8' });
  const { targets, problems } = readAll(rows, { choice: { handle: 0, diamonds: 1, days: 2, hours: 3 } });
  expect([targets.map(targetsIn), problems]).toEqual([[ALL], []]);
  expect(readAll(cells('bo|8'), { untitled: 'days' }).targets.map(targetsIn)).toEqual([{ days: 8 }]);
});

test('a row with one unusable value is left out whole, and says which', () => {
  const titles = ['Handle', 'Target', 'Days target', 'Hours target', 'Target level'];
  const { targets, problems } = readAll([
    titles,
    ['bo', 5, 32],
    ['meta', 5, 8, 7.5],
    ['ana.live', 5, '', '', 'Gold'],
  ]);
  expect(targets).toEqual([]);
  expect(problems).toMatchObject([
    { problem: 'too_large', measure: 'days', value: '32' },
    { problem: 'unreadable', measure: 'hours', value: '7.5' },
    { problem: 'unknown_level', value: 'Gold' },
  ]);
});

test('a creator without a handle is found by their ID', () => {
  const expected = { targets: { nameless: 5 }, problems: [] };
  expect(read(cells('7100000000000000011|5'))).toEqual(expected);
  expect(read(cells("Handle|Creator ID|Target\n|'7100000000000000011|5"))).toEqual(expected);
});
