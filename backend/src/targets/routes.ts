import { isDeepStrictEqual } from 'node:util';
import { pastedTable } from '@agency/core/targets/sheet';
import { MEMBER_READS, OWNER_EDITS, OWNER_READS } from '../access/door';
import { reloaded } from '../access/enter';
import { route, type Route } from '../access/route';
import { logActivity } from '../agencies/activity';
import { agencyReply, touchRoster, updateAgency } from '../agencies/agencies';
import { flag } from '../db/flag';
import { acceptedEdits } from '../edits';
import { tablesIn } from '../files/read-tables';
import { uploadedFiles } from '../files/uploads';
import { RawReply } from '../http/raw-reply';
import { pushChange } from '../live/push';
import { clearedTargets, listBaselines } from './baselines';
import { setTargetsInSteps } from './bulk-edits';
import { undoTargets } from './edits';
import { followFigures } from './month-start';
import { targetHistory } from './records';
import { storeTargetSettings, targetSettingsOf } from './settings';
import { previewSheet } from './sheets';

export const targetsRoutes: Route[] = [
  route('setTargets', OWNER_EDITS, ({ body, services, scope, write }) =>
    setTargetsInSteps(services, { scope, write }, body.month, body.targets),
  ),

  route('undoTargets', OWNER_EDITS, ({ params, write }) => write((scope) => undoTargets(scope, params.id))),

  // The app asks again after each change to the roster, though few of them reach last month.
  route('getTargetBaselines', OWNER_READS, async ({ scope, query, request, services }) => {
    const json = JSON.stringify({ baselines: await listBaselines(scope, query.month ?? scope.month) });
    const tag = `"${services.secrets.fingerprint(json)}"`;
    if (request.headers['if-none-match']?.includes(tag)) return new RawReply(304, { etag: `W/${tag}` });
    return new RawReply(200, { 'content-type': 'application/json; charset=utf-8', etag: `W/${tag}` }, json);
  }),

  route('listClearedTargets', OWNER_READS, async ({ scope, query }) => ({
    cleared: await clearedTargets(scope, query.month ?? scope.month),
  })),

  route('previewPastedTargets', OWNER_EDITS, async ({ scope, query, body }) => {
    const table = pastedTable(body.text);
    return previewSheet(
      scope,
      table ? [table] : await tablesIn(scope.agency.id, Buffer.from(body.text)),
      query,
    );
  }),

  route('previewTargetFile', OWNER_EDITS, async ({ scope, query, request }) => {
    const [file] = await uploadedFiles(request, 1);
    return previewSheet(scope, await tablesIn(scope.agency.id, file.bytes), query);
  }),

  route('listTargetChanges', MEMBER_READS, async ({ scope, params }) => ({
    changes: await targetHistory(scope, params.id),
  })),

  route('getTargetSettings', OWNER_READS, async ({ scope }) => {
    const { levels, standingRule } = await targetSettingsOf(scope);
    return { levels, standingRule };
  }),

  route('updateTargetSettings', OWNER_EDITS, ({ body, write }) =>
    write(async (scope) => {
      const stored = await targetSettingsOf(scope);
      acceptedEdits(body, { ...(await agencyReply(scope)), ...stored });
      const { carryTargets, tierFloors, levels = stored.levels, standingRule = stored.standingRule } = body;
      if (carryTargets !== undefined) await updateAgency(scope, { carryTargets: flag(carryTargets) });
      if (tierFloors) {
        await updateAgency(scope, { tierFloors: JSON.stringify(tierFloors) });
        await touchRoster(scope);
      }
      if (body.levels ?? body.standingRule) {
        await storeTargetSettings(scope, { ...stored, levels, standingRule });
        pushChange(scope, ['targets'], { memberIds: [] });
      }
      const updated = await reloaded(scope);
      if (!isDeepStrictEqual(standingRule, stored.standingRule)) {
        await logActivity(scope, 'standing_rule_changed');
        await followFigures(updated);
      }
      return agencyReply(updated);
    }),
  ),
];
