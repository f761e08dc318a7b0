import type { Job } from '../jobs/job';

export const todayJobs: Job[] = [];
