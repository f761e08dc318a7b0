import type { Table } from '@agency/core/table';
import { fileWorker } from './file-worker';

/** The first filled sheet of an .xlsx workbook, or the rows of CSV text. Throws a `FileRefusal`. */
export const readTable = fileWorker<Uint8Array, Table>('table', import.meta.url);
