import type { Job } from '../jobs/job';
import { nextPull, PULL_JOB } from './schedule';
import { syncAgency } from './sync';

export const portalJobs: Job[] = [{ kind: PULL_JOB, plan: 'edit', next: nextPull, run: syncAgency }];
