/** Each value in turn, or where values repeat, each one's place among `choices`. */
type Column = { values: unknown[] } | { choices: unknown[]; picks: number[] };
type Row = Record<string, unknown>;

/** A reply whose long lists are kept by column, which makes a roster a quarter of its size. */
export interface Packed {
  rest: Row;
  lists: Record<string, Record<string, Column>>;
}

const LONG_LIST = 20;

function fieldsOf(row: unknown): string {
  return typeof row === 'object' && row !== null && !Array.isArray(row) ? Object.keys(row).join() : '';
}

/** Rows that differ in their fields are left as they are. */
function isTable(value: unknown): value is Row[] {
  if (!Array.isArray(value) || value.length < LONG_LIST) return false;
  const fields = fieldsOf(value[0]);
  return fields !== '' && value.every((row) => fieldsOf(row) === fields);
}

function columnOf(values: unknown[]): Column {
  const choices = [...new Set(values)];
  if (choices.length > values.length / 10) return { values };
  const places = new Map(choices.map((choice, place) => [choice, place]));
  return { choices, picks: values.map((value) => places.get(value) ?? 0) };
}

export function pack(reply: object): Packed {
  const packed: Packed = { rest: {}, lists: {} };
  for (const [field, value] of Object.entries(reply)) {
    if (!isTable(value)) packed.rest[field] = value;
    else {
      const names = Object.keys(value[0] ?? {});
      packed.lists[field] = Object.fromEntries(
        names.map((name) => [name, columnOf(value.map((row) => row[name]))]),
      );
    }
  }
  return packed;
}

function rowsOf(columns: Record<string, Column>): Row[] {
  const lists = Object.entries(columns).map(([name, column]) => ({
    name,
    values: 'values' in column ? column.values : column.picks.map((place) => column.choices[place]),
  }));
  return (lists[0]?.values ?? []).map((_, index) => {
    const row: Row = {};
    for (const { name, values } of lists) row[name] = values[index];
    return row;
  });
}

export function unpack({ rest, lists }: Packed): object {
  const unpacked = Object.entries(lists).map(([field, columns]) => [field, rowsOf(columns)]);
  return { ...rest, ...Object.fromEntries(unpacked) };
}
