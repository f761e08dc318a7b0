import { OWNER_READS } from '../access/door';
import { route, type Route } from '../access/route';
import { finishSetup, isSetupFinished } from './progress';

export const setupRoutes: Route[] = [
  route('getSetup', OWNER_READS, async ({ scope }) => ({ finished: await isSetupFinished(scope) })),

  route('finishSetup', OWNER_READS, async ({ write }) => {
    await write(finishSetup);
    return { finished: true };
  }),
];
