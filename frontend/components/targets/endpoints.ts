import type { Month } from '@agency/core/calendar/dates';
import { targetsApi, type TargetEdit } from '@agency/core/targets/api';
import { targetsIn, withTargetsOf } from '@agency/core/targets/edits';
import { TARGET_MEASURES } from '@agency/core/targets/measures';
import { original } from '@reduxjs/toolkit';
import { listCreators } from '@/components/creators/endpoints';
import { getAgency } from '@/store/agency';
import { injectMutation, injectQuery, patchCached, putCached } from '@/store/endpoints';

export const getTargetBaselines = injectQuery(targetsApi, 'getTargetBaselines', { providesTags: ['roster'] });
export const listClearedTargets = injectQuery(targetsApi, 'listClearedTargets', { providesTags: ['roster'] });
export const getTargetSettings = injectQuery(targetsApi, 'getTargetSettings', { providesTags: ['targets'] });

/** Keeps targets on screen until the roster has caught up. Only saved ones: catching up would not mend a lost write. */
function showSaved(month: Month, edits: readonly TargetEdit[]): void {
  const saved = new Map(edits.map((edit) => [edit.creatorId, targetsIn(edit)]));
  patchCached(listCreators, 'all', (draft) => {
    const roster = original(draft) ?? draft;
    if (roster.month !== month) return roster;
    const creators = roster.creators.map((creator) => {
      const targets = saved.get(creator.id);
      return targets ? withTargetsOf(creator, targets, roster) : creator;
    });
    return Object.freeze({ ...roster, creators });
  });
  patchCached(listClearedTargets, { query: { month } }, ({ cleared }) => {
    for (const [id, targets] of saved) {
      for (const measure of TARGET_MEASURES) if (targets[measure] === null) cleared[measure].push(id);
    }
  });
}

export const setTargets = injectMutation(targetsApi, 'setTargets', {
  onReply: (_, { body }) => showSaved(body.month, body.targets),
  invalidatesTags: ['roster', 'today', 'activity'],
});

export const undoTargets = injectMutation(targetsApi, 'undoTargets', {
  invalidatesTags: ['roster', 'today', 'activity'],
});

export const previewPastedTargets = injectMutation(targetsApi, 'previewPastedTargets', { saves: false });
export const previewTargetFile = injectMutation(targetsApi, 'previewTargetFile', { saves: false });

export const updateTargetSettings = injectMutation(targetsApi, 'updateTargetSettings', {
  onReply: (agency, { body }) => {
    putCached(getAgency, undefined, agency);
    patchCached(getTargetSettings, undefined, ({ levels, standingRule }) => ({
      levels: body.levels ?? levels,
      standingRule: body.standingRule ?? standingRule,
    }));
  },
  invalidatesTags: ['agency', 'targets', 'roster', 'activity'],
});
