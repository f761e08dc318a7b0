import { randomUUID } from 'node:crypto';
import { updateAgency } from '../../../src/agencies/agencies';
import { beginImport } from '../../../src/imports/apply-import';
import { createUploadKey } from '../../../src/imports/upload-key';
import { keepFiles } from '../../../src/imports/waiting-files';
import { exportOf } from '../../imports/exports';
import { clientFor } from '../../support/client';
import { seedCreators } from '../../support/seed';

/** A preview, sent by the owner unless `deputyId` is given, of a file that lists nobody. */
async function keepPreview(scope, { mark }, deputyId?) {
  const id = randomUUID();
  const period = { source: '', takenAt: 0, from: '2027-04-01', through: '2027-04-09', listings: [] };
  const file = {
    name: deputyId ? 'daily.csv' : mark.owner,
    periods: [{ ...period, rows: 0, json: JSON.stringify(period) }],
  };
  await keepFiles({ ...scope, member: { id: deputyId, role: deputyId ? 'agent' : 'owner' } }, id, [file]);
  return id;
}

/** Whatever the plan, the door is then all that stands in the way. */
const asFirstFigures = (side, { server }) =>
  server.write(side.owner.agencyId, (scope) => updateAgency(scope, { firstFiguresOn: null }));

async function upload(side, _caller, world) {
  await asFirstFigures(side, world);
  return { files: [exportOf('2027-04-09', [{ handle: 'uploaded', diamonds: 5 }])] };
}

const spareCreators = ({ owner, mark }, { server }) =>
  seedCreators(server, owner, [{ handle: `${mark.owner}1` }, { handle: `${mark.owner}2` }]);

export async function seed({ server }, side) {
  await server.write(side.owner.agencyId, async (scope) => {
    side.importId = await keepPreview(scope, side);
    const upload = { id: side.importId, appliedBy: side.mark.owner, choices: { markLeft: [], matches: [] } };
    const write = await beginImport({ ...scope, member: { role: 'owner' } }, upload);
    await write(scope);
  });
}

export const cases = {
  previewImport: { who: 'uploader', plan: 'edit', input: upload },
  applyImport: {
    who: 'uploader',
    plan: 'edit',
    foreign: 'agency',
    async input(side, caller, world) {
      await asFirstFigures(side, world);
      const isAgent = caller.agencyId === side.owner.agencyId && caller !== side.owner;
      const id = await world.server.write(side.owner.agencyId, (scope) =>
        keepPreview(scope, side, isAgent ? caller.membershipId : undefined),
      );
      return { params: { id } };
    },
  },
  undoImport: {
    who: 'owner',
    plan: 'edit',
    foreign: 'agency',
    input: (side) => ({ params: { id: side.importId } }),
  },
  listImports: { who: 'owner', plan: 'read' },
  answerQuestions: {
    who: 'owner',
    plan: 'edit',
    foreign: 'agency',
    input: (side) => ({ body: { matches: [{ creatorId: side.creatorId, row: null }] } }),
  },
  saveColumnChoices: {
    who: 'owner',
    plan: 'edit',
    input: () => ({ body: { headers: ['A', 'B', 'C'], fields: ['period', 'handle', 'diamonds'] } }),
  },
  importWithKey: {
    who: 'key',
    plan: 'edit',
    input: upload,
    caller: async (side, { server }) =>
      clientFor(server, { token: await server.write(side.owner.agencyId, createUploadKey) }),
  },
  mergeCreators: {
    who: 'owner',
    plan: 'edit',
    foreign: 'agency',
    async input(side, _caller, world) {
      const [id, otherId] = await spareCreators(side, world);
      return { params: { id }, body: { otherId } };
    },
  },
  deleteCreator: {
    who: 'owner',
    plan: 'edit',
    foreign: 'agency',
    input: async (side, _caller, world) => ({ params: { id: (await spareCreators(side, world))[0] } }),
  },
  getSampleExport: { who: 'public' },
};
