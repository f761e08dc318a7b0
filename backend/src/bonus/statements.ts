import type { Day, Month } from '@agency/core/calendar/dates';
import type { Creator } from '@agency/core/roster/api';
import type { Scope, WriteScope } from '../access/scope';
import { creditedCreators } from '../creators/roster';
import { bonusTermsIn, type BonusTerms } from './rules';

/** Holds no name, so that a deleted creator or account leaves none behind. */
export interface StoredStatement {
  agentId: string;
  day: Day;
  terms: BonusTerms;
  creators: Pick<Creator, 'id' | 'status' | 'diamonds' | 'projected' | 'target'>[];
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
  const basis: Pick<StoredStatement, 'terms' | 'creators'> = {
    terms: (await bonusTermsIn(scope, month))(agentId),
    creators: credited.map(({ id, status, diamonds, projected, target }) => ({
      id,
      status,
      diamonds,
      projected,
      target,
    })),
  };
  await scope.db
    .insertInto('statements')
    .values({ agencyId: scope.agency.id, agentId, month, day, basis: JSON.stringify(basis) })
    .execute();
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
