import { WORKBOOK_TYPE } from '@agency/core/text/table';
import { visibleCreators } from '../access/creators';
import { MEMBER_READS } from '../access/door';
import { route, type Route } from '../access/route';
import { download } from '../http/raw-reply';
import { workerTask } from '../workers/pool';
import { inTurn } from '../workers/turns';
import { monthReport, monthResult } from './month-report';
import type { ReportOrder } from './report.worker';

const TYPES = { csv: 'text/csv; charset=utf-8', xlsx: WORKBOOK_TYPE };

const writeReport = workerTask<ReportOrder, Uint8Array>('report', import.meta.url);

function reportRoute(
  name: 'getCreatorsCsv' | 'getAgentsCsv' | 'getMonthWorkbook',
  file: ReportOrder['file'],
  type: keyof typeof TYPES,
): Route {
  return route(name, MEMBER_READS, async ({ scope, query }) => {
    const { month = scope.month, locale: language = scope.user.locale } = query;
    const { creators } = await visibleCreators(scope)
      .select((row) => row.fn.countAll<number>().as('creators'))
      .executeTakeFirstOrThrow();
    const bytes = await inTurn(scope.agency.id, creators, async () =>
      writeReport({ report: await monthReport(scope, month), file, language }),
    );
    return download(`${file}-${month}.${type}`, TYPES[type], Buffer.from(bytes));
  });
}

export const reportsRoutes: Route[] = [
  route('getMonthResult', MEMBER_READS, ({ scope, query }) => monthResult(scope, query.month ?? scope.month)),
  reportRoute('getCreatorsCsv', 'creators', 'csv'),
  reportRoute('getAgentsCsv', 'agents', 'csv'),
  reportRoute('getMonthWorkbook', 'report', 'xlsx'),
];
