/** `share` is a fraction, and `decimal` has one place. */
export type ColumnKind = 'text' | 'day' | 'whole' | 'decimal' | 'share';
export type Value = string | number | null;

interface Column {
  title: string;
  kind: ColumnKind;
  /** In characters. */
  width?: number;
}

/** A report before it takes a file format. An unknown value is an empty cell. */
export interface ReportSheet {
  name: string;
  columns: Column[];
  rows: Value[][];
}

export function sheetOf<Item>(
  name: string,
  columns: (Column & { of: (item: Item) => Value })[],
  items: readonly Item[],
): ReportSheet {
  return { name, columns, rows: items.map((item) => columns.map((column) => column.of(item))) };
}
