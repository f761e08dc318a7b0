import { pastedTable } from '@agency/core/targets/sheet';
import { MEMBER_READS, OWNER_EDITS, OWNER_READS } from '../access/door';
import { route, type Route } from '../access/route';
import { reloaded } from '../access/enter';
import { agencyReply, touchRoster, updateAgency } from '../agencies/agencies';
import { flag } from '../db/flag';
import { readTables } from '../files/read-tables';
import { uploadedFiles } from '../files/uploads';
import { baselinesFor } from './baselines';
import { setTargets, targetHistory, undoTargets } from './edits';
import { previewSheet } from './sheets';

export const targetsRoutes: Route[] = [
  route('setTargets', OWNER_EDITS, ({ body, write }) =>
    write((scope) => setTargets(scope, body.month, body.targets)),
  ),

  route('undoTargets', OWNER_EDITS, ({ params, write }) => write((scope) => undoTargets(scope, params.id))),

  route('getTargetBaselines', OWNER_READS, async ({ scope, query }) => ({
    baselines: await baselinesFor(scope, query.month ?? scope.month),
  })),

  route('previewPastedTargets', OWNER_EDITS, async ({ scope, query, body }) => {
    const table = pastedTable(body.text);
    return previewSheet(scope, table ? [table] : await readTables(Buffer.from(body.text)), query);
  }),

  route('previewTargetFile', OWNER_EDITS, async ({ scope, query, request }) => {
    const [file] = await uploadedFiles(request, 1);
    return previewSheet(scope, await readTables(file.bytes), query);
  }),

  route('listTargetChanges', MEMBER_READS, async ({ scope, params }) => ({
    changes: await targetHistory(scope, params.id),
  })),

  route('updateTargetSettings', OWNER_EDITS, ({ body, write }) =>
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
