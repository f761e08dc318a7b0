import type { Kysely } from 'kysely';
import type { Migration } from '../schema';

interface PreviewFile {
  importId: string;
  position: number;
  figures: string;
  lastDay: string;
  rowCount: number;
}

/** An import holds at most this many files, so positions from here on are free. */
const MOST_FILES = 100;

/** A waiting file held all its periods in one row. Now each has its own. */
async function splitWaitingFiles(db: Kysely<{ previewFiles: PreviewFile }>): Promise<void> {
  for (const key of await db.selectFrom('previewFiles').select(['importId', 'position']).execute()) {
    const file = await db
      .deleteFrom('previewFiles')
      .where((row) => row.and(key))
      .returningAll()
      .executeTakeFirstOrThrow();
    const periods = JSON.parse(file.figures) as { through: string; takenAt: number; listings: object[] }[];
    for (const [index, period] of periods.entries()) {
      const listings = period.listings.map((listing) => ({ ...listing, group: null }));
      const figures = JSON.stringify({ ...period, listings, dated: period.takenAt % 60_000 === 0 });
      const position = file.position + index * MOST_FILES;
      await db
        .insertInto('previewFiles')
        .values({ ...file, position, figures, lastDay: period.through, rowCount: listings.length })
        .execute();
    }
  }
}

export const up: Migration = async (db) => {
  await db.schema.alterTable('creators').addColumn('portalGroup', 'text').execute();
  await db.schema.alterTable('imports').addColumn('sentBy', 'text').execute();
  await db.schema.alterTable('imports').addColumn('work', 'text').execute();

  const previewFiles = db.schema.alterTable('previewFiles');
  await previewFiles.renameColumn('reports', 'figures').execute();
  await previewFiles.addColumn('sentBy', 'text').execute();
  await previewFiles.addColumn('lastDay', 'text').execute();
  await previewFiles.addColumn('rowCount', 'integer').execute();
  await splitWaitingFiles(db as Kysely<{ previewFiles: PreviewFile }>);
};
