import { freshServer } from '../support/fresh-server';
import { seedAgency } from '../support/seed';
import { exportOf, importFiles } from './exports';

/** An agency on a server of its own, at noon on 10 April 2027. */
export async function setUp(agency?, serverOptions?) {
  const server = await freshServer(serverOptions);
  const owner = await seedAgency(server, agency);
  return {
    server,
    owner,
    load: (through, rows, name?) => importFiles(owner, exportOf(through, rows, name)),
    preview: (through, rows, name?) =>
      owner.call('previewImport', { files: [exportOf(through, rows, name)] }),
    apply: ({ id }, body?) => owner.call('applyImport', { params: { id }, body }),
    undo: ({ id }) => owner.call('undoImport', { params: { id } }),
    refusal: async (...files) => (await owner.send('previewImport', { files })).body,
  };
}

const IMPORTED_TABLES = ['creators', 'figures', 'standings', 'targets', 'assignmentChanges', 'closedRosters'];

/** Every row that an import can touch, in a fixed order. */
export async function storedState(server, { agencyId }) {
  const { admin } = server.services.database;
  const agency = admin.selectFrom('agencies').select(['figuresThrough', 'firstFiguresOn']);
  const state = { agency: await agency.where('id', '=', agencyId).executeTakeFirst() };
  for (const table of IMPORTED_TABLES) {
    const rows = await admin.selectFrom(table).selectAll().where('agencyId', '=', agencyId).execute();
    state[table] = rows.map((row) => JSON.stringify(row)).sort();
  }
  return state;
}
