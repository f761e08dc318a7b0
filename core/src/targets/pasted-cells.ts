import { readTitle } from './column-titles';

/** What a spreadsheet or its author writes where there is no number. */
const NO_VALUE = /^(#.*|n\/?a|tb[acd]|none|x)$/i;

const NUMBER_WITH_UNIT = /^[\p{N}\s.,]+(k|m|d|days?|h|hrs?|hours?)$/iu;

const isText = (cell: string): boolean =>
  /\p{L}/u.test(cell) && !NO_VALUE.test(cell) && !NUMBER_WITH_UNIT.test(cell);

/**
 * Several spreadsheet cells pasted into one target's cell, as rows that begin with a handle. Columns of numbers
 * run down `handles`, which start at that cell's. `null` for a single value, which is simply typed.
 */
export function pastedRows(pasted: string, handles: readonly string[]): string | null {
  const rows = pasted
    .trimEnd()
    .split(/\r\n?|\n/)
    .map((line) => line.split('\t').map((cell) => cell.trim()));
  const [first = [], ...rest] = rows;
  const isColumn = rows.every((cells) => cells.length === 1);
  if (isColumn && rest.length === 0) return null;

  const isTitled = rest.length > 0 && first.every(isText) && !rest.some(([cell]) => cell === first[0]);
  const body = isTitled ? rest : rows;
  const bringsHandles = !isColumn && body.filter((cells) => cells.some(isText)).length * 2 >= body.length;
  if (bringsHandles) return pasted;

  const lines = body.map((cells, index) => [handles[index] ?? '', ...cells]);
  // A lone column is for the measure of the cell, unless its title names another.
  const keepsTitles = isTitled && (!isColumn || readTitle(first.join())?.namesRole);
  return (keepsTitles ? [['Handle', ...first], ...lines] : lines).map((cells) => cells.join('\t')).join('\n');
}
