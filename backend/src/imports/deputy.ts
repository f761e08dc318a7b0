import type { ImportPreview, ImportRecord } from '@agency/core/imports/api';
import { badRows, type BadCell } from '@agency/core/imports/refusals';
import { ownCreators } from '../access/creators';
import type { Scope } from '../access/scope';
import { Refusal, refuse } from '../refusal';

// A deputy uploads the whole agency's file, and is told nothing about creators who are not theirs.

/** Takes out the file's cells, its size, and what only the owner can decide. */
export function previewForDeputy(preview: ImportPreview): ImportPreview {
  const layout = { headers: [], sampleRows: [], fields: [] };
  const files = preview.files.map((file) => ({ ...file, layout, rows: preview.creators }));
  return { ...preview, files, missing: [], questions: [] };
}

export async function recordForDeputy(scope: Scope, record: ImportRecord): Promise<ImportRecord> {
  const listed = await ownCreators(scope).select('id').where('listedAt', '>=', record.through).execute();
  return { ...record, creators: listed.length, added: 0, canUndo: false };
}

/** Throws the refusal again without the cells that it quotes. */
export function refuseToDeputy(error: unknown): never {
  if (!(error instanceof Refusal)) throw error;
  const { fileName, cells = [] } = (error.details ?? {}) as { fileName?: string; cells?: BadCell[] };
  if (error.code === 'unknown_columns') {
    const message = `${fileName}: The columns are not recognised. The owner has to upload such a file once.`;
    refuse(error.code, message, { fileName, reason: 'deputy' });
  }
  if (error.code !== 'bad_rows') throw error;
  const { message, problem } = badRows(
    cells.map((cell) => ({ ...cell, value: '' })),
    { fileName },
  );
  refuse(error.code, `${fileName}: ${message}`, problem.details);
}
