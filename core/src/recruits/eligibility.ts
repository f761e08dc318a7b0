export interface EligibilityCriteria {
  requireAdult: boolean;
  /** 0 switches the criterion off. */
  minFollowers: number;
  requireNoOtherAgency: boolean;
}

export const DEFAULT_ELIGIBILITY_CRITERIA: EligibilityCriteria = {
  requireAdult: true,
  minFollowers: 1_000,
  requireNoOtherAgency: true,
};

export const ELIGIBILITY_CHECKS = ['age', 'followers', 'no_other_agency'] as const;

interface RecruitFacts {
  ageConfirmed: boolean;
  followers: number;
  noOtherAgency: boolean;
}

export interface Eligibility {
  eligible: boolean;
  minFollowers: number;
  /** One for each criterion that is switched on. */
  results: { criterion: (typeof ELIGIBILITY_CHECKS)[number]; passed: boolean }[];
}

export function eligibilityOf(recruit: RecruitFacts, criteria: EligibilityCriteria): Eligibility {
  const { requireAdult, minFollowers, requireNoOtherAgency } = criteria;
  const results: Eligibility['results'] = [];
  if (requireAdult) results.push({ criterion: 'age', passed: recruit.ageConfirmed });
  if (minFollowers > 0) results.push({ criterion: 'followers', passed: recruit.followers >= minFollowers });
  if (requireNoOtherAgency) results.push({ criterion: 'no_other_agency', passed: recruit.noOtherAgency });
  return { eligible: results.every(({ passed }) => passed), minFollowers, results };
}
