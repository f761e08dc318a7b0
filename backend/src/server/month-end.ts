import { addMonths, monthsFrom } from '@agency/core/calendar/dates';
import { visibleCreators } from '../access/creators';
import type { WriteScope } from '../access/scope';
import { touchRoster, updateAgency } from '../agencies/agencies';
import { carryTargets } from '../targets/store';
import { openStandings } from '../figures/standings';

/**
 * Closes every month that has ended since the agency was last touched. It runs before any other read or write
 * of a new month, so what it finds is what the old month ended with.
 */
export async function turnMonths(scope: WriteScope): Promise<void> {
  for (const ended of monthsFrom(scope.agency.openMonth, addMonths(scope.month, -1))) {
    await scope.db
      .insertInto('closedAssignments')
      .columns(['agencyId', 'creatorId', 'agentId', 'month'])
      .expression(
        visibleCreators(scope)
          .select((row) => ['agencyId', 'id', 'agentId', row.cast(row.val(ended), 'text').as('month')])
          .where('agentId', 'is not', null),
      )
      .execute();
    const begun = addMonths(ended, 1);
    if (scope.agency.carryTargets) await carryTargets(scope, begun);
    await openStandings(scope, begun);
  }
  await updateAgency(scope, { openMonth: scope.month });
  await touchRoster(scope);
}
