import type { Job } from '../jobs/job';

export const portalJobs: Job[] = [];
