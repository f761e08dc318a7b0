import { z } from 'zod';
import { agency } from '../agency/api';
import { was } from '../contract/edits';
import type { Endpoints, Refusals } from '../contract/endpoint';
import { count, id, idParams, instant, month, monthQuery } from '../contract/fields';
import { LIMITS } from '../contract/limits';
import { LANGUAGES } from '../text/languages';
import { baseline } from './baseline';
import { levels } from './levels';
import { FIELDS, TARGET_MEASURES, targetValue } from './measures';
import { ruleSet } from './rules';
import { tierFloors } from './tier-floors';

const measure = z.enum(TARGET_MEASURES);

/** `null` clears a target, and a measure that is left out stays. */
const newTargets = z.object({
  creatorId: id,
  diamondsTarget: targetValue.diamonds.nullish(),
  daysTarget: targetValue.days.nullish(),
  hoursTarget: targetValue.hours.nullish(),
});

const targetEdit = newTargets
  .extend({
    /** The targets that the editor saw. If one has changed since, the whole call is refused. */
    expected: targetValue.diamonds.nullish(),
    expectedDays: targetValue.days.nullish(),
    expectedHours: targetValue.hours.nullish(),
  })
  .refine(
    (edit) => TARGET_MEASURES.some((each) => edit[FIELDS[each].edit] !== undefined),
    'Give diamondsTarget, daysTarget or hoursTarget',
  );
export type TargetEdit = z.infer<typeof targetEdit>;

/** The `details` of `stale_target`. */
export const staleTargets = z.object({ current: z.array(newTargets) });

/** What one call changed, counted in creators. Its id undoes it. */
const batch = z.object({ changed: count, batchId: id.nullable() });
export type Batch = z.infer<typeof batch>;

const undone = z.object({ restored: count, kept: count, batchId: id.nullable() });
export type Undone = z.infer<typeof undone>;

const targetChange = z.object({
  month,
  measure,
  from: count.nullable(),
  to: count.nullable(),
  at: instant,
  cause: z.enum(['edit', 'undo', 'carry_over', 'standing_rule']),
  /** `null` for what happened by itself, and once the account is deleted. */
  by: z.string().nullable(),
});
export type TargetChange = z.infer<typeof targetChange>;

const targetBaseline = baseline.extend({
  creatorId: id,
  /** The month has not begun, and will start with `lastTarget` unless one is set or cleared first. */
  willCarry: z.boolean(),
});
export type TargetBaseline = z.infer<typeof targetBaseline>;

const targetSettings = z.object({ levels, standingRule: ruleSet });
export type TargetSettings = z.infer<typeof targetSettings>;

const clearedTargets = z.object({ cleared: z.record(measure, z.array(id)) });
export type ClearedTargets = z.infer<typeof clearedTargets>['cleared'];

const SHEET_PROBLEMS = [
  'unmatched',
  'repeated',
  'unreadable',
  'too_large',
  'empty',
  'unknown_level',
] as const;

const sheetProblem = z.object({
  /** Counted from 1, as the spreadsheet shows it. */
  row: count,
  handle: z.string(),
  value: z.string(),
  problem: z.enum(SHEET_PROBLEMS),
  /** Of a number that is unreadable or too large. */
  measure: measure.optional(),
});
export type SheetProblem = z.infer<typeof sheetProblem>;

/** Sheets and columns are counted from 0. */
const position = z.coerce.number<number>().int().nonnegative();

const columnChoice = z
  .object({ handle: position, diamonds: position, days: position, hours: position, level: position })
  .partial();
export type ColumnChoice = z.infer<typeof columnChoice>;

/** Also the `details` of `no_target_columns`, where `choice` is only a guess. */
export const sheetColumns = z.object({
  sheet: count,
  offered: z.array(z.object({ column: count, title: z.string(), example: z.string() })),
  choice: columnChoice,
});
export type SheetColumns = z.infer<typeof sheetColumns>;

const sheetPreview = z.object({
  /** Ready to be sent to `PUT /targets`. */
  targets: z.array(targetEdit),
  problems: z.array(sheetProblem),
  columns: sheetColumns,
  /** Another column may hold targets too, or a title may mean something else. */
  unsure: z.boolean(),
});
export type SheetPreview = z.infer<typeof sheetPreview>;

/** With `handle`, the columns are read as given and not by their titles. */
const sheetQuery = monthQuery.extend({
  /** How numbers are written. It defaults to the user's language. */
  locale: z
    .string()
    .regex(
      new RegExp(`^(${LANGUAGES.join('|')})(-([A-Z]{2}|\\d{3}))?$`),
      'Expected a language such as es, or es-MX',
    )
    .optional(),
  /** What a lone column of numbers holds when no title says. It defaults to diamonds. */
  untitled: measure.optional(),
  sheet: position.optional(),
  ...columnChoice.shape,
});
export type SheetQuery = z.infer<typeof sheetQuery>;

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
    reply: batch,
  },
  undoTargets: {
    method: 'POST',
    path: '/targets/batches/:id/undo',
    summary: 'Put back what one call changed. Targets edited since are kept. An undo can itself be undone',
    params: idParams,
    reply: undone,
  },
  getTargetBaselines: {
    method: 'GET',
    path: '/targets/baselines',
    summary:
      "Each creator's targets and results in the month before, which rules start from. Honours If-None-Match",
    query: monthQuery,
    reply: z.object({ baselines: z.array(targetBaseline) }),
  },
  listClearedTargets: {
    method: 'GET',
    path: '/targets/cleared',
    summary: 'The creators whose target for a month was removed, so that they start it without one',
    query: monthQuery,
    reply: clearedTargets,
  },
  previewPastedTargets: {
    method: 'POST',
    path: '/targets/paste',
    summary: 'Match pasted rows of handles and targets. Changes nothing',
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
  getTargetSettings: {
    method: 'GET',
    path: '/targets/settings',
    summary: 'The named levels of days and hours, and the standing rule',
    reply: targetSettings,
  },
  updateTargetSettings: {
    method: 'PATCH',
    path: '/targets/settings',
    summary: 'Switch carry-over, or replace the tier ladder, the levels or the standing rule',
    body: targetSettings.extend({ carryTargets: z.boolean(), tierFloors, was }).partial(),
    reply: agency,
  },
} as const satisfies Endpoints;

export const targetsRefusals = {
  /** A past month keeps the targets and goals it ended with. */
  month_closed: 409,
  stale_target: 409,
  no_target_columns: 422,
} as const satisfies Refusals;
