import type { BonusType, Decimal } from '@agency/core/bonus/projection';
import type { Day, Month } from '@agency/core/calendar/dates';
import type { Generated } from 'kysely';

export interface BonusTables {
  /** A row holds from its month until the agent's next row. One without a type clears the rule. */
  bonusRules: {
    agencyId: string;
    agentId: string;
    fromMonth: Month;
    type: BonusType | null;
    value: Decimal | null;
    threshold: number | null;
    currency: string;
  };
  /** An agent's month on the day they went. `basis` is JSON: the terms, and each creator's figures. */
  statements: {
    id: Generated<number>;
    agencyId: string;
    agentId: string;
    month: Month;
    day: Day;
    at: string;
    basis: string;
  };
}
