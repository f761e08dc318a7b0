import type { BonusType, Decimal } from '@agency/core/bonus/projection';
import type { Month } from '@agency/core/calendar/dates';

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
}
