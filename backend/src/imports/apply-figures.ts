import { randomUUID } from 'node:crypto';
import { planAllows } from '@agency/core/agency/subscription';
import type { SourceFigures } from '@agency/core/imports/source-figures';
import type { UndoRecord } from '@agency/core/imports/undo';
import { insertCreators } from '../access/creators';
import type { Scope, WriteScope } from '../access/scope';
import { keepPastStatuses } from '../creators/closed-months';
import { refreshStandings } from '../figures/standings';
import { wentLiveIn, writeRevisions } from '../figures/write-ledger';
import { refuse } from '../refusal';
import { assignByManager } from '../team/managers';
import { afterFigures } from './after-figures';
import { addToDraft, changesOf, openDraft, orRefuse, type FigureChanges } from './compute';
import { rewriteFacts } from './creator-facts';
import { dropDoubts } from './doubts';
import type { Store } from './write-step';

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

/** Returns the rows that it added to the rosters of closed months. */
export async function writeChanges(
  scope: WriteScope,
  { creators, revisions, listed }: FigureChanges,
): Promise<NonNullable<UndoRecord['closedRows']>> {
  // Given now, the flag need not be written to each new creator a second time.
  const wentLive = wentLiveIn(revisions);
  const added = creators.flatMap(({ before, after }) =>
    before ? [] : { wentLive: wentLive.get(after.id) ?? null, ...after },
  );
  const described = creators.flatMap(({ before, after }) => (before ? { before, after } : []));
  const closedRows = await keepPastStatuses(scope, described);
  const outdated = await rewriteFacts(scope, described);
  await insertCreators(scope, added);
  await writeRevisions(scope, revisions);
  await refreshStandings(scope, outdated);
  await dropDoubts(scope, listed);
  return closedRows;
}

/** The step that applies a pull of the portal's feed. It has no undo. */
export function figuresStep(sources: readonly SourceFigures[]): (scope: Scope) => Promise<Store> {
  return async (scope) => {
    const draft = await openDraft(scope, { id: randomUUID(), number: null });
    const oldestFirst = sources.toSorted((one, other) => one.through.localeCompare(other.through));
    await addToDraft(scope, draft, oldestFirst);
    orRefuse(() => draft.requireRoom());
    const changes = await changesOf(scope, draft, null);
    return async (locked) => {
      await writeChanges(locked, changes);
      await assignByManager(locked, changes.listed);
      await afterFigures(locked);
    };
  };
}

/** The same, all inside the caller's transaction. */
export async function applyFigures(scope: WriteScope, sources: readonly SourceFigures[]): Promise<void> {
  const store = await figuresStep(sources)(scope);
  await store(scope);
}
