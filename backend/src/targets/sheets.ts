import type { SheetPreview } from '@agency/core/targets/api';
import type { Month } from '@agency/core/calendar/dates';
import { LANGUAGES, type Language } from '@agency/core/text/languages';
import { LIMITS } from '@agency/core/contract/limits';
import type { Table } from '@agency/core/text/table';
import { readTargetSheet, type ColumnTitles } from '@agency/core/targets/sheet';
import type { MemberScope } from '../access/scope';
import { listCreators } from '../creators/roster';
import { refuse } from '../refusal';
import { translatorFor, type LabelKey } from '../reports/labels';

/** Room for a full roster with titles, totals and mistakes. */
const MOST_ROWS = 2 * LIMITS.creators;
const MOST_SHEETS = 20;

function inEveryLanguage(key: LabelKey): string[] {
  return LANGUAGES.map((language) => translatorFor(language)(key));
}

/** The report's own titles, so that it loads back whatever language it was made in. */
const TITLES: ColumnTitles = {
  handle: [...inEveryLanguage('reports.handle'), 'Username', "Creator's username"],
  target: [...inEveryLanguage('figures.target'), 'Targets', 'Monthly target', 'Diamonds target', 'Goal'],
};

/** Reads the first table that has handles and targets against the month's roster. */
export async function previewSheet(
  scope: MemberScope,
  tables: readonly Table[],
  { month = scope.month, locale = scope.user.locale }: { month?: Month; locale?: Language },
): Promise<SheetPreview> {
  if (tables.reduce((rows, table) => rows + table.length, 0) > MOST_ROWS) {
    const details = { what: 'rows', limit: MOST_ROWS };
    refuse('too_large', `A list of targets can have at most ${MOST_ROWS} rows`, details);
  }
  const roster = await listCreators(scope, month);
  const previews = tables
    .slice(0, MOST_SHEETS)
    .flatMap((table) => readTargetSheet(table, roster, TITLES, locale) ?? []);
  return (
    previews.find(({ targets }) => targets.length > 0) ??
    previews[0] ??
    refuse('no_target_columns', 'Give two columns, handle and target, or title exactly one column "Target"')
  );
}
