import { billingJobs } from '../billing/jobs';
import { importsJobs } from '../imports/jobs';
import { pullJob } from '../portal/jobs';
import { systemJobs } from '../system/jobs';
import { pendingBatchesJob } from '../targets/bulk-edits';
import { todayJobs } from '../today/jobs';
import type { Job } from '../jobs/job';

export const JOBS: Job[] = [
  ...systemJobs,
  ...importsJobs,
  pullJob,
  ...todayJobs,
  ...billingJobs,
  pendingBatchesJob,
];
