import { z } from 'zod';
import { count, id, month } from '../contract/fields';

export const ACTIVITY_KINDS = [
  'joined',
  'left',
  'removed',
  'allowed_back',
  'code_changed',
  'assigned',
  'targets_changed',
  'targets_undone',
  'imported',
  'import_undone',
] as const;
export type ActivityKind = (typeof ACTIVITY_KINDS)[number];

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
  })
  .partial();
export type ActivityDetails = z.infer<typeof activityDetails>;
