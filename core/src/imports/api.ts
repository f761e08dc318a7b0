import { z } from 'zod';
import { LONGEST_HEADER, missingFields, MOST_COLUMNS } from './columns';
import { EXPORT_FIELDS, wordKey } from './vocabulary';
import { LIMITS } from '../contract/limits';
import type { Endpoints, Refusals } from '../contract/endpoint';
import { count, day, done, id, idParams, instant, month, text } from '../contract/fields';

const columnFields = z.array(z.enum(EXPORT_FIELDS).nullable()).max(MOST_COLUMNS);

/** A file's columns. It is also in the `details` of `unknown_columns` and `bad_rows`. */
export const fileLayout = z.object({
  headers: z.array(z.string()),
  sampleRows: z.array(z.array(z.string())),
  fields: columnFields,
});

/** A group of creators: how many, and the first of them who have a handle. */
const named = z.object({ count, handles: z.array(z.string()) });

const person = z.object({ id, handle: z.string(), displayName: z.string() });

const leaverRow = z.object({
  key: z.string(),
  row: count,
  handle: z.string(),
  diamonds: count.nullable(),
  liveMinutes: count.nullable(),
});

/** A known creator has gone missing, and one of these leavers' rows may be theirs. */
const openQuestion = z.object({
  creator: person,
  /** What they already have of the rows' period. */
  diamonds: count.nullable(),
  rows: z.array(leaverRow),
});
export type OpenQuestion = z.infer<typeof openQuestion>;

const leaverQuestion = openQuestion.extend({
  /** The key of the row that is taken for theirs unless the owner says otherwise. */
  assumed: z.string().nullable(),
  rows: z.array(
    leaverRow.extend({
      /** The diamonds that would count twice if the row were theirs and not matched to them. */
      shared: z.array(z.object({ month, diamonds: count })),
    }),
  ),
});
export type LeaverQuestion = z.infer<typeof leaverQuestion>;

export const importPreview = z.object({
  id,
  from: day,
  through: day,
  files: z.array(
    z.object({
      name: z.string(),
      from: day,
      through: day,
      rows: count,
      layout: fileLayout,
      /** The optional columns that it lacks. */
      columnsNotFound: z.array(z.enum(EXPORT_FIELDS)),
      /** Figures taken later are held for its period, and count instead of its own. */
      older: z.boolean(),
    }),
  ),
  /** How many creators the files list. */
  creators: count,
  added: named,
  renamed: z.object({ count, handles: z.array(z.object({ from: z.string(), to: z.string() })) }),
  departed: named,
  returned: named,
  /** Active creators whom the newest file does not list. */
  missing: z.array(person),
  questions: z.array(leaverQuestion),
  /** How many creators' diamonds would go down, and the largest falls. */
  lowered: z.object({ count, creators: z.array(person.extend({ month, before: count, after: count })) }),
  /** Set when the last day was still running at export: the agency's local time at which a portal day ends. */
  dayEndsAt: z.string().nullable(),
  /** The diamonds of the agency, or of a deputy's own creators, in each month that the files speak of, newest first. */
  months: z.array(z.object({ month, before: count.nullable(), after: count.nullable() })),
});
export type ImportPreview = z.infer<typeof importPreview>;

export const importRecord = z.object({
  id,
  fileNames: z.array(z.string()),
  from: day,
  through: day,
  creators: count,
  added: count,
  appliedAt: instant,
  /** The name of the owner or deputy; `null` for the upload key. */
  appliedBy: z.string().nullable(),
  undoneAt: instant.nullable(),
  /** True for the newest import that still stands, as far as ten back. */
  canUndo: z.boolean(),
  /** Set while a long import is being applied or undone, in `total` steps. */
  progress: z.object({ doing: z.enum(['apply', 'undo']), done: count, total: count }).nullable(),
});
export type ImportRecord = z.infer<typeof importRecord>;

/** Answers to `questions`: the `key` of the creator's row, or `null` for none of them. */
const matches = z.array(z.object({ creatorId: id, row: text(40).nullable() })).max(LIMITS.creators);

const importChoices = z.object({
  /** Missing creators who have left. */
  markLeft: z.array(id).max(LIMITS.creators).default([]),
  matches: matches.default([]),
});
export type ImportChoices = z.infer<typeof importChoices>;

const columnChoices = z
  .object({ headers: z.array(text(LONGEST_HEADER)).max(MOST_COLUMNS), fields: columnFields })
  .refine(({ headers, fields }) => headers.length === fields.length, 'Give one field, or null, per header')
  .refine(({ fields }) => missingFields(fields).length === 0, 'Period, handle and diamonds are required')
  .refine(
    ({ fields }) => fields.every((field, column) => !field || fields.indexOf(field) === column),
    'A field can be in one column only',
  )
  .refine(({ headers, fields }) => {
    const keys = headers.map(wordKey);
    return keys.every((key, column) => !fields[column] || (key !== '' && keys.indexOf(key) === column));
  }, 'A column that is used needs a header of its own');

export const importsApi = {
  previewImport: {
    method: 'POST',
    path: '/imports',
    summary: "Preview one or more of the portal's Creator data exports. Nothing changes yet",
    upload: true,
    reply: importPreview,
  },
  applyImport: {
    method: 'POST',
    path: '/imports/:id/apply',
    summary: 'Apply a preview, all or nothing',
    params: idParams,
    body: importChoices,
    slow: true,
    reply: importRecord,
  },
  undoImport: {
    method: 'POST',
    path: '/imports/:id/undo',
    summary: 'Take back the newest import that still stands',
    params: idParams,
    slow: true,
    reply: importRecord,
  },
  listImports: {
    method: 'GET',
    path: '/imports',
    summary: 'The newest 100 imports, newest first',
    reply: z.object({
      imports: z.array(importRecord),
      /** The first figures are in, and more need a plan. */
      needsPlan: z.boolean(),
      /** Those that imports left unanswered, and under which diamonds may count twice. */
      questions: z.array(openQuestion),
    }),
  },
  answerQuestions: {
    method: 'POST',
    path: '/imports/answers',
    summary: 'Say whose the leavers’ rows of applied imports are, so that their diamonds count once',
    body: z.object({ matches }),
    reply: done,
  },
  saveColumnChoices: {
    method: 'PUT',
    path: '/imports/columns',
    summary: 'Say what each header means. It is remembered for later files',
    body: columnChoices,
    reply: done,
  },
  importWithKey: {
    method: 'POST',
    path: '/imports/automatic',
    summary: 'Apply exports at once. The bearer token is the upload key',
    upload: true,
    reply: importRecord,
  },
  mergeCreators: {
    method: 'POST',
    path: '/creators/:id/merge',
    summary:
      'Merge another record of the same person into this one, with its figures, targets, notes and messages',
    params: idParams,
    body: z.object({ otherId: id }),
    reply: done,
  },
  deleteCreator: {
    method: 'DELETE',
    path: '/creators/:id',
    summary: 'Delete a creator with their figures, targets, notes and messages',
    params: idParams,
    reply: done,
  },
  getSampleExport: {
    method: 'GET',
    path: '/imports/sample.xlsx',
    summary: 'An export of invented creators that ends yesterday. Local mode only',
    reply: 'file',
  },
} as const satisfies Endpoints;

export const importsRefusals = {
  unreadable_file: 422,
  wrong_export: 422,
  unknown_columns: 422,
  unusable_period: 422,
  bad_rows: 422,
  undated_lower: 422,
  import_not_undoable: 409,
  import_under_way: 409,
  different_creators: 409,
  row_taken: 409,
} as const satisfies Refusals;
