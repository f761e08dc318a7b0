import { readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { gunzipSync } from 'node:zlib';
import Sqlite from 'better-sqlite3';
import { expect, test } from 'vitest';
import { freshServer } from '../support/fresh-server';
import { scratchFolder } from '../support/process';
import { signInAgain } from '../support/seed';

test('an item snoozed on the day before an upgrade comes back', async () => {
  const DATA_DIR = scratchFolder();
  const file = path.join(DATA_DIR, 'agency.sqlite');
  writeFileSync(
    file,
    gunzipSync(readFileSync(path.join(import.meta.dirname, 'fixtures/014-bulk-writes.sqlite.gz'))),
  );
  const released = new Sqlite(file);
  const mark = released
    .prepare(
      `select creators.agencyId, agentId as membershipId, creators.id as creatorId, userId
       from creators join memberships on memberships.id = agentId`,
    )
    .get();
  released
    .prepare(
      "insert into actionMarks values (:agencyId, :membershipId, '2027-05-01', :creatorId, 'snoozed', null)",
    )
    .run(mark);
  released.close();

  const server = await freshServer({
    now: '2027-05-02T12:00:00Z',
    onDisk: true,
    env: { DATA_DIR, DATABASE_URL: '' },
  });
  const { actions } = await (await signInAgain(server, mark)).call('getToday');
  expect(actions).toContainEqual(expect.objectContaining({ creatorId: mark.creatorId, returned: true }));
});
