import type { Expression, ExpressionBuilder, SqlBool } from 'kysely';
import { visibleCreators } from '../access/creators';
import type { Scope } from '../access/scope';
import type { Tables } from '../db/tables/all';
import { INVENTED_ID_PREFIX, sampleRoster } from './invented-creators';

/** The sample's leavers come without an ID, as real ones do, and are known by handle and manager. */
function isInvented(row: ExpressionBuilder<Tables, 'creators'>, now: Date): Expression<SqlBool> {
  const leavers = sampleRoster(now).filter(({ leftOn }) => leftOn !== null);
  return row.or([
    row('portalCreatorId', 'like', `${INVENTED_ID_PREFIX}%`),
    ...leavers.map(({ handle, manager }) => row.and({ handle, manager, portalCreatorId: null })),
  ]);
}

/** The agency's creators that came from the sample export, the stand-in portal or the demo. */
export async function inventedCreatorIds(scope: Scope): Promise<string[]> {
  const invented = visibleCreators(scope).where((row) => isInvented(row, scope.now));
  return (await invented.select('id').execute()).map(({ id }) => id);
}

export async function creatorOrigins(scope: Scope): Promise<{ invented: number; real: number }> {
  const { all, invented } = await visibleCreators(scope)
    .select((row) => [
      row.fn.countAll<number>().as('all'),
      row.fn.countAll<number>().filterWhere(isInvented(row, scope.now)).as('invented'),
    ])
    .executeTakeFirstOrThrow();
  return { invented, real: all - invented };
}
