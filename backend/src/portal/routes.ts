import { api } from '@agency/core/api';
import { OWNER_EDITS, OWNER_READS } from '../access/door';
import { route, type Route } from '../access/route';
import { RawReply } from '../http/raw-reply';
import { beginAuthorization, returnAddress } from './authorization';
import { disconnect, figureSourcesOf, refresh, removeSample } from './connection';
import { finishConnection } from './finish';
import { clearRefusedUpload, createUploadKey, revokeUploadKey } from '../imports/upload-key';

export const portalRoutes: Route[] = [
  route('getFigureSources', OWNER_READS, ({ services, scope }) => figureSourcesOf(services, scope)),

  route('beginPortalConnection', OWNER_EDITS, async ({ services, body, write }) => ({
    url: await write((scope) => beginAuthorization(services, scope, body.returnUrl)),
  })),

  route(
    'returnFromPortal',
    { who: 'public' },
    async ({ services, query }) => new RawReply(303, { location: await returnAddress(services, query) }),
  ),

  route('finishPortalConnection', OWNER_EDITS, ({ services, body, write }) =>
    finishConnection(services, write, body),
  ),

  route('refreshPortal', OWNER_EDITS, ({ services, write }) => write((scope) => refresh(services, scope))),

  // Access can be withdrawn even while the agency is read-only.
  route('disconnectPortal', OWNER_READS, ({ services, write }) =>
    write((scope) => disconnect(services, scope)),
  ),

  route('removeSampleCreators', OWNER_EDITS, ({ services, write }) =>
    write((scope) => removeSample(services, scope)),
  ),

  route('createUploadKey', OWNER_EDITS, async ({ services, write }) => ({
    key: await write(createUploadKey),
    url: `${services.serverUrl}/api${api.importWithKey.path}`,
  })),

  route('revokeUploadKey', OWNER_READS, async ({ write }) => {
    await write(revokeUploadKey);
    return {};
  }),

  route('dismissRefusedUpload', OWNER_READS, async ({ write }) => {
    await write(clearRefusedUpload);
    return {};
  }),
];
