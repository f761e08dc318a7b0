import { Kysely, PostgresIntrospector } from 'kysely';

/** For the few queries whose fastest form differs by database. */
export function isPostgres(db: object): boolean {
  return db instanceof Kysely && db.introspection instanceof PostgresIntrospector;
}
