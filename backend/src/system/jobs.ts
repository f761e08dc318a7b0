import { DAY_MS } from '@agency/core/calendar/dates';
import { backUp } from '../backups/backup';
import { HOUR_MS } from '../clock';
import type { Db } from '../db/database';
import { deletionJob } from '../deletion/agencies';
import type { ServerJob } from '../jobs/job';
import { advanceSteadyTime, surelyPast } from '../jobs/surely-past';

async function sweep(db: Db, now: Date): Promise<void> {
  await advanceSteadyTime(db, now);
  const past = await surelyPast(db, now);
  const expired = [
    ['sessions', past],
    ['mailLinks', past],
    // These last minutes, and nobody misses one that a wrong clock takes early.
    ['attempts', now],
    ['requestKeys', now],
  ] as const;
  for (const [table, limit] of expired)
    await db.deleteFrom(table).where('expiresAt', '<=', limit.toISOString()).execute();
}

export const systemJobs: ServerJob[] = [
  {
    kind: 'sweep',
    everyMs: HOUR_MS,
    run: ({ database, clock }) => database.transact((db) => sweep(db, clock())),
  },
  {
    kind: 'backup',
    everyMs: DAY_MS,
    async run({ database, config, clock }) {
      if (database.file) await backUp(database.file, config.backupDir, clock());
    },
  },
  deletionJob,
];
