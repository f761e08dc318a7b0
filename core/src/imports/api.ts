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

/** A group of creators: how many, and the first of them by name. */
const named = z.object({ count, handles: z.array(z.string()) });

export const importPreview = z.object({
  id,
  from: day,
  through: day,
  files: z.array(z.object({ name: z.string(), from: day, through: day, rows: count, layout: fileLayout })),
  /** How many creators the files list. */
  creators: count,
  added: named,
  renamed: z.object({ count, handles: z.array(z.object({ from: z.string(), to: z.string() })) }),
  departed: named,
  returned: named,
  /** Active creators whom the newest file does not list. */
  missing: z.array(z.object({ id, handle: z.string() })),
  /** The agency's diamonds in each month that the files speak of, newest first. */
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
  /** The owner's name; `null` for the upload key. */
  appliedBy: z.string().nullable(),
  undoneAt: instant.nullable(),
  canUndo: z.boolean(),
});
export type ImportRecord = z.infer<typeof importRecord>;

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
    body: z.object({ markLeft: z.array(id).max(LIMITS.creators).default([]) }),
    reply: importRecord,
  },
  undoImport: {
    method: 'POST',
    path: '/imports/:id/undo',
    summary: 'Take back the latest import',
    params: idParams,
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
    }),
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
  import_not_undoable: 409,
} as const satisfies Refusals;
