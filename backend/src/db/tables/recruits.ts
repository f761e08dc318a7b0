import type { RecruitFields } from '@agency/core/recruits/api';
import type { Flag } from '../flag';

export interface RecruitRow extends Omit<RecruitFields, 'ageConfirmed' | 'noOtherAgency'> {
  id: string;
  agencyId: string;
  /** The membership whose pipeline it is in. */
  agentId: string;
  ageConfirmed: Flag;
  noOtherAgency: Flag;
  /** JSON: the result of the last check. */
  eligibility: string | null;
  updatedAt: string;
}

export interface RecruitsTables {
  recruits: RecruitRow;
  /** `criteria` is JSON. An agency with no row has the defaults. */
  eligibilityCriteria: { agencyId: string; criteria: string };
}
