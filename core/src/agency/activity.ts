import { z } from 'zod';
import { statedRule } from '../bonus/api';
import { count, day, id, month } from '../contract/fields';

export const ACTIVITY_KINDS = [
  'joined',
  'left',
  'removed',
  'allowed_back',
  'code_changed',
  'cover_set',
  'cover_ended',
  'deputy_named',
  'deputy_ended',
  'assigned',
  'move_scheduled',
  'move_cancelled',
  'move_undone',
  'bonus_rule_changed',
  'goal_changed',
  'standing_rule_changed',
  'targets_changed',
  'targets_undone',
  'imported',
  'import_undone',
] as const;
export type ActivityKind = (typeof ACTIVITY_KINDS)[number];

const loggedRule = statedRule.extend({ currency: z.string() }).nullable();

/** Keys and numbers, never sentences, so that the log translates. */
export const activityDetails = z
  .object({
    /** How many creators it concerned. */
    count,
    /** The creator, when it concerned exactly one. */
    creatorId: id,
    month,
    /** The membership it was done to; for `assigned`, the one receiving agent, or `null` for nobody. */
    memberId: id.nullable(),
    fileName: z.string(),
    /** A goal, before and after. */
    from: count.nullable(),
    to: count.nullable(),
    cover: z.object({ coverId: id, from: day, through: day }),
    oldRule: loggedRule,
    newRule: loggedRule,
  })
  .partial();
export type ActivityDetails = z.infer<typeof activityDetails>;
