import { expect, test } from 'vitest';
import { pastedRows } from '../pasted-cells';

test.each([
  ['one cell', '30,000\r\n', null],
  ['a column', '500\r\n800\r\n', 'ana\t500\nbo\t800'],
  ['a column with an empty cell', '\n800', 'ana\t\nbo\t800'],
  ['a column longer than the table', '1\n2\n3', 'ana\t1\nbo\t2\n\t3'],
  ['rows with their own handles', 'bo\t5\nana\t6\n', 'bo\t5\nana\t6\n'],
  ['one such row', 'bo\t5', 'bo\t5'],
])('pasting %s', (_, pasted, rows) => {
  expect(pastedRows(pasted, ['ana', 'bo'])).toBe(rows);
});
