import type { Language } from '@agency/core/text/languages';
import { WORKBOOK_TYPE } from '@agency/core/text/table';
import { MEMBER_READS } from '../access/door';
import { route, type Route } from '../access/route';
import { download } from '../http/raw-reply';
import { translatorFor } from './labels';
import { csvOf } from './csv';
import { byAgent, byCreator, monthReport, type MonthReport } from './month-report';
import { workbookOf } from './workbook';

const TYPES = { csv: 'text/csv; charset=utf-8', xlsx: WORKBOOK_TYPE };

function reportRoute(
  name: 'getCreatorsCsv' | 'getAgentsCsv' | 'getMonthWorkbook',
  stem: string,
  type: keyof typeof TYPES,
  write: (report: MonthReport, language: Language) => string | Promise<Buffer>,
): Route {
  return route(name, MEMBER_READS, async ({ scope, query }) => {
    const { month = scope.month, locale = scope.user.locale } = query;
    const report = await monthReport(scope, month, translatorFor(locale));
    return download(`${stem}-${month}.${type}`, TYPES[type], await write(report, locale));
  });
}

export const reportsRoutes: Route[] = [
  reportRoute('getCreatorsCsv', 'creators', 'csv', (report, language) => csvOf(byCreator(report), language)),
  reportRoute('getAgentsCsv', 'agents', 'csv', (report, language) => csvOf(byAgent(report), language)),
  reportRoute('getMonthWorkbook', 'report', 'xlsx', (report, language) =>
    workbookOf([byCreator(report), byAgent(report)], language),
  ),
];
