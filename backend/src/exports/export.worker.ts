import { readExport } from '@agency/core/imports/export-file';
import { sheetsOf } from '../files/sheets';
import { answering } from '../workers/answering';
import type { ExportAnswer, ExportQuestion } from './read-files';

export default answering(async ({ bytes, ...context }: ExportQuestion): Promise<ExportAnswer> => {
  const { layout, figures } = readExport(await sheetsOf(bytes), context);
  const periods = figures.map((period) => {
    const { from, through, takenAt, dated, listings } = period;
    return { from, through, takenAt, dated, rows: listings.length, json: JSON.stringify(period) };
  });
  return { layout, periods };
});
