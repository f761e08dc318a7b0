import type { SheetPreview } from '@agency/core/api/targets';
import type { Month } from '@agency/core/calendar';
import { LANGUAGES, type Language } from '@agency/core/languages';
import { LIMITS } from '@agency/core/limits';
import { readTargetSheet, type ColumnTitles } from '@agency/core/target-sheet';
import type { MemberScope } from '../access/scope';
import { listCreators } from '../creators/roster';
import { readTable } from '../files/read-table';
import { refuse } from '../refusal';
import { translatorFor, type LabelKey } from '../translator';

/** Room for a full roster with titles, totals and mistakes. */
const MOST_ROWS = 2 * LIMITS.creators;

function inEveryLanguage(key: LabelKey): string[] {
  return LANGUAGES.map((language) => translatorFor(language)(key));
}

/** The report's own titles, so that it loads back whatever language it was made in. */
const TITLES: ColumnTitles = {
  handle: [...inEveryLanguage('reports.handle'), 'Username', "Creator's username"],
  target: [...inEveryLanguage('figures.target'), 'Targets', 'Monthly target', 'Diamonds target', 'Goal'],
};

/** Reads a workbook, CSV or pasted text against the month's roster. */
export async function previewSheet(
  scope: MemberScope,
  bytes: Uint8Array,
  { month = scope.month, locale = scope.user.locale }: { month?: Month; locale?: Language },
): Promise<SheetPreview> {
  const table = await readTable(bytes);
  if (table.length > MOST_ROWS) {
    refuse('too_large', `A list of targets can have at most ${MOST_ROWS} rows`, {
      what: 'rows',
      limit: MOST_ROWS,
    });
  }
  return (
    readTargetSheet(table, await listCreators(scope, month), TITLES, locale) ??
    refuse('no_target_columns', 'Give two columns, handle and target, or title exactly one column "Target"')
  );
}
