import { createUploadKey, noteKeyUse } from '../../../src/imports/upload-key';
import { updateAgency } from '../../../src/agencies/agencies';
import { Refusal } from '../../../src/refusal';
import { STAND_IN_PATH } from '../../../src/portal/address';
import { connectPortal, consent, portalSettingsFor } from '../../portal/test-portal';

export async function seed({ server }, side) {
  // These agencies have real figures, so they can connect only to a portal that the operator has set.
  Object.assign(server.services.config.portal, portalSettingsFor(server.url + STAND_IN_PATH));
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
  returnFromPortal: {
    who: 'public',
    allowed: ['404 not_found'],
    async rightInput({ owner }, _caller, { server }) {
      const { url } = await owner.call('beginPortalConnection', {
        body: { returnUrl: `${server.url}/api/health` },
      });
      return { query: { state: new URL(url).searchParams.get('state'), code: 'any' } };
    },
  },
  finishPortalConnection: {
    who: 'owner',
    plan: 'edit',
    input: () => ({ body: { state: 'unknown', code: 'unknown' } }),
    allowed: ['400 portal_refused'],
    rightInput: async ({ owner }, _caller, { server }) => ({ body: await consent(server, owner) }),
  },
  refreshPortal: {
    who: 'owner',
    plan: 'edit',
    async input(side, _caller, { server }) {
      await server.write(side.owner.agencyId, (scope) => updateAgency(scope, { firstFiguresOn: null }));
    },
    allowed: ['409 portal_not_connected'],
    rightInput: ({ owner }, _caller, { server }) => connectPortal(server, owner).then(() => ({})),
  },
  disconnectPortal: { who: 'owner', plan: 'read' },
  removeSampleCreators: { who: 'owner', plan: 'edit' },
  createUploadKey: { who: 'owner', plan: 'edit' },
  revokeUploadKey: { who: 'owner', plan: 'read' },
  dismissRefusedUpload: { who: 'owner', plan: 'read' },
};
