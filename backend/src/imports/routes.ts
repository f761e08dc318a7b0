import { randomUUID } from 'node:crypto';
import { WORKBOOK_TYPE } from '@agency/core/text/table';
import { OWNER_EDITS, OWNER_READS } from '../access/door';
import { route, type Route } from '../access/route';
import { writeAgency } from '../access/enter';
import { refusalFor } from '../http/errors';
import { download } from '../http/raw-reply';
import { agencyOfUploadKey, noteKeyUse } from './upload-key';
import { mayLoadFigures, requireMayLoadFigures } from './apply-figures';
import { saveColumnChoices } from '../exports/column-choices';
import { applyImport, importRecords, requireImport, undoImport } from './history';
import { keepPreview, previewOf, takePreview } from './preview';
import { readUploadedExports } from '../exports/read-files';
import { sampleExport } from '../sample/sample-export';

export const importsRoutes: Route[] = [
  route('previewImport', OWNER_EDITS, async ({ scope, request, write }) => {
    requireMayLoadFigures(scope);
    const files = await readUploadedExports(scope, request);
    const preview = await previewOf(scope, files);
    const id = await write(async (locked) => {
      await keepPreview(locked, preview.id, files);
      return preview.id;
    });
    // A repeated request is answered with the preview that was kept the first time.
    return id === preview.id ? preview : previewOf(scope, files, id);
  }),

  route('applyImport', OWNER_EDITS, ({ params: { id }, body, write }) =>
    write(async (scope) => {
      const files = await takePreview(scope, id);
      if (files.length === 0) return requireImport(scope, id);
      return applyImport(scope, { id, files, appliedBy: scope.user.displayName, markLeft: body.markLeft });
    }),
  ),

  route('undoImport', OWNER_EDITS, ({ params, write }) => write((scope) => undoImport(scope, params.id))),

  route('listImports', OWNER_READS, async ({ scope }) => ({
    imports: await importRecords(scope),
    needsPlan: !mayLoadFigures(scope),
  })),

  route('saveColumnChoices', OWNER_EDITS, async ({ body, write }) => {
    await write((scope) => saveColumnChoices(scope, body));
    return {};
  }),

  route(
    'importWithKey',
    { who: 'key', plan: 'edit', agencyOf: agencyOfUploadKey },
    async ({ scope, request, services, write }) => {
      requireMayLoadFigures(scope);
      try {
        const files = await readUploadedExports(scope, request);
        return await write(async (locked) => {
          await noteKeyUse(locked, null);
          return applyImport(locked, { id: randomUUID(), files, appliedBy: null });
        });
      } catch (error) {
        // Nobody watches a scheduled upload, so the owner is told in the app. Not through `write`, which
        // would use up the request's key and answer a later try without importing.
        const refusal = refusalFor(error, request.log);
        if (refusal.status === 413 || refusal.status === 422)
          await writeAgency(services, scope.agency.id, (locked) => noteKeyUse(locked, refusal));
        throw refusal;
      }
    },
  ),

  route('getSampleExport', { who: 'public', localOnly: true }, async ({ services }) => {
    const { name, bytes } = await sampleExport(services.clock());
    return download(name, WORKBOOK_TYPE, bytes);
  }),
];
