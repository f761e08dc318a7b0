import type { Month } from '@agency/core/calendar/dates';
import { overviewApi } from '@agency/core/overview/api';
import { creatorsApi, type Leavers } from '@agency/core/roster/api';
import { caughtUp } from '@agency/core/roster/catch-up';
import { injectQuery } from '@/store/endpoints';

export const listCreators = injectQuery(creatorsApi, 'listCreators', {
  providesTags: ['roster'],
  storedFirst: (input) => !input.query?.month,
  async catchUp(held, { query }, ask) {
    const outcome = await ask(creatorsApi.listCreators, { query: { ...query, since: held.version } });
    return outcome.ok ? { ok: true, data: caughtUp(held, outcome.data) } : outcome;
  },
});

export const getCreatorPage = injectQuery(overviewApi, 'getCreatorPage', {
  providesTags: ['roster', 'agency'],
});

export const getRosterCues = injectQuery(overviewApi, 'getRosterCues', {
  providesTags: ['imports', 'team', 'agency', 'notes'],
});

/** The input under which the app keeps a month's roster. Leave `month` out for this month. */
export function rosterInput(month?: Month): { query: { month?: Month; leavers: Leavers } } {
  return { query: { ...(month && { month }), leavers: 'in_month' } };
}
