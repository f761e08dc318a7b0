import { LIMITS } from '@agency/core/contract/limits';
import type { SheetPreview, SheetQuery } from '@agency/core/targets/api';
import { readTargetSheet } from '@agency/core/targets/sheet';
import type { Table } from '@agency/core/text/table';
import type { MemberScope } from '../access/scope';
import { listCreators } from '../creators/roster';
import { refuse } from '../refusal';
import { targetSettingsOf } from './settings';

/** Room for a full roster with titles, totals and mistakes. */
const MOST_ROWS = 2 * LIMITS.creators;
const MOST_SHEETS = 20;

/** Reads the first table that has handles and targets against the month's roster. */
export async function previewSheet(
  scope: MemberScope,
  tables: readonly Table[],
  query: SheetQuery,
): Promise<SheetPreview> {
  const {
    month = scope.month,
    locale = scope.user.locale,
    untitled = 'diamonds',
    sheet: only,
    ...choice
  } = query;
  if (tables.reduce((rows, table) => rows + table.length, 0) > MOST_ROWS) {
    const details = { what: 'rows', limit: MOST_ROWS };
    refuse('too_large', `A list of targets can have at most ${MOST_ROWS} rows`, details);
  }
  const chosen = Object.values(choice);
  if (
    chosen.length > 0 &&
    (choice.handle === undefined || new Set(chosen).size < Math.max(2, chosen.length))
  ) {
    refuse('invalid_request', 'Name the column of handles and at least one other, each once');
  }
  const context = {
    roster: await listCreators(scope, month),
    levels: (await targetSettingsOf(scope)).levels,
    locale,
    untitled,
    choice: chosen.length > 0 ? choice : undefined,
  };
  const readings = tables.slice(0, MOST_SHEETS).flatMap((table, sheet) => {
    return (only ?? sheet) === sheet ? [{ sheet, ...readTargetSheet(table, context) }] : [];
  });
  const best =
    readings.find(({ targets }) => targets.length > 0) ??
    readings.find(({ namesCreators }) => namesCreators) ??
    readings.find(({ certainty }) => certainty !== 'unknown') ??
    readings[0];
  const columns = { sheet: best?.sheet ?? 0, offered: best?.offered ?? [], choice: best?.choice ?? {} };
  if (!best || best.certainty === 'unknown') {
    const message =
      'Could not tell which column is which. Title them, as in "Handle" and "Target", or name them in the query';
    refuse('no_target_columns', message, columns);
  }
  return { targets: best.targets, problems: best.problems, columns, unsure: best.certainty === 'likely' };
}
