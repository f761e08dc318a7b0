import type { Language } from '@agency/core/text/languages';
import { answering } from '../workers/answering';
import { byAgent } from './by-agent';
import { byCreator } from './by-creator';
import { csvOf } from './csv';
import { translatorFor } from './labels';
import type { MonthReport } from './month-report';
import { workbookOf } from './workbook';

export interface ReportOrder {
  report: MonthReport;
  file: 'creators' | 'agents' | 'report';
  language: Language;
}

export default answering(({ report, file, language }: ReportOrder): Uint8Array | Promise<Uint8Array> => {
  const t = translatorFor(language);
  if (file === 'report') return workbookOf([byCreator(report, t), byAgent(report, t)], language);
  return Buffer.from(csvOf(file === 'creators' ? byCreator(report, t) : byAgent(report, t), language));
});
