import { columnsRead } from '@agency/core/imports/columns';
import { readExport } from '@agency/core/imports/export-file';
import { answerFiles } from '../files/answer-files';
import { sheetsOf } from '../files/sheets';
import type { ExportAnswer, ExportQuestion } from './read-files';

answerFiles(async ({ bytes, ...context }: ExportQuestion): Promise<ExportAnswer> => {
  const sheets = await sheetsOf(bytes, (top) => columnsRead(top, context.choices));
  const { layout, reports } = readExport(sheets, context);
  return { layout, json: JSON.stringify(reports) };
});
