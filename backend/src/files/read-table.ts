import type { Table } from '@agency/core/table';
import { fileWorker } from './file-worker';

/** The first filled sheet of an .xlsx workbook, or the rows of CSV text. Refuses any other file. */
export const readTable = fileWorker<Uint8Array, Table>('table', import.meta.url);
