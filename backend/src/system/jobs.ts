import { HOUR_MS } from '../clock';
import type { ServerJob } from '../jobs/job';

const EXPIRING = ['sessions', 'mailLinks', 'attempts', 'requestKeys'] as const;

export const systemJobs: ServerJob[] = [
  {
    kind: 'sweep',
    everyMs: HOUR_MS,
    run: ({ database, clock }) =>
      database.transact(async (db) => {
        for (const table of EXPIRING)
          await db.deleteFrom(table).where('expiresAt', '<=', clock().toISOString()).execute();
      }),
  },
];
