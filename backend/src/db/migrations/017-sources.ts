import { sql } from 'kysely';
import type { Migration } from '../schema';

/** Headers that were saved as "not used" only because nothing read them yet, as their keys. */
const NOW_READ = [
  'group',
  'grupo',
  'groupe',
  'gruppe',
  'グループ'.normalize('NFKD'),
  'graduationstatus',
  'estadodegraduacion',
  'statutdudiplome',
  'liveduration(hours)',
];

export const up: Migration = async (db) => {
  await sql`delete from "columnChoices" where field is null and header in (${sql.join(NOW_READ)})`.execute(
    db,
  );
};
