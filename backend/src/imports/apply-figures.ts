import { randomUUID } from 'node:crypto';
import { planAllows } from '@agency/core/agency/subscription';
import type { SourceFigures } from '@agency/core/imports/source-figures';
import { insertCreators } from '../access/creators';
import type { Scope, WriteScope } from '../access/scope';
import { refreshStandings } from '../figures/standings';
import { wentLiveIn, writeRevisions } from '../figures/write-ledger';
import { refuse } from '../refusal';
import { assignByManager } from '../team/managers';
import { afterFigures } from './after-figures';
import { addToDraft, changesOf, openDraft, orRefuse, type FigureChanges } from './compute';
import { rewriteFacts } from './creator-facts';

/** Before subscribing, an agency may load its first figures and no more. */
export function mayLoadFigures({ plan, agency }: Scope): boolean {
  const state = plan.subscriptionState;
  return planAllows(state, 'paid') || (state === 'none' && agency.firstFiguresOn === null);
}

export function requireMayLoadFigures(scope: Scope): void {
  if (mayLoadFigures(scope)) return;
  refuse('plan_required', 'The first figures are in. Further ones need an active plan', {
    state: scope.plan.subscriptionState,
  });
}

export async function writeChanges(scope: WriteScope, { creators, revisions }: FigureChanges): Promise<void> {
  // Given now, the flag need not be written to each new creator a second time.
  const wentLive = wentLiveIn(revisions);
  const added = creators.flatMap(({ before, after }) =>
    before ? [] : { wentLive: wentLive.get(after.id) ?? null, ...after },
  );
  const outdated = await rewriteFacts(
    scope,
    creators.flatMap(({ before, after }) => (before ? { before, after } : [])),
  );
  await insertCreators(scope, added);
  await writeRevisions(scope, revisions);
  await refreshStandings(scope, outdated);
}

/** Applies a pull of the portal's feed, or the demo's figures, inside the caller's transaction. It has no undo. */
export async function applyFigures(scope: WriteScope, sources: readonly SourceFigures[]): Promise<void> {
  const draft = await openDraft(scope, { id: randomUUID(), number: null });
  const oldestFirst = sources.toSorted((one, other) => one.through.localeCompare(other.through));
  await addToDraft(scope, draft, oldestFirst);
  orRefuse(() => draft.requireRoom());
  const changes = await changesOf(scope, draft, null);
  await writeChanges(scope, changes);
  await assignByManager(scope, changes.listed);
  await afterFigures(scope);
}
