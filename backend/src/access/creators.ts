import type {
  DeleteQueryBuilder,
  DeleteResult,
  Expression,
  ExpressionBuilder,
  Insertable,
  Kysely,
  SelectQueryBuilder,
  SqlBool,
  UpdateQueryBuilder,
  UpdateResult,
} from 'kysely';
import { inBatches } from '../db/batches';
import { putRows } from '../db/put-rows';
import type { Tables } from '../db/tables/all';
import type { CreatorRow, CreatorsTable } from '../db/tables/figures';
import { notFound } from '../refusal';
import { coversToday } from './covers';
import { wholeAgency, type Scope, type WriteScope } from './scope';

// Feature code's handle has no `creators` table. These functions are the way to it, and each applies the scope.

export type CreatorsQuery = SelectQueryBuilder<Tables, 'creators', object>;
type NewCreator = Omit<Insertable<CreatorsTable>, 'agencyId'>;

function unguarded(scope: Scope): Kysely<Tables> {
  return scope.db as Kysely<Tables>;
}

function inScope(scope: Scope): (row: ExpressionBuilder<Tables, 'creators'>) => Expression<SqlBool> {
  const { agency, agentId } = scope;
  return (row) => {
    const inAgency = row('creators.agencyId', '=', agency.id);
    if (agentId === null) return inAgency;
    // One list, and not an `or`, so that the index on agents is used.
    const agents = coversToday(scope)
      .select('covers.agentId')
      .where('covers.coverId', '=', agentId)
      .unionAll(
        scope.db
          .selectFrom('memberships')
          .select('memberships.id as agentId')
          .where('memberships.id', '=', agentId),
      );
    return inAgency.and(row('creators.agentId', 'in', agents));
  };
}

/** The creators that the caller may see and work. Join and select from here, or use it as a subquery. */
export function visibleCreators(scope: Scope): CreatorsQuery {
  return unguarded(scope).selectFrom('creators').where(inScope(scope));
}

/** The creators who count in the caller's totals, goal and bonus, which those whom an agent covers do not. */
export function ownCreators(scope: Scope): CreatorsQuery {
  const creators = visibleCreators(wholeAgency(scope));
  return scope.agentId === null ? creators : creators.where('creators.agentId', '=', scope.agentId);
}

/** Of rows read from the caller's agency, those about a creator whom the caller may see. */
export async function onlyVisible<Row extends { creatorId: string }>(
  scope: Scope,
  rows: Row[],
): Promise<Row[]> {
  if (scope.agentId === null) return rows;
  const ids = new Set((await visibleCreators(scope).select('id').execute()).map(({ id }) => id));
  return rows.filter(({ creatorId }) => ids.has(creatorId));
}

/** The creators with these ids, each once. One that is foreign or missing makes the whole call a 404. */
export async function requireCreators(scope: Scope, ids: readonly string[]): Promise<CreatorRow[]> {
  const wanted = [...new Set(ids)];
  const batches = await inBatches(wanted, (batch) =>
    visibleCreators(scope).selectAll().where('id', 'in', batch).execute(),
  );
  const found = batches.flat();
  return found.length === wanted.length ? found : notFound();
}

export async function requireCreator(scope: Scope, id: string): Promise<CreatorRow> {
  const [creator] = await requireCreators(scope, [id]);
  return creator ?? notFound();
}

// After any of the writes below, call `touchRoster`, or `refreshStandings` if joinedOn changed.

export async function insertCreators(scope: WriteScope, creators: readonly NewCreator[]): Promise<void> {
  const rows = creators.map((creator) => ({ ...creator, agencyId: scope.agency.id }));
  await putRows(unguarded(scope), 'creators', rows);
}

export function updateCreators(
  scope: WriteScope,
): UpdateQueryBuilder<Tables, 'creators', 'creators', UpdateResult> {
  return unguarded(scope).updateTable('creators').where(inScope(scope));
}

export function deleteCreators(scope: WriteScope): DeleteQueryBuilder<Tables, 'creators', DeleteResult> {
  return unguarded(scope).deleteFrom('creators').where(inScope(scope));
}
