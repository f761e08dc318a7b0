import { DAY_MS } from '@agency/core/calendar/dates';
import { after, HOUR_MS } from '../clock';
import type { Job } from '../jobs/job';
import type { Services } from '../access/services';

export const importsJobs: Job[] = [
  {
    kind: 'drop-old-previews',
    everyMs: HOUR_MS,
    async run({ database, clock }: Services) {
      const dayAgo = after(clock(), -DAY_MS).toISOString();
      await database.transact((db) =>
        db.deleteFrom('previewFiles').where('createdAt', '<', dayAgo).execute(),
      );
    },
  },
];
