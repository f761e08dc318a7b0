import { z } from 'zod';
import { BONUS_TYPES, PERCENT_DECIMALS } from './projection';
import { was } from '../contract/edits';
import type { Endpoints } from '../contract/endpoint';
import { count, day, done, id, idParams, month, monthQuery } from '../contract/fields';

const amount = z.string().describe('An exact decimal, such as "2500.00"');

export const BONUS_LIMITS = { value: 1_000_000_000, threshold: 1_000_000_000_000 } as const;

export const bonusValue = z
  .string()
  .regex(new RegExp(`^\\d{1,10}(\\.\\d{1,${PERCENT_DECIMALS}})?$`), 'Expected decimal text such as "0.005"')
  .refine((value) => Number(value) > 0, 'Must be above 0')
  .refine((value) => Number(value) <= BONUS_LIMITS.value, `Must be at most ${BONUS_LIMITS.value}`);

export const bonusRule = z
  .object({
    type: z.enum(BONUS_TYPES),
    value: bonusValue,
    threshold: count.max(BONUS_LIMITS.threshold).nullable().default(null),
  })
  .refine((rule) => rule.type === 'percent_of_diamonds' || rule.threshold === null, {
    path: ['threshold'],
    error: 'Only the percent rule has a threshold',
  });

export const statedRule = z.object({ type: z.enum(BONUS_TYPES), value: amount, threshold: count.nullable() });

/** One agent's projected bonus in one month. Without a rule, or without figures, amounts are `null`. */
export const bonusSummary = z.object({
  rule: statedRule.nullable(),
  currency: z.string(),
  minorDigits: count,
  /** The sum of the creators' projected diamonds. */
  projected: count.nullable(),
  /** Diamonds above the threshold, or creators on target. */
  counted: count.nullable(),
  amount: amount.nullable(),
  /** While a day is running, the amount as it stood at the last close. */
  amountAtClose: amount.nullable(),
  /** The month is over and its figures are final. */
  final: z.boolean(),
  /** Set for an agent who went during the month: the day on which it stood like this. */
  asOf: day.nullable(),
});
export type BonusSummary = z.infer<typeof bonusSummary>;

const bonusRow = z.object({
  creatorId: id,
  handle: z.string(),
  displayName: z.string(),
  projected: count.nullable(),
  target: count.nullable(),
  amount: amount.nullable(),
});
export type BonusRow = z.infer<typeof bonusRow>;

const bonus = bonusSummary.extend({
  month,
  today: day,
  rows: z.array(bonusRow),
  /** For an agent in a past month: the creators it credits them with who have since moved on. */
  movedAway: z.object({ creators: count, projected: count.nullable(), amount: amount.nullable() }).nullable(),
});
export type Bonus = z.infer<typeof bonus>;

/** An agent's month as it stood on the day they went. Later figures and moves do not change it. */
export const statementSummary = z.object({
  day,
  creatorCount: count,
  diamonds: count.nullable(),
  /** The rule applied to the diamonds earned by then, where `bonus` applies it to the projections. */
  amountSoFar: amount.nullable(),
  bonus: bonusSummary,
});
export type StatementSummary = z.infer<typeof statementSummary>;

const statement = statementSummary.extend({ bonus });
export type Statement = z.infer<typeof statement>;

export const bonusApi = {
  getMyBonus: {
    method: 'GET',
    path: '/bonus',
    summary: "The caller's projected bonus, with its breakdown",
    query: monthQuery,
    reply: bonus,
  },
  getAgentBonus: {
    method: 'GET',
    path: '/agents/:id/bonus',
    summary: "An agent's projected bonus, with its breakdown",
    params: idParams,
    query: monthQuery,
    reply: bonus,
  },
  listStatements: {
    method: 'GET',
    path: '/agents/:id/statements',
    summary: 'The statements of an agent who went during a month, oldest first',
    params: idParams,
    query: monthQuery,
    reply: z.object({ statements: z.array(statement) }),
  },
  setAllBonusRules: {
    method: 'PUT',
    path: '/agents/bonus-rule',
    summary: 'Give every agent the same rule from this month on',
    body: z.object({ rule: bonusRule }),
    reply: done,
  },
  setBonusRule: {
    method: 'PUT',
    path: '/agents/:id/bonus-rule',
    summary: "Set or clear an agent's rule from this month on. Past months keep theirs",
    params: idParams,
    body: z.object({ rule: bonusRule.nullable(), was }),
    reply: done,
  },
} as const satisfies Endpoints;
