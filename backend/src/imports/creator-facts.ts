import { differenceOf, FACTS, type CreatorFacts } from '@agency/core/imports/register';
import { updateCreators, visibleCreators } from '../access/creators';
import type { Scope, WriteScope } from '../access/scope';
import { inBatches } from '../db/batches';

/** PostgreSQL may walk the whole agency for each statement, so they are few and large. */
const IDS_PER_UPDATE = 2500;

export interface FactsChange {
  before: CreatorFacts;
  after: CreatorFacts;
}

export function loadFacts(scope: Scope): Promise<CreatorFacts[]> {
  return visibleCreators(scope)
    .select(['id', ...FACTS])
    .execute();
}

/** Writes what differs, and returns the creators whose standings that puts out of date. */
export async function rewriteFacts(scope: WriteScope, changes: readonly FactsChange[]): Promise<string[]> {
  // Usually nothing but the stamp changes, and alike for everyone, so equal changes share a statement.
  const idsByChange = new Map<string, string[]>();
  await inBatches(changes, async (batch) => {
    for (const { before, after } of batch) {
      const change = JSON.stringify(differenceOf(after, before));
      if (change !== '{}' && !idsByChange.get(change)?.push(after.id)) idsByChange.set(change, [after.id]);
    }
  });
  await inBatches([...idsByChange], async (batch) => {
    for (const [change, ids] of batch) {
      const update = updateCreators(scope).set(JSON.parse(change) as Partial<CreatorFacts>);
      await inBatches(ids, (some) => update.where('id', 'in', some).execute(), IDS_PER_UPDATE);
    }
  });
  return changes
    .filter(({ before, after }) => before.joinedOn !== after.joinedOn)
    .map(({ after }) => after.id);
}
