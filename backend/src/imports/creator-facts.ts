import type { CreatorFacts } from '@agency/core/figures/matching';
import { updateCreators, visibleCreators } from '../access/creators';
import type { Scope, WriteScope } from '../access/scope';
import { inBatches } from '../db/batches';

const FACTS = [
  'portalCreatorId',
  'handle',
  'displayName',
  'status',
  'joinedOn',
  'manager',
  'listedAt',
] as const;

export function loadFacts(scope: Scope): Promise<CreatorFacts[]> {
  return visibleCreators(scope)
    .select(['id', ...FACTS])
    .execute();
}

/** Writes what differs, and returns the creators whose standings that puts out of date. */
export async function rewriteFacts(
  scope: WriteScope,
  changes: readonly { before: CreatorFacts; after: CreatorFacts }[],
): Promise<string[]> {
  // Usually nothing but the stamp changes, and alike for everyone, so equal changes share a statement.
  await inBatches(changes, async (batch) => {
    const idsByChange = new Map<string, string[]>();
    for (const { before, after } of batch) {
      const differing = FACTS.filter((fact) => before[fact] !== after[fact]);
      if (differing.length === 0) continue;
      const change = JSON.stringify(after, differing);
      if (!idsByChange.get(change)?.push(after.id)) idsByChange.set(change, [after.id]);
    }
    for (const [change, ids] of idsByChange) {
      await updateCreators(scope)
        .set(JSON.parse(change) as Partial<CreatorFacts>)
        .where('id', 'in', ids)
        .execute();
    }
  });
  return changes
    .filter(({ before, after }) => before.status !== after.status || before.joinedOn !== after.joinedOn)
    .map(({ after }) => after.id);
}
