import { randomUUID } from 'node:crypto';
import { readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { gunzipSync } from 'node:zlib';
import Sqlite from 'better-sqlite3';
import { expect, test } from 'vitest';
import { freshServer } from '../support/fresh-server';
import { scratchFolder } from '../support/process';
import { signInAgain } from '../support/seed';
import { exportOf, importFiles, portalId, rosterOf, row, takenAt } from './exports';

const UPLOADED_AT = Date.parse('2027-04-10T12:00:00Z');

/** A released database whose last import was an undated file, and in which a preview of the next day waits. */
function releasedDatabase(previewId) {
  const DATA_DIR = scratchFolder();
  const file = path.join(DATA_DIR, 'agency.sqlite');
  const fixture = new URL('../stored/fixtures/014-bulk-writes.sqlite.gz', import.meta.url);
  writeFileSync(file, gunzipSync(readFileSync(fixture)));
  const released = new Sqlite(file);
  const { agencyId, userId } = released
    .prepare(
      'select agencyId, ownerId as userId from creators join agencies on agencies.id = agencyId where handle = ?',
    )
    .get('demo_imported');
  released.exec(`update figures set readings = replace(readings, '${UPLOADED_AT}', '${UPLOADED_AT + 1234}')`);

  const day = '2027-04-10';
  const totals = [{ through: day, diamonds: 500, liveMinutes: 60, liveDays: 1, tier: null, tierMove: null }];
  const unstated = { displayName: null, joinedOn: null, manager: null, lastMonth: null };
  const listing = {
    row: 2,
    portalCreatorId: portalId(1),
    handle: 'demo_imported',
    left: false,
    totals,
    ...unstated,
  };
  const figures = {
    source: 'day.csv',
    takenAt: Date.parse('2027-05-02'),
    from: day,
    through: day,
    listings: [listing],
  };
  released
    .prepare("insert into previewFiles values (?, ?, 0, 'day.csv', '2027-05-02T00:00:00.000Z', ?)")
    .run(agencyId, previewId, JSON.stringify([figures]));
  released.close();
  return { DATA_DIR, userId };
}

test('after an upgrade, a waiting preview applies, an original replaces its copy, and undo goes on', async () => {
  const id = randomUUID();
  const { DATA_DIR, userId } = releasedDatabase(id);
  const server = await freshServer({
    now: '2027-05-02T12:00:00Z',
    onDisk: true,
    env: { DATA_DIR, DATABASE_URL: '' },
  });
  const owner = await signInAgain(server, { userId });
  const diamonds = async () => (await rosterOf(owner, '2027-04')).demo_imported?.diamonds;

  await owner.call('applyImport', { params: { id } });
  expect(await diamonds()).toBe(5000);
  await importFiles(
    owner,
    exportOf('2027-04-09', [row(1, 'demo_imported', 4000)], takenAt('2027-04-10 09:00')),
  );
  for (const expected of [4500, 5000, 4500]) {
    expect(await diamonds()).toBe(expected);
    const newest = (await owner.call('listImports')).imports.find(({ canUndo }) => canUndo);
    await owner.call('undoImport', { params: { id: newest.id } });
  }
  expect(await diamonds()).toBeUndefined();
});
