// Run once for each new migration, before releasing it: npx tsx backend/tests/stored/make.ts
import { readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { gzipSync } from 'node:zlib';
import { sql } from 'kysely';
import { MIGRATIONS } from '../../src/db/migrations';
import { seedWorld } from '../access/world';
import { exportOf, importFiles } from '../imports/exports';
import { connectPortal } from '../portal/test-portal';
import { seedAgency } from '../support/seed';
import { startTestServer } from '../support/server';

const server = await startTestServer({ onDisk: true });
const { config } = server.services;
const unset = { ...config.portal };
const { ours } = await seedWorld(server);
// The world configures a portal, and the server that opens the fixture has none.
config.portal = unset;
const { owner, agent, creatorId } = ours;
await importFiles(
  owner,
  exportOf('2027-04-09', [{ id: 1, handle: 'demo_imported', diamonds: 4_500, duration: '9h 5m 0s' }]),
);
await owner.call('setTargets', {
  body: { month: '2027-04', targets: [{ creatorId, diamondsTarget: 25_000 }] },
});
const synced = await seedAgency(server);
await connectPortal(server, synced);
server.clock.set('2027-05-02T12:00:00Z');
await server.runJobs();

const april = { query: { month: '2027-04' } };
const creator = { params: { id: creatorId } };
const reads = [
  [owner, 'getAgency'],
  [owner, 'listCreators', april],
  [owner, 'listImports'],
  [owner, 'listActivity'],
  [owner, 'listAgents', april],
  [agent, 'listCreators'],
  [agent, 'getCreatorStats', creator],
  [agent, 'listTargetChanges', creator],
  [agent, 'listNotes', creator],
  [agent, 'listMessages', creator],
  [agent, 'listRecruits'],
  [synced, 'getFigureSources'],
];
const answers = [];
for (const [{ token, call }, name, input] of reads)
  answers.push({ token, name, input, reply: await call(name, input) });

const stem = path.join(import.meta.dirname, 'fixtures', Object.keys(MIGRATIONS).at(-1));
const copy = path.join(server.env.DATA_DIR, 'copy');
await sql`vacuum into ${copy}`.execute(server.services.database.admin);
writeFileSync(`${stem}.sqlite.gz`, gzipSync(readFileSync(copy), { level: 9 }));
writeFileSync(`${stem}.json`, `${JSON.stringify({ now: server.clock(), answers }, null, 1)}\n`);
await server.close();
