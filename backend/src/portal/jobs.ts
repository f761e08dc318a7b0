import type { Job } from '../jobs/job';
import { nextPull } from './schedule';
import { syncAgency } from './sync';

export const pullJob: Job = { kind: 'portal-pull', plan: 'edit', next: nextPull, run: syncAgency };
