import { setImmediate } from 'node:timers/promises';
import { readAgency, writeAgency } from '../access/enter';
import { seenBy } from '../access/scope';
import { nextHourInZone } from '../clock';
import type { Job } from '../jobs/job';
import type { Services } from '../access/services';
import { forgetOldAppearances } from './appearances';
import { listFor, storeList, type PersonalList } from './lists';

const MORNING_HOUR = 6;

/** Builds every member's list before taking the agency's lock, so that no one's edit waits for it. */
async function buildLists(services: Services, agencyId: string): Promise<void> {
  const agency = await readAgency(services, agencyId);
  const members = await agency.db
    .selectFrom('memberships')
    .selectAll()
    .where('agencyId', '=', agencyId)
    .where('status', '=', 'active')
    .execute();
  const lists: PersonalList[] = [];
  for (const member of members) {
    lists.push(await listFor(seenBy(agency, member), { afresh: true }));
    await setImmediate();
  }
  await writeAgency(services, agencyId, async (scope) => {
    await scope.db.deleteFrom('morningLists').where('agencyId', '=', agencyId).execute();
    for (const list of lists) await storeList(scope, list);
    await forgetOldAppearances(scope);
  });
}

export const todayJobs: Job[] = [
  {
    kind: 'morning',
    plan: 'edit',
    next: (after, timeZone) => nextHourInZone(after, MORNING_HOUR, timeZone),
    run: buildLists,
  },
];
