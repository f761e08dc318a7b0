import type { SelectQueryBuilder } from 'kysely';
import type { Tables } from '../db/tables/all';
import type { Scope } from './scope';

type CoversQuery = SelectQueryBuilder<Omit<Tables, 'creators'>, 'covers', object>;

/** The agency's covers that are in force. Both dates count, in the agency's zone. */
export function coversToday({ db, agency, today }: Pick<Scope, 'db' | 'agency' | 'today'>): CoversQuery {
  return db
    .selectFrom('covers')
    .where('covers.agencyId', '=', agency.id)
    .where('covers.from', '<=', today)
    .where('covers.through', '>=', today);
}
