import { expect, test } from 'vitest';
import { pastedRows } from '../pasted-cells';

test.each([
  ['one cell', '30,000\r\n', null],
  ['a column', '500\r\n800\r\n', 'ana\t500\nbo\t800'],
  ['a column with an empty cell', '\n800', 'ana\t\nbo\t800'],
  ['a column longer than the table', '1\n2\n3', 'ana\t1\nbo\t2\n\t3'],
  ['rows with their own handles', 'bo\t5\nana\t6\n', 'bo\t5\nana\t6\n'],
  ['a column with its title', 'Target\n500\n800', 'ana\t500\nbo\t800'],
  ['a column with a title of its own', 'May 2027\n500', 'ana\t500'],
  ['a column whose title names a measure', 'Hours target\n20', 'Handle\tHours target\nana\t20'],
  ['a column whose first cell is no number', '#N/A\n800', 'ana\t#N/A\nbo\t800'],
  ['columns of numbers', 'Target\tDays\n500\t8\n800\t11', 'Handle\tTarget\tDays\nana\t500\t8\nbo\t800\t11'],
  ['handles that begin with a digit', '2pac\t5\n7even\t6', '2pac\t5\n7even\t6'],
  ['one such row', 'bo\t5', 'bo\t5'],
])('pasting %s', (_, pasted, rows) => {
  expect(pastedRows(pasted, ['ana', 'bo'])).toBe(rows);
});
