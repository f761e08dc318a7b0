import { TOPICS } from '@agency/core/live/api';
import { portalApi } from '@agency/core/portal/api';
import { injectMutation, injectQuery, patchCached } from '@/store/endpoints';

export const getFigureSources = injectQuery(portalApi, 'getFigureSources', {
  providesTags: ['agency', 'imports'],
});

export const beginPortalConnection = injectMutation(portalApi, 'beginPortalConnection', { saves: false });
export const finishPortalConnection = injectMutation(portalApi, 'finishPortalConnection', {
  invalidatesTags: ['agency'],
});
export const refreshPortal = injectMutation(portalApi, 'refreshPortal', { invalidatesTags: ['agency'] });
export const disconnectPortal = injectMutation(portalApi, 'disconnectPortal', {
  invalidatesTags: ['agency'],
});

export const removeSampleCreators = injectMutation(portalApi, 'removeSampleCreators', {
  invalidatesTags: [...TOPICS],
});

export const createUploadKey = injectMutation(portalApi, 'createUploadKey', {
  invalidatesTags: [getFigureSources.tag],
});
export const revokeUploadKey = injectMutation(portalApi, 'revokeUploadKey', {
  invalidatesTags: [getFigureSources.tag],
});
export const dismissRefusedUpload = injectMutation(portalApi, 'dismissRefusedUpload', {
  optimistic: () =>
    patchCached(getFigureSources, undefined, (sources) => void (sources.refusedUpload = null)),
});
