import { reloaded } from '../access/enter';
import { wholeAgency, type Scope, type Writer, type WriteScope } from '../access/scope';

export type Store = (scope: WriteScope) => Promise<void>;

/** Loads and computes, and gives back the writing that is left; `null` when there is nothing to do. */
export type Step = (scope: Scope) => Promise<Store | null>;

/**
 * Computes a step for the whole agency before the transaction, so that only the writing keeps others waiting.
 * If the roster has changed by then, the step is computed again under the lock. False when it had nothing to do.
 */
export async function takeStep({ scope, write }: Writer, step: Step): Promise<boolean> {
  const before = wholeAgency(await reloaded(scope));
  const computed = await step(before);
  if (!computed) return false;
  await write(async (narrowed) => {
    const locked = wholeAgency(narrowed);
    const store = locked.agency.rosterVersion === before.agency.rosterVersion ? computed : await step(locked);
    await store?.(locked);
  });
  return true;
}
