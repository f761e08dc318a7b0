import { DAY_MS } from '@agency/core/calendar/dates';
import { backUp } from '../backups/backup';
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
  {
    kind: 'backup',
    everyMs: DAY_MS,
    async run({ database, config, clock }) {
      if (database.file) await backUp(database.file, config.backupDir, clock());
    },
  },
];
