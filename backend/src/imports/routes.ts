import { randomUUID } from 'node:crypto';
import { WORKBOOK_TYPE } from '@agency/core/text/table';
import { requireCreator } from '../access/creators';
import { OWNER_EDITS, OWNER_READS } from '../access/door';
import { writeAgency } from '../access/enter';
import { route, type Route } from '../access/route';
import { saveColumnChoices } from '../exports/column-choices';
import { withUploadedExports } from '../exports/read-files';
import { refusalFor } from '../http/errors';
import { download } from '../http/raw-reply';
import { refuse } from '../refusal';
import { sampleExport } from '../sample/sample-export';
import { answerDoubts } from './answer-doubts';
import { mayLoadFigures } from './apply-figures';
import { requireMayImport } from './apply-import';
import { previewForDeputy, recordForDeputy, refuseToDeputy } from './deputy';
import { openQuestions } from './doubts';
import { importRecords, requireImport } from './history';
import { mergeCreators } from './merge-creators';
import { previewOf } from './preview';
import { removeCreators } from './remove-creators';
import { applyImport, undoImport } from './run-import';
import { agencyOfUploadKey, noteKeyUse } from './upload-key';
import { keepFiles } from './waiting-files';

const UPLOADER_EDITS = { who: 'uploader', plan: 'edit' } as const;

export const importsRoutes: Route[] = [
  route('previewImport', UPLOADER_EDITS, async ({ scope, request, write }) => {
    await requireMayImport(scope);
    const previewing = withUploadedExports(scope, request, async (reading) => {
      const preview = await previewOf(scope, reading, randomUUID());
      const files = await reading;
      const id = await write((locked) => keepFiles(locked, preview.id, files).then(() => preview.id));
      // A repeated request is answered with the preview that was kept the first time.
      return id === preview.id ? preview : previewOf(scope, reading, id);
    });
    return scope.member.role === 'owner' ? previewing : previewing.then(previewForDeputy, refuseToDeputy);
  }),

  route('applyImport', UPLOADER_EDITS, async ({ params: { id }, body: choices, services, scope, write }) => {
    const apply = (): Promise<void> =>
      applyImport(services, { scope, write }, { id, choices, appliedBy: scope.user.displayName });
    if (scope.member.role === 'owner') return apply().then(() => requireImport(scope, id));
    if (choices.markLeft.length + choices.matches.length > 0) {
      refuse('forbidden', 'Only the owner can say who has left');
    }
    await apply().catch(refuseToDeputy);
    return recordForDeputy(scope, await requireImport(scope, id));
  }),

  route('undoImport', OWNER_EDITS, async ({ params: { id }, services, scope, write }) => {
    await undoImport(services, { scope, write }, id);
    return requireImport(scope, id);
  }),

  route('listImports', OWNER_READS, async ({ scope }) => ({
    imports: await importRecords(scope),
    needsPlan: !mayLoadFigures(scope),
    questions: await openQuestions(scope),
  })),

  route('answerQuestions', OWNER_EDITS, async ({ body, write }) => {
    await write((scope) => answerDoubts(scope, body.matches));
    return {};
  }),

  route('saveColumnChoices', OWNER_EDITS, async ({ body, write }) => {
    await write((scope) => saveColumnChoices(scope, body));
    return {};
  }),

  route(
    'importWithKey',
    { who: 'key', plan: 'edit', agencyOf: agencyOfUploadKey },
    async ({ scope, request, services, write }) => {
      await requireMayImport(scope);
      try {
        const id = await withUploadedExports(scope, request, async (reading) => {
          const files = await reading;
          return write(async (locked) => {
            const importId = randomUUID();
            await noteKeyUse(locked, null);
            await keepFiles(locked, importId, files);
            return importId;
          });
        });
        const choices = { markLeft: [], matches: [] };
        await applyImport(services, { scope, write }, { id, choices, appliedBy: null });
        return await requireImport(scope, id);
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

  route('mergeCreators', OWNER_EDITS, async ({ params, body, write }) => {
    await write((scope) => mergeCreators(scope, params.id, body.otherId));
    return {};
  }),

  route('deleteCreator', OWNER_EDITS, async ({ params, write }) => {
    await write(async (scope) => removeCreators(scope, [(await requireCreator(scope, params.id)).id]));
    return {};
  }),

  route('getSampleExport', { who: 'public', localOnly: true }, async ({ services }) => {
    const { name, bytes } = await sampleExport(services.clock());
    return download(name, WORKBOOK_TYPE, bytes);
  }),
];
