import { readExport } from '@agency/core/figures/export-file';
import { answerFiles } from '../files/answer-files';
import { sheetsOf } from '../files/sheets';
import type { ExportAnswer, ExportQuestion } from './read-files';

answerFiles(async ({ bytes, ...context }: ExportQuestion): Promise<ExportAnswer> => {
  const { layout, reports } = readExport(await sheetsOf(bytes), context);
  return { layout, json: JSON.stringify(reports) };
});
