import type { Cell, Table, TableRow } from '../text/table';
import { isBlank, isSentence, readCreatorId, readPeriod, readUtcDay, textOf, type DataPeriod } from './cells';
import type { Layout } from './columns';
import { asDiamonds, asDuration, asHandle, asHours, asLiveDays, asName, type Reader } from './field-readers';
import type { BadCell } from './refusals';
import type { Listing } from './source-figures';
import { isLeftStatus, isSumLabel, namesHours, tierMoveOf, type ExportField } from './vocabulary';

const LONGEST_SHOWN_VALUE = 60;

/** For columns in which the same few values come back row after row. */
function remembering<Value>(read: (text: string) => Value): (cell: Cell) => Value {
  const known = new Map<Cell, Value>();
  return (cell) => {
    if (!known.has(cell)) known.set(cell, read(String(cell)));
    return known.get(cell) as Value;
  };
}

/** Reads the rows under an export's header, and collects the cells that it cannot read in `faults`. */
export class RowReader {
  readonly faults: BadCell[] = [];
  private readonly layout: Layout;
  private readonly columns: Map<ExportField | null, number>;
  private readonly asLiveMinutes: Reader<number>;
  private readonly asPeriod = remembering(readPeriod);
  private readonly asTierMove = remembering(tierMoveOf);
  private readonly isLeft = remembering(isLeftStatus);

  constructor(layout: Layout) {
    this.layout = layout;
    this.columns = new Map(layout.fields.map((field, column) => [field, column]));
    this.asLiveMinutes = namesHours(this.header('liveDuration')) ? asHours : asDuration;
  }

  periodOf(row: TableRow): DataPeriod | undefined {
    return this.asPeriod(this.cell(row, 'period'));
  }

  /** Without the notes, sums and repeated headers that users add to a file. */
  creatorRows(rows: Table): Table {
    const diamondsOf = (row: TableRow): number => asDiamonds(this.cell(row, 'diamonds')) ?? 0;
    const total = rows.reduce((sum, row) => sum + (this.periodOf(row) ? diamondsOf(row) : 0), 0);

    return rows.filter((row) => {
      const id = this.cell(row, 'creatorId');
      if (readCreatorId(id) !== undefined) return true;
      const period = textOf(this.cell(row, 'period'));
      const handle = this.cell(row, 'handle');
      const labelled = [period, textOf(id), textOf(handle)].some(isSumLabel);
      const anonymous = isBlank(handle) && !this.hasLeft(row);
      if (!this.periodOf(row)) {
        const isNote = isBlank(this.cell(row, 'diamonds')) || period === this.header('period');
        return !(isNote || labelled || anonymous || (total > 0 && diamondsOf(row) === total));
      }
      // The period may have been filled down into a sum, and a creator may be called "total".
      const addsUpTheRest = total > 0 && diamondsOf(row) === total / 2;
      if (labelled) return !addsUpTheRest && !(this.columns.has('creatorId') && isBlank(id));
      return !(anonymous && isBlank(id) && addsUpTheRest);
    });
  }

  /** `null` when the row's period cannot be read. */
  read(row: TableRow): { period: DataPeriod; listing: Listing } | null {
    const period = this.required(row, 'period', this.asPeriod);
    const handle = this.optional(row, 'handle', asHandle) ?? '';
    const joinedOn = this.optional(row, 'joinTime', readUtcDay);
    const totals = {
      diamonds: this.optional(row, 'diamonds', asDiamonds),
      liveMinutes: this.optional(row, 'liveDuration', this.asLiveMinutes),
      liveDays: this.optional(row, 'liveDays', asLiveDays),
      tier: null,
      tierMove: this.asTierMove(this.cell(row, 'tierStatus')),
    };
    const lastMonth = {
      diamonds: this.optional(row, 'lastMonthDiamonds', asDiamonds),
      liveMinutes: this.optional(row, 'lastMonthDuration', asHours),
      liveDays: this.optional(row, 'lastMonthLiveDays', asLiveDays),
    };
    if (period === null) return null;

    const listing = {
      row: row.number,
      portalCreatorId: readCreatorId(this.cell(row, 'creatorId')) ?? null,
      handle,
      displayName: null,
      joinedOn,
      manager: this.optional(row, 'manager', asName),
      group: this.optional(row, 'group', asName),
      left: this.hasLeft(row),
      totals: [{ through: period.through, ...totals }],
      lastMonth: Object.values(lastMonth).some((value) => value !== null) ? lastMonth : null,
    };
    return { period, listing };
  }

  private hasLeft(row: TableRow): boolean {
    return isSentence(this.cell(row, 'creatorId')) || this.isLeft(this.cell(row, 'status'));
  }

  private header(field: ExportField): string {
    return this.layout.headers[this.layout.fields.indexOf(field)] ?? '';
  }

  private cell({ cells }: TableRow, field: ExportField): Cell {
    return cells[this.columns.get(field) ?? cells.length] ?? '';
  }

  private required<Value>(row: TableRow, field: ExportField, read: Reader<Value>): Value | null {
    const value = read(this.cell(row, field));
    if (value !== undefined) return value;
    const shown = textOf(this.cell(row, field)).slice(0, LONGEST_SHOWN_VALUE);
    this.faults.push({ row: row.number, column: this.header(field), value: shown });
    return null;
  }

  private optional<Value>(row: TableRow, field: ExportField, read: Reader<Value>): Value | null {
    return isBlank(this.cell(row, field)) ? null : this.required(row, field, read);
  }
}
