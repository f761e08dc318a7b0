import { monthOf } from '@agency/core/calendar/dates';
import type { Layout } from '@agency/core/imports/columns';
import type { ExportContext } from '@agency/core/imports/export-file';
import type { SourceFigures } from '@agency/core/imports/source-figures';
import type { FastifyRequest } from 'fastify';
import type { Scope } from '../access/scope';
import { fileWorker } from '../files/file-worker';
import { uploadedFiles } from '../files/uploads';
import { Refusal, refuse } from '../refusal';
import { loadColumnChoices } from './column-choices';

/** What one import may bring. */
const MOST = { files: 100, rows: 200_000, months: 36 };

export interface ExportQuestion extends ExportContext {
  bytes: Uint8Array;
}

export interface ExportAnswer {
  layout: Layout;
  /** The file's reports. As text they cross from the worker cheaply, and are ready to store. */
  json: string;
}

export interface ReportFile {
  name: string;
  reports: SourceFigures[];
}

export type ReadFile = ReportFile & ExportAnswer;

const readInWorker = fileWorker<ExportQuestion, ExportAnswer>('export', import.meta.url);

export function rowsIn(reports: readonly SourceFigures[]): number {
  return reports.reduce((sum, report) => sum + report.listings.length, 0);
}

function checkSize(reports: readonly SourceFigures[]): void {
  const size = { rows: rowsIn(reports), months: new Set(reports.map(({ from }) => monthOf(from))).size };
  for (const what of ['rows', 'months'] as const) {
    const limit = MOST[what];
    if (size[what] <= limit) continue;
    refuse('too_large', `One import can hold at most ${limit.toLocaleString('en')} ${what}`, { what, limit });
  }
}

/** Reads the request's exports. One refused file refuses them all, and the refusal names it. */
export async function readUploadedExports(scope: Scope, request: FastifyRequest): Promise<ReadFile[]> {
  const uploads = await uploadedFiles(request, MOST.files);
  const choices = await loadColumnChoices(scope);
  const files: ReadFile[] = [];
  for (const { name, bytes } of uploads) {
    try {
      const answer = await readInWorker({ bytes, fileName: name, now: scope.now.getTime(), choices });
      files.push({ ...answer, name, reports: JSON.parse(answer.json) as SourceFigures[] });
    } catch (error) {
      if (!(error instanceof Refusal)) throw error;
      refuse(error.code, `${name}: ${error.message}`, { ...error.details, fileName: name });
    }
    checkSize(files.flatMap(({ reports }) => reports));
  }
  return files;
}
