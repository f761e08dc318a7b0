import { reloaded } from '../access/enter';
import type { WriteScope } from '../access/scope';
import { followFigures } from '../targets/month-start';
import { forgetOutdatedDeclines } from '../team/differences';

/** What other features do in the same transaction, once figures and standings have changed. */
const STEPS: ((scope: WriteScope) => Promise<void>)[] = [followFigures, forgetOutdatedDeclines];

export async function afterFigures(scope: WriteScope): Promise<void> {
  const current = await reloaded(scope);
  for (const step of STEPS) await step(current);
}
