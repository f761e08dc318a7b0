/** `share` is a fraction, `decimal` has one place, and `money` is exact text such as `"2500.00"`. */
export type ColumnKind = 'text' | 'day' | 'whole' | 'decimal' | 'share' | 'money';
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

export type ColumnOf<Item> = Column & { of: (item: Item) => Value };

export function sheetOf<Item>(name: string, columns: ColumnOf<Item>[], items: readonly Item[]): ReportSheet {
  return { name, columns, rows: items.map((item) => columns.map((column) => column.of(item))) };
}
