import type { Job } from '../jobs/job';

export const billingJobs: Job[] = [];
