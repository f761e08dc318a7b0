import type { Job } from '../jobs/job';

export const importsJobs: Job[] = [];
