import { MEMBER_READS } from '../../../src/access/door';

export const cases = {
  getMonthResult: MEMBER_READS,
  getCreatorsCsv: MEMBER_READS,
  getAgentsCsv: MEMBER_READS,
  getMonthWorkbook: MEMBER_READS,
};
