import type { Table } from '@agency/core/text/table';
import { fileWorker } from './file-worker';

/** The sheets of an .xlsx workbook, or the one table of CSV text. Refuses any other file. */
export const readTables = fileWorker<Uint8Array, Table[]>('table', import.meta.url);
