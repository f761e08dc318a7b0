import { randomUUID } from 'node:crypto';
import { updateAgency } from '../../../src/agencies/agencies';
import { applyImport } from '../../../src/imports/history';
import { keepPreview } from '../../../src/imports/preview';
import { createUploadKey } from '../../../src/imports/upload-key';
import { exportOf } from '../../imports/exports';
import { clientFor } from '../../support/client';

const fileOf = ({ mark }) => {
  const reports = [{ source: '', takenAt: 0, from: '2027-04-01', through: '2027-04-09', listings: [] }];
  return { name: mark.owner, reports, json: JSON.stringify(reports) };
};

/** Whatever the plan, the door is then all that stands in the way. */
const asFirstFigures = (side, { server }) =>
  server.write(side.owner.agencyId, (scope) => updateAgency(scope, { firstFiguresOn: null }));

async function upload(side, _caller, world) {
  await asFirstFigures(side, world);
  return { files: [exportOf('2027-04-09', [{ handle: 'uploaded', diamonds: 5 }])] };
}

export async function seed({ server }, side) {
  side.importId = randomUUID();
  await server.write(side.owner.agencyId, (scope) =>
    applyImport(scope, { id: side.importId, files: [fileOf(side)], appliedBy: side.mark.owner }),
  );
}

export const cases = {
  previewImport: { who: 'owner', plan: 'edit', input: upload },
  applyImport: {
    who: 'owner',
    plan: 'edit',
    foreign: 'agency',
    async input(side, _caller, world) {
      const id = randomUUID();
      await asFirstFigures(side, world);
      await world.server.write(side.owner.agencyId, (scope) => keepPreview(scope, id, [fileOf(side)]));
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
  getSampleExport: { who: 'public' },
};
