import { addMonths, monthsFrom, type Month } from '@agency/core/calendar/dates';
import type { WriteScope } from '../access/scope';
import { touchRoster, updateAgency } from '../agencies/agencies';
import { closeRoster, reopenRoster } from '../creators/closed-months';
import { stepRebuild } from '../figures/standings';
import { dropAutomaticTargets, startTargets } from '../targets/month-start';
import { closeTeam, reopenTeam } from '../team/months';

/** Is given the month that ends or reopens. In its scope, that month is still open or still closed. */
type MonthStep = (scope: WriteScope, month: Month) => Promise<unknown>;

const CLOSING: MonthStep[] = [
  closeRoster,
  closeTeam,
  (scope, ended) => startTargets(scope, addMonths(ended, 1)),
];

const REOPENING: MonthStep[] = [
  reopenTeam,
  (scope, reopened) => dropAutomaticTargets(scope, addMonths(reopened, 1)),
  reopenRoster,
];

async function runSteps(
  steps: readonly MonthStep[],
  scope: WriteScope,
  month: Month,
  openMonth: Month,
): Promise<void> {
  for (const step of steps) await step({ ...scope, agency: { ...scope.agency, openMonth } }, month);
}

/**
 * Does the next piece of what an agency needs before it is read or written: a step of rebuilding its standings,
 * or else closing or reopening months until the scope's is the open one. Nothing else runs in a new month before
 * this, so what it finds is what the old month ended with.
 */
export async function turnMonths(scope: WriteScope): Promise<void> {
  if (await stepRebuild(scope)) return;
  const { openMonth } = scope.agency;
  for (const month of monthsFrom(openMonth, addMonths(scope.month, -1)))
    await runSteps(CLOSING, scope, month, month);
  for (const month of monthsFrom(scope.month, addMonths(openMonth, -1)).reverse()) {
    await runSteps(REOPENING, scope, month, addMonths(month, 1));
  }
  await updateAgency(scope, { openMonth: scope.month });
  await touchRoster(scope);
}
