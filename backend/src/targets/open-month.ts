import { addMonths, type Month } from '@agency/core/calendar/dates';
import { MONTHS_AHEAD } from '@agency/core/targets/rules';
import type { Scope } from '../access/scope';
import { refuse } from '../refusal';

export function requireOpenMonth(scope: Scope, month: Month): void {
  if (month < scope.month) {
    refuse('month_closed', 'A past month keeps the targets and goals it ended with', { month });
  }
  if (month > addMonths(scope.month, MONTHS_AHEAD)) {
    refuse('invalid_request', `Targets and goals can be set at most ${MONTHS_AHEAD} months ahead`);
  }
}
