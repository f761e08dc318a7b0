import type { Table } from '@agency/core/text/table';
import { inTurn } from '../workers/turns';
import { likelyRows } from './file-size';
import { fileTask } from './file-task';

const readTables = fileTask<Uint8Array, Table[]>('table', import.meta.url);

/** The sheets of an .xlsx workbook, or the one table of CSV text. Refuses any other file. */
export function tablesIn(agencyId: string, bytes: Uint8Array): Promise<Table[]> {
  return inTurn(agencyId, likelyRows(bytes), () => readTables(bytes));
}
