import fc from 'fast-check';
import { expect, test } from 'vitest';
import type { Language } from '../../text/languages';
import type { Cell } from '../../text/table';
import { readTargetSheet } from '../sheet';

const roster = [
  { id: 'ana', handle: 'Ana.Live', status: 'active', target: 100 },
  { id: 'gone', handle: 'ana.live', status: 'left', target: null },
  { id: 'bo', handle: 'bo', status: 'active', target: null },
  { id: 'meta', handle: 'meta', status: 'active', target: null },
] as const;
const titles = { handle: ['Handle', 'Kullanıcı adı'], target: ['Target', 'Meta', 'Hedef'] };

function read(rows: Cell[][], language: Language = 'en') {
  const table = rows.map((cells, index) => ({ number: index + 1, cells }));
  const preview = readTargetSheet(table, roster, titles, language);
  return (
    preview && {
      targets: Object.fromEntries(preview.targets.map((edit) => [edit.creatorId, edit.diamondsTarget])),
      problems: preview.problems.map(({ row, problem }) => `${row} ${problem}`),
    }
  );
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
  expect(read(cells('who|what\nana.live|\nbo|1.5\nmeta|2000000000\n|40\nbo|'))).toEqual({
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
