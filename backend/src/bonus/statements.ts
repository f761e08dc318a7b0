import type { Day, Month } from '@agency/core/calendar/dates';
import type { Creator } from '@agency/core/roster/api';
import type { Scope, WriteScope } from '../access/scope';
import { creditedCreators, listSome } from '../creators/roster';
import { bonusTermsIn, type BonusTerms } from './rules';

/** Holds no name, so that a deleted creator or account leaves none behind. */
export interface StoredStatement {
  agentId: string;
  day: Day;
  terms: BonusTerms;
  creators: Pick<Creator, 'id' | 'status' | 'diamonds' | 'projected' | 'target'>[];
}

function basisOf(terms: BonusTerms, credited: StoredStatement['creators']): string {
  const creators = credited.map(({ id, status, diamonds, projected, target }) => ({
    id,
    status,
    diamonds,
    projected,
    target,
  }));
  return JSON.stringify({ terms, creators });
}

/** Keeps an agent's month as it stands, before their going unassigns its creators. */
export async function keepStatement(
  scope: WriteScope,
  agentId: string,
  month: Month,
  day: Day,
): Promise<void> {
  const credited = await creditedCreators({ ...scope, agentId }, month);
  if (credited.length === 0) return;
  const basis = basisOf((await bonusTermsIn(scope, month))(agentId), credited);
  await scope.db
    .insertInto('statements')
    .values({ agencyId: scope.agency.id, agentId, month, day, basis, at: scope.now.toISOString() })
    .execute();
}

export async function dropLastStatement({ db }: WriteScope, agentId: string, month: Month): Promise<void> {
  const theirs = db
    .selectFrom('statements')
    .select('id')
    .where((row) => row.and({ agentId, month }));
  await db.deleteFrom('statements').where('id', 'in', theirs.orderBy('id', 'desc').limit(1)).execute();
}

/** A month's statements, oldest first. */
export async function storedStatements(
  { db, agency }: Scope,
  month: Month,
  agentId?: string,
): Promise<StoredStatement[]> {
  const rows = await db
    .selectFrom('statements')
    .select(['agentId', 'day', 'basis'])
    .where((row) => row.and({ agencyId: agency.id, month, agentId }))
    .orderBy('id')
    .execute();
  return rows.map(({ basis, ...row }) => ({ ...(JSON.parse(basis) as StoredStatement), ...row }));
}

/** After an import is undone, gives the statements made since it was applied the figures they would have had. */
export async function restateAfterUndo(scope: WriteScope, appliedAt: string): Promise<void> {
  const rows = await scope.db
    .selectFrom('statements')
    .selectAll()
    .where('agencyId', '=', scope.agency.id)
    .where('at', '>=', appliedAt)
    .execute();
  for (const row of rows) {
    const { terms, creators } = JSON.parse(row.basis) as StoredStatement;
    const remaining = await listSome(
      scope,
      row.month,
      creators.map(({ id }) => id),
    );
    const figures = new Map(remaining.map(({ id, diamonds, projected }) => [id, { diamonds, projected }]));
    const restated = creators.flatMap((creator) =>
      figures.has(creator.id) ? { ...creator, ...figures.get(creator.id) } : [],
    );
    await scope.db
      .updateTable('statements')
      .set({ basis: basisOf(terms, restated) })
      .where('id', '=', row.id)
      .execute();
  }
}
