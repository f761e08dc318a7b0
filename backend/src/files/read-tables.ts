import type { Table } from '@agency/core/text/table';
import { fileTask } from './file-task';
import { inFilesTurn } from './file-turns';

const readTables = fileTask<Uint8Array, Table[]>('table', import.meta.url);

/** The sheets of an .xlsx workbook, or the one table of CSV text. Refuses any other file. */
export function tablesIn(agencyId: string, bytes: Uint8Array): Promise<Table[]> {
  return inFilesTurn(agencyId, [bytes], () => readTables(bytes));
}
