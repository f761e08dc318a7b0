import { pastedTable } from '@agency/core/target-sheet';
import { route, type Route } from '../access/route';
import { reloaded } from '../access/scope';
import { agencyReply, touchRoster, updateAgency } from '../agencies/agencies';
import { flag } from '../db/schema';
import { readTables } from '../files/read-tables';
import { uploadedFiles } from '../files/uploads';
import { baselinesFor } from './baselines';
import { setTargets, targetHistory, undoTargets } from './edits';
import { previewSheet } from './sheets';

const EDIT = { who: 'owner', plan: 'edit' } as const;

export const targetsRoutes: Route[] = [
  route('setTargets', EDIT, ({ body, write }) =>
    write((scope) => setTargets(scope, body.month, body.targets)),
  ),

  route('undoTargets', EDIT, ({ params, write }) => write((scope) => undoTargets(scope, params.id))),

  route('getTargetBaselines', { who: 'owner', plan: 'read' }, async ({ scope, query }) => ({
    baselines: await baselinesFor(scope, query.month ?? scope.month),
  })),

  route('previewPastedTargets', EDIT, async ({ scope, query, body }) => {
    const table = pastedTable(body.text);
    return previewSheet(scope, table ? [table] : await readTables(Buffer.from(body.text)), query);
  }),

  route('previewTargetFile', EDIT, async ({ scope, query, request }) => {
    const [file] = await uploadedFiles(request, 1);
    return previewSheet(scope, await readTables(file.bytes), query);
  }),

  route('listTargetChanges', { who: 'member', plan: 'read' }, async ({ scope, params }) => ({
    changes: await targetHistory(scope, params.id),
  })),

  route('updateTargetSettings', EDIT, ({ body, write }) =>
    write(async (scope) => {
      const { carryTargets, tierFloors } = body;
      if (carryTargets !== undefined) await updateAgency(scope, { carryTargets: flag(carryTargets) });
      if (tierFloors) {
        await updateAgency(scope, { tierFloors: JSON.stringify(tierFloors) });
        await touchRoster(scope);
      }
      return agencyReply(await reloaded(scope));
    }),
  ),
];
