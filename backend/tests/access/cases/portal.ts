import { createUploadKey, noteKeyUse } from '../../../src/imports/upload-key';
import { updateAgency } from '../../../src/agencies/agencies';
import { Refusal } from '../../../src/refusal';

export async function seed({ server }, side) {
  await server.write(side.owner.agencyId, async (scope) => {
    await createUploadKey(scope);
    await noteKeyUse(scope, new Refusal('bad_rows', side.mark.owner));
  });
}

export const cases = {
  getFigureSources: { who: 'owner', plan: 'read' },
  beginPortalConnection: {
    who: 'owner',
    plan: 'edit',
    input: (_side, _caller, { server }) => ({ body: { returnUrl: `${server.url}/after-consent` } }),
  },
  // The redirect is followed, to a web app that this server does not have.
  returnFromPortal: { who: 'public', allowed: ['404 not_found'] },
  finishPortalConnection: {
    who: 'owner',
    plan: 'edit',
    input: () => ({ body: { state: 'unknown', code: 'unknown' } }),
    allowed: ['400 portal_refused'],
  },
  refreshPortal: {
    who: 'owner',
    plan: 'edit',
    async input(side, _caller, { server }) {
      await server.write(side.owner.agencyId, (scope) => updateAgency(scope, { firstFiguresOn: null }));
    },
    allowed: ['409 portal_not_connected'],
  },
  disconnectPortal: { who: 'owner', plan: 'read' },
  createUploadKey: { who: 'owner', plan: 'edit' },
  revokeUploadKey: { who: 'owner', plan: 'read' },
  dismissRefusedUpload: { who: 'owner', plan: 'read' },
};
