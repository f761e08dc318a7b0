import type { Services } from '../access/services';
import { HOUR_MS, MINUTE_MS } from '../clock';
import type { Job } from '../jobs/job';
import { surelyPast } from '../jobs/surely-past';
import { FINISH_IMPORTS, finishImports } from './run-import';

export const importsJobs: Job[] = [
  { kind: FINISH_IMPORTS, everyMs: MINUTE_MS, run: finishImports },
  {
    kind: 'drop-old-previews',
    everyMs: HOUR_MS,
    async run({ database, clock }: Services) {
      await database.transact(async (db) => {
        await db
          .deleteFrom('previewFiles')
          .where('createdAt', '<', (await surelyPast(db, clock())).toISOString())
          .where('importId', 'not in', db.selectFrom('imports').select('id').where('work', 'is not', null))
          .execute();
      });
    },
  },
];
