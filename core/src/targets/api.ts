import { z } from 'zod';
import { LIMITS } from '../contract/limits';
import { firstBadFloor, MOST_TIERS } from './rules';
import { agency } from '../agency/api';
import type { Endpoints, Refusals } from '../contract/endpoint';
import { count, id, idParams, instant, language, month, monthQuery } from '../contract/fields';

/** `null` is no target. */
const target = z.int().min(1).max(LIMITS.target).nullable();

const targetEdit = z.object({
  creatorId: id,
  diamondsTarget: target,
  /** The target that the editor saw. If it has changed since, the whole call is refused. */
  expected: target.optional(),
});
export type TargetEdit = z.infer<typeof targetEdit>;

/** The `details` of `stale_target`. */
export const staleTargets = z.object({ current: z.array(targetEdit.omit({ expected: true })) });

const targetChange = z.object({
  month,
  from: count.nullable(),
  to: count.nullable(),
  at: instant,
  cause: z.enum(['edit', 'undo', 'carry_over']),
  /** `null` for a carry-over, and once the account is deleted. */
  by: z.string().nullable(),
});
export type TargetChange = z.infer<typeof targetChange>;

const targetBaseline = z.object({
  creatorId: id,
  lastTarget: count.nullable(),
  lastResult: count.nullable(),
  /** `lastResult` is a projection, because that month is not final. */
  estimated: z.boolean(),
  /** The month has not begun, and will start with `lastTarget` unless one is set or cleared first. */
  willCarry: z.boolean(),
});
export type TargetBaseline = z.infer<typeof targetBaseline>;

const SHEET_PROBLEMS = ['unmatched', 'repeated', 'unreadable', 'too_large', 'empty'] as const;

const sheetProblem = z.object({
  /** Counted from 1, as the spreadsheet shows it. */
  row: count,
  handle: z.string(),
  value: z.string(),
  problem: z.enum(SHEET_PROBLEMS),
});
export type SheetProblem = z.infer<typeof sheetProblem>;

const sheetPreview = z.object({
  /** Ready to be sent to `PUT /targets`. */
  targets: z.array(targetEdit.required()),
  problems: z.array(sheetProblem),
});
export type SheetPreview = z.infer<typeof sheetPreview>;

/** `locale` says how numbers are written, and defaults to the user's. */
const sheetQuery = monthQuery.extend({ locale: language.optional() });

export const targetsApi = {
  setTargets: {
    method: 'PUT',
    path: '/targets',
    summary: 'Set or clear targets for this month or a later one, all or nothing',
    body: z.object({
      month,
      targets: z
        .array(targetEdit)
        .max(LIMITS.creators)
        .refine(
          (edits) => new Set(edits.map((edit) => edit.creatorId)).size === edits.length,
          'Each creator may appear once',
        ),
    }),
    reply: z.object({ changed: count, batchId: id.nullable() }),
  },
  undoTargets: {
    method: 'POST',
    path: '/targets/batches/:id/undo',
    summary: 'Put back what one call changed. Targets edited since are kept',
    params: idParams,
    reply: z.object({ restored: count, kept: count }),
  },
  getTargetBaselines: {
    method: 'GET',
    path: '/targets/baselines',
    summary: "Each creator's target and result in the month before, which rules start from",
    query: monthQuery,
    reply: z.object({ baselines: z.array(targetBaseline) }),
  },
  previewPastedTargets: {
    method: 'POST',
    path: '/targets/paste',
    summary: 'Match pasted rows of handle and target. Changes nothing',
    query: sheetQuery,
    body: z.object({ text: z.string() }),
    reply: sheetPreview,
  },
  previewTargetFile: {
    method: 'POST',
    path: '/targets/file',
    summary: 'Match the rows of an xlsx or CSV file. Changes nothing',
    query: sheetQuery,
    upload: true,
    reply: sheetPreview,
  },
  listTargetChanges: {
    method: 'GET',
    path: '/creators/:id/target-changes',
    summary: "Changes to a creator's targets, newest first",
    params: idParams,
    reply: z.object({ changes: z.array(targetChange) }),
  },
  updateTargetSettings: {
    method: 'PATCH',
    path: '/targets/settings',
    summary: 'Switch carry-over, or replace the tier ladder',
    body: z
      .object({
        carryTargets: z.boolean(),
        tierFloors: z
          .array(count)
          .min(1)
          .max(MOST_TIERS)
          .refine(
            (floors) => firstBadFloor(floors) === -1,
            `Floors start at 0 and rise, up to ${LIMITS.target}`,
          ),
      })
      .partial(),
    reply: agency,
  },
} as const satisfies Endpoints;

export const targetsRefusals = {
  /** A past month keeps the targets it ended with. */
  month_closed: 409,
  stale_target: 409,
  no_target_columns: 422,
} as const satisfies Refusals;
