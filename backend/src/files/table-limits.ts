import { FileRefusal } from '@agency/core/text/table';

/** As many as a spreadsheet has. */
export const MOST_ROWS = 1_048_576;
/** About five times the largest export. */
export const MOST_CELLS = 2_000_000;

export function tooManyCells(): FileRefusal {
  const message = `The file spans more than ${MOST_CELLS.toLocaleString('en')} cells.`;
  return new FileRefusal('too_large', message, { what: 'cells', limit: MOST_CELLS });
}
