import { monthOf } from '@agency/core/calendar/dates';
import type { Layout } from '@agency/core/imports/columns';
import type { ExportContext } from '@agency/core/imports/export-file';
import type { SourceFigures } from '@agency/core/imports/source-figures';
import type { FastifyRequest } from 'fastify';
import type { Scope } from '../access/scope';
import { fileTask } from '../files/file-task';
import { inFilesTurn } from '../files/file-turns';
import { uploadedFiles, type Upload } from '../files/uploads';
import { Refusal, refuse } from '../refusal';
import { loadColumnChoices } from './column-choices';

/** What one import may bring. */
const MOST = { files: 100, rows: 200_000, months: 36 };

export interface ExportQuestion extends ExportContext {
  bytes: Uint8Array;
}

/** One period of a file. As text its figures cross from the worker cheaply, and are ready to store. */
export interface ReadPeriod extends Pick<SourceFigures, 'from' | 'through' | 'takenAt' | 'dated'> {
  rows: number;
  /** One `SourceFigures`. */
  json: string;
}

export interface ExportAnswer {
  layout: Layout;
  periods: ReadPeriod[];
}

export interface ReadExport extends ExportAnswer {
  name: string;
}

const readInWorker = fileTask<ExportQuestion, ExportAnswer>('export', import.meta.url);

function checkSize(periods: readonly ReadPeriod[]): void {
  const size = {
    rows: periods.reduce((sum, { rows }) => sum + rows, 0),
    months: new Set(periods.map(({ from }) => monthOf(from))).size,
  };
  for (const what of ['rows', 'months'] as const) {
    const limit = MOST[what];
    if (size[what] <= limit) continue;
    refuse('too_large', `One import can hold at most ${limit.toLocaleString('en')} ${what}`, { what, limit });
  }
}

async function readExports(scope: Scope, uploads: Upload[]): Promise<ReadExport[]> {
  const choices = await loadColumnChoices(scope);
  const files: ReadExport[] = [];
  for (const { name, bytes } of uploads) {
    try {
      const answer = await readInWorker({ bytes, fileName: name, now: scope.now.getTime(), choices });
      files.push({ ...answer, name });
    } catch (error) {
      if (!(error instanceof Refusal)) throw error;
      refuse(error.code, `${name}: ${error.message}`, { ...error.details, fileName: name });
    }
    checkSize(files.flatMap(({ periods }) => periods));
  }
  return files;
}

/**
 * Reads the request's exports while `work` runs, all in one turn of the agency's, since the rows stay
 * in memory until it ends. One refused file refuses them all, and the refusal names it.
 */
export async function withUploadedExports<Result>(
  scope: Scope,
  request: FastifyRequest,
  work: (reading: Promise<ReadExport[]>) => Promise<Result>,
): Promise<Result> {
  const uploads = await uploadedFiles(request, MOST.files);
  const contents = uploads.map(({ bytes }) => bytes);
  return inFilesTurn(scope.agency.id, contents, () => work(readExports(scope, uploads)));
}
