import Papa from 'papaparse';
import { rosterOf } from '../imports/exports';
import { freshServer } from '../support/fresh-server';
import { reading, seedAgency, seedCreators } from '../support/seed';

export const [APRIL, MAY] = ['2027-04', '2027-05'];

export async function setUp(shared?) {
  const server = shared ?? (await freshServer());
  const owner = await seedAgency(server, { owner: { displayName: 'Olga' } });
  const [ana, bo, cy, gone] = await seedCreators(server, owner, [
    { handle: 'ana', target: 100, readings: [reading('2027-03-31', 150_000), reading('2027-04-10', 10_000)] },
    { handle: 'bo', target: 200 },
    { handle: 'cy' },
    { handle: 'gone', target: 400, status: 'left' },
  ]);
  return { server, owner, ana, bo, cy, gone };
}

export const edits = (month, ...targets) => ({
  body: {
    month,
    targets: targets.map(([creatorId, diamondsTarget, expected]) => ({
      creatorId,
      diamondsTarget,
      expected,
    })),
  },
});
export const targetsOf = async (owner, month?) =>
  Object.fromEntries(
    Object.values(await rosterOf(owner, month)).flatMap(({ handle, target, carriedOver }) =>
      target === null ? [] : [[handle, carriedOver ? `${target} carried` : target]],
    ),
  );
export const undo = (owner, { batchId }) => owner.call('undoTargets', { params: { id: batchId } });

export async function csv(caller, name, query = {}) {
  const { text } = await caller.send(name, { query });
  return Papa.parse(text, { header: true, skipEmptyLines: true }).data;
}
